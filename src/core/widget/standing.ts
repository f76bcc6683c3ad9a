import type { Chore, Day } from '../model';
import { bySection } from '../order';
import type { Snapshot } from './snapshot';
import { countOn, firstDayOf } from './tally';

/** What a widget can be sure of on a day. A snapshot of a long list leaves some of it unknown. */
export interface Standing {
  /** The part of To do that the snapshot holds. */
  toDo: Chore[];
  /** All of To do, or null where that is not known. */
  count: number | null;
  /** The ticked rows that may follow To do, today's first. */
  ticked: Chore[];
  /** Today's chores were ticked, and what is left has no date or a later one. */
  isTodayDone: boolean;
  next: Chore | null;
  latestTick: Chore | null;
  /** The other lists with something due. A count is null where it is past what was tallied. */
  others: { title: string; count: number | null }[];
}

function latestTickOf(chores: readonly Chore[]): Chore | null {
  return chores.reduce<Chore | null>(
    (latest, chore) => ((chore.tick?.at ?? 0) >= (latest?.tick?.at ?? 0) ? chore : latest),
    null,
  );
}

function othersOn({ others, takenOn }: Snapshot, today: Day): Standing['others'] {
  if (today < takenOn) return [];
  return others
    .map(({ title, due }) => ({ title, count: countOn(due, takenOn, today) }))
    .filter(({ count }) => count !== 0);
}

/** `chores` are the snapshot's, as they stand today and in order. */
export function standingOf(snapshot: Snapshot, chores: readonly Chore[], today: Day): Standing {
  const { toDo, comingUp, done } = bySection(chores, today);
  const leftOut = countOn(snapshot.rest, snapshot.takenOn, today);
  const holdsToDo = leftOut === 0;
  const tickedToday = done.filter(({ tick }) => tick?.day === today);
  const tickedBefore = [...done, ...comingUp].filter(({ tick }) => tick && tick.day !== today);
  const isDue = ({ dueDate }: Chore): boolean => dueDate !== null && dueDate <= today;
  const [next] = comingUp;
  const firstLeftOut = firstDayOf(snapshot.rest);
  return {
    toDo,
    count: leftOut === null ? null : toDo.length + leftOut,
    ticked: holdsToDo && !snapshot.hideCompleted ? [...tickedToday, ...tickedBefore] : [],
    isTodayDone:
      holdsToDo && !toDo.some(isDue) && tickedToday.some((chore) => chore.repeat || isDue(chore)),
    next: next?.dueDate && (firstLeftOut === null || next.dueDate < firstLeftOut) ? next : null,
    latestTick: latestTickOf(tickedToday),
    others: othersOn(snapshot, today),
  };
}
