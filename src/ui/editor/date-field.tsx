import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { dateOf, instantOf, momentOf } from '../../core/calendar';
import { formatDay, formatTime } from '../../core/date-labels';
import type { Locale } from '../../core/model';
import { Button } from '../parts/button';
import { usePalette, useScheme } from '../theme/theme';

export interface DateFieldProps {
  label: string;
  kind: 'date' | 'time';
  /** A `Day` or a `Time`, as `kind` says. */
  value: string;
  locale: Locale;
  /** Opens its picker as it appears, where the system allows that. */
  opensAtOnce?: boolean;
  /** In a browser, looks like the chips that it stands among. */
  isChip?: boolean;
  onChange(value: string): void;
  /** In a browser the field takes the focus. This says when its picker is done with it. */
  onPicked?(): void;
}

/** A time is shown on this day, on which no zone changes its clocks. */
const PLAIN_DAY = '2026-01-15';

/** The system's own picker: in place on iOS, and a dialog behind a button on Android. */
export function DateField(props: DateFieldProps): ReactNode {
  const { label, kind, value, locale, opensAtOnce = false, onChange } = props;
  const { accent } = usePalette();
  const scheme = useScheme();
  const date = kind === 'date' ? dateOf(value) : new Date(instantOf(PLAIN_DAY, value));
  const onValueChange = (_event: unknown, picked: Date): void => {
    const { day, time } = momentOf(picked.getTime());
    onChange(kind === 'date' ? day : time);
  };
  const open = (): void =>
    DateTimePickerAndroid.open({
      mode: kind,
      value: date,
      is24Hour: locale.hour24,
      firstDayOfWeek: locale.firstWeekday as 0 | 1 | 2 | 3 | 4 | 5 | 6,
      onValueChange,
    });
  const onAppear = useEffectEvent(() => opensAtOnce && Platform.OS === 'android' && open());
  useEffect(() => void onAppear(), []);

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        accessibilityLabel={label}
        mode={kind}
        display="compact"
        value={date}
        accentColor={accent}
        themeVariant={scheme}
        onValueChange={onValueChange}
      />
    );
  }
  const shown =
    kind === 'date' ? formatDay(value, 'dateWithYear', locale.tag) : formatTime(value, locale);
  return <Button kind="soft" label={shown} name={`${label}, ${shown}`} onPress={open} />;
}
