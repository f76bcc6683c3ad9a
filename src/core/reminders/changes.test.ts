import { describe, expect, test } from 'vitest';
import { at, DAILY, Home, US } from '../../../tests/support/home';
import { changesAfterPress } from './after-press';
import { reminderChanges } from './reconcile';
import { fireTime } from './reminder';
import { partsOf } from './summed';

const reminded = (dueTime, fields) => ({ dueTime, reminderOffsetMin: 0, ...fields });
const TODAY = { dueDate: '2027-01-06' };
const TOMORROW = { dueDate: '2027-01-07' };
const NO_CHANGES = { cancel: [], schedule: [] };

const addMany = (home, count, fields) => Array.from({ length: count }, () => home.add('x', fields));
const heldAs = (state, reminders) => reminders.map((reminder) => ({ ...reminder, state }));
const changesFor = (home, held) => reminderChanges(home.household, held, home.now, US);

describe('what the system holds', () => {
  test('is set again where it is stale', () => {
    const home = new Home();
    home.add('Call', reminded('18:00', TODAY));
    const plan = home.plan();
    expect(changesFor(home, heldAs('stale', plan))).toEqual({
      cancel: [plan[0].id],
      schedule: plan,
    });
  });

  test('is neither cancelled nor set again in the very moment that it fires', () => {
    const home = new Home();
    home.add('Call', reminded('18:00', TODAY));
    const held = heldAs('pending', home.plan());
    expect(changesFor(home.goTo('2027-01-06 18:00'), held)).toEqual(NO_CHANGES);
    expect(changesFor(home, [])).toEqual(NO_CHANGES);
  });

  test('stays in the shade though the clock is set back, and goes with its reminder', () => {
    const home = new Home();
    const id = home.add('Call', reminded('18:00', TODAY));
    const held = heldAs('shown', home.plan());
    home.edit(id, { dueTime: '08:00' });
    expect(changesFor(home, held)).toEqual(NO_CHANGES);
    home.edit(id, { reminderOffsetMin: null });
    expect(changesFor(home, held).cancel).toEqual([held[0].id]);
  });

  test('is set again where a summed reminder has a new part that its words do not show', () => {
    const home = new Home();
    const last = addMany(home, 60, reminded('09:00', TOMORROW)).at(-1);
    const held = heldAs('pending', home.plan());
    home.edit(last, { title: 'Rent' });
    const [summed] = changesFor(home, held).schedule;
    expect(partsOf(summed).at(-1).title).toBe('Rent');
  });
});

describe('the plan', () => {
  test('has a snooze until the moment that it fires, and the next day’s reminder once', () => {
    const home = new Home();
    const taskId = home.add('Pills', reminded('09:00', { repeat: DAILY }));
    home.do({ type: 'snooze', taskId, day: home.today });
    const times = (count) =>
      home
        .plan()
        .map(({ fireAt }) => fireAt)
        .slice(0, count);
    expect(times(3)).toEqual(['06 10:00', '07 09:00', '08 09:00'].map((t) => at(`2027-01-${t}`)));
    home.goTo('2027-01-06 10:00');
    expect(times(1)).toEqual([at('2027-01-07 09:00')]);
  });

  test('says the list and the time of a chore that is nobody’s', () => {
    const home = new Home();
    home.add('Call', reminded('18:00', TODAY));
    expect(home.plan()[0].body).toBe('Chores · Today 18:00');
  });

  test('keeps a slot for the closing notice where a repeat shares its minute with a one-off', () => {
    const home = new Home();
    home.add('Call', reminded('18:00', TODAY));
    home.add('Dishes', reminded('18:00', { repeat: DAILY }));
    home.add('Rent', reminded('09:00', TOMORROW));
    expect(home.plan()).toHaveLength(50);
  });

  test('keeps to 50, with every chore in it, where two minutes are crowded', () => {
    const home = new Home();
    home.add('Call', reminded('18:00', TODAY));
    const ids = ['09:00', '10:00'].flatMap((time) => addMany(home, 30, reminded(time, TOMORROW)));
    const plan = home.plan();
    expect(plan).toHaveLength(50);
    const planned = plan.slice(1).flatMap(partsOf);
    expect(planned.map(({ occurrence }) => occurrence.taskId)).toEqual(ids);
  });

  test('has the chores of one minute in the order added, however they were loaded', () => {
    const home = new Home();
    const ids = addMany(home, 3, reminded('18:00', TODAY));
    home.do(home.do({ type: 'deleteTasks', taskIds: [ids[0]] }).undo);
    expect(home.plan().map(({ occurrence }) => occurrence.taskId)).toEqual(ids);
  });
});

test.each([
  { dueTime: null, reminderOffsetMin: 0 },
  { dueTime: '18:00', reminderOffsetMin: null },
])('%j never fires', (chore) => expect(fireTime(chore, '2027-01-06')).toBeNull());

describe('a press on the iOS widget', () => {
  function press(home, id, held) {
    const wording = { ...home.household.settings, listTitle: 'Chores', locale: US };
    return changesAfterPress(id, home.rows(), held, home.now, wording);
  }

  test('gives its chore as many reminders as it had, and leaves the others alone', () => {
    const home = new Home();
    const dishes = home.add('Dishes', reminded('18:00', { repeat: DAILY }));
    home.add('Cat', reminded('19:00', { repeat: DAILY }));
    const held = heldAs('pending', home.plan().slice(0, 5));
    home.tick(dishes);
    expect(press(home, dishes, held)).toMatchObject({
      cancel: [`${dishes}@2027-01-06`],
      schedule: [{ id: `${dishes}@2027-01-09` }],
    });
  });

  test('changes nothing for a chore with no reminder, or one that the widget does not hold', () => {
    const home = new Home();
    home.add('Dishes', reminded('18:00', { repeat: DAILY }));
    const held = heldAs('pending', home.plan());
    for (const id of [home.add('milk'), 'gone']) expect(press(home, id, held)).toEqual(NO_CHANGES);
  });

  describe('with all 64 slots taken', () => {
    /** Unticks a chore that is due at `time`, among 63 at 09:00, one at 10:00 and a notice. */
    function untickedAt(time, hasNotice = false) {
      const home = new Home();
      const held = Array.from({ length: 64 }, (_, index) => {
        const id = home.add('x', reminded(index === 63 ? '10:00' : '09:00', TOMORROW));
        const [reminder] = home.plan();
        home.do({ type: 'deleteTasks', taskIds: [id] });
        return hasNotice && index === 63 ? { ...reminder, occurrence: null } : reminder;
      });
      return press(home, home.add('Rent', reminded(time, TOMORROW)), heldAs('pending', held));
    }

    test('joins the reminder of its own minute', () => {
      const { cancel, schedule } = untickedAt('10:00');
      expect(cancel).toHaveLength(1);
      expect(schedule).toMatchObject([{ fireAt: at('2027-01-07 10:00'), body: 'Rent · x' }]);
    });

    test('displaces neither another minute’s reminder nor the closing notice', () => {
      expect(untickedAt('11:00')).toEqual(NO_CHANGES);
      expect(untickedAt('10:00', true)).toEqual(NO_CHANGES);
    });
  });
});
