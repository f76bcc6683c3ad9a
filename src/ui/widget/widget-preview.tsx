import type { ReactNode } from 'react';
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
    textAlign: piece.isCentred ? 'center' : 'left',
    flexShrink: piece.isRigid ? 0 : 1,
  } as const;
  return (
    <Text allowFontScaling={false} numberOfLines={piece.lines} style={style}>
      {piece.text}
    </Text>
  );
}

function widthOf({ width, gap }: Cell): ViewStyle {
  if (width === 'rest') return { flex: 1 };
  return width === 'content' ? { paddingStart: gap } : { width, alignItems: 'center' };
}

interface CellProps {
  cell: Cell;
  /** A row's title only opens the app, so the keyboard passes it by. */
  isInRow: boolean;
  colors: WidgetColors;
  onAction(action: Action): void;
}

function CellView({ cell, isInRow, colors, onAction }: CellProps): ReactNode {
  const { control, gap } = cell;
  const style = [styles.cell, widthOf(cell)];
  const runs = cell.runs.map((run, index) => (
    <View key={index} style={[styles.run, { gap }]}>
      {run.map((piece, index) => (
        <PieceView key={index} piece={piece} colors={colors} />
      ))}
    </View>
  ));
  if (!control) return <View style={style}>{runs}</View>;
  const { action, label, box } = control;
  return (
    <Touch
      once
      role={box ? 'checkbox' : 'button'}
      aria-checked={box?.isChecked}
      aria-label={label}
      tabIndex={isInRow && !box ? -1 : 0}
      style={style}
      onPress={() => onAction(action)}
    >
      {runs}
    </Touch>
  );
}

function plateOf({ height, fill, inset }: Line, colors: WidgetColors): ViewStyle {
  return { height, backgroundColor: colors[fill], paddingStart: inset[0], paddingEnd: inset[1] };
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
  const frame = { width: size.width, height: size.height, backgroundColor: colors.background };
  return (
    <View testID="widget" style={[styles.widget, frame]}>
      {view.lines.map((line, index) => (
        <View
          key={line.kind === 'row' ? line.row.id : index}
          style={[styles.line, plateOf(line, colors)]}
        >
          {line.cells.map((cell, index) => (
            <CellView
              key={index}
              cell={cell}
              isInRow={line.kind === 'row'}
              colors={colors}
              onAction={onAction}
            />
          ))}
        </View>
      ))}
    </View>
  );
}
