import type { TextSize } from '../model';

/** Around all the lines, between two of them, and the corners of the widget and of a plate. */
export const FRAME = { margin: 4, gap: 2, radius: 22, plateRadius: 12 } as const;

/** The height of a line of text, as a multiple of its size. */
export const LEADING = 1.2;

/** The width of a letter as a share of its size. Text is never measured, only given room. */
const LETTER = 0.52;

export const linesIn = (height: number, size: number): number =>
  Math.max(1, Math.floor((height + 1) / (size * LEADING)));

/** Chinese, Japanese and Korean characters, which are as wide as two letters. */
const WIDE = /[\u2e80-\ud7a3\uff01-\uff60]/g;

export const lettersOf = (text: string): number => text.length + (text.match(WIDE)?.length ?? 0);

export const widthOf = (letters: number, size: number): number =>
  Math.ceil(letters * size * LETTER);

export const lettersIn = (width: number, size: number): number =>
  Math.floor(width / (size * LETTER));

/** The room that a widget has, in dp or points, and the phone's text scale. */
export interface WidgetSize {
  width: number;
  height: number;
  fontScale: number;
}

/** Lengths in dp or points. The font sizes already include the phone's text scale. */
export interface WidgetMetrics {
  /** Narrow rows wrap their titles, low ones have one line, and roomy ones a line of detail. */
  shape: 'narrow' | 'low' | 'roomy';
  /** The width of a line. */
  width: number;
  /** The height that the lines under the heading share. */
  room: number;
  /** From the edge of a line to its circle or its text. */
  inset: number;
  headingHeight: number;
  rowHeight: number;
  /** The least that the last note can do with. */
  footerHeight: number;
  headingFont: number;
  rowFont: number;
  smallFont: number;
  /** The circle's tap target, which is as tall as the row. */
  checkWidth: number;
  /** The tap target of a symbol in the heading. */
  buttonWidth: number;
  circle: number;
  badge: number;
}

const TARGET = 44;
const ROW_FONT: Record<TextSize, number> = { S: 13, M: 15, L: 18 };
const NARROW_ROW_FONT: Record<TextSize, number> = { S: 12, M: 13, L: 15 };

export function widgetMetrics(textSize: TextSize, size: WidgetSize): WidgetMetrics {
  const isLow = size.height < 200;
  const isSlim = size.width < 220;
  const isNarrow = isSlim || size.width < 17 * ROW_FONT[textSize] * size.fontScale;
  const wanted = (isSlim ? NARROW_ROW_FONT : ROW_FONT)[textSize] * size.fontScale;
  // Past this, a small widget would have no room for a row under its heading, or a word in a row.
  const rowFont = Math.round(Math.min(wanted, size.height / 6.5, size.width / 8.5));
  const smallFont = Math.max(11, Math.round(rowFont * 0.78));
  const shape = isNarrow ? 'narrow' : isLow ? 'low' : 'roomy';
  const textHeight = {
    narrow: Math.round(2 * rowFont * LEADING),
    low: rowFont + 12,
    roomy: Math.round((rowFont + smallFont) * LEADING) + 6,
  }[shape];
  // The lowest widgets give up some of their tap height, to show three rows and not two.
  const headingHeight = Math.max(isLow ? 32 : TARGET, rowFont + 14);
  const circle = Math.min(rowFont + (isNarrow ? 5 : 7), 28);
  const inset = isSlim ? 7 : 11;
  return {
    shape,
    width: size.width - 2 * FRAME.margin,
    room: size.height - 2 * FRAME.margin - headingHeight,
    inset,
    headingHeight,
    rowHeight: Math.max(isLow ? 31 : TARGET, textHeight),
    footerHeight: Math.max(isLow ? 0 : 24, Math.round(smallFont * LEADING)),
    headingFont: rowFont + 2,
    rowFont,
    smallFont,
    checkWidth: Math.max(circle + 2 * inset, isSlim ? 0 : TARGET),
    buttonWidth: isSlim && isLow ? 34 : TARGET,
    circle,
    badge: Math.min(rowFont + (isNarrow ? 2 : 6), 26),
  };
}

/** The height of a line that takes the place of so many rows. */
export function heightOf(places: number, { rowHeight }: WidgetMetrics): number {
  return places * (rowHeight + FRAME.gap) - FRAME.gap;
}

/** How many whole rows fit under the heading. However low a widget is, it has one. */
export function placesIn(metrics: WidgetMetrics, hasFooter: boolean): number {
  const room = metrics.room - (hasFooter ? metrics.footerHeight + FRAME.gap : 0);
  return Math.max(hasFooter ? 0 : 1, Math.floor(room / (metrics.rowHeight + FRAME.gap)));
}
