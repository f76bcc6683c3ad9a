import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { formatDay } from '../../core/date-labels';
import type { Locale, Names } from '../../core/model';
import { badgesOf } from '../../core/people';
import type { Recap } from '../../core/recap';
import { Badges } from '../parts/badges';
import { Icon } from '../parts/icon';
import { Type } from '../parts/type';
import { strings } from '../strings';
import { themed, usePalette } from '../theme/theme';
import { DayBars, shareColor } from './day-bars';

/** The card keeps to a height that makes a good picture, and that iOS can capture. */
export const TITLES_ON_CARD = 12;

const words = strings.recap;

const useStyles = themed((palette) => ({
  // The picture needs an opaque ground behind the card's round corners.
  picture: { margin: -12, padding: 12, marginTop: -4, backgroundColor: palette.ground },
  card: { borderRadius: 20, overflow: 'hidden', backgroundColor: palette.raised },
  head: { padding: 20, gap: 2, backgroundColor: palette.accent },
  total: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 10 },
  part: { marginHorizontal: 20, paddingVertical: 16, gap: 10 },
  ruled: { borderTopWidth: 1, borderColor: palette.line },
  line: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  person: { gap: 6 },
  track: { borderRadius: 3, backgroundColor: palette.ground },
  share: { height: 6, borderRadius: 3 },
  grow: { flex: 1, textAlign: 'left' },
}));

interface RecapCardProps {
  recap: Recap;
  names: Names;
  locale: Locale;
  ref: Ref<View>;
}

export function RecapCard({ recap, names, locale, ref }: RecapCardProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const { total, rows, days, titles } = recap;
  const span = [days[0], days[days.length - 1]]
    .map((bar) => bar && formatDay(bar.day, 'dayAndMonth', locale.tag))
    .join(' – ');

  return (
    <View ref={ref} testID="recap-card" collapsable={false} style={styles.picture}>
      <View style={styles.card}>
        <View style={styles.head}>
          <Type variant="label" tone="onAccent">{`${words.span} · ${span}`}</Type>
          <View style={styles.total}>
            <Type variant="figure" tone="onAccent" maxFontSizeMultiplier={1.3}>
              {total}
            </Type>
            <Type variant="title" tone="onAccent">
              {words.done(total)}
            </Type>
          </View>
        </View>
        <View style={styles.part}>
          <DayBars days={days} locale={locale} />
        </View>
        <View style={[styles.part, styles.ruled]}>
          {rows.map(({ assignee, label, count }) => (
            <View key={assignee} testID="recap-row" accessible style={styles.person}>
              <View style={styles.line}>
                {assignee !== 'none' && (
                  <Badges badges={badgesOf(assignee, names)} size={24} palette={palette} />
                )}
                <Type style={styles.grow}>{label}</Type>
                <Type variant="title">{count}</Type>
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
        <View style={[styles.part, styles.ruled]}>
          {titles.slice(0, TITLES_ON_CARD).map((title, index) => (
            <View key={index} style={styles.line}>
              <Icon name="check" size={16} weight={2.6} color={palette.accent} />
              <Type variant="note" style={styles.grow}>
                {title}
              </Type>
            </View>
          ))}
          {titles.length > TITLES_ON_CARD && (
            <Type variant="label" tone="muted">
              {strings.more(titles.length - TITLES_ON_CARD)}
            </Type>
          )}
        </View>
      </View>
    </View>
  );
}
