import { useRef, type ReactNode, type RefObject } from 'react';
import { StyleSheet, Text, View, type ViewStyle } from 'react-native';
import type { Scheme } from '../../core/palette';
import { widgetColors, type WidgetColors } from '../../core/widget/colors';
import { FRAME, LEADING, type WidgetSize } from '../../core/widget/layout';
import type { Action, Cell, Line, Piece } from '../../core/widget/lines';
import { symbolPaths } from '../../core/widget/symbols';
import type { WidgetView } from '../../core/widget/view';
import { Badges } from '../parts/badges';
import { Path, Svg } from '../parts/svg';
import { Touch } from '../parts/touch';

const styles = StyleSheet.create({
  widget: { borderRadius: FRAME.radius, padding: FRAME.margin, gap: FRAME.gap, overflow: 'hidden' },
  line: { flexDirection: 'row', borderRadius: FRAME.plateRadius },
  cell: { justifyContent: 'center' },
  run: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  words: { textAlign: 'left' },
  symbol: { flexShrink: 0 },
});

function PieceView({ piece, colors }: { piece: Piece; colors: WidgetColors }): ReactNode {
  const { size } = piece;
  if (piece.kind === 'badge') {
    return <Badges badges={[piece]} size={size} palette={colors} quiet={piece.isQuiet} />;
  }
  const color = colors[piece.tone];
  if (piece.kind === 'symbol') {
    return (
      <Svg width={size} height={size} viewBox="0 0 24 24" style={styles.symbol} aria-hidden>
        {symbolPaths(piece.name, color, colors.onAccent).map((path) => (
          <Path key={path.d} {...path} strokeLinecap="round" strokeLinejoin="round" />
        ))}
      </Svg>
    );
  }
  const style = {
    color,
    fontSize: size,
    lineHeight: size * LEADING,
    fontWeight: piece.isBold ? '700' : '400',
    flexShrink: piece.isRigid ? 0 : 1,
  } as const;
  return (
    <Text allowFontScaling={false} numberOfLines={piece.lines} style={[styles.words, style]}>
      {piece.text}
    </Text>
  );
}

function widthOf({ width }: Cell): ViewStyle {
  if (width === 'rest') return { flex: 1 };
  return width === 'content' ? {} : { width, alignItems: 'center' };
}

interface LineProps {
  line: Line;
  colors: WidgetColors;
  /** The task last pressed, whose circle keeps the keyboard's focus. */
  pressed: RefObject<string | null>;
  onAction(action: Action): void;
}

function LineView({ line, colors, pressed, onAction }: LineProps): ReactNode {
  const [paddingStart, paddingEnd] = line.inset;
  const plate = { height: line.height, backgroundColor: colors[line.fill] };
  const taskId = line.kind === 'row' ? line.row.id : null;
  const takeFocus = (circle: View | null): void => {
    if (!circle || pressed.current !== taskId) return;
    pressed.current = null;
    circle.focus();
  };
  const cells = line.cells.map((cell, index) => {
    const { control, gap } = cell;
    const style = [styles.cell, widthOf(cell)];
    const runs = cell.runs.map((run, index) => (
      <View key={index} style={[styles.run, { gap }]}>
        {run.map((piece, index) => (
          <PieceView key={index} piece={piece} colors={colors} />
        ))}
      </View>
    ));
    if (!control) {
      return (
        <View key={index} style={style}>
          {runs}
        </View>
      );
    }
    const { action, label, box } = control;
    const checkbox = { role: 'checkbox', 'aria-checked': box?.isChecked, ref: takeFocus } as const;
    return (
      <Touch
        // With a new meaning it is a new control, which the second half of a double tap passes by.
        key={`${index} ${label} ${box?.isChecked} ${'target' in action && action.target.taskId}`}
        {...(box ? checkbox : { tabIndex: taskId ? -1 : 0 })}
        aria-label={label}
        style={style}
        onPress={() => {
          pressed.current = box ? taskId : null;
          onAction(action);
        }}
      >
        {runs}
      </Touch>
    );
  });
  return <View style={[styles.line, plate, { paddingStart, paddingEnd }]}>{cells}</View>;
}

interface WidgetPreviewProps {
  view: WidgetView;
  size: WidgetSize;
  scheme: Scheme;
  onAction(action: Action): void;
}

/** The widget in React Native: for Settings, and for the browser. */
export function WidgetPreview({ view, size, scheme, onAction }: WidgetPreviewProps): ReactNode {
  const colors = widgetColors(scheme, view.opacity);
  const pressed = useRef<string | null>(null);
  const frame = { width: size.width, height: size.height, backgroundColor: colors.background };
  return (
    <View testID="widget" style={[styles.widget, frame]}>
      {view.lines.map((line, index) => (
        <LineView
          key={line.kind === 'row' ? line.row.id : index}
          line={line}
          colors={colors}
          pressed={pressed}
          onAction={onAction}
        />
      ))}
    </View>
  );
}
