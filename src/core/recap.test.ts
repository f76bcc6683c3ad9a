import { expect, test } from 'vitest';
import { at, DAILY, Home, US } from '../../tests/support/home';
import { listsOldestFirst } from './household';
import { creditedLabel, recapOf, recapText } from './recap';

const NAMES = { nameA: 'Sam', nameB: 'Kai' };
const LISTS = [
  { id: 'chores', title: 'Chores' },
  { id: 'shop', title: 'Groceries' },
];
const NOW = at('2027-01-06 18:00');

const recapIn = (home) =>
  recapOf(home.events(), NAMES, home.now, US, listsOldestFirst(home.household));

/** The recap of events that are given newest first, a minute apart. */
function recapFrom(events, lists = LISTS) {
  const usual = { listId: 'shop', assignee: 'none', repeats: false };
  const whole = events.map((event, age) => ({ ...usual, completedAt: NOW - age * 60e3, ...event }));
  return recapOf(whole, NAMES, NOW, US, lists);
}
const labels = ({ titles }) => titles.map((done) => creditedLabel(done, NAMES, US));
const items = (count, fields = {}) =>
  Array.from({ length: count }, (_, index) => ({ title: `item ${index}`, ...fields }));

test('counts each tick once, across lists and deleted tasks, with repeats grouped', () => {
  const home = new Home('2027-01-04 09:00');
  const dishes = home.add('Dishes', { repeat: DAILY, assignee: 'A' });
  for (const day of ['04', '05', '06']) home.goTo(`2027-01-${day} 09:00`).tick(dishes);
  home.do({ type: 'addList', title: 'Garden' });
  home.tick(home.add('Mow', { assignee: 'both' }));
  home.tick(home.add('Rake'));
  home.do({ type: 'deleteList', listId: home.listId });

  expect(recapText(recapIn(home), NAMES, US)).toBe(
    'Last 7 days: 5 chores done\nSam: 3\nKai: 0\nBoth: 1\nUnassigned: 1\n\n☑ Rake\n☑ Mow (Both)\n☑ Dishes ×3 (Sam)',
  );
  expect(recapIn(home).days.map(({ total }) => total)).toEqual([0, 0, 0, 0, 1, 1, 3]);
  expect(recapIn(home).partDay).toBeNull();
  expect(home.events().map(({ repeats }) => repeats)).toEqual([true, true, true, false, false]);
});

test('rolls over 7 × 24 hours, and says where an eighth bar starts', () => {
  const home = new Home('2027-01-06 18:00');
  home.tick(home.add('Bins'));
  const { days, partDay } = recapIn(home.goTo('2027-01-13 17:59'));
  expect(days.map(({ total }) => total)).toEqual([1, 0, 0, 0, 0, 0, 0, 0]);
  expect(partDay).toEqual({ day: '2027-01-06', from: '17:59' });
  expect(recapIn(home.goTo('2027-01-13 18:00')).total).toBe(0);
});

test('an event in the future counts nowhere', () => {
  const recap = recapFrom([...items(6, { completedAt: NOW + 1 }), { title: 'item 0' }]);
  expect(recapText(recap, NAMES, US)).toBe(
    'Last 7 days: 1 chore done\nSam: 0\nKai: 0\nUnassigned: 1\n\n☑ item 0',
  );
  expect(recap.days.map(({ total }) => total)).toEqual([0, 0, 0, 0, 0, 0, 1]);
});

test.each([
  [['B', 'A', 'B'], 'Dishes ×3 (Sam 1, Kai 2)'],
  [['A', 'both'], 'Dishes ×2 (Sam 1, Both 1)'],
  [['A', 'none'], 'Dishes ×2 (Sam 1)'],
  [['none', 'none'], 'Dishes ×2'],
])('a title ticked by %j reads "%s"', (assignees, label) => {
  expect(labels(recapFrom(assignees.map((assignee) => ({ title: 'Dishes', assignee }))))).toEqual([
    label,
  ]);
});

test('a shop folds where its newest item stands, and each item still counts', () => {
  const [newest, ...older] = items(22);
  const chore = (title) => ({ title, listId: 'chores' });
  const recap = recapFrom([chore('Dust'), newest, chore('Mop'), ...older]);
  expect(labels(recap)).toEqual(['Dust', 'Groceries: 22 items', 'Mop']);
  expect(recap.titles[1].items).toEqual(items(22).map(({ title }) => title));
  expect(recap.total).toBe(24);
});

test('six items make a shop and five do not, whatever other lists hold', () => {
  expect(labels(recapFrom(items(6)))).toEqual(['Groceries: 6 items']);
  expect(labels(recapFrom([...items(5), { title: 'Dust', listId: 'chores' }]))).toHaveLength(6);
});

test('what is assigned, repeats or recurs stays out of a shop', () => {
  const others = [
    { title: 'Cake', assignee: 'B' },
    { title: 'Bread', repeats: true },
    { title: 'Cafe\u0301' },
    { title: 'Caf\u00e9' },
  ];
  expect(labels(recapFrom([...others, ...items(6)]))).toEqual([
    'Cake (Kai)',
    'Bread',
    'Cafe\u0301 ×2',
    'Groceries: 6 items',
  ]);
});

test('a shop outlives its list', () => {
  expect(labels(recapFrom(items(7), []))).toEqual(['A deleted list: 7 items']);
});

test('a right-to-left title cannot reorder its count and its person', () => {
  const twice = [1, 2].map(() => ({ title: 'כלים', assignee: 'A' }));
  expect(labels(recapFrom(twice))).toEqual(['\u2068כלים\u2069 ×2 (Sam)']);
});
