import type { CommandOf } from '../core/commands/command';
import { revertible } from '../core/commands/revert';
import type { Household } from '../core/household';
import type { Task } from '../core/model';
import { overviewOf, type Overview } from '../core/overview';
import { recapOf, type Recap } from '../core/recap';
import { repeatsAmong, type Repeating } from '../core/repeats';
import type { EngineState } from './engine';

/** Works a thing out when it is first asked for, and keeps it for as long as the state stands. */
function onceEach<T>(work: (state: EngineState) => T): (state: EngineState) => T {
  const known = new WeakMap<EngineState, T>();
  return (state) => {
    const value = known.get(state) ?? work(state);
    known.set(state, value);
    return value;
  };
}

/** What screens may ask about the household, beyond the active list that the state holds. */
export interface Reader {
  /** As it is stored. */
  task(id: string): Task | undefined;
  overview(state: EngineState): Overview;
  recap(state: EngineState): Recap;
  /** Of all lists, as they stand today. */
  repeats(state: EngineState): Repeating<Task>[];
  canUndo(undo: CommandOf<'revert'>): boolean;
}

export function readerOf(household: Household): Reader {
  return {
    task: (id) => household.tasks.get(id),
    overview: onceEach(({ now }) => overviewOf(household, now.day)),
    recap: onceEach(({ settings, now, locale, lists }) =>
      recapOf(household.events.values(), settings, now.at, locale, lists),
    ),
    repeats: onceEach(({ now }) => repeatsAmong(household.tasks.values(), now.day)),
    canUndo: ({ changes }) => revertible(changes, household).length > 0,
  };
}
