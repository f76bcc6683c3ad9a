import { useMemo, type ReactNode } from 'react';
import { PaperProvider, useTheme } from 'react-native-paper';
import {
  DatePickerModal,
  en,
  registerTranslation,
  TimePickerModal,
} from 'react-native-paper-dates';
import { dateOf, dayOf } from '../../core/calendar';
import type { Day, Locale, Time } from '../../core/model';
import { strings } from '../../core/strings';
import { Icon } from '../parts/icon';
import type { IconName } from '../parts/icon-paths';

const words = strings.editor.picker;

/** Paper would otherwise want a whole icon font. */
const SETTINGS = {
  icon: ({ name, color = '', size }: { name: string; color?: string; size: number }): ReactNode => (
    <Icon name={name as IconName} color={color} size={size} />
  ),
};

interface PickerProps {
  picking: 'date' | 'time';
  day: Day;
  time: Time;
  locale: Locale;
  onDay(day: Day): void;
  onTime(time: Time): void;
  onClose(): void;
}

function DayPicker({ day, locale, onDay, onClose }: PickerProps): ReactNode {
  const date = useMemo(() => dateOf(day), [day]);
  return (
    <DatePickerModal
      visible
      mode="single"
      locale={locale.tag}
      date={date}
      startYear={date.getFullYear() - 2}
      endYear={date.getFullYear() + 20}
      startWeekOnMonday={locale.firstWeekday === 1}
      label={words.date}
      saveLabel={words.ok}
      onDismiss={onClose}
      onConfirm={(picked) => {
        if (picked.date) onDay(dayOf(picked.date));
        onClose();
      }}
    />
  );
}

function TimePicker({ time, locale, onTime, onClose }: PickerProps): ReactNode {
  const [hours, minutes] = time.split(':').map(Number);
  return (
    <TimePickerModal
      visible
      locale={locale.tag}
      hours={hours}
      minutes={minutes}
      use24HourClock={locale.hour24}
      label={words.time}
      confirmLabel={words.ok}
      cancelLabel={strings.actions.cancel}
      onDismiss={onClose}
      onConfirm={(picked) => {
        // Midnight on the clock face comes back as hour 24.
        onTime(
          [picked.hours % 24, picked.minutes].map((n) => String(n).padStart(2, '0')).join(':'),
        );
        onClose();
      }}
    />
  );
}

/** Loaded on first use: the pickers are a large part of the bundle. */
export default function Picker(props: PickerProps): ReactNode {
  // Month names follow the phone, while the pickers' own words are English like the app's.
  registerTranslation(props.locale.tag, en);
  return (
    <PaperProvider theme={useTheme()} settings={SETTINGS}>
      {props.picking === 'date' ? <DayPicker {...props} /> : <TimePicker {...props} />}
    </PaperProvider>
  );
}
