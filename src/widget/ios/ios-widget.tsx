import { Button, HStack, Image, Link, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import * as m from '@expo/ui/swift-ui/modifiers';
import type { ReactElement } from 'react';
import { URL_SCHEME } from '../../core/identity';
import { badgeLook } from '../../core/palette';
import type { RowView } from '../../core/row-view';
import { glanceWordsFor } from '../../core/words/glance';
import type { WidgetColors } from '../../core/widget/colors';
import type { WidgetMetrics } from '../../core/widget/layout';
import { targetOf } from '../../core/widget/taps';
import { ADD_PATH, dueText, spokenState, type WidgetView } from '../../core/widget/view';

const strings = glanceWordsFor({ tag: 'en' });

interface Look {
  colors: WidgetColors;
  metrics: WidgetMetrics;
}

interface WordsProps {
  look: Look;
  text: string;
  size: number;
  color: string;
  isBold?: boolean;
  lines?: number;
  /** Keeps its whole width, while the title beside it is shortened. */
  isRigid?: boolean;
}

const rounded = (cornerRadius: number): ReturnType<typeof m.shapes.roundedRectangle> =>
  m.shapes.roundedRectangle({ cornerRadius });

/** Gives a fixed room, all of which can be tapped, and a name for VoiceOver. */
function target(width: number, height: number, label: string): ReturnType<typeof m.frame>[] {
  return [
    m.frame({ width, height }),
    m.contentShape(m.shapes.rectangle()),
    m.accessibilityLabel(label),
  ];
}

function Words({ look, text, size, color, isBold, lines = 1, isRigid }: WordsProps): ReactElement {
  const style = [
    m.font({ size, weight: isBold ? 'bold' : 'regular' }),
    m.foregroundStyle(color),
    m.lineLimit(lines),
  ];
  const plate = [m.padding({ horizontal: 4 }), m.background(look.colors.plate, rounded(6))];
  // On a stack, because a Text applies its modifiers in its own body as well as in its wrapper.
  return (
    <HStack modifiers={[...plate, m.layoutPriority(isRigid ? 2 : 1)]}>
      <Text modifiers={style}>{text}</Text>
    </HStack>
  );
}

function Row({ row, index, look }: { row: RowView; index: number; look: Look }): ReactElement {
  const { colors, metrics } = look;
  const { rowHeight, checkWidth, badge, stacked } = metrics;
  const dueColor = row.overdue ? colors.overdue : colors.muted;
  const due = row.due
    ? [
        <Words
          key="due"
          look={look}
          text={dueText(row)}
          size={metrics.smallFont}
          color={dueColor}
          isRigid
        />,
      ]
    : [];
  return (
    <HStack spacing={2} modifiers={[m.frame({ height: rowHeight })]}>
      <Button target={JSON.stringify(targetOf(row, index))} modifiers={[m.buttonStyle('plain')]}>
        <HStack modifiers={target(checkWidth, rowHeight, spokenState(row))}>
          <HStack modifiers={[m.background(colors.plate, m.shapes.circle())]}>
            <Image
              systemName={row.done ? 'checkmark.circle.fill' : 'circle'}
              size={metrics.mark - 2}
              color={row.done ? colors.accent : colors.muted}
            />
          </HStack>
        </HStack>
      </Button>
      <VStack alignment="leading" spacing={0} modifiers={[m.layoutPriority(1)]}>
        <Words
          look={look}
          text={row.title}
          size={metrics.rowFont}
          color={row.done ? colors.muted : colors.ink}
        />
        {stacked ? due : []}
      </VStack>
      <Spacer minLength={0} />
      {stacked ? [] : due}
      {row.badges.map(({ person, initial }) => {
        const { fill, radius, font } = badgeLook(person, badge, colors);
        const shape = [
          m.frame({ width: badge, height: badge }),
          m.background(fill, rounded(radius)),
        ];
        return (
          <HStack key={person} modifiers={[...shape, m.accessibilityHidden(true)]}>
            <Text
              modifiers={[
                m.font({ size: font, weight: 'bold' }),
                m.foregroundStyle(colors.onPerson),
              ]}
            >
              {initial}
            </Text>
          </HStack>
        );
      })}
    </HStack>
  );
}

/** A tap on anything but a checkbox or the "+" opens the app, as it does on any widget. */
export function IosWidget({
  view,
  colors,
}: {
  view: WidgetView;
  colors: WidgetColors;
}): ReactElement {
  const { metrics, openCount } = view;
  const { headerHeight, titleFont, padding } = metrics;
  const look = { colors, metrics };
  const inset = m.padding({ leading: padding - 4 });
  const note = (text: string | null, size: number, height: number): ReactElement[] =>
    text
      ? [
          <HStack key={text} modifiers={[m.frame({ minHeight: height }), inset]}>
            <Words look={look} text={text} size={size} color={colors.muted} lines={3} />
          </HStack>,
        ]
      : [];
  const countAndAdd = [
    <Words
      key="count"
      look={look}
      text={String(openCount)}
      size={titleFont}
      color={colors.muted}
      isRigid
    />,
    <Spacer key="space" minLength={0} />,
    <Link key="add" destination={`${URL_SCHEME}://${ADD_PATH}`}>
      <HStack modifiers={target(headerHeight, headerHeight, strings.widget.add)}>
        <Words look={look} text="+" size={titleFont + 6} color={colors.accent} />
      </HStack>
    </Link>,
  ];

  return (
    <VStack
      alignment="leading"
      spacing={0}
      modifiers={[
        m.frame({ maxWidth: 10_000, maxHeight: 10_000, alignment: 'topLeading' }),
        m.widgetURL(`${URL_SCHEME}:///`),
        m.containerBackground(colors.background, 'widget'),
      ]}
    >
      <HStack spacing={0} modifiers={[m.frame({ height: headerHeight }), inset]}>
        <Words look={look} text={view.title} size={titleFont} color={colors.accent} isBold />
        {openCount === null ? [] : countAndAdd}
      </HStack>
      {note(view.message, metrics.rowFont, metrics.rowHeight)}
      <VStack spacing={0} modifiers={[m.padding({ trailing: padding })]}>
        {view.rows.map((row, index) => (
          <Row key={row.id} row={row} index={index} look={look} />
        ))}
      </VStack>
      {note(view.more, metrics.smallFont, metrics.footerHeight)}
    </VStack>
  );
}
