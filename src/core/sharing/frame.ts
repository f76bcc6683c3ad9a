import type { ChoreList, Names } from '../model';
import { fold } from '../text';
import { REPLY_WORDS } from '../words/replies';
import { DASH } from './line-details';
import type { Line } from './lines';

export type FramePart = 'heading' | 'howTo';

interface Frame {
  frames: Map<Line, FramePart>;
  /** The title in its heading, where that names a list other than the active one. */
  otherList: string | null;
}

/** Finds the lines that this app puts around a list: its heading, and how to answer. */
export function frameOf(
  lines: readonly Line[],
  { nameA, nameB }: Names,
  lists: readonly ChoreList[],
  activeId: string,
): Frame {
  const howTos = Object.values(REPLY_WORDS).map(({ howToAnswer }) => fold(howToAnswer));
  // The active list comes last, so that it wins where two have one title.
  const headings = new Map(
    [...lists, ...lists.filter(({ id }) => id === activeId)].flatMap((list) =>
      ['', DASH + nameA, DASH + nameB].map((whose) => [fold(list.title + whose), list] as const),
    ),
  );

  const frame: Frame = { frames: new Map(), otherList: null };
  for (const [index, line] of lines.entries()) {
    if (line.mark) continue;
    const text = fold(line.written);
    const list = lines[index + 1]?.mark === 'box' && headings.get(text);
    if (list || howTos.includes(text)) frame.frames.set(line, list ? 'heading' : 'howTo');
    if (list && list.id !== activeId) frame.otherList = list.title;
  }
  return frame;
}
