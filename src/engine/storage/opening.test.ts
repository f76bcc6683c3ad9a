import Database from 'better-sqlite3';
import { describe, expect, vi } from 'vitest';
import { addJournal } from '../../../tests/support/database-file';
import { at } from '../../../tests/support/home';
import { test } from '../../../tests/support/rig-test';
import { Engine } from '../engine';
import { isDamage } from './open-error';

const alter = (file, sql) => new Database(file).exec(sql).close();

describe('a file that is refused', () => {
  const SETTINGS = { code: 'settings' };

  test.for([
    ['PRAGMA user_version = 3', 'newer', { code: 'format', found: 3, known: 2 }],
    ['DROP TABLE taps', 'damaged', { code: 'tables' }],
    ["UPDATE lists SET json = '{}'", 'damaged', { code: 'record', table: 'lists' }],
    ['DELETE FROM lists', 'damaged', SETTINGS],
    ['DELETE FROM settings', 'damaged', SETTINGS],
    ['DELETE FROM settings; DELETE FROM lists', 'damaged', SETTINGS],
  ])('after %s says what was found, and is let go of', async ([sql, fault, finding], { rig }) => {
    await rig.add('milk');
    await rig.close();
    alter(rig.file, sql);
    await expect(rig.open()).rejects.toMatchObject({ fault, finding, message: fault });
    expect(rig.connection.db.open).toBe(false);
  });

  test('may be another app’s, with none of our tables', async ({ rig }) => {
    await rig.close();
    const drops = ['settings', 'taps', 'lists', 'tasks', 'events', 'journal'].map(
      (table) => `DROP TABLE ${table};`,
    );
    alter(rig.file, `${drops.join('')} CREATE TABLE recipes (name); PRAGMA user_version = 0`);
    await expect(rig.open()).rejects.toMatchObject({ finding: { code: 'tables' } });
  });

  test('is not called damaged where it only could not be reached', async ({ rig }) => {
    await rig.close();
    const message = 'the card is damaged';
    rig.ports.database.open = () => Promise.reject(message);
    await expect(rig.open()).rejects.toMatchObject({ fault: 'unavailable', message });
    expect(isDamage('damaged cable')).toBe(false);
  });
});

test('a file is opened without a write, logs ahead, and waits for a busy widget', async ({
  rig,
}) => {
  await rig.add('milk');
  await rig.close();
  expect(rig.connection.db.open).toBe(false);
  const statements = [];
  rig.before.sql = (sql) => statements.push(sql);
  await rig.open();
  expect(statements.filter((sql) => /^(UPDATE|INSERT|PRAGMA user_version)/.test(sql))).toEqual([]);
  const setting = (name) => rig.connection.db.pragma(name, { simple: true });
  expect(['journal_mode', 'busy_timeout'].map(setting)).toEqual(['wal', 3000]);
});

test('a deleted task and a deleted list stay deleted', async ({ rig }) => {
  const [milk] = await rig.addAll(['milk', 'eggs']);
  await rig.do({ type: 'deleteTasks', taskIds: [milk] });
  await rig.do({ type: 'addList', title: 'Garden' });
  await rig.add('Mow');
  await rig.do({ type: 'deleteList', listId: rig.engine.state.settings.activeListId });
  await rig.restart();
  expect([rig.stored('lists'), rig.stored('tasks')]).toMatchObject([
    [{ title: 'Chores' }],
    [{ title: 'eggs' }],
  ]);
});

test('a save goes through after one whose rollback failed', async ({ rig }) => {
  const id = await rig.add('milk');
  rig.before.sql = (sql) => {
    if (/END|ROLLBACK/.test(sql)) throw new Error(`${sql} failed`);
  };
  await rig.setDone(id);
  expect(rig.engine.state.saveFailure).toBe('END failed');
  rig.before.sql = () => {};
  await rig.engine.refresh();
  await rig.engine.refresh();
  expect([rig.stored('events').length, rig.engine.state.saveFailure]).toEqual([1, null]);
});

describe('the events of the recap', () => {
  /** Ticks milk at 09:00 on the 6th, and opens the app at another time. */
  async function openedAt(rig, time) {
    await rig.setDone(await rig.add('milk'));
    await rig.close();
    rig.now = at(time);
    rig.engine = await Engine.open(rig.ports);
    return () => rig.engine.read.recap(rig.engine.state).total;
  }

  test('need no reading when the clock goes back by a day', async ({ rig }) => {
    const total = await openedAt(rig, '2027-01-14 08:00');
    rig.before.sql = vi.fn();
    rig.now = at('2027-01-13 08:00');
    await rig.engine.refresh();
    expect([total(), rig.before.sql.mock.calls]).toEqual([1, []]);
  });

  test('are read for all seven days when it goes back further', async ({ rig }) => {
    const total = await openedAt(rig, '2030-01-06 09:00');
    rig.now = at('2027-01-13 08:59');
    await rig.engine.refresh();
    expect(total()).toBe(1);
  });
});

test.for(['{"format":', '{"format":9,"counter":99,"rows":[]}'])(
  'the journal %s changes nothing',
  async (text, { rig }) => {
    await rig.add('milk');
    addJournal(rig, text);
    expect((await rig.restart()).engine.state.rows).toMatchObject([{ title: 'milk' }]);
  },
);
