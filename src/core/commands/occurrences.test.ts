import { expect, test } from 'vitest';
import { DAILY, Home, weekly } from '../../../tests/support/home';

test('one skip passes every time that was missed', () => {
  const home = new Home();
  const id = home.add('Mop', { repeat: weekly([3]) });
  home.goTo('2027-01-22 09:00').step(id, 'skip');
  expect(home.task(id).dueDate).toBe('2027-01-27');
});

test('a holiday leaves one-offs alone', () => {
  const home = new Home();
  const taskIds = [home.add('Call', { dueDate: '2027-01-07' })];
  expect(home.do({ type: 'skip', taskIds, through: '2027-01-12', isAway: true }).writes).toEqual(
    [],
  );
});

test('the switch that moves later times does nothing without a new date', () => {
  const home = new Home();
  const id = home.add('Mop', { repeat: weekly([6]) });
  expect(home.save(id, { movesLater: true })).toEqual({ writes: [], taskIds: [] });
});

test('an open repeat that ends is an open one-off, for the same day', () => {
  const home = new Home();
  const id = home.add('Dishes', { repeat: DAILY });
  home.save(id, { rule: null });
  expect(home.task(id)).toMatchObject({ repeat: null, tick: null, dueDate: '2027-01-06' });
});
