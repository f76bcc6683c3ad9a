export interface AdIds {
  apps: { androidAppId: string; iosAppId: string };
  /** Absent outside a release, where the app uses Google's test banner. */
  banner?: string;
}

/** Google's sample app ids. */
const TEST_APPS = {
  androidAppId: 'ca-app-pub-3940256099942544~3347511713',
  iosAppId: 'ca-app-pub-3940256099942544~1458002511',
};

const APP_ID = /^ca-app-pub-(?!3940256099942544)\d{16}~\d{10}$/;
const UNIT_ID = /^ca-app-pub-(?!3940256099942544)\d{16}\/\d{10}$/;

/** Test ids, except in a release, which takes its own platform's from the environment or stops. */
export function adIds(environment: Record<string, string | undefined>): AdIds {
  const platform = environment.RELEASE_FOR;
  if (!platform) return { apps: TEST_APPS };
  if (platform !== 'android' && platform !== 'ios') {
    throw new Error(`RELEASE_FOR must be android or ios, not “${platform}”.`);
  }

  const wrong: string[] = [];
  const read = (kind: string, shape: RegExp): string => {
    const name = `ADMOB_${platform.toUpperCase()}_${kind}_ID`;
    const value = environment[name]?.trim() ?? '';
    if (!shape.test(value)) wrong.push(name);
    return value;
  };
  const apps = { ...TEST_APPS, [`${platform}AppId`]: read('APP', APP_ID) };
  const banner = read('BANNER', UNIT_ID);
  if (wrong.length === 0) return { apps, banner };
  throw new Error(
    `A production build needs your own AdMob ids. Missing or malformed: ${wrong.join(', ')}. See docs/releasing.md.`,
  );
}
