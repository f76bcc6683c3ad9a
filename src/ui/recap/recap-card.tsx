import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { formatDay } from '../../core/date-labels';
import { badgesOf } from '../../core/people';
import { Badges } from '../parts/badges';
import { Type } from '../parts/type';
import { strings } from '../strings';
import { themed, usePalette } from '../theme/theme';
import { DayBars, shareColor } from './day-bars';
import { DoneTitles } from './done-titles';
import type { RecapView } from './use-recap';

const words = strings.recap;

const useStyles = themed((palette) => ({
  // The picture needs an opaque ground behind the card's round corners.
  picture: { margin: -12, padding: 12, marginTop: -4, backgroundColor: palette.ground },
  card: { borderRadius: 20, overflow: 'hidden', backgroundColor: palette.raised },
  head: { padding: 20, gap: 2, backgroundColor: palette.hero },
  total: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 10 },
  part: { marginHorizontal: 20, paddingVertical: 16, gap: 10 },
  ruled: { borderTopWidth: 1, borderColor: palette.line },
  titles: { paddingVertical: 10 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  person: { gap: 6 },
  track: { borderRadius: 3, backgroundColor: palette.control },
  share: { height: 6, borderRadius: 3 },
  grow: { flex: 1, minWidth: 0, textAlign: 'left' },
}));

interface RecapCardProps extends RecapView {
  /** Whether its picture is being taken. */
  isPosing: boolean;
  ref: Ref<View>;
}

export function RecapCard({ recap, names, locale, isPosing, ref }: RecapCardProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const { total, rows, days, titles } = recap;
  const dates = days.map(({ day }) => formatDay(day, 'dayAndMonth', locale.tag));

  return (
    <View ref={ref} testID="recap-card" collapsable={false} style={styles.picture}>
      <View style={styles.card}>
        <View style={styles.head}>
          <Type variant="label" tone="onHero">
            {words.span(dates[0] ?? '', dates[dates.length - 1] ?? '')}
          </Type>
          <View style={styles.total}>
            <Type variant="figure" tone="onHero" maxFontSizeMultiplier={1.3}>
              {strings.number(total)}
            </Type>
            <Type variant="title" tone="onHero">
              {words.done(total)}
            </Type>
          </View>
        </View>
        <View style={styles.part}>
          <DayBars recap={recap} locale={locale} />
        </View>
        <View style={[styles.part, styles.ruled]}>
          {rows.map(({ assignee, label, count }) => (
            <View key={assignee} testID="recap-row" accessible style={styles.person}>
              <View style={styles.line}>
                {assignee !== 'none' && (
                  <Badges badges={badgesOf(assignee, names)} size={24} palette={palette} />
                )}
                <Type style={styles.grow}>{label}</Type>
                <Type variant="title">{strings.number(count)}</Type>
              </View>
              <View style={styles.track}>
                <View
                  style={[
                    styles.share,
                    {
                      width: `${(100 * count) / total}%`,
                      backgroundColor: shareColor(assignee, palette),
                    },
                  ]}
                />
              </View>
            </View>
          ))}
        </View>
        <View style={[styles.part, styles.ruled, styles.titles]}>
          <DoneTitles titles={titles} names={names} locale={locale} isPosing={isPosing} />
        </View>
      </View>
    </View>
  );
}
