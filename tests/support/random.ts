import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { plusDays } from '../../src/core/calendar';
import { DAILY, everyDays, monthly, weekly } from './home';

const VERBS = ['Clean', 'Fix', 'Buy', 'Sort out', 'Wash', 'Ring about', 'Put away', 'Order'];
const THINGS = [
  'the fridge',
  'light bulbs',
  'the garden gate',
  'towels',
  'the recycling',
  'dog food',
  'the shelves in the spare room',
];

/** Seeded choices of the things that households have. */
export function chance(seed) {
  const generator = xoroshiro128plus(seed);
  const int = (min, max) => uniformInt(generator, min, max);
  const oneIn = (count) => int(1, count) === 1;
  const pick = (items) => items[int(0, items.length - 1)];
  const weekdays = () => [...new Set([int(0, 6), int(0, 6)])].sort();
  const repeat = () =>
    pick([
      DAILY,
      DAILY,
      everyDays(int(2, 9)),
      weekly(weekdays()),
      weekly(weekdays(), int(2, 4), int(0, 1)),
      monthly(int(1, 31), int(1, 3)),
    ]);
  return {
    int,
    oneIn,
    pick,
    repeat,
    title: () => `${pick(VERBS)} ${pick(THINGS)}`,
    /** Fields for a task. One in `repeats` repeats. */
    fields: (today, repeats = 2) => ({
      assignee: pick(['none', 'A', 'B', 'both']),
      dueDate: oneIn(2) ? plusDays(today, int(-5, 25)) : null,
      dueTime: oneIn(2)
        ? `${String(int(0, 23)).padStart(2, '0')}:${pick(['00', '15', '30'])}`
        : null,
      reminderOffsetMin: oneIn(2) ? pick([0, 10, 30, 60]) : null,
      repeat: oneIn(repeats) ? repeat() : null,
      takeTurns: oneIn(2),
    }),
  };
}
