import { END_OF_DAY, HOUR, instantOf, laterOf } from '../calendar';
import { asOf, isOutstanding } from '../repeats';
import { occurrenceAfter } from '../schedule';
import { NOTHING, putTask, type CommandOf, type Context, type Decision } from './command';
import { tickWrites } from './ticks';

export function skip({ taskId, day }: CommandOf<'skip'>, { household, today }: Context): Decision {
  const stored = household.tasks.get(taskId);
  const task = stored && asOf(stored, today);
  if (!task?.repeat || task.tick || task.dueDate !== day) return NOTHING;
  const dueDate = occurrenceAfter(task.repeat, day, laterOf(day, today));
  return {
    writes: [putTask({ ...task, dueDate })],
    undo: { type: 'editTask', taskId, edit: { dueDate: day } },
  };
}

/** Done on a notification finishes the occurrence that it was for, which may not be today's. */
export function reminderDone(command: CommandOf<'reminderDone'>, context: Context): Decision {
  const { taskId, day } = command;
  const { household, now, today } = context;
  const task = household.tasks.get(taskId);
  if (!task || !isOutstanding(task, day)) return NOTHING;

  const isOvertaken = task.repeat && occurrenceAfter(task.repeat, day, day) <= today;
  const when = isOvertaken
    ? { at: instantOf(day, task.dueTime ?? END_OF_DAY), day }
    : { at: now, day: task.repeat ? laterOf(day, today) : today };
  return { writes: tickWrites(taskId, { done: true, ...when }, context) };
}

export function snooze({ taskId, day }: CommandOf<'snooze'>, context: Context): Decision {
  const task = context.household.tasks.get(taskId);
  if (!task || !isOutstanding(task, day)) return NOTHING;
  return { writes: [putTask({ ...task, snooze: { day, until: context.now + HOUR } })] };
}
