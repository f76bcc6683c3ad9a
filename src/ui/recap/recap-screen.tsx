import { useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, type View } from 'react-native';
import { recapOf, recapText } from '../../core/recap';
import { Button } from '../parts/button';
import { Message } from '../parts/message';
import { Page } from '../parts/page';
import { Section } from '../parts/section';
import { Type } from '../parts/type';
import { useEngine, useEngineState } from '../shell/context';
import { useShare } from '../shell/use-share';
import { strings } from '../strings';
import { RecapCard, TITLES_ON_CARD } from './recap-card';

const words = strings.recap;

const styles = StyleSheet.create({ button: { flexGrow: 1 }, rest: { padding: 8 } });

export function RecapScreen(): ReactNode {
  const engine = useEngine();
  const share = useShare();
  const state = useEngineState((all) => all);
  const recap = useMemo(
    () => recapOf(engine.household.events.values(), state.settings, state.now.at, state.locale),
    [engine, state],
  );
  const card = useRef<View>(null);
  const [showsAll, setShowsAll] = useState(false);

  if (recap.total === 0) {
    return (
      <Page heading={words.heading}>
        <Message icon="chart" text={words.empty} />
      </Page>
    );
  }

  const shareText = (): void =>
    void share((sharing) => sharing.text(recapText(recap, state.locale)));
  const sharePicture = (): void => {
    const view = card.current;
    if (view) void share((sharing) => sharing.picture(view));
  };
  const rest = recap.titles.slice(TITLES_ON_CARD);
  return (
    <Page
      heading={words.heading}
      footer={
        <>
          <Button kind="soft" label={words.shareText} onPress={shareText} style={styles.button} />
          <Button
            kind="primary"
            label={words.sharePicture}
            onPress={sharePicture}
            style={styles.button}
          />
        </>
      }
    >
      <RecapCard ref={card} recap={recap} names={state.settings} locale={state.locale} />
      {rest.length > 0 && !showsAll && (
        <Button label={words.showAll} onPress={() => setShowsAll(true)} />
      )}
      {showsAll && (
        <Section>
          <Type variant="note" style={styles.rest}>
            {rest.join('\n')}
          </Type>
        </Section>
      )}
    </Page>
  );
}
