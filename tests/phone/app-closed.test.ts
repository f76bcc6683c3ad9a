import { describe, expect, test } from 'vitest';
import { at, DAILY, everyDays, monthly } from '../support/home';
import { BOTH, onboarded, storedEvents } from './phone-test';

const reminded = (dueTime, fields) => ({ dueTime, reminderOffsetMin: 0, ...fields });
const soonest = ({ notifications }) =>
  [...notifications.pending.values()].sort((a, b) => a.trigger.timestamp - b.trigger.timestamp)[0];

test.each(BOTH)('case 42 on %s: five daily reminders do not crowd out the rent', async (os) => {
  const phone = await onboarded(os);
  for (const hour of [10, 11, 12, 13, 14]) {
    await phone.add('Daily', reminded(`${hour}:00`, { repeat: DAILY }));
  }
  await phone.add('Rent', reminded('09:00', { repeat: monthly(20), dueDate: '2027-01-20' }));
  phone.kill();
  phone.notifications.deliverUntil(at('2027-01-20 09:00'));
  expect(phone.notifications.fired.at(-1).notification.title).toBe('Rent');
});

describe.each(BOTH)('case 43 on %s: with only the widget in use', (os) => {
  async function closedWith(fields) {
    const phone = await onboarded(os);
    await phone.add('Dishes', reminded('18:00', fields));
    phone.kill();
    return phone;
  }

  test.each([
    ['a daily', { repeat: DAILY }],
    ['a one-off', { dueDate: '2027-01-06' }],
  ])("a tick and an untick bring back %s's reminder", async (_name, fields) => {
    const phone = await closedWith(fields);
    const before = phone.notifications.times();
    await phone.tapWidget('Dishes');
    expect(phone.notifications.times()).not.toContain(at('2027-01-06 18:00'));
    await phone.tapWidget('Dishes');
    expect(phone.notifications.times()).toEqual(before);
  });

  test('each reminder names whose turn it is', async () => {
    const phone = await closedWith({ repeat: DAILY, assignee: 'A', takeTurns: true });
    for (const day of ['06', '07', '08']) {
      await phone.goTo(`2027-01-${day} 19:00`);
      await phone.tapWidget('Dishes');
    }
    const names = phone.notifications.fired.map(
      ({ notification }) => notification.body.split(' · ')[1],
    );
    expect([names, phone.notifications.shade.size]).toEqual([['Sam', 'Kai', 'Sam'], 0]);
  });

  test('a late tick moves an every-3-days reminder', async () => {
    const phone = await closedWith({ repeat: everyDays(3) });
    await phone.goTo('2027-01-08 10:00');
    await phone.tapWidget('Dishes');
    expect(phone.notifications.times().slice(0, 2)).toEqual([
      at('2027-01-11 18:00'),
      at('2027-01-14 18:00'),
    ]);
  });
});

describe('a reminder that the iOS widget has set', () => {
  async function setByWidget() {
    const phone = await onboarded('ios');
    const id = await phone.add('Call', reminded('18:00', { dueDate: '2027-01-06' }));
    const byApp = soonest(phone);
    phone.kill();
    await phone.tapWidget('Call');
    await phone.tapWidget('Call');
    return { phone, id, byApp };
  }

  test("is like the app's own, which leaves it be", async () => {
    const { phone, byApp } = await setByWidget();
    expect(byApp).toMatchObject(soonest(phone));
    expect(soonest(phone).notification).toMatchObject({
      data: byApp.notification.data,
      ios: { categoryId: 'chore', foregroundPresentationOptions: { banner: true } },
    });
    phone.notifications.calls = [];
    await phone.open();
    expect(phone.notifications.calls.map(([name]) => name)).not.toContain('schedule');
  });

  test('answers to Done', async () => {
    const { phone, id } = await setByWidget();
    await phone.goTo('2027-01-06 18:05');
    await phone.pressNotification(`${id}@2027-01-06`, 'reminderDone');
    expect(storedEvents(phone)).toMatchObject([{ title: 'Call', completedAt: phone.now }]);
  });
});
