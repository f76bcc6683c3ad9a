import { listsOldestFirst, tasksOf, type Write } from '../household';
import { LIMITS, type ChoreList } from '../model';
import { cleanText, textProblem } from '../text';
import { dropTask, NOTHING, refuse, type CommandOf, type Context, type Outcome } from './command';

export function newList(title: string, { household, now, newId }: Context): ChoreList {
  return { id: newId(), title: cleanText(title), createdAt: now, seq: household.lastSeq + 1 };
}

function activate(list: ChoreList, { household }: Context): Write {
  return { table: 'settings', row: { ...household.settings, activeListId: list.id } };
}

export function addList({ title }: CommandOf<'addList'>, context: Context): Outcome {
  const problem = textProblem('ListTitle', title);
  if (problem) return refuse(problem);
  if (context.household.lists.size >= LIMITS.lists) {
    return refuse('tooManyLists');
  }
  const list = newList(title, context);
  return { writes: [{ table: 'lists', id: list.id, row: list }, activate(list, context)] };
}

export function renameList({ listId, title }: CommandOf<'renameList'>, context: Context): Outcome {
  const problem = textProblem('ListTitle', title);
  if (problem) return refuse(problem);
  const list = context.household.lists.get(listId);
  if (!list) return NOTHING;
  return { writes: [{ table: 'lists', id: listId, row: { ...list, title: cleanText(title) } }] };
}

export function deleteList({ listId }: CommandOf<'deleteList'>, context: Context): Outcome {
  const { household } = context;
  if (!household.lists.has(listId)) return NOTHING;
  const oldest = listsOldestFirst(household).find((list) => list.id !== listId);
  if (!oldest) return refuse('lastList');

  const writes = tasksOf(household, listId).map(dropTask);
  writes.push({ table: 'lists', id: listId, row: null });
  if (household.settings.activeListId === listId) writes.push(activate(oldest, context));
  return { writes };
}
