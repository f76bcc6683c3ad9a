import { expect, test } from 'vitest';
import { Home, US } from '../../tests/support/home';
import { momentOf } from './calendar';
import { dueLabel, weekdaysInOrder } from './date-labels';
import { initialOf } from './people';
import { rowView } from './row-view';
import { cleanText, shorten, textProblem } from './text';

test.each([
  ['sam', 'S'],
  ['👩‍🌾 Jo', '👩‍🌾'],
  ['e\u0301lise', 'É'],
  ['ßa', 'ß'],
  ['🇳🇿 Ana', '🇳🇿'],
  ['\u200fדנה', 'ד'],
])('the initial of %s is %s', (name, initial) => expect(initialOf(name)).toBe(initial));

test.each([
  ['\ufeff  milk\u00a0', 'milk'],
  ['oat\tmilk\u0000', 'oat milk'],
  ['\u202egpj.exe', 'gpj.exe'],
  ['\u200d\u3164', ''],
  ['👨‍👩‍👧 <b>007</b> tomorrow', '👨‍👩‍👧 <b>007</b> tomorrow'],
])('cleans %j', (typed, stored) => expect(cleanText(typed)).toBe(stored));

test('lengths count graphemes', () => {
  expect(textProblem('Name', '👩‍🌾'.repeat(20))).toBeNull();
  expect(textProblem('Name', '👩‍🌾'.repeat(21))).toBe('longName');
  expect(textProblem('TaskTitle', `a${'\u0301'.repeat(10_000)}`)).toBe('longTaskTitle');
  expect(shorten('👩‍🌾'.repeat(4), 12)).toBe('👩‍🌾👩‍🌾…');
});

test('dates and times follow the phone', () => {
  const uk = { tag: 'en-GB', hour24: true, firstWeekday: 1 };
  const label = (day, time, locale) => dueLabel(day, time, '2027-01-06', locale);
  expect(label('2027-01-06', '15:00', US)).toBe('Today 15:00');
  expect(label('2027-01-07', '00:05', { ...US, hour24: false })).toBe('Tomorrow 12:05 AM');
  expect(label('2027-01-14', null, US)).toBe('Thu, Jan 14');
  expect(label('2028-03-01', null, uk)).toBe('1 Mar 2028');
  expect(weekdaysInOrder(uk)).toEqual([1, 2, 3, 4, 5, 6, 0]);
});

test('a date turns red the next day, a time once it has passed, and a done task never', () => {
  const home = new Home();
  const dated = home.add('dated', { dueDate: '2027-01-06' });
  const timed = home.add('timed', { dueDate: '2027-01-06', dueTime: '18:00' });
  const done = home.add('done', { dueDate: '2027-01-01' });
  home.tick(done);
  const overdueAt = (time) =>
    [dated, timed, done].map(
      (id) =>
        rowView(home.goTo(time).task(id), home.household.settings, momentOf(home.now), US).overdue,
    );
  expect(overdueAt('2027-01-06 18:00')).toEqual([false, false, false]);
  expect(overdueAt('2027-01-06 18:01')).toEqual([false, true, false]);
  expect(overdueAt('2027-01-07 00:00')).toEqual([true, true, false]);
});
