import { setTimeout as sleep } from 'node:timers/promises';
import { describe, expect, test } from 'vitest';
import { readTable } from '../support/database-file';
import { BOTH, callsTo, launch, newPhone, onboarded, sees } from './phone-test';

const ALLOWED = { canRequestAds: true, privacyOptionsRequirementStatus: 'NOT_REQUIRED' };
const WITH_FORM = { ...ALLOWED, privacyOptionsRequirementStatus: 'REQUIRED' };
const offline = () => Promise.reject(new Error('No network'));

const banners = (screen) => screen.ofType(/BannerView/);
const slotOf = (screen) =>
  screen.all().find(({ children }) => children.includes(banners(screen)[0]));
const isCollapsed = (screen) => slotOf(screen).props.height === 0;
const adSays = (screen, type) =>
  screen.send(banners(screen)[0], 'topNativeEvent', { type, width: 320, height: 50 });

async function launchWith(os, consent) {
  const phone = await onboarded(os);
  Object.assign(phone.consent, consent);
  return [phone, await launch(phone, 'No tasks yet')];
}

describe.each(BOTH)('ads on %s', (os) => {
  test('nothing starts during onboarding', async () => {
    const phone = newPhone(os);
    phone.consent.info = ALLOWED;
    await launch(phone, 'Who shares the chores?');
    expect(phone.runtime.hasRun('RNGoogleMobileAdsModule')).toBe(false);
  });

  test.each([
    ['unanswered', {}],
    ['slow', { info: ALLOWED, update: () => new Promise(() => {}) }],
    ['offline', { update: offline }],
  ])(
    'acceptance check 11: with consent %s there is no banner and no gap',
    async (_name, consent) => {
      const [phone, screen] = await launchWith(os, consent);
      await sleep(100);
      expect([banners(screen), callsTo(phone, 'startAds')]).toEqual([[], []]);
    },
  );

  test.each([
    ['purposes 1, 3 and 4', { info: WITH_FORM, purposes: '1011' }, 'granted'],
    ['purposes 1 and 3 only', { info: WITH_FORM, purposes: '1110' }, 'denied'],
    ['a refusal', { info: WITH_FORM, purposes: '' }, 'denied'],
    ['no form required', { info: ALLOWED }, 'denied'],
  ])('%s give the right kind of test ad', async (_name, consent, stored) => {
    const [phone, screen] = await launchWith(os, consent);
    await expect.poll(() => banners(screen)).toHaveLength(1);
    const { request, unitId } = banners(screen)[0].props;
    expect(JSON.parse(request).requestNonPersonalizedAdsOnly).toBe(stored === 'denied');
    expect(unitId).toContain('ca-app-pub-3940256099942544/');
    await expect.poll(() => readTable(phone.databaseFile, 'settings')[0].adConsent).toBe(stored);
  });

  test('the banner waits for the finger to leave, collapses on failure, and hides while typing', async () => {
    const [phone, screen] = await launchWith(os, { info: ALLOWED });
    await expect.poll(() => banners(screen)).toHaveLength(1);
    screen.finger('Chores', 'topTouchStart');
    adSays(screen, 'onAdLoaded');
    await sleep(700);
    expect(isCollapsed(screen)).toBe(true);

    screen.finger('Chores', 'topTouchEnd');
    phone.now += 2000;
    await expect.poll(() => isCollapsed(screen)).toBe(false);
    adSays(screen, 'onAdFailedToLoad');
    await expect.poll(() => isCollapsed(screen)).toBe(true);
    phone.runtime.emit('keyboardDidShow', { endCoordinates: { screenY: 500, height: 344 } });
    await expect.poll(() => banners(screen)).toEqual([]);
  });

  test('Settings opens the form where one is required, and has a switch elsewhere', async () => {
    const phone = await onboarded(os);
    phone.launchUrl = 'choresfortwo:///settings';
    Object.assign(phone.consent, { info: WITH_FORM, purposes: '0' });
    const withForm = await launch(phone, 'Ad consent');
    phone.consent.purposes = '1111';
    withForm.tap('Change');
    await expect.poll(() => readTable(phone.databaseFile, 'settings')[0].adConsent).toBe('granted');
    expect(callsTo(phone, 'privacyForm')).toHaveLength(1);

    Object.assign(phone.consent, { info: ALLOWED, purposes: null });
    const withSwitch = await launch(phone, 'Ads');
    await sees(withSwitch, 'Personalised ads');
    withSwitch.tap('Personalised ads');
    await expect.poll(() => readTable(phone.databaseFile, 'settings')[0].adConsent).toBe('denied');
  });
});
