import type { ReactElement } from 'react';
import { FlexWidget, TextWidget, type TextWidgetStyle } from 'react-native-android-widget';
import { URL_SCHEME } from '../../core/identity';
import { badgeLook, type Scheme } from '../../core/palette';
import type { RowView } from '../../core/row-view';
import { glanceWordsFor } from '../../core/words/glance';
import { widgetColors, type WidgetColors } from '../../core/widget/colors';
import type { WidgetMetrics } from '../../core/widget/layout';
import { targetOf } from '../../core/widget/taps';
import { ADD_PATH, dueText, spokenState, type WidgetView } from '../../core/widget/view';

// The library calls these functions itself: no hooks, and no null or Fragment as a result.

const strings = glanceWordsFor({ tag: 'en' });

export const TICK_ACTION = 'SET_DONE';

const LINE = { flexDirection: 'row', alignItems: 'center', width: 'match_parent' } as const;
const CENTRED = { alignItems: 'center', justifyContent: 'center' } as const;
/** Takes the room that its neighbours leave. */
const GROWS = { flex: 1, width: 0 } as const;

interface Look {
  colors: WidgetColors;
  metrics: WidgetMetrics;
}

function Words(props: {
  look: Look;
  text: string;
  style: TextWidgetStyle;
  lines?: number;
}): ReactElement {
  const { look, text, style, lines = 1 } = props;
  const { plate, muted } = look.colors;
  return (
    <TextWidget
      text={text}
      maxLines={lines}
      truncate="END"
      allowFontScaling={false}
      style={{
        backgroundColor: plate,
        borderRadius: 6,
        paddingHorizontal: 4,
        // Takes back the padding that a TextView puts around its font, or two lines overflow a row.
        marginVertical: -Math.round((style.fontSize ?? 0) * 0.07),
        color: muted,
        ...style,
      }}
    />
  );
}

function Mark(props: {
  text: string;
  size: number;
  shape: TextWidgetStyle;
  style: TextWidgetStyle;
}): ReactElement {
  const { text, size, shape, style } = props;
  return (
    <FlexWidget style={{ ...CENTRED, width: size, height: size, ...shape }}>
      <TextWidget text={text} allowFontScaling={false} style={{ fontWeight: 'bold', ...style }} />
    </FlexWidget>
  );
}

function Row({ row, index, look }: { row: RowView; index: number; look: Look }): ReactElement {
  const { colors, metrics } = look;
  const { rowHeight: height, mark, stacked } = metrics;
  const dueStyle = {
    fontSize: metrics.smallFont,
    color: row.overdue ? colors.overdue : colors.muted,
  };
  const due = row.due && <Words look={look} text={dueText(row)} style={dueStyle} />;
  const box = {
    borderRadius: mark / 2,
    borderWidth: 1.5,
    borderColor: row.done ? colors.accent : colors.muted,
    backgroundColor: row.done ? colors.accent : colors.plate,
  };
  return (
    <FlexWidget style={{ ...LINE, height, paddingRight: metrics.padding }}>
      <FlexWidget
        clickAction={TICK_ACTION}
        clickActionData={{ ...targetOf(row, index) }}
        accessibilityLabel={spokenState(row)}
        style={{ ...CENTRED, width: metrics.checkWidth, height }}
      >
        <Mark
          text={row.done ? '✓' : ''}
          size={mark}
          shape={box}
          style={{ fontSize: mark * 0.6, color: colors.onAccent }}
        />
      </FlexWidget>
      <FlexWidget
        clickAction="OPEN_APP"
        accessibilityLabel={strings.widget.open}
        style={{ ...GROWS, height, justifyContent: 'center' }}
      >
        <Words
          look={look}
          text={row.title}
          style={{ fontSize: metrics.rowFont, color: row.done ? colors.muted : colors.ink }}
        />
        {stacked && due}
      </FlexWidget>
      {!stacked && due}
      {row.badges.map(({ person, initial }) => {
        const { fill, radius, font } = badgeLook(person, metrics.badge, colors);
        const shape = { backgroundColor: fill, borderRadius: radius, marginLeft: 3 };
        return (
          <Mark
            key={person}
            text={initial}
            size={metrics.badge}
            shape={shape}
            style={{ fontSize: font, color: colors.onPerson }}
          />
        );
      })}
    </FlexWidget>
  );
}

function Widget({ view, scheme }: { view: WidgetView; scheme: Scheme }): ReactElement {
  const { metrics, openCount } = view;
  const { headerHeight, titleFont } = metrics;
  const colors = widgetColors(scheme, view.opacity);
  const look = { colors, metrics };
  const inset = { ...LINE, paddingLeft: metrics.padding - 4 };
  const note = (
    text: string | null,
    fontSize: number,
    paddingVertical: number,
  ): ReactElement | false =>
    text !== null && (
      <FlexWidget
        clickAction="OPEN_APP"
        accessibilityLabel={text}
        style={{ ...inset, paddingVertical }}
      >
        <Words look={look} text={text} lines={3} style={{ fontSize }} />
      </FlexWidget>
    );

  return (
    <FlexWidget
      style={{
        width: 'match_parent',
        height: 'match_parent',
        borderRadius: 22,
        backgroundColor: colors.background,
      }}
    >
      <FlexWidget style={{ ...inset, height: headerHeight }}>
        <FlexWidget
          clickAction="OPEN_APP"
          accessibilityLabel={view.label}
          style={{ ...GROWS, height: headerHeight, justifyContent: 'center' }}
        >
          <Words
            look={look}
            text={view.title}
            style={{ fontSize: titleFont, fontWeight: 'bold', color: colors.accent }}
          />
        </FlexWidget>
        {openCount !== null && (
          <Words look={look} text={String(openCount)} style={{ fontSize: titleFont }} />
        )}
        {openCount !== null && (
          <FlexWidget
            clickAction="OPEN_URI"
            clickActionData={{ uri: `${URL_SCHEME}://${ADD_PATH}` }}
            accessibilityLabel={strings.widget.add}
            style={{ ...CENTRED, width: headerHeight, height: headerHeight }}
          >
            <Words look={look} text="+" style={{ fontSize: titleFont + 6, color: colors.accent }} />
          </FlexWidget>
        )}
      </FlexWidget>
      {note(view.message, metrics.rowFont, 4)}
      {view.rows.map((row, index) => (
        <Row key={row.id} row={row} index={index} look={look} />
      ))}
      {note(view.more, metrics.smallFont, 0)}
    </FlexWidget>
  );
}

export function androidWidget(view: WidgetView): Record<Scheme, ReactElement> {
  return {
    light: <Widget view={view} scheme="light" />,
    dark: <Widget view={view} scheme="dark" />,
  };
}
