const GLIDE = { duration: 160, easing: 'ease-out' };

function topsOf(rows: HTMLElement): Map<Element, number> {
  return new Map([...rows.children].map((row) => [row, row.getBoundingClientRect().top]));
}

/** Lets the children that are moved before the next frame glide to their places. */
export function glide(rows: HTMLElement): void {
  if (matchMedia('(prefers-reduced-motion: reduce)').matches) return;
  const before = topsOf(rows);
  requestAnimationFrame(() => {
    for (const [row, top] of topsOf(rows)) {
      const from = before.get(row) ?? top;
      if (from === top || Math.min(from, top) > innerHeight || Math.max(from, top) < 0) continue;
      row.animate({ transform: [`translateY(${from - top}px)`, 'none'] }, GLIDE);
    }
  });
}
