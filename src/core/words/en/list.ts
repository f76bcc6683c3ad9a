import { counted } from './grammar';

export const list = {
  list: {
    menu: 'More options',
    sortModes: { added: 'Added', due: 'Due date', assignee: 'Assignee' },
    sortBy: (mode: string): string => `Sort: ${mode}`,
    progress: (open: number, done: number): string =>
      done > 0 ? `${open} open · ${done} done` : `${open} open`,
    entry: 'Add a task',
    add: 'Add',
    empty: 'No tasks yet — type one below.',
    allDone: 'All done',
    showCompleted: 'Show completed',
    clearCompleted: 'Clear completed',
    untickAll: 'Untick all',
    hint: {
      title: 'Tick from your home screen',
      ios: 'Hold your home screen, tap Edit, then Add Widget, and choose Chores for Two.',
      android: 'Hold your home screen, tap Widgets, and drag Chores for Two into place.',
      web: 'The phone app has a home screen widget. Try it here under Settings.',
    },
  },
  steps: {
    labels: {
      doneEarly: 'Done early',
      untick: 'Untick',
      doneYesterday: 'Done yesterday',
      tomorrow: 'Tomorrow',
      skip: 'Skip this time',
      skipNext: 'Skip next time',
    },
    tomorrowName: 'Move to tomorrow',
    notices: {
      doneEarly: (title: string): string => `Ticked “${title}” early`,
      untick: (title: string): string => `Unticked “${title}”`,
      doneYesterday: (title: string): string => `Ticked “${title}” for yesterday`,
      tomorrow: (title: string): string => `Moved “${title}” to tomorrow`,
      skip: (title: string): string => `Skipped “${title}”`,
      skipNext: (title: string): string => `Skipped the next “${title}”`,
    },
  },
  notices: {
    deleted: (title: string): string => `Deleted “${title}”`,
    ticked: (title: string): string => `Ticked “${title}”`,
    moved: (title: string, list: string): string => `Moved “${title}” to ${list}`,
    turnsEnded: (title: string): string => `“${title}” no longer takes turns`,
    cleared: (count: number): string => `Cleared ${counted(count, 'task')}`,
    unticked: (count: number): string => `Unticked ${counted(count, 'task')}`,
    savedOnLeaving: (title: string): string => `Saved your changes to “${title}”`,
    notSavedOnLeaving: (title: string, cause: string): string =>
      `Your changes to “${title}” were not saved. ${cause}`,
  },
};
