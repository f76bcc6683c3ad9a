import { WritableHousehold, type Write } from '../household';
import type { Command, CommandOf, Context, Decision, Outcome } from './command';
import { addList, deleteList, renameList } from './lists';
import { comeBack, skip, snooze } from './occurrences';
import { changesIn, revert } from './revert';
import { editSettings, onboard } from './settings';
import { addTasks, clearCompleted, deleteTasks, editTask, setRepeat } from './tasks';
import { credit, reopen, setDone, widgetTap } from './ticks';

type Decider<Given> = (command: Given, context: Context) => Outcome;

/** Each command sees what those before it did. If one is refused, all are. */
function together({ commands }: CommandOf<'together'>, context: Context): Outcome {
  const household = WritableHousehold.copyOf(context.household);
  const writes: Write[] = [];
  for (const command of commands) {
    const outcome = outcomeOf(command, { ...context, household });
    if (outcome.refusal) return outcome;
    for (const write of outcome.writes) {
      household.apply(write);
      writes.push(write);
    }
  }
  return { writes };
}

const DECIDERS: { [Type in Command['type']]: Decider<CommandOf<Type>> } = {
  onboard,
  editSettings,
  addList,
  renameList,
  deleteList,
  addTasks,
  editTask,
  setRepeat,
  deleteTasks,
  clearCompleted,
  setDone,
  widgetTap,
  credit,
  reopen,
  skip,
  comeBack,
  snooze,
  revert,
  together,
};

function outcomeOf(command: Command, context: Context): Outcome {
  return (DECIDERS[command.type] as Decider<Command>)(command, context);
}

export function decide(command: Command, context: Context): Decision {
  const outcome = outcomeOf(command, context);
  const changes = changesIn(outcome.writes, context.household);
  const taskIds = changes.map(({ taskId }) => taskId);
  return { ...outcome, taskIds, ...(changes.length > 0 && { undo: { type: 'revert', changes } }) };
}
