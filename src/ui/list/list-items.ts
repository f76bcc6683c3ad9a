import type { Day, Settings, Task } from '../../core/model';
import { bySection, shownRows } from '../../core/order';
import { lapsedAmong } from '../../core/steps';

/** What stands between the rows. */
export type Divider =
  | { id: 'missed'; count: number }
  | { id: 'allDone'; hasTicks: boolean; hasHidden: boolean }
  | { id: 'comingUp'; count: number; isFolded: boolean }
  | { id: 'done'; count: number };

export type ListItem = Task | Divider;

export function isTask(item: ListItem): item is Task {
  return 'title' in item;
}

/** The list from top to bottom. `keptId` is a task that stays in view even if it is folded away. */
export function listItems(
  rows: readonly Task[],
  today: Day,
  { hideCompleted, comingUpFolded }: Pick<Settings, 'hideCompleted' | 'comingUpFolded'>,
  keptId?: string,
): ListItem[] {
  const shown = shownRows(rows, hideCompleted);
  const { toDo, comingUp, done } = bySection(shown, today);
  const missed = lapsedAmong(toDo, today).length;
  // A list with no repeats has no sections to tell apart.
  const hasSections = rows.some(({ repeat }) => repeat);

  const items: (ListItem | readonly Task[])[] = [];
  if (missed > 1) items.push({ id: 'missed', count: missed });
  if (toDo.length === 0 && (hasSections || shown.length === 0)) {
    const hasTicks = rows.some(({ tick, repeat }) => tick && (!repeat || tick.day === today));
    items.push({ id: 'allDone', hasTicks, hasHidden: shown.length < rows.length });
  }
  items.push(toDo);
  if (comingUp.length > 0) {
    items.push({ id: 'comingUp', count: comingUp.length, isFolded: comingUpFolded });
    items.push(comingUpFolded ? comingUp.filter(({ id }) => id === keptId) : comingUp);
  }
  if (hasSections && done.length > 0) items.push({ id: 'done', count: done.length });
  return ([] as ListItem[]).concat(...items, done);
}
