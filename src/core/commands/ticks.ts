import { tasksOf, type Write } from '../household';
import type { CompletionEvent, Instant, Task } from '../model';
import { asOf, withDone, type Ticking } from '../repeats';
import { NOTHING, putTask, type CommandOf, type Context, type Decision } from './command';

/** Enough to recognise any tap that the system might still deliver again. */
const REMEMBERED_TAPS = 50;

export function eventOf(task: Task, id: string, completedAt: Instant): CompletionEvent {
  const { listId, title, assignee } = task;
  return { id, taskId: task.id, listId, title, assignee, completedAt, repeats: !!task.repeat };
}

/** A tick and its event are written together, and an untick takes back exactly that event. */
export function tickWrites(taskId: string, ticking: Ticking, context: Context): Write[] {
  const stored = context.household.tasks.get(taskId);
  const task = stored && withDone(stored, ticking);
  if (!task) return [];

  if (!task.tick) {
    const id = stored.tick?.eventId;
    return id ? [putTask(task), { table: 'events', id, row: null }] : [putTask(task)];
  }
  const id = context.newId();
  return [
    putTask({ ...task, tick: { ...task.tick, eventId: id } }),
    { table: 'events', id, row: eventOf(task, id, ticking.at) },
  ];
}

export function setDone({ taskIds, done }: CommandOf<'setDone'>, context: Context): Decision {
  const ticking = { done, at: context.now, day: context.today };
  const writes = taskIds.flatMap((taskId) => tickWrites(taskId, ticking, context));
  return writes.length > 0 ? { writes, undo: { type: 'setDone', taskIds, done: !done } } : NOTHING;
}

export function widgetTap({ tap }: CommandOf<'widgetTap'>, context: Context): Decision {
  const { appliedTaps } = context.household;
  if (appliedTaps.includes(tap.id)) return NOTHING;
  const row = [...appliedTaps, tap.id].slice(-REMEMBERED_TAPS);
  return { writes: [...tickWrites(tap.taskId, tap, context), { table: 'taps', row }] };
}

/** Starts a list over. What was done stays done in the recap. */
export function untickAll({ listId }: CommandOf<'untickAll'>, context: Context): Decision {
  const ticked = tasksOf(context.household, listId).flatMap((task) => {
    const { tick } = asOf(task, context.today);
    return tick ? [{ task, tick }] : [];
  });
  if (ticked.length === 0) return NOTHING;
  const ticks = ticked.map(({ task, tick }) => ({ taskId: task.id, tick }));
  return {
    writes: ticked.map(({ task }) => putTask({ ...task, tick: null })),
    undo: { type: 'restoreTicks', ticks },
  };
}

export function restoreTicks({ ticks }: CommandOf<'restoreTicks'>, context: Context): Decision {
  const writes = ticks.flatMap(({ taskId, tick }) => {
    const task = context.household.tasks.get(taskId);
    const stillFits = task && !task.tick && (task.repeat === null) === (tick.backOn === null);
    return stillFits ? [putTask({ ...task, tick })] : [];
  });
  return { writes };
}
