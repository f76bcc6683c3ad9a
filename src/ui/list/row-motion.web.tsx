import {
  useEffect,
  useEffectEvent,
  type CSSProperties,
  type ReactNode,
  type RefObject,
} from 'react';
import type * as Twin from './row-motion';

const GLIDE = { duration: 160, easing: 'ease-out' };

function rowTops(): Map<Element, number> {
  const rows = document.querySelectorAll('[data-testid="task-row"]');
  return new Map([...rows].map((row) => [row, row.getBoundingClientRect().top]));
}

function animateNextMove(): void {
  if (matchMedia('(prefers-reduced-motion: reduce)').matches) return;
  const before = rowTops();
  requestAnimationFrame(() => {
    for (const [row, top] of rowTops()) {
      const from = before.get(row) ?? top;
      if (from === top || Math.min(from, top) > innerHeight || Math.max(from, top) < 0) continue;
      row.animate({ transform: [`translateY(${from - top}px)`, 'none'] }, GLIDE);
    }
  });
}

export const DRAW_DISTANCE: typeof Twin.DRAW_DISTANCE = 150;

interface RowCellProps {
  ref: RefObject<HTMLDivElement | null>;
  style: CSSProperties;
  onLayout(event: { nativeEvent: { layout: DOMRectReadOnly } }): void;
  children: ReactNode;
}

/** Places a row in the list. A View would lay the page out again to answer each `onLayout`. */
export function RowCell({ ref, style, onLayout, children }: RowCellProps): ReactNode {
  const onResize = useEffectEvent((layout: DOMRectReadOnly) => {
    // A list behind another screen has no size, and keeps the rows as they were.
    if (layout.width > 0) onLayout({ nativeEvent: { layout } });
  });
  useEffect(() => {
    const observer = new ResizeObserver(([entry]) => entry && onResize(entry.contentRect));
    if (ref.current) observer.observe(ref.current);
    return () => observer.disconnect();
  }, [ref]);
  return (
    <div ref={ref} style={{ ...style, display: 'flex' }}>
      {children}
    </div>
  );
}

export const useRowMotion: typeof Twin.useRowMotion = () => animateNextMove;
