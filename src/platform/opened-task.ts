import type { Notifications } from '../engine/device';

let listener: ((taskId: string) => void) | null = null;
let waiting: string | null = null;

/** A notification can be tapped before there is a screen to show its task. */
export function openTask(taskId: string): void {
  if (listener) listener(taskId);
  else waiting = taskId;
}

export const onOpenTask: Notifications['onOpenTask'] = (next) => {
  listener = next;
  if (waiting !== null) next(waiting);
  waiting = null;
  return () => (listener = null);
};
