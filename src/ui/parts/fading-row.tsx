import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Platform, ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';
import { themed } from '../theme/theme';

const FADE = 32;

const GRADIENT = Platform.OS === 'web' ? 'backgroundImage' : 'experimental_backgroundImage';

const useStyles = themed(({ ground }) => {
  const fadeFrom = (side: 'left' | 'right'): ViewStyle => ({
    position: 'absolute',
    top: 0,
    bottom: 0,
    [side]: 0,
    width: FADE,
    pointerEvents: 'none',
    [GRADIENT]: `linear-gradient(to ${side}, ${ground}00, ${ground} 90%)`,
  });
  return { row: { flexDirection: 'row' }, left: fadeFrom('left'), right: fadeFrom('right') };
});

interface FadingRowProps {
  style?: StyleProp<ViewStyle>;
  contentStyle?: StyleProp<ViewStyle>;
  /** The child to keep in view. */
  centred?: View | null;
  children: ReactNode;
}

/** A row on the ground that scrolls sideways, and fades out at an edge that has more behind it. */
export function FadingRow({ style, contentStyle, centred, children }: FadingRowProps): ReactNode {
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  const row = useRef<View>(null);
  const [room, setRoom] = useState(0);
  const [length, setLength] = useState(0);
  const [offset, setOffset] = useState(0);

  const hasMoved = useRef(false);
  useEffect(() => {
    if (!row.current || room === 0 || length === 0) return;
    centred?.measureLayout(row.current, (left, _top, width) => {
      const x = Math.max(0, left - Math.max(FADE / 2, (room - width) / 2));
      scroller.current?.scrollTo({ x, animated: hasMoved.current });
      hasMoved.current = true;
    });
  }, [centred, room, length]);

  return (
    <View style={style}>
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setOffset(nativeEvent.contentOffset.x)}
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}
        onContentSizeChange={setLength}
      >
        <View ref={row} collapsable={false} style={[styles.row, contentStyle]}>
          {children}
        </View>
      </ScrollView>
      {offset > 1 && <View testID="fade-left" style={styles.left} />}
      {room > 0 && length - room - offset > 1 && <View testID="fade-right" style={styles.right} />}
    </View>
  );
}
