import { lastAppliedTap, tasksNamed, type Write } from '../household';
import type { Task } from '../model';
import { withDone, type Ticking } from '../ticking';
import { NOTHING, putTask, type CommandOf, type Context, type Outcome } from './command';
import { putEvent } from './events';

/** Enough to recognise any tap that the system might still deliver again. */
const REMEMBERED_TAPS = 50;

/** A tick and its event are written together, and an untick takes back exactly that event. */
function tickWrites(stored: Task, ticking: Ticking, { household, newId }: Context): Write[] {
  const task = withDone(stored, ticking);
  if (!task) return [];
  if (task.tick) {
    const ticked = { ...task, tick: { ...task.tick, eventId: newId() } };
    return [putTask(ticked), ...putEvent(ticked, household)];
  }
  const id = stored.tick?.eventId;
  return id ? [putTask(task), { table: 'events', id, row: null }] : [putTask(task)];
}

export function setDone(command: CommandOf<'setDone'>, context: Context): Outcome {
  const ticking = { ...command, at: context.now, day: context.today };
  const tasks = tasksNamed(context.household, command.taskIds);
  return { writes: tasks.flatMap((task) => tickWrites(task, ticking, context)) };
}

export function widgetTap({ tap }: CommandOf<'widgetTap'>, context: Context): Outcome {
  const { appliedTaps, tasks } = context.household;
  if (lastAppliedTap(context.household) === tap.id) return NOTHING;
  // One that is known counts for nothing, but is the one to acknowledge: the widget still has it.
  const task = appliedTaps.includes(tap.id) ? undefined : tasks.get(tap.taskId);
  const row = [...appliedTaps.filter((id) => id !== tap.id), tap.id].slice(-REMEMBERED_TAPS);
  return { writes: [...(task ? tickWrites(task, tap, context) : []), { table: 'taps', row }] };
}

/** Changes who is credited with a tick, and nothing else. */
export function credit({ taskId, by }: CommandOf<'credit'>, { household }: Context): Outcome {
  const task = household.tasks.get(taskId);
  if (!task?.tick || task.tick.by === by) return NOTHING;
  const credited = { ...task, tick: { ...task.tick, by } };
  return { writes: [putTask(credited), ...putEvent(task, household, { assignee: by })] };
}

/** Opens one-offs for another round. What was done stays done in the recap. */
export function reopen({ taskIds }: CommandOf<'reopen'>, { household }: Context): Outcome {
  const ticked = tasksNamed(household, taskIds).filter(({ tick, repeat }) => tick && !repeat);
  return { writes: ticked.map((task) => putTask({ ...task, tick: null })) };
}
