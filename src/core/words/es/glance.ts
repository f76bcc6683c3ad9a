import type { GlanceCatalogue } from '../glance';

/** "Ana e Inés", "Ana e Hilario". */
const SOUNDS_AS_I = /^h?[ií](?![aeo])/i;
const PENDING = { one: 'pendiente', other: 'pendientes' };

export const glance: GlanceCatalogue = ({ n, counted, plural }) => ({
  number: n,
  more: (count) => `+${n(count)} más`,
  severalReminders: (count) =>
    plural(count, {
      one: `Recordatorio de ${n(count)} tarea`,
      other: `Recordatorios de ${n(count)} tareas`,
    }),
  people: {
    you: 'Tú',
    partner: 'Tu pareja',
    both: 'Ambos',
    none: 'Sin asignar',
    pair: (a, b) => `${a} ${SOUNDS_AS_I.test(b) ? 'e' : 'y'} ${b}`,
  },
  dates: {
    today: 'Hoy',
    tomorrow: 'Mañana',
    inSentence: { today: 'hoy', tomorrow: 'mañana' },
    am: 'a.\u00a0m.',
    pm: 'p.\u00a0m.',
    twelveHour: (clock, half) => `${clock} ${half}`,
  },
  rules: {
    daily: (count) => (count === 1 ? 'Cada día' : `Cada ${n(count)} días`),
    weekly: (count) => (count === 1 ? 'Cada semana' : `Cada ${n(count)} semanas`),
    monthly: (count) => (count === 1 ? 'Cada mes' : `Cada ${n(count)} meses`),
    yearly: 'Cada año',
    mondayToFriday: 'Entre semana',
    onDays: (days) => days.join(', '),
    inTurns: (rule) => `${rule} · turnos`,
  },
  row: {
    overdue: 'atrasada',
    next: (day) => `Próxima: ${day}`,
    nextFor: (day, whose) => `Próxima: ${day}, ${whose}`,
  },
  widget: {
    heading: (title, open) => `${title}, ${counted(open, PENDING)}`,
    allDone: 'Todo listo.',
    next: (title, when) => `Luego: ${title} · ${when}`,
    todayDone: 'Nada más por hoy.',
    dueIn: (list, count) => `${list}: ${n(count)} para hoy`,
    dueInOthers: (count) => `Otras listas: ${n(count)} para hoy`,
    someDueInOthers: 'Hay más en otras listas.',
    add: 'Nueva tarea',
    undo: (title) => `Deshacer: ${title}`,
    overdue: (when) => `! ${when}`,
    withRule: (when, rule) => `${when} · ${rule}`,
    openApp: 'Abre la app para empezar.',
    openForMore: 'Hay más en la app.',
    done: (row) => `${row}, hecha`,
    notDone: (row) => `${row}, sin hacer`,
  },
});
