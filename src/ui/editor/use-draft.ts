import { useState } from 'react';
import { dayOfMonth } from '../../core/date-labels';
import { kindOf, newRule, ruleIn, type Draft, type Kind } from '../../core/draft';
import type { Day, Locale, Rule, Task } from '../../core/model';

interface Drafting {
  draft: Draft;
  /** Kept apart from the rule, so that stepping to 12 months does not turn into Yearly. */
  kind?: Kind | null;
  /** The rule of each kind as it was left, for whoever switches back. */
  rules: Partial<Record<Kind, Rule>>;
  /** Until the day of the month is typed, a rule that is being set up takes it from the date. */
  followsDate: boolean;
}

export interface DraftControl {
  draft: Draft;
  kind: Kind | null;
  change(draft: Draft): void;
  chooseKind(kind: Kind | null): void;
}

export function useDraft(task: Task, today: Day, locale: Locale): DraftControl {
  const [state, setState] = useState<Drafting>({ draft: {}, rules: {}, followsDate: false });
  const { draft, rules } = state;
  const rule = ruleIn(draft, task);
  const kind = state.kind === undefined ? rule && kindOf(rule) : state.kind;

  const change = (changed: Draft): void => {
    const next = { ...draft, ...changed };
    let { followsDate } = state;
    if (rule?.kind === 'monthly') {
      const { rule: typed, dueDate } = changed;
      if (typed?.kind === 'monthly' && typed.dayOfMonth !== rule.dayOfMonth) followsDate = false;
      if (followsDate && dueDate) next.rule = { ...rule, dayOfMonth: dayOfMonth(dueDate) };
    }
    setState({ draft: next, kind: next.rule ? kind : state.kind, rules, followsDate });
  };

  const chooseKind = (chosen: Kind | null): void => {
    if (chosen === kind) return;
    const left = rule && kind ? { ...rules, [kind]: rule } : rules;
    const date = draft.dueDate ?? task.dueDate;
    setState({
      draft: { ...draft, rule: chosen && (left[chosen] ?? newRule(chosen, date, today, locale)) },
      kind: chosen,
      rules: left,
      followsDate: !task.repeat || chosen !== kindOf(task.repeat.rule),
    });
  };
  return { draft, kind, change, chooseKind };
}
