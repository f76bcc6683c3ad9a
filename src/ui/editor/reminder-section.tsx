import type { ReactNode } from 'react';
import { REMINDER_OFFSETS } from '../../core/model';
import { fireTime } from '../../core/reminders/reminder';
import { firstOutstandingDay } from '../../core/repeats';
import { strings } from '../../core/strings';
import { Choices } from '../parts/choices';
import { Section } from '../parts/section';
import type { DraftProps } from './draft';

const words = strings.editor;

const CHOICES = [
  { value: null, label: words.reminderOff },
  ...REMINDER_OFFSETS.map((value) => ({ value, label: words.offset(value) })),
];

export function ReminderSection({ result, now, change }: DraftProps): ReactNode {
  const day = firstOutstandingDay(result);
  const fireAt = day === null ? null : fireTime(result, day);
  const hasPassed = fireAt !== null && fireAt <= now.at;
  const lacksTime = result.dueTime === null;
  return (
    <Section
      heading={words.reminder}
      note={lacksTime ? words.needsTime : hasPassed ? words.reminderPassed : null}
    >
      <Choices
        label={words.reminder}
        choices={CHOICES}
        chosen={result.reminderOffsetMin}
        disabled={lacksTime}
        onChoose={(reminderOffsetMin) => change({ reminderOffsetMin })}
      />
    </Section>
  );
}
