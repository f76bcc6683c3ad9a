import { expect, test } from 'vitest';
import { Home } from '../../../tests/support/home';
import { notificationOf, parseCarried } from './notification';

const WHEN = { isExact: true, tag: 'en' };

/** The first reminder of a crowded minute, which is one chore's, and the last, which is summed. */
function reminders() {
  const home = new Home();
  const due = { dueDate: '2027-01-07', dueTime: '09:00', reminderOffsetMin: 0 };
  for (let count = 0; count < 52; count++) home.add('<b>A&B</b>', due);
  const plan = home.plan();
  return [plan[0], plan.at(-1)];
}

test('a notification carries its reminder, so that it can be read back from the system', () => {
  for (const reminder of reminders()) {
    const { id, title, body, data } = notificationOf(reminder, WHEN);
    expect(reminder).toMatchObject({ id, title, body });
    expect(parseCarried(data.reminder)).toEqual({ ...reminder, ...WHEN });
  }
});

test.each([undefined, 7, '{}'])('one that carries %j is not ours', (data) => {
  expect(parseCarried(data)).toBeNull();
});

test('on iOS it is seen and heard with the app open, and only a single chore’s has Done', () => {
  const [single, summed] = reminders().map((reminder) => notificationOf(reminder, WHEN).ios);
  // Notifications that the first release set are in this category too.
  expect(single).toEqual({ ...summed, categoryId: 'chore' });
  expect(summed).toEqual({
    sound: 'default',
    foregroundPresentationOptions: { banner: true, list: true, sound: true },
  });
});
