import { useMemo } from 'react';
import type { WallClock } from '../../core/calendar';
import type { Locale, Names, Task } from '../../core/model';
import { NO_TASKS, type ListCounts, type Overview } from '../../core/overview';
import type { Repeating } from '../../core/repeats';
import { useEngine, useEngineState } from './context';

/** A task of any list as it is stored, or undefined once it has been deleted. */
export function useTask(id: string): Task | undefined {
  const { read } = useEngine();
  return useEngineState(() => read.task(id));
}

export function useOverview<Part>(select: (overview: Overview) => Part): Part {
  const { read } = useEngine();
  return useEngineState((state) => select(read.overview(state)));
}

export function useListCounts(listId: string): ListCounts {
  const open = useOverview(({ counts }) => (counts.get(listId) ?? NO_TASKS).open);
  const due = useOverview(({ counts }) => (counts.get(listId) ?? NO_TASKS).due);
  const total = useOverview(({ counts }) => (counts.get(listId) ?? NO_TASKS).total);
  return { open, due, total };
}

/** The repeats of all lists, as they stand today. */
export function useRepeats(): Repeating<Task>[] {
  return useEngineState(useEngine().read.repeats);
}

/** All that a task's words depend on besides the task. */
export interface Surroundings {
  names: Names;
  now: WallClock;
  locale: Locale;
}

/** It stays the same object through every change to a task, until the minute turns. */
export function useSurroundings(): Surroundings {
  const nameA = useEngineState(({ settings }) => settings.nameA);
  const nameB = useEngineState(({ settings }) => settings.nameB);
  const day = useEngineState(({ now }) => now.day);
  const time = useEngineState(({ now }) => now.time);
  const locale = useEngineState((state) => state.locale);
  return useMemo(
    () => ({ names: { nameA, nameB }, now: { day, time }, locale }),
    [nameA, nameB, day, time, locale],
  );
}
