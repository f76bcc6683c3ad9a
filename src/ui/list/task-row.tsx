import { memo, useRef, type ReactNode } from 'react';
import type { View } from 'react-native';
import type { Task } from '../../core/model';
import { assigneeLabel } from '../../core/people';
import { rowView, type RowView } from '../../core/row-view';
import { shownAs } from '../../core/sections';
import { Badges } from '../parts/badges';
import { Box } from '../parts/elements';
import { Icon } from '../parts/icon';
import { TickCircle } from '../parts/tick-circle';
import { Touch } from '../parts/touch';
import { Type } from '../parts/type';
import type { Surroundings } from '../shell/household';
import { strings } from '../strings';
import { TARGET, themed, usePalette } from '../theme/theme';
import { SwipeToDelete } from './swipe-to-delete';
import type { RowActions } from './use-row-actions';

const useStyles = themed((palette) => ({
  row: { minHeight: 54, flexDirection: 'row', userSelect: 'none', backgroundColor: palette.raised },
  chosen: { backgroundColor: palette.accentSoft },
  ruled: { borderTopWidth: 1, borderColor: palette.line },
  check: { width: 52, alignItems: 'center', justifyContent: 'center' },
  words: { flex: 1, justifyContent: 'center', paddingVertical: 8, gap: 1 },
  title: { textAlign: 'left' },
  struck: { textDecorationLine: 'line-through' },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  detail: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 3 },
  detailText: { flexShrink: 1 },
  side: { minWidth: TARGET, alignItems: 'center', justifyContent: 'center' },
  assign: { width: TARGET + 10, paddingRight: 6 },
}));

const DELETE_ACTION = [{ name: 'delete', label: strings.actions.delete }];

function Details({ view, reminds }: { view: RowView; reminds: boolean }): ReactNode {
  const styles = useStyles();
  const { muted, overdue } = usePalette();
  return (
    <Box style={styles.details}>
      <Box style={styles.detail}>
        {view.overdue && <Icon name="alert" size={14} weight={2.2} color={overdue} />}
        <Type variant="caption" tone={view.overdue ? 'overdue' : 'muted'} style={styles.detailText}>
          {view.due}
        </Type>
        {reminds && <Icon name="bell" size={14} color={muted} />}
      </Box>
      {view.rule && (
        <Box style={styles.detail}>
          <Icon name="repeat" size={13} color={muted} />
          <Type variant="caption" tone="muted" style={styles.detailText}>
            {view.rule}
          </Type>
        </Box>
      )}
    </Box>
  );
}

interface TaskRowProps {
  task: Task;
  isChosen: boolean;
  /** The title needs all the room, so the steps are left to a long press and the editor. */
  isCramped: boolean;
  surroundings: Surroundings;
  actions: RowActions;
}

export const TaskRow = memo(function TaskRow(props: TaskRowProps): ReactNode {
  const { task, isChosen, isCramped, surroundings, actions } = props;
  const { names, now, locale } = surroundings;
  const styles = useStyles();
  const palette = usePalette();
  const assignButton = useRef<View>(null);
  const view = rowView(task, names, now, locale);
  const hasSteps = !isCramped && !view.done && view.due !== null;
  const offerSteps = (): void => actions.offerSteps(task, assignButton.current);

  return (
    <SwipeToDelete
      taskId={task.id}
      onDelete={() => actions.remove(task)}
      style={[styles.row, isChosen && styles.chosen]}
    >
      <Touch
        role="checkbox"
        aria-checked={view.done}
        aria-label={view.label}
        accessibilityActions={DELETE_ACTION}
        onAccessibilityAction={() => actions.remove(task)}
        onPress={() => (view.asks ? actions.ask(task) : actions.toggle(task))}
        style={styles.check}
      >
        <TickCircle isTicked={view.done} quiet={view.asks} />
      </Touch>
      <Touch
        onPress={() => actions.edit(task)}
        onLongPress={offerSteps}
        style={[styles.words, styles.ruled]}
      >
        <Type
          tone={view.done ? 'muted' : 'ink'}
          style={[styles.title, view.done && !view.asks && styles.struck]}
        >
          {task.title}
        </Type>
        {view.due && (
          <Details view={view} reminds={!view.done && task.reminderOffsetMin !== null} />
        )}
      </Touch>
      {hasSteps && (
        <Touch
          aria-label={strings.list.moreFor(task.title)}
          onPress={offerSteps}
          style={[styles.side, styles.ruled]}
        >
          <Icon name="more" size={18} weight={1.6} color={palette.muted} />
        </Touch>
      )}
      <Touch
        ref={assignButton}
        aria-label={strings.list.assign(
          task.title,
          assigneeLabel(shownAs(task, now.day).assignee, names, locale),
          view.badges.map(({ initial }) => initial).join(' '),
        )}
        onPress={() => actions.assign(task, assignButton.current)}
        style={[styles.side, styles.assign, styles.ruled]}
      >
        {view.badges.length > 0 ? (
          <Badges
            badges={view.badges}
            size={view.badges.length > 1 ? 19 : 26}
            palette={palette}
            quiet={view.done}
          />
        ) : (
          <Icon name="person" size={20} weight={1.3} color={palette.muted} />
        )}
      </Touch>
    </SwipeToDelete>
  );
});
