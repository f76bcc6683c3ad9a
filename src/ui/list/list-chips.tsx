import { router } from 'expo-router';
import { memo, useState, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import type { ChoreList } from '../../core/model';
import { Touch } from '../parts/touch';
import { IconButton } from '../parts/button';
import { FadingRow } from '../parts/fading-row';
import { Type } from '../parts/type';
import { useEngine, useEngineState } from '../shell/context';
import { useListCounts } from '../shell/household';
import { strings } from '../strings';
import { useTextScale } from '../theme/text-scale';
import { GUTTER, LARGE_TEXT, TARGET, themed } from '../theme/theme';

/** A longer name is set small, on two lines, so that it shows whole. */
const ONE_LINE = 18;

const useStyles = themed((palette) => ({
  bar: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  scroller: { flexShrink: 1, marginRight: 8 },
  chips: { paddingLeft: GUTTER, gap: 8, alignItems: 'center' },
  chip: {
    minHeight: TARGET,
    minWidth: TARGET,
    paddingHorizontal: 16,
    paddingVertical: 4,
    borderRadius: 22,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    justifyContent: 'center',
    backgroundColor: palette.raised,
  },
  active: { backgroundColor: palette.accent },
  wrapped: { maxWidth: 150 },
  due: {
    minWidth: 22,
    marginRight: -5,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: 100,
    alignItems: 'center',
    backgroundColor: palette.accentSoft,
  },
  plus: { borderRadius: 100, backgroundColor: palette.raised },
}));

interface ChipProps {
  list: ChoreList;
  isActive: boolean;
  ref?: Ref<View>;
}

const Chip = memo(function Chip({ list, isActive, ref }: ChipProps): ReactNode {
  const styles = useStyles();
  const { dispatch } = useEngine();
  const { due } = useListCounts(list.id);
  const wraps = useTextScale() <= LARGE_TEXT && list.title.length > ONE_LINE;
  return (
    <Touch
      ref={ref}
      aria-label={due > 0 ? strings.lists.withDue(list.title, due) : list.title}
      aria-current={isActive}
      accessibilityState={{ selected: isActive }}
      onPress={() => dispatch({ type: 'editSettings', edit: { activeListId: list.id } })}
      style={[styles.chip, isActive && styles.active]}
    >
      <Type
        variant={wraps ? 'captionStrong' : 'strong'}
        tone={isActive ? 'onAccent' : 'muted'}
        style={wraps && styles.wrapped}
      >
        {list.title}
      </Type>
      {due > 0 && (
        <View style={styles.due}>
          <Type variant="captionStrong" tone="accent">
            {strings.number(due)}
          </Type>
        </View>
      )}
    </Touch>
  );
});

export const ListChips = memo(function ListChips(): ReactNode {
  const styles = useStyles();
  const lists = useEngineState((state) => state.lists);
  const activeId = useEngineState((state) => state.settings.activeListId);
  const [activeChip, setActiveChip] = useState<View | null>(null);

  return (
    <View style={styles.bar}>
      <FadingRow centred={activeChip} style={styles.scroller} contentStyle={styles.chips}>
        {lists.map((list) => (
          <Chip
            key={list.id}
            list={list}
            isActive={list.id === activeId}
            ref={list.id === activeId ? setActiveChip : undefined}
          />
        ))}
      </FadingRow>
      <IconButton
        icon="plus"
        label={strings.lists.heading}
        onPress={() => router.navigate('/lists')}
        style={styles.plus}
      />
    </View>
  );
});
