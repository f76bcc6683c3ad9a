import type { ReactNode } from 'react';
import { dayLabel } from '../../core/date-labels';
import { ruleIn } from '../../core/draft';
import { KINDS, type Kind } from '../../core/drafting';
import { LIMITS, type Locale, type Rule } from '../../core/model';
import { assigneeLabel } from '../../core/people';
import { describeRepeat } from '../../core/repeat-words';
import { canTakeTurns, occurrences, repeats, type Occurrence } from '../../core/repeats';
import { ruleProblem } from '../../core/task-edit';
import { Choices } from '../parts/choices';
import { Section } from '../parts/section';
import { Toggle } from '../parts/toggle';
import { Problem } from '../parts/type';
import { strings } from '../strings';
import { useIsNarrow } from '../theme/theme';
import type { DraftProps } from './draft';
import { Stepper } from './stepper';
import { weekdayChoices, withWeekdayToggled } from './weekday-choices';

const words = strings.editor;

const KIND_CHOICES = [
  { value: null, label: words.noRepeat },
  ...KINDS.map((value) => ({ value, label: words.kinds[value] })),
];

interface RuleProps {
  rule: Rule;
  locale: Locale;
  onChange(rule: Rule): void;
}

function RuleControls({ rule, locale, onChange }: RuleProps): ReactNode {
  const share = useIsNarrow() ? '22%' : '10%';
  return (
    <>
      {rule.kind === 'weekly' && (
        <Choices
          label={words.weekdays}
          choices={weekdayChoices(locale).map((choice) => ({ ...choice, share }))}
          chosen={rule.weekdays}
          onChoose={(day) => onChange(withWeekdayToggled(rule, day))}
        />
      )}
      {rule.kind === 'monthly' && (
        <Stepper
          {...words.steppers.dayOfMonth}
          value={rule.dayOfMonth}
          max={31}
          onChange={(dayOfMonth) => onChange({ ...rule, dayOfMonth })}
        />
      )}
      <Stepper
        key={rule.kind}
        {...words.steppers[rule.kind]}
        value={rule.every}
        max={LIMITS.every[rule.kind]}
        onChange={(every) => onChange({ ...rule, every })}
      />
    </>
  );
}

/** The rule, and its next two dates. */
function sentenceFor({ draft, result, names, now, locale }: DraftProps): string | null {
  if (!repeats(result) || ruleProblem(draft.rule)) return null;
  const label = ({ day, assignee }: Occurrence): string => {
    const when = dayLabel(day, now.day, locale, 'inSentence');
    const isTurn = result.repeat.takeTurns;
    return isTurn ? words.dayFor(when, assigneeLabel(assignee, names, locale)) : when;
  };
  const [first, second] = occurrences(result, now.day);
  const rule = describeRepeat(result.repeat, locale);
  return first && second ? words.ruleAndNext(rule, label(first), label(second)) : rule;
}

interface RepeatProps extends DraftProps {
  kind: Kind | null;
  chooseKind(kind: Kind | null): void;
  wasRefused: boolean;
}

export function RepeatSection({ kind, chooseKind, wasRefused, ...props }: RepeatProps): ReactNode {
  const { current, draft, result, locale, change } = props;
  const rule = ruleIn(draft, current);
  // Weeks run from the phone's first weekday as it is when the rule is made.
  const changeRule = (next: Rule): void =>
    change({ rule: next.kind === 'weekly' ? { ...next, weekStart: locale.firstWeekday } : next });
  const lacksWeekdays = wasRefused && ruleProblem(rule) === 'noWeekdays';
  return (
    <Section heading={words.repeat} note={sentenceFor(props)}>
      <Choices label={words.repeat} choices={KIND_CHOICES} chosen={kind} onChoose={chooseKind} />
      <Problem text={lacksWeekdays ? strings.refusals.noWeekdays : null} />
      {rule && kind !== 'yearly' && (
        <RuleControls rule={rule} locale={locale} onChange={changeRule} />
      )}
      {rule && canTakeTurns(result.repeat?.whose ?? result.assignee) && (
        <Toggle
          label={words.takeTurns}
          value={draft.takeTurns ?? current.repeat?.takeTurns ?? false}
          onChange={(takeTurns) => change({ takeTurns })}
        />
      )}
    </Section>
  );
}
