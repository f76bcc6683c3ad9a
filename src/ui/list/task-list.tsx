import { useCallback, useLayoutEffect, useMemo, useRef, type ReactNode } from 'react';
import { FlatList, Platform, useWindowDimensions, type ListRenderItem } from 'react-native';
import type { Task } from '../../core/model';
import { firstIndexWhere } from '../../core/order';
import { usePopupMenu } from '../parts/popup-menu';
import { useEngineState } from '../shell/context';
import { useTextScale } from '../theme/text-scale';
import { COLUMN_WIDTH, GUTTER, RADIUS, themed } from '../theme/theme';
import { rowOffsets } from './row-layout';
import { TaskRow } from './task-row';
import { useRowActions } from './use-row-actions';
import { WidgetHint } from './widget-hint';

const useStyles = themed((palette) => ({
  list: { flex: 1, marginHorizontal: GUTTER, marginBottom: 4, borderRadius: RADIUS },
  // The first row's rule falls outside the list.
  rows: {
    marginTop: -1,
    borderRadius: RADIUS,
    overflow: 'hidden',
    backgroundColor: palette.raised,
  },
}));

/** The least that the chips, the sort bar and the entry field take from the window. */
const CHROME_HEIGHT = 160;

/** Without this untyped flag, FlatList renders every cell again whenever it renders. */
const KEEPS_CELLS = { strictMode: true };

/** A phone scrolls ahead of its JavaScript, so it needs more rows ready. */
const SCREENS_DRAWN = Platform.select({ web: 2, default: 5 });

/** The rows know their own heights, so they need no view around them to be measured by. */
const BareCell = ({ children }: { children: ReactNode }): ReactNode => children;

const keyOf = (task: Task): string => task.id;

interface TaskListProps {
  rows: readonly Task[];
  added: { id: string } | null;
}

export function TaskList({ rows, added }: TaskListProps): ReactNode {
  const styles = useStyles();
  const window = useWindowDimensions();
  const width = Math.min(window.width, COLUMN_WIDTH) - 2 * GUTTER;
  const textScale = useTextScale();
  const room = useMemo(() => ({ width, textScale }), [width, textScale]);
  const offsets = useMemo(() => rowOffsets(rows, room), [rows, room]);
  const [menu, showMenu] = usePopupMenu();
  const actions = useRowActions(showMenu);
  const listId = useEngineState((state) => state.settings.activeListId);

  const list = useRef<FlatList<Task>>(null);
  const revealed = useRef(added);
  useLayoutEffect(() => {
    if (revealed.current === added) return;
    revealed.current = added;
    const index = rows.findIndex((task) => task.id === added?.id);
    if (index >= 0) list.current?.scrollToIndex({ index, viewPosition: 1, animated: false });
  }, [added, rows]);

  const renderItem = useCallback<ListRenderItem<Task>>(
    ({ item }) => <TaskRow task={item} room={room} actions={actions} />,
    [room, actions],
  );

  return (
    <>
      <FlatList
        key={listId}
        ref={list}
        data={rows}
        keyExtractor={keyOf}
        renderItem={renderItem}
        CellRendererComponent={BareCell}
        getItemLayout={(_rows, index) => {
          const [offset = 0, next = 0] = offsets.slice(index, index + 2);
          return { index, offset, length: next - offset };
        }}
        initialNumToRender={firstIndexWhere(offsets, (top) => top > window.height - CHROME_HEIGHT)}
        ListFooterComponent={WidgetHint}
        windowSize={SCREENS_DRAWN}
        {...KEEPS_CELLS}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        contentContainerStyle={styles.rows}
      />
      {menu}
    </>
  );
}
