import { plusDays } from '../../src/core/calendar';
import { DAILY, everyDays, Home, monthly, weekly } from './home';

export const SAMPLE_TIME = '2027-01-06 17:20';

/** A made-up week in a household, for pictures and for tours of every screen. */
export function sampleHome({ long = false } = {}) {
  const names = long
    ? { nameA: 'Maximiliana-Theodora', nameB: 'Wolfgang Bartholomäu' }
    : { nameA: 'Sam', nameB: 'Kai' };
  const home = new Home('2026-12-30 18:00', names);
  const chores = home.listId;
  const dishes = home.add('Dishes', {
    repeat: DAILY,
    assignee: 'A',
    takeTurns: true,
    dueTime: '20:00',
  });
  const bins = home.add('Take out bins', { repeat: weekly([1, 4]), assignee: 'B' });
  const plants = home.add('Water the plants', { repeat: everyDays(3), assignee: 'A' });
  const cat = home.add('Feed the cat', { repeat: DAILY, assignee: 'B' });
  if (long) {
    const title =
      'Ring the letting agent about the boiler service, the loose banister and the window that has not shut since last November';
    home.add(title, { assignee: 'both', dueDate: '2027-01-06', dueTime: '15:00' });
  }
  home.add('Book the boiler service', { assignee: 'A', dueDate: '2027-01-05' });
  home.add('Change the sheets', { assignee: 'both', dueDate: '2027-01-07' });
  home.add('Pay the rent', { assignee: 'B', repeat: monthly(28), dueDate: '2027-01-28' });
  home.add('Descale the kettle');
  const hoover = home.add('Hoover the stairs', { assignee: 'both' });

  const week = [
    [dishes, bins],
    [cat],
    [dishes, cat, plants],
    [dishes, cat],
    [dishes, cat, bins],
    [dishes, hoover],
    [cat],
  ];
  week.forEach((ticks, index) => {
    home.goTo(`${plusDays('2026-12-31', index)} ${index === 6 ? '08:00' : '19:00'}`);
    ticks.forEach(home.tick);
  });

  home.goTo(SAMPLE_TIME);
  home.do({ type: 'addList', title: long ? 'Things to sort out before the big move' : 'Shopping' });
  ['Oat milk', 'Eggs', 'Washing-up liquid'].forEach((title) => home.add(title));
  home.set({ activeListId: chores, widgetHintDismissed: !long });
  return home;
}
