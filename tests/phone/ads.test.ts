import { setTimeout as sleep } from 'node:timers/promises';
import { describe, expect, test } from 'vitest';
import { readTable } from '../support/database-file';
import { BOTH, callsTo, launch, moveKeyboard, newPhone, onboarded, sees, tap } from './phone-test';

const ALLOWED = { canRequestAds: true, privacyOptionsRequirementStatus: 'NOT_REQUIRED' };
const WITH_FORM = { ...ALLOWED, privacyOptionsRequirementStatus: 'REQUIRED' };
const offline = () => Promise.reject(new Error('No network'));

const banners = (screen) => screen.ofType(/BannerView/);
const slotOf = (screen) =>
  screen.all().find(({ children }) => children.includes(banners(screen)[0]));
const isCollapsed = (screen) => slotOf(screen).props.height === 0;
const adSays = (screen, type) =>
  screen.send(banners(screen)[0], 'topNativeEvent', { type, width: 320, height: 50 });

const storedConsent = (phone) => readTable(phone.databaseFile, 'settings')[0].adConsent;
const isPersonalised = (screen) =>
  !JSON.parse(banners(screen)[0].props.request).requestNonPersonalizedAdsOnly;

async function launchWith(os, consent, trackingAnswer = 'granted') {
  const phone = await onboarded(os);
  phone.tracking.answer = trackingAnswer;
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
    expect(isPersonalised(screen)).toBe(stored === 'granted');
    expect(callsTo(phone, 'trackingPrompt').length > 0).toBe(os === 'ios' && stored === 'granted');
    expect(banners(screen)[0].props.unitId).toContain('ca-app-pub-3940256099942544/');
    await expect.poll(() => storedConsent(phone)).toBe(stored);
  });

  test('the banner waits for the finger to leave, and collapses on failure', async () => {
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
  });

  test('the banner is the last thing on the screen, under the entry field and a rule', async () => {
    const [, screen] = await launchWith(os, { info: ALLOWED });
    await expect.poll(() => banners(screen)).toHaveLength(1);
    adSays(screen, 'onAdLoaded');
    await expect.poll(() => slotOf(screen).props.borderTopWidth).toBe(1);
    const views = screen.all();
    const below = views.slice(views.indexOf(banners(screen)[0]) + 1);
    expect(below.filter(({ type, props }) => props.accessible || /Text/.test(type))).toEqual([]);
  });

  test('the same ad hides for the keyboard, and comes back after it', async () => {
    const [phone, screen] = await launchWith(os, { info: ALLOWED });
    await expect.poll(() => banners(screen)).toHaveLength(1);
    const { tag, props } = banners(screen)[0];
    adSays(screen, 'onAdLoaded');
    await expect.poll(() => isCollapsed(screen)).toBe(false);
    moveKeyboard(phone, 'Show');
    await expect.poll(() => isCollapsed(screen)).toBe(true);
    await sleep(700);
    expect(isCollapsed(screen)).toBe(true);
    moveKeyboard(phone, 'Hide');
    await expect.poll(() => isCollapsed(screen)).toBe(false);
    expect(banners(screen)).toMatchObject([{ tag, props: { request: props.request } }]);
  });

  test('mounted in the background, the app asks for no consent and no ad until it is seen', async () => {
    const phone = await onboarded(os);
    phone.consent.info = ALLOWED;
    phone.kill();
    const runtime = phone.process();
    runtime.showScreens();
    await (await runtime.engine()).settled();
    await sleep(500);
    expect([runtime.screen.texts(), callsTo(phone, 'askConsent')]).toEqual([[], []]);

    runtime.become('active');
    await expect.poll(() => banners(runtime.screen)).toHaveLength(1);
    runtime.become('background');
    await sleep(50);
    expect(banners(runtime.screen)).toHaveLength(1);
  });

  test('Settings leads to the privacy policy', async () => {
    const phone = await onboarded(os);
    phone.launchUrl = 'choresfortwo:///settings';
    const screen = await launch(phone, 'Ads');
    screen.tap('Privacy policy');
    await sees(screen, 'Google AdMob');
  });

  test('Settings opens the form where one is required, and has a switch elsewhere', async () => {
    const phone = await onboarded(os);
    phone.launchUrl = 'choresfortwo:///settings';
    phone.tracking.answer = 'granted';
    Object.assign(phone.consent, { info: WITH_FORM, purposes: '0' });
    const withForm = await launch(phone, 'Ad consent');
    phone.consent.purposes = '1111';
    withForm.tap('Change');
    await expect.poll(() => storedConsent(phone)).toBe('granted');
    expect(callsTo(phone, 'privacyForm')).toHaveLength(1);

    Object.assign(phone.consent, { info: ALLOWED, purposes: null });
    const withSwitch = await launch(phone, 'Ads');
    await sees(withSwitch, 'Personalised ads');
    withSwitch.tap('Personalised ads');
    await expect.poll(() => storedConsent(phone)).toBe('denied');
  });
});

describe("without Apple's consent to tracking, ads stay non-personalised", () => {
  test('whatever the consent form was told', async () => {
    const [phone, screen] = await launchWith(
      'ios',
      { info: WITH_FORM, purposes: '1111' },
      'denied',
    );
    await expect.poll(() => banners(screen)).toHaveLength(1);
    expect(isPersonalised(screen)).toBe(false);
    const order = phone.calls
      .map(([name]) => name)
      .filter((name) => /tracking|startAds/.test(name));
    expect(order).toEqual(['trackingPrompt', 'startAds']);
  });

  test('and the switch says why it stays off', async () => {
    const phone = await onboarded('ios');
    phone.consent.info = ALLOWED;
    phone.launchUrl = 'choresfortwo:///settings';
    const screen = await launch(phone, 'Personalised ads');
    await tap(screen, 'Personalised ads');
    await sees(screen, 'until you allow tracking');
    expect(screen.control('Personalised ads').props.accessibilityState.checked).toBe(false);
  });
});
