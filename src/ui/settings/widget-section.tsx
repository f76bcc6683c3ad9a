import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { TEXT_SIZES } from '../../core/model';
import { Button } from '../parts/button';
import { Choices } from '../parts/choices';
import { Line, Section } from '../parts/section';
import { PercentSlider } from '../parts/slider';
import { Type } from '../parts/type';
import { useDevice, useEngine, useEngineState } from '../shell/context';
import { strings } from '../strings';
import { Wallpaper } from '../widget/wallpaper';

const words = strings.settings;
const SIZES = TEXT_SIZES.map((value) => ({ value, label: words.textSizes[value] }));

const styles = StyleSheet.create({
  wallpaper: { height: 236, borderRadius: 10 },
  percent: { marginRight: 6 },
});

export function WidgetSection(): ReactNode {
  const engine = useEngine();
  const { dispatch } = engine;
  const { widgetPage } = useDevice();
  const state = useEngineState((all) => all);
  const { widgetTextSize, widgetOpacity } = state.settings;
  const snapshot = useMemo(() => engine.snapshotOf(state), [engine, state]);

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
        <Type tone="muted" style={styles.percent}>{`${widgetOpacity}%`}</Type>
      </Line>
      <PercentSlider
        label={words.opacity}
        value={widgetOpacity}
        step={10}
        onChange={(value) => dispatch({ type: 'editSettings', edit: { widgetOpacity: value } })}
      />
      <Wallpaper
        snapshot={snapshot}
        now={state.now.at}
        onOpen={router.dismissTo}
        onSetDone={(taskId, done) => dispatch({ type: 'setDone', taskIds: [taskId], done })}
        style={styles.wallpaper}
      />
      {widgetPage && (
        <Button label={words.openWidget} onPress={() => void Linking.openURL('/widget')} />
      )}
    </Section>
  );
}
