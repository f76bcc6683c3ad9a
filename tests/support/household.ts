import { DAILY, everyDays, Home, monthly, weekly } from './home';

export const SET_UP_DAY = '2027-01-10';

const [SUN, MON, TUE, WED, THU, FRI, SAT] = [0, 1, 2, 3, 4, 5, 6];
const on = (...weekdays) => weekly(weekdays, 1, SUN);
const fortnightly = (weekday) => weekly([weekday], 2, SUN);

const ROWS = [
  ['Wash up', 'A turns', DAILY],
  ['Cook dinner', 'B turns', DAILY],
  ['Wipe the worktops', 'both', DAILY],
  ['Clean the fridge', 'B', 1, '01-23'],
  ['Descale the kettle', 'A', 1, '01-30'],
  ['Clean the oven', 'B', 3, '03-06'],
  ['Mop the floors', 'A', on(SAT)],
  ['Food shop', 'both', on(SAT)],
  ['Plan meals', 'both', on(SUN)],
  ['Bins out', 'B', fortnightly(TUE), null, '19:00'],
  ['Recycling out', 'B', fortnightly(TUE), '01-19', '19:00'],
  ['Clean the bathroom', 'A turns', on(SAT)],
  ['Change towels', 'B', on(SUN)],
  ['Change the sheets', 'both', fortnightly(SUN)],
  ['Laundry', 'A', on(MON, THU)],
  ['Ironing', 'B', on(SUN)],
  ['Hoover', 'B', on(WED, SAT)],
  ['Dust', 'A', fortnightly(SAT)],
  ['Water the plants', 'A', everyDays(4)],
  ['Feed the cat', 'A', DAILY, null, '07:30'],
  ['Scoop the litter', 'B', DAILY],
  ['Flea treatment', 'A', 1, '01-28'],
  ['Packed lunch for Mia', 'A', on(MON, TUE, WED, THU, FRI)],
  ['Bedtime story', 'B turns', DAILY],
  ['Pay the rent', 'A', 1, '02-01', '09:00'],
  ['Meter reading', 'B', 1, '01-25'],
  ['Wash the car', 'B', 1, '01-17'],
  ['Test smoke alarms', 'A', 3, '02-14'],
  ['Clean the windows', 'both', 3, '03-20'],
  ['Renew car insurance', 'A', 12, '09-14', '09:00'],
  ['Boiler service', 'B', 12, '10-05'],
  ['Car MOT', 'B', 12, '06-02'],
  ['Clear the gutters', 'B', 12, '11-13'],
  ['Fix the dripping tap', 'B'],
  ['Hang the mirror', 'none'],
];

/** An invented household's 35 chores, as `[title, fields]`. A number above is so many months. */
export const CHORES = ROWS.map(([title, whose, rule = null, date = null, dueTime = null]) => [
  title,
  {
    assignee: whose.split(' ')[0],
    takeTurns: whose.endsWith('turns'),
    repeat: typeof rule === 'number' ? monthly(Number(date.slice(3)), rule) : rule,
    dueDate: date && `2027-${date}`,
    dueTime,
    reminderOffsetMin: dueTime && 0,
  },
]);

/** That household on the Sunday morning when it is set up. `home.id` has each chore by title. */
export function household(names) {
  const home = new Home(`${SET_UP_DAY} 07:00`, names);
  home.id = Object.fromEntries(CHORES.map(([title, fields]) => [title, home.add(title, fields)]));
  return home;
}
