import { expect, test } from 'vitest';
import eas from '../eas.json';
import { adIds } from './ad-ids';

const { android, ios } = eas.build.production;
const ANDROID_IDS = {
  ADMOB_ANDROID_APP_ID: 'ca-app-pub-1111111111111111~1111111111 ',
  ADMOB_ANDROID_BANNER_ID: 'ca-app-pub-1111111111111111/3333333333',
};

test("only a production build uses real ids, and it needs no other platform's", () => {
  expect(adIds({ ...android.env, ...ANDROID_IDS })).toMatchObject({
    apps: { androidAppId: 'ca-app-pub-1111111111111111~1111111111' },
    banner: ANDROID_IDS.ADMOB_ANDROID_BANNER_ID,
  });
  expect(JSON.stringify(adIds(ANDROID_IDS))).not.toContain('1111111111');
});

test("a production build stops at ids that are missing, or are Google's test ids", () => {
  const environment = {
    ...ios.env,
    ...ANDROID_IDS,
    ADMOB_IOS_APP_ID: undefined,
    ADMOB_IOS_BANNER_ID: 'ca-app-pub-3940256099942544/2934735716',
  };
  expect(() => adIds(environment)).toThrow(
    'Missing or malformed: ADMOB_IOS_APP_ID, ADMOB_IOS_BANNER_ID.',
  );
  expect(() => adIds({ RELEASE_FOR: 'iphone' })).toThrow('must be android or ios');
});
