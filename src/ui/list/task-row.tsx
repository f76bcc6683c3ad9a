import { memo, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Task } from '../../core/model';
import { assigneeLabel } from '../../core/people';
import { isOverdue, rowView, type RowView } from '../../core/row-view';
import { Badges } from '../parts/badges';
import { Touch } from '../parts/touch';
import { Icon } from '../parts/icon';
import { Type } from '../parts/type';
import { useEngine, useEngineState } from '../shell/context';
import { strings } from '../strings';
import { themed, usePalette } from '../theme/theme';
import { ASSIGN_WIDTH, BOTH_WIDTH, CHECK_WIDTH, rowHeight, linesAllowed } from './row-layout';
import type { RowRoom } from './row-layout';
import { SwipeToDelete } from './swipe-to-delete';
import type { RowActions } from './use-row-actions';

const useStyles = themed((palette) => ({
  row: { flexDirection: 'row', userSelect: 'none' },
  ruled: { borderTopWidth: 1, borderColor: palette.line },
  check: { width: CHECK_WIDTH, alignItems: 'center', justifyContent: 'center' },
  box: {
    width: 24,
    height: 24,
    borderRadius: 12,
    borderWidth: 1.75,
    borderColor: palette.muted,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ticked: { backgroundColor: palette.accent, borderColor: palette.accent },
  words: { flex: 1, justifyContent: 'center', gap: 2 },
  title: { textAlign: 'left' },
  struck: { textDecorationLine: 'line-through' },
  due: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  dueText: { flexShrink: 1 },
  assign: {
    width: ASSIGN_WIDTH,
    paddingRight: 12,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  both: { width: BOTH_WIDTH },
  nobody: { opacity: 0.55, marginRight: 3 },
}));

const DELETE_ACTION = [{ name: 'delete', label: strings.actions.delete }];

function DueLine({ view, reminds }: { view: RowView; reminds: boolean }): ReactNode {
  const styles = useStyles();
  const { muted, overdue } = usePalette();
  return (
    <View style={styles.due}>
      {view.overdue && <Icon name="alert" size={14} weight={2.2} color={overdue} />}
      <Type
        variant="caption"
        tone={view.overdue ? 'overdue' : 'muted'}
        numberOfLines={1}
        style={styles.dueText}
      >
        {view.due}
      </Type>
      {view.rule && <Icon name="repeat" size={14} color={muted} />}
      {reminds && <Icon name="bell" size={14} color={muted} />}
    </View>
  );
}

interface TaskRowProps {
  task: Task;
  room: RowRoom;
  actions: RowActions;
}

export const TaskRow = memo(function TaskRow({ task, room, actions }: TaskRowProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const assignButton = useRef<View>(null);
  // All that can change a row while its task stays the same.
  useEngineState(({ settings: { nameA, nameB }, now, locale }) =>
    [nameA, nameB, now.day, isOverdue(task, now), locale.tag, locale.hour24].join('\n'),
  );
  const { settings, now, locale } = useEngine().state;
  const view = rowView(task, settings, now, locale);

  return (
    <SwipeToDelete
      onDelete={() => actions.remove(task.id)}
      style={[styles.row, { height: rowHeight(task, room) }]}
    >
      <Touch
        role="checkbox"
        aria-checked={view.done}
        aria-label={view.label}
        accessibilityActions={DELETE_ACTION}
        onAccessibilityAction={() => actions.remove(task.id)}
        onPress={() => actions.toggle(task)}
        style={styles.check}
      >
        <View style={[styles.box, view.done && styles.ticked]}>
          {view.done && <Icon name="check" size={16} weight={3} color={palette.onAccent} />}
        </View>
      </Touch>
      <Touch onPress={() => actions.edit(task)} style={[styles.words, styles.ruled]}>
        <Type
          tone={view.done ? 'muted' : 'ink'}
          numberOfLines={linesAllowed(task, room)}
          style={[styles.title, view.done && styles.struck]}
        >
          {task.title}
        </Type>
        {view.due && <DueLine view={view} reminds={task.reminderOffsetMin !== null} />}
      </Touch>
      <Touch
        ref={assignButton}
        aria-label={strings.row.assign(
          task.title,
          assigneeLabel(task.assignee, settings, locale),
          view.badges.map(({ initial }) => initial).join(' '),
        )}
        onPress={() => actions.assign(task, assignButton.current)}
        style={[styles.assign, styles.ruled, task.assignee === 'both' && styles.both]}
      >
        {view.badges.length > 0 ? (
          <Badges badges={view.badges} size={26} palette={palette} />
        ) : (
          <View style={styles.nobody}>
            <Icon name="person" size={20} weight={1.6} color={palette.muted} />
          </View>
        )}
      </Touch>
    </SwipeToDelete>
  );
});
