import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Locale, Names } from '../../core/model';
import { badgesOf } from '../../core/people';
import { creditedLabel, titleLabel } from '../../core/recap';
import type { DoneChore, RecapTitle, Shop } from '../../core/recap-titles';
import { Badges } from '../parts/badges';
import { Icon } from '../parts/icon';
import { Touch } from '../parts/touch';
import { Type } from '../parts/type';
import { strings } from '../strings';
import { TARGET, usePalette } from '../theme/theme';

/** The card keeps to a height that makes a good picture, and that iOS can capture. */
const TITLES_IN_PICTURE = 12;
const LINE = 32;
const TICK = 16;
const GAP = 10;

const words = strings.recap;

const styles = StyleSheet.create({
  line: {
    minHeight: LINE,
    paddingVertical: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
  },
  // A line that opens is as tall as any target, and spaced like any line.
  target: { minHeight: TARGET, marginVertical: (LINE - TARGET) / 2 },
  title: { flex: 1, minWidth: 0, textAlign: 'left' },
  credits: { flexShrink: 1, maxWidth: '45%', flexWrap: 'wrap', justifyContent: 'flex-end', gap: 8 },
  credit: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  item: { marginLeft: TICK + GAP, paddingVertical: 3, textAlign: 'left' },
  more: { marginTop: 6, paddingLeft: TICK + GAP },
  flipped: { transform: [{ rotate: '180deg' }] },
});

interface Shared {
  names: Names;
  locale: Locale;
  isPosing: boolean;
}

function Title({ done, locale }: { done: RecapTitle; locale: Locale }): ReactNode {
  return (
    <>
      <Icon name="check" size={TICK} weight={2.6} color={usePalette().accent} />
      <Type variant="note" style={styles.title}>
        {titleLabel(done, locale)}
      </Type>
    </>
  );
}

function Chevron({ isOpen }: { isOpen: boolean }): ReactNode {
  return (
    <View style={isOpen && styles.flipped}>
      <Icon name="chevron-down" size={20} color={usePalette().accent} />
    </View>
  );
}

function ChoreLine({ chore, names, locale }: Shared & { chore: DoneChore }): ReactNode {
  const palette = usePalette();
  const credits = chore.credits.filter(({ assignee }) => assignee !== 'none');
  return (
    <View
      accessible
      role="listitem"
      aria-label={creditedLabel(chore, names, locale)}
      style={styles.line}
    >
      <Title done={chore} locale={locale} />
      <View style={[styles.credit, styles.credits]}>
        {credits.map(({ assignee, count }) => (
          <View key={assignee} style={styles.credit}>
            {count < chore.count && (
              <Type variant="caption" tone="muted">
                {strings.number(count)}
              </Type>
            )}
            <Badges badges={badgesOf(assignee, names)} size={20} palette={palette} />
          </View>
        ))}
      </View>
    </View>
  );
}

function ShopLine({ shop, locale, isPosing }: Shared & { shop: Shop }): ReactNode {
  const [wasOpened, setOpened] = useState(false);
  const isOpen = wasOpened && !isPosing;
  return (
    <View role="listitem">
      <Touch
        aria-expanded={isOpen}
        onPress={() => setOpened(!wasOpened)}
        style={[styles.line, styles.target]}
      >
        <Title done={shop} locale={locale} />
        {!isPosing && <Chevron isOpen={isOpen} />}
      </Touch>
      {isOpen &&
        shop.items.map((item) => (
          <Type key={item} variant="note" tone="muted" style={styles.item}>
            {item}
          </Type>
        ))}
    </View>
  );
}

/** What was done, and by whom. For a picture it folds up, and hides what invites a tap. */
export function DoneTitles({ titles, ...shared }: Shared & { titles: RecapTitle[] }): ReactNode {
  const [wasOpened, setOpened] = useState(false);
  const isOpen = wasOpened && !shared.isPosing;
  const rest = titles.length - TITLES_IN_PICTURE;
  const action = isOpen ? words.showFewer : words.showAll;
  return (
    <View>
      <View role="list">
        {(isOpen ? titles : titles.slice(0, TITLES_IN_PICTURE)).map((done) =>
          done.kind === 'shop' ? (
            <ShopLine key={`shop ${done.listId}`} shop={done} {...shared} />
          ) : (
            <ChoreLine key={`chore ${done.title}`} chore={done} {...shared} />
          ),
        )}
      </View>
      {rest > 0 && (
        <Touch
          aria-label={action}
          aria-expanded={isOpen}
          onPress={() => setOpened(!wasOpened)}
          style={[styles.line, styles.target, styles.more]}
        >
          <Type variant="note" tone="muted" style={styles.title}>
            {!isOpen && strings.more(rest)}
          </Type>
          {!shared.isPosing && (
            <View style={styles.credit}>
              <Type variant="label" tone="accent">
                {action}
              </Type>
              <Chevron isOpen={isOpen} />
            </View>
          )}
        </Touch>
      )}
    </View>
  );
}
