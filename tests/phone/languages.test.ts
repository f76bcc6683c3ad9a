import { describe, expect, test } from 'vitest';
import { bundleIosLayout } from '../../scripts/ios-layout';
import { wordsFor } from '../../src/core/words/catalogue';
import { glanceWordsFor } from '../../src/core/words/glance';
import { LANGUAGES } from '../../src/core/words/languages';
import { REPLY_WORDS } from '../../src/core/words/replies';
import { DAILY } from '../support/home';
import { fixedTexts } from '../support/sentences';
import { BOTH, callsTo, launch, newPhone, onboarded, sees } from './phone-test';

/** As a bundler writes it. */
const readable = (code) =>
  code.replace(/\\u([\da-f]{4})|\\x([\da-f]{2})/gi, (_, long, short) =>
    String.fromCharCode(parseInt(long ?? short, 16)),
  );

describe.each(BOTH)('on %s', (os) => {
  test('a new language reaches the widget, and the reminders that are already set', async () => {
    const phone = await onboarded(os);
    await phone.add('Bins', {
      repeat: DAILY,
      assignee: 'both',
      dueTime: '18:00',
      reminderOffsetMin: 0,
    });
    await phone.add('Call', { dueDate: '2027-01-07' });
    const { notifications } = phone;
    const pending = () =>
      [...notifications.pending.values()].map(({ notification }) => notification);
    const bodies = () => [...new Set(pending().map(({ body }) => body))];
    const times = notifications.times();
    expect(bodies()).toContain('Chores · Sam and Kai · Today 18:00');
    expect(phone.widget().texts).toContain('Tomorrow');

    phone.runtime.become('background');
    notifications.calls = [];
    await phone.change({ language: 'de-DE' });
    // Android hears of the change by itself, and iOS when the app is next opened.
    if (os === 'ios') phone.runtime.become('active');
    await expect.poll(() => callsTo(phone, 'reload').length).toBe(1);
    await (await phone.runtime.engine()).settled();

    expect(phone.widget().texts).toEqual(expect.arrayContaining(['Morgen', '18:00 · Täglich']));
    expect(bodies().sort()).toEqual([
      'Chores · Sam und Kai · Heute 18:00',
      wordsFor({ tag: 'de' }).reminders.openApp.body,
    ]);
    expect(notifications.times()).toEqual(times);
    const named = Object.fromEntries(notifications.calls);
    const { actions } =
      os === 'ios'
        ? named.setNotificationCategories[0]
        : pending().find(({ title }) => title === 'Bins').android;
    expect(actions.map(({ title }) => title)).toEqual(['Erledigt', 'In 1 Stunde erinnern']);
    if (os === 'android') expect(named.createChannel.name).toBe('Erinnerungen an Aufgaben');
  });

  test('the first language that the app speaks is used from the start, by the widget too', async () => {
    const phone = newPhone(os);
    phone.language = ['ko-KR', 'ja-JP', 'en-US'];
    await launch(phone, 'ふたりの名前は？');
    await phone.open();
    await phone.wake();
    expect(phone.widget().texts).toContain('アプリを開いて始めましょう');
  });

  test('an English start runs no other language’s catalogue', async () => {
    const phone = await onboarded(os);
    await phone.add('Call', { dueDate: '2027-01-07' });
    await sees(await launch(phone, 'Call'), 'Tomorrow');
    const catalogues = phone.runtime.loaded.filter(({ module }) =>
      ['app', 'glance'].some((name) => Object.hasOwn(Object(module.exports), name)),
    );
    const ran = readable(catalogues.map(({ factory }) => factory).join());
    const running = (textOf) => LANGUAGES.filter((tag) => ran.includes(textOf(wordsFor({ tag }))));
    expect(running(({ onboarding }) => onboarding.heading)).toEqual(['en']);
    expect(running(({ widget }) => widget.openApp)).toEqual(['en']);
  });
});

test.each(LANGUAGES)('of %s, the iOS widget carries its own words and no others', (tag) => {
  const layout = readable(bundleIosLayout());
  const own = fixedTexts(glanceWordsFor({ tag }));
  expect(own.filter((text) => !layout.includes(text))).toEqual([]);
  const others = [...fixedTexts(wordsFor({ tag })), REPLY_WORDS[tag].howToAnswer].filter(
    // A word or two may be the widget's as well.
    (text) => text.length > 15 && !own.includes(text),
  );
  expect(others.filter((text) => layout.includes(text))).toEqual([]);
});
