import { expect, test } from 'vitest';
import { chance } from '../../tests/support/random';
import { Rig } from '../../tests/support/rig';
import { bySection } from '../core/order';

const withoutIds = ({ id: _id, listId: _list, taskId: _task, tick, ...rest }) => ({
  ...rest,
  tick: tick && { ...tick, eventId: 'any' },
});

test("a year of ticks ends the same through the widget's queue as in the app", async () => {
  const [inApp, onWidget] = [await new Rig().onboard(), await new Rig().onboard()];
  const random = chance(2027);
  for (let count = 0; count < 14; count++) {
    const fields = random.fields('2027-01-06', 1);
    for (const rig of [inApp, onWidget]) await rig.add(`Chore ${count}`, fields);
  }
  await onWidget.close();

  for (let day = 0; day < 365; day++) {
    for (const hour of [7, 12, 19, 23]) {
      inApp.now = onWidget.now = new Date(2027, 0, 7 + day, hour, random.int(0, 59)).getTime();
      inApp.engine.moveClock();
      const rows = onWidget.widgetRows().filter(({ asks }) => !asks);
      const { toDo, done } = bySection(inApp.engine.state.rows, inApp.engine.state.now.day);
      const tasks = [...toDo, ...done];
      expect(rows.map(({ title }) => title)).toEqual(tasks.map(({ title }) => title));
      if (toDo.length === 0) continue;
      const place = random.int(0, (random.oneIn(12) ? tasks : toDo).length - 1);
      onWidget.queueTap(rows[place].id, !rows[place].done);
      await inApp.setDone(tasks[place].id, !rows[place].done);
    }
    if (random.oneIn(40)) await (await onWidget.open()).close();
  }

  await onWidget.open();
  const outcome = (rig) => ({
    tasks: rig.engine.state.rows.map(withoutIds),
    events: rig
      .stored('events')
      .map(withoutIds)
      .sort((a, b) => a.completedAt - b.completedAt),
  });
  expect(outcome(inApp).events.length).toBeGreaterThan(1000);
  expect(outcome(onWidget)).toEqual(outcome(inApp));
  await Promise.all([inApp.dispose(), onWidget.dispose()]);
});
