import { LIMITS, type Chore, type ChoreList } from '../model';
import { cleanText, MOST_TEXT, textProblem } from '../text';
import { frameOf, type FramePart } from './frame';
import { detailsReader, titleAlone, type Details, type ShareContext } from './line-details';
import { readLines, splitLines, unmark, type Line } from './lines';
import { matcher, tickedNamesake, type Match } from './match';
import type { Outcome, Proposal } from './outcome';
import { ticksOf } from './reply-ticks';

/** An item may come with a stamp above it and a rule below. */
const MOST_ROWS = LIMITS.pastedLines * 3;

export interface PasteContext extends ShareContext {
  /** The active list as it stands today. */
  rows: readonly Chore[];
  lists: readonly ChoreList[];
  listId: string;
}

export interface Paste {
  proposals: Proposal[];
  /** The title of the list that it was shared from, where that is another of this phone's. */
  otherList: string | null;
}

export type PasteRefusal = 'tooManyLines' | 'tooManyLongLines';

interface ReadLine extends Line {
  details: Details;
  match: Match | null;
  /** What it is, where it is not an item. */
  frame: FramePart | null;
}

/** The outcome of adding a line just as it is. */
export function asWritten({ written, done }: Pick<Proposal, 'written' | 'done'>): Outcome {
  if (textProblem('TaskTitle', written)) return { kind: 'handBack' };
  return { kind: 'add', task: { title: written, done } };
}

/** Whether a line becomes a task with every word in place, so that there is nothing to review. */
export function isCertain({ written, stranger, outcome }: Proposal): boolean {
  return outcome.kind === 'add' && outcome.task.title === written && !stranger;
}

function asNew(line: ReadLine): Outcome {
  const { title, assignee, dueDate, dueTime } = line.details;
  const done = line.done || line.details.done;
  if (textProblem('TaskTitle', title)) return { kind: 'handBack' };
  return { kind: 'add', task: { title, assignee, dueDate, dueTime, done } };
}

const isLabelled = ({ assignee, dueDate }: Details): boolean => assignee !== 'none' || !!dueDate;

/** What becomes of a line that ticks nothing. `isOurs` is for text that this app wrote. */
function outcomeOf(line: ReadLine, isOurs: boolean): Outcome {
  const { match, frame, mark, details } = line;
  if (match) {
    // Our own line says how things stood when it was sent. We write no bullets.
    const isWanted = !isOurs || (mark === 'bullet' && !isLabelled(details));
    const { id, tick, repeat } = match.task;
    return isWanted && tick && !repeat ? { kind: 'reopen', taskId: id } : { kind: 'alreadyThere' };
  }
  const aside = frame ?? (isOurs && !mark && !isLabelled(details) && 'remark');
  // What is left out must be short enough to be kept instead.
  return aside && asWritten(line).kind === 'add' ? { kind: aside } : asNew(line);
}

/** Whether one line, arriving whole, was copied from a list. A number alone is no sign of that. */
export function isListItem(text: string, context: ShareContext): boolean {
  if (text.length > MOST_TEXT.field) return false;
  const [line] = readLines([text], context.names);
  if (!line || line.isHeading) return false;
  const isNumbered = line.mark === 'bullet' && unmark(text.trim()).mark === null;
  return (
    (line.written !== cleanText(text) && !isNumbered) || detailsReader(context)(line.text).done
  );
}

/** What was in the field before a paste is a task of its own, and nothing in it is a mark. */
function typedProposals(typed: string, rows: readonly Chore[]): Proposal[] {
  const written = cleanText(typed);
  if (written === '') return [];
  const line = { written, title: written, done: false, stranger: null };
  const ticked = tickedNamesake(rows, written);
  return [{ ...line, outcome: ticked ? { kind: 'reopen', taskId: ticked.id } : asWritten(line) }];
}

/** Works out what each line of pasted text would do to the list. It changes nothing. */
export function readPaste(text: string, context: PasteContext, typed = ''): Paste | PasteRefusal {
  const texts = splitLines(text);
  if (texts.filter((line) => line.trim() !== '').length > MOST_ROWS) return 'tooManyLines';
  if (texts.some((line) => line.length > MOST_TEXT.field)) return 'tooManyLongLines';
  const bare = readLines(texts, context.names);
  const { frames, otherList } = frameOf(bare, context.names, context.lists, context.listId);
  const items = bare.filter((line) => !line.isHeading && !frames.has(line));
  if (items.length > LIMITS.pastedLines) return 'tooManyLines';

  const read = detailsReader(context);
  const matchOf = matcher(context.rows, context.today, read);
  const lines = bare.map((line): ReadLine => {
    const details = read(line.text);
    const found = frames.has(line) ? null : matchOf(line, details);
    // A heading may have a task's title, but nobody marks one done.
    const match = line.isHeading && !found?.details.done ? null : found;
    const frame = frames.get(line) ?? (line.isHeading && !match ? 'heading' : null);
    // Only a checklist has labels. Anywhere else "T-shirt (S)" is a size.
    const hasLabels = line.mark === 'box' || details.done;
    const own = hasLabels ? details : titleAlone(cleanText(line.text));
    return { ...line, frame, match, details: match?.details ?? own };
  });

  const isOurs = frames.size > 0 || lines.some((line) => line.mark && isLabelled(line.details));
  const ticks = ticksOf(
    lines.flatMap(({ match, done, details }) => (match && (done || details.done) ? match : [])),
    context.today,
  );
  const pasted = lines.map((line): Proposal => {
    const { written, done, match, details } = line;
    const outcome = (match && ticks.get(match)) ?? outcomeOf(line, isOurs);
    return { written, done, title: details.title, stranger: details.stranger, outcome };
  });
  const proposals = [...typedProposals(typed, context.rows), ...pasted];
  const long = proposals.filter(({ outcome }) => outcome.kind === 'handBack');
  const size = long.reduce((sum, { written }) => sum + written.length + 1, 0);
  return size > MOST_TEXT.field ? 'tooManyLongLines' : { proposals, otherList };
}
