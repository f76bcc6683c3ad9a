import { expect } from 'vitest';
import { addJournal } from '../../../tests/support/database-file';
import { test as base } from '../../../tests/support/rig-test';

const test = base.extend({
  journal: async ({ rig }, use) => {
    const journal = addJournal(rig);
    await rig.restart();
    await use(journal);
  },
});

const rename = (rig, taskId, title) => rig.do({ type: 'editTask', taskId, edit: { title } });
const storedTitles = (rig) => rig.stored('tasks').map(({ title }) => title);

/** Does this in a tab that closes before any of it is saved. */
async function unsaved(rig, work) {
  rig.before.sql = () => Promise.reject(new Error('The tab is closing.'));
  await work();
  await rig.close();
  rig.before.sql = () => {};
}

test('a change noted in the journal survives a process that never got to save it', async ({
  rig,
  journal,
}) => {
  const [gone, ticked] = await rig.addAll(['gone', 'ticked']);
  await rig.restart();
  await unsaved(rig, async () => {
    await rig.do({ type: 'deleteTasks', taskIds: [gone] });
    await rig.setDone(ticked);
  });
  await rig.open();
  expect([storedTitles(rig), rig.stored('events').length, journal.text]).toEqual([
    ['ticked'],
    1,
    null,
  ]);
});

test('no old note that a crash brings back undoes a save', async ({ rig, journal }) => {
  const id = await rig.add('milk');
  await rig.setDone(id);
  await unsaved(rig, () => rename(rig, id, 'soy milk'));
  await rig.open();
  await rig.setDone(id, false);
  await rig.engine.rescue();
  await rename(await rig.restart(), id, 'oat milk');
  await rig.engine.rescue();

  const notes = [...journal.notes];
  expect(notes.length).toBeGreaterThanOrEqual(5);
  for (const note of notes) {
    await rig.close();
    journal.text = note;
    await rig.open();
    expect(rig.engine.state.rows).toMatchObject([{ title: 'oat milk', tick: null }]);
    expect(rig.stored('events')).toEqual([]);
  }
});

test('a change made during a save is not taken for part of it', async ({ rig, journal }) => {
  const taskId = await rig.add('milk');
  let isCommitted = false;
  rig.before.sql = (sql) => {
    if (isCommitted) throw new Error('The tab is closing.');
    isCommitted = sql === 'END';
    if (sql.startsWith('BEGIN'))
      rig.engine.dispatch({ type: 'editTask', taskId, edit: { title: 'oat milk' } });
  };
  await rename(rig, taskId, 'soy milk');
  await rig.close();
  expect([storedTitles(rig), journal.text]).toEqual([['soy milk'], expect.any(String)]);
  rig.before.sql = () => {};
  expect(storedTitles(await rig.open())).toEqual(['oat milk']);
});

test.for([1, 2, 3, 4])(
  'the counter does not get ahead of a save that fails at statement %i',
  async (nth, { rig, journal }) => {
    const id = await rig.add('milk');
    rig.failStatement(nth);
    await rename(rig, id, 'oat milk');
    expect([storedTitles(rig), journal.text]).toEqual([['milk'], expect.any(String)]);
    expect(storedTitles(await rig.restart())).toEqual(['oat milk']);
  },
);

test('a change that the journal has no room for reaches the widget only once it is saved', async ({
  rig,
  journal,
}) => {
  journal.write = () => false;
  rig.failStatement(1);
  await rig.add('milk');
  expect(rig.snapshot).not.toContain('milk');
  await rig.engine.refresh();
  expect(rig.snapshot).toContain('milk');
});
