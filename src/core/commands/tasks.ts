import { tasksOf } from '../household';
import { LIMITS, type Task } from '../model';
import { asOf } from '../repeats';
import { applyEdit, editProblem } from '../task-edit';
import { cleanText, textProblem } from '../text';
import {
  dropTask,
  NOTHING,
  putTask,
  refuse,
  type CommandOf,
  type Context,
  type Decision,
} from './command';
import { eventOf } from './ticks';

function insert(tasks: readonly Task[], { household }: Context): Decision {
  if (tasks.length === 0) return NOTHING;
  if (household.tasks.size + tasks.length > LIMITS.tasks) {
    return refuse('tooManyTasks');
  }
  const taskIds = tasks.map((task) => task.id);
  return { writes: tasks.map(putTask), undo: { type: 'deleteTasks', taskIds } };
}

function remove(tasks: readonly Task[]): Decision {
  if (tasks.length === 0) return NOTHING;
  return { writes: tasks.map(dropTask), undo: { type: 'restoreTasks', tasks } };
}

export function addTasks({ listId, tasks }: CommandOf<'addTasks'>, context: Context): Decision {
  const { household, now, today, newId } = context;
  if (!household.lists.has(listId)) return NOTHING;
  const problem = tasks.map(({ title }) => textProblem('TaskTitle', title)).find(Boolean);
  if (problem) return refuse(problem);

  const created = tasks.map(({ title, assignee = 'none', done = false }, index): Task => ({
    id: newId(),
    title: cleanText(title),
    assignee,
    dueDate: null,
    dueTime: null,
    reminderOffsetMin: null,
    repeat: null,
    takeTurns: false,
    tick: done ? { at: now, day: today, backOn: null, eventId: null } : null,
    createdAt: now,
    seq: household.lastSeq + 1 + index,
    listId,
    snooze: null,
  }));
  return insert(created, context);
}

export function editTask({ taskId, edit }: CommandOf<'editTask'>, context: Context): Decision {
  const { household, today } = context;
  const stored = household.tasks.get(taskId);
  if (!stored) return NOTHING;
  const problem = editProblem(stored, edit);
  if (problem) return refuse(problem);
  if (edit.listId && !household.lists.has(edit.listId)) return refuse('listGone');

  const task = applyEdit(asOf(stored, today), edit, today);
  const writes = [putTask(task)];
  const { tick, assignee } = task;
  if (tick?.eventId && assignee !== stored.assignee) {
    const event = household.events.get(tick.eventId) ?? eventOf(stored, tick.eventId, tick.at);
    writes.push({ table: 'events', id: event.id, row: { ...event, assignee } });
  }
  return { writes };
}

export function deleteTasks({ taskIds }: CommandOf<'deleteTasks'>, context: Context): Decision {
  return remove(taskIds.flatMap((id) => context.household.tasks.get(id) ?? []));
}

export function restoreTasks({ tasks }: CommandOf<'restoreTasks'>, context: Context): Decision {
  const { household } = context;
  const missing = tasks.filter(
    (task) => !household.tasks.has(task.id) && household.lists.has(task.listId),
  );
  return insert(missing, context);
}

export function clearCompleted(
  { listId }: CommandOf<'clearCompleted'>,
  context: Context,
): Decision {
  return remove(tasksOf(context.household, listId).filter((task) => task.tick && !task.repeat));
}
