import {
  defaultRangeExtractor,
  useVirtualizer,
  type Range,
  type VirtualItem,
} from '@tanstack/react-virtual';
import { useIsFocused } from 'expo-router';
import {
  useCallback,
  useDeferredValue,
  useLayoutEffect,
  useMemo,
  useReducer,
  useState,
  type RefObject,
} from 'react';
import { flushSync } from 'react-dom';
import type { LongListProps } from './long-list-props';

/** Stands in for a row until it has been drawn and measured. */
const USUAL_HEIGHT = 57;
const SPARE_ROWS = 4;

interface DrawnRows {
  /** In order, with gaps where they are not neighbours. */
  rows: VirtualItem[];
  inView: Pick<Range, 'startIndex' | 'endIndex'> | undefined;
  /** Where the rows start in the scroller, and how far they would all reach. */
  top: number;
  height: number;
  measure(row: HTMLElement | null): void;
}

/** The rows to draw: those on screen at once, and spare ones when the browser has a moment. */
export function useDrawnRows<Item>(
  { items, idOf, spotlight, expected }: LongListProps<Item>,
  scroller: RefObject<HTMLElement | null>,
  header: RefObject<HTMLElement | null>,
): DrawnRows {
  const isFocused = useIsFocused();
  const [top, setTop] = useState(0);
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  const lit = useMemo(
    () => (spotlight ? items.findIndex((item) => idOf(item) === spotlight.id) : -1),
    [idOf, items, spotlight],
  );
  const rangeExtractor = useCallback(
    (range: Range): number[] => {
      const screenful = range.endIndex - range.startIndex;
      const ahead =
        expected === undefined
          ? []
          : defaultRangeExtractor({
              ...range,
              startIndex: expected - screenful,
              endIndex: expected,
            });
      const indexes = new Set([...defaultRangeExtractor(range), ...ahead, lit]);
      return [...indexes].filter((index) => index >= 0).sort((a, b) => a - b);
    },
    [expected, lit],
  );
  const list = useVirtualizer({
    count: items.length,
    getScrollElement: () => scroller.current,
    getItemKey: useCallback((index: number) => idOf(items[index] as Item), [idOf, items]),
    estimateSize: () => USUAL_HEIGHT,
    overscan: SPARE_ROWS,
    rangeExtractor,
    scrollMargin: top,
    // A scroll waits for React only if it would otherwise show a gap.
    useFlushSync: false,
    onChange({ range, elementsCache, options }, hasScrolled) {
      const edges = hasScrolled && range ? [range.startIndex, range.endIndex] : [];
      if (edges.some((index) => !elementsCache.has(options.getItemKey(index)))) flushSync(redraw);
    },
    // Behind another screen, a browser measures everything as nothing.
    useCachedMeasurements: !isFocused,
  });
  useLayoutEffect(() => {
    const observer = new ResizeObserver(
      ([entry]) => entry?.contentRect.width && setTop(entry.contentRect.height),
    );
    observer.observe(header.current as HTMLElement);
    return () => observer.disconnect();
  }, [header]);

  const wanted = list.getVirtualItems();
  const inView = list.range ?? undefined;
  const ready = new Set(useDeferredValue(wanted, []).map(({ key }) => key));
  const rows = wanted.filter(
    ({ key, index }) =>
      ready.has(key) ||
      index === lit ||
      (inView && index >= inView.startIndex && index <= inView.endIndex),
  );
  return { rows, inView, top, height: list.getTotalSize(), measure: list.measureElement };
}
