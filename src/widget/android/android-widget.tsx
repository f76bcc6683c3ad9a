import type { ReactElement } from 'react';
import { FlexWidget, SvgWidget, TextWidget } from 'react-native-android-widget';
import type { FlexWidgetProps, FlexWidgetStyle } from 'react-native-android-widget';
import { badgeLook, type Scheme } from '../../core/palette';
import { widgetColors, type WidgetColors } from '../../core/widget/colors';
import { FRAME } from '../../core/widget/layout';
import type { Cell, Control, Line, Piece } from '../../core/widget/lines';
import { linkTo } from '../../core/widget/paths';
import { symbolPaths, type SymbolPath } from '../../core/widget/symbols';
import type { WidgetView } from '../../core/widget/view';

export const TICK_ACTION = 'SET_DONE';

const ACROSS = { flexDirection: 'row', alignItems: 'center' } as const;
const CENTRED = { alignItems: 'center', justifyContent: 'center' } as const;

function svgOf(paths: readonly SymbolPath[]): string {
  const drawn = paths.map(
    ({ d, fill, stroke, strokeWidth }) =>
      `<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}"/>`,
  );
  const round = 'stroke-linecap="round" stroke-linejoin="round"';
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24" ${round}>${drawn.join('')}</svg>`;
}

function drawPiece(piece: Piece, key: number, colors: WidgetColors): ReactElement {
  const { size } = piece;
  const square = { width: size, height: size };
  if (piece.kind === 'symbol') {
    const svg = svgOf(symbolPaths(piece.name, colors[piece.tone], colors.onAccent));
    return <SvgWidget key={key} svg={svg} style={square} />;
  }
  if (piece.kind === 'badge') {
    const { fill, ink, radius, font } = badgeLook(piece.person, size, colors, piece.isQuiet);
    const shape = { ...CENTRED, ...square, backgroundColor: fill, borderRadius: radius };
    const style = { fontSize: font, fontWeight: 'bold', color: ink } as const;
    return (
      <FlexWidget key={key} style={shape}>
        <TextWidget text={piece.initial} allowFontScaling={false} style={style} />
      </FlexWidget>
    );
  }
  // Takes back the padding that a TextView puts above its font, or two lines overflow a row.
  const marginTop = -Math.round(size * 0.12);
  // In a run that is only as wide as its pieces, the one with a weight is the one that gives way.
  return (
    <FlexWidget key={key} style={{ flex: piece.isRigid ? 0 : 1, marginTop }}>
      <TextWidget
        text={piece.text}
        maxLines={piece.lines}
        truncate="END"
        allowFontScaling={false}
        style={{
          fontSize: size,
          textAlign: piece.isCentred ? 'center' : 'left',
          fontWeight: piece.isBold ? 'bold' : 'normal',
          color: colors[piece.tone],
        }}
      />
    </FlexWidget>
  );
}

function clickOf({ action, label, box }: Control): FlexWidgetProps {
  const accessibilityLabel = box?.label ?? label;
  return 'target' in action
    ? { accessibilityLabel, clickAction: TICK_ACTION, clickActionData: { ...action.target } }
    : {
        accessibilityLabel,
        clickAction: 'OPEN_URI',
        clickActionData: { uri: linkTo(action.path) },
      };
}

function widthOf({ width, gap }: Cell): FlexWidgetStyle {
  if (width === 'rest') return { flex: 1, width: 0 };
  return width === 'content' ? { paddingLeft: gap } : { width, alignItems: 'center' };
}

function drawLine(line: Line, key: number, colors: WidgetColors): ReactElement {
  const { height, inset } = line;
  const plate = { backgroundColor: colors[line.fill], borderRadius: FRAME.plateRadius };
  const padding = { paddingLeft: inset[0], paddingRight: inset[1] };
  return (
    <FlexWidget
      key={key}
      style={{ ...ACROSS, ...plate, ...padding, width: 'match_parent', height }}
    >
      {line.cells.map((cell, index) => (
        <FlexWidget
          key={index}
          {...(cell.control && clickOf(cell.control))}
          style={{ ...widthOf(cell), height, justifyContent: 'center' }}
        >
          {cell.runs.map((run, index) => (
            <FlexWidget key={index} style={{ ...ACROSS, flexGap: cell.gap }}>
              {run.map((piece, index) => drawPiece(piece, index, colors))}
            </FlexWidget>
          ))}
        </FlexWidget>
      ))}
    </FlexWidget>
  );
}

function drawWidget({ lines, opacity }: WidgetView, scheme: Scheme): ReactElement {
  const colors = widgetColors(scheme, opacity);
  return (
    <FlexWidget
      style={{
        width: 'match_parent',
        height: 'match_parent',
        padding: FRAME.margin,
        flexGap: FRAME.gap,
        borderRadius: FRAME.radius,
        backgroundColor: colors.background,
      }}
    >
      {lines.map((line, index) => drawLine(line, index, colors))}
    </FlexWidget>
  );
}

export function androidWidget(view: WidgetView): Record<Scheme, ReactElement> {
  return { light: drawWidget(view, 'light'), dark: drawWidget(view, 'dark') };
}
