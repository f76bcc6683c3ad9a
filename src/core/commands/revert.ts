import type { Household, Write } from '../household';
import { isSameJson } from '../json';
import { LIMITS } from '../model';
import { refuse, type CommandOf, type Context, type Outcome, type TaskChange } from './command';
import { eventOf } from './events';

/** What some writes are about to do to each task. An event's write follows its task's. */
export function changesIn(writes: readonly Write[], household: Household): TaskChange[] {
  const changes = new Map<string, TaskChange>();
  let change: TaskChange | undefined;
  for (const write of writes) {
    if (write.table === 'tasks') {
      const { id: taskId, row: after } = write;
      const before = household.tasks.get(taskId) ?? null;
      change = { taskId, before, after, events: changes.get(taskId)?.events ?? [] };
      changes.set(taskId, change);
    } else if (write.table === 'events') {
      const event = change?.before && eventOf(change.before, household);
      change?.events.push({
        ...write,
        row: event?.id === write.id ? event : (household.events.get(write.id) ?? null),
      });
    }
  }
  return [...changes.values()];
}

/** The changes that can still be undone: those to tasks untouched since, in lists that remain. */
export function revertible(changes: readonly TaskChange[], household: Household): TaskChange[] {
  return changes.filter(
    ({ taskId, before, after }) =>
      isSameJson(household.tasks.get(taskId) ?? null, after) &&
      (!before || household.lists.has(before.listId)),
  );
}

export function revert({ changes }: CommandOf<'revert'>, { household }: Context): Outcome {
  const undone = revertible(changes, household);
  const restored = undone.filter(({ after }) => !after).length;
  if (household.tasks.size + restored > LIMITS.tasks) return refuse('tooManyTasks');
  const writes = undone.flatMap(({ taskId, before, events }): Write[] => [
    { table: 'tasks', id: taskId, row: before },
    ...events,
  ]);
  return { writes };
}
