import { graphemeSegments } from 'unicode-segmenter/grapheme';
import { LIMITS } from './model';
import { wholeNumber } from './numerals';
import type { Refusal } from './refusal';

export const LINE_BREAK = /[\n\v\f\r\u0085\u2028\u2029]/;
/** What stands for a plain space: line breaks, tabs and the no-break spaces of copied text. */
const SPACES = new RegExp(`(?:${LINE_BREAK.source}|\\t)+|[\\u00a0\\u2007\\u202f]`, 'g');
/** Joiners and the two direction marks are not here: emoji and several scripts need them. */
const CONTROLS = /[\p{Cc}\u200b\u202a-\u202e\u2060\u2066-\u2069\ufeff\ufffc]/gu;
const BLANK = /^[\s\p{Default_Ignorable_Code_Point}]*$/u;
/** No real grapheme is this long, but stacked accents can make one of any length. */
const LONGEST_GRAPHEME = 32;

/** The most that a field holds, and that one paste may have, in UTF-16 units. */
export const MOST_TEXT = { field: 10_000, paste: 200_000 } as const;

/** One line as it was typed: trimmed, less control characters. */
export function cleanText(text: string): string {
  const cleaned = text.replace(SPACES, ' ').replace(CONTROLS, '').trim();
  return BLANK.test(cleaned) ? '' : cleaned;
}

/** The form in which texts are compared: case, spacing and the spelling of accents aside. */
export function fold(text: string): string {
  const visible = text.replace(/\p{Default_Ignorable_Code_Point}/gu, '');
  // Normalising a stack of accents takes the square of its height, so it is cut down first.
  return visible
    .replace(/(\p{M}{8})\p{M}+/gu, '$1')
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Writes the digits of any script as 0 to 9. */
export function plainDigits(text: string): string {
  return text.replace(/[^\P{Nd}0-9]/gu, (digit) => String(wholeNumber(digit)));
}

export function firstGraphemes(text: string, count: number): string[] {
  const graphemes: string[] = [];
  for (const { segment } of graphemeSegments(text)) {
    if (graphemes.length === count) break;
    graphemes.push(segment);
  }
  return graphemes;
}

function isLongerThan(text: string, limit: number): boolean {
  if (text.length <= limit) return false;
  return text.length > limit * LONGEST_GRAPHEME || firstGraphemes(text, limit + 1).length > limit;
}

/** Cuts between graphemes to at most `units` UTF-16 units, the ellipsis included. */
export function shorten(text: string, units: number): string {
  if (text.length <= units) return text;
  return `${firstGraphemes(text.slice(0, units), units).slice(0, -1).join('')}…`;
}

const FIELD_LIMITS = {
  Name: LIMITS.nameLength,
  ListTitle: LIMITS.listTitleLength,
  TaskTitle: LIMITS.taskTitleLength,
} as const;

/** What is wrong with the text for this field, or null. */
export function textProblem(field: keyof typeof FIELD_LIMITS, typed: string): Refusal | null {
  const text = cleanText(typed);
  if (text === '') return `empty${field}`;
  return isLongerThan(text, FIELD_LIMITS[field]) ? `long${field}` : null;
}
