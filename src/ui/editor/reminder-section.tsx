import type { ReactNode } from 'react';
import { REMINDER_OFFSETS, type Task } from '../../core/model';
import { fireTime } from '../../core/reminders/reminder';
import { firstOutstandingDay } from '../../core/repeats';
import { Choices, type Choice } from '../parts/choices';
import { Section } from '../parts/section';
import { strings } from '../strings';
import type { DraftProps } from './draft';

const words = strings.editor;

const CHOICES: Choice<Task['reminderOffsetMin']>[] = [
  { value: null, label: words.reminderOff, share: '45%' },
  ...REMINDER_OFFSETS.map((value) => ({
    value,
    label: words.offset(value),
    share: value === 0 ? ('45%' as const) : undefined,
  })),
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
