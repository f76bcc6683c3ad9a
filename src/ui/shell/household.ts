import type { Task } from '../../core/model';
import { useEngine, useEngineState } from './context';

/** A task of any list as it is stored, or undefined once it has been deleted. */
export function useTask(id: string): Task | undefined {
  const engine = useEngine();
  return useEngineState(() => engine.household.tasks.get(id));
}
