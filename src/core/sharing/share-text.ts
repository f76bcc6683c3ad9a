import { dueLabel } from '../date-labels';
import type { Chore, Day, Locale, Names, Person } from '../model';
import { initialOf, nameOf, peopleOf } from '../people';
import { isolate, isolateIfRightToLeft } from './isolate';
import { DASH, detailsReader, DONE_BOX, OPEN_BOX } from './line-details';
import { looksLikeItem } from './paste';

export interface ShareContext {
  names: Names;
  today: Day;
  locale: Locale;
}

/** The heading, then a line for each chore: "☐ Take out bins (S) – Tomorrow". */
export function listText(heading: string, chores: readonly Chore[], context: ShareContext): string {
  const { names, today, locale } = context;
  const initials = { A: initialOf(names.nameA), B: initialOf(names.nameB) };
  const markOf = (person: Person): string =>
    isolateIfRightToLeft(initials.A === initials.B ? nameOf(person, names) : initials[person]);
  const readDetails = detailsReader(names, locale);

  const lines = chores.map(({ title, tick, assignee, dueDate, dueTime }) => {
    // A title that ends like a label is fenced off too, so that it survives being pasted back.
    const looksLabelled = title.includes(DASH) || title.endsWith(')');
    const isAmbiguous = looksLabelled && readDetails(title).title !== title;
    const marks = peopleOf(assignee).map(markOf).join('+');
    return [
      `${tick ? DONE_BOX : OPEN_BOX} `,
      isAmbiguous ? isolate(title) : isolateIfRightToLeft(title),
      marks && ` (${marks})`,
      dueDate && DASH + isolateIfRightToLeft(dueLabel(dueDate, dueTime, today, locale)),
    ].join('');
  });
  return [looksLikeItem(heading) ? isolate(heading) : heading, ...lines].join('\n');
}

/** One person's open chores, with those for both. */
export function openChoresFor(person: Person, chores: readonly Chore[]): Chore[] {
  return chores.filter(({ tick, assignee }) => !tick && peopleOf(assignee).includes(person));
}

export function personHeading(listTitle: string, name: string): string {
  return isolateIfRightToLeft(listTitle) + DASH + isolateIfRightToLeft(name);
}
