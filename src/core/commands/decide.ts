import type { Command, CommandOf, Context, Decision } from './command';
import { addList, deleteList, renameList } from './lists';
import { reminderDone, skip, snooze } from './occurrences';
import { editSettings, onboard } from './settings';
import { addTasks, clearCompleted, deleteTasks, editTask, restoreTasks } from './tasks';
import { restoreTicks, setDone, untickAll, widgetTap } from './ticks';

type Decider<Given> = (command: Given, context: Context) => Decision;

const DECIDERS: { [Type in Command['type']]: Decider<CommandOf<Type>> } = {
  onboard,
  editSettings,
  addList,
  renameList,
  deleteList,
  addTasks,
  editTask,
  deleteTasks,
  restoreTasks,
  clearCompleted,
  setDone,
  widgetTap,
  untickAll,
  restoreTicks,
  skip,
  reminderDone,
  snooze,
};

export function decide(command: Command, context: Context): Decision {
  return (DECIDERS[command.type] as Decider<Command>)(command, context);
}
