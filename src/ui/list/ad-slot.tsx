import { memo, useEffect, useState, type ReactNode } from 'react';
import { Keyboard, Platform, View, type ViewProps } from 'react-native';
import type { AdConsent } from '../../core/model';
import { useDevice, useEngine, useEngineState } from '../shell/context';
import { themed } from '../theme/theme';

/** How long the screen must have gone untouched before the banner takes or gives up its room. */
const CALM_MS = 1500;

const useStyles = themed((palette) => ({
  // The rule and the room around it keep a thumb that aims at the entry field off the ad.
  shown: {
    alignItems: 'center',
    marginTop: 6,
    paddingTop: 12,
    paddingBottom: 4,
    borderTopWidth: 1,
    borderColor: palette.line,
  },
  // Still mounted, since a new banner would ask for a new ad.
  collapsed: { alignItems: 'center', height: 0, overflow: 'hidden' },
}));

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
    const showing = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
    const shown = Keyboard.addListener(showing, () => setTyping(true));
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
  const styles = useStyles();
  const isTyping = useIsTyping();
  const [isLoaded, setLoaded] = useState(false);
  const [isShown, setShown] = useState(false);
  if (isTyping && isShown) setShown(false);
  useEffect(() => {
    if (isTyping || isShown === isLoaded) return;
    const timer = setInterval(() => fingers.areAway() && setShown(isLoaded), CALM_MS / 3);
    return () => clearInterval(timer);
  }, [fingers, isLoaded, isShown, isTyping]);

  const onLoaded = (): void => setLoaded(true);
  const onFailed = (): void => setLoaded(false);
  return (
    <View aria-hidden={!isShown} style={isShown ? styles.shown : styles.collapsed}>
      {ads.showBanner({ personalised, onLoaded, onFailed })}
    </View>
  );
}

/** The banner at the bottom edge. It takes no room until there is an ad, nor while typing. */
export const AdSlot = memo(function AdSlot({ fingers }: { fingers: Fingers }): ReactNode {
  const consent = useConsent();
  if (consent === 'unknown') return null;
  return <AdBanner key={consent} fingers={fingers} personalised={consent === 'granted'} />;
});
