import { expect, test } from 'vitest';
import { readDueLabel } from './due-label';

test.each([
  ['今日 午後7:30', '19:30'],
  ['今日 午後0:30', '12:30'],
  ['今日 午前0:05', '00:05'],
  ['今日9:00', '09:00'],
])('on a Japanese phone, %s is %s', (label, dueTime) => {
  expect(readDueLabel(label, '2027-01-06', 'ja-JP')).toEqual({ dueDate: '2027-01-06', dueTime });
});
