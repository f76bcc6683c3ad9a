import { expect, test } from 'vitest';
import { DAILY, everyDays, weekly } from '../../../tests/support/home';
import { Messenger } from '../../../tests/support/pasting';
import { tallyOf } from './accept';

/** Changes the box to a tick on each line that has one of the words. */
const ticking = (text, ...words) =>
  text
    .split('\n')
    .map((line) => (words.some((word) => line.includes(word)) ? line.replace('☐', '☑') : line))
    .join('\n');

function homeWith(title, rule, fields = {}) {
  const home = new Messenger();
  return [home, home.add(title, { assignee: 'B', repeat: rule, ...fields })];
}

test("case 50: Kai's list comes back with five ticks and a word of thanks", () => {
  const [home] = homeWith('Hoover', weekly([3, 6]));
  for (const title of ['Tap', 'Car', 'Towels', 'Ironing']) home.add(title, { assignee: 'B' });
  home.add('Shop', { assignee: 'both' });
  const reply = `${ticking(home.send('B'), 'Jan 6', 'Tap', 'Car', 'Towels', 'Shop')}\nthanks!`;

  const { proposals } = home.read(reply);
  expect(tallyOf(proposals)).toEqual({ ticked: 5, tickedFor: 'B', added: 0, reopened: 0 });
  expect(proposals.slice(-2).map(({ outcome }) => outcome.kind)).toEqual(['howTo', 'remark']);
  const { undo } = home.paste(reply);
  expect(home.marked()).toEqual(['✓Hoover', '✓Tap', '✓Car', '✓Towels', 'Ironing', '✓Shop']);
  expect(home.credits().sort()).toEqual(['Car B', 'Hoover B', 'Shop both', 'Tap B', 'Towels B']);

  expect(home.paste(reply).writes).toEqual([]);
  home.do(undo);
  expect(home.marked().join()).not.toContain('✓');
  expect(home.credits()).toEqual([]);
});

test.each([
  '✅ Bins (K) – Thu, Jan 7',
  '☐✅ Bins (K) – Thu, Jan 7',
  '✅ ☐ Bins (K) – Thu, Jan 7',
  '☐ Bins ✔️ (K) – Thu, Jan 7',
  '☐ Bins (K) ✓ – Thu, Jan 7',
  '☐ Bins (K) – Thu, Jan 7✅',
  '☐ Bins (K) – Thu, Jan 7 - done!',
  '☐ Bins (K) – Thu, Jan 7 👍🏽',
  '☑ Bins (K) – Thu, Jan 7, took ages',
  '☐ Bins (K) – Thu, Jan 7 ✅ took ages',
  '☑ Bins (K) - Thu, Jan 7',
  '☑ Bins (J) – Thu, Jan 7',
  'x Bins (K) – Thu, Jan 7',
  '~☐ Bins (K) – Thu, Jan 7~',
  '> [x] bins',
  'Done: bins',
  '[6/1, 10:15] Kai: bins done',
])('%s ticks the bins for Kai', (line) => {
  const home = new Messenger();
  home.add('Bins', { assignee: 'B', dueDate: '2027-01-07' });
  home.add('Tap');
  home.paste(`${line}\n☐ Tap`);
  expect(home.marked()).toEqual(['✓Bins', 'Tap']);
  expect(home.credits()).toEqual(['Bins B']);
});

test.each(['☑ Bins bags', 'Bins not done', 'Bins done?', '❌ Bins (K)'])('%s does not', (line) => {
  const home = new Messenger();
  home.add('Bins', { assignee: 'B' });
  home.paste(line);
  expect(home.credits()).toEqual([]);
});

test('our own text never reopens what was ticked after it was sent', () => {
  const home = new Messenger();
  const milk = home.add('milk');
  const sent = home.share();
  home.tick(milk);
  expect(home.kinds(sent)).toEqual(['heading', 'alreadyThere']);
  expect(home.kinds('☐ milk')).toEqual(['reopen']);
});

test("a partner's own lines are added or reopened if they are items, and left out if not", () => {
  const home = new Messenger();
  home.tick(home.add('milk'));
  home.add('Tap', { assignee: 'B' });
  const kinds = home.kinds(`${home.send('B')}\n- milk\n- bags\nall good ✅`);
  expect(kinds.slice(-3)).toEqual(['reopen', 'add', 'remark']);
});

test('credit goes to the person on the line, though the task has changed hands', () => {
  const home = new Messenger();
  const tap = home.add('Tap', { assignee: 'B' });
  const reply = ticking(home.send('B'), 'Tap');
  home.edit(tap, { assignee: 'A' });
  home.paste(reply);
  expect(home.credits()).toEqual(['Tap B']);
});

test('a tick on a later day is Done early', () => {
  const [home, bins] = homeWith('Bins', weekly([4]));
  home.tick(bins);
  home.goTo('2027-01-08 09:00').paste(ticking(home.send('B'), 'Jan 14'));
  expect(home.credits()).toEqual(['Bins B', 'Bins B']);
  expect(home.task(bins).dueDate).toBe('2027-01-21');
});

test('a reply that comes days later credits each day, and leaves today open', () => {
  const [home, litter] = homeWith('Litter', DAILY);
  const reply = ticking(home.send('B'), 'Jan 6', 'Jan 7').split('\n').reverse().join('\n');
  home.goTo('2027-01-08 09:00').paste(reply);
  expect(home.events().map(({ completedAt }) => new Date(completedAt).getDate())).toEqual([6, 7]);
  expect(home.task(litter)).toMatchObject({ dueDate: '2027-01-08', tick: null });
  expect(home.goTo('2027-01-09 09:00').paste(reply).writes).toEqual([]);
});

test('an early tick on a chore that counts from its tick is made once, however often pasted', () => {
  const [home, plants] = homeWith('Plants', everyDays(4));
  home.tick(plants);
  const reply = ticking(home.send('B'), 'Jan 10');
  home.goTo('2027-01-07 09:00').paste(reply);
  expect(home.goTo('2027-01-08 09:00').paste(reply).writes).toEqual([]);
  expect(home.credits()).toHaveLength(2);
});

test("a later line never uses up the other person's turn", () => {
  const [home, washUp] = homeWith('Wash up', DAILY, { takeTurns: true });
  const reply = ticking(home.send('B'), 'Jan 6', 'Jan 8');
  expect(home.read(reply).proposals[2].outcome).toEqual({ kind: 'waits', turn: 'A' });
  home.paste(reply);
  expect(home.task(washUp)).toMatchObject({ dueDate: '2027-01-07', assignee: 'A' });

  // Once Sam's day has been missed, nothing stands in the way.
  home.goTo('2027-01-08 20:00').paste(reply);
  expect(home.credits()).toEqual(['Wash up B', 'Wash up B']);
});

test('tasks with one title are told apart by time and person', () => {
  const [home] = homeWith('Cat', DAILY, { dueTime: '07:30' });
  const evening = home.add('Cat', { assignee: 'B', dueTime: '18:00', repeat: DAILY });
  home.add('Desk', { assignee: 'A' });
  const desk = home.add('Desk', { assignee: 'B' });
  const sent = home.send('B');
  const { taskIds } = home.paste(`${sent}\n${ticking(sent, 'Jan 6 18:00', 'Desk')}`);
  expect([...taskIds].sort()).toEqual([evening, desk]);
});

test('a reply pasted into another list says where it belongs', () => {
  const [home] = homeWith('Bins', DAILY);
  const sent = home.send('B');
  expect(home.read(sent).otherList).toBeNull();
  home.do({ type: 'addList', title: 'Shopping' });
  expect(home.read(sent).otherList).toBe('Chores');
});
