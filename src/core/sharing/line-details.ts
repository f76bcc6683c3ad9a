import { formatDay } from '../date-labels';
import { ASSIGNEES, type Assignee, type Locale, type Names } from '../model';
import { initialOf, nameOf, peopleOf } from '../people';
import { wordsFor } from '../words/catalogue';

export const OPEN_BOX = '☐';
export const DONE_BOX = '☑';
export const DASH = ' – ';

const CLOCK = / \d{1,2}[:.]\d\d(\s?[ap]m)?$/i;
/** "Do., 14. Jan." or "1 janv. 2028", and perhaps a time. */
const DATE_SHAPE = /^(\S+ \d{1,2}\.? \S+|\d{1,2}\.? \S+ \d{4})( \S+ ?[AP]?M?)?$/;
const BRACKETS = /^(.+) \((.+?)\)$/;

function fold(text: string): string {
  return text.normalize().toLowerCase().replace(/\s/g, ' ');
}

/** What a line of share text says after its box. */
export interface LineDetails {
  title: string;
  assignee: Assignee;
}

/**
 * Makes a function that parts a shared line into title and assignee, and drops its due label.
 * The line may come from the partner's phone, where the two people have changed places.
 */
export function detailsReader(names: Names, locale: Locale): (line: string) => LineDetails {
  const assigneeOf = (marks: string): Assignee | undefined =>
    ASSIGNEES.find((assignee) => {
      const people = peopleOf(assignee).map((person) => nameOf(person, names));
      return [people, people.map(initialOf)].some((spelt) =>
        [spelt, [...spelt].reverse()].some((parts) => fold(parts.join('+')) === fold(marks)),
      );
    });

  let months: string[] | undefined;
  const isDueLabel = (label: string): boolean => {
    const day = label.replace(CLOCK, '');
    if (day === wordsFor(locale).dates.today || day === wordsFor(locale).dates.tomorrow)
      return true;
    months ??= [locale.tag, 'en-US', 'en-GB'].flatMap((tag) =>
      Array.from({ length: 12 }, (_, month) =>
        fold(formatDay(`2001-${String(month + 1).padStart(2, '0')}-01`, 'month', tag)),
      ),
    );
    const words = fold(day).split(/[\s,]+/);
    const hasMonth = months.some((month) =>
      /\d/.test(month) ? day.includes(month) : words.includes(month) || words.includes(`${month}.`),
    );
    return hasMonth && /\d/.test(day) && words.length <= 5;
  };

  const readBrackets = (text: string): LineDetails => {
    const [, title = '', marks = ''] = BRACKETS.exec(text) ?? [];
    const assignee = marks && assigneeOf(marks);
    return assignee ? { title, assignee } : { title: text, assignee: 'none' };
  };

  return (line) => {
    const dash = line.lastIndexOf(DASH);
    if (dash < 0) return readBrackets(line);
    const before = readBrackets(line.slice(0, dash));
    const label = line.slice(dash + DASH.length);
    // After an assignee, what has the shape of a date is one, in whichever language it is.
    const isLabel = (before.assignee !== 'none' && DATE_SHAPE.test(label)) || isDueLabel(label);
    return isLabel && !label.endsWith(')') ? before : readBrackets(line);
  };
}
