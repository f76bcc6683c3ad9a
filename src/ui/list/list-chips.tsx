import { router } from 'expo-router';
import { memo, useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { ChoreList } from '../../core/model';
import { Touch } from '../parts/touch';
import { IconButton } from '../parts/button';
import { Type } from '../parts/type';
import { useEngine, useEngineState } from '../shell/context';
import { strings } from '../strings';
import { GUTTER, TARGET, themed } from '../theme/theme';

const useStyles = themed((palette) => ({
  bar: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  scroller: { flexGrow: 0, flexShrink: 1, marginRight: 8 },
  chips: { paddingLeft: GUTTER, gap: 8 },
  chip: {
    minHeight: TARGET,
    minWidth: TARGET,
    maxWidth: 220,
    paddingHorizontal: 18,
    borderRadius: 100,
    justifyContent: 'center',
    backgroundColor: palette.raised,
  },
  active: { backgroundColor: palette.accent },
  plus: { borderRadius: 100, backgroundColor: palette.raised },
}));

interface ChipProps {
  list: ChoreList;
  isActive: boolean;
}

const Chip = memo(function Chip({ list, isActive }: ChipProps): ReactNode {
  const styles = useStyles();
  const { dispatch } = useEngine();
  return (
    <Touch
      aria-current={isActive}
      accessibilityState={{ selected: isActive }}
      onPress={() => dispatch({ type: 'editSettings', edit: { activeListId: list.id } })}
      style={[styles.chip, isActive && styles.active]}
    >
      <Type variant="strong" tone={isActive ? 'onAccent' : 'muted'} numberOfLines={1}>
        {list.title}
      </Type>
    </Touch>
  );
});

export const ListChips = memo(function ListChips(): ReactNode {
  const styles = useStyles();
  const lists = useEngineState((state) => state.lists);
  const activeId = useEngineState((state) => state.settings.activeListId);
  const scroller = useRef<ScrollView>(null);
  const places = useRef(new Map<string, number>());
  const reveal = (id: string, animated: boolean): void => {
    const x = Math.max(0, (places.current.get(id) ?? 0) - 4 * GUTTER);
    scroller.current?.scrollTo({ x, animated });
  };
  useEffect(() => reveal(activeId, true), [activeId]);

  return (
    <View style={styles.bar}>
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.chips}
      >
        {lists.map((list) => (
          <View
            key={list.id}
            onLayout={({ nativeEvent }) => {
              places.current.set(list.id, nativeEvent.layout.x);
              if (list.id === activeId) reveal(list.id, false);
            }}
          >
            <Chip list={list} isActive={list.id === activeId} />
          </View>
        ))}
      </ScrollView>
      <IconButton
        icon="plus"
        label={strings.lists.heading}
        onPress={() => router.navigate('/lists')}
        style={styles.plus}
      />
    </View>
  );
});
