import { readFileSync, truncateSync, writeFileSync } from 'node:fs';
import Database from 'better-sqlite3';
import { describe, expect } from 'vitest';
import { at, weekly } from '../../../tests/support/home';
import { test } from '../../../tests/support/rig-test';

const titles = (rig) => rig.engine.state.rows.map(({ title }) => title);
const numbered = (count) => Array.from({ length: count }, (_, index) => `Task ${index}`);
const alter = (file, sql) => new Database(file).exec(sql).close();

describe("what TinyBase's persister gets wrong on its own", () => {
  test('a failed load gives no store, and the file stays whole', async ({ rig }) => {
    await rig.add('milk');
    await rig.close();
    rig.failStatement(1, /FROM"tasks"/);
    await expect(rig.open()).rejects.toMatchObject({
      fault: 'unavailable',
      message: 'disk I/O error',
    });
    expect(titles(await rig.open())).toEqual(['milk']);
  });

  test(
    'a full disk is reported, and every tick is saved once there is room',
    { tags: 'slow' },
    async ({ rig }) => {
      const ids = await rig.addAll(numbered(200));
      const { db } = rig.connection;
      db.pragma(`max_page_count = ${db.pragma('page_count', { simple: true })}`);
      for (const id of ids) await rig.setDone(id);
      expect(rig.engine.state.saveFailure).toBe('database or disk is full');

      db.pragma('max_page_count = 1000000');
      await expect.poll(() => rig.engine.state.saveFailure, { timeout: 15_000 }).toBeNull();
      expect(rig.stored('events')).toHaveLength(200);
      expect(rig.stored('tasks').filter((task) => task.tick)).toHaveLength(200);
    },
  );

  test.for([1, 2, 3, 4])(
    'a failure at statement %i of a save commits none of it',
    async (nth, { rig }) => {
      const id = await rig.add('milk');
      rig.failStatement(nth);
      await rig.setDone(id);
      expect([
        rig.engine.state.saveFailure,
        rig.stored('events'),
        rig.stored('tasks')[0].tick,
      ]).toEqual(['disk I/O error', [], undefined]);
      await rig.engine.refresh();
      expect(rig.stored('events').map((event) => event.id)).toEqual([
        rig.stored('tasks')[0].tick.eventId,
      ]);
    },
  );

  test('a failed rollback does not block later saves', { tags: 'slow' }, async ({ rig }) => {
    const id = await rig.add('milk');
    rig.before.sql = (sql) => {
      if (/END|ROLLBACK/.test(sql)) throw new Error('disk I/O error');
    };
    await rig.setDone(id);
    rig.before.sql = () => {};
    await expect.poll(() => rig.stored('events').length, { timeout: 15_000 }).toBe(1);
  });

  test('ticks made while a save is under way are all kept', async ({ rig }) => {
    const ids = await rig.addAll(numbered(100));
    rig.before.sql = () => {
      if (ids.length > 0)
        rig.engine.dispatch({ type: 'setDone', taskIds: [ids.pop()], done: true });
    };
    await rig.setDone(ids.pop());
    expect(rig.stored('tasks').filter((task) => task.tick)).toHaveLength(100);
  });

  test('a row that changes again while it is being saved is saved again', async ({ rig }) => {
    const taskId = await rig.add('milk');
    const rename = (title) => ({ type: 'editTask', taskId, edit: { title } });
    rig.before.sql = (sql) => {
      if (sql !== 'END') return;
      rig.before.sql = () => {};
      rig.engine.dispatch(rename('oat milk'));
    };
    await rig.do(rename('soy milk'));
    expect(titles(await rig.restart())).toEqual(['oat milk']);
  });

  test(
    "10,000 tasks save at once, past SQLite's limit on variables",
    { tags: 'slow' },
    async ({ rig }) => {
      await rig.addAll(numbered(10_000));
      expect(titles(await rig.restart())).toEqual(numbered(10_000));
    },
  );

  test('a tick writes its own two rows and nothing else', async ({ rig }) => {
    const [id] = await rig.addAll(numbered(500));
    const statements = [];
    rig.before.sql = (sql) => statements.push(sql.replace(/\(.*/, ''));
    await rig.setDone(id);
    expect(statements).toEqual([
      'BEGIN IMMEDIATE',
      'INSERT INTO"tasks"',
      'INSERT INTO"events"',
      'END',
    ]);
  });

  test('booleans, weekdays and odd text come back as they went in', async ({ rig }) => {
    const odd = [
      '007',
      '1e3',
      '\ufffdmilk',
      'null',
      '{"a":1}',
      "'); DROP TABLE tasks;--",
      'half \ud83d',
    ];
    await rig.addAll(odd);
    await rig.add('Bins', { repeat: weekly([0, 4]), assignee: 'A', takeTurns: true });
    await rig.do({
      type: 'editSettings',
      edit: { hideCompleted: true, nameA: '007', widgetOpacity: 0 },
    });
    const { rows, settings } = rig.engine.state;
    expect((await rig.restart()).engine.state).toMatchObject({ rows, settings });
    expect(titles(rig)).toEqual([...odd, 'Bins']);
  });

  test('a save waits its turn behind another connection, and leaves its rows alone', async ({
    rig,
  }) => {
    const id = await rig.add('milk');
    const other = new Database(rig.file).exec(
      "BEGIN IMMEDIATE; INSERT INTO events VALUES ('old', '{}', 0)",
    );
    rig.connection.db.pragma('busy_timeout = 1');
    await rig.setDone(id);
    expect(rig.engine.state.saveFailure).toBe('database is locked');
    other.exec('COMMIT').close();
    await rig.engine.refresh();
    expect(rig.stored('events')).toHaveLength(2);
  });
});

test('every commit waits for the disk, in a new file, a reopened one and a rescued one', async ({
  rig,
}) => {
  const FULL = 2;
  const synchronous = () => rig.connection.db.pragma('synchronous', { simple: true });
  expect(synchronous()).toBe(FULL);
  await rig.restart();
  expect(synchronous()).toBe(FULL);
  await rig.engine.rescue();
  expect(synchronous()).toBe(FULL);
});

test('old events stay on disk unloaded, and can still be corrected or taken back', async ({
  rig,
}) => {
  const [kept, unticked] = await rig.addAll(['kept', 'unticked']);
  for (const id of [kept, unticked]) await rig.setDone(id);
  rig.now = at('2027-06-01 09:00');
  expect((await rig.restart()).engine.household.events.size).toBe(0);
  await rig.setDone(unticked, false);
  await rig.do({ type: 'editTask', taskId: kept, edit: { assignee: 'B' } });
  expect(rig.stored('events')).toMatchObject([
    { title: 'kept', assignee: 'B', completedAt: at('2027-01-06 09:00') },
  ]);
});

describe('a file that cannot be trusted is refused and left as it is', () => {
  const scribble = (file, from) =>
    writeFileSync(file, readFileSync(file).fill('garbage', from, from + 8192));

  test.for([
    ['from a newer version', 'newer', (file) => alter(file, 'PRAGMA user_version = 3')],
    ['with a ruined header', 'damaged', (file) => scribble(file, 0)],
    ['with ruined pages', 'damaged', (file) => scribble(file, 4 * 4096)],
    ['cut in half', 'damaged', (file) => truncateSync(file, 40_960)],
    ['cut within its header', 'damaged', (file) => truncateSync(file, 50)],
    ['missing a table', 'damaged', (file) => alter(file, 'DROP TABLE tasks')],
    ['missing its counter', 'damaged', (file) => alter(file, 'DROP TABLE journal')],
    ['missing its settings', 'damaged', (file) => alter(file, 'DELETE FROM settings')],
    [
      'with an unreadable record',
      'damaged',
      (file) => alter(file, "UPDATE tasks SET json = '{}' WHERE json LIKE '%Task 7\"%'"),
    ],
    [
      'with an emptied record',
      'damaged',
      (file) => alter(file, "UPDATE tasks SET json = NULL WHERE json LIKE '%Task 7\"%'"),
    ],
    ["that is some other app's", 'damaged', (file) => alter(file, 'PRAGMA user_version = 0')],
  ])('%s', async ([, fault, spoil], { rig }) => {
    await rig.addAll(numbered(500));
    await rig.close();
    spoil(rig.file);
    const spoilt = readFileSync(rig.file);
    await expect(rig.open()).rejects.toMatchObject({ fault });
    expect(readFileSync(rig.file).equals(spoilt)).toBe(true);
  });
});
