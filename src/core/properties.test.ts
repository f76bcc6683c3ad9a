import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAILY, everyDays, Home, monthly, weekly } from '../../tests/support/home';
import { dayNumber, isOnSchedule } from '../../tests/support/plain-calendar';
import { plusDays } from './calendar';
import { fittingDay } from './schedule';

const SETTINGS = { seed: 2027, numRuns: 300 };

const between = (min, max) => fc.integer({ min, max });
const anyDay = between(0, 800).map((days) => plusDays('2027-01-01', days));
const anyRepeat = fc.oneof(
  fc.constant(DAILY),
  between(2, 40).map(everyDays),
  fc
    .tuple(fc.uniqueArray(between(0, 6), { minLength: 1 }), between(1, 6), between(0, 6))
    .map((rule) => weekly(...rule)),
  fc.tuple(between(1, 31), between(1, 12)).map((rule) => monthly(...rule)),
);
const gaps = fc.array(between(0, 45), { maxLength: 12 });

function homeWith(repeat, start) {
  const home = new Home(`${start} 09:00`);
  return [
    home,
    home.add('Chore', {
      repeat,
      assignee: 'A',
      takeTurns: true,
      dueTime: '02:15',
      reminderOffsetMin: 30,
    }),
  ];
}

test('the next occurrence is the first day that a plain day-by-day search finds', () => {
  const property = fc.property(anyRepeat, anyDay, between(0, 400), (repeat, start, gap) => {
    const [home, id] = homeWith(repeat, start);
    const beat = home.task(id).dueDate;
    let day = plusDays(beat, gap);
    const found = fittingDay(repeat, beat, day);
    while (!isOnSchedule(repeat, beat, day)) day = plusDays(day, 1);
    expect(found).toBe(day);
  });
  fc.assert(property, SETTINGS);
});

test('the state on a day does not depend on how often the app ran before it', () => {
  const property = fc.property(anyRepeat, anyDay, gaps, (repeat, start, tickGaps) => {
    const [[seldom, id], [often]] = [homeWith(repeat, start), homeWith(repeat, start)];
    for (const gap of tickGaps) {
      for (let day = 0; day < gap; day++)
        often
          .goTo(`${plusDays(often.today, 1)} 12:00`)
          .save(id, { title: 'Chore', whose: often.task(id).repeat.whose });
      seldom.goTo(often.now);
      expect(seldom.task(id)).toEqual(often.task(id));
      [seldom, often].forEach((home) => home.tick(id));
    }
    expect([seldom.events(), seldom.plan()]).toEqual([often.events(), often.plan()]);
  });
  fc.assert(property, SETTINGS);
});

test('a tick and an untick leave no trace, and a second tick adds nothing', () => {
  const property = fc.property(anyRepeat, anyDay, between(0, 60), (repeat, start, gap) => {
    const [home, id] = homeWith(repeat, start);
    home.goTo(`${plusDays(start, gap)} 23:59`);
    const before = [home.task(id), home.events(), home.plan()];
    home.tick(id);
    expect(home.tick(id).writes).toEqual([]);
    home.untick(id);
    expect([home.task(id), home.events(), home.plan()]).toEqual(before);
  });
  fc.assert(property, SETTINGS);
});

test('weekly and monthly repeats keep their rhythm however late they are ticked', () => {
  const calendarRepeat = anyRepeat.filter(({ kind }) => kind !== 'daily');
  const property = fc.property(calendarRepeat, anyDay, gaps, (repeat, start, tickGaps) => {
    const [home, id] = homeWith(repeat, start);
    const beat = home.task(id).dueDate;
    for (const gap of tickGaps) {
      home.goTo(`${plusDays(home.today, gap)} 12:00`).tick(id);
      const backOn = home.task(id).dueDate;
      expect(isOnSchedule(repeat, beat, backOn)).toBe(true);
      expect(dayNumber(backOn)).toBeGreaterThan(dayNumber(home.today));
    }
  });
  fc.assert(property, SETTINGS);
});

test('reminders are ahead, in order, and on every occurrence with none left out', () => {
  const property = fc.property(anyRepeat, anyDay, between(0, 90), (repeat, start, gap) => {
    const [home, id] = homeWith(repeat, start);
    const beat = home.task(id).dueDate;
    const plan = home
      .goTo(`${plusDays(start, gap)} 12:00`)
      .plan()
      .slice(0, 4);
    const days = [];
    for (let day = plusDays(home.today, 1); days.length < 4; day = plusDays(day, 1)) {
      if (day >= beat && isOnSchedule(repeat, beat, day)) days.push(day);
    }
    expect(plan.map(({ occurrence }) => occurrence.day)).toEqual(days);
    expect(plan[0].fireAt).toBeGreaterThan(home.now);
  });
  fc.assert(property, { ...SETTINGS, numRuns: 150 });
});
