import { HOUR } from '../../src/core/calendar';
import { Home } from './home';
import { chance } from './random';

const HISTORY = 2 * 365 * 24 * HOUR;
const SIDE_LIST = 20;

/** A household of a given size: one long list, a short one, and two years of history. */
export function generatedHome({ tasks, events = 0, seed, now = Date.now() }) {
  const random = chance(seed);
  const home = new Home(now - 24 * HOUR).goTo(now);
  const main = home.listId;
  const fill = (count) =>
    Array.from({ length: count }, () => {
      const id = home.add(`${random.title()} ${home.ids}`, random.fields(home.today, 4));
      if (random.oneIn(5)) home.tick(id);
      return id;
    });
  const ids = fill(tasks - SIDE_LIST);
  home.do({ type: 'addList', title: 'Shopping' });
  fill(SIDE_LIST);
  home.set({ activeListId: main, widgetHintDismissed: true });

  // The ticks above are spread over the past too, like any other history.
  const past = home.events();
  while (past.length < events) {
    const { id: taskId, listId, title, assignee } = home.task(random.pick(ids));
    past.push({ id: `event-${past.length}`, taskId, listId, title, assignee });
  }
  for (const event of past) {
    const row = { ...event, completedAt: now - random.int(1, HISTORY) };
    home.household.apply({ table: 'events', id: row.id, row });
  }
  return home;
}
