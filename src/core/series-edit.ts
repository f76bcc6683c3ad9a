import { latestOf, plusDays } from './calendar';
import type { Assignee, Day, Rule, Task } from './model';
import { asOf, canTakeTurns, repeats, rewound } from './repeats';
import { countsFromTick, fallsAlike, firstFittingDay, fittingDay, isSameRule } from './schedule';
import { shownAs } from './sections';
import { consistent } from './task-edit';

/** A change to a repeat from now on. What is left out stays. */
export interface SeriesEdit {
  /** Null ends the repeat. */
  rule?: Rule | null;
  /** Starts the rule afresh, on its first fitting day from this one. */
  from?: Day;
  whose?: Assignee;
  takeTurns?: boolean;
}

/** Where a new or changed rule starts, if the user names no day. */
function startOf(rule: Rule, task: Task, today: Day): Day {
  if (!repeats(task)) return firstFittingDay(rule, latestOf(today, task.dueDate ?? today));
  const { tick, repeat } = task;
  const gap = countsFromTick(rule) ? rule.every : 1;
  const from = tick ? latestOf(today, plusDays(tick.day, gap)) : today;
  // A new interval alone leaves a time that is ahead where it is, if that is within the interval.
  const keepsBeat =
    fallsAlike(rule, repeat.rule) && repeat.slot >= today && !(tick && countsFromTick(rule));
  return keepsBeat ? fittingDay(rule, repeat.slot, from) : firstFittingDay(rule, from);
}

/** A repeat that is ticked stays done, as the time that was ticked. */
function asOneOff(task: Task, today: Day): Task {
  const { tick } = task;
  const { assignee, dueDate } = shownAs(task, tick?.day ?? today);
  return { ...task, assignee, dueDate, repeat: null, tick: tick && { ...tick, was: null } };
}

export function withSeries(stored: Task, edit: SeriesEdit, today: Day): Task {
  const shown = asOf(stored, today);
  const { repeat } = shown;
  const { rule = repeat?.rule, whose = repeat?.whose ?? shown.assignee, from } = edit;
  if (!rule) return repeat ? asOneOff(shown, today) : stored;

  const takeTurns = canTakeTurns(whose) && (edit.takeTurns ?? repeat?.takeTurns ?? false);
  const task = rewound(stored, today);
  if (task.repeat && from === undefined && isSameRule(rule, task.repeat.rule)) {
    if (!edit.whose && takeTurns === task.repeat.takeTurns) return stored;
    const assignee = edit.whose ?? task.assignee;
    return { ...task, assignee, repeat: { ...task.repeat, whose, takeTurns } };
  }

  const slot = from ? firstFittingDay(rule, from) : startOf(rule, shown, today);
  return consistent({
    ...shown,
    dueDate: slot,
    assignee: whose,
    repeat: { rule, slot, whose, takeTurns, setOn: today, rest: null },
    // The time that was ticked is not on the new schedule, so an untick cannot return to it.
    tick: repeat && shown.tick && { ...shown.tick, was: null },
    snooze: slot === shown.dueDate ? shown.snooze : null,
  });
}
