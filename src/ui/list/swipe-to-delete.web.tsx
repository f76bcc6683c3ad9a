import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { SwipeBehind } from './swipe-behind';
import { SWIPE, useSwipeState, type SwipeProps } from './swipe-state';

export const SwipeArea = View;

// Out of the pointer's reach, or letting go of a mouse button would click the row.
const styles = StyleSheet.create({ swiped: { pointerEvents: 'box-only' } });

/** A browser has one thread anyway, so it is spared the phones' gesture and animation libraries. */
export function SwipeToDelete(props: SwipeProps): ReactNode {
  const [isSwiping, { begin, complete, rest }] = useSwipeState(props);
  const front = useRef<View & HTMLElement>(null);
  const start = useRef({ pageX: 0, pageY: 0 });
  const across = ({ nativeEvent }: GestureResponderEvent): number =>
    nativeEvent.pageX - start.current.pageX;
  const slideTo = (x: number): void => front.current?.style.setProperty('translate', `${x}px`);
  const end = (): void => {
    slideTo(0);
    rest();
  };

  return (
    <View
      testID="task-row"
      onStartShouldSetResponderCapture={({ nativeEvent: { pageX, pageY } }) => {
        start.current = { pageX, pageY };
        return false;
      }}
      onMoveShouldSetResponderCapture={(event) => {
        const down = Math.abs(event.nativeEvent.pageY - start.current.pageY);
        return Math.abs(across(event)) > Math.max(SWIPE.slop, 2 * down);
      }}
      onResponderGrant={begin}
      onResponderMove={(event) => slideTo(across(event))}
      onResponderTerminationRequest={() => false}
      onResponderTerminate={end}
      onResponderRelease={(event) => {
        end();
        if (Math.abs(across(event)) > SWIPE.farEnough) complete();
      }}
    >
      {isSwiping && <SwipeBehind />}
      <View ref={front} style={[props.style, isSwiping && styles.swiped]}>
        {props.children}
      </View>
    </View>
  );
}
