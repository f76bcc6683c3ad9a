import type { Household, Write } from '../household';
import type { Assignee, Day, Instant, Settings, Task, Tick } from '../model';
import type { Refusal } from '../refusal';
import type { TaskEdit } from '../task-edit';
import type { Tap } from '../widget/taps';

export interface NewTask {
  title: string;
  assignee?: Assignee;
  done?: boolean;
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
  | { type: 'deleteTasks'; taskIds: readonly string[] }
  | { type: 'restoreTasks'; tasks: readonly Task[] }
  | { type: 'clearCompleted'; listId: string }
  | { type: 'setDone'; taskIds: readonly string[]; done: boolean }
  | { type: 'widgetTap'; tap: Tap }
  | { type: 'untickAll'; listId: string }
  | { type: 'restoreTicks'; ticks: readonly { taskId: string; tick: Tick }[] }
  | { type: 'skip'; taskId: string; day: Day }
  | { type: 'reminderDone'; taskId: string; day: Day }
  | { type: 'snooze'; taskId: string; day: Day };

export type CommandOf<Type extends Command['type']> = Extract<Command, { type: Type }>;

export interface Context {
  household: Household;
  now: Instant;
  today: Day;
  newId: () => string;
}

/** What a command comes to. A refused one has its reason and no writes. */
export interface Decision {
  writes: readonly Write[];
  undo?: Command;
  refusal?: Refusal;
}

export const NOTHING: Decision = { writes: [] };

export function refuse(refusal: Refusal): Decision {
  return { writes: [], refusal };
}

export function putTask(task: Task): Write {
  return { table: 'tasks', id: task.id, row: task };
}

export function dropTask({ id }: Task): Write {
  return { table: 'tasks', id, row: null };
}
