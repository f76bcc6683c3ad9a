import { expect, test } from 'vitest';
import { adIds } from './ad-ids';

const PRODUCTION = {
  APP_VARIANT: 'production',
  ADMOB_ANDROID_APP_ID: 'ca-app-pub-1111111111111111~1111111111',
  ADMOB_IOS_APP_ID: 'ca-app-pub-1111111111111111~2222222222 ',
  ADMOB_ANDROID_BANNER_ID: 'ca-app-pub-1111111111111111/3333333333',
  ADMOB_IOS_BANNER_ID: 'ca-app-pub-1111111111111111/4444444444',
};

test('only a production build uses real ids', () => {
  expect(adIds(PRODUCTION)).toMatchObject({
    apps: { iosAppId: 'ca-app-pub-1111111111111111~2222222222' },
    banners: { android: PRODUCTION.ADMOB_ANDROID_BANNER_ID },
  });
  expect(JSON.stringify(adIds({ ...PRODUCTION, APP_VARIANT: undefined }))).not.toContain(
    '1111111111',
  );
});

test("a production build stops at ids that are missing, or are Google's test ids", () => {
  const environment = {
    ...PRODUCTION,
    ADMOB_IOS_APP_ID: undefined,
    ADMOB_IOS_BANNER_ID: 'ca-app-pub-3940256099942544/2934735716',
  };
  expect(() => adIds(environment)).toThrow(
    'Missing or malformed: ADMOB_IOS_APP_ID, ADMOB_IOS_BANNER_ID.',
  );
});
