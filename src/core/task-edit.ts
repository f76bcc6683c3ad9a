import * as v from 'valibot';
import { RepeatSchema, TaskSchema, type Day, type Task } from './model';
import { canTakeTurns, dayBack } from './repeats';
import { firstOccurrence } from './schedule';
import { strings } from './strings';
import { cleanText, textProblem } from './text';

const EDITABLE = [
  'title',
  'listId',
  'assignee',
  'dueDate',
  'dueTime',
  'reminderOffsetMin',
  'repeat',
  'takeTurns',
] as const;

export type TaskFields = Pick<Task, (typeof EDITABLE)[number]>;
export type TaskEdit = Partial<TaskFields>;

/** Only what was edited, so that saving cannot undo a change that arrived meanwhile. */
export function editedFields(before: TaskFields, after: TaskFields): TaskEdit {
  const edited = EDITABLE.filter(
    (field) => JSON.stringify(before[field]) !== JSON.stringify(after[field]),
  );
  // Removing the date removes these two, unless the edit states them.
  if (edited.includes('dueDate') && after.dueDate === null) {
    edited.push('dueTime', 'reminderOffsetMin');
  }
  return Object.fromEntries(edited.map((field) => [field, after[field]]));
}

export function repeatProblem({ repeat }: Pick<Task, 'repeat'>): string | null {
  if (!repeat || v.safeParse(RepeatSchema, repeat).success) return null;
  const { noWeekdays, badRepeat } = strings.problems;
  return repeat.kind === 'weekly' && repeat.weekdays.length === 0 ? noWeekdays : badRepeat;
}

export function editProblem(task: Task, edit: TaskEdit): string | null {
  const edited = { ...task, ...edit };
  const problem = textProblem('taskTitle', edited.title) ?? repeatProblem(edited);
  if (problem) return problem;
  const [issue] = v.safeParse(TaskSchema, edited).issues ?? [];
  return issue ? strings.problems.invalid(v.getDotPath(issue) ?? '') : null;
}

/** The task with the edit in place, and the fields that depend on each other made to agree. */
export function applyEdit(task: Task, edit: TaskEdit, today: Day): Task {
  const cleared = edit.dueDate === null ? { dueTime: null, reminderOffsetMin: null } : {};
  const next: Task = { ...task, ...cleared, ...edit };
  next.title = cleanText(next.title);
  if (next.repeat) next.dueDate = firstOccurrence(next.repeat, next.dueDate ?? today);
  if (!next.dueDate) next.dueTime = null;
  if (!next.dueTime) next.reminderOffsetMin = null;
  if (!canTakeTurns(next)) next.takeTurns = false;

  const dateMoved = next.dueDate !== task.dueDate;
  if (dateMoved || next.dueTime !== task.dueTime || next.reminderOffsetMin === null) {
    next.snooze = null;
  }

  const { tick, repeat, dueDate } = next;
  if (tick && (dateMoved || 'repeat' in edit)) {
    let backOn: Day | null = null;
    if (repeat && dueDate) {
      backOn = dateMoved && dueDate > tick.day ? dueDate : dayBack(repeat, dueDate, tick.day);
    }
    next.tick = { ...tick, backOn };
  }
  return next;
}
