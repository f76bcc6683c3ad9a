import type { Assignee, Chore, Day, Person } from '../model';
import { compareText } from '../order';
import { peopleOf } from '../people';
import { asOf, occurrences } from '../repeats';
import { sectionOf } from '../sections';
import { withDone } from '../ticking';
import type { Match } from './match';
import type { Outcome } from './outcome';

/** After this time and the two that follow it, a rota only repeats itself. */
const TIMES_TO_CHECK = 3;

/** The other person, if they have a turn between today and `day`. */
function turnBefore(task: Chore, day: Day, by: Assignee, today: Day): Person | undefined {
  let checked = 0;
  for (const time of occurrences(task, today)) {
    if (time.day >= day || ++checked > TIMES_TO_CHECK) break;
    const [person, partner] = peopleOf(time.assignee);
    if (person && !partner && !peopleOf(by).includes(person)) return person;
  }
  return undefined;
}

function isDoneFor(task: Chore, day: Day | null, today: Day): boolean {
  if (day === null) return sectionOf(task, today) === 'done';
  return !!task.tick?.was && day <= task.tick.was.dueDate;
}

export const byDay = (a: Day | null | undefined, b: Day | null | undefined): number =>
  compareText(a ?? '', b ?? '');

/** What each ticked line does to its task. A repeat's lines are tried in day order, one on another. */
export function ticksOf(matches: readonly Match[], today: Day): Map<Match, Outcome> {
  const ticked = new Map<string, Chore>();
  const outcomeOf = ({ task: { id: taskId }, task: stored, details }: Match): Outcome => {
    const task = ticked.get(taskId) ?? stored;
    if (task.repeat && isDoneFor(task, details.dueDate, today)) return { kind: 'alreadyDone' };
    const by = details.assignee === 'none' ? task.assignee : details.assignee;
    const countsFor = (task.repeat && (details.dueDate ?? task.dueDate)) ?? undefined;
    const after = withDone(task, { done: true, at: 0, day: today, countsFor, by });
    if (!after) return { kind: 'alreadyDone' };
    const turn = countsFor && turnBefore(task, countsFor, by, today);
    if (turn) return { kind: 'waits', turn };
    ticked.set(taskId, asOf(after, today));
    return { kind: 'tick', taskId, by, countsFor };
  };
  const inOrder = [...matches].sort((a, b) => byDay(a.details.dueDate, b.details.dueDate));
  return new Map(inOrder.map((match) => [match, outcomeOf(match)]));
}
