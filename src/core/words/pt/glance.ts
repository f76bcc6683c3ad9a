import type { GlanceCatalogue } from '../glance';

const PENDING = { one: 'pendente', other: 'pendentes' };

export const glance: GlanceCatalogue = ({ n, counted, plural }) => ({
  number: n,
  more: (count) => `Mais ${n(count)}`,
  severalReminders: (count) =>
    plural(count, {
      one: `Lembrete de ${n(count)} tarefa`,
      other: `Lembretes de ${n(count)} tarefas`,
    }),
  people: {
    you: 'Você',
    partner: 'Seu par',
    both: 'Ambos',
    none: 'Ninguém',
    pair: (a, b) => `${a} e ${b}`,
  },
  dates: {
    today: 'Hoje',
    tomorrow: 'Amanhã',
    inSentence: { today: 'hoje', tomorrow: 'amanhã' },
    am: 'AM',
    pm: 'PM',
    twelveHour: (clock, half) => `${clock} ${half}`,
  },
  rules: {
    daily: (count) => (count === 1 ? 'Diária' : `A cada ${n(count)} dias`),
    weekly: (count) => (count === 1 ? 'Semanal' : `A cada ${n(count)} semanas`),
    monthly: (count) => (count === 1 ? 'Mensal' : `A cada ${n(count)} meses`),
    yearly: 'Anual',
    mondayToFriday: 'Dias úteis',
    onDays: (days) => days.join(', '),
    inTurns: (rule) => `${rule} · alternada`,
  },
  row: {
    overdue: 'atrasada',
    next: (day) => `Próxima: ${day}`,
    nextFor: (day, whose) => `Próxima: ${day}, ${whose}`,
  },
  widget: {
    heading: (title, open) => `${title}, ${counted(open, PENDING)}`,
    allDone: 'Tudo feito.',
    next: (title, when) => `A seguir: ${title} · ${when}`,
    todayDone: 'Nada mais por hoje.',
    dueIn: (list, count) => `${list}: ${n(count)} para hoje`,
    dueInOthers: (count) => `Outras listas: ${n(count)} para hoje`,
    someDueInOthers: 'Há mais em outras listas.',
    add: 'Nova tarefa',
    undo: (title) => `Desfazer: ${title}`,
    overdue: (when) => `! ${when}`,
    withRule: (when, rule) => `${when} · ${rule}`,
    openApp: 'Abra o app para começar.',
    openForMore: 'Veja o resto no app.',
    done: (row) => `${row}, feita`,
    notDone: (row) => `${row}, por fazer`,
  },
});
