import { cpSync, readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { at } from '../support/home';
import { BOTH, newPhone, sees, storedEvents } from './phone-test';

const TASK = '00000000-0000-4000-8000-000000000029';
const ID = `${TASK}@2027-01-06`;
const TITLE = 'לקנות 2 ביצים 🥚';
const BODY = 'Chores · Sam and Kai · Today 17:00';

/** The snoozed reminder of the format 1 fixture, as that release set it. */
const NOTIFICATION = {
  id: ID,
  title: TITLE,
  body: BODY,
  data: {
    reminder: `{"id":"${ID}","fireAt":1799277600000,"title":"${TITLE}","body":"${BODY}","occurrence":{"taskId":"${TASK}","day":"2027-01-06"},"isExact":true}`,
  },
  android: {
    channelId: 'reminders',
    actions: [
      { title: 'Done', pressAction: { id: 'reminderDone' } },
      { title: 'Snooze 1 hour', pressAction: { id: 'snooze' } },
    ],
  },
  ios: { sound: 'default', categoryId: 'chore' },
};

/** A phone whose app has been updated, and has not run since. */
function updated(os) {
  const phone = newPhone(os, '2027-01-06 17:30');
  cpSync('tests/fixtures/format-1/chores.db', phone.databaseFile);
  phone.notifications.allow();
  phone.notifications.add(NOTIFICATION, { type: 0, timestamp: at('2027-01-06 18:20') });
  return phone;
}

describe.each(BOTH)('on %s, a reminder that format 1 has set', (os) => {
  test('answers to Done', async () => {
    const phone = updated(os);
    await phone.goTo('2027-01-06 18:25');
    await phone.pressNotification(ID, 'reminderDone');
    expect(storedEvents(phone).filter(({ taskId }) => taskId === TASK)).toMatchObject([
      { completedAt: phone.now },
    ]);
    expect(phone.notifications.times()[0]).toBe(at('2027-01-20 16:50'));
  });

  test('answers to Snooze', async () => {
    const phone = updated(os);
    await phone.goTo('2027-01-06 18:25');
    await phone.pressNotification(ID, 'snooze');
    expect(phone.notifications.times()[0]).toBe(at('2027-01-06 19:25'));
  });

  test('opens its task', async () => {
    const phone = updated(os);
    await phone.goTo('2027-01-06 18:25');
    await phone.pressNotification(ID);
    phone.runtime.showScreens();
    phone.runtime.become('active');
    await sees(phone.runtime.screen, 'Edit task');
    expect(phone.runtime.screen.control('Title').props.text).toBe(TITLE);
  });

  test('fires once and on time, though the app has replanned', async () => {
    const phone = updated(os);
    await phone.open();
    await phone.goTo('2027-01-06 23:00');
    expect(phone.notifications.fired).toMatchObject([
      { notification: { id: ID }, trigger: { timestamp: at('2027-01-06 18:20') } },
    ]);
  });
});

test("the iOS widget ends format 1's reminder, from format 1's snapshot", async () => {
  const phone = updated('ios');
  const { extension } = phone;
  await phone.open();
  phone.kill();
  phone.notifications.pending.clear();
  phone.notifications.add(NOTIFICATION, { type: 0, timestamp: at('2027-01-06 18:20') });
  extension.timeline[0].props.snapshot = readFileSync(
    'tests/fixtures/format-1/snapshot.json',
    'utf8',
  );
  extension.press(JSON.stringify({ taskId: TASK, done: true, row: 0 }));
  expect(phone.notifications.times()).toEqual([at('2027-01-20 16:50')]);
});
