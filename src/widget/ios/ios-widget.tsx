import { Button, HStack, Image, Link, Text, VStack } from '@expo/ui/swift-ui';
import * as m from '@expo/ui/swift-ui/modifiers';
import type { ReactElement } from 'react';
import { badgeLook } from '../../core/palette';
import type { WidgetColors } from '../../core/widget/colors';
import { FRAME } from '../../core/widget/layout';
import type { Cell, Line, Piece } from '../../core/widget/lines';
import { linkTo, LIST_PATH } from '../../core/widget/paths';
import type { WidgetView } from '../../core/widget/view';

/** Infinity does not survive the way to Swift. */
const ALL = 10_000;
/** A system symbol is drawn larger than its point size. */
const SYMBOL_POINTS = 0.88;

type Modifier = ReturnType<typeof m.frame>;

const rounded = (cornerRadius: number): ReturnType<typeof m.shapes.roundedRectangle> =>
  m.shapes.roundedRectangle({ cornerRadius });

const type = (size: number, isBold: boolean, color: string): Modifier[] => [
  m.font({ size, weight: isBold ? 'bold' : 'regular' }),
  m.foregroundStyle(color),
];

// Layout goes on a stack, because a Text applies its modifiers in its body and again in its wrapper.
function drawPiece(piece: Piece, key: number, colors: WidgetColors): ReactElement {
  const { size } = piece;
  const square = m.frame({ width: size, height: size });
  if (piece.kind === 'symbol') {
    return (
      <HStack key={key} modifiers={[square, m.accessibilityHidden(true)]}>
        <Image systemName={piece.name} size={size * SYMBOL_POINTS} color={colors[piece.tone]} />
      </HStack>
    );
  }
  if (piece.kind === 'badge') {
    const { fill, ink, radius, font } = badgeLook(piece.person, size, colors, piece.isQuiet);
    const shape = [square, m.background(fill, rounded(radius)), m.accessibilityHidden(true)];
    return (
      <HStack key={key} modifiers={shape}>
        <Text modifiers={type(font, true, ink)}>{piece.initial}</Text>
      </HStack>
    );
  }
  const wrapping = [
    m.lineLimit(piece.lines),
    m.multilineTextAlignment(piece.isCentred ? 'center' : 'leading'),
  ];
  return (
    <HStack key={key} modifiers={[m.layoutPriority(piece.isRigid ? 1 : 0)]}>
      <Text modifiers={[...type(size, piece.isBold, colors[piece.tone]), ...wrapping]}>
        {piece.text}
      </Text>
    </HStack>
  );
}

function roomOf({ width, gap }: Cell, height: number): Modifier[] {
  if (width === 'content')
    return [m.padding({ leading: gap }), m.frame({ height }), m.layoutPriority(1)];
  if (width !== 'rest') return [m.frame({ width, height })];
  return [m.frame({ maxWidth: ALL, alignment: 'leading' }), m.frame({ height })];
}

function drawCell(cell: Cell, key: number, height: number, colors: WidgetColors): ReactElement {
  const { control } = cell;
  const modifiers = roomOf(cell, height);
  if (control) {
    // Without a shape, only what is drawn could be tapped.
    const label = control.box?.label ?? control.label;
    modifiers.push(m.contentShape(m.shapes.rectangle()), m.accessibilityLabel(label));
  }
  const alignment = typeof cell.width === 'number' ? 'center' : 'leading';
  const content = (
    <VStack key={key} alignment={alignment} spacing={0} modifiers={modifiers}>
      {cell.runs.map((run, index) => (
        <HStack key={index} spacing={cell.gap}>
          {run.map((piece, index) => drawPiece(piece, index, colors))}
        </HStack>
      ))}
    </VStack>
  );
  if (!control) return content;
  const { action } = control;
  return 'target' in action ? (
    <Button key={key} target={JSON.stringify(action.target)} modifiers={[m.buttonStyle('plain')]}>
      {content}
    </Button>
  ) : (
    <Link key={key} destination={linkTo(action.path)}>
      {content}
    </Link>
  );
}

function drawLine(line: Line, key: number, colors: WidgetColors): ReactElement {
  const [leading, trailing] = line.inset;
  const plate = m.background(colors[line.fill], rounded(FRAME.plateRadius));
  return (
    <HStack key={key} spacing={0} modifiers={[m.padding({ leading, trailing }), plate]}>
      {line.cells.map((cell, index) => drawCell(cell, index, line.height, colors))}
    </HStack>
  );
}

interface IosWidgetProps {
  view: WidgetView;
  colors: WidgetColors;
}

export function IosWidget({ view, colors }: IosWidgetProps): ReactElement {
  return (
    <VStack
      spacing={FRAME.gap}
      modifiers={[
        m.padding({ all: FRAME.margin }),
        m.frame({ maxWidth: ALL, maxHeight: ALL, alignment: 'topLeading' }),
        m.widgetURL(linkTo(LIST_PATH)),
        m.containerBackground(colors.background, 'widget'),
      ]}
    >
      {view.lines.map((line, index) => drawLine(line, index, colors))}
    </VStack>
  );
}
