import type { Badge } from '../people';
import type { RowView } from '../row-view';
import type { SymbolName } from './symbols';
import type { TapTarget } from './taps';

// What the three renderers draw. Lengths are in dp or points, with the phone's text scale included.

export type Tone = 'ink' | 'muted' | 'accent' | 'overdue';

export interface Words {
  kind: 'words';
  text: string;
  size: number;
  tone: Tone;
  isBold: boolean;
  isCentred: boolean;
  /** It is cut with an ellipsis after this many lines. */
  lines: number;
  /** Keeps its whole width, while the words beside it are cut. */
  isRigid: boolean;
}

export type Piece =
  | Words
  | { kind: 'symbol'; name: SymbolName; size: number; tone: Tone }
  | ({ kind: 'badge'; size: number; isQuiet: boolean } & Badge);

export type Action = { target: TapTarget } | { path: string };

export interface Control {
  action: Action;
  /** Its name for screen readers. */
  label: string;
  /** A phone's widget has buttons but no checkboxes, so there the state goes in the name. */
  box?: { isChecked: boolean; label: string };
}

/** A part of a line, as tall as the line. */
export interface Cell {
  /** A fixed width centres what is in it. `rest` takes the room that the other cells leave. */
  width: number | 'content' | 'rest';
  /** Runs of pieces side by side, one run under another. */
  runs: Piece[][];
  /** Between the pieces of a run, and before a cell that is as wide as its content. */
  gap: number;
  control?: Control;
}

interface Strip {
  height: number;
  fill: 'plate' | 'accentSoft';
  /** The room before the first cell and after the last. */
  inset: [start: number, end: number];
  cells: Cell[];
}

export type Line =
  | (Strip & { kind: 'heading' | 'note' })
  | (Strip & { kind: 'row'; row: Pick<RowView, 'id' | 'title' | 'done' | 'asks'> });

export function words(text: string, size: number, tone: Tone, style?: Partial<Words>): Words {
  const plain = { isBold: false, isCentred: false, lines: 1, isRigid: false };
  return { kind: 'words', text, size, tone, ...plain, ...style };
}
