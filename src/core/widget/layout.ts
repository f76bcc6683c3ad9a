import type { TextSize } from '../model';

export const MAX_ROWS = 16;

/** The room that a widget has, in dp or points, and the phone's text scale. */
export interface WidgetSize {
  width: number;
  height: number;
  fontScale: number;
}

/** Lengths in dp or points. The font sizes already include the phone's text scale. */
export interface WidgetMetrics {
  padding: number;
  headerHeight: number;
  rowHeight: number;
  footerHeight: number;
  titleFont: number;
  rowFont: number;
  smallFont: number;
  /** The checkbox's tap target, which runs from the widget's edge and is as tall as the row. */
  checkWidth: number;
  /** The drawn checkbox. */
  mark: number;
  badge: number;
  /** Too narrow for a due label beside the title, so it goes underneath. */
  stacked: boolean;
}

const BOTTOM_MARGIN = 5;
const ROW_FONT: Record<TextSize, number> = { S: 13, M: 15, L: 18 };

export function widgetMetrics(textSize: TextSize, size: WidgetSize): WidgetMetrics {
  // Past this, a small widget would have no room for a row under its heading, or a word in a row.
  const largest = Math.min(size.height / 5.5, size.width / 8.5);
  const rowFont = Math.round(Math.min(ROW_FONT[textSize] * size.fontScale, largest));
  const smallFont = Math.round(rowFont * 0.78);
  const stacked = size.width < rowFont * 19.3;
  const twoLines = Math.round((rowFont + smallFont) * 1.2);
  // The smallest widgets give up some of their tap height, to show three rows and not two.
  const isLow = size.height < 200;
  return {
    padding: stacked ? 10 : 14,
    checkWidth: stacked ? 44 : 48,
    headerHeight: Math.max(isLow ? 38 : 44, rowFont + 16),
    rowHeight: Math.max(rowFont + (isLow ? 16 : 29), stacked ? twoLines : 0),
    footerHeight: smallFont + 4,
    titleFont: rowFont + 1,
    rowFont,
    smallFont,
    mark: Math.min(rowFont + 7, 28),
    badge: Math.min(rowFont + (stacked ? 2 : 6), 26),
    stacked,
  };
}

/** How many of `count` rows to draw: whole ones only, with room for "+N more" if some are left. */
export function rowsThatFit(count: number, metrics: WidgetMetrics, size: WidgetSize): number {
  const room = size.height - metrics.headerHeight - BOTTOM_MARGIN;
  const fitting = (height: number): number =>
    Math.max(0, Math.min(MAX_ROWS, Math.floor(height / metrics.rowHeight)));
  return count <= fitting(room) ? count : fitting(room - metrics.footerHeight);
}
