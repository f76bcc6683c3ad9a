import type { Names } from '../model';
import { cleanText, LINE_BREAK, plainDigits } from '../text';
import { stampsOf, type Stamp } from './stamps';

export const OPEN_BOX = '☐';
export const DONE_BOX = '☑';
/** A tick as people type one. It may carry a variation selector or a skin tone. */
export const TICK = /[☑☒✓✔✅🗸🗹√][\ufe0e\ufe0f]?/u;

/** Spaces and invisible marks, other than the one that opens a fence. */
const INDENT = /^[\s\u200b-\u200f\u202a-\u202e\u2060]+/;
const QUOTATION = /^(?:>+\s+){1,4}/;
const NUMBER =
  /^(?:\(?(\p{Nd}{1,4})(?:[.)](?=\s|$|\p{L}{2})|[．）、]| ?[-–](?=\s)|\ufe0f?\u20e3)|\(?([a-z](?=[.)])|[A-Z](?=\)))[.)](?=\s)|([①-⑳]))\s*/u;
/** Word marks its second level with the letter o and a tab. */
const BULLET =
  /^(?:[•◦▪▫■●○◯‣⁃∙·・･➢➤►▶▸◆◇🔹🔸\uf0a7\uf0b7]\ufe0f?|[-–—*+](?=\s|$)|[-–](?=[\p{L}[☐☑])|o(?=\t))\s*/u;
const BOX = new RegExp(
  `^(?:(\\[ ?(?:[xv]|${TICK.source}) ?\\]|${TICK.source})|\\[\\s{0,3}\\]|[☐□▢❏◻◽⬜🔲][\\ufe0e\\ufe0f]?)\\s*`,
  'iu',
);
/** A tick alone marks one item. It does not make a checklist of the lines around it. */
const BARE_TICK = /^[✓✔✅]/u;
const RULE = /^[-_*=~–—─━\s]{3,}$/;
const HASHES = /^#{1,6}\s+\D/;

export interface Line {
  /** The line less the marks and stamps that are certain. */
  written: string;
  /** The same, less a doubtful stamp too, and still with the fences of share text. */
  text: string;
  mark: 'box' | 'bullet' | null;
  done: boolean;
  isHeading: boolean;
}

interface Row extends Stamp {
  /** Its place in a numbered list, if it starts like one. */
  number: number | null;
  /** Whether it comes first, or after a gap. */
  opensBlock: boolean;
  isStamped: boolean;
  isUnderlined: boolean;
}

function numberOf(text: string): number | null {
  const [, digits, letter, circled] = NUMBER.exec(text) ?? [];
  return digits ? Number(plainDigits(digits)) : ((letter ?? circled)?.charCodeAt(0) ?? null);
}

/** Takes off a bullet and the boxes. A tick is often typed beside the box, not in its place. */
export function unmark(line: string): Pick<Line, 'text' | 'mark' | 'done'> {
  const item = line.replace(BULLET, '');
  const first = BOX.exec(item);
  if (!first) return { text: item, mark: item === line ? null : 'bullet', done: false };
  const rest = item.slice(first[0].length);
  const second = BOX.exec(rest);
  return { text: rest.slice(second?.[0].length), mark: 'box', done: !!(first[1] ?? second?.[1]) };
}

function rowsOf(texts: readonly string[], names: Names): Row[] {
  const stamps = stampsOf(texts, names);
  return stamps.flatMap(({ doubtful, rest }, index) => {
    const text = rest.replace(INDENT, '').replace(QUOTATION, '');
    if (RULE.test(text) || cleanText(doubtful + text) === '') return [];
    const above = stamps[index - 1]?.rest ?? '';
    return {
      doubtful,
      rest: text,
      number: numberOf(text),
      opensBlock: above.trim() === '' || rest !== texts[index],
      isStamped: rest !== texts[index],
      isUnderlined: RULE.test(texts[index + 1] ?? ''),
    };
  });
}

function isHeading(row: Row, next: Row | undefined): boolean {
  const isItem = ({ rest, number }: Row): boolean => number !== null || !!unmark(rest).mark;
  if (isItem(row)) return false;
  if (row.rest === '' || row.isUnderlined || HASHES.test(row.rest)) return true;
  if (!next || next.isStamped) return false;
  return (
    /[:：]\s*$/.test(row.rest) || (row.opensBlock && isItem(next) && !BARE_TICK.test(next.rest))
  );
}

export function splitLines(text: string): string[] {
  return text.replaceAll('\r\n', '\n').split(LINE_BREAK);
}

/** Reads the lines of a list, whichever app spelt it. Blank lines and rules are left out. */
export function readLines(texts: readonly string[], names: Names): Line[] {
  const rows = rowsOf(
    texts.map((text) => text.replace(INDENT, '')),
    names,
  ).map((row, index, all) => ({ ...row, isHeading: isHeading(row, all[index + 1]) }));

  // "3. Stock" may be a floor and not the third item, so a number goes only among its like.
  const numbered = rows.filter(({ number }) => number !== null);
  const inSequence = new Set(
    numbered.filter(
      ({ number }, index) =>
        numbered[index - 1]?.number === Number(number) - 1 ||
        numbered[index + 1]?.number === Number(number) + 1,
    ),
  );
  const allMarked = rows.every(
    (row) => row.isHeading || row.number !== null || unmark(row.rest).mark,
  );

  return rows.flatMap((row) => {
    const isCounted = row.number !== null && (allMarked || inSequence.has(row));
    const { text, mark, done } = unmark(isCounted ? row.rest.replace(NUMBER, '') : row.rest);
    const written = cleanText(row.doubtful ? row.doubtful + row.rest : text);
    if (written === '') return [];
    return {
      written,
      text,
      mark: mark ?? (isCounted ? 'bullet' : null),
      done,
      isHeading: row.isHeading,
    };
  });
}
