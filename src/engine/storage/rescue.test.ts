import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import Database from 'better-sqlite3';
import { expect } from 'vitest';
import { at, DAILY } from '../../../tests/support/home';
import { Rig } from '../../../tests/support/rig';
import { test } from '../../../tests/support/rig-test';
import { isDamage } from './open-error';

const PAGE = 4096;
const OLD_EVENTS = 2000;
const DAMAGE = 'database disk image is malformed';

const householdOf = (rig) => structuredClone({ ...rig.engine.household, lastSeq: 0 });
const oldEventsIn = (rig) => rig.stored('events').filter(({ title }) => title === 'Old');

/** Adds years of history, and ruins the chosen pages of it. Says how many events were on them. */
async function ruinHistory(rig, choose) {
  await rig.close();
  const db = new Database(rig.file);
  const insert = db.prepare('INSERT INTO events VALUES (?, ?, ?)');
  db.transaction(() => {
    for (let n = 0; n < OLD_EVENTS; n++) {
      const event = { id: `old-${n}`, taskId: 't', listId: 'l', title: 'Old', assignee: 'A' };
      insert.run(event.id, JSON.stringify({ ...event, completedAt: n }), n);
    }
  })();
  const leaves = "SELECT pageno, ncell FROM dbstat WHERE name = 'events' AND pagetype = 'leaf'";
  const ruined = choose(db.prepare(leaves).all());
  db.close();
  const bytes = readFileSync(rig.file);
  for (const { pageno } of ruined) bytes.fill('garbage', (pageno - 1) * PAGE, pageno * PAGE);
  writeFileSync(rig.file, bytes);
  await rig.open();
  return ruined.reduce((sum, { ncell }) => sum + ncell, 0);
}

/** From now on, the file in use refuses every save. */
function refuseSaves(rig, otherwise = () => {}) {
  const damaged = rig.connection.db;
  rig.before.sql = (sql, db) => {
    if (db === damaged && /^(INSERT|DELETE)/.test(sql)) throw new Error(DAMAGE);
    return otherwise(sql, db);
  };
}

test('a rescue keeps the whole household, the readable history and the old file', async ({
  rig,
}) => {
  const bins = await rig.add('Bins', { dueDate: '2027-01-09', dueTime: '18:00', assignee: 'B' });
  await rig.add('Dishes', { repeat: DAILY });
  await rig.do({ type: 'editSettings', edit: { hideCompleted: true } });
  const lost = await ruinHistory(rig, (pages) => [pages[0], pages[9], pages[10], pages.at(-1)]);
  const tap = rig.queueTap(bins, true);
  await rig.engine.refresh();
  expect(rig.engine.state.saveFailure).toBe(DAMAGE);
  const [household, oldFile, oldBytes] = [householdOf(rig), rig.file, readFileSync(rig.file)];

  await rig.engine.rescue();
  expect(rig.engine.state.saveFailure).toBeNull();
  expect(JSON.parse(rig.snapshot).acknowledged).toBe(tap.id);
  expect(householdOf(await rig.restart())).toEqual(household);
  expect(rig.connection.db.pragma('integrity_check', { simple: true })).toBe('ok');
  expect(readFileSync(oldFile).equals(oldBytes)).toBe(true);
  expect(oldEventsIn(rig).length).toBeGreaterThanOrEqual(OLD_EVENTS - lost * 1.07);
  expect(oldEventsIn(rig).length).toBeLessThanOrEqual(OLD_EVENTS - lost);
});

test('a rescue needs nothing from the old file, and can be done again', async ({ rig }) => {
  for (const title of ['milk', 'eggs']) {
    const damaged = rig.connection.db;
    rig.before.sql = (_sql, db) => db === damaged && Promise.reject(new Error(DAMAGE));
    await rig.setDone(await rig.add(title));
    const household = householdOf(rig);
    await rig.engine.rescue();
    expect(householdOf(await rig.restart())).toEqual(household);
  }
});

test('an old tick that was taken back is not brought back with the history', async ({ rig }) => {
  const [kept, unticked] = await rig.addAll(['kept', 'unticked']);
  for (const id of [kept, unticked]) await rig.setDone(id);
  rig.now = at('2027-06-01 09:00');
  refuseSaves(await rig.restart());
  await rig.setDone(unticked, false);
  await rig.engine.rescue();
  expect(rig.stored('events')).toMatchObject([{ title: 'kept' }]);
});

test('an unreadable event that a corrected clock reaches is damage, which a rescue mends', async ({
  rig,
}) => {
  for (const id of await rig.addAll(['milk', 'eggs'])) await rig.setDone(id);
  rig.connection.db.exec("UPDATE events SET json = '{}' WHERE json LIKE '%eggs%'");
  rig.now = at('2030-01-06 09:00');
  await rig.restart();
  rig.now = at('2027-01-07 09:00');
  await rig.engine.refresh();
  expect(isDamage(rig.engine.state.saveFailure)).toBe(true);
  await rig.engine.rescue();
  expect(rig.engine.state.saveFailure).toBeNull();
  expect([...rig.engine.household.events.values()]).toMatchObject([{ title: 'milk' }]);
});

test('what is changed during a rescue is saved in the new file', async ({ rig }) => {
  const ids = await rig.addAll(Array(8).fill('milk'));
  refuseSaves(rig, (sql) => {
    if (sql.startsWith('INSERT') && ids.length > 0)
      rig.engine.dispatch({ type: 'setDone', taskIds: [ids.pop()], done: true });
  });
  await rig.setDone(ids.pop());
  await rig.engine.rescue();
  expect((await rig.restart()).engine.state.rows.filter(({ tick }) => tick)).toHaveLength(8);
});

test('a rescue that fails at any step changes nothing, and the next one is whole', async ({
  rig,
}) => {
  const [milk, eggs] = await rig.addAll(['milk', 'eggs']);
  const [oldFile, damaged] = [rig.file, rig.connection.db];
  let failed = '';
  for (let step = 0; failed !== '-- mark'; step++) {
    let steps = 0;
    refuseSaves(rig, (sql, db) => {
      if (db === damaged || steps++ !== step) return;
      failed = sql;
      throw new Error('database or disk is full');
    });
    await expect(rig.engine.rescue()).rejects.toThrow('database or disk is full');
    expect(rig.file).toBe(oldFile);
  }
  // The last try left a whole file, with this task in it.
  rig.before.sql = () => {};
  await rig.do({ type: 'deleteTasks', taskIds: [milk] });
  await rig.engine.rescue();
  expect((await rig.restart()).engine.state.rows).toMatchObject([{ id: eggs }]);
}, 60_000);

test(
  'a kill at any step of a rescue leaves the old file in use, or the new one whole',
  { tags: 'slow' },
  async ({ rig }) => {
    await rig.setDone(await rig.add('milk'));
    const saved = householdOf(rig);
    refuseSaves(rig);
    await rig.add('eggs');

    // The folder as it is between two steps is what a kill would leave.
    const remains = [];
    const keepRemains = () => {
      remains.push(new Rig());
      cpSync(rig.folder, remains.at(-1).folder, { recursive: true });
    };
    refuseSaves(rig, keepRemains);
    await rig.engine.rescue();
    keepRemains();

    const found = [];
    for (const killed of remains) {
      found.push(householdOf(await killed.open()));
      await killed.dispose();
    }
    expect(found.length).toBeGreaterThan(15);
    expect(found).toEqual([...Array(found.length - 1).fill(saved), householdOf(rig)]);
  },
  60_000,
);
