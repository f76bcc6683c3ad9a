import { expect, test } from 'vitest';
import { DAILY, Home } from '../../tests/support/home';
import { compactJson, parseJson } from './json';
import { ListSchema, TaskSchema } from './model';

test('a snooze, a holiday, a tick and a list are read back as they were written', () => {
  const home = new Home();
  const fields = { repeat: DAILY, dueTime: '08:00', reminderOffsetMin: 0 };
  const [snoozed, resting, ticked] = ['Pills', 'Dishes', 'Cat'].map((one) => home.add(one, fields));
  home.do({ type: 'snooze', taskId: snoozed, day: home.today });
  home.do({ type: 'skip', taskIds: [resting], through: '2027-01-12', isAway: true });
  home.tick(ticked);
  const { tasks, lists } = home.household;
  for (const task of tasks.values()) expect(parseJson(TaskSchema, compactJson(task))).toEqual(task);
  for (const list of lists.values()) expect(parseJson(ListSchema, compactJson(list))).toEqual(list);
});
