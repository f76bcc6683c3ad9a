import { router } from 'expo-router';
import { useMemo } from 'react';
import type { View } from 'react-native';
import { ASSIGNEES, type Task } from '../../core/model';
import { assigneeLabel } from '../../core/people';
import type { ShowMenu } from '../parts/popup-menu';
import { useDevice, useEngine } from '../shell/context';
import { useAct } from '../shell/notices';
import { strings } from '../strings';
import { useRowMotion } from './row-motion';

export interface RowActions {
  toggle(task: Task): void;
  edit(task: Task): void;
  assign(task: Task, from: View | null): void;
  remove(taskId: string): void;
}

/** One object for all rows and for the life of the list, so that no row renders on its account. */
export function useRowActions(showMenu: ShowMenu): RowActions {
  const engine = useEngine();
  const { tickFeedback } = useDevice();
  const act = useAct();
  const animateNextMove = useRowMotion();

  return useMemo(
    (): RowActions => ({
      toggle({ id: taskId, title, tick }) {
        const vanishes = !tick && engine.state.settings.hideCompleted;
        tickFeedback();
        animateNextMove();
        const say = vanishes ? (): string => strings.notices.ticked(title) : undefined;
        act({ type: 'setDone', taskIds: [taskId], done: !tick }, say);
      },
      edit: ({ id }) => router.navigate({ pathname: '/task', params: { id } }),
      assign(task, from) {
        const items = ASSIGNEES.map((assignee) => ({
          label: assigneeLabel(assignee, engine.state.settings, engine.state.locale),
          checked: assignee === task.assignee,
          onPress: (): void => act({ type: 'editTask', taskId: task.id, edit: { assignee } }),
        }));
        showMenu(from, strings.editor.assignee, items);
      },
      remove(id) {
        const title = engine.household.tasks.get(id)?.title ?? '';
        animateNextMove();
        act({ type: 'deleteTasks', taskIds: [id] }, () => strings.notices.deleted(title));
      },
    }),
    [act, animateNextMove, engine, showMenu, tickFeedback],
  );
}
