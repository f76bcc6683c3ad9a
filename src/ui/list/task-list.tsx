import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useLayoutEffect, useMemo, useRef, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { usePopupMenu } from '../parts/popup-menu';
import { useEngineState } from '../shell/context';
import { useSurroundings } from '../shell/household';
import { useTextScale } from '../theme/text-scale';
import { GUTTER, RADIUS, themed } from '../theme/theme';
import { AwayOffer } from './away-offer';
import { DividerRow } from './divider-row';
import { isTask, listItems, type ListItem } from './list-items';
import { DRAW_DISTANCE, RowCell } from './row-motion';
import { SwipeArea } from './swipe-to-delete';
import { TaskRow } from './task-row';
import { useReveal, type Spotlight } from './use-reveal';
import { useRowActions } from './use-row-actions';
import { WidgetHint } from './widget-hint';

const useStyles = themed((palette) => ({
  list: {
    flex: 1,
    marginHorizontal: GUTTER,
    marginBottom: 4,
    borderRadius: RADIUS,
    overflow: 'hidden',
  },
  // The first row's rule falls outside the list.
  rows: {
    marginTop: -1,
    borderRadius: RADIUS,
    overflow: 'hidden',
    backgroundColor: palette.raised,
  },
}));

/** A row that is ticked must not take the list along as it sinks. */
const STAYS_PUT = { disabled: true };

const [HEADER, FOOTER] = [<AwayOffer />, <WidgetHint />];

/** A screenful at once. Left alone, FlashList draws two rows, measures, and draws two more. */
const FIRST_DRAW = { initialDrawBatchSize: 12 };

/** The least width, at the usual size of text, in which a row has room for its ⋯. */
const NARROWEST = 240;

const keyOf = ({ id }: ListItem): string => id;
const typeOf = (item: ListItem): string => (isTask(item) ? 'task' : item.id);

interface TaskListProps {
  spotlight: Spotlight | null;
  /** The task that the quick choices are for. */
  chosenId: string | undefined;
  onDrag(): void;
}

export function TaskList({ spotlight, chosenId, onDrag }: TaskListProps): ReactNode {
  const styles = useStyles();
  const surroundings = useSurroundings();
  const today = surroundings.now.day;
  const rows = useEngineState((state) => state.rows);
  const settings = useEngineState((state) => state.settings);
  const items = useMemo(
    () => listItems(rows, today, settings, chosenId),
    [rows, today, settings, chosenId],
  );

  const list = useRef<FlashListRef<ListItem>>(null);
  // Another list takes over the rows that are drawn, which is quicker than making its own.
  useLayoutEffect(() => list.current?.scrollToTop({ animated: false }), [settings.activeListId]);
  const reveal = useReveal(list, items, spotlight);
  const [menu, showMenu] = usePopupMenu();
  const actions = useRowActions(list, showMenu);
  const isCramped = useWindowDimensions().width / useTextScale() < NARROWEST;
  const renderItem = useCallback<ListRenderItem<ListItem>>(
    ({ item }) =>
      isTask(item) ? (
        <TaskRow
          task={item}
          isChosen={item.id === chosenId}
          {...{ isCramped, surroundings, actions }}
        />
      ) : (
        <DividerRow divider={item} />
      ),
    [isCramped, surroundings, actions, chosenId],
  );

  return (
    <SwipeArea style={styles.list}>
      <FlashList
        ref={list}
        data={items}
        keyExtractor={keyOf}
        getItemType={typeOf}
        renderItem={renderItem}
        CellRendererComponent={RowCell}
        drawDistance={DRAW_DISTANCE}
        overrideProps={FIRST_DRAW}
        maintainVisibleContentPosition={STAYS_PUT}
        ListHeaderComponent={HEADER}
        ListFooterComponent={FOOTER}
        onCommitLayoutEffect={reveal}
        onScrollBeginDrag={onDrag}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.rows}
      />
      {menu}
    </SwipeArea>
  );
}
