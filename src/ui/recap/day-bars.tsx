import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatDay, formatTime } from '../../core/date-labels';
import type { Assignee, Locale } from '../../core/model';
import type { Palette } from '../../core/palette';
import type { Recap } from '../../core/recap';
import { Type } from '../parts/type';
import { strings } from '../strings';
import { themed, usePalette } from '../theme/theme';

const TALLEST = 88;

const words = strings.recap;

const useStyles = themed((palette) => ({
  days: { flexDirection: 'row', alignItems: 'flex-end' },
  day: { flex: 1, alignItems: 'center', gap: 4 },
  bar: { width: 22, borderRadius: 5, overflow: 'hidden', flexDirection: 'column-reverse', gap: 1 },
  empty: { height: 4, backgroundColor: palette.sunken },
  note: { textAlign: 'center' },
}));

export function shareColor(assignee: Assignee, palette: Palette): string {
  const { personA: A, personB: B, accent: both, muted } = palette;
  // Faint, so that a big shop does not outshine the people.
  return { A, B, both, none: `${muted}66` }[assignee];
}

export function DayBars({ recap, locale }: { recap: Recap; locale: Locale }): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const { days, partDay } = recap;
  const unit = TALLEST / Math.max(1, ...days.map(({ total }) => total));
  return (
    <>
      <View style={styles.days}>
        {days.map(({ day, credits, total }) => (
          <View
            key={day}
            accessible
            role="img"
            aria-label={words.countFor(formatDay(day, 'weekday', locale.tag), total)}
            style={styles.day}
          >
            {total > 0 && <Type variant="captionStrong">{strings.number(total)}</Type>}
            <View style={[styles.bar, total === 0 && styles.empty]}>
              {credits
                .filter(({ count }) => count > 0)
                .map(({ assignee, count }) => (
                  <View
                    key={assignee}
                    style={{ height: count * unit, backgroundColor: shareColor(assignee, palette) }}
                  />
                ))}
            </View>
            <Type variant="caption" tone="muted">
              {formatDay(day, 'weekdayLetter', locale.tag)}
            </Type>
          </View>
        ))}
      </View>
      {partDay && (
        <Type variant="caption" tone="muted" style={styles.note}>
          {words.partDay(
            formatDay(partDay.day, 'date', locale.tag),
            formatTime(partDay.from, locale),
          )}
        </Type>
      )}
    </>
  );
}
