/** What rows and widgets say. The iOS extension carries these words and no others. */
export const glance = {
  appName: 'Chores for Two',
  more: (count: number): string => `+${count} more`,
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
    add: 'New task',
    open: 'Open the app',
    caption: 'The home screen widget. It works with the app closed.',
    overdueMark: '!',
    openApp: 'Open the app to get started.',
    openForMore: 'Open the app for the rest.',
    cannotRead: 'The list could not be read. Open the app.',
    notSaved: 'Not saved. Open the app.',
    done: 'done',
    notDone: 'not done',
  },
};
