import type { Task } from '../../core/model';
import { BODY, CAPTION } from '../theme/theme';

export const CHECK_WIDTH = 52;
export const ASSIGN_WIDTH = 52;
export const BOTH_WIDTH = 70;

const MIN_HEIGHT = 56;
const MOST_LINES = 4;
const WIDE_LETTERS = /[\u2e80-\uffff]/;

/** The width of a row and the user's text scale. */
export interface RowRoom {
  width: number;
  textScale: number;
}

/**
 * How many lines the title may take. It is reckoned generously and not measured, so that the list
 * knows where every row stands without drawing it.
 */
export function titleLines({ title, assignee }: Task, { width, textScale }: RowRoom): number {
  const letter = BODY.size * textScale * (WIDE_LETTERS.test(title) ? 1 : 0.55);
  const room = width - CHECK_WIDTH - (assignee === 'both' ? BOTH_WIDTH : ASSIGN_WIDTH);
  const lines = (title.length * letter) / room;
  // Wrapping between words leaves the ends of lines empty.
  return lines <= 1 ? 1 : Math.min(MOST_LINES, Math.ceil(lines * 1.08));
}

export function rowHeight(task: Task, room: RowRoom): number {
  const text = titleLines(task, room) * BODY.height + (task.dueDate ? CAPTION.height + 2 : 0);
  return Math.max(MIN_HEIGHT, Math.ceil(text * room.textScale) + (task.dueDate ? 20 : 12));
}

/** The top of each row, and then the bottom of the last. */
export function rowOffsets(rows: readonly Task[], room: RowRoom): number[] {
  const offsets = [0];
  let bottom = 0;
  for (const task of rows) offsets.push((bottom += rowHeight(task, room)));
  return offsets;
}
