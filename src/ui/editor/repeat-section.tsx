import type { ReactNode } from 'react';
import { dayLabel, dayOfMonth, weekdayName, weekdaysInOrder } from '../../core/date-labels';
import { LIMITS, type Day, type Locale, type Repeat } from '../../core/model';
import { describeRepeat } from '../../core/repeat-words';
import { canTakeTurns, firstOutstandingDay } from '../../core/repeats';
import { repeatProblem } from '../../core/task-edit';
import { Choices } from '../parts/choices';
import { Section } from '../parts/section';
import { Toggle } from '../parts/toggle';
import { strings } from '../strings';
import { useIsNarrow } from '../theme/theme';
import type { DraftProps } from './draft';
import { Stepper } from './stepper';

const words = strings.editor;

const KINDS = [
  { value: null, label: words.none },
  ...(['daily', 'weekly', 'monthly'] as const).map((value) => ({
    value,
    label: words.kinds[value],
  })),
];

function newRepeat(kind: Repeat['kind'], from: Day): Repeat {
  if (kind === 'weekly') return { kind, every: 1, weekdays: [] };
  return kind === 'daily' ? { kind, every: 1 } : { kind, every: 1, dayOfMonth: dayOfMonth(from) };
}

interface RuleProps {
  repeat: Repeat;
  locale: Locale;
  onChange(repeat: Repeat): void;
}

function RuleControls({ repeat, locale, onChange }: RuleProps): ReactNode {
  const share = useIsNarrow() ? '22%' : '10%';
  return (
    <>
      {repeat.kind === 'weekly' && (
        <Choices
          label={words.weekdays}
          choices={weekdaysInOrder(locale).map((value) => ({
            value,
            label: weekdayName(value, 'weekdayLetter', locale),
            name: weekdayName(value, 'weekday', locale),
            share,
          }))}
          chosen={repeat.weekdays}
          onChoose={(day) => {
            const others = repeat.weekdays.filter((other) => other !== day);
            const weekdays = repeat.weekdays.includes(day) ? others : [...others, day].sort();
            onChange({ ...repeat, weekdays });
          }}
        />
      )}
      {repeat.kind === 'monthly' && (
        <Stepper
          label={words.dayOfMonth}
          value={repeat.dayOfMonth}
          max={31}
          onChange={(day) => onChange({ ...repeat, dayOfMonth: day })}
        />
      )}
      <Stepper
        label={words.interval(words.units[repeat.kind])}
        value={repeat.every}
        max={LIMITS.every[repeat.kind]}
        onChange={(every) => onChange({ ...repeat, every })}
      />
    </>
  );
}

function ruleInWords({ draft, result, now, locale }: DraftProps): string | null {
  const next = firstOutstandingDay(result);
  if (!draft.repeat || repeatProblem(draft) || !next) return null;
  const rule = words.next(describeRepeat(draft.repeat, locale), dayLabel(next, now.day, locale));
  return result.takeTurns ? `${rule} ${words.turnsHelp}` : rule;
}

export function RepeatSection(props: DraftProps): ReactNode {
  const { draft, now, locale, change } = props;
  const { repeat } = draft;
  return (
    <Section heading={words.repeat} note={ruleInWords(props)}>
      <Choices
        label={words.repeat}
        choices={KINDS}
        chosen={repeat?.kind ?? null}
        onChoose={(kind) => {
          if (kind === repeat?.kind) return;
          change({ repeat: kind && newRepeat(kind, draft.dueDate ?? now.day) });
        }}
      />
      {repeat && (
        <RuleControls
          repeat={repeat}
          locale={locale}
          onChange={(next) => change({ repeat: next })}
        />
      )}
      {canTakeTurns(draft) && (
        <Toggle
          label={words.takeTurns}
          value={draft.takeTurns}
          onChange={(takeTurns) => change({ takeTurns })}
        />
      )}
    </Section>
  );
}
