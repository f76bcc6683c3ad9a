import { View } from 'react-native';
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

export const RowCell = View;

export const useRowMotion: typeof Twin.useRowMotion = () => animateNextMove;
