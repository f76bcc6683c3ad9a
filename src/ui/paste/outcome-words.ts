import { dueLabel } from '../../core/date-labels';
import type { Assignee } from '../../core/model';
import { nameOf, whoseOf } from '../../core/people';
import type { Tally } from '../../core/sharing/accept';
import type { ShareContext } from '../../core/sharing/line-details';
import type { Outcome, Proposal } from '../../core/sharing/outcome';
import { strings } from '../strings';

const { outcomes } = strings.review;

function sentences(parts: readonly (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

function outcomeWords(outcome: Outcome, { names, today, locale }: ShareContext): string {
  const whose = (assignee: Assignee = 'none'): string | null => whoseOf(assignee, names, locale);
  switch (outcome.kind) {
    case 'add': {
      const { done, assignee, dueDate, dueTime = null } = outcome.task;
      const due = dueDate && dueLabel(dueDate, dueTime, today, locale);
      return sentences([done ? outcomes.addDone : outcomes.add, whose(assignee), due]);
    }
    case 'tick': {
      const by = whose(outcome.by);
      if ((outcome.countsFor ?? today) > today) return by ? outcomes.earlyBy(by) : outcomes.early;
      return by ? outcomes.tickFor(by) : outcomes.tick;
    }
    case 'waits':
      return outcomes.waits(nameOf(outcome.turn, names));
    default:
      return outcomes[outcome.kind];
  }
}

/** What will become of a line. */
export function captionOf({ outcome, stranger }: Proposal, context: ShareContext): string {
  return sentences([outcomeWords(outcome, context), stranger && strings.review.stranger(stranger)]);
}

export function toComeWords({ ticked, added, reopened }: Tally): string {
  const { toTick, toAdd, toReopen, nothingToDo } = strings.review;
  const parts = [ticked > 0 && toTick(ticked), added > 0 && toAdd(added)];
  return sentences([...parts, reopened > 0 && toReopen(reopened)]) || nothingToDo;
}

/** "Ticked 5 for Kai", or nothing where nothing was done. */
export function doneWords(tally: Tally, { names }: ShareContext): string {
  const { ticked, tickedFor, added, reopened } = tally;
  const words = strings.paste;
  return sentences([
    ticked > 0 &&
      (tickedFor ? words.tickedFor(ticked, nameOf(tickedFor, names)) : words.ticked(ticked)),
    added > 0 && words.added(added),
    reopened > 0 && words.reopened(reopened),
  ]);
}
