import { expect } from 'vitest';
import { at, DAILY } from '../../tests/support/home';
import { test } from '../../tests/support/rig-test';
import { moveTo } from '../../tests/support/zone';
import { parseSnapshot } from '../core/widget/snapshot';
import { parseQueue } from '../core/widget/taps';

const REMINDING = { repeat: DAILY, dueTime: '18:00', reminderOffsetMin: 0 };
const fail = () => {
  throw new Error('refused');
};

test('a tap is acknowledged only once it is saved, and then leaves the queue', async ({ rig }) => {
  const id = await rig.add('milk');
  const tap = rig.queueTap(id, true);
  rig.failStatement(2);
  await rig.engine.refresh();
  expect(parseSnapshot(rig.snapshot).acknowledged).toBeNull();
  await rig.engine.refresh();
  expect(parseSnapshot(rig.snapshot).acknowledged).toBe(tap.id);
  const next = rig.queueTap(id, false);
  expect(parseQueue(rig.queue)).toEqual([next]);
});

test('a crash between save and acknowledgement does not replay a tap over a later untick', async ({
  rig,
}) => {
  const id = await rig.add('milk');
  rig.queueTap(id, true);
  rig.before.publish = fail;
  await rig.engine.refresh();
  await rig.setDone(id, false);
  await rig.restart();
  expect([rig.engine.state.rows[0].tick, rig.stored('events')]).toEqual([null, []]);
});

test('a year of queued taps is replayed, each on its own day', async ({ rig }) => {
  const id = await rig.add('Dishes', { repeat: DAILY });
  await rig.close();
  for (let day = 0; day < 365; day++) {
    rig.now = new Date(2027, 0, 6 + day, 23, 58).getTime();
    rig.queueTap(id, true);
  }
  await (await rig.open()).restart();
  expect(new Set(rig.stored('events').map(({ completedAt }) => completedAt)).size).toBe(365);
  expect(rig.stored('events')).toHaveLength(365);
});

test.for(['{"version":', '{"version":9,"taps":[{}]}'])(
  'the queue %s changes nothing',
  async (queue, { rig }) => {
    await rig.add('milk');
    Object.assign(rig, { queue, snapshot: '{"version":9}' });
    await rig.restart();
    expect(rig.widget().rows).toMatchObject([{ title: 'milk', done: false }]);
  },
);

test('a failing widget holds up neither the save nor the reminders', async ({ rig }) => {
  rig.before.publish = fail;
  await rig.add('Dishes', REMINDING);
  expect([rig.stored('tasks').length, rig.held.size]).toEqual([1, 50]);
});

test('failing reminders are reported, hold up nothing, and are retried', async ({ rig }) => {
  rig.before.reminder = fail;
  await rig.add('Dishes', REMINDING);
  expect([
    rig.engine.state.reminderFailure,
    rig.stored('tasks').length,
    rig.widget().rows.length,
  ]).toEqual(['refused', 1, 1]);
  rig.before.reminder = () => {};
  await expect
    .poll(() => [rig.held.size, rig.engine.state.reminderFailure], { timeout: 15_000 })
    .toEqual([50, null]);
});

test('a change of zone under an open screen moves the reminders', async ({ rig }) => {
  await rig.add('Call', { dueDate: '2027-01-07', dueTime: '12:00', reminderOffsetMin: 0 });
  moveTo('America/Chicago');
  rig.engine.moveClock();
  await rig.engine.settled();
  expect([...rig.held.values()]).toMatchObject([{ fireAt: Date.UTC(2027, 0, 7, 18) }]);
});

test('a change leaves every other row the same object, so that no other row renders', async ({
  rig,
}) => {
  const [first] = await rig.addAll(['a', 'b']);
  await rig.add('c', { repeat: DAILY });
  rig.now = at('2027-01-08 09:00');
  await rig.engine.refresh();
  const before = rig.engine.state.rows;
  await rig.setDone(first);
  expect(rig.engine.state.rows.map((row) => before.indexOf(row))).toEqual([0, 2, -1]);
});
