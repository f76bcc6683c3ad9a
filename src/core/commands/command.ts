import type { Household, Write } from '../household';
import type { Assignee, Day, Instant, Settings, Task } from '../model';
import type { Refusal } from '../refusal';
import type { SeriesEdit } from '../series-edit';
import type { TaskEdit } from '../task-edit';
import type { TickDetails } from '../ticking';
import type { Tap } from '../widget/taps';

export interface NewTask extends Omit<TaskEdit, 'listId'> {
  title: string;
  series?: SeriesEdit;
  /** Arrives ticked, with no credit in the recap. */
  done?: boolean;
}

/** What a command did to one task, and the writes that would put its events back. */
export interface TaskChange {
  taskId: string;
  before: Task | null;
  after: Task | null;
  events: Write[];
}

export type SettingsEdit = Partial<Omit<Settings, 'onboarded'>>;

/**
 * Every change to the household. A command states the result wanted, so one that is repeated,
 * or that names something which is gone, does nothing.
 */
export type Command =
  | { type: 'onboard'; nameA: string; nameB: string; listTitle: string }
  | { type: 'editSettings'; edit: SettingsEdit }
  | { type: 'addList'; title: string }
  | { type: 'renameList'; listId: string; title: string }
  | { type: 'deleteList'; listId: string }
  | { type: 'addTasks'; listId: string; tasks: readonly NewTask[] }
  | { type: 'editTask'; taskId: string; edit: TaskEdit }
  | ({ type: 'setRepeat'; taskId: string } & SeriesEdit)
  | { type: 'deleteTasks'; taskIds: readonly string[] }
  | { type: 'clearCompleted'; listId: string }
  | ({ type: 'setDone'; taskIds: readonly string[]; done: boolean } & TickDetails)
  | { type: 'widgetTap'; tap: Tap }
  | { type: 'credit'; taskId: string; by: Assignee }
  | { type: 'reopen'; taskIds: readonly string[] }
  | { type: 'skip'; taskIds: readonly string[]; through: Day; isAway?: boolean }
  | { type: 'comeBack' }
  | { type: 'snooze'; taskId: string; day: Day }
  | { type: 'revert'; changes: readonly TaskChange[] }
  | { type: 'together'; commands: readonly Command[] };

export type CommandOf<Type extends Command['type']> = Extract<Command, { type: Type }>;

export interface Context {
  household: Household;
  now: Instant;
  today: Day;
  newId: () => string;
}

/** What a command comes to. A refused one has its reason and no writes. */
export interface Outcome {
  writes: readonly Write[];
  refusal?: Refusal;
}

export interface Decision extends Outcome {
  /** The tasks that it added, changed or deleted. */
  taskIds: readonly string[];
  undo?: CommandOf<'revert'>;
}

export const NOTHING: Outcome = { writes: [] };

export function refuse(refusal: Refusal): Outcome {
  return { writes: [], refusal };
}

export function putTask(task: Task): Write {
  return { table: 'tasks', id: task.id, row: task };
}

export function dropTask({ id }: Task): Write {
  return { table: 'tasks', id, row: null };
}
