import Constants from 'expo-constants';
import { requestTrackingPermissionsAsync } from 'expo-tracking-transparency';
import {
  AdsConsent,
  AdsConsentPrivacyOptionsRequirementStatus,
  BannerAd,
  BannerAdSize,
  MobileAds,
  TestIds,
} from 'react-native-google-mobile-ads';
import type { AdConsent } from '../core/model';
import type { AdProvider } from '../engine/device';

/** Under GDPR: storing information on the device, a personal profile, and personalised ads. */
const PERSONALISING_PURPOSES = [1, 3, 4];

/** The app's config has a real id in a production build, and in no other. */
function bannerId(): string {
  return Constants.expoConfig?.extra?.bannerId ?? TestIds.BANNER;
}

/** iOS must allow tracking too. It prompts once, and only those who want personalised ads. */
async function withTracking(isWanted: boolean): Promise<AdConsent> {
  return isWanted && (await requestTrackingPermissionsAsync()).granted ? 'granted' : 'denied';
}

/** Starts the ad library only where consent allows it. */
async function consentNow(choice: AdConsent): Promise<AdConsent> {
  if (!(await AdsConsent.getConsentInfo()).canRequestAds) return 'unknown';
  let isGranted = choice === 'granted';
  // A refusal also counts as consent obtained, so the purposes have to be read.
  if (await AdsConsent.getGdprApplies()) {
    const purposes = await AdsConsent.getPurposeConsents();
    isGranted = PERSONALISING_PURPOSES.every((purpose) => purposes[purpose - 1] === '1');
  }
  const consent = await withTracking(isGranted);
  await MobileAds().initialize();
  return consent;
}

export const ads: AdProvider = {
  isLive: true,

  async getConsent(choice) {
    // Offline this fails, and what the user answered on an earlier launch stands.
    await AdsConsent.gatherConsent().catch(() => undefined);
    return consentNow(choice).catch((): AdConsent => 'unknown');
  },

  async setConsent(choice) {
    if (!(await ads.usesConsentForm())) return withTracking(choice === 'granted');
    await AdsConsent.showPrivacyOptionsForm();
    // Outside GDPR the form is an opt-out whose answer we cannot read, so it grants nothing.
    return consentNow('denied');
  },

  async usesConsentForm() {
    const { privacyOptionsRequirementStatus: status } = await AdsConsent.getConsentInfo();
    return status === AdsConsentPrivacyOptionsRequirementStatus.REQUIRED;
  },

  showBanner: ({ personalised, onLoaded, onFailed }) => (
    <BannerAd
      unitId={bannerId()}
      size={BannerAdSize.BANNER}
      requestOptions={{ requestNonPersonalizedAdsOnly: !personalised }}
      onAdLoaded={onLoaded}
      onAdFailedToLoad={onFailed}
    />
  ),
};
