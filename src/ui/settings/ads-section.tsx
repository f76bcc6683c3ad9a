import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import type { AdConsent } from '../../core/model';
import { Button } from '../parts/button';
import { Line, Section } from '../parts/section';
import { Toggle } from '../parts/toggle';
import { useDevice, useEngine, useEngineState } from '../shell/context';
import { useNotify } from '../shell/notices';
import { strings } from '../strings';

const words = strings.ads;

export function AdsSection(): ReactNode {
  const { ads } = useDevice();
  const { dispatch } = useEngine();
  const notify = useNotify();
  const consent = useEngineState((state) => state.settings.adConsent);
  const [usesForm, setUsesForm] = useState(false);
  useEffect(() => void ads.usesConsentForm().then(setUsesForm), [ads]);

  const choose = (choice: AdConsent): void =>
    void ads.setConsent(choice).then(
      (adConsent) => {
        dispatch({ type: 'editSettings', edit: { adConsent } });
        if (!usesForm && adConsent !== choice) notify(words.trackingRefused);
      },
      () => notify(words.adFormFailed),
    );

  return (
    <Section heading={words.ads} note={ads.isLive ? words.adsHelp : words.noAds}>
      {usesForm ? (
        <Line label={words.adConsent}>
          <Button kind="soft" label={words.adConsentForm} onPress={() => choose(consent)} />
        </Line>
      ) : (
        <Toggle
          label={words.personalisedAds}
          value={consent === 'granted'}
          onChange={(isOn) => choose(isOn ? 'granted' : 'denied')}
        />
      )}
      <Button label={strings.privacy.heading} onPress={() => router.push('/privacy')} />
    </Section>
  );
}
