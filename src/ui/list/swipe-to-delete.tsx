import { useState, type ReactNode } from 'react';
import { PanResponder, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '../parts/icon';
import { themed, usePalette } from '../theme/theme';

const SLOP = 12;
const FAR_ENOUGH = 96;

const useStyles = themed((palette) => ({
  behind: {
    ...StyleSheet.absoluteFill,
    paddingHorizontal: 20,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    backgroundColor: palette.overdue,
  },
  // Out of the pointer's reach, or letting go of a mouse button would click the row.
  front: { backgroundColor: palette.raised, pointerEvents: 'box-only' },
}));

interface SwipeProps {
  /** The first one given is kept. */
  onDelete(): void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A swipe to either side deletes; a short one springs back. */
export function SwipeToDelete({ onDelete, style, children }: SwipeProps): ReactNode {
  const styles = useStyles();
  const { raised } = usePalette();
  const [offset, setOffset] = useState(0);
  const [responder] = useState(() =>
    PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_event, { dx, dy }) =>
        Math.abs(dx) > SLOP && Math.abs(dx) > 2 * Math.abs(dy),
      onPanResponderTerminationRequest: () => false,
      onPanResponderMove: (_event, { dx }) => setOffset(dx),
      onPanResponderTerminate: () => setOffset(0),
      onPanResponderRelease: (_event, { dx }) => {
        setOffset(0);
        if (Math.abs(dx) > FAR_ENOUGH) onDelete();
      },
    }),
  );
  return (
    <View testID="task-row" {...responder.panHandlers}>
      {offset !== 0 && (
        <View style={styles.behind}>
          <Icon name="trash" color={raised} />
          <Icon name="trash" color={raised} />
        </View>
      )}
      <View
        style={[
          style,
          offset !== 0 && styles.front,
          offset !== 0 && { transform: [{ translateX: offset }] },
        ]}
      >
        {children}
      </View>
    </View>
  );
}
