import { defaultRangeExtractor, useVirtualizer } from '@tanstack/react-virtual';
import type { Range, VirtualItem } from '@tanstack/react-virtual';
import { useIsFocused } from 'expo-router';
import { useCallback, useDeferredValue, useReducer, type RefObject } from 'react';
import { flushSync } from 'react-dom';
import type { LongListProps, Places } from './props';

/** Stands in for a row until it has been drawn and measured. */
const USUAL_HEIGHT = 57;
/** More than a hard fling passes in the two frames that a scroll takes to be drawn. */
const SPARE_ROWS = 5;

interface DrawnRows {
  /** In order, with gaps where they are not neighbours. */
  rows: VirtualItem[];
  inView: Places | undefined;
  /** Of all the rows, drawn or not. */
  height: number;
  measure(row: HTMLElement | null): void;
}

/** As many places as are in view, from another start. */
function movedTo<View extends Places>(view: View, startIndex: number): View {
  return { ...view, startIndex, endIndex: startIndex + view.endIndex - view.startIndex };
}

interface Setting {
  scroller: RefObject<HTMLElement | null>;
  /** Where the rows start in the scroller. */
  top: number;
  /** The spotlight's place, or -1. */
  lit: number;
}

/** The rows to draw: those on screen at once, and spare ones when the browser has a moment. */
export function useDrawnRows<Item>(
  { items, idOf, spotlight, expected }: LongListProps<Item>,
  { scroller, top, lit }: Setting,
): DrawnRows {
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  const isNewlyLit = useDeferredValue(spotlight) !== spotlight;
  // A jump upwards leaves the old rows at once, or React would move each that the spotlight passed.
  const toShow = <View extends Places>(view: View): View =>
    isNewlyLit && lit >= 0 && lit < view.startIndex ? movedTo(view, lit) : view;

  const list = useVirtualizer({
    count: items.length,
    getScrollElement: () => scroller.current,
    getItemKey: useCallback((index: number) => idOf(items[index] as Item), [idOf, items]),
    estimateSize: () => USUAL_HEIGHT,
    scrollMargin: top,
    overscan: SPARE_ROWS,
    rangeExtractor(view: Range) {
      const views = [toShow(view)];
      if (expected) views.push(movedTo(view, expected - view.endIndex + view.startIndex));
      const places = new Set([...views.flatMap(defaultRangeExtractor), lit]);
      return [...places].filter((place) => place >= 0).sort((a, b) => a - b);
    },
    // A scroll waits for React only if it would otherwise show a gap.
    useFlushSync: false,
    onChange({ range, elementsCache, options }, hasScrolled) {
      const edges = hasScrolled && range ? [range.startIndex, range.endIndex] : [];
      if (edges.some((index) => !elementsCache.has(options.getItemKey(index)))) flushSync(redraw);
    },
    // Behind another screen, a browser measures everything as nothing.
    useCachedMeasurements: !useIsFocused(),
  });

  const wanted = list.getVirtualItems();
  const inView = list.range ? toShow(list.range) : undefined;
  const ready = new Set(useDeferredValue(wanted, []).map(({ key }) => key));
  const unready = wanted.filter(({ key }) => !ready.has(key));
  // A scroll needs its few new rows soon, where a jump has enough to do without the spare ones.
  const canWait = !list.isScrolling || unready.length > SPARE_ROWS;
  const isSpare = ({ index }: VirtualItem): boolean =>
    index !== lit && (!inView || index < inView.startIndex || index > inView.endIndex);
  const rows = wanted.filter((row) => !(canWait && isSpare(row) && unready.includes(row)));
  return { rows, inView, height: list.getTotalSize(), measure: list.measureElement };
}
