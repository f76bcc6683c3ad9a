import { counted } from './grammar';

export const pages = {
  onboarding: {
    heading: 'Who shares the chores?',
    intro: 'One list for the two of you, ticked off straight from the home screen.',
    privacy: 'The list lives on this phone only. There is no account, no sync and no backup.',
    continue: 'Continue',
  },
  lists: {
    heading: 'Lists',
    counts: (open: number, total: number): string => `${open} open · ${total} total`,
    countsOfCurrent: (open: number, total: number): string =>
      `${open} open · ${total} total · Current`,
    withDue: (title: string, due: number): string => `${title}, ${due} due`,
    newList: 'New list',
    create: 'Create',
    name: 'List name',
    rename: (title: string): string => `Rename ${title}`,
    renameHeading: 'Rename list',
    delete: (title: string): string => `Delete ${title}`,
    confirm: (title: string): string => `Delete “${title}”?`,
    willLose: (count: number): string =>
      `${counted(count, 'task')} will be lost. What you ticked off stays in the recap.`,
    nothingToLose: 'It has no tasks. What you ticked off stays in the recap.',
  },
  recap: {
    heading: 'Recap',
    span: (first: string, last: string): string => `Last 7 days · ${first} – ${last}`,
    partDay: (day: string, time: string): string => `The first bar is ${day}, from ${time}.`,
    countFor: (label: string, count: number): string => `${label}: ${count}`,
    done: (count: number): string => (count === 1 ? 'chore done' : 'chores done'),
    summary: (count: number): string => `Last 7 days: ${counted(count, 'chore')} done`,
    times: (title: string, count: number): string => (count > 1 ? `${title} ×${count}` : title),
    doneBy: (title: string, name: string): string => `${title} (${name})`,
    sharedBy: (title: string, shares: readonly { name: string; count: number }[]): string =>
      `${title} (${shares.map(({ name, count }) => `${name} ${count}`).join(', ')})`,
    shop: (list: string, count: number): string => `${list}: ${counted(count, 'item')}`,
    shopOfDeletedList: (count: number): string => `A deleted list: ${counted(count, 'item')}`,
    empty: 'Nothing ticked off in the last 7 days.',
    showAll: 'Show all',
    showFewer: 'Show fewer',
    shareText: 'Share text',
    sharePicture: 'Share picture',
  },
  settings: {
    heading: 'Settings',
    names: 'Names',
    list: 'List',
    hideCompleted: 'Hide completed',
    widget: 'Widget',
    textSize: 'Text size',
    textSizes: { S: 'Small', M: 'Medium', L: 'Large' },
    opacity: 'Background opacity',
    openWidget: 'Open the widget on its own page',
  },
};
