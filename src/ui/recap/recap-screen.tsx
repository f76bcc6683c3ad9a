import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, type View } from 'react-native';
import { recapText } from '../../core/recap';
import { Button } from '../parts/button';
import { Message } from '../parts/message';
import { Page } from '../parts/page';
import { useShare } from '../shell/use-share';
import { strings } from '../strings';
import { RecapCard } from './recap-card';
import { useRecap } from './use-recap';

const words = strings.recap;

const styles = StyleSheet.create({ button: { flexGrow: 1 } });

export function RecapScreen(): ReactNode {
  const share = useShare();
  const { recap, names, locale } = useRecap();
  const card = useRef<View>(null);
  const [isPosing, setPosing] = useState(false);

  if (recap.total === 0) {
    return (
      <Page heading={words.heading}>
        <Message icon="chart" text={words.empty} />
      </Page>
    );
  }

  const shareText = (): void =>
    void share((sharing) => sharing.text(recapText(recap, names, locale)));
  const sharePicture = (): void => {
    const view = card.current;
    if (!view) return;
    void share(async (sharing) => {
      setPosing(true);
      // The card needs a frame to fold.
      await new Promise(requestAnimationFrame);
      return sharing.picture(view).finally(() => setPosing(false));
    });
  };
  return (
    <Page
      heading={words.heading}
      footer={
        <>
          <Button kind="soft" label={words.shareText} onPress={shareText} style={styles.button} />
          <Button
            kind="primary"
            label={words.sharePicture}
            busy={isPosing}
            onPress={sharePicture}
            style={styles.button}
          />
        </>
      }
    >
      <RecapCard ref={card} recap={recap} names={names} locale={locale} isPosing={isPosing} />
    </Page>
  );
}
