import { expect, test } from 'vitest';
import { Home } from '../../tests/support/home';
import { listsOldestFirst } from './household';
import { titlesOf } from './recap-titles';

test('a shop keeps its items, so that the recap can open it', () => {
  const home = new Home();
  const items = ['milk', 'eggs', 'rice', 'tea', 'jam', 'soap'];
  for (const title of items) home.tick(home.add(title));
  expect(titlesOf(home.events(), listsOldestFirst(home.household))).toEqual([
    { kind: 'shop', listId: home.listId, listTitle: 'Chores', items },
  ]);
});
