import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, Text, View, type TextStyle } from 'react-native';
import type { Scheme } from '../../core/palette';
import type { RowView } from '../../core/row-view';
import { widgetColors, type WidgetColors } from '../../core/widget/colors';
import type { WidgetMetrics, WidgetSize } from '../../core/widget/layout';
import { DOUBLE_TAP_MS } from '../../core/widget/taps';
import { ADD_PATH, dueText, type WidgetView } from '../../core/widget/view';
import { Badges } from '../parts/badges';
import { Touch } from '../parts/touch';
import { strings } from '../strings';

const styles = StyleSheet.create({
  widget: { borderRadius: 22, overflow: 'hidden' },
  line: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1, alignSelf: 'stretch' },
  stack: { alignItems: 'flex-start', justifyContent: 'center' },
  centred: { alignItems: 'center', justifyContent: 'center' },
  words: {
    paddingHorizontal: 4,
    borderRadius: 6,
    maxWidth: '100%',
    flexShrink: 1,
    textAlign: 'left',
  },
  rigid: { flexShrink: 0 },
  box: { borderWidth: 1.5, textAlign: 'center', fontWeight: '700', overflow: 'hidden' },
});

interface Look {
  colors: WidgetColors;
  metrics: WidgetMetrics;
}

function Words(props: {
  look: Look;
  style: TextStyle;
  lines?: number;
  children: ReactNode;
}): ReactNode {
  const { look, style, lines = 1, children } = props;
  const plate = { backgroundColor: look.colors.plate, color: look.colors.muted };
  return (
    <Text allowFontScaling={false} numberOfLines={lines} style={[styles.words, plate, style]}>
      {children}
    </Text>
  );
}

interface RowProps {
  row: RowView;
  look: Look;
  isSettling: boolean;
  onPress(): void;
  onOpen(): void;
}

function Row({ row, look, isSettling, onPress, onOpen }: RowProps): ReactNode {
  const { colors, metrics } = look;
  const { mark } = metrics;
  const box = {
    width: mark,
    height: mark,
    lineHeight: mark - 3,
    fontSize: mark * 0.6,
    borderRadius: mark / 2,
    color: colors.onAccent,
    borderColor: row.done ? colors.accent : colors.muted,
    backgroundColor: row.done ? colors.accent : colors.plate,
  };
  const due = row.due && (
    <Words
      look={look}
      style={{
        ...(!metrics.stacked && styles.rigid),
        fontSize: metrics.smallFont,
        color: row.overdue ? colors.overdue : colors.muted,
      }}
    >
      {dueText(row)}
    </Words>
  );
  return (
    <View style={[styles.line, { height: metrics.rowHeight, paddingRight: metrics.padding }]}>
      <Touch
        role="checkbox"
        aria-checked={row.done}
        aria-label={row.label}
        disabled={isSettling}
        onPress={onPress}
        style={[styles.centred, { width: metrics.checkWidth, height: metrics.rowHeight }]}
      >
        <Text allowFontScaling={false} style={[styles.box, box]}>
          {row.done ? '✓' : ''}
        </Text>
      </Touch>
      <Touch tabIndex={-1} onPress={onOpen} style={[styles.grow, styles.stack]}>
        <Words
          look={look}
          style={{ fontSize: metrics.rowFont, color: row.done ? colors.muted : colors.ink }}
        >
          {row.title}
        </Words>
        {metrics.stacked && due}
      </Touch>
      {!metrics.stacked && due}
      <Badges badges={row.badges} size={metrics.badge} palette={colors} />
    </View>
  );
}

interface WidgetPreviewProps {
  view: WidgetView;
  size: WidgetSize;
  scheme: Scheme;
  onSetDone(taskId: string, done: boolean): void;
  onOpen(path: string): void;
}

/** The widget in React Native: for Settings, and for the browser. */
export function WidgetPreview({
  view,
  size,
  scheme,
  onSetDone,
  onOpen,
}: WidgetPreviewProps): ReactNode {
  const { metrics } = view;
  const colors = widgetColors(scheme, view.opacity);
  const look = { colors, metrics };
  // The place just tapped rests for a moment, since another row has moved under the finger.
  const [settling, setSettling] = useState<{ row: number } | null>(null);
  useEffect(() => {
    const timer = settling && setTimeout(() => setSettling(null), DOUBLE_TAP_MS);
    return () => clearTimeout(timer ?? undefined);
  }, [settling]);

  const frame = { width: size.width, height: size.height };
  const inset = { paddingLeft: metrics.padding - 4 };
  const heading = { fontSize: metrics.titleFont, fontWeight: '700' } as const;
  return (
    <View testID="widget" style={[styles.widget, frame, { backgroundColor: colors.background }]}>
      <View style={[styles.line, inset, { height: metrics.headerHeight }]}>
        <Touch
          aria-label={view.label}
          onPress={() => onOpen('/')}
          style={[styles.line, styles.grow]}
        >
          <Words look={look} style={{ ...heading, color: colors.accent }}>
            {view.title}
          </Words>
          {view.openCount !== null && (
            <Words look={look} style={{ ...styles.rigid, fontSize: metrics.titleFont }}>
              {view.openCount}
            </Words>
          )}
        </Touch>
        {view.openCount !== null && (
          <Touch
            aria-label={strings.widget.add}
            onPress={() => onOpen(ADD_PATH)}
            style={[styles.centred, { width: metrics.headerHeight, height: metrics.headerHeight }]}
          >
            <Words look={look} style={{ fontSize: metrics.titleFont + 6, color: colors.accent }}>
              +
            </Words>
          </Touch>
        )}
      </View>
      {view.message && (
        <View style={[styles.line, inset, { minHeight: metrics.rowHeight }]}>
          <Words look={look} lines={3} style={{ fontSize: metrics.rowFont }}>
            {view.message}
          </Words>
        </View>
      )}
      {view.rows.map((row, index) => (
        <Row
          key={row.id}
          row={row}
          look={look}
          onOpen={() => onOpen('/')}
          isSettling={settling?.row === index}
          onPress={() => {
            setSettling({ row: index });
            onSetDone(row.id, !row.done);
          }}
        />
      ))}
      {view.more && (
        <View style={[styles.line, inset, { height: metrics.footerHeight }]}>
          <Words look={look} style={{ fontSize: metrics.smallFont }}>
            {view.more}
          </Words>
        </View>
      )}
    </View>
  );
}
