import type { Moment } from '../calendar';
import { lastAppliedTap, listsOldestFirst, type Household } from '../household';
import { compactJson } from '../json';
import type { Chore, Day, Locale, Task } from '../model';
import { rewound } from '../repeats';
import { dueFrom } from '../sections';
import { shorten } from '../text';
import { SNAPSHOT_FORMAT, type Snapshot } from './snapshot';
import { tallyOf } from './tally';

const MOST_BYTES = 32_000;
const TITLE_UNITS = 160;
const OTHER_TITLE_UNITS = 32;
/** The days tallied for the tasks left out, and the room that they can take. */
const REST = { days: 150, bytes: 2900 };
/** The days tallied for all other lists together. */
const OTHER_DAYS = 300;

const bytesOf = (value: unknown): number => new TextEncoder().encode(compactJson(value)).length;

interface SizedItem {
  item: Chore;
  bytes: number;
}

/** A change replaces one task, so the next snapshot has all the others ready. */
const sizedItems = new WeakMap<Task, SizedItem>();

function sizedItemOf(task: Task): SizedItem {
  const known = sizedItems.get(task);
  if (known) return known;
  const { listId: _list, ...chore } = task;
  const tick = chore.tick && { ...chore.tick, eventId: null };
  const item = { ...chore, title: shorten(chore.title, TITLE_UNITS), tick };
  const sized = { item, bytes: bytesOf(item) + ','.length };
  sizedItems.set(task, sized);
  return sized;
}

function itemsThatFit(tasks: readonly Task[], { tasks: stored }: Household, room: number): Chore[] {
  const items: Chore[] = [];
  for (const task of tasks) {
    // As it is stored, and not as it stands today: the widget may be shown another day.
    const { item, bytes } = sizedItemOf(stored.get(task.id) ?? task);
    if ((room -= bytes) < 0) break;
    items.push(item);
  }
  return items;
}

/** Moves the latest tick to the front, so that a widget can undo it however long the list is. */
function latestTickFirst(ordered: readonly Task[]): readonly Task[] {
  const tickedAt = (task: Task | undefined): number => task?.tick?.at ?? 0;
  let latest: Task | undefined;
  for (const task of ordered) if (tickedAt(task) > tickedAt(latest)) latest = task;
  return latest ? [latest, ...ordered.filter((task) => task !== latest)] : ordered;
}

function otherLists(household: Household, today: Day): Snapshot['others'] {
  const dueDays = new Map<string, Day[]>();
  for (const task of household.tasks.values()) {
    const day = task.listId !== household.settings.activeListId && dueFrom(rewound(task, today));
    if (!day) continue;
    if (!dueDays.has(task.listId)) dueDays.set(task.listId, []);
    dueDays.get(task.listId)?.push(day);
  }
  return listsOldestFirst(household).flatMap(({ id, title }) => {
    const days = dueDays.get(id);
    const due = days && tallyOf(days, today, Math.floor(OTHER_DAYS / dueDays.size));
    return due ? { title: shorten(title, OTHER_TITLE_UNITS), due } : [];
  });
}

/** `ordered` is the active list as it stands today. There is no snapshot before onboarding. */
export function takeSnapshot(
  household: Household,
  ordered: readonly Task[],
  now: Moment,
  locale: Locale,
  mostItems = Infinity,
): Snapshot | null {
  const { settings, lists } = household;
  const list = lists.get(settings.activeListId);
  if (!list) return null;

  const head: Snapshot = {
    version: SNAPSHOT_FORMAT,
    updatedAt: now.at,
    takenOn: now.day,
    listTitle: shorten(list.title, TITLE_UNITS),
    nameA: shorten(settings.nameA, TITLE_UNITS),
    nameB: shorten(settings.nameB, TITLE_UNITS),
    sortMode: settings.sortMode,
    hideCompleted: settings.hideCompleted,
    textSize: settings.widgetTextSize,
    opacity: settings.widgetOpacity,
    locale,
    acknowledged: lastAppliedTap(household),
    items: [],
    rest: { days: {}, until: null },
    others: otherLists(household, now.day),
  };
  const room = MOST_BYTES - bytesOf(head);
  const whole = itemsThatFit(ordered.slice(0, mostItems), household, room);
  if (whole.length === ordered.length) return { ...head, items: whole };

  const tasks = latestTickFirst(ordered);
  const items = itemsThatFit(tasks.slice(0, mostItems), household, room - REST.bytes);
  const joinings = tasks
    .slice(items.length)
    .filter(({ repeat, tick }) => repeat || !tick)
    .map(({ repeat, dueDate }) => (repeat && dueDate) ?? now.day);
  return { ...head, items, rest: tallyOf(joinings, now.day, REST.days) };
}
