import { expect, test } from 'vitest';
import { DAILY, Home, US } from '../../tests/support/home';
import { recapOf, recapText } from './recap';

const recapIn = (home) => recapOf(home.events(), home.household.settings, home.now, US);

test('counts each tick once, across lists and deleted tasks, with repeats grouped', () => {
  const home = new Home('2027-01-04 09:00');
  const dishes = home.add('Dishes', { repeat: DAILY, assignee: 'A' });
  for (const day of ['04', '05', '06']) home.goTo(`2027-01-${day} 09:00`).tick(dishes);
  home.do({ type: 'addList', title: 'Garden' });
  home.tick(home.add('Mow', { assignee: 'both' }));
  home.tick(home.add('Rake'));
  home.do({ type: 'deleteList', listId: home.listId });

  expect(recapText(recapIn(home), US)).toBe(
    'Last 7 days: 5 chores done\nSam: 3\nKai: 0\nBoth: 1\nUnassigned: 1\n\n☑ Rake\n☑ Mow\n☑ Dishes ×3',
  );
  expect(recapIn(home).days.map(({ total }) => total)).toEqual([0, 0, 0, 0, 1, 1, 3]);
});

test('rolls over 7 × 24 hours, and its bars always add up', () => {
  const home = new Home('2027-01-06 18:00');
  home.tick(home.add('Bins'));
  expect(recapIn(home.goTo('2027-01-13 17:59')).days.map(({ total }) => total)).toEqual([
    1, 0, 0, 0, 0, 0, 0, 0,
  ]);
  expect(recapIn(home.goTo('2027-01-13 18:00')).total).toBe(0);
});
