import { useCallback } from 'react';
import type { Task } from '../../core/model';
import type { Step } from '../../core/steps';
import { strings } from '../strings';
import { useAct } from './notices';

/** Takes a step, such as Skip, and says so with Undo. */
export function useStep(): (step: Step, task: Task) => void {
  const act = useAct();
  return useCallback(
    ({ name, command }, { title }) => act(command, () => strings.steps.notices[name](title)),
    [act],
  );
}
