import { useState, type ReactNode } from 'react';
import { PanResponder, View, type StyleProp, type ViewStyle } from 'react-native';
import { SWIPE, SwipeBehind } from './swipe-behind';

export const SwipeArea = View;

export interface SwipeProps {
  onDelete(): void;
  /** It must be opaque, to hide what lies behind. */
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A swipe to either side deletes; a short one springs back. */
export function SwipeToDelete({ onDelete, style, children }: SwipeProps): ReactNode {
  const [offset, setOffset] = useState(0);
  const [latest] = useState({ onDelete });
  latest.onDelete = onDelete;
  const [responder] = useState(() =>
    PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_event, { dx, dy }) =>
        Math.abs(dx) > Math.max(SWIPE.slop, 2 * Math.abs(dy)),
      onPanResponderMove: (_event, { dx }) => setOffset(dx),
      onPanResponderTerminate: () => setOffset(0),
      onPanResponderRelease: (_event, { dx }) => {
        setOffset(0);
        if (Math.abs(dx) > SWIPE.farEnough) latest.onDelete();
      },
    }),
  );
  return (
    <View testID="task-row" {...responder.panHandlers}>
      {offset !== 0 && <SwipeBehind />}
      <View style={[style, { transform: [{ translateX: offset }] }]}>{children}</View>
    </View>
  );
}
