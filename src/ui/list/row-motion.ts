import { AccessibilityInfo, LayoutAnimation } from 'react-native';

let isMotionReduced = true;
const follow = (reduced: boolean): void => void (isMotionReduced = reduced);
void AccessibilityInfo.isReduceMotionEnabled().then(follow);
AccessibilityInfo.addEventListener('reduceMotionChanged', follow);

/** Lets the rows that the next change moves glide to their places. */
export function animateNextMove(): void {
  if (isMotionReduced) return;
  LayoutAnimation.configureNext({ duration: 200, update: { type: 'easeOut' } });
}
