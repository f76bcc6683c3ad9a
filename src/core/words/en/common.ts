import { LIMITS } from '../../model';
import type { Refusal } from '../../refusal';
import { number } from './grammar';

const tooLong = (limit: number): string => `Too long: the limit is ${limit} characters.`;

export const common = {
  firstListTitle: 'Chores',
  actions: {
    back: 'Back',
    cancel: 'Cancel',
    delete: 'Delete',
    dismiss: 'Dismiss',
    retry: 'Retry',
    save: 'Save',
    undo: 'Undo',
  },
  refusals: {
    emptyName: 'Enter a name.',
    emptyListTitle: 'Give the list a name.',
    emptyTaskTitle: 'Enter a title.',
    longName: tooLong(LIMITS.nameLength),
    longListTitle: tooLong(LIMITS.listTitleLength),
    longTaskTitle: tooLong(LIMITS.taskTitleLength),
    tooManyTasks: `The limit is ${number(LIMITS.tasks)} tasks. Delete or clear some to make room.`,
    tooManyLists: `The limit is ${LIMITS.lists} lists. Delete one to make room.`,
    noWeekdays: 'Choose at least one weekday.',
    badRepeat: 'A number under Repeat is out of range.',
    badDate: 'That is not a valid date or time.',
    badSetting: 'That is not a valid setting.',
    lastList: 'The last list cannot be deleted.',
    listGone: 'That list has been deleted.',
  } satisfies Record<Refusal, string>,
};
