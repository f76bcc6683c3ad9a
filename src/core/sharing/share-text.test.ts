import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { DAILY, everyDays, monthly, weekly } from '../../../tests/support/home';
import { Messenger } from '../../../tests/support/pasting';
import { plusDays } from '../calendar';
import { cleanText, textProblem } from '../text';
import { REPLY_WORDS } from '../words/replies';
import { readDueLabel, REGIONS } from './due-label';

function busyHome(names) {
  const home = new Messenger(undefined, names);
  home.set({ sortMode: 'added' });
  home.add('Take out bins', { assignee: 'A', dueDate: '2027-01-07' });
  home.add('Shop', { assignee: 'both', dueDate: '2027-01-06', dueTime: '15:00' });
  home.add('Call mum – urgent (again)', { dueDate: '2027-03-14' });
  home.tick(home.add('Dishes', { assignee: 'B' }));
  return home;
}

test('writes a list as text, and an empty one not at all', () => {
  expect(busyHome().share().split('\n')).toEqual([
    'Chores',
    '☐ Take out bins (S) – Tomorrow',
    '☐ Shop (S+K) – Today 15:00',
    '☐ Call mum – urgent (again) – Sun, Mar 14',
    '☑ Dishes (K)',
  ]);
  expect(new Messenger().share()).toBeNull();
});

test('case 16: uses whole graphemes, and the names where the initials match', () => {
  expect(busyHome({ nameA: '👩‍🌾 Jo', nameB: 'e\u0301lise' }).share()).toContain('Shop (👩‍🌾+É)');
  expect(busyHome({ nameA: 'Sam', nameB: 'sue' }).share()).toContain('Shop (Sam+sue)');
});

test('case 21: fences off a right-to-left title, so that box, initial and date keep their order', () => {
  const home = new Messenger();
  home.add('לקנות 2 ביצים', { assignee: 'A', dueDate: '2027-01-07' });
  expect(home.share()).toBe('Chores\n☐ \u2068לקנות 2 ביצים\u2069 (S) – Tomorrow');
});

describe("one person's week", () => {
  const linesOf = (text) => text.split('\n').slice(1, -2);

  test('has each of their times in day order, and says how to answer', () => {
    const home = new Messenger();
    home.add('Fix the tap', { assignee: 'B' });
    home.add('Gutters', { assignee: 'B', dueDate: '2027-11-13' });
    home.add('Mop', { assignee: 'A', repeat: weekly([6]) });
    home.tick(home.add('Hoover', { assignee: 'B', repeat: weekly([3, 6]) }));
    home.add('Wash up', { assignee: 'A', repeat: DAILY, takeTurns: true });
    home.add('Bins', { assignee: 'both', dueDate: '2027-01-07', dueTime: '19:00' });
    home.add('Form', { assignee: 'B', dueDate: '2026-12-28' });
    home.tick(home.add('Mirror', { assignee: 'B' }));
    expect(home.send('B').split('\n')).toEqual([
      'Chores – Kai',
      '☐ Form (K) – Dec 28, 2026',
      '☐ Bins (S+K) – Thu, Jan 7 19:00',
      '☐ Wash up (K) – Thu, Jan 7',
      '☐ Hoover (K) – Sat, Jan 9',
      '☐ Wash up (K) – Sat, Jan 9',
      '☐ Wash up (K) – Mon, Jan 11',
      '☐ Hoover (K) – Wed, Jan 13',
      '☐ Wash up (K) – Wed, Jan 13',
      '☐ Fix the tap (K)',
      '',
      'To answer, copy this message, put ✅ beside what you’ve done and send it back.',
    ]);
  });

  test('has a missed repeat once', () => {
    const home = new Messenger();
    home.add('Hoover', { assignee: 'B', repeat: weekly([3, 6]) });
    expect(linesOf(home.goTo('2027-01-14 09:00').send('B'))).toEqual([
      '☐ Hoover (K) – Wed, Jan 13',
      '☐ Hoover (K) – Sat, Jan 16',
      '☐ Hoover (K) – Wed, Jan 20',
    ]);
  });

  test('is nothing where all is later, or the other’s', () => {
    const home = new Messenger();
    home.add('Gutters', { assignee: 'B', dueDate: '2027-01-14' });
    home.add('Mop', { assignee: 'A' });
    expect(home.send('B')).toBeNull();
  });

  test.each(Object.values(REPLY_WORDS))('ends in a line that is one short sentence', (words) => {
    expect(textProblem('TaskTitle', words.howToAnswer)).toBeNull();
  });
});

describe('a due label', () => {
  const read = (label, today = '2027-01-06') => readDueLabel(label, today, 'en-US');

  test.each([
    ['Tomorrow 12:05 AM', '2027-01-07', '00:05'],
    ['Today 12:30\u202fPM', '2027-01-06', '12:30'],
    ['Thu 14 Jan 15:00', '2027-01-14', '15:00'],
    ['Mon, Dec 28', '2026-12-28', null],
    ['1月14日(木) 9:00 PM', '2027-01-14', '21:00'],
    ['to 14.1.', '2027-01-14', null],
    ['3/04/2028', '2028-04-03', null],
    ['الخميس، ١٤ يناير', '2027-01-14', null],
  ])('%s is read', (label, dueDate, dueTime) => expect(read(label)).toEqual({ dueDate, dueTime }));

  test.each([
    'may need 2',
    'expires 3 Mar',
    '3 Mar',
    'Fri, Jan 14',
    'Wed, Jan 14',
    'Feb 30, 2028',
    '03/04/2028',
    'Today 25:00',
    'Today 13:00 PM',
    'Today 9:00 sharp',
    '15:00',
  ])('%s is none', (label) => expect(read(label)).toBeNull());
});

describe('share text, pasted', () => {
  test.each(['ja-JP', 'pt-PT', 'fi-FI', 'en-AU', 'de-DE', 'ar', 'he'])(
    'case 49: brings title, person and date from %s, to a phone of any region',
    (tag) => {
      const home = new Messenger().in({ tag });
      home.add('Bins', { assignee: 'A', dueDate: '2027-01-14' });
      for (const other of [tag, 'en-US', 'fr-FR']) {
        const partner = new Messenger(undefined, { nameA: 'Kai', nameB: 'Sam' }).in({ tag: other });
        partner.paste(home.share());
        expect(partner.facts()).toMatchObject([
          { title: 'Bins', assignee: 'B', dueDate: '2027-01-14' },
        ]);
      }
    },
  );

  test('still reads as the first release wrote it', () => {
    const home = new Messenger();
    home.set({ sortMode: 'added' });
    home.paste(
      '\u2068✅ To do\u2069\n☐ \u2068Shirt (S)\u2069 (K) – Tomorrow 3:00 PM\n☐ \u2068ביצים\u2069 (S+K)\n☑ Rent – Mar 1, 2028',
    );
    expect(home.facts().map(Object.values)).toEqual([
      ['Shirt (S)', 'B', '2027-01-07', '15:00', false],
      ['ביצים', 'both', null, null, false],
      ['Rent', 'none', '2028-03-01', null, true],
    ]);
  });

  const tricky = fc.constantFrom(
    ...['Plan', 'plan', '(S)', '(K+S)', '(J)', '–', '-', 'Today', '15:00', 'Thu, Jan 14', 'ביצים'],
    ...['1.', '☑', '✅', '[x]', '#', 'done', 'x', 'Chores', ':', '---', 'Kai, [6.1.27 10:15]'],
  );
  const text = (field, most) =>
    fc
      .array(fc.oneof(tricky, tricky, fc.string({ unit: 'grapheme', maxLength: 6 })), {
        minLength: 1,
        maxLength: most,
      })
      .map((words) => cleanText(words.join(' ')))
      .filter((typed) => !textProblem(field, typed));
  const name = fc.oneof(fc.constantFrom('Sam', 'Sue', 'Kai (jr)', 'דנה', '👩‍🌾 Jo'), text('Name', 2));
  const names = fc
    .record({ nameA: name, nameB: name })
    .filter(({ nameA, nameB }) => nameA.normalize() !== nameB.normalize());
  const day = fc.integer({ min: -400, max: 800 }).map((days) => plusDays('2027-01-06', days));
  const oneOff = fc.record({
    title: text('TaskTitle', 4),
    assignee: fc.constantFrom('none', 'A', 'B', 'both'),
    dueDate: fc.oneof(fc.constantFrom(null, '2027-01-06', '2027-01-07'), day),
    dueTime: fc.constantFrom(null, '00:05', '12:00', '15:30'),
    done: fc.boolean(),
  });
  const tags = [...REGIONS, 'ja-JP', 'en-NZ', 'es-CL', 'fa-IR', 'ar-SA', 'mr-IN', 'is-IS'];
  const locale = (from) => fc.record({ tag: fc.constantFrom(...from), hour24: fc.boolean() });
  const SPOKEN = ['en-US', 'en-GB', 'de-DE', 'es-ES', 'es-MX', 'fr-FR', 'pt-PT', 'pt-BR', 'ja-JP'];
  const phones = fc.oneof(
    locale(tags).map((same) => [same, same]),
    fc.tuple(locale(SPOKEN), locale(SPOKEN)),
  );

  test(
    'gives the same tasks in an empty list, and changes nothing where it came from',
    { tags: 'slow' },
    () => {
      const tasks = fc.array(oneOff, { minLength: 1, maxLength: 5 });
      const property = fc.property(names, text('ListTitle', 2), tasks, phones, (...drawn) => {
        const [people, listTitle, given, [from, to]] = drawn;
        const [home, empty] = [from, to].map((phone) => new Messenger(undefined, people).in(phone));
        home.do({ type: 'renameList', listId: home.listId, title: listTitle });
        for (const { title, ...fields } of given) {
          home.add(title, { ...fields, dueTime: fields.dueDate && fields.dueTime });
        }
        const message = home.share(listTitle);
        empty.paste(message);
        expect(empty.facts()).toEqual(home.facts());
        expect(home.paste(message).writes).toEqual([]);
      });
      fc.assert(property, { seed: 13, numRuns: 3000 });
    },
  );

  test(
    'changes nothing in a list of repeats, whatever was ticked and missed',
    { tags: 'slow' },
    () => {
      const repeat = fc.record({
        title: fc.constantFrom('Bins', 'Cat', 'Mop'),
        assignee: fc.constantFrom('A', 'B'),
        repeat: fc.constantFrom(DAILY, everyDays(3), weekly([3, 6]), weekly([1], 2), monthly(8)),
        takeTurns: fc.boolean(),
      });
      const step = fc.record({ wait: fc.nat(4), ticks: fc.subarray([0, 1, 2]) });
      const repeats = fc.array(repeat, { minLength: 3, maxLength: 3 });
      const property = fc.property(repeats, fc.array(step, { maxLength: 5 }), (given, steps) => {
        const home = new Messenger();
        const ids = given.map(({ title, ...fields }) => home.add(title, fields));
        for (const { wait, ticks } of steps) {
          home.goTo(`${plusDays(home.today, wait)} 09:00`);
          ticks.forEach((index) => home.tick(ids[index]));
        }
        for (const message of [home.share(), home.send('A'), home.send('B')].filter(Boolean)) {
          expect(home.paste(message).writes).toEqual([]);
        }
      });
      fc.assert(property, { seed: 13, numRuns: 400 });
    },
  );
});
