import { describe, expect, test } from 'vitest';
import { at, DAILY, everyDays, Home, monthly, US, weekly } from '../../tests/support/home';
import { recapOf } from './recap';
import { occurrences } from './repeats';

// 4 January 2027 is a Monday.
const standing = (home, id) => `${home.section(id)} ${home.task(id).dueDate}`;
const credits = (home) => home.events().map(({ assignee }) => assignee);
const daysOf = (home, id, count) => {
  const times = occurrences(home.task(id), home.today);
  return Array.from({ length: count }, () => times.next().value?.day.slice(5));
};
const IN_TURNS = { assignee: 'A', takeTurns: true };

describe('a ticked repeat stays ticked until it comes back', () => {
  test.each([
    ['daily', DAILY, '2027-01-04', '2027-01-04', '2027-01-05'],
    ['daily, over the spring clock change', DAILY, '2027-03-13', '2027-03-13', '2027-03-14'],
    ['daily, long missed', DAILY, '2027-01-04', '2027-01-20', '2027-01-21'],
    ['Monday and Thursday', weekly([1, 4]), '2027-01-04', '2027-01-04', '2027-01-07'],
    ['Monday and Thursday, ticked late', weekly([1, 4]), '2027-01-04', '2027-01-08', '2027-01-11'],
    ['Monday, ticked early', weekly([1]), '2027-01-11', '2027-01-09', '2027-01-18'],
    ['every 3 days, ticked late', everyDays(3), '2027-01-04', '2027-01-06', '2027-01-09'],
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
    expect(standing(home, id)).toBe(`done ${backOn}`);
    expect(home.goTo(at(`${backOn} 00:00`) - 1).task(id).tick).not.toBeNull();
    expect(home.goTo(`${backOn} 00:00`).task(id).tick).toBeNull();
    expect(standing(home, id)).toBe(`toDo ${backOn}`);
  });
});

test('a missed daily is due today, while any other repeat keeps its missed date', () => {
  const home = new Home('2027-01-04 09:00');
  const ids = [DAILY, everyDays(2), weekly([1])].map((repeat) => home.add('Chore', { repeat }));
  home.goTo('2027-02-10 09:00');
  expect(ids.map((id) => standing(home, id))).toEqual([
    'toDo 2027-02-10',
    'toDo 2027-01-04',
    'toDo 2027-01-04',
  ]);
});

test('case 11: an untick takes back only its own tick, and keeps an edit made in between', () => {
  const home = new Home('2027-01-04 09:00');
  const id = home.add('Dishes', { repeat: DAILY, dueTime: '18:00' });
  home.tick(id);
  home.goTo('2027-01-05 09:00').tick(id);
  home.save(id, { dueTime: '19:00' });
  home.untick(id);
  expect(home.task(id)).toMatchObject({ tick: null, dueDate: '2027-01-05', dueTime: '19:00' });
  expect(home.events()).toMatchObject([{ completedAt: at('2027-01-04 09:00'), repeats: true }]);
});

test('case 13: made on Saturday, a Monday and Thursday task is coming up on Monday', () => {
  const home = new Home('2027-01-09 09:00');
  expect(standing(home, home.add('Bins', { repeat: weekly([1, 4]) }))).toBe('comingUp 2027-01-11');
});

test('case 25: monthly on the 30th is clamped in February and does not drift', () => {
  const home = new Home();
  const id = home.add('Rent', { repeat: monthly(30) });
  expect(daysOf(home, id, 3)).toEqual(['01-30', '02-28', '03-30']);
});

describe('a new date moves this time only', () => {
  test('case 27: fortnightly bins moved to tomorrow keep their weeks', () => {
    const home = new Home('2027-01-05 09:00');
    const reminding = { dueTime: '19:00', reminderOffsetMin: 0 };
    const id = home.add('Bins', { repeat: weekly([2], 2), ...reminding });
    home.step(id, 'tomorrow');
    expect(standing(home, id)).toBe('comingUp 2027-01-06');
    const [first, second] = home.plan();
    expect([first.fireAt, second.fireAt]).toEqual([at('2027-01-06 19:00'), at('2027-01-19 19:00')]);
    home.goTo('2027-01-06 19:00').tick(id);
    expect(standing(home, id)).toBe('done 2027-01-19');
  });

  test('case 28: overdue rent moved to the 3rd is next due on 28 February', () => {
    const home = new Home();
    const id = home.add('Rent', { repeat: monthly(31) });
    home.goTo('2027-02-01 09:00').save(id, { dueDate: '2027-02-03' });
    expect(daysOf(home, id, 3)).toEqual(['02-03', '02-28', '03-31']);
  });

  test('moved earlier and ticked, it does not come again on its own day', () => {
    const home = new Home();
    const id = home.add('Rent', { repeat: monthly(20) });
    home.save(id, { dueDate: '2027-01-06' });
    expect(daysOf(home, id, 2)).toEqual(['01-06', '02-20']);
    home.tick(id);
    expect(standing(home, id)).toBe('done 2027-02-20');
    home.untick(id);
    expect(daysOf(home, id, 2)).toEqual(['01-06', '02-20']);
  });

  test('a count of days goes on from the new date, and a daily is never due before today', () => {
    const home = new Home();
    const [plants, dishes] = [everyDays(4), DAILY].map((repeat) => home.add('Chore', { repeat }));
    home.step(plants, 'tomorrow');
    home.save(dishes, { dueDate: '2027-01-01' });
    expect([daysOf(home, plants, 2), daysOf(home, dishes, 2)]).toEqual([
      ['01-07', '01-11'],
      ['01-06', '01-07'],
    ]);
    expect(home.steps(dishes).map(({ name }) => name)).not.toContain('doneYesterday');
  });

  test.each([
    [weekly([2], 2), '2027-01-13', ['01-13', '01-27']],
    [weekly([1, 4]), '2027-01-08', ['01-08', '01-12']],
    [weekly([6, 0], 2), '2027-01-10', ['01-10', '01-11']],
    [monthly(20), '2027-01-25', ['01-25', '02-25']],
    [everyDays(3), '2027-01-08', ['01-08', '01-11']],
  ])('unless the later ones are moved too: %j', (repeat, dueDate, days) => {
    const home = new Home();
    const id = home.add('Chore', { repeat });
    home.save(id, { dueDate, movesLater: true });
    expect(daysOf(home, id, 2)).toEqual(days);
  });

  test('on a ticked repeat it moves the next time, and the tick stays', () => {
    const home = new Home();
    const id = home.add('Mop', { repeat: weekly([3]) });
    home.tick(id);
    home.save(id, { dueDate: '2027-01-14' });
    expect([home.section(id), daysOf(home, id, 2)]).toEqual(['done', ['01-14', '01-20']]);
  });

  test('a repeat that came back is not ticked again by moving it on', () => {
    const home = new Home();
    const id = home.add('Mop', { repeat: weekly([3]) });
    home.tick(id);
    home.goTo('2027-01-13 09:00').step(id, 'tomorrow');
    expect(home.task(id).tick).toBeNull();
  });

  test('a repeat keeps its date when told to have none', () => {
    const home = new Home();
    expect(home.edit(home.add('Mop', { repeat: DAILY }), { dueDate: null }).writes).toEqual([]);
  });
});

describe('done early', () => {
  test('case 29: rent paid on 26 February does not remind on the 28th', () => {
    const home = new Home('2027-01-31 09:00');
    const id = home.add('Rent', { repeat: monthly(31), dueTime: '09:00', reminderOffsetMin: 0 });
    home.tick(id);
    const [{ command }] = home.goTo('2027-02-26 09:00').steps(id);
    home.do(command);
    expect(home.do(command).writes).toEqual([]);
    expect([home.events().length, standing(home, id), home.plan()[0].fireAt]).toEqual([
      2,
      'done 2027-03-31',
      at('2027-03-31 09:00'),
    ]);
    home.untick(id);
    expect([home.events().length, standing(home, id)]).toEqual([1, 'comingUp 2027-02-28']);
  });

  test('case 30: Thursday’s bins put out on Wednesday evening are done for Thursday', () => {
    const home = new Home('2027-01-06 21:00');
    const id = home.add('Bins', { repeat: weekly([4]), ...IN_TURNS });
    home.tick(id);
    expect(home.goTo('2027-01-07 09:00').task(id).tick).toMatchObject({ by: 'A' });
    expect(home.goTo('2027-01-14 09:00').task(id)).toMatchObject({ tick: null, assignee: 'B' });
  });

  test('case 31: every 3 days counts from the early tick, once', () => {
    const home = new Home('2027-01-04 09:00');
    const id = home.add('Plants', { repeat: everyDays(3) });
    home.tick(id);
    home.goTo('2027-01-06 09:00').step(id, 'doneEarly');
    home.do({ type: 'setDone', taskIds: [id], done: true, countsFor: '2027-01-09' });
    expect([home.events().length, standing(home, id)]).toEqual([2, 'done 2027-01-09']);
  });
});

describe('who did it', () => {
  test('case 26: an untick, a miss and a skip keep the turn, and a tick passes it', () => {
    const home = new Home();
    const id = home.add('Dishes', { repeat: DAILY, ...IN_TURNS });
    home.tick(id);
    home.untick(id);
    home.goTo('2027-01-08 09:00').step(id, 'skip');
    for (const day of ['09', '10', '14']) home.goTo(`2027-01-${day} 20:00`).tick(id);
    expect(credits(home)).toEqual(['A', 'B', 'A']);
  });

  test('case 32: giving the next one to Kai leaves Sam the credit', () => {
    const home = new Home('2027-01-05 09:00');
    const id = home.add('Mop', { repeat: weekly([2]), assignee: 'A' });
    home.tick(id);
    home.goTo('2027-01-10 09:00').save(id, { whose: 'B' });
    expect([credits(home), home.task(id).assignee]).toEqual([['A'], 'B']);
  });

  test.each(['before', 'after'])('case 33: Sam covers Kai’s litter, said %s the tick', (when) => {
    const home = new Home('2027-01-04 09:00');
    const id = home.add('Litter', { repeat: DAILY, assignee: 'B' });
    home.goTo('2027-01-06 09:00');
    if (when === 'before') home.edit(id, { assignee: 'A' });
    home.tick(id);
    if (when === 'after') home.do({ type: 'credit', taskId: id, by: 'A' });
    expect([credits(home), home.goTo('2027-01-07 09:00').task(id).assignee]).toEqual([['A'], 'B']);
  });

  test('cover leaves the rota as it was, and a daily’s ends with its day', () => {
    const home = new Home();
    const [missed, done] = [0, 1].map(() => home.add('Dishes', { repeat: DAILY, ...IN_TURNS }));
    [missed, done].forEach((id) => home.edit(id, { assignee: 'both' }));
    home.tick(done);
    home.goTo('2027-01-07 09:00');
    expect([missed, done].map((id) => home.task(id).assignee)).toEqual(['A', 'B']);
    home.step(missed, 'doneYesterday');
    expect(credits(home)).toEqual(['both', 'both']);
  });

  test('case 34: Done yesterday keeps two dailies in opposite turns', () => {
    const home = new Home();
    const cook = home.add('Cook', { repeat: DAILY, ...IN_TURNS, assignee: 'B' });
    const wash = home.add('Wash up', { repeat: DAILY, ...IN_TURNS, dueTime: '20:00' });
    home.tick(cook);
    home.goTo('2027-01-07 09:00').step(wash, 'doneYesterday');
    expect([cook, wash].map((id) => home.task(id).assignee)).toEqual(['A', 'B']);
    expect(standing(home, wash)).toBe('toDo 2027-01-07');
    expect(home.events()[1]).toMatchObject({ assignee: 'A', completedAt: at('2027-01-06 20:00') });
  });

  test('Done yesterday leaves today’s cover in place', () => {
    const home = new Home();
    const id = home.add('Litter', { repeat: DAILY, assignee: 'B' });
    home.goTo('2027-01-07 09:00').edit(id, { assignee: 'A' });
    home.step(id, 'doneYesterday');
    expect([credits(home), home.task(id).assignee]).toEqual([['B'], 'A']);
  });

  test('the week ahead alternates, and a miss keeps the turn', () => {
    const home = new Home();
    const id = home.add('Bathroom', { repeat: weekly([3]), ...IN_TURNS });
    const turnsFrom = (day) => {
      const [first, second, third] = occurrences(home.task(id), day);
      return [first, second, third].map(({ assignee }) => assignee).join('');
    };
    expect([turnsFrom('2027-01-06'), turnsFrom('2027-01-07')]).toEqual(['ABA', 'ABA']);
    home.edit(id, { assignee: 'B' });
    expect(turnsFrom('2027-01-06')).toBe('BBA');
  });

  test('turns end when the task is for both', () => {
    const home = new Home();
    const id = home.add('Dishes', { repeat: DAILY, ...IN_TURNS });
    home.save(id, { whose: 'both' });
    expect(home.task(id).repeat).toMatchObject({ whose: 'both', takeTurns: false });
  });
});

describe('a new or changed rule', () => {
  test('case 36: weeks run from the phone’s first weekday', () => {
    const home = new Home();
    const id = home.add('Chore', { repeat: weekly([0, 1], 2, US.firstWeekday) });
    expect(daysOf(home, id, 4)).toEqual(['01-10', '01-11', '01-24', '01-25']);
  });

  test('case 37: monthly on the 31st can start on 30 April', () => {
    const home = new Home();
    const id = home.add('Rent');
    home.save(id, { rule: monthly(31), dueDate: '2027-04-30' });
    expect(daysOf(home, id, 2)).toEqual(['04-30', '05-31']);
  });

  test.each([
    ['case 38: one that is overdue', '2026-12-28', '2027-01-07'],
    ['one that is ahead', '2027-02-01', '2027-02-04'],
  ])('on a one-off: %s', (_name, dueDate, first) => {
    const home = new Home();
    const id = home.add('Bins', { dueDate });
    home.save(id, { rule: weekly([4]) });
    expect(standing(home, id)).toBe(`comingUp ${first}`);
  });

  test('starts on its first fitting day from today', () => {
    const home = new Home();
    const id = home.add('Chore', { repeat: weekly([1], 2), dueDate: '2027-03-01' });
    const dates = [weekly([1, 4], 2), monthly(30), monthly(10), DAILY].map((rule) => {
      home.save(id, { rule });
      return home.task(id).dueDate.slice(5);
    });
    expect(dates).toEqual(['01-07', '01-30', '01-10', '01-06']);
  });

  test.each([
    [monthly(6, 3), '2027-03-06', monthly(6, 4), '2027-03-06'],
    [monthly(14, 12), '2027-09-14', monthly(14), '2027-01-14'],
    [weekly([1]), '2027-01-04', weekly([1], 2), '2027-01-11'],
    [weekly([3]), '2027-01-06', weekly([3], 2), '2027-01-06'],
  ])('with a new interval alone keeps a day that is near: %j', (repeat, dueDate, rule, next) => {
    const home = new Home();
    const id = home.add('Chore', { repeat, dueDate });
    home.save(id, { rule });
    expect(home.task(id).dueDate).toBe(next);
  });

  test.each([
    [DAILY, 'done 2027-01-07'],
    [everyDays(5), 'done 2027-01-11'],
    [weekly([3]), 'done 2027-01-13'],
  ])('on a ticked repeat starts after the tick, which an untick leaves: %j', (rule, after) => {
    const home = new Home();
    const id = home.add('Chore', { repeat: everyDays(3) });
    home.tick(id);
    home.save(id, { rule });
    expect(standing(home, id)).toBe(after);
    home.untick(id);
    expect([standing(home, id), home.events()]).toEqual([after.replace('done', 'comingUp'), []]);
  });

  test('reopens a ticked one-off, which keeps its old credit', () => {
    const home = new Home();
    const id = home.add('Mop', { assignee: 'B' });
    home.tick(id);
    home.goTo('2027-01-08 09:00').save(id, { whose: 'A', rule: weekly([6]), takeTurns: true });
    expect([home.task(id), credits(home)]).toMatchObject([{ assignee: 'A', tick: null }, ['B']]);
  });

  test('of none leaves a ticked repeat done, as the time that was ticked', () => {
    const home = new Home();
    const [done, open] = [0, 1].map(() => home.add('Mop', { repeat: weekly([4]), ...IN_TURNS }));
    home.tick(done);
    [done, open].forEach((id) => home.goTo('2027-01-08 09:00').save(id, { rule: null }));
    home.goTo('2028-01-01 09:00');
    expect([done, open].map((id) => standing(home, id))).toEqual([
      'done 2027-01-07',
      'toDo 2027-01-07',
    ]);
    home.untick(done);
    expect(home.task(done)).toMatchObject({ assignee: 'A', repeat: null, dueDate: '2027-01-07' });
  });
});

describe('a wrong clock', () => {
  const RULES = [DAILY, everyDays(3), weekly([1, 4]), weekly([2], 2), monthly(20), monthly(6, 12)];
  const setUp = () => {
    const home = new Home();
    const fields = { ...IN_TURNS, dueTime: '18:00', reminderOffsetMin: 0 };
    home.tick(home.add('Last week’s'));
    return [home, RULES.map((repeat) => home.add('Chore', { repeat, ...fields }))];
  };
  const picture = (home, ids) => [
    ids.map((id) => standing(home, id)),
    home.plan().map(({ fireAt }) => fireAt),
    recapOf(home.events(), home.household.settings, home.now, US).total,
  ];

  test.each([
    ['tick', (home, id) => home.tick(id)],
    ['reassign', (home, id) => home.save(id, { whose: 'B' })],
    ['cover', (home, id) => home.edit(id, { assignee: 'B' })],
    ['rename', (home, id) => home.save(id, { title: 'Other' })],
  ])('case 40: at 2030, %s; corrected, all is back on schedule', (_name, act) => {
    const [home, ids] = setUp();
    const before = picture(home, ids);
    ids.forEach((id) => act(home.goTo('2030-06-12 09:00'), id));
    expect(picture(home.goTo('2027-01-06 09:00'), ids)).toEqual(before);
  });

  test('days of ticks, skips and moves under it hold nothing back for more than one turn', () => {
    const [home, ids] = setUp();
    const before = ids.map((id) => home.task(id).dueDate);
    for (const id of ids) {
      home.goTo('2030-06-12 09:00').step(id, 'skip');
      home.goTo('2030-06-13 09:00').save(id, { dueDate: '2030-06-14' });
      home.goTo('2030-06-14 09:00').tick(id);
    }
    const after = ids.map((id) => home.goTo('2027-01-06 09:00').task(id).dueDate);
    expect(after.toSpliced(1, 1)).toEqual(before.toSpliced(1, 1));
    expect(after[1] <= '2027-01-08').toBe(true);
    ids.forEach(home.tick);
    expect(ids.map((id) => home.section(id))).toEqual(RULES.map(() => 'done'));
  });

  test('set back, it deletes nothing', () => {
    const home = new Home('2027-01-10 09:00');
    const id = home.add('Dishes', { repeat: DAILY });
    home.tick(id);
    home.goTo('2027-01-02 09:00').save(id, { title: 'Pots' });
    expect(standing(home.goTo('2027-01-10 10:00'), id)).toBe('done 2027-01-11');
    expect(home.events()).toHaveLength(1);
  });
});
