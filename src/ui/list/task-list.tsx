import { useCallback, useMemo, useRef, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { startOf } from '../../core/order';
import { LongList } from '../long-list/long-list';
import type { LongListHandle, Spotlight } from '../long-list/props';
import { usePopupMenu } from '../parts/popup-menu';
import { useEngineState } from '../shell/context';
import { useSurroundings } from '../shell/household';
import { useTextScale } from '../theme/text-scale';
import { GUTTER, RADIUS, themed } from '../theme/theme';
import { AwayOffer } from './away-offer';
import { DividerRow } from './divider-row';
import { isTask, listItems, type ListItem } from './list-items';
import { SwipeArea } from './swipe-to-delete';
import { TaskRow } from './task-row';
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

const [HEADER, FOOTER] = [<AwayOffer />, <WidgetHint />];

/** The least width, at the usual size of text, in which a row has room for its ⋯. */
const NARROWEST = 240;

const idOf = ({ id }: ListItem): string => id;
const kindOf = (item: ListItem): string => (isTask(item) ? 'task' : item.id);

interface TaskListProps {
  spotlight: Spotlight | null;
  /** The task that the quick choices are for. */
  chosenId: string | undefined;
  /** A task is being typed. */
  isTyping: boolean;
  onDrag(): void;
}

export function TaskList({ spotlight, chosenId, isTyping, onDrag }: TaskListProps): ReactNode {
  const styles = useStyles();
  const surroundings = useSurroundings();
  const today = surroundings.now.day;
  const rows = useEngineState((state) => state.rows);
  const settings = useEngineState((state) => state.settings);
  const items = useMemo(
    () => listItems(rows, today, settings, chosenId),
    [rows, today, settings, chosenId],
  );

  const list = useRef<LongListHandle>(null);
  const [menu, showMenu] = usePopupMenu();
  const actions = useRowActions(list, showMenu);
  const isCramped = useWindowDimensions().width / useTextScale() < NARROWEST;
  const draw = useCallback(
    (item: ListItem) =>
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
      <LongList
        {...{ items, idOf, kindOf, draw, spotlight, onDrag }}
        ref={list}
        subject={settings.activeListId}
        expected={isTyping ? startOf('comingUp', rows, today) : undefined}
        header={HEADER}
        footer={FOOTER}
        contentStyle={styles.rows}
      />
      {menu}
    </SwipeArea>
  );
}
