import type { Command } from './commands/command';
import type { Assignee, Day, Rule, Task } from './model';
import { asOf } from './repeats';
import { isSameRule, shiftedRule } from './schedule';
import { withSeries, type SeriesEdit } from './series-edit';
import { ruleProblem, withEdit, type TaskEdit } from './task-edit';

/** The controls that the user has touched. All others follow the task, through ticks and days. */
export interface Draft extends Omit<TaskEdit, 'assignee'> {
  whose?: Assignee;
  takeTurns?: boolean;
  rule?: Rule | null;
  /** Whether a new date moves the later times too. */
  movesLater?: boolean;
}

export function ruleIn(draft: Draft, task: Task): Rule | null {
  return draft.rule === undefined ? (task.repeat?.rule ?? null) : draft.rule;
}

/** Whether the draft's date is where a rule starts, and not a move of this time. */
export function startsRule(draft: Draft, task: Task): boolean {
  const rule = ruleIn(draft, task);
  return rule !== null && !(task.repeat && isSameRule(rule, task.repeat.rule));
}

/** What a draft means for the series, and for this time. */
function meaningOf(draft: Draft, task: Task): [SeriesEdit, TaskEdit] {
  const { whose, takeTurns, rule: _rule, movesLater, dueDate, ...fields } = draft;
  const rule = ruleIn(draft, task);
  if (!rule) {
    const dated = { ...fields, dueDate };
    return [{ rule }, whose ? { ...dated, assignee: whose } : dated];
  }

  const series = { rule, takeTurns, ...(whose !== task.repeat?.whose && { whose }) };
  if (!dueDate) return [series, fields];
  if (!task.repeat || startsRule(draft, task)) return [{ ...series, from: dueDate }, fields];
  if (!movesLater) return [series, { ...fields, dueDate }];
  return [{ ...series, rule: shiftedRule(rule, task.repeat.slot, dueDate), from: dueDate }, fields];
}

/** The task that saving would store. A rule that is not yet whole is left out. */
export function drafted(stored: Task, draft: Draft, today: Day): Task {
  const whole = ruleProblem(draft.rule) ? { ...draft, rule: undefined } : draft;
  const [series, edit] = meaningOf(whole, asOf(stored, today));
  return withEdit(withSeries(stored, series, today), edit, today);
}

export function commandFor(stored: Task, draft: Draft, today: Day): Command {
  const [series, edit] = meaningOf(draft, asOf(stored, today));
  const taskId = stored.id;
  return {
    type: 'together',
    commands: [
      { type: 'setRepeat', taskId, ...series },
      { type: 'editTask', taskId, edit },
    ],
  };
}
