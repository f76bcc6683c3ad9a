import { describe, expect, test } from 'vitest';
import { at, DAILY, everyDays, Home, monthly, US, weekly } from '../../tests/support/home';
import { describeRepeat } from './repeat-words';

// 4 January 2027 is a Monday.
const standing = (home, id) => `${home.task(id).tick ? 'done' : 'open'} ${home.task(id).dueDate}`;

describe('a ticked repeat stays done until its day comes', () => {
  test.each([
    ['daily', DAILY, '2027-01-04', '2027-01-04', '2027-01-05'],
    ['daily, over the spring clock change', DAILY, '2027-03-13', '2027-03-13', '2027-03-14'],
    ['Monday and Thursday', weekly([1, 4]), '2027-01-04', '2027-01-04', '2027-01-07'],
    ['Monday and Thursday, ticked late', weekly([1, 4]), '2027-01-04', '2027-01-08', '2027-01-11'],
    ['Monday, ticked before its first time', weekly([1]), '2027-01-11', '2027-01-09', '2027-01-11'],
    [
      'every 3 days, counted from a late tick',
      everyDays(3),
      '2027-01-04',
      '2027-01-06',
      '2027-01-09',
    ],
    ['fortnightly, keeping its rhythm', weekly([1], 2), '2027-01-04', '2027-01-13', '2027-01-18'],
    ['fortnightly, a whole beat late', weekly([1], 2), '2027-01-04', '2027-01-19', '2027-02-01'],
    ['fortnightly, over new year', weekly([6, 0], 2), '2026-12-27', '2026-12-27', '2027-01-09'],
    ['monthly, paid early', monthly(30), '2027-01-30', '2027-01-28', '2027-02-28'],
    ['quarterly, ticked late', monthly(15, 3), '2027-01-15', '2027-02-20', '2027-04-15'],
    ['yearly on a leap day', monthly(29, 12), '2027-02-28', '2027-02-28', '2028-02-29'],
  ])('%s', (_name, repeat, dueDate, tickedOn, backOn) => {
    const home = new Home('2026-12-20 09:00');
    const id = home.add('Chore', { repeat, dueDate });
    home.goTo(`${tickedOn} 21:00`).tick(id);
    expect(home.goTo(at(`${backOn} 00:00`) - 1).task(id).tick).not.toBeNull();
    expect(standing(home.goTo(`${backOn} 00:00`), id)).toBe(`open ${backOn}`);
  });
});

test('monthly on the 30th is clamped in February and does not drift', () => {
  const home = new Home('2027-01-30 09:00');
  const id = home.add('Rent', { repeat: monthly(30) });
  home.tick(id);
  expect(standing(home.goTo('2027-02-28 09:00'), id)).toBe('open 2027-02-28');
  home.tick(id);
  expect(standing(home.goTo('2027-03-29 09:00'), id)).toBe('done 2027-02-28');
  expect(standing(home.goTo('2027-03-30 09:00'), id)).toBe('open 2027-03-30');
});

test('a missed daily is due today, while any other repeat keeps its missed date', () => {
  const home = new Home('2027-01-04 09:00');
  const ids = [DAILY, everyDays(2), weekly([1])].map((repeat) => home.add('Chore', { repeat }));
  home.goTo('2027-02-10 09:00');
  expect(ids.map((id) => home.task(id).dueDate)).toEqual([
    '2027-02-10',
    '2027-01-04',
    '2027-01-04',
  ]);
});

test('a repeat with no date, or one off its schedule, starts on its first valid day', () => {
  const home = new Home('2027-01-09 09:00');
  expect(home.task(home.add('Bins', { repeat: weekly([1, 4]) })).dueDate).toBe('2027-01-11');
  const later = { repeat: weekly([1], 2), dueDate: '2027-01-12' };
  expect(home.task(home.add('Glass', later)).dueDate).toBe('2027-01-18');
});

test('an untick takes back only its own tick, and keeps an edit made in between', () => {
  const home = new Home('2027-01-04 09:00');
  const id = home.add('Dishes', { repeat: DAILY, dueTime: '18:00' });
  home.tick(id);
  home.goTo('2027-01-05 09:00').tick(id);
  home.edit(id, { dueTime: '19:00' });
  home.untick(id);
  expect(home.task(id)).toMatchObject({ tick: null, dueDate: '2027-01-05', dueTime: '19:00' });
  expect(home.events().map((event) => event.completedAt)).toEqual([at('2027-01-04 09:00')]);
});

test('a clock set back deletes nothing', () => {
  const home = new Home('2027-01-10 09:00');
  const id = home.add('Dishes', { repeat: DAILY });
  home.tick(id);
  home.goTo('2027-01-02 09:00').edit(id, { title: 'Pots' });
  expect(standing(home, id)).toBe('done 2027-01-10');
  expect(home.events()).toHaveLength(1);
});

test('a new schedule on a ticked repeat decides when it comes back', () => {
  const home = new Home('2027-01-06 09:00');
  const id = home.add('Rent', { repeat: monthly(6) });
  home.tick(id);
  home.edit(id, { repeat: monthly(20) });
  expect(home.task(id).tick.backOn).toBe('2027-01-20');
  home.edit(id, { repeat: null });
  expect(home.goTo('2028-01-01 09:00').task(id).tick).not.toBeNull();
});

describe('a new rule', () => {
  test('starts from today, not from the date that the old rule gave', () => {
    const home = new Home('2027-01-06 09:00');
    const id = home.add('Chore', { repeat: weekly([1]) });
    const dates = [weekly([1, 4]), monthly(30), monthly(10), monthly(8), DAILY].map((repeat) => {
      home.edit(id, { repeat });
      return home.task(id).dueDate.slice(5);
    });
    expect(dates).toEqual(['01-07', '01-30', '01-10', '01-08', '01-06']);
  });

  test('keeps a start that was chosen, and a missed date that still fits', () => {
    const home = new Home('2027-01-06 09:00');
    const ids = ['2027-03-01', '2027-01-04'].map((dueDate) =>
      home.add('Chore', { repeat: weekly([1]), dueDate }),
    );
    ids.forEach((id) => home.edit(id, { repeat: weekly([1, 4]) }));
    expect(ids.map((id) => home.task(id).dueDate)).toEqual(['2027-03-01', '2027-01-04']);
  });

  test.each([
    [weekly([2]), '2027-01-19'],
    [weekly([1, 3]), '2027-01-18'],
  ])('never brings a ticked task back in the past: %j', (repeat, backOn) => {
    const home = new Home('2027-01-11 09:00');
    const id = home.add('Bins', { repeat: weekly([1]) });
    home.tick(id);
    home.goTo('2027-01-14 09:00').edit(id, { repeat });
    expect(home.task(id).tick.backOn).toBe(backOn);
  });

  test('that reopens an old tick keeps the turn just chosen, and the old credit', () => {
    const home = new Home();
    const id = home.add('Mop', { assignee: 'B' });
    home.tick(id);
    home.goTo('2027-01-08 09:00').edit(id, { assignee: 'A', repeat: DAILY, takeTurns: true });
    expect([home.task(id), home.events()]).toMatchObject([
      { assignee: 'A', tick: null },
      [{ assignee: 'B' }],
    ]);
  });

  test('of another kind forgets that a tick was early', () => {
    const home = new Home();
    const id = home.add('Rent', { repeat: monthly(30) });
    home.tick(id);
    home.edit(id, { repeat: DAILY });
    expect(home.task(id).tick.backOn).toBe('2027-01-07');
  });
});

test('a tick does not bring back an occurrence that was skipped', () => {
  const home = new Home();
  const id = home.add('Bins', { repeat: weekly([4]) });
  home.do({ type: 'skip', taskId: id, day: '2027-01-07' });
  home.tick(id);
  expect(home.task(id).tick.backOn).toBe('2027-01-14');
});

describe('take turns', () => {
  const setUp = () => {
    const home = new Home();
    return [home, home.add('Dishes', { repeat: DAILY, assignee: 'A', takeTurns: true })];
  };

  test('comes back for the other person, and credits whoever had the turn', () => {
    const [home, id] = setUp();
    for (const day of ['06', '07', '11']) home.goTo(`2027-01-${day} 20:00`).tick(id);
    expect(home.events().map((event) => event.assignee)).toEqual(['A', 'B', 'A']);
  });

  test('an untick, a miss and a skip all keep the turn', () => {
    const [home, id] = setUp();
    home.tick(id);
    home.untick(id);
    home.goTo('2027-01-08 09:00').do({ type: 'skip', taskId: id, day: '2027-01-08' });
    expect(home.goTo('2027-01-09 09:00').task(id).assignee).toBe('A');
  });

  test('ends when the task is for both', () => {
    const [home, id] = setUp();
    home.edit(id, { assignee: 'both' });
    expect(home.task(id).takeTurns).toBe(false);
  });
});

test('a skip moves on once, with no credit or reminder, and can be undone', () => {
  const home = new Home('2027-01-04 09:00');
  const id = home.add('Bins', { repeat: weekly([1], 2), dueTime: '18:00', reminderOffsetMin: 0 });
  const skip = { type: 'skip', taskId: id, day: '2027-01-04' };
  const { undo } = home.do(skip);
  expect(home.do(skip).writes).toEqual([]);
  expect([standing(home, id), home.events(), home.plan()[0].fireAt]).toEqual([
    'open 2027-01-18',
    [],
    at('2027-01-18 18:00'),
  ]);
  home.do(undo);
  expect(home.plan()[0].fireAt).toBe(at('2027-01-04 18:00'));
});

test.each([
  [DAILY, 'Every day'],
  [everyDays(3), 'Every 3 days, counted from the last tick'],
  [weekly([0, 1, 4], 2), 'Every 2 weeks on Sunday, Monday and Thursday'],
  [monthly(31), 'Every month on day 31, or the last day if sooner'],
])('says %j in words', (repeat, words) => expect(describeRepeat(repeat, US)).toBe(words));
