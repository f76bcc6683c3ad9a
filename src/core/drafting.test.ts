import { expect, test } from 'vitest';
import { DAILY, Home, monthly, US, weekly } from '../../tests/support/home';
import { drafted } from './draft';
import { startDrafting, withChange, withKind } from './drafting';

/** Touches the editor's controls in turn: a string or null is a kind of repeat. */
function editing(fields, ...touches) {
  const home = new Home();
  const task = home.task(home.add('Chore', fields));
  const drafting = touches.reduce(
    (before, touch) =>
      touch === null || typeof touch === 'string'
        ? withKind(before, touch, task, home.today, US)
        : withChange(before, touch),
    startDrafting(task),
  );
  return { ...drafting, task, result: drafted(task, drafting.draft, home.today) };
}

test.each([
  [{}, null],
  [{ repeat: DAILY }, 'daily'],
  [{ repeat: weekly([1], 12) }, 'weekly'],
  [{ repeat: monthly(1, 11) }, 'monthly'],
  [{ repeat: monthly(1, 12) }, 'yearly'],
])('%j opens as %s, and untouched saves as it is', (fields, kind) => {
  const { task, result, ...drafting } = editing(fields);
  expect([drafting.kind, result]).toEqual([kind, task]);
});

test.each([
  ['today’s', {}, ['monthly'], monthly(6), '2027-01-06'],
  [
    'today’s, if the date has passed',
    { dueDate: '2027-01-02' },
    ['monthly'],
    monthly(6),
    '2027-01-06',
  ],
  ['the task’s', { dueDate: '2027-09-14' }, ['yearly'], monthly(14, 12), '2027-09-14'],
  ['a date chosen before', {}, [{ dueDate: '2027-02-01' }, 'monthly'], monthly(1), '2027-02-01'],
  [
    'a date chosen after',
    {},
    ['monthly', { rule: monthly(6, 3) }, { title: 'a' }, { dueDate: '2027-03-20' }],
    monthly(20, 3),
    '2027-03-20',
  ],
  [
    'what was typed',
    {},
    ['monthly', { rule: monthly(31) }, { dueDate: '2027-04-30' }],
    monthly(31),
    '2027-04-30',
  ],
  [
    'its own, once saved',
    { repeat: monthly(20) },
    ['daily', 'monthly', { dueDate: '2027-01-22' }],
    monthly(20),
    '2027-01-22',
  ],
])('a monthly rule’s day is %s', (_name, fields, touches, rule, dueDate) => {
  expect(editing(fields, ...touches).result).toMatchObject({ dueDate, repeat: { rule } });
});

test('switching the kind and back changes nothing', () => {
  const fields = { repeat: weekly([2], 2), dueDate: '2027-01-19' };
  const { task, result } = editing(fields, 'daily', null, 'yearly', 'weekly');
  expect(result).toEqual(task);
});

test('a new weekly rule has the phone’s week, and changes nothing until it has a weekday', () => {
  const { draft, task, result } = editing({ repeat: DAILY }, 'weekly');
  expect([draft.rule, result]).toEqual([weekly([], 1, US.firstWeekday), task]);
  expect(
    editing({}, 'weekly', { rule: weekly([5]) }, { dueDate: '2027-01-09' }).result.dueDate,
  ).toBe('2027-01-15');
  expect(editing({}, 'daily').result.repeat.rule).toEqual(DAILY);
});
