import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { describe, expect, test } from 'vitest';
import { readTable } from '../support/database-file';
import { at } from '../support/home';
import { BOTH, callsTo, launch, newPhone, onboarded, sees, storedEvents, tap } from './phone-test';

async function enter(screen, name, text) {
  screen.type(name, text);
  await expect.poll(() => screen.control(name).props.text).toBe(text);
  screen.submit(name);
}

describe.each(BOTH)('the screens on %s', (os) => {
  test('take a household from onboarding to a list, and past the widget hint', async () => {
    const phone = newPhone(os);
    const screen = await launch(phone, 'Who shares the chores?');
    expect(callsTo(phone, 'hideSplash')).not.toEqual([]);
    await enter(screen, 'You', 'Sam');
    await enter(screen, 'Partner', 'Kai');
    await sees(screen, 'No tasks yet');
    await enter(screen, 'Add a task', 'milk');
    await sees(screen, 'milk');
    screen.type('Add a task', '- eggs\n- rice');
    await sees(screen, 'Added 2 tasks');

    await tap(screen, 'Dismiss');
    await expect.poll(() => screen.texts()).not.toContain('Tick from your home screen');
  });

  test('a tick has a jolt, and moves the rows unless motion is reduced', async () => {
    for (const reducesMotion of [false, true]) {
      const phone = Object.assign(await onboarded(os), { reducesMotion });
      await phone.add('milk', { assignee: 'A' });
      const screen = await launch(phone, 'milk');
      screen.tap('milk, Sam');
      await expect.poll(() => storedEvents(phone)).toHaveLength(1);
      expect(callsTo(phone, 'haptic')).toHaveLength(1);
      expect(screen.commands.some(([, name]) => name === 'animate')).toBe(!reducesMotion);
    }
  });

  test('a double tap does not tick the row that moved under the finger', async () => {
    const phone = await onboarded(os);
    for (const title of ['a', 'b']) await phone.add(title, { assignee: 'A' });
    const screen = await launch(phone, '2 open');
    screen.tap('a, Sam');
    screen.time -= 1800;
    screen.tap('b, Sam');
    expect((await phone.open()).state.rows.map(({ tick }) => !!tick)).toEqual([false, true]);
  });

  test('the first reminder asks for permission; refused, the task is saved and a banner explains', async () => {
    const phone = await onboarded(os);
    Object.assign(phone.notifications, { permission: -1, answer: 0 });
    const id = await phone.add('Call', { dueDate: '2027-01-07', dueTime: '10:00' });
    phone.launchUrl = `choresfortwo:///task?id=${id}`;
    const screen = await launch(phone, 'Edit task');
    screen.tap('10 min early');
    await expect
      .poll(() => screen.control('10 min early').props.accessibilityState.checked)
      .toBe(true);
    screen.tap('Save');
    await expect.poll(() => phone.notifications.permission).toBe(0);
    await tap(screen, 'Open settings');
    await expect
      .poll(() => [...phone.calls, ...phone.notifications.calls].join())
      .toMatch(/open(Notification)?Settings/);
    expect(readTable(phone.databaseFile, 'tasks')).toMatchObject([{ reminderOffsetMin: 10 }]);
  });

  test("the system's pickers set the date and the time", async () => {
    const phone = await onboarded(os);
    const id = await phone.add('Call', { dueDate: '2027-01-07', dueTime: '10:00' });
    phone.launchUrl = `choresfortwo:///task?id=${id}`;
    phone.picked = at('2027-03-14 23:45');
    const screen = await launch(phone, 'Edit task');
    screen.tap('Pick date');
    await sees(screen, 'Date');
    if (os === 'android') screen.tap('Due at');
    for (const picker of screen.ofType(/RNDateTimePicker/))
      screen.send(picker, 'topChange', { timestamp: phone.picked });
    await sleep(50);
    screen.tap('Save');
    await expect
      .poll(() => readTable(phone.databaseFile, 'tasks'))
      .toMatchObject([{ dueDate: '2027-03-14', dueTime: '23:45' }]);
  });

  test('a tap on a notification opens its task, though the app was closed', async () => {
    const phone = await onboarded(os);
    const id = await phone.add('Call', {
      dueDate: '2027-01-06',
      dueTime: '10:00',
      reminderOffsetMin: 0,
    });
    await phone.goTo('2027-01-06 10:00');
    phone.kill();
    await phone.pressNotification(`${id}@2027-01-06`);
    phone.runtime.showScreens();
    phone.runtime.become('active');
    await sees(phone.runtime.screen, 'Edit task');
    expect(phone.runtime.screen.control('Title').props.text).toBe('Call');
  });

  test('the widget’s "+" opens the list with the entry field focused', async () => {
    const phone = await onboarded(os);
    [phone.launchUrl] = phone.widget().links;
    const screen = await launch(phone, 'No tasks yet');
    await expect.poll(() => screen.commands).toContainEqual(['Add a task', 'focus']);
  });

  test('with the app left on another screen, "+" goes back to the list and stacks no second one', async () => {
    const phone = await onboarded(os);
    phone.launchUrl = 'choresfortwo:///settings';
    const screen = await launch(phone, 'Hide completed');
    phone.runtime.emit('url', { url: phone.widget().links[0] });
    await expect.poll(() => screen.commands).toContainEqual(['Add a task', 'focus']);
    expect(screen.ofType(/^RNSScreen$/)).toHaveLength(1);
  });

  test('acceptance check 10: the recap goes to the share sheet as a PNG, and as text', async () => {
    const phone = await onboarded(os);
    await phone.dispatch({ type: 'setDone', taskIds: [await phone.add('milk')], done: true });
    phone.launchUrl = 'choresfortwo:///recap';
    const screen = await launch(phone, 'chore done');
    screen.tap('Share picture');
    await expect
      .poll(() => callsTo(phone, 'shareFile'))
      .toEqual([
        ['shareFile', 'file:///tmp/card.png', { mimeType: 'image/png', UTI: 'public.png' }],
      ]);
    const card = screen.all().find(({ props }) => props.testID === 'recap-card');
    expect(callsTo(phone, 'capture')).toMatchObject([['capture', card.tag, { format: 'png' }]]);
    screen.tap('Share text');
    await expect.poll(() => callsTo(phone, 'shareText')[0]?.[1].message).toContain('☑ milk');
  });

  test('Settings has the permissions and the slider', async () => {
    const phone = await onboarded(os);
    phone.notifications.allowsExact = false;
    phone.launchUrl = 'choresfortwo:///settings';
    const screen = await launch(phone, 'Allowed');
    expect(screen.texts().includes('Exact alarms')).toBe(os === 'android');
    screen.send(screen.ofType(/RNCSlider/)[0], 'topRNCSliderValueChange', { value: 40 });
    await sees(screen, '40%');
  });

  test('a damaged database can be put aside, and is kept as it was', async () => {
    const phone = await onboarded(os);
    await (await phone.open()).close();
    writeFileSync(phone.databaseFile, 'garbage'.repeat(1000));
    const screen = await launch(phone, 'Your list is damaged');
    screen.tap('Start afresh');
    await sees(screen, 'The damaged file is kept');
    screen.tap('Start afresh');
    await sees(screen, 'Who shares the chores?');
    expect(readFileSync(phone.databaseFile, 'utf8')).toBe('garbage'.repeat(1000));
  });

  test('damage that only a save finds is mended in one press', async () => {
    const phone = await onboarded(os);
    await phone.add('milk', { assignee: 'A' });
    const screen = await launch(phone, 'milk');
    phone.beforeSql = (sql) => {
      if (sql.startsWith('INSERT INTO"events"'))
        throw new Error('database disk image is malformed');
    };
    screen.tap('milk, Sam');
    await sees(screen, 'Move to a new file');
    phone.beforeSql = () => {};
    screen.tap('Move to a new file');
    await expect.poll(() => existsSync(`${path.dirname(phone.databaseFile)}/1.whole`)).toBe(true);
    phone.kill();
    writeFileSync(phone.databaseFile, 'garbage'.repeat(1000));
    expect((await phone.open()).state.rows).toMatchObject([{ title: 'milk', tick: {} }]);
  });
});
