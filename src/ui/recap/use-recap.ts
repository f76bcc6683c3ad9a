import { useMemo } from 'react';
import type { Locale, Names } from '../../core/model';
import { recapOf, type Recap } from '../../core/recap';
import { useEngine, useEngineState } from '../shell/context';

export interface RecapView {
  recap: Recap;
  names: Names;
  locale: Locale;
}

/** The last seven days, following each tick and the clock. */
export function useRecap(): RecapView {
  const engine = useEngine();
  const state = useEngineState((all) => all);
  return useMemo(() => {
    const { settings: names, now, locale, lists } = state;
    const recap = recapOf(engine.household.events.values(), names, now.at, locale, lists);
    return { recap, names, locale };
  }, [engine, state]);
}
