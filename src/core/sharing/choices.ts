import type { Outcome, Proposal } from './outcome';
import { asWritten } from './paste';

const ACTS = ['add', 'tick', 'reopen', 'handBack'] as const;

export type ChoiceName = (typeof ACTS)[number] | 'asWritten' | 'drop';

export function proposedChoice({ outcome }: Proposal): ChoiceName {
  return ACTS.find((kind) => kind === outcome.kind) ?? 'drop';
}

/** What the review lets one do with a line: as proposed, keep it as written, or drop it. */
export function choicesFor(proposal: Proposal): Map<ChoiceName, Proposal> {
  const { outcome, written } = proposal;
  const instead = (other: Outcome): Proposal => ({
    ...proposal,
    title: written,
    stranger: null,
    outcome: other,
  });
  const choices = new Map([[proposedChoice(proposal), proposal]]);
  const kept = asWritten(proposal);
  const isKept = outcome.kind === 'add' && outcome.task.title === written;
  if (kept.kind === 'add' && !isKept) choices.set('asWritten', instead(kept));
  if (!choices.has('drop')) choices.set('drop', instead({ kind: 'dropped' }));
  return choices;
}
