import type { GlanceCatalogue } from '../glance';

export const glance: GlanceCatalogue = ({ n }) => ({
  number: n,
  more: (count) => `ほか${n(count)}件`,
  severalReminders: (count) => `${n(count)}件の家事のリマインダー`,
  people: {
    you: 'あなた',
    partner: 'パートナー',
    both: 'ふたり',
    none: '担当なし',
    pair: (a, b) => `${a}と${b}`,
  },
  dates: {
    today: '今日',
    tomorrow: '明日',
    inSentence: { today: '今日', tomorrow: '明日' },
    am: '午前',
    pm: '午後',
    // The half hour after noon is 午後0:30.
    twelveHour: (clock, half) => `${half}${clock.replace(/^12/, '0')}`,
  },
  rules: {
    daily: (count) => (count === 1 ? '毎日' : `${n(count)}日ごと`),
    weekly: (count) => (count === 1 ? '毎週' : `${n(count)}週間ごと`),
    monthly: (count) => (count === 1 ? '毎月' : `${n(count)}か月ごと`),
    yearly: '毎年',
    mondayToFriday: '平日',
    onDays: (days) => days.join('・'),
    inTurns: (rule) => `${rule} · 交代`,
  },
  row: {
    overdue: '期限切れ',
    next: (day) => `次回：${day}`,
    nextFor: (day, whose) => `次回：${day}、${whose}`,
  },
  widget: {
    heading: (title, open) => `${title}、残り${n(open)}件`,
    allDone: '全部完了',
    next: (title, when) => `次：${title} · ${when}`,
    todayDone: '今日の分は完了',
    dueIn: (list, count) => `${list}：今日${n(count)}件`,
    dueInOthers: (count) => `他のリスト：今日${n(count)}件`,
    someDueInOthers: '他のリストにもあります',
    add: '新しいタスク',
    undo: (title) => `元に戻す：${title}`,
    overdue: (when) => `! ${when}`,
    withRule: (when, rule) => `${when} · ${rule}`,
    openApp: 'アプリを開いて始めましょう',
    openForMore: '続きはアプリで',
    done: (row) => `${row}、完了`,
    notDone: (row) => `${row}、未完了`,
  },
});
