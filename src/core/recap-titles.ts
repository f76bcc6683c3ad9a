import { ASSIGNEES, type Assignee, type ChoreList, type CompletionEvent } from './model';

/** Fewer unassigned one-offs than this read well as lines of their own. */
const SHOP_SIZE = 6;

export interface Credit {
  assignee: Assignee;
  count: number;
}

/** Every tick of one title. */
export interface DoneChore {
  kind: 'chore';
  title: string;
  count: number;
  /** Those who have a share. They add up to `count`. */
  credits: Credit[];
}

/** Many unassigned one-offs of one list. */
export interface Shop {
  kind: 'shop';
  listId: string;
  /** Null where the list has been deleted. */
  listTitle: string | null;
  items: string[];
}

export type RecapTitle = DoneChore | Shop;

type Ticks = [CompletionEvent, ...CompletionEvent[]];

export function creditsOf(events: readonly CompletionEvent[]): Credit[] {
  const counts = { A: 0, B: 0, both: 0, none: 0 };
  for (const { assignee } of events) counts[assignee]++;
  return ASSIGNEES.map((assignee) => ({ assignee, count: counts[assignee] }));
}

function grouped(
  events: readonly CompletionEvent[],
  keyOf: (event: CompletionEvent) => string,
): Map<string, Ticks> {
  const groups = new Map<string, Ticks>();
  for (const event of events) {
    const key = keyOf(event);
    const group = groups.get(key);
    if (group) group.push(event);
    else groups.set(key, [event]);
  }
  return groups;
}

/** Format 1 did not record which ticks were of repeats, so a title that recurs counts as one. */
function isItem([first, second]: Ticks): boolean {
  return !second && !first.repeats && first.assignee === 'none';
}

/** Keeps the order of the events: each title or shop stands where its first one does. */
export function titlesOf(
  events: readonly CompletionEvent[],
  lists: readonly ChoreList[],
): RecapTitle[] {
  const byTitle = [...grouped(events, ({ title }) => title.normalize()).values()];
  const itemsByList = grouped(byTitle.filter(isItem).flat(), ({ listId }) => listId);

  return byTitle.flatMap((ticks): RecapTitle[] => {
    const [first] = ticks;
    const { title, listId } = first;
    const items = (isItem(ticks) && itemsByList.get(listId)) || [];
    if (items.length < SHOP_SIZE) {
      const credits = creditsOf(ticks).filter(({ count }) => count > 0);
      return [{ kind: 'chore', title, count: ticks.length, credits }];
    }
    if (items[0] !== first) return [];
    const listTitle = lists.find(({ id }) => id === listId)?.title ?? null;
    return [{ kind: 'shop', listId, listTitle, items: items.map((item) => item.title) }];
  });
}
