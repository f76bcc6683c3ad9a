import type { ReactNode } from 'react';
import { View } from 'react-native';
import { plusDays } from '../../core/calendar';
import { lapsedAmong } from '../../core/steps';
import { Icon } from '../parts/icon';
import { Touch } from '../parts/touch';
import { Type } from '../parts/type';
import { useEngine } from '../shell/context';
import { useAct } from '../shell/notices';
import { strings } from '../strings';
import { TARGET, themed, usePalette } from '../theme/theme';
import type { Divider } from './list-items';
import { Offer } from './offer';

const words = strings.list;

const useStyles = themed((palette) => ({
  heading: {
    minHeight: TARGET + 8,
    paddingTop: 12,
    paddingHorizontal: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    borderTopWidth: 1,
    borderColor: palette.line,
  },
  count: { flex: 1 },
}));

function HeadingWords({
  section,
  count,
}: {
  section: 'comingUp' | 'done';
  count: number;
}): ReactNode {
  const styles = useStyles();
  return (
    <>
      <Type variant="label" tone="accent">
        {words.sections[section]}
      </Type>
      <Type variant="note" tone="muted" style={styles.count}>
        {strings.number(count)}
      </Type>
    </>
  );
}

export function DividerRow({ divider }: { divider: Divider }): ReactNode {
  const styles = useStyles();
  const { muted } = usePalette();
  const engine = useEngine();
  const act = useAct();

  switch (divider.id) {
    case 'missed': {
      const onPress = (): void => {
        const { rows, now } = engine.state;
        const taskIds = lapsedAmong(rows, now.day).map(({ id }) => id);
        act(
          { type: 'skip', taskIds, through: plusDays(now.day, -1) },
          strings.notices.skippedMissed,
        );
      };
      const action = { label: words.skipMissed, onPress };
      return <Offer icon="skip" text={words.missed(divider.count)} action={action} />;
    }
    case 'allDone': {
      const onPress = (): void =>
        void act({ type: 'editSettings', edit: { hideCompleted: false } });
      return (
        <Offer
          icon={divider.hasTicks ? 'check' : 'calendar'}
          text={divider.hasTicks ? words.allDone : words.nothingToday}
          action={divider.hasHidden ? { label: words.showCompleted, onPress } : undefined}
        />
      );
    }
    case 'comingUp':
      return (
        <Touch
          aria-expanded={!divider.isFolded}
          onPress={() => act({ type: 'editSettings', edit: { comingUpFolded: !divider.isFolded } })}
          style={styles.heading}
        >
          <HeadingWords section="comingUp" count={divider.count} />
          <Icon
            name={divider.isFolded ? 'chevron-right' : 'chevron-down'}
            size={18}
            color={muted}
          />
        </Touch>
      );
    case 'done':
      return (
        <View accessible role="heading" aria-level={2} style={styles.heading}>
          <HeadingWords section="done" count={divider.count} />
        </View>
      );
  }
}
