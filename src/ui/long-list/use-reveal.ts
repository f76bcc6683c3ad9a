import { useLayoutEffect, useMemo, useRef } from 'react';
import type { LongListProps } from './props';

/** Rows are measured as they are drawn, and a notice may yet take room, so it takes a few goes. */
const SETTLING_MS = 600;

/** A stretch of a list's whole length. */
export interface Span {
  top: number;
  height: number;
}

export interface Scroller {
  row(index: number): Span | undefined;
  view(): Span;
  scrollTo(top: number): void;
}

interface Reveal {
  /** The spotlight's place in the list, or -1. */
  lit: number;
  /** To be called after each layout. It scrolls to the spotlight while that is new. */
  reveal(list: Scroller): void;
}

export function useReveal<Item>({ items, idOf, spotlight }: LongListProps<Item>): Reveal {
  const lit = useMemo(
    () => (spotlight ? items.findIndex((item) => idOf(item) === spotlight.id) : -1),
    [idOf, items, spotlight],
  );
  const until = useRef(0);
  useLayoutEffect(() => void (until.current = performance.now() + SETTLING_MS), [spotlight]);

  const reveal = (list: Scroller): void => {
    const row = lit >= 0 && performance.now() < until.current && list.row(lit);
    if (!row) return;
    const view = list.view();
    const top = Math.min(row.top, Math.max(view.top, row.top + row.height - view.height));
    if (Math.abs(top - view.top) >= 1) list.scrollTo(top);
  };
  return { lit, reveal };
}
