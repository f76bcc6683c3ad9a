import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatDay } from '../../core/date-labels';
import { ASSIGNEES, type Assignee, type Locale } from '../../core/model';
import type { Palette } from '../../core/palette';
import type { Recap } from '../../core/recap';
import { Type } from '../parts/type';
import { themed, usePalette } from '../theme/theme';

const TALLEST = 64;

const useStyles = themed((palette) => ({
  days: { flexDirection: 'row', alignItems: 'flex-end' },
  day: { flex: 1, alignItems: 'center', gap: 4 },
  bar: { width: 22, borderRadius: 5, overflow: 'hidden', flexDirection: 'column-reverse', gap: 1 },
  empty: { height: 4, backgroundColor: palette.sunken },
}));

export function shareColor(assignee: Assignee, palette: Palette): string {
  const { personA: A, personB: B, accent: both, muted: none } = palette;
  return { A, B, both, none }[assignee];
}

export function DayBars({ days, locale }: { days: Recap['days']; locale: Locale }): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const unit = TALLEST / Math.max(1, ...days.map(({ total }) => total));
  return (
    <View style={styles.days}>
      {days.map(({ day, counts, total }) => (
        <View
          key={day}
          accessible
          role="img"
          aria-label={`${formatDay(day, 'weekday', locale.tag)}: ${total}`}
          style={styles.day}
        >
          {total > 0 && <Type variant="captionStrong">{total}</Type>}
          <View style={[styles.bar, total === 0 && styles.empty]}>
            {ASSIGNEES.filter((who) => counts[who] > 0).map((who) => (
              <View
                key={who}
                style={{ height: counts[who] * unit, backgroundColor: shareColor(who, palette) }}
              />
            ))}
          </View>
          <Type variant="caption" tone="muted">
            {formatDay(day, 'weekdayLetter', locale.tag)}
          </Type>
        </View>
      ))}
    </View>
  );
}
