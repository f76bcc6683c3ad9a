import { END_OF_DAY, plusDays } from '../calendar';
import { dueLabel, formatDay, formatTime } from '../date-labels';
import type { Chore, Day, Person } from '../model';
import { nameOf, peopleOf } from '../people';
import { occurrences } from '../repeats';
import { sectionOf, shownAs } from '../sections';
import { withDone } from '../ticking';
import { wordsFor } from '../words/catalogue';
import { isolate, isolateIfRightToLeft } from './isolate';
import { DASH, detailsReader, signsOf, type ShareContext } from './line-details';
import { DONE_BOX, OPEN_BOX, readLines, unmark } from './lines';
import { byDay } from './reply-ticks';

const DAYS_AHEAD = 7;
/** A title with none of these cannot be taken for anything else. */
const PUNCTUATION = /[^\p{L}\p{N} ]/u;

type Item = Pick<Chore, 'title' | 'assignee' | 'dueDate' | 'dueTime'> & { done: boolean };
type LabelOf = (day: Day, time: Chore['dueTime']) => string;

/** "☐ Take out bins (S) – Tomorrow". What could be misread when pasted is fenced off. */
function linesOf(items: readonly Item[], labelOf: LabelOf, context: ShareContext): string[] {
  const read = detailsReader(context);
  return items.map(({ title, assignee, dueDate, dueTime, done }) => {
    const signs = signsOf(assignee, context.names).map(isolateIfRightToLeft).join('+');
    const due = dueDate && DASH + isolateIfRightToLeft(labelOf(dueDate, dueTime));
    const lineWith = (words: string): string =>
      `${done ? DONE_BOX : OPEN_BOX} ${words}${signs && ` (${signs})`}${due ?? ''}`;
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
  const items = rows.map((row): Item => {
    const { assignee, dueDate } = shownAs(row, today);
    return { ...row, assignee, dueDate, done: sectionOf(row, today) === 'done' };
  });
  const lines = linesOf(items, (day, time) => dueLabel(day, time, today, locale), context);
  return [headingOf(title, context), ...lines].join('\n');
}

/** Each time that a chore is to be done up to a day. What was missed counts once. */
function timesOf(chore: Chore, today: Day, last: Day): Item[] {
  const { repeat, dueDate, tick } = chore;
  const item = { ...chore, done: false };
  if (!repeat || !dueDate) return tick || (dueDate ?? today) > last ? [] : [item];

  const times: Item[] = [];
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
  const when = ({ dueDate, dueTime }: Item): string =>
    `${dueDate ?? 'undated'} ${dueTime ?? END_OF_DAY}`;
  const items = rows
    .flatMap((row) => timesOf(row, today, last))
    .filter(({ assignee }) => peopleOf(assignee).includes(person))
    .sort((a, b) => byDay(when(a), when(b)));
  if (items.length === 0) return null;

  // Never "Today": the message is read all week, and its answer comes back on another day.
  const labelOf: LabelOf = (day, time) => {
    const style = day.slice(0, 4) === today.slice(0, 4) ? 'date' : 'dateWithYear';
    return formatDay(day, style, locale.tag) + (time ? ` ${formatTime(time, locale)}` : '');
  };
  const heading = [title, nameOf(person, names)].map(isolateIfRightToLeft).join(DASH);
  const { howToAnswer } = wordsFor(locale).share;
  return [headingOf(heading, context), ...linesOf(items, labelOf, context), '', howToAnswer].join(
    '\n',
  );
}
