import { useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

/** How far a finger moves sideways before it is a swipe, and how far it must go to delete. */
export const SWIPE = { slop: 12, farEnough: 96 };

export interface SwipeProps {
  taskId: string;
  onDelete(): void;
  /** It must be opaque, to hide what lies behind. */
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

interface SwipeSteps {
  begin(): void;
  /** Deletes the task that the swipe began on, unless the list has given its row to another. */
  complete(): void;
  rest(): void;
}

/** Whether a row is being swiped, and steps that stay the same however often it is recycled. */
export function useSwipeState(props: SwipeProps): [boolean, SwipeSteps] {
  const [isSwiping, setSwiping] = useState(false);
  const latest = useRef(props);
  const begunOn = useRef<string>(null);
  useLayoutEffect(() => void (latest.current = props));

  const [steps] = useState((): SwipeSteps => ({
    begin() {
      begunOn.current = latest.current.taskId;
      setSwiping(true);
    },
    complete() {
      if (begunOn.current === latest.current.taskId) latest.current.onDelete();
    },
    rest: () => setSwiping(false),
  }));
  return [isSwiping, steps];
}
