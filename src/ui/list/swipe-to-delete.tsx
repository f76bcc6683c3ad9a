import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { SwipeBehind } from './swipe-behind';
import { SWIPE, useSwipeState, type SwipeProps } from './swipe-state';

export const SwipeArea = GestureHandlerRootView;

const SPRING_BACK = { duration: 150 };

/** A swipe to either side deletes; a short one springs back. The row moves on the UI thread. */
export function SwipeToDelete(props: SwipeProps): ReactNode {
  const [isSwiping, { begin, complete, rest }] = useSwipeState(props);
  const offset = useSharedValue(0);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  // Made once, since each new gesture is copied to the UI thread.
  const swipe = useMemo(() => {
    const { slop, farEnough } = SWIPE;
    const remove = (): void => {
      complete();
      // At once, because the list gives this view to another task.
      offset.set(0);
      rest();
    };
    return Gesture.Pan()
      .activeOffsetX([-slop, slop])
      .failOffsetY([-slop, slop])
      .onStart(() => scheduleOnRN(begin))
      .onUpdate(({ translationX }) => offset.set(translationX))
      .onEnd(({ translationX }, wasLetGo) => {
        if (wasLetGo && Math.abs(translationX) > farEnough) return scheduleOnRN(remove);
        offset.set(withTiming(0, SPRING_BACK, (isBack) => isBack && scheduleOnRN(rest)));
      });
  }, [begin, complete, offset, rest]);

  return (
    <GestureDetector gesture={swipe}>
      <View testID="task-row" collapsable={false}>
        {isSwiping && <SwipeBehind />}
        <Animated.View style={[props.style, slide]}>{props.children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
