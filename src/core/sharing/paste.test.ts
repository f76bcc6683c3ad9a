import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { Messenger } from '../../../tests/support/pasting';
import { LINE_BREAK } from '../text';
import { commandOf, handedBack } from './accept';
import { choicesFor } from './choices';
import { insertionBetween } from './insertion';
import { isCertain, isListItem } from './paste';

function pasted(text, typed) {
  const home = new Messenger();
  home.paste(text, typed);
  return home.marked();
}

describe('a clean list goes straight in', () => {
  test.each([
    ['case 19', '- milk\r\n\r\n☐ eggs\n2. rice'],
    ['Windows', '\ufeffmilk\r\neggs\r\nrice\r\n'],
    ['old Mac', 'milk\reggs\rrice'],
    ['Notes', '\t•\tmilk\u2028\t◦\teggs\u2029\t⁃\trice'],
    ['Word', '\uf0b7\tmilk\r\no\teggs\v·\u00a0\u00a0rice'],
    ['typed bullets', '* milk\n- eggs\n-rice'],
    ['Markdown', '- [ ] milk\n  + [ ] eggs\n---\n> 1. rice\n- [ ]'],
    ['numbers', '1) milk\n(2) eggs\n3.rice'],
    ['numbers in sequence among plain lines', '1. milk\n2. eggs\nrice'],
    ['numbers of other scripts', '١. milk\n２．eggs\n③rice'],
    ['emoji', '1️⃣ milk\n⬜ eggs\n▪️ rice'],
    ['case 48, boxes', '▢ milk\n・eggs\n[  ] rice'],
    ['case 48, dashed numbers', '1- milk\n2- eggs\n3 - rice'],
    ['case 48, letters', 'a) milk\nb) eggs\nc) rice'],
    [
      'WhatsApp',
      '[06/01/2027, 10:15:03] Kai: milk\n\u200e[1/6, 10:16\u202fAM] Kai: - eggs\n06/01/27, 10:17 - Kai: rice',
    ],
    [
      'case 48, WhatsApp in other languages',
      '[6/1, 10:15 a. m.] Kai: milk\n[06/01 à 10:15] Kai: eggs\n[2027/01/06 午前10:15] Kai: rice',
    ],
    [
      'case 48, Telegram',
      'Kai, [06.01.2027 10:15]\nmilk\neggs\n\nKai, [Jan 6, 2027 at 10:16:02 AM]:\nrice',
    ],
    ['a pet name that writes twice', '[6/1, 10:15] Babe: milk\neggs\n[6/1, 10:16] Babe: rice'],
  ])('%s', (_source, text) => {
    expect(pasted(text)).toEqual(['milk', 'eggs', 'rice']);
    expect(new Messenger().goesStraightIn(text)).toBe(true);
  });

  test('with its ticks, which earn no credit', () => {
    const home = new Messenger();
    home.paste('- [x] a\n[X] b\n☑ c\n✅ d\n✓\te\n[v] f\n☐✔️ g');
    expect(home.marked()).toEqual([...'abcdefg'].map((title) => `✓${title}`));
    expect(home.credits()).toEqual([]);
  });

  test.each([
    '2 eggs|1.5 kg flour|-18 freezer|#3 key|*not* bold|[Urgent] Gas: ring|Rent – 500|5-minute tidy',
    'Hall|T-shirt (S)|Call – Tomorrow|Get hair done|x ray',
    '3. Stock putzen|Keller|A. Smith',
    '[10:30-11:00] Dentist: card|[12:00-13:00] Dentist: bill',
  ])('with all that belongs to a title: %s', (titles) => {
    expect(pasted(titles.replaceAll('|', '\n'))).toEqual(titles.split('|'));
  });
});

test('case 44: every word stays', () => {
  const lines = [
    '☐ Eggs – may need 2',
    '☐ Passport – expires 3 Mar',
    '# 2 pencils',
    '[10:30] Dentist: bring card',
  ];
  const titles = lines.map((line) => line.replace('☐ ', ''));
  expect(pasted(lines.join('\n'))).toEqual(titles);
  expect(lines.flatMap((line) => pasted(line))).toEqual(titles);
});

test('case 45: a plain line above a tick is no heading', () => {
  expect(pasted('milk\n✅ eggs')).toEqual(['milk', '✓eggs']);
});

test('case 46: what was typed is a task of its own, as typed', () => {
  expect(pasted('milk\neggs', 'butter')).toEqual(['butter', 'milk', 'eggs']);
  expect(pasted('☐ milk\n☐ eggs', '- butter')).toEqual(['- butter', 'milk', 'eggs']);
});

test.each([
  ['- [ ] milk', true],
  ['[6/1, 10:15] Kai: milk', true],
  ['Bins ✅', true],
  ['milk', false],
  ['3. Stock', false],
  ['✅', false],
])('case 47: that %s alone is from a list is %s', (text, isItem) => {
  expect(isListItem(text, new Messenger().context)).toBe(isItem);
});

describe('the review', () => {
  test.each([
    'Shopping\n\n[ ] milk\n[ ] eggs',
    '# Shopping\n- milk\n- eggs',
    'Shopping\n========\nmilk\neggs',
    'Shopping:\nmilk\neggs',
    'Dairy\n-----\n1. milk\n\nFarm\n1. eggs',
  ])('shows the headings of %j, and leaves them out', (text) => {
    expect(new Messenger().kinds(text)[0]).toBe('heading');
    expect(pasted(text)).toEqual(['milk', 'eggs']);
  });

  test.each([
    ['☐ T-shirt (S)', 'T-shirt (S)', { title: 'T-shirt', assignee: 'A' }],
    ['☐ Call – Tomorrow', 'Call – Tomorrow', { title: 'Call', dueDate: '2027-01-07' }],
    ['eggs ✅', 'eggs ✅', { title: 'eggs', done: true }],
    ['[6/1 10:30] Dentist: card', '[6/1 10:30] Dentist: card', { title: 'card' }],
  ])('shows what was read from %s, and can keep it as written', (text, written, task) => {
    const home = new Messenger();
    const [proposal] = home.read(text).proposals;
    expect(proposal).toMatchObject({ written, outcome: { task } });
    expect(isCertain(proposal)).toBe(false);

    const choices = choicesFor(proposal);
    expect([...choices.keys()]).toEqual(['add', 'asWritten', 'drop']);
    home.do(commandOf([choices.get('asWritten'), choices.get('drop')], home.listId));
    expect(home.facts()).toMatchObject([{ title: written, assignee: 'none', dueDate: null }]);
  });

  test('shows a person who matches neither name, and keeps the letter', () => {
    const [proposal] = new Messenger().read('☐ Bins (J) – Tomorrow').proposals;
    expect(proposal).toMatchObject({
      stranger: 'J',
      outcome: { task: { title: 'Bins (J)', assignee: 'none', dueDate: '2027-01-07' } },
    });
    expect(new Messenger().goesStraightIn('☐ Bins (Jo+Al)')).toBe(false);
    expect(new Messenger().goesStraightIn('☐ Eggs (6)\n☐ Milk (oat)')).toBe(true);
  });

  test('hands back a line that is too long without its stamp, and takes the rest', () => {
    const long = 'x'.repeat(121);
    const text = `milk\n[6/1, 10:15] Kai: - ${long}\neggs`;
    expect(handedBack(new Messenger().read(text).proposals)).toEqual([long]);
    expect(pasted(text)).toEqual(['milk', 'eggs']);
  });

  test('reopens a ticked one-off and keeps its credit, and doubles nothing', () => {
    const home = new Messenger();
    home.tick(home.add('Milk', { assignee: 'A' }));
    home.add('eggs');
    expect(home.kinds('- milk\n- EGGS\n- rice')).toEqual(['reopen', 'alreadyThere', 'add']);
    const { undo } = home.paste('- milk\n- EGGS\n- rice');
    expect(home.marked()).toEqual(['Milk', 'eggs', 'rice']);
    expect(home.credits()).toEqual(['Milk A']);
    home.do(undo);
    expect(home.marked()).toEqual(['✓Milk', 'eggs']);
  });
});

test('a paste may have 1,000 lines and no more, and must be able to hand back its long ones', () => {
  const home = new Messenger();
  expect(home.read(`Shop:\n${'x\n\n'.repeat(1000)}`).proposals).toHaveLength(1001);
  expect(home.read('x\n'.repeat(1001))).toBe('tooManyLines');
  expect(home.read('x\n'.repeat(100_000))).toBe('tooManyLines');
  expect(home.read(`☐ a (${'\u0301\u0323'.repeat(2400)})\n`.repeat(40))).toBe('tooManyLongLines');
});

test.each([
  ['butter', 'buttermilk\neggs', [6, 6], ['butter', 'milk\neggs', '']],
  ['butter', 'bread\neggsbutter', [6, 6], ['', 'bread\neggs', 'butter']],
  ['m', 'milk\neggs', [0, 1], ['', 'milk\neggs', '']],
  ['a\nbc\nd', 'a\nb\nd', [4, 4], ['a\nb', '', '\nd']],
])('from %j to %j, what went in is found', (old, next, [start, end], parts) => {
  expect(Object.values(insertionBetween(old, next, { start, end }))).toEqual(parts);
});

test(
  'every word pasted is in a task, is a mark or stamp, or is shown in the review',
  { tags: 'slow' },
  () => {
    const MARKS = [
      '',
      '',
      '',
      '- ',
      '• ',
      '☐ ',
      '☑ ',
      '[x] ',
      '1. ',
      '2) ',
      'a) ',
      '> ',
      '# ',
      '✅',
    ];
    const STAMPS = ['', '', '', '[6/1, 10:15] Kai: ', 'Kai, [06.01.2027 10:15]\n'];
    const tricky = fc.constantFrom(
      ...'(S) (K+S) (J) – - Today 15:00 Thu, Jan 14 milk done ✅ x : [10:30] [6/1 10:30] Bo:'.split(
        ' ',
      ),
      ...['\u2068', '\u2069', 'Chores', '===', 'ביצים', '1月14日(木)', '~'],
    );
    const any = fc
      .string({ unit: 'grapheme', maxLength: 40 })
      .filter((text) => !LINE_BREAK.test(text));
    const word = fc.oneof(tricky, tricky, any);
    const line = fc.record({
      stamp: fc.constantFrom(...STAMPS),
      mark: fc.constantFrom(...MARKS),
      // It starts with a word of its own, so that what follows is no mark.
      body: fc.array(word, { maxLength: 6 }).map((words) => ['item', ...words].join(' ')),
    });
    const wordsIn = (text) => text.match(/[\p{L}\p{N}]+/gu) ?? [];

    const property = fc.property(fc.array(line, { minLength: 1, maxLength: 6 }), (lines) => {
      const home = new Messenger();
      home.add('item milk');
      const text = lines.map(({ stamp, mark, body }) => stamp + mark + body).join('\n');
      const { proposals } = home.read(text);
      home.paste(text);
      const seen = proposals.every(isCertain)
        ? home.marked().slice(1)
        : proposals.map(({ written }) => written);
      expect(seen).toHaveLength(lines.length);
      lines.forEach(({ body }, index) => {
        const words = wordsIn(body);
        expect(wordsIn(seen[index]).slice(-words.length)).toEqual(words);
      });
    });
    fc.assert(property, { seed: 13, numRuns: 2000 });
  },
);

test(
  'of any text at all, only the start of a line goes unseen, and no more than a mark',
  { tags: 'slow' },
  () => {
    const piece = fc.oneof(
      fc.constantFrom(...'\n|\n| | |-|[|]|x|1|.|)|#|:|☐|✓|>|o\t|\u2068|\u2069'.split('|')),
      fc.string({ unit: 'grapheme', maxLength: 4 }),
    );
    const longWords = (text) => text.replace(/[\u2068\u2069]/g, '').match(/\p{L}{3,}/gu) ?? [];
    const property = fc.property(fc.array(piece, { maxLength: 40, size: 'max' }), (pieces) => {
      const { proposals } = new Messenger().read(pieces.join(''));
      const seen = proposals.map(({ written }) => written).join('\n');
      expect(longWords(seen)).toEqual(longWords(pieces.join('')));
    });
    fc.assert(property, { seed: 13, numRuns: 3000 });
  },
);
