import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { suggestedTime } from '../../core/calendar';
import type { Day, Rule, Task } from '../../core/model';
import { canTakeTurns } from '../../core/repeats';
import { DateField } from '../editor/date-field';
import { weekdayChoices, withWeekdayToggled } from '../editor/weekday-choices';
import { Chip } from '../parts/chip';
import { useSurroundings } from '../shell/household';
import { useNotificationAccess } from '../shell/notification-access';
import { strings } from '../strings';
import { ChipRow } from './chip-row';
import type { QuickDraft } from './use-quick-draft';

const INTERVALS: Record<Rule['kind'], readonly number[]> = {
  daily: [2, 3, 4],
  weekly: [2, 3],
  monthly: [3, 6],
};

const styles = StyleSheet.create({ field: { paddingHorizontal: 2 } });

interface QuickNeedsProps {
  task: Task & { dueDate: Day };
  quick: QuickDraft;
  onPicked(): void;
}

/** What a date or a repeat goes on to need: weekdays, an interval, turns, a date, a reminder. */
export function QuickNeeds({ task, quick, onPicked }: QuickNeedsProps): ReactNode {
  const { now, locale } = useSurroundings();
  const { askOnce } = useNotificationAccess();
  const { draft, kind, change } = quick;
  const { rule } = draft;
  const { repeat, dueDate, dueTime } = task;

  const toggleReminder = (): void => {
    if (dueTime) return change({ dueTime: null, reminderOffsetMin: null });
    change({ dueTime: suggestedTime(dueDate, now), reminderOffsetMin: 0 });
    void askOnce();
  };
  const field = { locale, onPicked, isChip: true };
  const date = (
    <View style={styles.field}>
      <DateField
        {...field}
        kind="date"
        label={strings.editor.date}
        value={dueDate}
        onChange={(day) => change({ dueDate: day })}
      />
    </View>
  );

  return (
    <ChipRow key={kind}>
      {rule?.kind === 'monthly' && date}
      {rule?.kind === 'weekly' &&
        weekdayChoices(locale).map(({ value, label, name }) => (
          <Chip
            key={value}
            {...{ label, name }}
            isOn={rule.weekdays.includes(value)}
            onPress={() => change({ rule: withWeekdayToggled(rule, value) })}
          />
        ))}
      {repeat && canTakeTurns(repeat.whose) && (
        <Chip
          label={strings.editor.takeTurns}
          isOn={repeat.takeTurns}
          onPress={() => change({ takeTurns: !repeat.takeTurns })}
        />
      )}
      {rule &&
        kind !== 'yearly' &&
        INTERVALS[rule.kind].map((every) => (
          <Chip
            key={`every ${every}`}
            label={strings.quick.every[rule.kind](every)}
            name={strings.rules[rule.kind](every)}
            isOn={rule.every === every}
            onPress={() => change({ rule: { ...rule, every: rule.every === every ? 1 : every } })}
          />
        ))}
      <Chip label={strings.quick.remind} isOn={dueTime !== null} onPress={toggleReminder} />
      {dueTime && (
        <View style={styles.field}>
          <DateField
            {...field}
            kind="time"
            label={strings.editor.dueAt}
            value={dueTime}
            onChange={(time) => change({ dueTime: time })}
          />
        </View>
      )}
      {rule?.kind !== 'monthly' && date}
    </ChipRow>
  );
}
