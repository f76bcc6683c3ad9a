import { every, listed } from './grammar';

export const editor = {
  rule: {
    daily: (count: number): string =>
      count === 1 ? 'Every day.' : `Every ${count} days, counted from the last tick.`,
    weekly: (count: number, days: readonly string[]): string =>
      `${every(count, 'week')} on ${listed(days)}.`,
    monthly: (count: number, day: number): string =>
      `${every(count, 'month')} on day ${day}${day > 28 ? ', or the last day if sooner' : ''}.`,
    yearly: (day: string): string => `Every year on ${day}.`,
  },
  editor: {
    heading: 'Edit task',
    title: 'Title',
    assignee: 'Assignee',
    none: 'None',
    due: 'Due',
    pickDate: 'Pick date',
    time: 'Time',
    date: 'Date',
    dueAt: 'Due at',
    reminder: 'Reminder',
    reminderOff: 'Off',
    offsets: {
      0: 'At time',
      10: '10 min early',
      30: '30 min early',
      60: '60 min early',
      1440: '1 day early',
      10080: '1 week early',
    },
    needsTime: 'Needs a time',
    reminderPassed: 'Reminder time has passed.',
    moveLater: 'Move later ones too',
    covered: (whose: string): string => `This time only: ${whose}.`,
    repeat: 'Repeat',
    kinds: { daily: 'Daily', weekly: 'Weekly', monthly: 'Monthly', yearly: 'Yearly' },
    intervals: {
      daily: 'Days between repeats',
      weekly: 'Weeks between repeats',
      monthly: 'Months between repeats',
    },
    outOfRange: (max: number): string => `Enter a whole number from 1 to ${max}.`,
    dayOfMonth: 'Day of the month',
    weekdays: 'Weekdays',
    increase: (label: string): string => `Increase ${label.toLowerCase()}`,
    decrease: (label: string): string => `Decrease ${label.toLowerCase()}`,
    next: (first: string, second: string): string => `Next: ${first}, then ${second}.`,
    dayFor: (day: string, whose: string): string => `${day} (${whose})`,
    takeTurns: 'Take turns',
    turnsEnd: 'Take turns ends, because it needs a repeat that is one person’s.',
    list: 'List',
    leave: { title: 'Keep your changes?', discard: 'Discard' },
    gone: 'This task has been deleted.',
  },
};
