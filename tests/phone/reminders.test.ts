import { describe, expect, test } from 'vitest';
import { at, DAILY, weekly } from '../support/home';
import { BOTH, onboarded, storedEvents } from './phone-test';

const daily = (dueTime, reminderOffsetMin = 0) => ({ repeat: DAILY, dueTime, reminderOffsetMin });
const once = (dueDate, dueTime, reminderOffsetMin = 0) => ({ dueDate, dueTime, reminderOffsetMin });
const setDone = (phone, taskId, done = true) =>
  phone.dispatch({ type: 'setDone', taskIds: [taskId], done });

describe.each(BOTH)('reminders on %s', (os) => {
  test('acceptance check 7: due in 15 minutes and 10 early, it arrives after 5', async () => {
    const phone = await onboarded(os);
    await phone.add('Call the plumber', { ...once('2027-01-06', '09:15', 10), assignee: 'both' });
    await phone.goTo(at('2027-01-06 09:05') - 1);
    expect(phone.notifications.fired).toEqual([]);
    await phone.goTo('2027-01-06 09:05');
    const [{ notification }] = phone.notifications.fired;
    expect(notification).toMatchObject({
      title: 'Call the plumber',
      body: 'Chores · Sam and Kai · Today 09:15',
    });

    const categories = phone.notifications.calls.find(
      ([name]) => name === 'setNotificationCategories',
    );
    const actions =
      os === 'ios'
        ? categories[1].find(({ id }) => id === notification.ios.categoryId).actions
        : notification.android.actions;
    expect(actions.map(({ title }) => title)).toEqual(['Done', 'Snooze 1 hour']);
  });

  test('acceptance check 12: Undo brings back the reminder that Delete cancelled', async () => {
    const phone = await onboarded(os);
    const id = await phone.add('Call', once('2027-01-07', '10:00'));
    const { undo } = await phone.dispatch({ type: 'deleteTasks', taskIds: [id] });
    expect(phone.notifications.times()).toEqual([]);
    await phone.dispatch(undo);
    expect(phone.notifications.times()).toEqual([at('2027-01-07 10:00')]);
  });

  test('08:00 stays 08:00 over a clock change', async () => {
    const phone = await onboarded(os, '2027-03-13 07:00');
    await phone.add('Pills', daily('08:00'));
    expect(phone.notifications.times().slice(0, 2)).toEqual([
      Date.UTC(2027, 2, 13, 13),
      Date.UTC(2027, 2, 14, 12),
    ]);
  });

  test("a widget tick with the app closed cancels today's, and keeps tomorrow's", async () => {
    const phone = await onboarded(os, '2027-01-06 17:00');
    await phone.add('Dishes', daily('18:00'));
    phone.kill();
    await phone.tapWidget('Dishes');
    expect(phone.notifications.times()[0]).toBe(at('2027-01-07 18:00'));

    await phone.goTo('2027-01-07 18:30');
    await phone.tapWidget('Dishes');
    expect([phone.notifications.fired.length, phone.notifications.shade.size]).toEqual([1, 0]);
  });

  test('three days with the app closed bring three reminders', async () => {
    const phone = await onboarded(os);
    await phone.add('Pills', daily('00:05'));
    phone.kill();
    phone.notifications.deliverUntil(at('2027-01-09 09:00'));
    expect(phone.notifications.fired).toHaveLength(3);
  });

  test('a tick clears the shade, and the notification does not return', async () => {
    const phone = await onboarded(os);
    const id = await phone.add('Dishes', daily('18:00'));
    await phone.goTo('2027-01-06 18:01');
    await phone.open();
    expect(phone.notifications.shade.size).toBe(1);
    await setDone(phone, id);
    await phone.open();
    await phone.open();
    await phone.goTo('2027-01-06 23:00');
    expect([phone.notifications.shade.size, phone.notifications.fired.length]).toEqual([0, 1]);
  });

  test('a tick and an untick on Monday bring Monday’s reminder back', async () => {
    const phone = await onboarded(os, '2027-01-09 09:00');
    const id = await phone.add('Bins', { ...daily('18:00'), repeat: weekly([1, 4]) });
    expect(phone.notifications.times()[0]).toBe(at('2027-01-11 18:00'));
    await phone.goTo('2027-01-11 09:00');
    await setDone(phone, id);
    expect(phone.notifications.times()[0]).toBe(at('2027-01-14 18:00'));
    await setDone(phone, id, false);
    expect([phone.notifications.times()[0], storedEvents(phone)]).toEqual([
      at('2027-01-11 18:00'),
      [],
    ]);
  });

  test('editing one task fires nothing for three that are overdue', async () => {
    const phone = await onboarded(os);
    for (const day of ['03', '04', '05']) await phone.add('Late', once(`2027-01-${day}`, '10:00'));
    await phone.add('Fourth', { assignee: 'A' });
    await phone.goTo('2027-01-06 12:00');
    expect([phone.notifications.fired, phone.notifications.times()]).toEqual([[], []]);
  });

  test("30 minutes before 00:15 is tonight, though today's is ticked", async () => {
    const phone = await onboarded(os);
    await setDone(phone, await phone.add('Pills', daily('00:15', 30)));
    expect(phone.notifications.times()[0]).toBe(at('2027-01-06 23:45'));
  });

  test("Done on last night's reminder, with the app closed, credits yesterday", async () => {
    const phone = await onboarded(os);
    const id = await phone.add('Dishes', daily('22:00'));
    await phone.goTo('2027-01-07 07:00');
    phone.kill();
    await phone.pressNotification(`${id}@2027-01-06`, 'reminderDone');
    phone.kill();
    expect(storedEvents(phone)).toMatchObject([{ completedAt: at('2027-01-06 22:00') }]);
    expect(phone.widgetRows()).toEqual(['Dishes']);
  });

  test('Snooze, with the app closed, fires again in an hour and outlives a restart', async () => {
    const phone = await onboarded(os);
    const id = await phone.add('Call', once('2027-01-06', '10:00'));
    await phone.goTo('2027-01-06 10:07');
    phone.kill();
    await phone.pressNotification(`${id}@2027-01-06`, 'snooze');
    phone.kill();
    await phone.open();
    expect(phone.notifications.times()).toEqual([at('2027-01-06 11:07')]);
  });

  test('a title is text, not markup', async () => {
    const phone = await onboarded(os);
    await phone.add('<b>A&B</b>', once('2027-01-07', '10:00'));
    const [{ notification }] = phone.notifications.pending.values();
    expect(notification.title).toBe(os === 'android' ? '&lt;b&gt;A&amp;B&lt;/b&gt;' : '<b>A&B</b>');
  });

  test('they are set once permission is given', async () => {
    const phone = await onboarded(os);
    phone.notifications.permission = 0;
    await phone.add('Call', once('2027-01-07', '10:00'));
    phone.notifications.permission = 1;
    expect((await phone.open()).state.reminderFailure).toBeNull();
    expect(phone.notifications.pending.size).toBe(1);
  });
});

test('on Android they are set again when exact alarms are allowed, and after a force stop', async () => {
  const phone = await onboarded('android');
  const timesSet = () => phone.notifications.calls.filter(([name]) => name === 'schedule').length;
  phone.notifications.allowsExact = false;
  await phone.add('Call', once('2027-01-07', '10:00'));
  await phone.open();
  expect(timesSet()).toBe(1);
  phone.notifications.allowsExact = true;
  await phone.wake();
  expect(timesSet()).toBe(2);
  phone.kill();
  await phone.wake();
  expect(timesSet()).toBe(2);
  await phone.open();
  expect(timesSet()).toBe(3);
});
