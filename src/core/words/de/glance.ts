import type { GlanceCatalogue } from '../glance';

export const glance: GlanceCatalogue = ({ n, plural }) => ({
  number: n,
  more: (count) => `+${n(count)} weitere`,
  severalReminders: (count) =>
    plural(count, {
      one: `Erinnerung an ${n(count)} Aufgabe`,
      other: `Erinnerungen an ${n(count)} Aufgaben`,
    }),
  people: {
    you: 'Du',
    partner: 'Partner/in',
    both: 'Beide',
    none: 'Niemand',
    pair: (a, b) => `${a} und ${b}`,
  },
  dates: {
    today: 'Heute',
    tomorrow: 'Morgen',
    inSentence: { today: 'heute', tomorrow: 'morgen' },
    am: 'AM',
    pm: 'PM',
    twelveHour: (clock, half) => `${clock} ${half}`,
  },
  rules: {
    daily: (count) => (count === 1 ? 'Täglich' : `Alle ${n(count)} Tage`),
    weekly: (count) => (count === 1 ? 'Wöchentlich' : `Alle ${n(count)} Wochen`),
    monthly: (count) => (count === 1 ? 'Monatlich' : `Alle ${n(count)} Monate`),
    yearly: 'Jährlich',
    mondayToFriday: 'Mo.–Fr.',
    onDays: (days) => days.join(', '),
    inTurns: (rule) => `${rule} · im Wechsel`,
  },
  row: {
    overdue: 'überfällig',
    next: (day) => `Wieder: ${day}`,
    nextFor: (day, whose) => `Wieder: ${day}, ${whose}`,
  },
  widget: {
    heading: (title, open) => `${title}, ${n(open)} offen`,
    allDone: 'Geschafft.',
    next: (title, when) => `Danach: ${title} · ${when}`,
    todayDone: 'Für heute ist alles erledigt.',
    dueIn: (list, count) => `${list}: ${n(count)} fällig`,
    dueInOthers: (count) => `Andere Listen: ${n(count)} fällig`,
    someDueInOthers: 'Mehr in anderen Listen.',
    add: 'Neue Aufgabe',
    undo: (title) => `Rückgängig: ${title}`,
    overdue: (when) => `! ${when}`,
    withRule: (when, rule) => `${when} · ${rule}`,
    openApp: 'Öffne die App, um loszulegen.',
    openForMore: 'Mehr in der App.',
    done: (row) => `${row}, erledigt`,
    notDone: (row) => `${row}, nicht erledigt`,
  },
});
