import type { ChoreList, CompletionEvent, Settings, Task } from './model';
import { byCreation } from './order';

/** Everything that the app knows. Of the events, only the recent ones are held. */
export interface Household {
  readonly settings: Settings;
  readonly lists: ReadonlyMap<string, ChoreList>;
  readonly tasks: ReadonlyMap<string, Task>;
  readonly events: ReadonlyMap<string, CompletionEvent>;
  /** The ids of the latest widget taps that were applied, oldest first. */
  readonly appliedTaps: readonly string[];
  /** The highest `seq` given out. */
  readonly lastSeq: number;
}

/** One row put in place, or removed where `row` is null. */
export type Write =
  | { table: 'settings'; row: Settings }
  | { table: 'taps'; row: readonly string[] }
  | { table: 'lists'; id: string; row: ChoreList | null }
  | { table: 'tasks'; id: string; row: Task | null }
  | { table: 'events'; id: string; row: CompletionEvent | null };

/** A household that takes writes in place, so that a change costs the same at any size. */
export class WritableHousehold implements Household {
  settings: Settings = {
    nameA: '',
    nameB: '',
    activeListId: '',
    sortMode: 'due',
    hideCompleted: false,
    widgetTextSize: 'M',
    widgetOpacity: 100,
    adConsent: 'unknown',
    widgetHintDismissed: false,
    comingUpFolded: false,
    onboarded: false,
  };
  readonly lists = new Map<string, ChoreList>();
  readonly tasks = new Map<string, Task>();
  readonly events = new Map<string, CompletionEvent>();
  appliedTaps: readonly string[] = [];
  lastSeq = 0;

  static copyOf(household: Household): WritableHousehold {
    const { lists, tasks, events } = household;
    const maps = { lists: new Map(lists), tasks: new Map(tasks), events: new Map(events) };
    return Object.assign(new WritableHousehold(), household, maps);
  }

  apply(write: Write): void {
    if (write.table === 'settings') this.settings = write.row;
    else if (write.table === 'taps') this.appliedTaps = write.row;
    else if (write.row === null) this[write.table].delete(write.id);
    else {
      const rows: Map<string, unknown> = this[write.table];
      rows.set(write.id, write.row);
      if ('seq' in write.row) this.lastSeq = Math.max(this.lastSeq, write.row.seq);
    }
  }
}

export function lastAppliedTap({ appliedTaps }: Household): string | null {
  return appliedTaps[appliedTaps.length - 1] ?? null;
}

export function listsOldestFirst(household: Household): ChoreList[] {
  return [...household.lists.values()].sort(byCreation);
}

export function tasksOf(household: Household, listId: string): Task[] {
  return [...household.tasks.values()].filter((task) => task.listId === listId);
}

/** Those of the tasks that still exist, each once. */
export function tasksNamed(household: Household, taskIds: readonly string[]): Task[] {
  return [...new Set(taskIds)].flatMap((id) => household.tasks.get(id) ?? []);
}
