import type { FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type RefObject } from 'react';
import type { ListItem } from './list-items';

/** Rows are measured as they are drawn, and a notice may yet take room, so it takes a few goes. */
const SETTLING_MS = 600;

/** A row to bring into view. A new object asks anew. */
export interface Spotlight {
  id: string;
}

/** Gives a function to call after each layout, which scrolls to the spotlight while it is new. */
export function useReveal(
  list: RefObject<FlashListRef<ListItem> | null>,
  items: readonly ListItem[],
  spotlight: Spotlight | null,
): () => void {
  const until = useRef(0);
  useLayoutEffect(() => void (until.current = performance.now() + SETTLING_MS), [spotlight]);

  return () => {
    if (!spotlight || !list.current || performance.now() > until.current) return;
    const row = list.current.getLayout(items.findIndex(({ id }) => id === spotlight.id));
    if (!row) return;
    const top = list.current.getFirstItemOffset() + row.y;
    const scrolled = list.current.getAbsoluteLastScrollOffset();
    const lowest = top + row.height - list.current.getWindowSize().height;
    const offset = Math.min(top, Math.max(scrolled, lowest));
    if (Math.abs(offset - scrolled) >= 1) list.current.scrollToOffset({ offset, animated: false });
  };
}
