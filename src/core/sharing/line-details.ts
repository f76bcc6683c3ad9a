import { ASSIGNEES, type Assignee, type Day, type Locale, type Names, type Time } from '../model';
import { initialOf, nameOf, peopleOf } from '../people';
import { cleanText } from '../text';
import { readDueLabel } from './due-label';
import { TICK } from './lines';

export const DASH = ' – ';

/** Some messengers turn the dash into a hyphen. */
const LAST_DASH = /^(.*) ([-–—]) /;
const FENCED = /^\u2068([^\u2069]+)\u2069(.*)$/;
const TICK_AFTER = new RegExp(` ?(?:${TICK.source}|\\[[xX]\\]){1,3}(?=$| \\(| – )`, 'u');
const BRACKETS = / \(([^()]{1,90})\)$/;
/** Holds a fenced title's place while the rest of its line is read. */
const STAND_IN = '…';

/** The phone that writes or reads a message. */
export interface ShareContext {
  names: Names;
  today: Day;
  locale: Locale;
}

/** What a line of share text says after its box. */
export interface Details {
  title: string;
  assignee: Assignee;
  dueDate: Day | null;
  dueTime: Time | null;
  /** Whether a tick was typed after the title. */
  done: boolean;
  /** What stands where a person would, but is neither of the two. It stays in the title. */
  stranger: string | null;
}

export function titleAlone(title: string): Details {
  return { title, assignee: 'none', dueDate: null, dueTime: null, done: false, stranger: null };
}

/** What stands for each of an assignee's people: initials, or the names where those match. */
export function signsOf(assignee: Assignee, names: Names): string[] {
  const people = peopleOf(assignee).map((person) => nameOf(person, names));
  return initialOf(names.nameA) === initialOf(names.nameB) ? people : people.map(initialOf);
}

/** On the partner's phone the two people have changed places. */
function endingsFor(names: Names): [ending: string, Assignee][] {
  const inFull = (assignee: Assignee): string[] =>
    peopleOf(assignee).map((person) => nameOf(person, names));
  return [signsOf, inFull].flatMap((spell) =>
    ASSIGNEES.filter((assignee) => assignee !== 'none').flatMap((assignee) =>
      [spell(assignee, names), spell(assignee, names).reverse()]
        .map((signs) => ` (${signs.join('+')})`)
        .flatMap((ending) => [ending, ending.normalize('NFC'), ending.normalize('NFD')])
        .map((ending): [string, Assignee] => [ending, assignee]),
    ),
  );
}

function strangerIn(title: string): string | null {
  const signs = BRACKETS.exec(title)?.[1]?.split('+') ?? [];
  const arePeople = signs.every((sign) =>
    signs.length === 2 ? /^[^\d\p{Ll}]/u.test(sign) : /^\D/.test(sign) && initialOf(sign) === sign,
  );
  return (arePeople && signs.join('+')) || null;
}

/** Makes a function that parts "Bins (S) – Tomorrow" into title, person and date. */
export function detailsReader({ names, today, locale }: ShareContext): (text: string) => Details {
  const endings = endingsFor(names);
  const withPerson = (text: string): Details => {
    const [ending, assignee] = endings.find(([ending]) => text.endsWith(ending)) ?? [];
    if (!ending || !assignee) return { ...titleAlone(text), stranger: strangerIn(text) };
    return { ...titleAlone(text.slice(0, -ending.length)), assignee };
  };

  const withDue = (text: string): Details => {
    const [through, head, dash] = LAST_DASH.exec(text) ?? [];
    if (!through || !head) return withPerson(text);
    const details = withPerson(head);
    const isOurDash = dash === DASH.trim() || details.assignee !== 'none';
    const due = isOurDash && readDueLabel(text.slice(through.length), today, locale.tag);
    return due ? { ...details, ...due } : withPerson(text);
  };

  const read = (text: string): Details => {
    const unticked = text.replace(TICK_AFTER, '');
    const details = withDue(unticked);
    const title = cleanText(details.title);
    return title === '' ? titleAlone(text) : { ...details, title, done: unticked !== text };
  };

  return (text) => {
    const [, fenced, rest] = FENCED.exec(text) ?? [];
    if (!fenced || cleanText(fenced) === '') return read(cleanText(text));
    const details = read(cleanText(STAND_IN + rest));
    return { ...details, title: cleanText(fenced + details.title.slice(STAND_IN.length)) };
  };
}
