import { describe, expect, test } from 'vitest';
import { at, DAILY, everyDays, Home, monthly, US, weekly } from '../../../tests/support/home';
import { chance } from '../../../tests/support/random';
import { changesAfterPress } from './after-press';
import { reminderChanges } from './reconcile';
import { countOf, partsOf } from './summed';

const reminded = (dueTime, fields) => ({ dueTime, reminderOffsetMin: 0, ...fields });
const TOMORROW = { dueDate: '2027-01-07' };
const addMany = (home, count, fields) =>
  Array.from({ length: count }, (_, index) => home.add(`Chore ${index + 1}`, fields));

describe('the plan', () => {
  test('case 42: five dailies leave the rent its slot, and the app is asked for when they end', () => {
    const home = new Home();
    for (const hour of [10, 11, 12, 13, 14]) {
      home.add('Daily', reminded(`${hour}:00`, { repeat: DAILY }));
    }
    home.add('Rent', reminded('09:00', { repeat: monthly(20), dueDate: '2027-01-20' }));
    const plan = home.plan();
    expect(plan).toHaveLength(50);
    expect(plan.slice(-3)).toMatchObject([
      { title: 'Daily', fireAt: at('2027-01-15 12:00') },
      { id: 'open-app', fireAt: at('2027-01-15 13:00') },
      { title: 'Rent', fireAt: at('2027-01-20 09:00') },
    ]);
  });

  test('sums those of one minute that do not fit, and keeps a slot for a later one', () => {
    const home = new Home();
    addMany(home, 60, reminded('09:00', TOMORROW));
    home.add('Rent', reminded('09:00', { dueDate: '2027-01-20' }));
    const plan = home.plan();
    expect(plan).toHaveLength(50);
    expect(plan.slice(-3)).toMatchObject([
      { title: 'Chore 48' },
      {
        title: 'Reminders for 12 chores',
        body: 'Chore 49 · Chore 50 · Chore 51 · Chore 52 · Chore 53 · +7 more',
        fireAt: at('2027-01-07 09:00'),
      },
      { title: 'Rent' },
    ]);
  });

  test('ends on a whole minute, so that no chore of it goes without', () => {
    const home = new Home();
    addMany(home, 5, reminded('18:00', { repeat: DAILY }));
    expect(home.plan().slice(-2)).toMatchObject([
      { title: 'Reminders for 2 chores', fireAt: at('2027-01-15 18:00') },
      { id: 'open-app', fireAt: at('2027-01-16 18:00') },
    ]);
  });

  test('keeps a summed reminder small, however many it stands for', () => {
    const home = new Home();
    addMany(home, 1000, reminded('09:00', TOMORROW));
    const summed = home.plan().at(-1);
    expect(summed.title).toBe('Reminders for 951 chores');
    expect(JSON.stringify(summed).length).toBeLessThan(8000);
  });

  test('leaves a summed reminder in the shade until the last of its chores is done', () => {
    const home = new Home();
    const [first, last] = addMany(home, 51, reminded('09:00', TOMORROW)).slice(-2);
    const held = [{ ...home.plan().at(-1), state: 'shown' }];
    const cancelled = () => reminderChanges(home.household, held, home.now, US).cancel;
    home.goTo('2027-01-07 09:05').tick(first);
    expect(cancelled()).toEqual([]);
    home.tick(last);
    expect(cancelled()).toEqual([held[0].id]);
  });
});

describe('a press on the iOS widget', () => {
  /** What iOS holds with the app closed, and presses that change it. */
  function closed(home) {
    const held = new Map(home.plan().map((one) => [one.id, { ...one, state: 'pending' }]));
    const pending = () =>
      [...held.values()]
        .filter(({ state }) => state === 'pending')
        .sort((a, b) => a.fireAt - b.fireAt);
    const press = (id, done) => {
      for (const one of held.values()) if (one.fireAt <= home.now) one.state = 'shown';
      home[done ? 'tick' : 'untick'](id);
      const wording = { ...home.household.settings, listTitle: 'Chores', locale: US };
      const changes = changesAfterPress(id, home.rows(), [...held.values()], home.now, wording);
      changes.cancel.forEach((ended) => held.delete(ended));
      changes.schedule.forEach((one) => held.set(one.id, { ...one, state: 'pending' }));
    };
    return { held, pending, press };
  }

  test('takes its chore out of a summed reminder, down to a plain one and then none', () => {
    const home = new Home();
    const [a, b, c] = addMany(home, 52, reminded('09:00', TOMORROW)).slice(-3);
    const { pending, press } = closed(home);
    press(a, true);
    expect(pending().at(-1)).toMatchObject({
      title: 'Reminders for 2 chores',
      body: 'Chore 51 · Chore 52',
    });
    press(b, true);
    expect(pending().at(-1)).toMatchObject({ title: 'Chore 52', occurrence: { taskId: c } });
    press(c, true);
    expect(pending()).toHaveLength(49);
    press(a, false);
    expect(pending().at(-1)).toMatchObject({ title: 'Chore 50', occurrence: { taskId: a } });
  });

  test('clears a summed reminder from the shade with the last of its chores', () => {
    const home = new Home();
    const [a, b] = addMany(home, 51, reminded('09:00', TOMORROW)).slice(-2);
    const { held, press } = closed(home);
    home.goTo('2027-01-07 09:05');
    press(a, true);
    expect(held.size).toBe(50);
    press(b, true);
    expect(held.size).toBe(49);
  });

  test('never passes 64: at the limit a reminder joins others of its minute, and the rent stays', () => {
    const home = new Home();
    const dailies = addMany(home, 70, reminded('18:00', { repeat: DAILY }));
    home.add('Rent', reminded('09:00', { dueDate: '2027-01-20' }));
    const { pending, press } = closed(home);
    for (const id of dailies.reverse()) {
      press(id, true);
      expect(pending().length).toBeLessThanOrEqual(64);
    }
    const countAt = (time) =>
      pending()
        .filter(({ fireAt }) => fireAt === at(time))
        .reduce((sum, one) => sum + countOf(one), 0);
    expect(
      ['01-06 18:00', '01-07 18:00', '01-20 09:00'].map((time) => countAt(`2027-${time}`)),
    ).toEqual([0, 70, 1]);
  });

  test('gives the same next reminders as the app would, over 200 presses', { tags: 'slow' }, () => {
    const random = chance(43);
    const home = new Home();
    const ids = [DAILY, everyDays(3), weekly([1, 4]), weekly([2], 2), monthly(31), null].map(
      (repeat) =>
        home.add('Chore', {
          ...reminded(random.pick(['00:15', '08:00', '18:00']), { repeat, dueDate: '2027-01-08' }),
          reminderOffsetMin: repeat === DAILY ? 30 : random.pick([0, 60, 1440]),
          assignee: 'A',
          takeTurns: !!repeat,
        }),
    );
    const { pending, press } = closed(home);
    for (let step = 0; step < 200; step++) {
      home.goTo(home.now + random.pick([1000, 1000, random.int(0, 20 * 3_600_000)]));
      const id = random.pick(ids);
      press(id, !home.task(id).tick);
      const [widgets, apps] = [pending(), home.plan()].map((plan) =>
        plan.flatMap(partsOf).filter(({ occurrence }) => occurrence.taskId === id),
      );
      expect(widgets.length > 0).toBe(apps.length > 0);
      expect(widgets.slice(0, apps.length)).toMatchObject(apps.slice(0, widgets.length));
    }
  });
});
