import { router } from 'expo-router';
import { useMemo, type RefObject } from 'react';
import type { View } from 'react-native';
import type { Task } from '../../core/model';
import { stepsFor, type StepName } from '../../core/steps';
import type { IconName } from '../parts/icon-paths';
import type { LongListHandle } from '../long-list/props';
import type { MenuItem, ShowMenu } from '../parts/popup-menu';
import { useDevice, useEngine } from '../shell/context';
import { useAct } from '../shell/notices';
import { useStep } from '../shell/use-step';
import { strings } from '../strings';
import { assigneeItems } from './assignee-items';
import { listItems } from './list-items';

export interface RowActions {
  toggle(task: Task): void;
  /** Asks what the circle of a repeat that was ticked on an earlier day should do. */
  ask(task: Task): void;
  edit(task: Task): void;
  assign(task: Task, from: View | null): void;
  offerSteps(task: Task, from: View | null): void;
  remove(task: Task): void;
}

const STEP_ICONS: Record<StepName, IconName> = {
  doneEarly: 'check',
  doneYesterday: 'check',
  untick: 'undo',
  tomorrow: 'calendar',
  skip: 'skip',
  skipNext: 'skip',
};

/** One object for all rows and for the life of the list, so that no row renders on its account. */
export function useRowActions(
  list: RefObject<LongListHandle | null>,
  showMenu: ShowMenu,
): RowActions {
  const engine = useEngine();
  const { tickFeedback } = useDevice();
  const act = useAct();
  const takeStep = useStep();

  return useMemo((): RowActions => {
    /** The notice for a change that has just taken a row off the screen, or null if it has not. */
    const ifOutOfSight = (task: Task, notice: string): string | null => {
      const { rows, now, settings } = engine.state;
      const index = listItems(rows, now.day, settings).findIndex(({ id }) => id === task.id);
      const { startIndex = 0, endIndex = 0 } = list.current?.inView() ?? {};
      return index >= startIndex && index <= endIndex ? null : notice;
    };
    const remove = (task: Task): void => {
      list.current?.glideNext();
      act({ type: 'deleteTasks', taskIds: [task.id] }, () => strings.notices.deleted(task.title));
    };

    return {
      toggle(task) {
        const say = task.tick ? strings.steps.notices.untick : strings.notices.ticked;
        tickFeedback();
        list.current?.glideNext();
        act({ type: 'setDone', taskIds: [task.id], done: !task.tick }, () =>
          ifOutOfSight(task, say(task.title)),
        );
      },
      ask: ({ id }) => router.setParams({ ask: id }),
      edit: ({ id }) => router.navigate({ pathname: '/task', params: { id } }),
      assign(task, from) {
        const items = assigneeItems(task, engine.state, (command, notice) =>
          act(command, () => notice ?? ifOutOfSight(task, strings.notices.assigned(task.title))),
        );
        showMenu(from, strings.editor.assignee, items);
      },
      offerSteps(task, from) {
        const steps = stepsFor(task, engine.state.now.day).map((step): MenuItem => ({
          label: strings.steps.labels[step.name],
          icon: STEP_ICONS[step.name],
          onPress: () => takeStep(step, task),
        }));
        showMenu(from, task.title, [
          ...steps,
          {
            label: strings.actions.delete,
            icon: 'trash',
            startsGroup: steps.length > 0,
            onPress: () => remove(task),
          },
        ]);
      },
      remove,
    };
  }, [act, engine, list, showMenu, takeStep, tickFeedback]);
}
