import * as v from 'valibot';
import { tasksNamed, tasksOf, type Write } from '../household';
import { isSameJson } from '../json';
import { DaySchema, LIMITS, type Task } from '../model';
import type { Refusal } from '../refusal';
import { withSeries, type SeriesEdit } from '../series-edit';
import { ruleProblem, taskProblem, withEdit } from '../task-edit';
import { withDone } from '../ticking';
import { dropTask, NOTHING, putTask, refuse } from './command';
import type { CommandOf, Context, NewTask, Outcome } from './command';
import { putEvent } from './events';

function seriesProblem({ rule, from }: SeriesEdit = {}): Refusal | null {
  return ruleProblem(rule) ?? (v.is(v.optional(DaySchema), from) ? null : 'badDate');
}

function newTask(given: NewTask, listId: string, seq: number, context: Context): Task {
  const { series = {}, done = false, dueDate = null, assignee = 'none', ...edit } = given;
  const { now, today, newId } = context;
  const blank: Task = {
    id: newId(),
    title: '',
    assignee,
    dueDate,
    dueTime: null,
    reminderOffsetMin: null,
    repeat: null,
    tick: null,
    snooze: null,
    createdAt: now,
    seq,
    listId,
  };
  const task = withEdit(withSeries(blank, series, today), edit, today);
  return withDone(task, { done, at: now, day: today }) ?? task;
}

export function addTasks({ listId, tasks }: CommandOf<'addTasks'>, context: Context): Outcome {
  const { household } = context;
  if (!household.lists.has(listId)) return refuse('listGone');
  if (household.tasks.size + tasks.length > LIMITS.tasks) return refuse('tooManyTasks');
  const badSeries = tasks.map(({ series }) => seriesProblem(series)).find(Boolean);
  if (badSeries) return refuse(badSeries);

  const created = tasks.map((task, index) =>
    newTask(task, listId, household.lastSeq + 1 + index, context),
  );
  const problem = created.map(taskProblem).find(Boolean);
  return problem ? refuse(problem) : { writes: created.map(putTask) };
}

/** Corrects the recap with the task: who is credited, and a title on the day of its tick. */
function corrections(stored: Task, task: Task, { household, today }: Context): Write[] {
  const { tick, title } = task;
  const corrected = {
    ...(tick && tick.by !== stored.tick?.by && { assignee: tick.by }),
    ...(tick?.day === today && title !== stored.title && { title }),
  };
  return Object.keys(corrected).length > 0 ? putEvent(stored, household, corrected) : [];
}

export function editTask({ taskId, edit }: CommandOf<'editTask'>, context: Context): Outcome {
  const { household, today } = context;
  const stored = household.tasks.get(taskId);
  if (!stored) return NOTHING;
  const problem = taskProblem({ ...stored, ...edit });
  if (problem) return refuse(problem);
  if (edit.listId && !household.lists.has(edit.listId)) return refuse('listGone');

  const task = withEdit(stored, edit, today);
  if (isSameJson(task, stored)) return NOTHING;
  return { writes: [putTask(task), ...corrections(stored, task, context)] };
}

export function setRepeat(command: CommandOf<'setRepeat'>, context: Context): Outcome {
  const stored = context.household.tasks.get(command.taskId);
  if (!stored) return NOTHING;
  const problem = seriesProblem(command);
  if (problem) return refuse(problem);
  const task = withSeries(stored, command, context.today);
  return isSameJson(task, stored) ? NOTHING : { writes: [putTask(task)] };
}

export function deleteTasks({ taskIds }: CommandOf<'deleteTasks'>, context: Context): Outcome {
  return { writes: tasksNamed(context.household, taskIds).map(dropTask) };
}

export function clearCompleted({ listId }: CommandOf<'clearCompleted'>, context: Context): Outcome {
  const completed = tasksOf(context.household, listId).filter(
    ({ tick, repeat }) => tick && !repeat,
  );
  return { writes: completed.map(dropTask) };
}
