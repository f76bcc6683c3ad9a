/** What rows and widgets say. The iOS extension carries these words and no others. */
export const glance = {
  appName: 'Chores for Two',
  more: (count: number): string => `+${count} more`,
  severalReminders: (count: number): string =>
    count === 1 ? 'A reminder for 1 chore' : `Reminders for ${count} chores`,
  people: {
    you: 'You',
    partner: 'Partner',
    both: 'Both',
    none: 'Unassigned',
    pair: (a: string, b: string): string => `${a} and ${b}`,
  },
  dates: { today: 'Today', tomorrow: 'Tomorrow', am: 'AM', pm: 'PM' },
  rules: {
    daily: (count: number): string => (count === 1 ? 'Daily' : `Every ${count} days`),
    weekly: (count: number): string => (count === 1 ? 'Weekly' : `Every ${count} weeks`),
    monthly: (count: number): string => (count === 1 ? 'Monthly' : `Every ${count} months`),
    yearly: 'Yearly',
    mondayToFriday: 'Weekdays',
    onDays: (days: readonly string[]): string => days.join(', '),
    inTurns: (rule: string): string => `${rule} · turns`,
  },
  row: {
    overdue: 'overdue',
    next: (day: string): string => `Next: ${day}`,
    nextFor: (day: string, whose: string): string => `Next: ${day}, ${whose}`,
    /** Ends with the badges' letters, so that voice control answers to what is on the screen. */
    assign: (title: string, whose: string, initials: string): string =>
      `Assign ${title}, now ${whose}${initials && ` (${initials})`}`,
  },
  widget: {
    description: 'Tick off chores without opening the app.',
    heading: (title: string, open: number): string => `${title}, ${open} open`,
    allDone: 'All done.',
    next: (title: string, when: string): string => `Next: ${title} · ${when}`,
    todayDone: 'Nothing more is due today.',
    dueIn: (list: string, count: number): string => `${list}: ${count} due`,
    dueInOthers: (count: number): string => `Other lists: ${count} due`,
    someDueInOthers: 'More is due in other lists.',
    add: 'New task',
    open: 'Open the app',
    undo: (title: string): string => `Undo: ${title}`,
    caption: 'The home screen widget. It works with the app closed.',
    preview: 'A preview. Ticks here are not saved.',
    /** A widget has no room for an icon, and red alone would not reach everyone. */
    overdue: (when: string): string => `! ${when}`,
    withRule: (when: string, rule: string): string => `${when} · ${rule}`,
    openApp: 'Open the app to get started.',
    openForMore: 'Open the app for the rest.',
    cannotRead: 'The list could not be read. Open the app.',
    notSaved: 'Not saved. Open the app.',
    done: (row: string): string => `${row}, done`,
    notDone: (row: string): string => `${row}, not done`,
  },
};
