import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { REMINDER_OFFSETS } from '../../core/model';
import { fireTime, fitsRepeat } from '../../core/reminders/reminder';
import { Choices } from '../parts/choices';
import { Line } from '../parts/section';
import { Touch } from '../parts/touch';
import { Type } from '../parts/type';
import { strings } from '../strings';
import type { DraftProps } from './draft';
import { ReminderWarning } from './reminder-warning';

const words = strings.editor;

const styles = StyleSheet.create({ disabled: { opacity: 0.55 }, aside: { paddingHorizontal: 6 } });

export function ReminderChoices({ result, now, change }: DraftProps): ReactNode {
  const { dueDate, dueTime, reminderOffsetMin, repeat } = result;
  if (!dueDate || !dueTime) {
    return (
      <Touch disabled onPress={() => undefined} style={styles.disabled}>
        <Line label={words.reminder}>
          <Type variant="note" style={styles.aside}>
            {words.needsTime}
          </Type>
        </Line>
      </Touch>
    );
  }

  const offsets = REMINDER_OFFSETS.filter((offset) => fitsRepeat(offset, repeat?.rule));
  const hasPassed = (fireTime(result, dueDate) ?? Infinity) <= now.at;
  return (
    <>
      <Type aria-hidden style={styles.aside}>
        {words.reminder}
      </Type>
      <Choices
        label={words.reminder}
        choices={[null, ...offsets].map((value) => ({
          value,
          label: value === null ? words.reminderOff : words.offsets[value],
        }))}
        chosen={reminderOffsetMin}
        onChoose={(offset) => change({ reminderOffsetMin: offset })}
      />
      {reminderOffsetMin !== null && <ReminderWarning />}
      {hasPassed && (
        <Type variant="caption" tone="muted" aria-live="polite" style={styles.aside}>
          {words.reminderPassed}
        </Type>
      )}
    </>
  );
}
