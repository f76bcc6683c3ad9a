import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { Home, US } from '../../../tests/support/home';
import { readPastedList } from './paste';
import { listText, openChoresFor } from './share-text';

const NAMES = { nameA: 'Sam', nameB: 'Kai' };
const textOf = (home, locale = US) =>
  listText('Chores', home.rows(), { names: home.household.settings, today: home.today, locale });
const paste = (text, names = NAMES) => readPastedList(text, names, US);
const titlesIn = (text) => paste(text).tasks.map(({ title, done }) => (done ? '✓' : '') + title);

function busyHome(names = NAMES) {
  const home = new Home(undefined, names);
  home.add('Take out bins', { assignee: 'A', dueDate: '2027-01-07' });
  home.add('Shop', { assignee: 'both', dueDate: '2027-01-06', dueTime: '15:00' });
  home.add('Call mum – urgent (again)', { dueDate: '2027-03-14' });
  home.tick(home.add('Dishes', { assignee: 'B' }));
  return home;
}

test('writes a list as text', () => {
  expect(textOf(busyHome()).split('\n')).toEqual([
    'Chores',
    '☐ Take out bins (S) – Tomorrow',
    '☐ Shop (S+K) – Today 15:00',
    '☐ Call mum – urgent (again) – Sun, Mar 14',
    '☑ Dishes (K)',
  ]);
});

test('uses whole graphemes, and the names where the initials match', () => {
  expect(textOf(busyHome({ nameA: '👩‍🌾 Jo', nameB: 'e\u0301lise' }))).toContain('Shop (👩‍🌾+É)');
  expect(textOf(busyHome({ nameA: 'Sam', nameB: 'sue' }))).toContain('Shop (Sam+sue)');
});

test('fences off a right-to-left title, so that box, initial and date keep their order', () => {
  const home = new Home();
  home.add('לקנות 2 ביצים', { assignee: 'A', dueDate: '2027-01-07' });
  expect(textOf(home)).toBe('Chores\n☐ \u2068לקנות 2 ביצים\u2069 (S) – Tomorrow');
});

test("one person's tasks are their open ones and those for both", () => {
  expect(openChoresFor('B', busyHome().rows()).map(({ title }) => title)).toEqual(['Shop']);
});

describe('a pasted list', () => {
  test.each([
    ['mixed', '- milk\r\n\r\n☐ eggs\n2. rice'],
    ['Windows', '\ufeffmilk\r\neggs\r\nrice\r\n'],
    ['old Mac', 'milk\reggs\rrice'],
    ['Notes', '\t•\tmilk\u2028\t◦\teggs\u2029\t⁃\trice'],
    ['Word', '\uf0b7\tmilk\r\no\teggs\v·\u00a0\u00a0rice'],
    ['WhatsApp', '* milk\n- eggs\n-rice'],
    [
      'WhatsApp messages',
      '[06/01/2027, 10:15:03] Kai: milk\n\u200e[1/6, 10:16\u202fAM] Kai: - eggs\n06/01/27, 10:17 - Kai: rice',
    ],
    ['Keep', 'Shopping\n\n[ ] milk\n[ ] eggs\n☐ rice'],
    ['Markdown', '# Shopping\n\n- [ ] milk\n  + [ ] eggs\n---\n> 1. rice\n- [ ]'],
    ['numbered', '1) milk\n(2) eggs\n3.rice'],
    ['emoji', '1️⃣ milk\n⬜ eggs\n▪️ rice'],
  ])('from %s', (_source, text) => expect(titlesIn(text)).toEqual(['milk', 'eggs', 'rice']));

  test('keeps its ticks', () => {
    expect(titlesIn('- [x] a\n[X] b\n☑ c\n✅ d\n✓\te')).toEqual(['✓a', '✓b', '✓c', '✓d', '✓e']);
  });

  test('keeps numbers and marks that belong to the title', () => {
    const titles = [
      '2 eggs',
      '1.5 kg flour',
      '-18 freezer',
      '#3 key',
      '*not* bold',
      '[Urgent] Gas: ring',
      'Rent – 500',
    ];
    expect(titlesIn(titles.join('\n'))).toEqual(titles);
  });

  test('hands back a line that is too long, and takes the rest', () => {
    const long = `- ${'x'.repeat(121)}`;
    expect(paste(`milk\n${long}\neggs`)).toMatchObject({
      tasks: { length: 2 },
      handedBack: [long],
    });
  });

  test('hands back a line of a million characters whole', () => {
    const huge = `[10:15 ${'1 '.repeat(500_000)}x`;
    expect(paste(`milk\n${huge}`)).toMatchObject({ tasks: { length: 1 }, handedBack: [huge] });
  });

  test('may have 1,000 lines and no more', () => {
    expect(paste('x\n\n'.repeat(1000)).tasks).toHaveLength(1000);
    expect(paste('x\n'.repeat(1001))).toEqual({
      refusal: 'Too many lines: paste up to 1,000 at a time.',
    });
  });
});

describe("share text pasted on the partner's phone", () => {
  test.each([
    [NAMES, { ...US, hour24: false }],
    [NAMES, { tag: 'en-GB', hour24: true }],
    [{ nameA: 'Sam', nameB: 'Sue' }, US],
    [{ nameA: 'דנה', nameB: 'Kai (jr)' }, US],
  ])('between %j', (names, locale) => {
    expect(
      paste(textOf(busyHome(names), locale), { nameA: names.nameB, nameB: names.nameA }).tasks,
    ).toEqual([
      { title: 'Take out bins', assignee: 'B', done: false },
      { title: 'Shop', assignee: 'both', done: false },
      { title: 'Call mum – urgent (again)', assignee: 'none', done: false },
      { title: 'Dishes', assignee: 'A', done: true },
    ]);
  });

  test('is read with no-break spaces, foreign dates, and a heading that looks like a task', () => {
    const home = new Home();
    home.add('Bins', { assignee: 'A', dueDate: '2027-01-14', dueTime: '15:00' });
    for (const tag of ['en-US', 'de-DE', 'fr-FR']) {
      const text = listText('✅ To do', home.rows(), {
        names: NAMES,
        today: home.today,
        locale: { ...US, tag },
      });
      expect(paste(text.replaceAll(' ', '\u00a0')).tasks).toEqual([
        { title: 'Bins', assignee: 'A', done: false },
      ]);
    }
    expect(titlesIn('☐ Eggs (K) – 12 large')).toEqual(['Eggs (K) – 12 large']);
  });

  test('brings back any title, however much it looks like a label', () => {
    const word = fc.constantFrom(
      'Plan',
      '(S)',
      '(K+S)',
      '–',
      'Today',
      '15:00',
      'Mar 14',
      'ביצים',
      '(x)',
      '1.',
      '-',
      '☑',
    );
    const title = fc.array(word, { minLength: 1, maxLength: 5 }).map((words) => words.join(' '));
    const fields = fc.record({
      assignee: fc.constantFrom('none', 'A', 'B', 'both'),
      dueDate: fc.constantFrom(null, '2027-01-06', '2027-05-02', '2028-09-01'),
    });
    const property = fc.property(title, fields, (title, edit) => {
      const home = new Home();
      home.add(title, edit);
      expect(paste(textOf(home)).tasks).toEqual([{ title, assignee: edit.assignee, done: false }]);
    });
    fc.assert(property, { seed: 5, numRuns: 1500 });
  });
});
