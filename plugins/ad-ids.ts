export interface AdIds {
  apps: { androidAppId: string; iosAppId: string };
  /** Absent outside production, where the app uses Google's test banner. */
  banners?: { android: string; ios: string };
}

/** Google's sample app ids. */
const TEST_APPS = {
  androidAppId: 'ca-app-pub-3940256099942544~3347511713',
  iosAppId: 'ca-app-pub-3940256099942544~1458002511',
};

const APP_ID = /^ca-app-pub-(?!3940256099942544)\d{16}~\d{10}$/;
const UNIT_ID = /^ca-app-pub-(?!3940256099942544)\d{16}\/\d{10}$/;

/** Test ids, except in a production build, which takes real ones from the environment or stops. */
export function adIds(environment: Record<string, string | undefined>): AdIds {
  if (environment.APP_VARIANT !== 'production') return { apps: TEST_APPS };

  const wrong: string[] = [];
  const read = (name: string, shape: RegExp): string => {
    const value = environment[name]?.trim() ?? '';
    if (!shape.test(value)) wrong.push(name);
    return value;
  };
  const ids = {
    apps: {
      androidAppId: read('ADMOB_ANDROID_APP_ID', APP_ID),
      iosAppId: read('ADMOB_IOS_APP_ID', APP_ID),
    },
    banners: {
      android: read('ADMOB_ANDROID_BANNER_ID', UNIT_ID),
      ios: read('ADMOB_IOS_BANNER_ID', UNIT_ID),
    },
  };
  if (wrong.length === 0) return ids;
  throw new Error(
    `A production build needs your own AdMob ids. Missing or malformed: ${wrong.join(', ')}. See docs/releasing.md.`,
  );
}
