import type { Chore, Day } from '../model';
import { sectionOf, shownAs } from '../sections';
import { fold } from '../text';
import { REPLY_WORDS } from '../words/replies';
import { titleAlone, type Details } from './line-details';
import { unmark, type Line } from './lines';

/** Ways to say "done" that are no tick on a line of their own: "x Bins", "~Bins~", "Bins 👍". */
const CROSSED = /^[xX] (.+)$|^~{1,2}([^~]+)~{1,2}$|^(.+?) ?👍\p{Emoji_Modifier}?$/u;
/** How many words after a label may be a remark on it. */
const LONGEST_REMARK = 12;

export interface Match {
  task: Chore;
  /** The reading of the line that found it. */
  details: Details;
}

const DONE_WORD = Object.values(REPLY_WORDS)
  .flatMap(({ done }) => done)
  .join('|');
/** Japanese needs no space before the word, and has marks of its own. */
const SAID_DONE = new RegExp(
  `^(?:${DONE_WORD})(?:[:,]?\\s|：)(.+)$|^(.+?)[,:、]?(?:\\s[-–—:])?(?:\\s|(?![a-z]))(?:${DONE_WORD})(?: ?[.!。！])?$`,
  'i',
);

function withoutDoneWord(text: string): string | undefined {
  return (CROSSED.exec(text) ?? SAID_DONE.exec(text))?.slice(1).find(Boolean);
}

/** What a line may mean, the likeliest first. All but the first count only if they find a task. */
function* readings(
  line: Line,
  first: Details,
  read: (text: string) => Details,
): Generator<Details> {
  yield first;
  yield titleAlone(line.written);
  if (first.stranger)
    yield { ...first, title: first.title.slice(0, first.title.lastIndexOf(' (')) };
  const crossed = withoutDoneWord(line.written);
  if (crossed) yield { ...read(unmark(crossed).text), done: true };

  // "☑ Bins (K) – Today, took ages"
  const words = line.written.split(' ');
  for (let cut = 1; cut < words.length && cut <= LONGEST_REMARK; cut++) {
    const details = read(words.slice(0, -cut).join(' ').replace(/,$/, ''));
    if (details.assignee !== 'none' || details.dueDate) {
      yield { ...details, done: details.done || first.done };
    }
  }
}

/** Tasks may share a title. These tell them apart, the most exact first. */
function keysOf(facts: Pick<Details, 'title' | 'assignee' | 'dueDate' | 'dueTime'>): string[] {
  const { assignee, dueDate, dueTime } = facts;
  const title = fold(facts.title);
  return [
    `${title}\n${dueTime}\n${assignee}\n${dueDate}`,
    `${title}\n${dueTime}\n${assignee}`,
    `${title}\n${dueTime}`,
    title,
  ];
}

/** Makes a function that finds the task which a line names. Two lines take two tasks if they can. */
export function matcher(
  rows: readonly Chore[],
  today: Day,
  read: (text: string) => Details,
): (line: Line, details: Details) => Match | null {
  const byKey = new Map<string, Chore[]>();
  for (const task of rows) {
    const { assignee, dueDate } = shownAs(task, today);
    for (const key of keysOf({ title: task.title, dueTime: task.dueTime, assignee, dueDate })) {
      const alike = byKey.get(key) ?? [];
      alike.push(task);
      byKey.set(key, alike);
    }
  }

  const taken = new Set<string>();
  const find = (details: Details, done: boolean): Chore | undefined => {
    const claim = ({ id, repeat }: Chore): string => (repeat ? `${id} ${details.dueDate}` : id);
    const alike =
      keysOf(details)
        .map((key) => byKey.get(key))
        .find(Boolean) ?? [];
    const isFree = (task: Chore): boolean => !taken.has(claim(task));
    const task =
      alike.find((one) => (sectionOf(one, today) === 'done') === done && isFree(one)) ??
      alike.find(isFree) ??
      alike[0];
    if (task) taken.add(claim(task));
    return task;
  };

  return (line, first) => {
    if (rows.length === 0) return null;
    for (const details of readings(line, first, read)) {
      const task = find(details, line.done || details.done);
      if (task) return { task, details };
    }
    return null;
  };
}

/** The ticked one-off that typing this title brings back. */
export function tickedNamesake(rows: readonly Chore[], title: string): Chore | undefined {
  const typed = fold(title);
  return rows.find((task) => task.tick && !task.repeat && fold(task.title) === typed);
}
