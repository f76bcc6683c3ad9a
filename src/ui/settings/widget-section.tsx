import { router } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { TEXT_SIZES } from '../../core/model';
import { newTap, type Tap } from '../../core/widget/taps';
import { Button } from '../parts/button';
import { Choices } from '../parts/choices';
import { Line, Section } from '../parts/section';
import { PercentSlider } from '../parts/slider';
import { Type } from '../parts/type';
import { useDevice, useEngine, useEngineState } from '../shell/context';
import { strings } from '../strings';
import { GUTTER } from '../theme/theme';
import { Wallpaper } from '../widget/wallpaper';

const words = strings.settings;
const SIZES = TEXT_SIZES.map((value) => ({ value, label: words.textSizes[value] }));

const styles = StyleSheet.create({
  preview: { gap: 6 },
  // From edge to edge like a home screen, which gives the widget its real width.
  wallpaper: { height: 268, marginHorizontal: -GUTTER },
  caption: { paddingHorizontal: 12 },
  percent: { marginRight: 6 },
});

/** The real list, with a queue of its own that the app never reads. */
function Preview(): ReactNode {
  const engine = useEngine();
  const state = useEngineState((all) => all);
  const snapshot = useMemo(() => engine.snapshotOf(state), [engine, state]);
  const [taps, setTaps] = useState<Tap[]>([]);
  return (
    <View style={styles.preview}>
      <Wallpaper
        snapshot={snapshot}
        taps={taps}
        now={state.now.at}
        onOpen={router.dismissTo}
        onSetDone={(taskId, done) =>
          setTaps([...taps, newTap('preview', taskId, done, Date.now())])
        }
        style={styles.wallpaper}
      />
      <Type variant="caption" tone="muted" style={styles.caption}>
        {strings.aboutWidget.preview}
      </Type>
    </View>
  );
}

function Controls(): ReactNode {
  const { dispatch } = useEngine();
  const { widgetPage } = useDevice();
  const { widgetTextSize, widgetOpacity } = useEngineState((state) => state.settings);

  return (
    <Section heading={words.widget}>
      <Line label={words.textSize} />
      <Choices
        label={words.textSize}
        choices={SIZES}
        chosen={widgetTextSize}
        onChoose={(size) => dispatch({ type: 'editSettings', edit: { widgetTextSize: size } })}
      />
      <Line label={words.opacity}>
        <Type tone="muted" style={styles.percent}>
          {words.percent(widgetOpacity)}
        </Type>
      </Line>
      <PercentSlider
        label={words.opacity}
        value={widgetOpacity}
        step={10}
        onChange={(value) => dispatch({ type: 'editSettings', edit: { widgetOpacity: value } })}
      />
      {widgetPage && (
        <Button label={words.openWidget} onPress={() => void Linking.openURL('/widget')} />
      )}
    </Section>
  );
}

export function WidgetSection(): ReactNode {
  return (
    <>
      <Controls />
      <Preview />
    </>
  );
}
