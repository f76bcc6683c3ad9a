import { writeFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { describe, expect, test } from 'vitest';
import { readTable } from '../support/database-file';
import { BOTH, callsTo, onboarded } from './phone-test';

const NOON = { dueDate: '2027-01-07', dueTime: '12:00', reminderOffsetMin: 0 };
const CHICAGO = { zone: 'America/Chicago' };

async function withReminder(os) {
  const phone = await onboarded(os);
  const id = await phone.add('Call', NOON);
  phone.runtime.become('background');
  return [phone, id];
}

/** Android hears of the change by itself, and iOS when the app is next opened. */
async function change(phone, settings) {
  await phone.change(settings);
  if (phone.os === 'ios') phone.runtime.become('active');
}

const restarts = (phone) => callsTo(phone, 'reload').length;

describe.each(BOTH)('on %s', (os) => {
  test('case 2: noon stays noon in Chicago, in a new runtime that finds the database closed', async () => {
    const [phone] = await withReminder(os);
    phone.androidWidgets = [];
    expect(phone.notifications.times()).toEqual([Date.UTC(2027, 0, 7, 17)]);
    await change(phone, CHICAGO);
    await expect.poll(phone.notifications.times).toEqual([Date.UTC(2027, 0, 7, 18)]);
    await phone.open();
    expect(restarts(phone)).toBe(1);
  });

  test('a new language takes a new runtime, which names the channel and the actions again', async () => {
    const [phone] = await withReminder(os);
    phone.notifications.calls = [];
    await change(phone, { language: 'en-GB' });
    await expect.poll(() => restarts(phone)).toBe(1);
    await (await phone.runtime.engine()).settled();
    const naming = os === 'ios' ? 'setNotificationCategories' : 'createChannel';
    expect(phone.notifications.calls.map(([name]) => name)).toEqual(
      expect.arrayContaining([naming, 'schedule']),
    );
  });

  test('a restart waits for a change that could not be saved', async () => {
    const [phone] = await withReminder(os);
    phone.beforeSql = () => {
      throw new Error('database or disk is full');
    };
    await phone.add('milk');
    const changed = change(phone, CHICAGO);
    await sleep(300);
    expect(restarts(phone)).toBe(0);
    phone.beforeSql = undefined;
    await changed;
    await expect.poll(() => restarts(phone)).toBe(1);
    expect(readTable(phone.databaseFile, 'tasks').map(({ title }) => title)).toContain('milk');
  });
});

describe('on Android', () => {
  test('a change that no broadcast told of is caught when the app is opened', async () => {
    const [phone] = await withReminder('android');
    Object.assign(phone, CHICAGO);
    phone.runtime.become('active');
    await expect.poll(phone.notifications.times).toEqual([Date.UTC(2027, 0, 7, 18)]);
  });

  test('a tap between closing and restarting opens no database, and counts when it is retried', async () => {
    const [phone] = await withReminder('android');
    const deliver = phone.touch(phone.widget().boxes[0]);
    await phone.runtime.headlessTask('CloseForRestart', {});
    expect(await Promise.race([deliver(), sleep(100, 'unfinished')])).toBe('unfinished');
    phone.replaceRuntime();
    await deliver();
    expect(phone.widgetRows()).toEqual(['✓Call']);
  });

  test('Done ends its task even where the database cannot be read', async () => {
    const [phone, id] = await withReminder('android');
    await phone.goTo('2027-01-07 12:00');
    phone.kill();
    writeFileSync(phone.databaseFile, 'garbage'.repeat(1000));
    const pressed = phone.pressNotification(`${id}@2027-01-07`, 'reminderDone');
    expect(await Promise.race([pressed, sleep(5000, 'unfinished')])).not.toBe('unfinished');
  });
});
