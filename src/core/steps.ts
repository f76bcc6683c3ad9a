import { plusDays } from './calendar';
import type { Command } from './commands/command';
import type { Day, Task } from './model';
import { isOutstanding, repeats } from './repeats';
import { sectionOf } from './sections';

export type StepName = 'doneEarly' | 'untick' | 'doneYesterday' | 'tomorrow' | 'skip' | 'skipNext';

/** Something to do with a task in one press, other than what its circle does. */
export interface Step {
  name: StepName;
  command: Command;
}

/** A missed daily or weekly chore will soon come round again. Missed rent must not be let go. */
export function canLapse({ repeat }: Task): boolean {
  return repeat !== null && repeat.rule.kind !== 'monthly';
}

/** What "Skip missed" would skip, of tasks as they stand today. */
export function lapsedAmong(tasks: readonly Task[], today: Day): Task[] {
  return tasks.filter((task) => canLapse(task) && repeats(task) && task.dueDate < today);
}

/** The steps that apply to a task as it stands today. */
export function stepsFor(task: Task, today: Day): Step[] {
  const { id: taskId, tick } = task;
  const taskIds = [taskId];
  const [yesterday, tomorrow] = [plusDays(today, -1), plusDays(today, 1)];
  const section = sectionOf(task, today);
  const steps: Step[] = [];
  const offer = (name: StepName, command: Command): number => steps.push({ name, command });

  if (repeats(task) && section === 'comingUp') {
    offer('doneEarly', { type: 'setDone', taskIds, done: true, countsFor: task.dueDate });
    if (tick) offer('untick', { type: 'setDone', taskIds, done: false });
  }
  if (section === 'toDo' && task.dueDate !== tomorrow) {
    offer('tomorrow', { type: 'editTask', taskId, edit: { dueDate: tomorrow } });
  }
  if (repeats(task)) {
    // Skipping what was missed never skips today's.
    const through = task.dueDate < today ? yesterday : task.dueDate;
    offer(tick ? 'skipNext' : 'skip', { type: 'skip', taskIds, through });
  }
  if (isOutstanding(task, yesterday)) {
    const late = { countsFor: yesterday, on: yesterday };
    offer('doneYesterday', { type: 'setDone', taskIds, done: true, ...late });
  }
  return steps;
}
