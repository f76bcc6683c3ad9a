import type { Task } from '../../core/model';
import { BODY, CAPTION } from '../theme/theme';

export const CHECK_WIDTH = 52;
export const ASSIGN_WIDTH = 52;
export const BOTH_WIDTH = 70;

const MIN_HEIGHT = 56;
const MOST_LINES = 4;
const CAPITALS = /[A-Z]{3}/;
const WIDE_LETTERS = /[\u2e80-\uffff]/;

/** The width of a row and the user's text scale. */
export interface RowRoom {
  width: number;
  textScale: number;
}

function letterWidth(title: string): number {
  if (WIDE_LETTERS.test(title)) return 1;
  return CAPITALS.test(title) ? 0.7 : 0.55;
}

/**
 * How many lines the title may take. It is reckoned generously and not measured, so that the list
 * knows where every row stands without drawing it.
 */
function titleLines({ title, assignee }: Task, { width, textScale }: RowRoom): number {
  const letter = BODY.size * textScale * letterWidth(title);
  const room = width - CHECK_WIDTH - (assignee === 'both' ? BOTH_WIDTH : ASSIGN_WIDTH);
  const lines = (title.length * letter) / room;
  // Wrapping between words leaves the ends of lines empty.
  return lines <= 1 ? 1 : Math.min(MOST_LINES, Math.ceil(lines * 1.08));
}

export function rowHeight(task: Task, room: RowRoom): number {
  const text = titleLines(task, room) * BODY.height + (task.dueDate ? CAPTION.height + 2 : 0);
  return Math.max(MIN_HEIGHT, Math.ceil(text * room.textScale) + (task.dueDate ? 20 : 12));
}

/** The least row has room for a second line, in case the reckoning was short. */
export function linesAllowed(task: Task, room: RowRoom): number {
  return Math.max(titleLines(task, room), !task.dueDate && room.textScale < 1.25 ? 2 : 1);
}

/** The top of each row, and then the bottom of the last. */
export function rowOffsets(rows: readonly Task[], room: RowRoom): number[] {
  const offsets = [0];
  let bottom = 0;
  for (const task of rows) offsets.push((bottom += rowHeight(task, room)));
  return offsets;
}
