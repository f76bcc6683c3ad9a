import { describe, expect, test } from 'vitest';
import { entriesOf } from '../../../tests/support/sentences';
import { dueLabel } from '../date-labels';
import { describeRepeat } from '../repeat-words';
import { textProblem } from '../text';
import { wordsFor } from './catalogue';
import { chosenTag, LANGUAGES } from './languages';

const phone = (tag, hour24 = true) => ({ tag, hour24, firstWeekday: 1 });
const MARKS = [21, 32, 43];
const LISTS = {
  'rules.onDays': [MARKS],
  'rule.weekly': [21, [32, 43]],
  'recap.sharedBy': [21, [{ name: 32, count: 43 }]],
  'dates.twelveHour': ['21', '32'],
};

/** Every sentence, with a number of its own for each variable. */
const said = (tag) =>
  entriesOf(wordsFor({ tag })).map(([path, entry]) => [
    path,
    typeof entry === 'string' ? entry : entry(...(LISTS[path] ?? MARKS)),
  ]);

describe.each([...LANGUAGES.slice(1), 'es-MX', 'fr-CA', 'pt-PT'])('%s', (tag) => {
  // The types let a function leave out a variable, and a list a paragraph.
  test('has each sentence and paragraph of English, with the same variables', () => {
    const variables = (language) =>
      Object.fromEntries(
        said(language).map(([path, text]) => [path, MARKS.filter((mark) => text.includes(mark))]),
      );
    expect(variables(tag)).toEqual(variables('en'));
  });

  test('has left no sentence in English', () => {
    const english = Object.fromEntries(said('en'));
    const same = said(tag).filter(
      ([path, text]) => text === english[path] && /[a-z]{2} [a-z]/i.test(text),
    );
    expect(same).toEqual([]);
  });

  test('suggests twenty different chores that fit a title', () => {
    const titles = Object.values(wordsFor({ tag }).suggestions.titles);
    expect(new Set(titles.filter((title) => !textProblem('TaskTitle', title))).size).toBe(20);
  });
});

test('French never breaks a line before its double punctuation', () => {
  expect(said('fr').filter(([, text]) => /[^\u00a0\d][:;?»]|«[^\u00a0]/.test(text))).toEqual([]);
});

test.each([
  [['de-AT', 'en-US'], 'de-AT'],
  [['en-GB', 'de-DE'], 'en-GB'],
  [['ca-ES', 'es-ES', 'en-US'], 'es-ES'],
  [['sv-SE', 'en-US', 'de-DE'], 'sv-SE'],
  [['fi-FI'], 'fi-FI'],
  [['frr-DE', 'de'], 'de'],
  [[], 'en'],
])('a phone that lists %j is spoken to as %s', (preferred, tag) => {
  expect(chosenTag(preferred)).toBe(tag);
});

test.each([
  ['en-US', 'Cleared 0 tasks', 'Cleared 1 task', 'Cleared 1,200 tasks'],
  ['de-DE', '0 Aufgaben gelöscht', '1 Aufgabe gelöscht', '1.200 Aufgaben gelöscht'],
  ['es-ES', '0 tareas borradas', '1 tarea borrada', '1200 tareas borradas'],
  ['fr-FR', '0 tâche effacée', '1 tâche effacée', '1\u202f200 tâches effacées'],
  ['pt-BR', '0 tarefas apagadas', '1 tarefa apagada', '1.200 tarefas apagadas'],
  ['ja-JP', '0件を削除しました', '1件を削除しました', '1,200件を削除しました'],
  ['ar-EG', 'Cleared ٠ tasks', 'Cleared ١ task', 'Cleared ١٬٢٠٠ tasks'],
])('%s counts in its own forms and digits', (tag, ...texts) => {
  expect([0, 1, 1200].map(wordsFor({ tag }).notices.cleared)).toEqual(texts);
});

test.each([
  [phone('de-DE'), '2027-01-07', '15:00', 'Morgen 15:00'],
  [phone('de-DE'), '2027-01-14', null, 'Do., 14. Jan.'],
  [phone('es-MX', false), '2027-01-06', '15:00', 'Hoy 3:00 p.\u00a0m.'],
  [phone('ja-JP', false), '2027-01-07', '15:00', '明日 午後3:00'],
  [phone('ja-JP', false), '2027-01-14', '12:30', '1月14日(木) 午後0:30'],
  [phone('fi-FI'), '2027-01-07', null, 'Tomorrow'],
  [phone('fi-FI'), '2027-01-14', null, 'to 14.1.'],
  [phone('ar-EG'), '2027-01-07', '09:05', 'Tomorrow ٠٩:٠٥'],
])('%o writes %s %s as %s', (locale, day, time, label) => {
  expect(dueLabel(day, time, '2027-01-06', locale)).toBe(label);
});

test.each([
  ['de-DE', 'Alle 2 Wochen am Montag und Donnerstag.', 'Jedes Jahr am 14. Jan.'],
  ['es-ES', 'Cada 2 semanas, el lunes y el jueves.', 'Cada año, el 14 ene.'],
  ['fr-FR', 'Toutes les 2 semaines, le lundi et le jeudi.', 'Tous les ans, le 14 janv.'],
  ['pt-BR', 'A cada 2 semanas: segunda-feira e quinta-feira.', 'Todos os anos, em 14 de jan.'],
  ['ja-JP', '2週間ごとの月曜日、木曜日に繰り返します。', '毎年1月14日に繰り返します。'],
])('%s puts a repeat as a sentence, with one full stop', (tag, ...sentences) => {
  const rules = [
    { kind: 'weekly', every: 2, weekdays: [4, 1] },
    { kind: 'monthly', every: 12, dayOfMonth: 14 },
  ];
  expect(rules.map((rule) => describeRepeat({ rule, slot: '2027-01-14' }, phone(tag)))).toEqual(
    sentences,
  );
});

test('Spanish joins two names by their sound', () => {
  const { pair } = wordsFor({ tag: 'es' }).people;
  expect(['Kai', 'Inés', 'Hilario', 'Ian'].map((name) => pair('Ana', name))).toEqual([
    'Ana y Kai',
    'Ana e Inés',
    'Ana e Hilario',
    'Ana y Ian',
  ]);
});

test('suggested chores go by the country', () => {
  const fridge = (tag) => wordsFor({ tag }).suggestions.titles.fridge;
  expect(['pt', 'pt-PT', 'es-ES', 'es-419'].map(fridge)).toEqual([
    'Limpar a geladeira',
    'Limpar o frigorífico',
    'Limpiar la nevera',
    'Limpiar el refrigerador',
  ]);
});
