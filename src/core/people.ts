import type { Assignee, Names, Person } from './model';
import { strings } from './strings';
import { firstGraphemes } from './text';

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
export function whoseOf(assignee: Assignee, names: Names): string | null {
  if (assignee === 'none') return null;
  if (assignee === 'both') return strings.people.pair(names.nameA, names.nameB);
  return nameOf(assignee, names);
}

/** The assignee as a choice or a heading: a name, "Both" or "Unassigned". */
export function assigneeLabel(assignee: Assignee, names: Names): string {
  return assignee === 'A' || assignee === 'B' ? nameOf(assignee, names) : strings.people[assignee];
}
