/* eslint-disable no-irregular-whitespace -- French has a no-break space before : ; ? and inside « ». */
import type { GlanceCatalogue } from '../glance';

export const glance: GlanceCatalogue = ({ n, counted, plural }) => ({
  number: n,
  more: (count) => `+${counted(count, { one: 'autre', other: 'autres' })}`,
  severalReminders: (count) =>
    plural(count, {
      one: `Rappel pour ${n(count)} tâche`,
      other: `Rappels pour ${n(count)} tâches`,
    }),
  people: {
    you: 'Vous',
    partner: 'Partenaire',
    both: 'Les deux',
    none: 'Personne',
    pair: (a, b) => `${a} et ${b}`,
  },
  dates: {
    today: 'Aujourd’hui',
    tomorrow: 'Demain',
    inSentence: { today: 'aujourd’hui', tomorrow: 'demain' },
    am: 'AM',
    pm: 'PM',
    twelveHour: (clock, half) => `${clock} ${half}`,
  },
  rules: {
    daily: (count) => (count === 1 ? 'Chaque jour' : `Tous les ${n(count)} jours`),
    weekly: (count) => (count === 1 ? 'Chaque semaine' : `Toutes les ${n(count)} semaines`),
    monthly: (count) => (count === 1 ? 'Chaque mois' : `Tous les ${n(count)} mois`),
    yearly: 'Chaque année',
    mondayToFriday: 'En semaine',
    onDays: (days) => days.join(', '),
    inTurns: (rule) => `${rule} · alternée`,
  },
  row: {
    overdue: 'en retard',
    next: (day) => `Ensuite : ${day}`,
    nextFor: (day, whose) => `Ensuite : ${day}, ${whose}`,
  },
  widget: {
    heading: (title, open) => `${title}, ${n(open)} à faire`,
    allDone: 'Terminé.',
    next: (title, when) => `Ensuite : ${title} · ${when}`,
    todayDone: 'Plus rien pour aujourd’hui.',
    dueIn: (list, count) => `${list} : ${n(count)} à faire`,
    dueInOthers: (count) => `Autres listes : ${n(count)} à faire`,
    someDueInOthers: 'Voir aussi les autres listes.',
    add: 'Nouvelle tâche',
    undo: (title) => `Annuler : ${title}`,
    overdue: (when) => `! ${when}`,
    withRule: (when, rule) => `${when} · ${rule}`,
    openApp: 'Ouvrez l’app pour commencer.',
    openForMore: 'La suite est dans l’app.',
    done: (row) => `${row}, faite`,
    notDone: (row) => `${row}, à faire`,
  },
});
