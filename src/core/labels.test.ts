import { expect, test } from 'vitest';
import { at, Home, US, weekly } from '../../tests/support/home';
import { momentOf } from './calendar';
import { formatTime, weekdayName } from './date-labels';
import { initialOf } from './people';
import { recapOf } from './recap';
import { rowView } from './row-view';
import { cleanText, fold, shorten } from './text';

const rowOf = (home, id) => rowView(home.task(id), home.household.settings, momentOf(home.now), US);

test.each([
  ['11:59', '11:59 AM'],
  ['12:00', '12:00 PM'],
  ['15:30', '3:30 PM'],
])('on a 12-hour phone, %s is %s', (time, label) => {
  expect(formatTime(time, { ...US, hour24: false })).toBe(label);
});

test('a weekday’s toggle has its letter', () => {
  expect(weekdayName(1, 'weekdayLetter', US)).toBe('M');
});

test('tomorrow morning’s chore is not overdue tonight, and a screen reader hears both names', () => {
  const home = new Home('2027-01-06 22:00');
  const id = home.add('Bins', { dueDate: '2027-01-07', dueTime: '07:00', assignee: 'both' });
  expect(rowOf(home, id)).toMatchObject({
    overdue: false,
    label: 'Bins, Sam and Kai, Tomorrow 07:00',
  });
});

test('the circle of a repeat that is coming up and was never ticked asks nothing', () => {
  const home = new Home();
  expect(rowOf(home, home.add('Mop', { repeat: weekly([6]) })).asks).toBe(false);
});

test('an initial looks past any number of direction marks', () => {
  expect(initialOf('\u200f\u200eדנה')).toBe('ד');
});

test('words stay apart, however many tabs and line breaks were between them', () => {
  expect(cleanText('oat\tmilk\nand\trice')).toBe('oat milk and rice');
});

test('a title that just fits is not shortened', () => {
  expect([shorten('Dishes', 6), shorten('Dishes', 5)]).toEqual(['Dishes', 'Dish…']);
});

test.each([
  ['Mia’s  “big” bag ', 'mia\'s "BIG" bag', true],
  ['Cafe\u0301', 'Café', true],
  ['Wash ❤\ufe0f', 'Wash ❤', true],
  ['We’ll pump', 'Well pump', false],
  ['“Big” shop', 'Big shop', false],
  ['Pha\u0302\u0300n', 'Pha\u0302n', false],
  ['Buy a ro\u0302\u0300', 'Buy a ro\u0302', false],
  ['Cupboards\u0302\u0300', 'Cupboards', false],
])('that %s and %s are one title is %s', (a, b, isSame) => {
  expect(fold(a) === fold(b)).toBe(isSame);
});

test('a tick at midnight is on the bar of the day that it starts, and an empty day keeps its bar', () => {
  const home = new Home('2026-12-30 20:00');
  home.tick(home.add('Bins'));
  home.goTo('2027-01-05 00:00').tick(home.add('Dishes'));
  const { days } = recapOf(home.events(), home.household.settings, at('2027-01-06 18:00'), US, []);
  expect(days.map(({ total }) => total)).toEqual([1, 0, 0, 0, 0, 0, 1, 0]);
});
