import { useState } from 'react';
import { weekdayOf } from '../../core/calendar';
import { commandFor, type Draft } from '../../core/draft';
import { startDrafting, withChange, withKind, type Drafting, type Kind } from '../../core/drafting';
import type { Rule, Task } from '../../core/model';
import { useSurroundings } from '../shell/household';
import { useAct } from '../shell/notices';

export interface QuickDraft extends Pick<Drafting, 'draft' | 'kind'> {
  change(draft: Draft): void;
  chooseKind(kind: Kind | null): void;
}

/** The editor's draft for a one-off that was just added, saved whole at every choice. */
export function useQuickDraft(added: Task, onSaved: () => void): QuickDraft {
  const act = useAct();
  const { now, locale } = useSurroundings();
  const [drafting, setDrafting] = useState(() => startDrafting(added));

  const save = (next: Drafting): void => {
    const { rule, dueDate = added.dueDate } = next.draft;
    const from = dueDate ?? now.day;
    // Until its weekdays are chosen, a weekly repeat falls on the day that it starts.
    const lacksWeekdays = rule?.kind === 'weekly' && rule.weekdays.length === 0;
    const whole: Rule | null | undefined = lacksWeekdays
      ? { ...rule, weekdays: [weekdayOf(from)] }
      : rule;
    setDrafting(next);
    act(commandFor(added, { ...next.draft, rule: whole, dueDate: rule ? from : dueDate }, now.day));
    onSaved();
  };
  return {
    ...drafting,
    change: (draft) => save(withChange(drafting, draft)),
    chooseKind: (kind) => save(withKind(drafting, kind, added, now.day, locale)),
  };
}
