import { describe, expect, test } from 'vitest';
import { at, DAILY, Home, monthly, weekly } from '../../tests/support/home';
import { household } from '../../tests/support/household';

const namesOf = (home, id) => home.steps(id).map(({ name }) => name);

test.each([
  ['an undated one-off', {}, ['tomorrow']],
  ['a one-off due tomorrow', { dueDate: '2027-01-07' }, []],
  ['an overdue one-off', { dueDate: '2027-01-05' }, ['tomorrow', 'doneYesterday']],
  ['a repeat due today', { repeat: weekly([3]) }, ['tomorrow', 'skip']],
  [
    'a missed repeat',
    { repeat: monthly(1), dueDate: '2027-01-01' },
    ['tomorrow', 'skip', 'doneYesterday'],
  ],
  ['a repeat that is coming up', { repeat: weekly([5]) }, ['doneEarly', 'skip']],
])('the steps for %s', (_name, fields, names) => {
  const home = new Home();
  expect(namesOf(home, home.add('Chore', fields))).toEqual(names);
});

test('the steps for what is ticked', () => {
  const home = new Home();
  const ids = [
    home.add('Once', { dueDate: '2027-01-01' }),
    home.add('Mop', { repeat: weekly([3]) }),
  ];
  ids.forEach(home.tick);
  expect(ids.map((id) => namesOf(home, id))).toEqual([[], ['skipNext']]);
  expect(namesOf(home.goTo('2027-01-07 09:00'), ids[1])).toEqual([
    'doneEarly',
    'untick',
    'skipNext',
  ]);
  home.step(ids[1], 'untick');
  expect(home.task(ids[1])).toMatchObject({ tick: null, dueDate: '2027-01-06' });
});

test('Done yesterday dates a one-off’s event yesterday', () => {
  const home = new Home();
  home.step(home.add('Call', { dueDate: '2027-01-04' }), 'doneYesterday');
  expect(home.events()).toMatchObject([{ completedAt: at('2027-01-05 23:59'), repeats: false }]);
});

test('a skip moves on once, with no credit or reminder, and can be undone', () => {
  const home = new Home('2027-01-04 09:00');
  const id = home.add('Bins', { repeat: weekly([1], 2), dueTime: '18:00', reminderOffsetMin: 0 });
  const { command } = home.steps(id).at(-1);
  const { undo } = home.do(command);
  expect(home.do(command).writes).toEqual([]);
  expect([home.events(), home.plan()[0].fireAt]).toEqual([[], at('2027-01-18 18:00')]);
  home.do(undo);
  expect(home.plan()[0].fireAt).toBe(at('2027-01-04 18:00'));
});

test('case 35: skipping Friday’s on Monday leaves Monday’s', () => {
  const home = new Home('2027-01-08 09:00');
  const id = home.add('Lunch', { repeat: weekly([1, 2, 3, 4, 5]) });
  home.goTo('2027-01-11 09:00').step(id, 'skip');
  expect([home.section(id), home.task(id).dueDate]).toEqual(['toDo', '2027-01-11']);
});

describe('away', () => {
  const dates = (home) => Object.values(home.id).map((id) => home.task(id).dueDate);
  const leave = (home, through) =>
    home.do({ type: 'skip', taskIds: Object.values(home.id), through, isAway: true });

  test('repeats neither remind nor pile up, and keep their rhythm and turn', () => {
    const home = household();
    leave(home, '2027-01-19');
    expect(home.plan()[0].fireAt).toBe(at('2027-01-20 07:30'));
    home.goTo('2027-01-20 09:00');
    expect(home.rows().filter(({ dueDate }) => dueDate && dueDate < home.today)).toEqual([]);
    expect(home.task(home.id['Bins out']).dueDate).toBe('2027-01-26');
    expect(home.task(home.id['Wash up'])).toMatchObject({ assignee: 'A', dueDate: '2027-01-20' });
    expect(home.do({ type: 'comeBack' }).writes).toEqual([]);
  });

  test('coming back at once puts all as it was, also after the stay was made longer', () => {
    const home = household();
    home.tick(home.id['Wash up']);
    const before = dates(home);
    leave(home, '2027-01-19');
    leave(home, '2027-02-19');
    home.do({ type: 'comeBack' });
    expect(dates(home)).toEqual(before);
    expect(home.do({ type: 'comeBack' }).writes).toEqual([]);
  });

  test('coming back early brings each on its next day, but for one that was given a date', () => {
    const home = new Home();
    const ids = [DAILY, weekly([4]), weekly([4]), DAILY].map((repeat) =>
      home.add('Chore', { repeat }),
    );
    home.do({ type: 'skip', taskIds: ids, through: '2027-01-25', isAway: true });
    home.goTo('2027-01-10 09:00').save(ids[2], { dueDate: '2027-01-27' });
    home.tick(ids[3]);
    home.do({ type: 'comeBack' });
    expect(ids.map((id) => home.task(id).dueDate.slice(8))).toEqual(['10', '14', '27', '11']);
  });

  test('a plain skip is not a rest', () => {
    const home = new Home();
    home.step(home.add('Chore', { repeat: DAILY }), 'skip');
    expect(home.do({ type: 'comeBack' }).writes).toEqual([]);
  });
});
