import { plusDays } from '../calendar';
import { dueLabel, formatDay, formatTime } from '../date-labels';
import { memoized } from '../memoized';
import type { Assignee, Chore, Day, Person } from '../model';
import { inListOrder } from '../order';
import { nameOf, peopleOf } from '../people';
import { occurrences } from '../repeats';
import { sectionOf, shownAs } from '../sections';
import { withDone } from '../ticking';
import { languageOf } from '../words/languages';
import { REPLY_WORDS } from '../words/replies';
import { isolate, isolateIfRightToLeft } from './isolate';
import { DASH, detailsReader, signsOf, type ShareContext } from './line-details';
import { DONE_BOX, OPEN_BOX, readLines, unmark } from './lines';

const DAYS_AHEAD = 7;
/** A title with none of these cannot be taken for anything else. */
const PUNCTUATION = /[^\p{L}\p{N} ]/u;

type LabelOf = (day: Day, time: Chore['dueTime']) => string;

/** "☐ Take out bins (S) – Tomorrow". What could be misread when pasted is fenced off. */
function linesOf(rows: readonly Chore[], labelOf: LabelOf, context: ShareContext): string[] {
  const read = detailsReader(context);
  const signsFor = memoized((assignee: Assignee) =>
    signsOf(assignee, context.names).map(isolateIfRightToLeft).join('+'),
  );
  return rows.map((row) => {
    const { title, dueTime } = row;
    const { assignee, dueDate } = shownAs(row, context.today);
    const box = sectionOf(row, context.today) === 'done' ? DONE_BOX : OPEN_BOX;
    const signs = signsFor(assignee);
    const due = dueDate && DASH + isolateIfRightToLeft(labelOf(dueDate, dueTime));
    const lineWith = (words: string): string =>
      `${box} ${words}${signs && ` (${signs})`}${due ?? ''}`;
    const line = lineWith(isolateIfRightToLeft(title));
    const readsBack = !PUNCTUATION.test(title) || read(unmark(line).text).title === title;
    return readsBack ? line : lineWith(isolate(title));
  });
}

function headingOf(text: string, { names }: ShareContext): string {
  const [line] = readLines([text], names);
  return line?.text === text ? text : isolate(text);
}

/** The list as the screen has it. A repeat that is coming up is sent open, as its date is the next. */
export function listText(
  title: string,
  rows: readonly Chore[],
  context: ShareContext,
): string | null {
  if (rows.length === 0) return null;
  const { today, locale } = context;
  const lines = linesOf(rows, (day, time) => dueLabel(day, time, today, locale), context);
  return [headingOf(title, context), ...lines].join('\n');
}

/** Each time that a chore is to be done up to a day, as a one-off. What was missed counts once. */
function timesOf(chore: Chore, today: Day, last: Day): Chore[] {
  const { repeat, dueDate, tick } = chore;
  const item = { ...chore, repeat: null, tick: null };
  if (!repeat || !dueDate) return tick || (dueDate ?? today) > last ? [] : [item];

  const times: Chore[] = [];
  let ahead = chore;
  if (dueDate < today) {
    // Under its latest date, so that a tick on that line covers all that was missed.
    for (const { day } of occurrences(chore, dueDate)) {
      if (day > today) break;
      times[0] = { ...item, dueDate: day };
    }
    ahead = withDone(chore, { done: true, at: 0, day: today }) ?? chore;
  }
  for (const { day, assignee } of occurrences(ahead, today)) {
    if (day > last) break;
    times.push({ ...item, assignee, dueDate: day });
  }
  return times;
}

/** What one person has to do now and in the next seven days, or null where that is nothing. */
export function weekText(
  person: Person,
  title: string,
  rows: readonly Chore[],
  context: ShareContext,
): string | null {
  const { names, today, locale } = context;
  const last = plusDays(today, DAYS_AHEAD);
  const theirs = rows
    .flatMap((row) => timesOf(row, today, last))
    .filter(({ assignee }) => peopleOf(assignee).includes(person));
  const items = inListOrder(theirs, 'due', today);
  if (items.length === 0) return null;

  // Never "Today": the message is read all week, and its answer comes back on another day.
  const labelOf: LabelOf = (day, time) => {
    const style = day.slice(0, 4) === today.slice(0, 4) ? 'date' : 'dateWithYear';
    return formatDay(day, style, locale.tag) + (time ? ` ${formatTime(time, locale)}` : '');
  };
  const heading = [title, nameOf(person, names)].map(isolateIfRightToLeft).join(DASH);
  const { howToAnswer } = REPLY_WORDS[languageOf(locale.tag)];
  return [headingOf(heading, context), ...linesOf(items, labelOf, context), '', howToAnswer].join(
    '\n',
  );
}
