import { describe, expect } from 'vitest';
import { at, DAILY } from '../../tests/support/home';
import { test } from '../../tests/support/rig-test';
import { moveTo } from '../../tests/support/zone';
import { recapOf } from '../core/recap';
import { parseSnapshot } from '../core/widget/snapshot';
import { newTap, parseQueue } from '../core/widget/taps';
import { Engine } from './engine';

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

test(
  'a year of queued taps is replayed, each on its own day',
  { tags: 'slow' },
  async ({ rig }) => {
    const id = await rig.add('Dishes', { repeat: DAILY });
    await rig.close();
    for (let day = 0; day < 365; day++) {
      rig.now = new Date(2027, 0, 6 + day, 23, 58).getTime();
      rig.queueTap(id, true);
    }
    await (await rig.open()).restart();
    expect(new Set(rig.stored('events').map(({ completedAt }) => completedAt)).size).toBe(365);
    expect(rig.stored('events')).toHaveLength(365);
  },
);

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

test(
  'failing reminders are reported, hold up nothing, and are retried',
  { tags: 'slow' },
  async ({ rig }) => {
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
  },
);

test(
  'a change of zone under an open screen moves the reminders',
  { tags: 'travels' },
  async ({ rig }) => {
    await rig.add('Call', { dueDate: '2027-01-07', dueTime: '12:00', reminderOffsetMin: 0 });
    moveTo('America/Chicago');
    rig.engine.moveClock();
    await rig.engine.settled();
    expect([...rig.held.values()]).toMatchObject([{ fireAt: Date.UTC(2027, 0, 7, 18) }]);
  },
);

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

test('replaying a queue writes the journal and tells the screens no more for 500 taps than for 2', async ({
  rig,
}) => {
  const id = await rig.add('milk');
  let work = 0;
  rig.ports.database.journal = { read: () => null, write: () => ++work > 0 };
  (await rig.restart()).engine.subscribe(() => work++);
  const workFor = async (taps) => {
    for (let tap = 0; tap < taps; tap++) rig.queueTap(id, tap % 2 === 0);
    work = 0;
    await rig.engine.refresh();
    return work;
  };
  expect(await workFor(500)).toBe(await workFor(2));
  expect([rig.engine.state.rows[0].tick, rig.stored('events')]).toEqual([null, []]);
});

test('a tap that is delivered again after 49 others and a restart does nothing', async ({
  rig,
}) => {
  const [milk, eggs] = await rig.addAll(['milk', 'eggs']);
  const tap = (id, taskId, done) =>
    rig.do({ type: 'widgetTap', tap: newTap(id, taskId, done, rig.now) });
  await tap('first', milk, true);
  await rig.setDone(milk, false);
  for (let other = 0; other < 49; other++) await tap(`other ${other}`, eggs, false);
  await rig.restart();
  await tap('first', milk, true);
  expect(rig.stored('events')).toEqual([]);
});

test('a snapshot is published only when more than its time has changed', async ({ rig }) => {
  const id = await rig.add('milk');
  let published = 0;
  rig.before.publish = () => published++;
  rig.now = at('2027-01-06 11:00');
  await rig.engine.refresh();
  await rig.do({ type: 'editSettings', edit: { widgetHintDismissed: true } });
  expect(published).toBe(0);
  await rig.setDone(id);
  await rig.engine.refresh();
  expect(published).toBe(1);
});

test('a widget that may be saying "Not saved" gets its snapshot again once the save holds', async ({
  rig,
}) => {
  let published = 0;
  rig.before.publish = () => published++;
  rig.failStatement(2);
  await rig.do({ type: 'editSettings', edit: { widgetHintDismissed: true } });
  await rig.engine.refresh();
  expect(published).toBe(1);
});

test('a publish that fails is reported, and made good even if the change is taken back', async ({
  rig,
}) => {
  await rig.add('milk');
  rig.before.publish = () => ((rig.snapshot = null), fail());
  await rig.do({ type: 'editSettings', edit: { hideCompleted: true } });
  expect(rig.engine.state.widgetFailure).toBe('refused');
  rig.before.publish = () => {};
  await rig.do({ type: 'editSettings', edit: { hideCompleted: false } });
  expect(rig.engine.state.widgetFailure).toBeNull();
  expect(rig.snapshot).toContain('milk');
});

test.for([
  ['the first person', () => ({ type: 'editSettings', edit: { nameA: 'Renamed' } })],
  ['the second person', () => ({ type: 'editSettings', edit: { nameB: 'Renamed' } })],
  ['the task', (taskId) => ({ type: 'editTask', taskId, edit: { title: 'Renamed' } })],
])('renaming %s rewords the reminders that are set', async ([, rename], { rig }) => {
  const due = { dueDate: '2027-01-07', dueTime: '12:00', reminderOffsetMin: 0 };
  await rig.do(rename(await rig.add('Call', { ...due, assignee: 'both' })));
  expect([...rig.held.values()].map(({ title, body }) => title + body)).toEqual([
    expect.stringContaining('Renamed'),
  ]);
});

describe('the recap', () => {
  const titlesInRecap = ({ engine: { household, state } }) =>
    recapOf(household.events.values(), state.settings, state.now.at, state.locale).titles.map(
      ({ title }) => title,
    );

  test('has the whole of its seven days from the moment the app opens', async ({ rig }) => {
    await rig.setDone(await rig.add('milk'));
    await rig.close();
    rig.now = at('2027-01-13 08:59');
    rig.engine = await Engine.open(rig.ports);
    expect(titlesInRecap(rig)).toEqual(['milk']);
  });

  test('is whole without a restart once a clock that was ahead is corrected', async ({ rig }) => {
    const ids = await rig.addAll(['milk', 'eggs', 'rice']);
    for (const id of ids) await rig.setDone(id);
    rig.now = at('2030-01-06 09:00');
    await rig.restart();
    let shown = titlesInRecap(rig);
    rig.engine.subscribe(() => (shown = titlesInRecap(rig)));

    rig.before.sql = (sql) =>
      sql.includes('FROM"events"WHERE') &&
      sql.startsWith('SELECT') &&
      rig.engine.dispatch({ type: 'setDone', taskIds: [ids[1]], done: false });
    rig.now = at('2027-01-07 09:00');
    rig.engine.moveClock();
    await rig.engine.settled();
    expect(shown.sort()).toEqual(['milk', 'rice']);

    rig.before.sql = fail;
    await rig.engine.refresh();
    expect(rig.engine.state.saveFailure).toBeNull();
  });
});
