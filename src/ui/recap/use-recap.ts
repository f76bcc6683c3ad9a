import type { Locale, Names } from '../../core/model';
import type { Recap } from '../../core/recap';
import { useEngine, useEngineState } from '../shell/context';

export interface RecapView {
  recap: Recap;
  names: Names;
  locale: Locale;
}

/** The last seven days, following each tick and the clock. */
export function useRecap(): RecapView {
  const { read } = useEngine();
  const state = useEngineState((all) => all);
  return { recap: read.recap(state), names: state.settings, locale: state.locale };
}
