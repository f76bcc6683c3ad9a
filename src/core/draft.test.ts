import { describe, expect, test } from 'vitest';
import { DAILY, everyDays, Home, monthly, US, weekly } from '../../tests/support/home';
import { drafted, startsRule } from './draft';
import { startDrafting, withChange, withKind } from './drafting';
import { shownAs } from './sections';

function homeWith(fields) {
  const home = new Home();
  return [home, home.add('Chore', fields)];
}

describe('saving the editor', () => {
  test('with a new title keeps a one-off’s date, and a repeat’s cover', () => {
    const [home, call] = homeWith({ dueDate: '2027-01-09' });
    const mop = home.add('Mop', { repeat: weekly([6]), assignee: 'B' });
    home.edit(mop, { assignee: 'A' });
    home.save(call, { title: 'Ring' });
    home.save(mop, { title: 'Sweep', whose: 'B' });
    expect(home.rows()).toMatchObject([
      { title: 'Ring', dueDate: '2027-01-09' },
      { title: 'Sweep', assignee: 'A', dueDate: '2027-01-09' },
    ]);
  });

  test('with the date that a ticked one-off already has leaves it ticked', () => {
    const [home, id] = homeWith({ dueDate: '2027-01-09' });
    home.tick(id);
    expect(home.save(id, { dueDate: '2027-01-09' }).writes).toEqual([]);
  });

  test('with another day of the month moves the rent', () => {
    const [home, id] = homeWith({ repeat: monthly(10) });
    home.save(id, { rule: monthly(20) });
    expect(home.task(id)).toMatchObject({ dueDate: '2027-01-20', repeat: { rule: monthly(20) } });
  });

  test('with the same weekdays, chosen in another order, keeps a time that was moved', () => {
    const [home, id] = homeWith({ repeat: weekly([1, 4]) });
    home.edit(id, { dueDate: '2027-01-09' });
    expect(home.save(id, { rule: weekly([4, 1]) }).writes).toEqual([]);
  });

  test('with a new rule and a date starts the rule from that date', () => {
    const [home, id] = homeWith({ repeat: weekly([4]) });
    home.save(id, { rule: weekly([1], 2), dueDate: '2027-01-17' });
    expect(home.task(id).dueDate).toBe('2027-01-18');
    home.tick(id);
    expect(home.task(id).dueDate).toBe('2027-02-01');
  });

  test('with Take turns alone starts the turns', () => {
    const [home, id] = homeWith({ repeat: DAILY, assignee: 'A' });
    home.save(id, { takeTurns: true });
    home.tick(id);
    expect(home.task(id).assignee).toBe('B');
  });

  test('with a new interval leaves the next time of a ticked weekly where it is', () => {
    const [home, id] = homeWith({ repeat: weekly([3], 2) });
    home.tick(id);
    home.save(id, { rule: weekly([3], 3) });
    expect([home.section(id), home.task(id).dueDate]).toEqual(['done', '2027-01-20']);
    expect(shownAs(home.task(id), home.today).dueDate).toBe('2027-01-06');
  });

  test('with a new count of days leaves a time that is ahead where it is', () => {
    const [home, id] = homeWith({ repeat: everyDays(3), dueDate: '2027-01-08' });
    home.save(id, { rule: everyDays(5) });
    expect(home.task(id).dueDate).toBe('2027-01-08');
  });

  test('with no repeat leaves an open chore open, and a ticked one with its credit', () => {
    const [home, open] = homeWith({ repeat: DAILY });
    const ticked = home.add('Mop', { repeat: DAILY });
    home.tick(ticked);
    [open, ticked].forEach((id) => home.save(id, { rule: null }));
    expect([open, ticked].map(home.section)).toEqual(['toDo', 'done']);
    home.untick(ticked);
    expect(home.events()).toEqual([]);
  });

  test('takes "a day before" off a chore that is done on Sunday and again on Monday', () => {
    const [home, id] = homeWith({ repeat: weekly([1]), dueTime: '18:00', reminderOffsetMin: 1440 });
    home.save(id, { rule: weekly([0, 1]) });
    expect(home.task(id).reminderOffsetMin).toBe(0);
  });
});

test.each([
  ['weekly', weekly([]), 'noWeekdays'],
  ['weekly', weekly([1], 53), 'badRepeat'],
])('a new task is refused with a %s rule of %j', (_kind, rule, refusal) => {
  const home = new Home();
  const tasks = [{ title: 'milk' }, { title: 'Mop', series: { rule } }];
  const decision = home.do({ type: 'addTasks', listId: home.listId, tasks });
  expect(decision).toMatchObject({ writes: [], refusal });
});

describe('an hour’s snooze', () => {
  test.each([
    ['lasts through a new rule that keeps today', [{ rule: weekly([3]) }], true],
    ['ends with a new rule that does not', [{ rule: weekly([4]) }, { rule: DAILY }], false],
    ['ends with a new time', [{ dueTime: '08:30' }], false],
    ['ends with its reminder', [{ reminderOffsetMin: null }, { reminderOffsetMin: 0 }], false],
  ])('%s', (_name, drafts, fires) => {
    const [home, taskId] = homeWith({ repeat: DAILY, dueTime: '08:00', reminderOffsetMin: 0 });
    home.do({ type: 'snooze', taskId, day: home.today });
    drafts.forEach((draft) => home.save(taskId, draft));
    expect(home.plan()[0].id === `${taskId}@2027-01-06`).toBe(fires);
  });
});

describe('while the editor is open', () => {
  test.each([
    ['a one-off that stays one', {}, {}, false],
    ['a one-off that becomes a repeat', {}, { rule: DAILY }, true],
    ['a repeat that keeps its rule', { repeat: DAILY }, {}, false],
    ['a repeat with a new rule', { repeat: DAILY }, { rule: weekly([1]) }, true],
  ])('that the date of %s starts a rule is known', (_name, fields, draft, starts) => {
    const [home, id] = homeWith(fields);
    expect(startsRule(draft, home.task(id))).toBe(starts);
  });

  test('a rule with no weekdays yet does not hide the other changes', () => {
    const [home, id] = homeWith({ repeat: DAILY });
    expect(drafted(home.task(id), { title: 'Mop', rule: weekly([]) }, home.today)).toMatchObject({
      title: 'Mop',
      repeat: { rule: DAILY },
    });
  });

  test.each([
    ['Weekly', {}, 'weekly', { kind: 'weekly', every: 1, weekdays: [], weekStart: 0 }],
    ['Never', { repeat: DAILY }, null, null],
  ])('a date that is picked after %s leaves that choice alone', (_name, fields, kind, rule) => {
    const [home, id] = homeWith(fields);
    const task = home.task(id);
    const chosen = withKind(startDrafting(task), kind, task, home.today, US);
    expect(withChange(chosen, { dueDate: '2027-01-20' }).draft.rule).toEqual(rule);
  });

  test('the rent keeps its day of the month when this time is moved', () => {
    const [home, id] = homeWith({ repeat: monthly(10) });
    const stepped = withChange(startDrafting(home.task(id)), { rule: monthly(10, 2) });
    expect(withChange(stepped, { dueDate: '2027-01-20' }).draft.rule).toEqual(monthly(10, 2));
  });

  test('Weekly has its days again after a look at Daily', () => {
    const [home, id] = homeWith({ repeat: weekly([1, 4]) });
    const task = home.task(id);
    const choose = (drafting, kind) => withKind(drafting, kind, task, home.today, US);
    const { draft } = ['daily', 'weekly'].reduce(choose, startDrafting(task));
    expect(draft.rule).toEqual(weekly([1, 4]));
  });
});
