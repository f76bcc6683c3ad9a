import { useState, type ReactNode } from 'react';
import { plusDays, suggestedTime } from '../../core/calendar';
import { ruleIn, startsRule } from '../../core/draft';
import type { Day } from '../../core/model';
import { Choices } from '../parts/choices';
import { Line, Section } from '../parts/section';
import { Toggle } from '../parts/toggle';
import { strings } from '../strings';
import { useIsNarrow } from '../theme/theme';
import { DateField } from './date-field';
import type { DraftProps } from './draft';
import { ReminderChoices } from './reminder-choices';

const words = strings.editor;
const PICK = 'pick';

/** Whether this time is off the series' day, which the later ones could follow. */
function couldMoveLater({ current, draft }: DraftProps): boolean {
  const { repeat } = current;
  if (!repeat || !ruleIn(draft, current) || startsRule(draft, current)) return false;
  return repeat.rule.kind !== 'daily' && (draft.dueDate ?? current.dueDate) !== repeat.slot;
}

export function DueSection(props: DraftProps): ReactNode {
  const { current, draft, result, now, locale, change } = props;
  // Counts presses of "Pick date" in a row. Each makes a new field, which opens its picker.
  const [picks, setPicks] = useState(0);
  const share = useIsNarrow() && !result.repeat ? ('45%' as const) : undefined;
  const { dueDate, dueTime } = result;
  const tomorrow = plusDays(now.day, 1);
  const isPicked = dueDate !== null && (picks > 0 || ![now.day, tomorrow].includes(dueDate));

  const choose = (choice: Day | null): void => {
    setPicks(choice === PICK ? picks + 1 : 0);
    if (choice === null) change({ dueDate: null, dueTime: null, reminderOffsetMin: null });
    else if (choice !== PICK || !dueDate) change({ dueDate: choice === PICK ? now.day : choice });
  };
  const toggleTime = (isOn: boolean): void =>
    change(
      isOn ? { dueTime: suggestedTime(dueDate, now) } : { dueTime: null, reminderOffsetMin: null },
    );

  return (
    <Section heading={words.due}>
      <Choices
        label={words.due}
        choices={[
          ...(ruleIn(draft, current) ? [] : [{ value: null, label: words.noDate }]),
          { value: now.day, label: strings.dates.today },
          { value: tomorrow, label: strings.dates.tomorrow },
          { value: PICK, label: words.pickDate },
        ].map((choice) => ({ ...choice, share }))}
        chosen={isPicked ? PICK : dueDate}
        onChoose={choose}
      />
      {isPicked && (
        <Line label={words.date}>
          <DateField
            key={picks}
            kind="date"
            label={words.date}
            value={dueDate}
            locale={locale}
            opensAtOnce={picks > 0}
            onChange={(day) => change({ dueDate: day })}
          />
        </Line>
      )}
      {couldMoveLater(props) && (
        <Toggle
          label={words.moveLater}
          value={draft.movesLater ?? false}
          onChange={(movesLater) => change({ movesLater, dueDate: draft.dueDate ?? dueDate })}
        />
      )}
      <Toggle
        label={words.time}
        value={dueTime !== null}
        disabled={!dueDate}
        onChange={toggleTime}
      />
      {dueTime && (
        <Line label={words.dueAt}>
          <DateField
            kind="time"
            label={words.dueAt}
            value={dueTime}
            locale={locale}
            onChange={(time) => change({ dueTime: time })}
          />
        </Line>
      )}
      <ReminderChoices {...props} />
    </Section>
  );
}
