import { every, listed } from './grammar';

export const editor = {
  rule: {
    daily: (count: number): string =>
      count === 1 ? 'Every day' : `Every ${count} days, counted from the last tick`,
    weekly: (count: number, days: readonly string[]): string =>
      `${every(count, 'week')} on ${listed(days)}`,
    monthly: (count: number, day: number): string =>
      `${every(count, 'month')} on day ${day}${day > 28 ? ', or the last day if sooner' : ''}`,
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
    offset: (minutes: number): string => (minutes === 0 ? 'At time' : `${minutes} min early`),
    needsTime: 'Set a time to get a reminder.',
    reminderPassed: 'Reminder time has passed.',
    repeat: 'Repeat',
    kinds: { daily: 'Daily', weekly: 'Weekly', monthly: 'Monthly' },
    units: { daily: 'Days', weekly: 'Weeks', monthly: 'Months' },
    interval: (units: string): string => `${units} between repeats`,
    outOfRange: (max: number): string => `Enter a whole number from 1 to ${max}.`,
    dayOfMonth: 'Day of the month',
    weekdays: 'Weekdays',
    increase: (label: string): string => `Increase ${label.toLowerCase()}`,
    decrease: (label: string): string => `Decrease ${label.toLowerCase()}`,
    next: (rule: string, day: string): string => `${rule}. Next: ${day}.`,
    takeTurns: 'Take turns',
    turnsHelp: 'After each tick it comes back for the other person.',
    list: 'List',
    skip: 'Skip this time',
    leave: { title: 'Keep your changes?', discard: 'Discard' },
    gone: 'This task has been deleted.',
  },
};
