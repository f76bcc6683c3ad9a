import type { Command } from '../../core/commands/command';
import { ASSIGNEES, type Assignee, type Task } from '../../core/model';
import { assigneeLabel } from '../../core/people';
import { canTakeTurns } from '../../core/repeats';
import { sectionOf } from '../../core/sections';
import type { EngineState } from '../../engine/engine';
import type { MenuItem } from '../parts/popup-menu';
import { strings } from '../strings';

type Group = 'thisTime' | 'fromNowOn' | 'didIt';

/** The menu under a row's badge. `change` is also given what must be said about the change. */
export function assigneeItems(
  task: Task,
  { settings, now, locale }: EngineState,
  change: (command: Command, notice?: string) => void,
): MenuItem[] {
  const { id: taskId, repeat, tick } = task;
  const items = (chosen: Assignee, choose: (who: Assignee) => void, group?: Group): MenuItem[] =>
    ASSIGNEES.map((who, index) => {
      const label = assigneeLabel(who, settings, locale);
      return {
        label,
        name: group && strings.whose[`${group}Name`](label),
        heading: group && index === 0 ? strings.whose[group] : undefined,
        checked: who === chosen,
        onPress: () => choose(who),
      };
    });

  const assign = (assignee: Assignee): void =>
    change({ type: 'editTask', taskId, edit: { assignee } });
  if (!repeat) return items(tick?.by ?? task.assignee, assign);
  if (tick && sectionOf(task, now.day) === 'done') {
    return items(tick.by, (by) => change({ type: 'credit', taskId, by }), 'didIt');
  }

  const handOver = (whose: Assignee): void => {
    const endsTurns = repeat.takeTurns && !canTakeTurns(whose);
    const notice = endsTurns ? strings.notices.turnsEnded(task.title) : undefined;
    change({ type: 'setRepeat', taskId, whose }, notice);
  };
  return [
    ...items(task.assignee, assign, 'thisTime'),
    ...items(repeat.whose, handOver, 'fromNowOn'),
  ];
}
