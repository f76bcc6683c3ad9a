import type { Moment } from '../calendar';
import { lastAppliedTap, type Household } from '../household';
import { compactJson } from '../json';
import type { Chore, Day, Locale, SortMode, Task } from '../model';
import { countOpen, firstIndexWhere, listOrder } from '../order';
import { asOf } from '../repeats';
import { isEveryDay } from '../schedule';
import { shorten } from '../text';
import { MAX_ROWS } from './layout';
import { SNAPSHOT_FORMAT, type Snapshot } from './snapshot';

/** With the names and the counts, this keeps a snapshot under 32 KB. */
const ITEM_BYTES = 24_000;
const RETURN_DAYS = 200;
const TITLE_UNITS = 160;
/** How far down a long list the widget can work before the app has to run again. */
const DEPTH = 60;
const LAST_DAY: Day = '9999-12-31';

/**
 * Of tasks whose order among themselves is fixed once each has arrived, those that can reach the
 * top on some day, each with the highest place that it can take.
 */
function contenders(tasks: readonly Task[], sortMode: SortMode, today: Day): [Task, number][] {
  const order = listOrder(sortMode);
  const arrivals: Day[] = [];
  const found: [Task, number][] = [];
  const entries = tasks.map((task) => ({ task, settled: asOf(task, LAST_DAY) }));
  for (const { task } of entries.sort((a, b) => order(a.settled, b.settled))) {
    const start = task.tick?.backOn ?? (isEveryDay(task.repeat) ? task.dueDate : null) ?? today;
    const place = firstIndexWhere(arrivals, (day) => day > start);
    if (place >= DEPTH) continue;
    arrivals.splice(place, 0, start);
    found.push([task, place]);
  }
  return found;
}

/** The tasks that a widget may come to show with the app closed, the most likely first. */
function candidates(ordered: readonly Task[], sortMode: SortMode, today: Day): Set<Task> {
  const open = countOpen(ordered);
  // Daily tasks move with the calendar, past those that keep their date, so each kind races alone.
  const daily: Task[] = [];
  const dated: Task[] = [];
  let openDated = 0;
  for (const task of ordered) {
    if (isEveryDay(task.repeat)) daily.push(task);
    else if (task.tick ? task.repeat : openDated++ < DEPTH) dated.push(task);
  }
  const later = [...contenders(daily, sortMode, today), ...contenders(dated, sortMode, today)];
  return new Set([
    ...ordered.slice(0, MAX_ROWS),
    ...later.sort((a, b) => a[1] - b[1]).map(([task]) => task),
    ...ordered.slice(0, DEPTH),
    ...ordered.slice(open, open + DEPTH),
  ]);
}

interface SizedItem {
  item: Chore;
  bytes: number;
}

/** A change replaces one task, so the next snapshot has all the others ready. */
const sizedItems = new WeakMap<Task, SizedItem>();

function sizedItemOf(task: Task): SizedItem {
  const known = sizedItems.get(task);
  if (known) return known;
  const { listId: _list, snooze: _snooze, ...chore } = task;
  const tick = chore.tick && { ...chore.tick, eventId: null };
  const item = { ...chore, title: shorten(chore.title, TITLE_UNITS), tick };
  const sized = { item, bytes: new TextEncoder().encode(compactJson(item)).length };
  sizedItems.set(task, sized);
  return sized;
}

function countRest(ordered: readonly Task[], taken: ReadonlySet<Task>): Snapshot['rest'] {
  const rest = { open: 0, done: 0 };
  const back = new Map<Day, number>();
  for (const task of ordered) {
    if (taken.has(task)) continue;
    rest[task.tick ? 'done' : 'open']++;
    if (task.tick?.backOn) back.set(task.tick.backOn, (back.get(task.tick.backOn) ?? 0) + 1);
  }
  const soonest = [...back].sort(([a], [b]) => (a < b ? -1 : 1)).slice(0, RETURN_DAYS);
  return { ...rest, back: Object.fromEntries(soonest) };
}

/** `ordered` is the active list as it stands today. There is no snapshot before onboarding. */
export function takeSnapshot(
  household: Household,
  ordered: readonly Task[],
  now: Moment,
  locale: Locale,
): Snapshot | null {
  const { settings, lists } = household;
  const list = lists.get(settings.activeListId);
  if (!list) return null;

  const taken = new Set<Task>();
  const items: Chore[] = [];
  let bytes = 0;
  for (const task of candidates(ordered, settings.sortMode, now.day)) {
    const sized = sizedItemOf(task);
    bytes += sized.bytes;
    if (bytes > ITEM_BYTES) break;
    taken.add(task);
    items.push(sized.item);
  }

  return {
    version: SNAPSHOT_FORMAT,
    updatedAt: now.at,
    listTitle: shorten(list.title, TITLE_UNITS),
    nameA: shorten(settings.nameA, TITLE_UNITS),
    nameB: shorten(settings.nameB, TITLE_UNITS),
    sortMode: settings.sortMode,
    hideCompleted: settings.hideCompleted,
    textSize: settings.widgetTextSize,
    opacity: settings.widgetOpacity,
    locale,
    acknowledged: lastAppliedTap(household),
    items,
    rest: countRest(ordered, taken),
  };
}
