import { expect, test } from 'vitest';
import { DAILY, everyDays, Home, monthly, US, weekly } from '../../tests/support/home';
import { suggestedTime } from './calendar';
import { lapsedAmong } from './steps';
import { seriesFor, SUGGESTIONS } from './suggestions';

function withSuggested(home, suggestions) {
  return suggestions.map((title) => {
    const tasks = [{ title, series: seriesFor(title, home.rows(), home.today, US) }];
    return home.task(home.do({ type: 'addTasks', listId: home.listId, tasks }).taskIds[0]);
  });
}

test('dailies start today, and each other chore on the quietest day of the week', () => {
  const home = new Home();
  home.add('Dentist', { dueDate: '2027-01-07' });
  const tasks = withSuggested(home, ['dishes', 'bins', 'plants', 'sheets', 'oven', 'pet']);
  expect(tasks.map(({ dueDate, repeat }) => [dueDate.slice(8), repeat.rule])).toEqual([
    ['06', DAILY],
    ['06', weekly([3], 1, 0)],
    ['08', everyDays(4)],
    ['09', weekly([6], 2, 0)],
    ['10', monthly(10, 3)],
    ['06', DAILY],
  ]);
});

test('all of them together put two or three on each day, dailies aside', () => {
  const tasks = withSuggested(new Home(), Object.keys(SUGGESTIONS));
  const days = ['06', '07', '08', '09', '10', '11', '12'].map(
    (day) => tasks.filter(({ dueDate }) => dueDate === `2027-01-${day}`).length,
  );
  expect(days).toEqual([5 + 3, 2, 2, 2, 2, 2, 2]);
});

test('what has lapsed is daily or weekly, and from before today', () => {
  const home = new Home('2027-01-04 09:00');
  const rules = [DAILY, everyDays(3), weekly([1]), weekly([3]), monthly(4), null];
  rules.forEach((repeat, index) => home.add(`${index}`, { repeat, dueDate: '2027-01-04' }));
  const lapsed = lapsedAmong(home.goTo('2027-01-06 09:00').rows(), home.today);
  expect(lapsed.map(({ title }) => title)).toEqual(['1', '2']);
});

test.each([
  ['2027-01-07', '14:10', '09:00'],
  ['2027-01-06', '07:59', '08:00'],
  ['2027-01-06', '22:00', '23:00'],
  ['2027-01-06', '23:10', '23:59'],
])('the time suggested for %s at %s is %s', (day, time, suggested) => {
  expect(suggestedTime(day, { day: '2027-01-06', time })).toBe(suggested);
});
