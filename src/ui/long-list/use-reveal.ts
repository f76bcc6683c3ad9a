import { useLayoutEffect, useRef } from 'react';
import type { Spotlight } from './props';

/** Rows are measured as they are drawn, and a notice may yet take room, so it takes a few goes. */
const SETTLING_MS = 600;

/** A stretch of a list's whole length. */
export interface Span {
  top: number;
  height: number;
}

export interface Scroller {
  row(id: string): Span | undefined;
  view(): Span;
  scrollTo(top: number): void;
}

/** Gives a function to call after each layout, which scrolls to the spotlight while it is new. */
export function useReveal(spotlight: Spotlight | null | undefined): (list: Scroller) => void {
  const until = useRef(0);
  useLayoutEffect(() => void (until.current = performance.now() + SETTLING_MS), [spotlight]);

  return (list) => {
    const row = spotlight && performance.now() < until.current && list.row(spotlight.id);
    if (!row) return;
    const view = list.view();
    const top = Math.min(row.top, Math.max(view.top, row.top + row.height - view.height));
    if (Math.abs(top - view.top) >= 1) list.scrollTo(top);
  };
}
