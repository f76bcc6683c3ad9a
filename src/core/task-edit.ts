import * as v from 'valibot';
import { RepeatSchema, TaskSchema, type Day, type Repeat, type Task, type Tick } from './model';
import { asOf, canTakeTurns, dayBack } from './repeats';
import { firstOccurrence, occurrenceFrom } from './schedule';
import type { Refusal } from './refusal';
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

export function repeatProblem({ repeat }: Pick<Task, 'repeat'>): Refusal | null {
  if (!repeat || v.safeParse(RepeatSchema, repeat).success) return null;
  return repeat.kind === 'weekly' && repeat.weekdays.length === 0 ? 'noWeekdays' : 'badRepeat';
}

export function editProblem(task: Task, edit: TaskEdit): Refusal | null {
  const edited = { ...task, ...edit };
  return (
    textProblem('TaskTitle', edited.title) ??
    repeatProblem(edited) ??
    (v.is(TaskSchema, edited) ? null : 'badDate')
  );
}

/** Where a repeat is due after an edit. `task` is how it stood before. */
function dueDateFor(repeat: Repeat, asked: Day | null, task: Task, today: Day): Day {
  const fitted = firstOccurrence(repeat, asked ?? today);
  const { repeat: before, dueDate } = task;
  if (!before || !dueDate || asked !== dueDate) return fitted;

  // The date was the old rule's doing, and no choice of the user's, unless it is further off.
  const isChosen = dueDate > firstOccurrence(before, today);
  const isSameRule =
    JSON.stringify({ ...before, every: 0 }) === JSON.stringify({ ...repeat, every: 0 });
  if (isChosen || isSameRule || (dueDate <= today && fitted === dueDate)) return fitted;
  const keepsRhythm = repeat.kind === before.kind && repeat.every === before.every;
  return keepsRhythm ? occurrenceFrom(repeat, dueDate, today) : firstOccurrence(repeat, today);
}

/** A ticked task's tick under its new schedule, which never brings it back in the past. */
function rescheduled(tick: Tick, { repeat, dueDate }: Task, before: Task, today: Day): Tick {
  if (!repeat || !dueDate) return { ...tick, backOn: null };
  const day = repeat.kind === before.repeat?.kind || tick.day < today ? tick.day : today;
  const isNewDate = dueDate !== before.dueDate && dueDate > day;
  const backOn = isNewDate ? dueDate : dayBack(repeat, dueDate, day);
  if (backOn >= today) return { ...tick, day, backOn };
  return {
    ...tick,
    day,
    backOn: repeat.kind === 'daily' ? today : occurrenceFrom(repeat, dueDate, today),
  };
}

/** The task with the edit in place, and the fields that depend on each other made to agree. */
export function applyEdit(task: Task, edit: TaskEdit, today: Day): Task {
  const cleared = edit.dueDate === null ? { dueTime: null, reminderOffsetMin: null } : {};
  const next: Task = { ...task, ...cleared, ...edit };
  next.title = cleanText(next.title);
  if (next.repeat) next.dueDate = dueDateFor(next.repeat, next.dueDate, task, today);
  if (!next.dueDate) next.dueTime = null;
  if (!next.dueTime) next.reminderOffsetMin = null;
  if (!canTakeTurns(next)) next.takeTurns = false;

  const dateMoved = next.dueDate !== task.dueDate;
  if (dateMoved || next.dueTime !== task.dueTime || next.reminderOffsetMin === null) {
    next.snooze = null;
  }
  if (!next.tick || !(dateMoved || 'repeat' in edit)) return next;

  next.tick = rescheduled(next.tick, next, task, today);
  // If that brings it back at once, a turn that was chosen in this very edit stands.
  const isTurnChosen = 'assignee' in edit || 'takeTurns' in edit;
  return { ...asOf(next, today), ...(isTurnChosen && { assignee: next.assignee }) };
}
