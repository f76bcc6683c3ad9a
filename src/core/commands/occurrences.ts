import { HOUR, latestOf, plusDays } from '../calendar';
import { tasksNamed } from '../household';
import type { Repeat, Task } from '../model';
import {
  asOf,
  isOutstanding,
  onSlot,
  repeatsAmong,
  restOf,
  slotAfter,
  type Repeating,
} from '../repeats';
import { fittingDay } from '../schedule';
import { NOTHING, putTask, type CommandOf, type Context, type Outcome } from './command';

function resting(task: Repeating<Task>, rest: Repeat['rest']): Repeating<Task> {
  return { ...task, snooze: null, repeat: { ...task.repeat, rest } };
}

/** Moves repeats past a day, with no credit and no change of turn. */
export function skip(command: CommandOf<'skip'>, { household, today }: Context): Outcome {
  const { taskIds, through, isAway } = command;
  const writes = repeatsAmong(tasksNamed(household, taskIds), today)
    .filter(({ dueDate }) => dueDate <= through)
    .map((task) => {
      const from = restOf(task, today)?.from ?? task.repeat.slot;
      const rest = isAway ? { from, until: plusDays(through, 1) } : null;
      return putTask(onSlot(resting(task, rest), slotAfter(task.repeat, through), today));
    });
  return { writes };
}

/** Ends a holiday early. Each resting repeat is due on its next day from today. */
export function comeBack(_command: CommandOf<'comeBack'>, { household, today }: Context): Outcome {
  const writes = repeatsAmong(household.tasks.values(), today).flatMap((task) => {
    const rest = restOf(task, today);
    if (!rest) return [];
    const { tick, repeat } = task;
    const from = latestOf(today, rest.from, tick ? plusDays(tick.day, 1) : today);
    return putTask(onSlot(resting(task, null), fittingDay(repeat.rule, rest.from, from), today));
  });
  return { writes };
}

export function snooze({ taskId, day }: CommandOf<'snooze'>, context: Context): Outcome {
  const task = context.household.tasks.get(taskId);
  if (!task || !isOutstanding(asOf(task, context.today), day)) return NOTHING;
  return { writes: [putTask({ ...task, snooze: { day, until: context.now + HOUR } })] };
}
