import { spawnSync } from 'node:child_process';
import { copyFileSync, readFileSync } from 'node:fs';
import Database from 'better-sqlite3';
import { describe, expect } from 'vitest';
import { addJournal } from '../../../tests/support/database-file';
import { at } from '../../../tests/support/home';
import { bundleProgram } from '../../../tests/support/program';
import { Rig } from '../../../tests/support/rig';
import { test } from '../../../tests/support/rig-test';

// These files stand for what users have on their phones. They are never regenerated.
const fixture = (format, name) => `tests/fixtures/format-${format}/${name}`;
const text = (format, name) => readFileSync(fixture(format, name), 'utf8');
const expectedIn = (format) => JSON.parse(text(format, 'household.json'));
const byId = (rows) => Object.fromEntries([...rows.values()].map((row) => [row.id, row]));
const tasksOf = (rig) => [...rig.engine.household.tasks.values()];
const byTitle = (rig) => Object.fromEntries(tasksOf(rig).map((task) => [task.title, task]));

async function install(rig, format) {
  await rig.close();
  copyFileSync(fixture(format, 'chores.db'), rig.file);
  rig.now = at('2027-01-06 17:40');
  return rig;
}

function inFile(file, work) {
  const db = new Database(file);
  const result = work(db);
  db.close();
  return result;
}

const formatOf = (file) => inFile(file, (db) => db.pragma('user_version', { simple: true }));

describe.for([
  { format: 1, ticked: 'Water the plants', deleted: 'Change the sheets', added: 'Mop the floor' },
  { format: 2, ticked: 'Take out bins', deleted: 'Pay the rent', added: 'Clean the oven' },
])('format $format', ({ format, ticked, deleted, added }) => {
  test('the database opens whole, and the same the next time', async ({ rig }) => {
    const { household } = (await (await install(rig, format)).open()).engine;
    const expected = expectedIn(format);
    if (format === 1) {
      // The rest of each task is restated by format 2, and has its own test.
      expected.tasks = expected.tasks.map(
        ({ repeat: _r, takeTurns: _t, tick: _k, dueDate: _d, assignee: _a, ...kept }) => kept,
      );
    }
    expect(household.settings).toMatchObject(expected.settings);
    for (const table of ['lists', 'tasks', 'events']) {
      expect(byId(household[table])).toMatchObject(byId(expected[table]));
      expect(household[table].size).toBe(expected[table].length);
    }
    expect((await rig.restart()).engine.household).toEqual(household);
  });

  test('the snapshot and queue draw the same list that the app then opens', async ({ rig }) => {
    await install(rig, format);
    rig.snapshot = text(format, 'snapshot.json');
    rig.queue = text(format, 'queue.json');
    const beforeOpening = rig.widgetRows();
    expect(beforeOpening.find(({ title }) => title === 'Dishes').done).toBe(true);
    expect((await rig.open()).widgetRows()).toEqual(beforeOpening);
    expect(rig.stored('events')).toHaveLength(expectedIn(format).events.length + 1);
  });

  test('the journal is saved, and never replayed over a later change', async ({ rig }) => {
    const journal = addJournal(await install(rig, format), text(format, 'journal.json'));
    await (await rig.open()).restart();
    const tasks = byTitle(rig);
    expect([journal.text, tasks[deleted]]).toEqual([null, undefined]);
    expect(tasks[added]).toMatchObject({ dueDate: '2027-01-09', repeat: { takeTurns: true } });
    expect(rig.engine.household.events.get(tasks[ticked].tick.eventId).title).toBe(ticked);
    expect(rig.engine.state.settings.widgetOpacity).toBe(40);

    await rig.setDone(tasks[ticked].id, false);
    journal.text = text(format, 'journal.json');
    expect(byTitle(await rig.restart())[ticked].tick).toBeNull();
  });
});

describe('the migration from format 1', () => {
  test('keeps each rule, tick, turn and next date', async ({ rig }) => {
    await (await (await install(rig, 1)).open()).restart();
    expect(formatOf(rig.file)).toBe(2);
    for (const old of expectedIn(1).tasks) {
      const next = old.tick?.backOn ?? old.dueDate;
      const whose = old.title === 'Dishes' ? 'B' : old.assignee;
      expect(rig.task(old.id)).toMatchObject({
        dueDate: next,
        assignee: whose,
        repeat: old.repeat && { rule: old.repeat, slot: next, whose, takeTurns: old.takeTurns },
        tick: old.tick && { at: old.tick.at, eventId: old.tick.eventId, by: old.assignee },
      });
    }
  });

  test.for(['tasks', 'lists', 'events', 'settings', 'taps'])(
    'does not begin while a record in %s cannot be read',
    async (table, { rig }) => {
      await install(rig, 1);
      const spoil = `UPDATE ${table} SET json = '{}' WHERE _id = (SELECT max(_id) FROM ${table})`;
      inFile(rig.file, (db) => db.exec(spoil));
      const spoilt = readFileSync(rig.file);
      await expect(rig.open()).rejects.toMatchObject({ finding: { code: 'record', table } });
      expect(readFileSync(rig.file).equals(spoilt)).toBe(true);
    },
  );

  test('can be tried again after a full disk', async ({ rig }) => {
    await install(rig, 1);
    rig.failStatement(3, /^UPDATE/);
    await expect(rig.open()).rejects.toMatchObject({ fault: 'unavailable' });
    expect(formatOf(rig.file)).toBe(1);
    expect(tasksOf(await rig.open())).toHaveLength(expectedIn(1).tasks.length);
  });

  test(
    'ends the same, journal and queue included, if killed at any statement',
    { tags: 'slow' },
    async () => {
      const program = bundleProgram('killed-opener');
      const [journal, queue] = [text(1, 'journal.json'), text(1, 'queue.json')];
      const outcomes = [];
      const formatsLeft = new Set();
      for (let statement = 0, isKilled = true; isKilled; statement++) {
        const rig = Object.assign(await install(new Rig(), 1), { queue });
        const job = JSON.stringify({ folder: rig.folder, now: rig.now, journal, queue, statement });
        const { signal, status } = spawnSync(process.execPath, [program, job]);
        isKilled = signal === 'SIGKILL';
        if (isKilled) formatsLeft.add(formatOf(rig.file));
        else expect(status).toBe(0);

        addJournal(rig, journal);
        await (await rig.open()).restart();
        // The queued tap's event gets a new id in each run.
        const household = JSON.stringify(['settings', 'lists', 'tasks', 'events'].map(rig.stored));
        outcomes.push(JSON.parse(household.replace(/"(?!00000000)[\w-]{36}"/g, '"new"')));
        await rig.dispose();
      }
      expect([...formatsLeft]).toEqual([1, 2]);
      expect(outcomes.length).toBeGreaterThan(30);
      for (const outcome of outcomes) expect(outcome).toEqual(outcomes[0]);
      const [, , tasks, events] = outcomes[0];
      expect(tasks.map(({ title }) => title)).toContain('Mop the floor');
      expect(events).toHaveLength(expectedIn(1).events.length + 2);
    },
    300_000,
  );
});
