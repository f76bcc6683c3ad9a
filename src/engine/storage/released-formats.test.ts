import { copyFileSync, readFileSync } from 'node:fs';
import { expect } from 'vitest';
import { at } from '../../../tests/support/home';
import { test } from '../../../tests/support/rig-test';

// These files stand for what users have on their phones. They are never regenerated.
const fixture = (name) => `tests/fixtures/format-1/${name}`;
const text = (name) => readFileSync(fixture(name), 'utf8');
const byId = (rows) => Object.fromEntries([...rows.values()].map((row) => [row.id, row]));

async function install(rig) {
  await rig.close();
  copyFileSync(fixture('chores.db'), rig.file);
  rig.now = at('2027-01-06 17:40');
}

test('a format 1 database opens whole', async ({ rig }) => {
  await install(rig);
  const { household } = (await rig.open()).engine;
  const expected = JSON.parse(text('household.json'));
  expect(household.settings).toMatchObject(expected.settings);
  for (const table of ['lists', 'tasks', 'events']) {
    expect(byId(household[table])).toMatchObject(byId(expected[table]));
    expect(household[table].size).toBe(expected[table].length);
  }
});

test('a format 1 snapshot and queue draw the same list that the app then opens', async ({
  rig,
}) => {
  await install(rig);
  Object.assign(rig, { snapshot: text('snapshot.json'), queue: text('queue.json') });
  const beforeOpening = rig.widget();
  expect(beforeOpening.rows).toHaveLength(10);
  expect(beforeOpening.rows.find(({ title }) => title === 'Dishes').done).toBe(true);
  expect((await rig.open()).widget()).toEqual(beforeOpening);
  expect(rig.stored('events')).toHaveLength(JSON.parse(text('household.json')).events.length + 1);
});
