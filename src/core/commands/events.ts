import type { Household, Write } from '../household';
import type { CompletionEvent, Task } from '../model';

/** The event of a task's tick. One too old to be loaded is made again from the tick. */
export function eventOf(task: Task, { events }: Household): CompletionEvent | null {
  const { id: taskId, listId, title, tick } = task;
  if (!tick?.eventId) return null;
  const { eventId: id, by: assignee, at: completedAt } = tick;
  const repeats = task.repeat !== null;
  return events.get(id) ?? { id, taskId, listId, title, assignee, completedAt, repeats };
}

/** Writes the event of a task's tick, if it has one, with any corrections. */
export function putEvent(
  task: Task,
  household: Household,
  corrected: Partial<CompletionEvent> = {},
): Write[] {
  const event = eventOf(task, household);
  return event ? [{ table: 'events', id: event.id, row: { ...event, ...corrected } }] : [];
}
