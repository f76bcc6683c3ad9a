import { readFileSync } from 'node:fs';
import { expect } from 'vitest';
import { addJournal } from '../../../tests/support/database-file';
import { at } from '../../../tests/support/home';
import { test } from '../../../tests/support/rig-test';

test('where SQLite itself rolls back, as on a full disk, no event is saved without its tick', async ({
  rig,
}) => {
  const id = await rig.add('milk');
  rig.before.sql = (sql, db) => {
    if (!sql.startsWith('INSERT INTO"tasks"')) return;
    db.exec('ROLLBACK');
    throw new Error('database or disk is full');
  };
  await rig.setDone(id);
  expect([rig.engine.state.saveFailure, rig.stored('events')]).toEqual([
    'database or disk is full',
    [],
  ]);
});

test('a rescued file knows the taps that were applied, so that none undoes a later untick', async ({
  rig,
}) => {
  const id = await rig.add('milk');
  rig.queueTap(id, true);
  await rig.engine.refresh();
  await rig.setDone(id, false);
  await rig.engine.rescue();
  expect((await rig.restart()).stored('events')).toEqual([]);
});

test('a note from the first release is never replayed over even the first change', async ({
  rig,
}) => {
  const id = await rig.add('milk');
  const journal = addJournal(rig);
  await (await rig.restart()).do({ type: 'editSettings', edit: { nameA: 'Jo' } });
  journal.text = readFileSync('tests/fixtures/format-1/journal.json', 'utf8');
  expect((await rig.restart()).engine.state).toMatchObject({
    settings: { nameA: 'Jo' },
    rows: [{ id }],
  });
});

test('the recap is whole after the clock goes back by just over a day', async ({ rig }) => {
  await rig.setDone(await rig.add('milk'));
  rig.now = at('2027-01-14 09:01');
  await rig.restart();
  rig.now = at('2027-01-13 08:59');
  await rig.engine.refresh();
  expect(rig.engine.read.recap(rig.engine.state).total).toBe(1);
});
