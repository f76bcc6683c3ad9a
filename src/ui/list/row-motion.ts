import { useCallback, useEffect, useRef } from 'react';
import { AccessibilityInfo, LayoutAnimation } from 'react-native';

/** Gives a function that lets the rows which the next change moves glide to their places. */
export function useRowMotion(): () => void {
  const isReduced = useRef(true);
  useEffect(() => {
    const follow = (reduced: boolean): void => void (isReduced.current = reduced);
    void AccessibilityInfo.isReduceMotionEnabled().then(follow);
    const watching = AccessibilityInfo.addEventListener('reduceMotionChanged', follow);
    return () => watching.remove();
  }, []);
  return useCallback(() => {
    if (!isReduced.current)
      LayoutAnimation.configureNext({ duration: 200, update: { type: 'easeOut' } });
  }, []);
}
