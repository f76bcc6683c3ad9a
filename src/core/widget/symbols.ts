const DISC = 'M12 1a11 11 0 1 0 0 22 11 11 0 0 0 0-22z';

interface Drawing {
  /** Filled in the symbol's tone. */
  fill?: string;
  /** Stroked in the symbol's tone, or in `onAccent` where it lies on a fill. */
  stroke?: string;
  weight?: number;
}

/** Paths on a 24-unit square. iOS cannot draw a path, and takes the system's symbol of each name. */
const DRAWINGS = {
  circle: { stroke: 'M12 1.8a10.2 10.2 0 1 0 0 20.4 10.2 10.2 0 0 0 0-20.4z', weight: 1.6 },
  'checkmark.circle.fill': { fill: DISC, stroke: 'M7.2 12.4l3.3 3.3 6.4-7', weight: 2.1 },
  plus: { stroke: 'M12 3.5v17M3.5 12h17', weight: 2.4 },
  'arrow.uturn.backward': { stroke: 'M4 9h11a6 6 0 0 1 0 12h-5M8.5 4l-5 5 5 5', weight: 2.4 },
  sparkles: {
    fill:
      'M14 5q1 8 9 9-8 1-9 9-1-8-9-9 8-1 9-9z' +
      'M5.5 1.5q.5 4 4.5 4.5-4 .5-4.5 4.5Q5 6.5 1 6q4-.5 4.5-4.5z' +
      'M20 1q.3 2.2 2.5 2.5Q20.3 3.8 20 6q-.3-2.2-2.5-2.5Q19.7 3.2 20 1z',
  },
} satisfies Record<string, Drawing>;

export type SymbolName = keyof typeof DRAWINGS;

export interface SymbolPath {
  d: string;
  fill: string;
  stroke: string;
  strokeWidth: number;
}

/** A symbol's paths from the bottom up, for round-ended strokes. */
export function symbolPaths(name: SymbolName, color: string, onFill: string): SymbolPath[] {
  const { fill, stroke, weight = 0 }: Drawing = DRAWINGS[name];
  return [
    ...(fill ? [{ d: fill, fill: color, stroke: 'none', strokeWidth: 0 }] : []),
    ...(stroke
      ? [{ d: stroke, fill: 'none', stroke: fill ? onFill : color, strokeWidth: weight }]
      : []),
  ];
}
