import { END_OF_DAY } from './calendar';
import { ASSIGNEES, type Chore, type Day, type SortMode } from './model';
import { sectionOf, SECTIONS, shownAs, type Section } from './sections';

export type Comparer<T> = (a: T, b: T) => number;

export function compareText(a: string, b: string): number {
  return a < b ? -1 : a > b ? 1 : 0;
}

export const byCreation: Comparer<Pick<Chore, 'createdAt' | 'seq'>> = (a, b) =>
  a.createdAt - b.createdAt || a.seq - b.seq;

const BY_MODE: Record<SortMode, (a: Chore, b: Chore, today: Day) => number> = {
  added: () => 0,
  due: (a, b, today) =>
    compareText(shownAs(a, today).dueDate ?? 'undated', shownAs(b, today).dueDate ?? 'undated') ||
    compareText(a.dueTime ?? END_OF_DAY, b.dueTime ?? END_OF_DAY),
  assignee: (a, b, today) =>
    ASSIGNEES.indexOf(shownAs(a, today).assignee) - ASSIGNEES.indexOf(shownAs(b, today).assignee),
};

/** The one order of screen, widget and share text: by section, then by the chosen sort. */
export function listOrder(mode: SortMode, today: Day): Comparer<Chore> {
  return (a, b) => {
    const section = sectionOf(a, today);
    return (
      SECTIONS.indexOf(section) - SECTIONS.indexOf(sectionOf(b, today)) ||
      BY_MODE[section === 'comingUp' ? 'due' : mode](a, b, today) ||
      byCreation(a, b)
    );
  };
}

/** The index of the first item that passes, in items where all that pass come last. */
export function firstIndexWhere<T>(items: readonly T[], passes: (item: T) => boolean): number {
  let [low, high] = [0, items.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (passes(items[middle] as T)) high = middle;
    else low = middle + 1;
  }
  return low;
}

export function bySection<T extends Chore>(
  ordered: readonly T[],
  today: Day,
): Record<Section, T[]> {
  const comingUp = firstIndexWhere(ordered, (chore) => sectionOf(chore, today) !== 'toDo');
  const done = firstIndexWhere(ordered, (chore) => sectionOf(chore, today) === 'done');
  return {
    toDo: ordered.slice(0, comingUp),
    comingUp: ordered.slice(comingUp, done),
    done: ordered.slice(done),
  };
}

export function shownRows<T extends Chore>(rows: readonly T[], hideDone: boolean): readonly T[] {
  return hideDone ? rows.filter(({ tick }) => !tick) : rows;
}
