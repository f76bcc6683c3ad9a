import { describe, expect, test } from 'vitest';
import { BOTH, launch, newPhone, sees, tap } from './phone-test';

const CALL = { dueDate: '2027-01-06', dueTime: '10:00' };

/** A phone as it comes, on which nothing has been allowed. */
async function freshPhone(os) {
  const phone = newPhone(os);
  await phone.onboard();
  return phone;
}

async function saveReminder(phone, screen) {
  await tap(screen, '10 min early');
  await expect
    .poll(() => screen.control('10 min early').props.accessibilityState.checked)
    .toBe(true);
  screen.tap('Save');
  await expect.poll(() => phone.notifications.pending.size).toBeGreaterThan(0);
}

async function editNewTask(phone) {
  phone.launchUrl = `choresfortwo:///task?id=${await phone.add('Call', CALL)}`;
  return launch(phone, 'Edit task');
}

const isShown = (screen, text) => screen.texts().join().includes(text);

describe('on Android, with exact alarms denied as they start', () => {
  test('the first reminder asks for them, and then arrives before its chore', async () => {
    const phone = await freshPhone('android');
    const screen = await editNewTask(phone);
    await saveReminder(phone, screen);
    await sees(screen, 'Get reminders on time?');
    screen.tap('Open settings');
    await expect.poll(() => phone.notifications.calls.join()).toContain('openAlarmPermission');

    phone.runtime.become('background');
    phone.notifications.allowsExact = true;
    await phone.open();
    await expect.poll(() => isShown(screen, 'may come late')).toBe(false);
    await phone.goTo('2027-01-06 09:50');
    expect(phone.notifications.fired).toHaveLength(1);
  });

  test('a later reminder does not ask again, and the banner stays', async () => {
    const phone = await freshPhone('android');
    await phone.add('Bins', { ...CALL, reminderOffsetMin: 0 });
    const screen = await editNewTask(phone);
    await saveReminder(phone, screen);
    await sees(screen, 'may come late');
    expect(isShown(screen, 'Get reminders on time?')).toBe(false);
  });

  test('a household with no reminder hears nothing of them', async () => {
    const phone = await freshPhone('android');
    phone.notifications.permission = 1;
    await phone.add('Call', CALL);
    const screen = await launch(phone, 'Call');
    await phone.open();
    expect(isShown(screen, 'may come late')).toBe(false);
  });
});

test.each(BOTH)('on %s, a dismissed banner returns for another cause', async (os) => {
  const phone = await freshPhone(os);
  await phone.add('Call', { ...CALL, reminderOffsetMin: 0 });
  const screen = await launch(phone, 'Notifications are off');
  screen.tap('Dismiss');
  await expect.poll(() => isShown(screen, 'Notifications are off')).toBe(false);
  phone.notifications.permission = 0;
  await phone.open();
  await sees(screen, 'Notifications are off');
});

test.each(BOTH)(
  'on %s, the editor says that a reminder cannot arrive, even after the banner was dismissed',
  async (os) => {
    const phone = await freshPhone(os);
    phone.notifications.permission = 0;
    const id = await phone.add('Call', { ...CALL, reminderOffsetMin: 0 });
    const screen = await launch(phone, 'Notifications are off');
    screen.tap('Dismiss');
    await expect.poll(() => isShown(screen, 'Notifications are off')).toBe(false);
    phone.runtime.emit('url', { url: `choresfortwo:///task?id=${id}` });
    await sees(screen, 'Notifications are off');
    screen.tap('Open settings');
    await expect
      .poll(() => [...phone.calls, ...phone.notifications.calls].join())
      .toMatch(/open(Notification)?Settings/);

    phone.notifications.allow();
    await phone.open();
    await expect.poll(() => isShown(screen, 'Notifications are off')).toBe(false);
  },
);
