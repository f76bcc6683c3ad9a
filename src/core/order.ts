import { END_OF_DAY } from './calendar';
import { ASSIGNEES, type Chore, type Day, type SortMode } from './model';
import { sectionOf, SECTIONS, shownAs, type Section } from './sections';

export type Comparer<T> = (a: T, b: T) => number;

export function compareText(a: string, b: string): number {
  return a < b ? -1 : a > b ? 1 : 0;
}

export const byCreation: Comparer<Pick<Chore, 'createdAt' | 'seq'>> = (a, b) =>
  a.createdAt - b.createdAt || a.seq - b.seq;

/** Where a chore stands in the list's order. */
interface Place<T> {
  chore: T;
  section: number;
  first: string;
  time: string;
}

function placeOf<T extends Chore>(chore: T, chosen: SortMode, today: Day): Place<T> {
  const section = sectionOf(chore, today);
  const mode = section === 'comingUp' ? 'due' : chosen;
  const { dueDate, assignee } = shownAs(chore, today);
  const first = {
    added: '',
    due: dueDate ?? 'undated',
    assignee: `${ASSIGNEES.indexOf(assignee)}`,
  }[mode];
  const time = mode === 'due' ? (chore.dueTime ?? END_OF_DAY) : '';
  return { chore, section: SECTIONS.indexOf(section), first, time };
}

const byPlace: Comparer<Place<Chore>> = (a, b) =>
  a.section - b.section ||
  compareText(a.first, b.first) ||
  compareText(a.time, b.time) ||
  byCreation(a.chore, b.chore);

/** The one order of screen, widget and share text: by section, then by the chosen sort. */
export function inListOrder<T extends Chore>(
  chores: readonly T[],
  mode: SortMode,
  today: Day,
): T[] {
  return chores
    .map((chore) => placeOf(chore, mode, today))
    .sort(byPlace)
    .map(({ chore }) => chore);
}

/** Where a chore belongs among those that are in order. */
export function indexInOrder(
  ordered: readonly Chore[],
  chore: Chore,
  mode: SortMode,
  today: Day,
): number {
  const place = placeOf(chore, mode, today);
  return firstIndexWhere(ordered, (other) => byPlace(placeOf(other, mode, today), place) > 0);
}

/** The index of the first item that passes, in items where all that pass come last. */
function firstIndexWhere<T>(items: readonly T[], passes: (item: T) => boolean): number {
  let [low, high] = [0, items.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (passes(items[middle] as T)) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** The place where a section starts, or would start, among chores that are in order. */
export function startOf(section: Section, ordered: readonly Chore[], today: Day): number {
  const rank = SECTIONS.indexOf(section);
  return firstIndexWhere(ordered, (chore) => SECTIONS.indexOf(sectionOf(chore, today)) >= rank);
}

export function bySection<T extends Chore>(
  ordered: readonly T[],
  today: Day,
): Record<Section, T[]> {
  const comingUp = startOf('comingUp', ordered, today);
  const done = startOf('done', ordered, today);
  return {
    toDo: ordered.slice(0, comingUp),
    comingUp: ordered.slice(comingUp, done),
    done: ordered.slice(done),
  };
}

export function shownRows<T extends Chore>(rows: readonly T[], hideDone: boolean): readonly T[] {
  return hideDone ? rows.filter(({ tick }) => !tick) : rows;
}
