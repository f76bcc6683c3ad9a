import type { Assignee, Locale, Names, Person } from './model';
import { firstGraphemes } from './text';
import { glanceWordsFor } from './words/glance';

export interface Badge {
  person: Person;
  initial: string;
}

const PEOPLE: Record<Assignee, readonly Person[]> = {
  none: [],
  A: ['A'],
  B: ['B'],
  both: ['A', 'B'],
};

export function peopleOf(assignee: Assignee): readonly Person[] {
  return PEOPLE[assignee];
}

export function nameOf(person: Person, names: Names): string {
  return person === 'A' ? names.nameA : names.nameB;
}

export function initialOf(name: string): string {
  const [first = ''] = firstGraphemes(name.replace(/^[\u200e\u200f]+/, ''), 1);
  const upper = first.toUpperCase();
  return (firstGraphemes(upper, 2).length === 1 ? upper : first).normalize();
}

export function badgesOf(assignee: Assignee, names: Names): Badge[] {
  return PEOPLE[assignee].map((person) => ({ person, initial: initialOf(nameOf(person, names)) }));
}

/** "Sam", "Sam and Kai", or null for nobody. */
export function whoseOf(assignee: Assignee, names: Names, locale: Locale): string | null {
  if (assignee === 'none') return null;
  if (assignee === 'both') return glanceWordsFor(locale).people.pair(names.nameA, names.nameB);
  return nameOf(assignee, names);
}

/** The assignee as a choice or a heading: a name, "Both" or "Unassigned". */
export function assigneeLabel(assignee: Assignee, names: Names, locale: Locale): string {
  return assignee === 'A' || assignee === 'B'
    ? nameOf(assignee, names)
    : glanceWordsFor(locale).people[assignee];
}
