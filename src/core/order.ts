import { END_OF_DAY } from './calendar';
import { ASSIGNEES, type Chore, type SortMode } from './model';

export type Comparer<T> = (a: T, b: T) => number;

function compareText(a: string, b: string): number {
  return a < b ? -1 : a > b ? 1 : 0;
}

export const byCreation: Comparer<Pick<Chore, 'createdAt' | 'seq'>> = (a, b) =>
  a.createdAt - b.createdAt || a.seq - b.seq;

const BY_MODE: Record<SortMode, Comparer<Chore>> = {
  added: () => 0,
  due: (a, b) =>
    compareText(a.dueDate ?? 'undated', b.dueDate ?? 'undated') ||
    compareText(a.dueTime ?? END_OF_DAY, b.dueTime ?? END_OF_DAY),
  assignee: (a, b) => ASSIGNEES.indexOf(a.assignee) - ASSIGNEES.indexOf(b.assignee),
};

/** The one order of screen, widget and share text: open before done, then by the chosen sort. */
export function listOrder(mode: SortMode): Comparer<Chore> {
  const byMode = BY_MODE[mode];
  return (a, b) => (a.tick ? 1 : 0) - (b.tick ? 1 : 0) || byMode(a, b) || byCreation(a, b);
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

export function countOpen(ordered: readonly Chore[]): number {
  return firstIndexWhere(ordered, (chore) => chore.tick !== null);
}

export function shownRows<T extends Chore>(ordered: readonly T[], hideDone: boolean): readonly T[] {
  return hideDone ? ordered.slice(0, countOpen(ordered)) : ordered;
}
