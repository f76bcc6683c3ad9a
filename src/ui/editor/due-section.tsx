import { lazy, Suspense, useState, type ReactNode } from 'react';
import { plusDays, type Moment } from '../../core/calendar';
import { dayLabel, dayOfMonth, formatTime } from '../../core/date-labels';
import type { Day, Time } from '../../core/model';
import { strings } from '../../core/strings';
import { Button } from '../parts/button';
import { Choices } from '../parts/choices';
import { Section } from '../parts/section';
import { Toggle } from '../parts/toggle';
import type { DraftProps } from './draft';

const Picker = lazy(() => import('./picker'));

const words = strings.editor;

/** The next full hour today, and the morning on any other day. */
function suggestedTime(day: Day | null, now: Moment): Time {
  if (day !== now.day) return '09:00';
  const hour = Number(now.time.slice(0, 2)) + 1;
  return hour > 23 ? '23:59' : `${String(hour).padStart(2, '0')}:00`;
}

export function DueSection({ draft, result, now, locale, change }: DraftProps): ReactNode {
  const [picking, setPicking] = useState<'date' | 'time' | null>(null);
  const { dueDate, repeat } = draft;
  const { dueTime } = result;
  const tomorrow = plusDays(now.day, 1);
  const isPicked = dueDate !== null && dueDate !== now.day && dueDate !== tomorrow;

  const setDate = (day: Day | null): void => {
    if (day === null) change({ dueDate: null, dueTime: null, reminderOffsetMin: null });
    else if (repeat?.kind !== 'monthly' || day === dueDate) change({ dueDate: day });
    else change({ dueDate: day, repeat: { ...repeat, dayOfMonth: dayOfMonth(day) } });
  };

  return (
    <Section heading={words.due}>
      <Choices
        label={words.due}
        choices={[
          { value: null, label: words.none },
          { value: now.day, label: strings.dates.today },
          { value: tomorrow, label: strings.dates.tomorrow },
          isPicked
            ? {
                value: 'pick',
                label: dayLabel(dueDate, now.day, locale),
                name: `${words.pickDate}, ${dayLabel(dueDate, now.day, locale)}`,
              }
            : { value: 'pick', label: words.pickDate },
        ]}
        chosen={isPicked ? 'pick' : dueDate}
        onChoose={(choice) => (choice === 'pick' ? setPicking('date') : setDate(choice))}
      />
      <Toggle
        label={words.time}
        value={dueTime !== null}
        disabled={!dueDate && !repeat}
        onChange={(isOn) =>
          change(
            isOn
              ? { dueTime: suggestedTime(result.dueDate, now) }
              : { dueTime: null, reminderOffsetMin: null },
          )
        }
      />
      {dueTime && (
        <Button
          kind="soft"
          icon="clock-outline"
          label={formatTime(dueTime, locale)}
          name={words.changeTime(formatTime(dueTime, locale))}
          onPress={() => setPicking('time')}
        />
      )}
      {picking && (
        <Suspense>
          <Picker
            picking={picking}
            day={result.dueDate ?? now.day}
            time={dueTime ?? now.time}
            locale={locale}
            onDay={setDate}
            onTime={(time) => change({ dueTime: time })}
            onClose={() => setPicking(null)}
          />
        </Suspense>
      )}
    </Section>
  );
}
