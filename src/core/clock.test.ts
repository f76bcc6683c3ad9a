import { describe, expect, test } from 'vitest';
import { at, everyDays, Home, US, weekly } from '../../tests/support/home';
import { moveTo } from '../../tests/support/zone';
import { recapOf } from './recap';

const WEDNESDAY = '2027-01-06 10:00';
const A_DAY_AHEAD = '2027-01-07 09:00';

function homeWithMop(weekday) {
  const home = new Home();
  return [home, home.add('Mop', { repeat: weekly([weekday]), assignee: 'B' })];
}

describe('once a clock that was ahead is corrected', () => {
  test.each([
    ['on its day', { repeat: weekly([3]) }, '2027-01-13'],
    ['early', { repeat: weekly([6]) }, '2027-01-16'],
    ['early, for a count of days', { repeat: everyDays(3), dueDate: '2027-01-09' }, '2027-01-09'],
  ])('a chore that was ticked %s, before it went wrong, is still done', (_name, fields, next) => {
    const home = new Home();
    const id = home.add('Mop', fields);
    home.tick(id);
    home.goTo(A_DAY_AHEAD).step(id, 'skipNext');
    expect([home.goTo(WEDNESDAY).section(id), home.task(id).dueDate]).toEqual(['done', next]);
  });

  test('a chore whose rule changed since its tick is still done', () => {
    const [home, id] = homeWithMop(3);
    home.tick(id);
    home.goTo(A_DAY_AHEAD).save(id, { rule: weekly([3, 6]) });
    expect(home.goTo(WEDNESDAY).section(id)).toBe('done');
  });

  test('a move that was made before it went wrong still holds', () => {
    const [home, id] = homeWithMop(4);
    home.edit(id, { dueDate: '2027-01-20' });
    home.goTo('2030-01-06 09:00').tick(id);
    expect(home.goTo(WEDNESDAY).task(id)).toMatchObject({ dueDate: '2027-01-20', tick: null });
  });

  test.each([
    ['to an earlier day', ['2027-01-08']],
    ['and moved back', ['2027-01-08', '2027-01-09']],
  ])('a time that was moved %s under it keeps its date and cover', (_name, dates) => {
    const [home, id] = homeWithMop(6);
    home.goTo(A_DAY_AHEAD);
    for (const dueDate of dates) home.edit(id, { dueDate, assignee: 'A' });
    expect(home.goTo(WEDNESDAY).task(id)).toMatchObject({ dueDate: dates.at(-1), assignee: 'A' });
  });
});

test('just after the clocks go forward, the recap’s bars have no day missing', () => {
  moveTo('America/New_York');
  const home = new Home('2027-03-07 23:45');
  home.tick(home.add('Bins'));
  const { days } = recapOf(home.events(), home.household.settings, at('2027-03-15 00:30'), US, []);
  expect(days.map(({ total }) => total)).toEqual([1, 0, 0, 0, 0, 0, 0, 0, 0]);
});
