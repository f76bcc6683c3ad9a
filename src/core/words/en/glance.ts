import type { Grammar } from '../grammar';

/** What rows and widgets say. The iOS extension carries these words and no others. */
export const glance = ({ n, plural }: Grammar) => ({
  number: n,
  more: (count: number) => `+${n(count)} more`,
  severalReminders: (count: number) =>
    plural(count, {
      one: `A reminder for ${n(count)} chore`,
      other: `Reminders for ${n(count)} chores`,
    }),
  people: {
    you: 'You',
    partner: 'Partner',
    both: 'Both',
    none: 'Unassigned',
    pair: (a: string, b: string) => `${a} and ${b}`,
  },
  dates: {
    today: 'Today',
    tomorrow: 'Tomorrow',
    inSentence: { today: 'today', tomorrow: 'tomorrow' },
    am: 'AM',
    pm: 'PM',
    twelveHour: (clock: string, half: string) => `${clock} ${half}`,
  },
  rules: {
    daily: (count: number) => (count === 1 ? 'Daily' : `Every ${n(count)} days`),
    weekly: (count: number) => (count === 1 ? 'Weekly' : `Every ${n(count)} weeks`),
    monthly: (count: number) => (count === 1 ? 'Monthly' : `Every ${n(count)} months`),
    yearly: 'Yearly',
    mondayToFriday: 'Weekdays',
    onDays: (days: readonly string[]) => days.join(', '),
    inTurns: (rule: string) => `${rule} · turns`,
  },
  row: {
    overdue: 'overdue',
    next: (day: string) => `Next: ${day}`,
    nextFor: (day: string, whose: string) => `Next: ${day}, ${whose}`,
  },
  widget: {
    heading: (title: string, open: number) => `${title}, ${n(open)} open`,
    allDone: 'All done.',
    next: (title: string, when: string) => `Next: ${title} · ${when}`,
    todayDone: 'Nothing more is due today.',
    dueIn: (list: string, count: number) => `${list}: ${n(count)} due`,
    dueInOthers: (count: number) => `Other lists: ${n(count)} due`,
    someDueInOthers: 'More is due in other lists.',
    add: 'New task',
    undo: (title: string) => `Undo: ${title}`,
    /** A widget has no room for an icon, and red alone would not reach everyone. */
    overdue: (when: string) => `! ${when}`,
    withRule: (when: string, rule: string) => `${when} · ${rule}`,
    openApp: 'Open the app to get started.',
    openForMore: 'Open the app for the rest.',
    done: (row: string) => `${row}, done`,
    notDone: (row: string) => `${row}, not done`,
  },
});
