import { memo, useEffect, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View, type ViewProps } from 'react-native';
import type { AdConsent } from '../../core/model';
import { useDevice, useEngine, useEngineState } from '../shell/context';

/** How long the screen must have gone untouched before the banner takes or gives up its room. */
const CALM_MS = 1500;

const styles = StyleSheet.create({
  shown: { alignItems: 'center', paddingVertical: 8 },
  collapsed: { alignItems: 'center', height: 0, overflow: 'hidden' },
});

export interface Fingers {
  areAway(): boolean;
}

export function useFingerWatch(): [Fingers, ViewProps] {
  const [watch] = useState((): [Fingers, ViewProps] => {
    let liftedAt = 0;
    const lift = (): void => void (liftedAt = Date.now());
    const press = (): void => void (liftedAt = Infinity);
    return [
      { areAway: () => Date.now() - liftedAt >= CALM_MS },
      { onTouchStart: press, onTouchEnd: lift, onTouchCancel: lift },
    ];
  });
  return watch;
}

/** Asks the provider once a launch, after the list is on screen. Until it answers, it is unknown. */
function useConsent(): AdConsent {
  const { ads } = useDevice();
  const engine = useEngine();
  const [hasAnswered, setAnswered] = useState(false);
  const stored = useEngineState((state) => state.settings.adConsent);
  useEffect(() => {
    void ads.getConsent(engine.state.settings.adConsent).then((adConsent) => {
      if (adConsent === 'unknown') return;
      engine.dispatch({ type: 'editSettings', edit: { adConsent } });
      setAnswered(true);
    });
  }, [ads, engine]);
  return hasAnswered ? stored : 'unknown';
}

function useIsTyping(): boolean {
  const [isTyping, setTyping] = useState(false);
  useEffect(() => {
    const shown = Keyboard.addListener('keyboardDidShow', () => setTyping(true));
    const hidden = Keyboard.addListener('keyboardDidHide', () => setTyping(false));
    return () => [shown, hidden].forEach((listener) => listener.remove());
  }, []);
  return isTyping;
}

function AdBanner({
  fingers,
  personalised,
}: {
  fingers: Fingers;
  personalised: boolean;
}): ReactNode {
  const { ads } = useDevice();
  const [isLoaded, setLoaded] = useState(false);
  const [isShown, setShown] = useState(false);
  useEffect(() => {
    if (isShown === isLoaded) return;
    const timer = setInterval(() => fingers.areAway() && setShown(isLoaded), CALM_MS / 3);
    return () => clearInterval(timer);
  }, [fingers, isLoaded, isShown]);

  const onLoaded = (): void => setLoaded(true);
  const onFailed = (): void => setLoaded(false);
  return (
    <View style={isShown ? styles.shown : styles.collapsed}>
      {ads.showBanner({ personalised, onLoaded, onFailed })}
    </View>
  );
}

/** It takes its room from the foot of the list, so neither the rows nor the entry field move. */
export const AdSlot = memo(function AdSlot({ fingers }: { fingers: Fingers }): ReactNode {
  const consent = useConsent();
  const isTyping = useIsTyping();
  if (consent === 'unknown' || isTyping) return null;
  return <AdBanner key={consent} fingers={fingers} personalised={consent === 'granted'} />;
});
