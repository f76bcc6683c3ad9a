import { dayOfMonth, latestOf } from './calendar';
import { ruleIn, type Draft } from './draft';
import type { Day, Locale, Rule, Task } from './model';
import { isYearly } from './schedule';

export const KINDS = ['daily', 'weekly', 'monthly', 'yearly'] as const;
export type Kind = (typeof KINDS)[number];

/** A draft, with what its controls must remember. */
export interface Drafting {
  draft: Draft;
  /** Kept apart from the rule, so that stepping to 12 months does not turn into Yearly. */
  kind: Kind | null;
  /** The rule of each kind as it was left, for whoever switches back. */
  rules: Partial<Record<Kind, Rule>>;
  /** Until the day of the month is typed, a rule that is being set up takes it from the date. */
  followsDate: boolean;
}

function kindOf({ repeat }: Task): Kind | null {
  return repeat && (isYearly(repeat.rule) ? 'yearly' : repeat.rule.kind);
}

export function startDrafting(task: Task): Drafting {
  return { draft: {}, kind: kindOf(task), rules: {}, followsDate: false };
}

/** The plainest rule of a kind for something that is due on `date`. It has no weekdays yet. */
function newRule(kind: Kind, date: Day, locale: Locale): Rule {
  if (kind === 'daily') return { kind, every: 1 };
  if (kind === 'weekly') return { kind, every: 1, weekdays: [], weekStart: locale.firstWeekday };
  return { kind: 'monthly', every: kind === 'yearly' ? 12 : 1, dayOfMonth: dayOfMonth(date) };
}

export function withKind(
  drafting: Drafting,
  kind: Kind | null,
  task: Task,
  today: Day,
  locale: Locale,
): Drafting {
  const { draft, kind: left } = drafting;
  const rules = left ? { ...drafting.rules, [left]: ruleIn(draft, task) } : drafting.rules;
  const date = draft.dueDate ?? latestOf(today, task.dueDate ?? today);
  const rule = kind && (rules[kind] ?? newRule(kind, date, locale));
  return { draft: { ...draft, rule }, kind, rules, followsDate: kind !== kindOf(task) };
}

export function withChange(drafting: Drafting, change: Draft): Drafting {
  const { rule } = drafting.draft;
  const draft = { ...drafting.draft, ...change };
  if (!drafting.followsDate || rule?.kind !== 'monthly') return { ...drafting, draft };
  if (change.dueDate) draft.rule = { ...rule, dayOfMonth: dayOfMonth(change.dueDate) };
  const isDayTyped = change.rule?.kind === 'monthly' && change.rule.dayOfMonth !== rule.dayOfMonth;
  return { ...drafting, draft, followsDate: !isDayTyped };
}
