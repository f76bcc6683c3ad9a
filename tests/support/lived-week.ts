import { instantOf, plusDays } from '../../src/core/calendar';
import { Home } from './home';

export const WEEK_END = '2027-01-17 17:20';

/** Who did each chore, from Sunday evening to Sunday: S, K, & for both, or a dot. */
const WEEK = {
  'Wash up': 'SKSKSKS.',
  'Cook dinner': 'KSKSKSK.',
  'Wipe the worktops': '&&&.&&&.',
  'Scoop the litter': '.KKKKKKK',
  'Feed the cat': '.SSSSSSS',
  'Bedtime story': 'KSKSKSK.',
  'Packed lunch for Mia': '.SSSSS..',
  'Bins out': '..K.....',
  Laundry: '.S..S...',
  Hoover: '...K..K.',
  'Water the plants': '...S...S',
  'Mop the floors': '......S.',
  'Food shop': '......&.',
  'Clean the bathroom': '......S.',
  Dust: '......S.',
  'Change towels': '.......K',
  'Wash the car': '.......K',
  'Plan meals': '.......&',
};
export const SHOP =
  'Milk,Eggs,Bread,Butter,Cheddar,Yoghurt,Apples,Bananas,Onions,Garlic,Carrots,Potatoes,Tomatoes,Rice,Pasta,Lentils,Coffee,Tea,Oats,Cat food,Bin bags,Foil'.split(
    ',',
  );

/** Adds a tick to the history alone, as for a task that has since been deleted. */
export function record(home, title, fields = {}) {
  const id = home.newId();
  const usual = { listId: home.listId, assignee: 'none', repeats: false, completedAt: home.now };
  home.household.apply({
    table: 'events',
    id,
    row: { id, taskId: id, title, ...usual, ...fields },
  });
}

/** A made-up week of 18 chores, with a 22-item shop on its last morning. */
export function livedWeek(names) {
  const home = new Home(WEEK_END, names);
  const chores = home.listId;
  for (const [title, week] of Object.entries(WEEK)) {
    [...week].forEach((mark, index) => {
      const assignee = { S: 'A', K: 'B', '&': 'both' }[mark];
      const completedAt = instantOf(plusDays('2027-01-10', index), index < 7 ? '19:00' : '12:00');
      if (assignee) record(home, title, { assignee, completedAt, repeats: true });
    });
  }
  home.do({ type: 'addList', title: 'Groceries' });
  for (const title of SHOP) record(home, title, { completedAt: instantOf('2027-01-17', '10:30') });
  home.set({ activeListId: chores, widgetHintDismissed: true });
  return home;
}
