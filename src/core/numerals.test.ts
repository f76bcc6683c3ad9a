import { expect, test } from 'vitest';
import { wholeNumber } from './numerals';

test.each([
  ['3', 3],
  [' 12 ', 12],
  ['٣', 3],
  ['\u200f۱۰', 10],
  ['２９', 29],
  ['९', 9],
  ['𝟡𝟘', 90],
  ['', NaN],
  ['1.5', NaN],
  ['1 2', NaN],
  ['-1', NaN],
])('case 41: %j is %d', (typed, number) => expect(wholeNumber(typed)).toBe(number));
