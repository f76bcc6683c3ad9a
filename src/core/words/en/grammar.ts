export const number = (count: number): string => count.toLocaleString('en-US');

export const counted = (count: number, noun: string): string =>
  `${count < 1000 ? count : number(count)} ${noun}${count === 1 ? '' : 's'}`;

export const every = (count: number, unit: string): string =>
  count === 1 ? `Every ${unit}` : `Every ${count} ${unit}s`;

export const listed = (items: readonly string[]): string =>
  [items.slice(0, -1).join(', '), items[items.length - 1]].filter(Boolean).join(' and ');
