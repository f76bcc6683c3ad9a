import { describe, expect, test } from 'vitest';
import { DAILY, everyDays, US, weekly } from '../../../tests/support/home';
import { Messenger } from '../../../tests/support/pasting';
import { plusDays } from '../calendar';
import { dayLabel } from '../date-labels';
import { readDueLabel } from './due-label';

function homeWith(title, fields = {}) {
  const home = new Messenger();
  return [home, home.add(title, { assignee: 'B', ...fields })];
}
const daysDone = (home) => home.events().map(({ completedAt }) => new Date(completedAt).getDate());

test.each([
  ['~~Bins, glass~~', 'tick'],
  ['Bins, glass👍', 'tick'],
  ['☑ Bins, glass (K), took ages', 'tick'],
  ['☑ Bins, glass (K) took ages', 'tick'],
  [`☑ Bins, glass (K)${' so'.repeat(12)}`, 'tick'],
  [`☑ Bins, glass (K)${' so'.repeat(13)}`, 'add'],
  ['☐ Bins, glass (K) tomorrow, sorry', 'alreadyThere'],
  ['Fix Bins, glass', 'add'],
  ['not ~Bins, glass~', 'add'],
  ['~Bins, glass~ next week', 'add'],
  ['Bins, glass 👍 if I have time', 'add'],
])('for the task "Bins, glass", the line %s is: %s', (line, kind) => {
  expect(homeWith('Bins, glass')[0].kinds(line)).toEqual([kind]);
});

describe('of two tasks with one title', () => {
  function twins(tickedFirst) {
    const home = new Messenger();
    const ids = [home.add('milk'), home.add('milk')];
    ids.slice(0, tickedFirst).forEach(home.tick);
    return home;
  }

  test('two ticked lines tick one each', () => {
    const home = twins(0);
    home.paste('☑ milk\n☑ milk');
    expect(home.marked()).toEqual(['✓milk', '✓milk']);
  });

  test.each([
    ['☑ milk', ['alreadyDone']],
    ['milk ✅', ['alreadyDone']],
    ['☐ milk', ['alreadyThere']],
    ['☑ milk\n☑ milk', ['alreadyDone', 'tick']],
  ])('where one is ticked, %j finds first the one that it shows', (text, kinds) => {
    expect(twins(1).kinds(text)).toEqual(kinds);
  });

  test('that repeat, two lines for one day tick one each', () => {
    const [home] = homeWith('Cat', { repeat: DAILY });
    home.add('Cat', { assignee: 'B', repeat: DAILY });
    home.goTo('2027-01-07 09:00');
    const lines = ['Wed, Jan 6', 'Today', 'Today'].map((day) => `☑ Cat (K) – ${day}`);
    expect(home.kinds(lines.join('\n'))).toEqual(['tick', 'tick', 'tick']);
  });

  test('that repeat, the lines for two days both go to the first', () => {
    const [home, first] = homeWith('Cat', { repeat: DAILY });
    home.add('Cat', { assignee: 'B', repeat: DAILY });
    home.goTo('2027-01-08 09:00');
    expect(home.paste('☑ Cat (K) – Wed, Jan 6\n☑ Cat (K) – Thu, Jan 7').taskIds).toEqual([first]);
  });
});

describe('a ticked line for a repeat', () => {
  test('with no date ticks it once today, however often it is pasted', () => {
    const [home] = homeWith('Litter', { repeat: DAILY });
    home.paste('☑ Litter');
    expect(home.kinds('☑ Litter')).toEqual(['alreadyDone']);
    home.goTo('2027-01-07 09:00').paste('☑ Litter');
    expect(daysDone(home)).toEqual([6, 7]);
  });

  test('is done already for the time that was ticked early, though its count of days has come round', () => {
    const [home, id] = homeWith('Plants', { repeat: everyDays(2), dueDate: '2027-01-10' });
    home.tick(id);
    home.goTo('2027-01-07 09:00');
    expect(home.kinds('☑ Plants (K) – Sun, Jan 10')).toEqual(['alreadyDone']);
  });

  test('is credited to each of its days, in whatever order the lines come', () => {
    const [home] = homeWith('Litter', { repeat: DAILY });
    const lines = ['Thu, Jan 7', 'Fri, Jan 8', 'Wed, Jan 6'].map((day) => `☑ Litter (K) – ${day}`);
    home.goTo('2027-01-09 09:00').paste(lines.join('\n'));
    expect(daysDone(home)).toEqual([6, 7, 8]);
  });

  test.each([
    ['Kai’s own', 'B'],
    ['for both', 'both'],
    ['for nobody', 'none'],
  ])('waits for no one where the days before it are %s', (_name, assignee) => {
    const [home] = homeWith('Litter', { repeat: DAILY, assignee });
    expect(home.kinds('☑ Litter (K) – Tue, Jan 12')).toEqual(['tick']);
  });

  test('waits for Sam’s turn, though that is only the third to come', () => {
    const [home, id] = homeWith('Dishes', { repeat: DAILY, assignee: 'A', takeTurns: true });
    home.edit(id, { assignee: 'B' });
    expect(home.kinds('☑ Dishes (K) – Sat, Jan 9')).toEqual(['waits']);
  });
});

describe('one person’s week', () => {
  const linesFor = (home, person) => home.send(person).split('\n').slice(1, -2);

  test('has a one-off that is due on its last day', () => {
    const [home] = homeWith('Gutters', { dueDate: '2027-01-13' });
    expect(linesFor(home, 'B')).toEqual(['☐ Gutters (K) – Wed, Jan 13']);
  });

  test('has the first time of a repeat that is coming up', () => {
    const [home] = homeWith('Mop', { repeat: weekly([6]) });
    expect(linesFor(home, 'B')).toEqual(['☐ Mop (K) – Sat, Jan 9']);
  });

  test('has a missed repeat under today where it falls today, and the next turn is the other’s', () => {
    const [home] = homeWith('Mop', { repeat: weekly([3]), takeTurns: true });
    home.goTo('2027-01-13 09:00');
    expect(linesFor(home, 'B')).toEqual(['☐ Mop (K) – Wed, Jan 13']);
    expect(linesFor(home, 'A')).toEqual(['☐ Mop (S) – Wed, Jan 20']);
  });
});

describe('a date in a line', () => {
  test.each([
    ['1 Mar 2028', 'en-GB', '2027-01-06', '2028-03-01'],
    ['Fri, Dec 24', 'en-US', '2027-01-06', '2027-12-24'],
    ['Tue, Jan 5', 'en-US', '2027-12-01', '2027-01-05'],
    ['Tue, Jul 7', 'en-US', '2027-01-06', '2026-07-07'],
    ['Mon, Jul 6', 'en-US', '2027-01-06', undefined],
    ['Dec 1, 2028', 'en-US', '2027-01-06', '2028-12-01'],
    ['Mar 1, 2020', 'en-US', '2027-01-06', '2020-03-01'],
    ['Today 9:00 10', 'en-US', '2027-01-06', undefined],
    ['Mar 39, 2028', 'en-US', '2027-01-06', undefined],
    ['Mar 1, 12028', 'en-US', '2027-01-06', undefined],
    ['Today 24:00', 'en-US', '2027-01-06', undefined],
    ['Today 0:30 PM', 'en-US', '2027-01-06', undefined],
    ['Today 9:00 or 10', 'en-US', '2027-01-06', undefined],
  ])('%s, on an %s phone on %s, is %s', (label, tag, today, day) => {
    expect(readDueLabel(label, today, tag)?.dueDate).toBe(day);
  });

  test.each(['en-NZ', 'ko-KP'])('is read back for every month and weekday, in %s', (tag) => {
    const locale = { ...US, tag };
    for (let day = '2027-01-08'; day < '2028-03'; day = plusDays(day, 4)) {
      const label = dayLabel(day, '2027-01-06', locale);
      expect(readDueLabel(label, '2027-01-06', tag)?.dueDate).toBe(day);
    }
  });

  test('may have the half of the day before its time', () => {
    expect(readDueLabel('Tomorrow PM 1:30', '2027-01-06', 'en-US')).toEqual({
      dueDate: '2027-01-07',
      dueTime: '13:30',
    });
  });

  test('is read in the phone’s own region, though that is a rare one', () => {
    const home = new Messenger().in({ tag: 'is' });
    home.add('Bins', { dueDate: '2027-08-14' });
    const partner = new Messenger().in({ tag: 'is' });
    partner.paste(home.share());
    expect(partner.facts()).toEqual(home.facts());
  });
});
