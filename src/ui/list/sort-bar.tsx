import { memo, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SORT_MODES } from '../../core/model';
import { startOf } from '../../core/order';
import { Touch } from '../parts/touch';
import { Icon } from '../parts/icon';
import { usePopupMenu } from '../parts/popup-menu';
import { Type } from '../parts/type';
import { useEngine, useEngineState } from '../shell/context';
import { strings } from '../strings';
import { useTextScale } from '../theme/text-scale';
import { GUTTER, LARGE_TEXT, TARGET, usePalette } from '../theme/theme';

const words = strings.list;

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingHorizontal: GUTTER + 4,
    columnGap: 8,
  },
  progress: { flexGrow: 1 },
  sort: { minHeight: TARGET, flexDirection: 'row', alignItems: 'center', gap: 2 },
});

function Progress(): ReactNode {
  const isLarge = useTextScale() > LARGE_TEXT;
  const text = useEngineState(({ rows, now }) => {
    const open = startOf('comingUp', rows, now.day);
    const done = rows.length - startOf('done', rows, now.day);
    return rows.length > 0 ? words.progress(open, isLarge ? 0 : done) : '';
  });
  return (
    <Type variant="caption" tone="muted" style={styles.progress}>
      {text}
    </Type>
  );
}

export const SortBar = memo(function SortBar(): ReactNode {
  const { dispatch } = useEngine();
  const current = useEngineState((state) => state.settings.sortMode);
  const [menu, showMenu] = usePopupMenu();
  const button = useRef<View>(null);
  const label = words.sortedBy[current];
  const items = SORT_MODES.map((sortMode) => ({
    label: words.sortModes[sortMode],
    checked: sortMode === current,
    onPress: (): void => void dispatch({ type: 'editSettings', edit: { sortMode } }),
  }));
  return (
    <View style={styles.bar}>
      <Progress />
      <Touch
        ref={button}
        style={styles.sort}
        onPress={() => showMenu(button.current, label, items)}
      >
        <Type variant="captionStrong" tone="accent">
          {label}
        </Type>
        <Icon name="chevron-down" size={16} weight={2.4} color={usePalette().accent} />
      </Touch>
      {menu}
    </View>
  );
});
