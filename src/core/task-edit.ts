import * as v from 'valibot';
import { latestOf } from './calendar';
import { RuleSchema, TaskSchema, type Assignee, type Day, type Rule, type Task } from './model';
import type { Refusal } from './refusal';
import { fitsRepeat } from './reminders/reminder';
import { asOf, repeats, rewound } from './repeats';
import { isEveryDay } from './schedule';
import { cleanText, textProblem } from './text';

/** Of a repeat, the date and the assignee are this time only. */
export type TaskEdit = Partial<
  Pick<Task, 'title' | 'listId' | 'assignee' | 'dueDate' | 'dueTime' | 'reminderOffsetMin'>
>;

export function ruleProblem(rule: Rule | null | undefined): Refusal | null {
  if (!rule || v.safeParse(RuleSchema, rule).success) return null;
  return rule.kind === 'weekly' && rule.weekdays.length === 0 ? 'noWeekdays' : 'badRepeat';
}

export function taskProblem(task: Task): Refusal | null {
  return textProblem('TaskTitle', task.title) ?? (v.is(TaskSchema, task) ? null : 'badDate');
}

function moved(stored: Task, date: Day | null, today: Day): Task {
  const task = asOf(stored, today);
  if (date === task.dueDate) return stored;
  // A new date on a ticked one-off reopens it.
  if (!repeats(task))
    return { ...task, dueDate: date, tick: date ? null : task.tick, snooze: null };
  if (date === null) return stored;

  const { rule, slot } = task.repeat;
  const dueDate = isEveryDay(rule) ? latestOf(date, today) : date;
  // A count of days has no rhythm to keep: it goes on from wherever this time falls.
  const series = { slot: rule.kind === 'daily' ? dueDate : slot, setOn: today, rest: null };
  return { ...task, dueDate, snooze: null, repeat: { ...task.repeat, ...series } };
}

function assigned(stored: Task, assignee: Assignee, today: Day): Task {
  const task = rewound(stored, today);
  if (!repeats(task))
    return { ...task, assignee, tick: task.tick && { ...task.tick, by: assignee } };
  const isDailyBehind = isEveryDay(task.repeat.rule) && task.dueDate < today;
  if (!isDailyBehind) return { ...task, assignee };
  // Its cover is for today, and must say so.
  return { ...asOf(task, today), assignee, repeat: { ...task.repeat, setOn: today } };
}

/** The task with the fields that depend on each other made to agree. */
export function consistent(task: Task): Task {
  const dueTime = task.dueDate && task.dueTime;
  const offset = dueTime ? task.reminderOffsetMin : null;
  const reminderOffsetMin = offset === null || fitsRepeat(offset, task.repeat?.rule) ? offset : 0;
  return { ...task, dueTime, reminderOffsetMin, snooze: offset === null ? null : task.snooze };
}

/** Changes what the edit names and no more, so a date that merely rolled on is never stored. */
export function withEdit(stored: Task, edit: TaskEdit, today: Day): Task {
  const { dueDate, assignee, ...fields } = edit;
  let task = { ...stored, ...fields, title: cleanText(fields.title ?? stored.title) };
  if (task.dueTime !== stored.dueTime) task.snooze = null;
  if (dueDate !== undefined) task = moved(task, dueDate, today);
  if (assignee !== undefined) task = assigned(task, assignee, today);
  return consistent(task);
}
