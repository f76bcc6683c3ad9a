import type { Command } from '../commands/command';
import type { Person } from '../model';
import { peopleOf } from '../people';
import type { Outcome, Proposal } from './outcome';
import { byDay } from './reply-ticks';

function only<Kind extends Outcome['kind']>(
  kind: Kind,
  proposals: readonly Proposal[],
): (Outcome & { kind: Kind })[] {
  return proposals
    .map(({ outcome }) => outcome)
    .filter((outcome): outcome is Outcome & { kind: Kind } => outcome.kind === kind);
}

export interface Tally {
  added: number;
  reopened: number;
  ticked: number;
  /** The one person who has a part in every tick, if there is one. */
  tickedFor: Person | null;
}

export function tallyOf(proposals: readonly Proposal[]): Tally {
  const ticks = only('tick', proposals);
  const [person = null, partner] = peopleOf('both').filter((one) =>
    ticks.every(({ by }) => peopleOf(by).includes(one)),
  );
  return {
    added: only('add', proposals).length,
    reopened: new Set(only('reopen', proposals).map(({ taskId }) => taskId)).size,
    ticked: ticks.length,
    tickedFor: partner ? null : person,
  };
}

/** The whole paste as one change, so that it has one Undo. */
export function commandOf(proposals: readonly Proposal[], listId: string): Command {
  const ticks = only('tick', proposals)
    .sort((a, b) => byDay(a.countsFor, b.countsFor))
    .map(({ taskId, by, countsFor }): Command => {
      return { type: 'setDone', taskIds: [taskId], done: true, by, countsFor };
    });
  return {
    type: 'together',
    commands: [
      { type: 'addTasks', listId, tasks: only('add', proposals).map(({ task }) => task) },
      { type: 'reopen', taskIds: only('reopen', proposals).map(({ taskId }) => taskId) },
      ...ticks,
    ],
  };
}

export function handedBack(proposals: readonly Proposal[]): string[] {
  return proposals.flatMap(({ written, outcome }) => (outcome.kind === 'handBack' ? written : []));
}
