import type { NewTask } from '../commands/command';
import { LIMITS, type Locale, type Names } from '../model';
import { wordsFor } from '../words/catalogue';
import { cleanText, LINE_BREAK, textProblem } from '../text';
import { detailsReader, DONE_BOX, OPEN_BOX } from './line-details';

const LINE = new RegExp(LINE_BREAK.source.replace('[', '[^') + '+', 'g');

/** WhatsApp puts "[06/01/2027, 10:15] Sam: " before each of several copied messages. */
const CHAT_STAMP =
  /^(?:\[(?=[^\]]*\d[:.]\d\d)[\d\s/.,:-]*(?:[ap]\.?m\.?)?[\d\s/.,-]*\]|[\d/.]+, \d+:\d\d(?:\s?[ap]m)? -) [^:]{1,40}: /i;
const BULLET =
  /^(?:[•◦▪▫■●○‣⁃∙·➢►▸◆\uf0a7\uf0b7]\ufe0f?|[-–—*+>](?=\s|$)|[-–](?=\p{L})|\(?\d{1,3}[.)](?=\s|$)|\d{1,3}[.)](?=\p{L}{2})|\d\ufe0f?\u20e3)\s*/u;
const BOX = /^(?:(\[[x✓]\]|[☑☒✓✔✅])|\[ ?\]|[☐□◻⬜🔲])[\ufe0e\ufe0f]?\s*/iu;
/** Markdown's headings and rules, which give a list its shape but are not on it. */
const LAYOUT = /^(?:#{1,6}\s.*|[-_*=\s]{3,})$/;
const LONGEST_LINE = 5000;
const FENCED_TITLE = /\u2068(.*?)\u2069/;

export interface PastedList {
  tasks: NewTask[];
  /** The lines that were too long, as they were pasted. */
  handedBack: string[];
  /** The first line, where it was the title of a checklist. */
  heading: string | null;
}

function bareLine(line: string): string {
  // Word marks its second level with the letter o and a tab.
  return cleanText(line.replace(/^o\t/, ''))
    .replace(/^[\u200e\u200f]+/, '')
    .replace(CHAT_STAMP, '');
}

function stripMarks(line: string): { text: string; done: boolean; boxed: boolean } {
  // Two bullets at most: a list inside a quotation has two.
  const unbulleted = line.replace(BULLET, '').replace(BULLET, '');
  const box = BOX.exec(unbulleted);
  return { text: unbulleted.slice(box?.[0].length ?? 0), done: !!box?.[1], boxed: box !== null };
}

/** Whether a heading would be taken for an item of the list under it. */
export function looksLikeItem(line: string): boolean {
  return stripMarks(line).text !== line;
}

export function startsWithOurBox(line: string): boolean {
  return line.startsWith(OPEN_BOX) || line.startsWith(DONE_BOX);
}

/** Reads several lines as tasks, whichever app spelt them. */
export function readPastedList(
  text: string,
  names: Names,
  locale: Locale,
): PastedList | { refusal: string } {
  const lines: { raw: string; bare: string }[] = [];
  const refusal = wordsFor(locale).paste.tooManyLines(LIMITS.pastedLines);
  for (const [raw] of text.matchAll(LINE)) {
    // Cut, so that the patterns stay quick. Such a line is handed back whole.
    const bare = bareLine(raw.trim().slice(0, LONGEST_LINE));
    if (bare === '' || LAYOUT.test(bare)) continue;
    if (lines.push({ raw, bare }) > LIMITS.pastedLines + 1) return { refusal };
  }

  const marked = lines.map((line) => ({ ...line, ...stripMarks(line.bare) }));
  const [first, ...others] = marked;
  const isPlain = first?.text === first?.bare || first?.raw.startsWith('\u2068');
  const hasHeading = isPlain && others.length > 0 && others.every((l) => l.boxed);
  const items = hasHeading ? others : marked;
  if (items.length > LIMITS.pastedLines) return { refusal };

  const readDetails = detailsReader(names, locale);
  const list: PastedList = {
    tasks: [],
    handedBack: [],
    heading: (hasHeading && first?.bare) || null,
  };
  for (const { raw, bare, text: rest, done } of items) {
    let task: NewTask = { title: rest, assignee: 'none', done };
    if (startsWithOurBox(bare)) {
      const fenced = cleanText(FENCED_TITLE.exec(raw.slice(0, LONGEST_LINE))?.[1] ?? '');
      const isTitleFenced = fenced !== '' && rest.startsWith(fenced) && /[☐☑]\W?\s\u2068/.test(raw);
      task = isTitleFenced
        ? { ...readDetails(`…${rest.slice(fenced.length)}`), title: fenced, done }
        : { ...readDetails(rest), done };
    }
    if (cleanText(task.title) === '') continue;
    if (raw.trim().length > LONGEST_LINE || textProblem('TaskTitle', task.title))
      list.handedBack.push(raw);
    else list.tasks.push(task);
  }
  return list;
}
