import { END_OF_DAY } from '../calendar';
import type { Chore, Day } from '../model';
import { byCreation, bySection } from '../order';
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
  /** The repeat that comes up first, if nothing that was left out can come before it. */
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

function soonestOf(chores: readonly Chore[]): Chore | undefined {
  const when = ({ dueDate, dueTime }: Chore): string => `${dueDate} ${dueTime ?? END_OF_DAY}`;
  const isSooner = (a: Chore, b: Chore): boolean =>
    when(a) === when(b) ? byCreation(a, b) < 0 : when(a) < when(b);
  return chores.reduce((best, one) => (best && !isSooner(one, best) ? best : one), chores[0]);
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
  const next = soonestOf([...comingUp, ...tickedToday.filter(({ repeat }) => repeat)]);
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
