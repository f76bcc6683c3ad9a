import { describe, expect, test } from 'vitest';
import { Messenger } from '../../../tests/support/pasting';
import { insertionBetween } from './insertion';
import { isListItem } from './paste';

function pasted(text) {
  const home = new Messenger();
  home.paste(text);
  return home.marked();
}

test.each([
  ['deep indents', '\u200e  \u200e  - milk\n    - eggs'],
  ['quotes of quotes', '> > - milk\n>>  - eggs'],
  ['numbers past nine', '9. milk\n10. eggs\n11.'],
  ['keycaps without their selector', '1\u20e3 milk\n2\u20e3 eggs'],
  ['letters in brackets', '(a) milk\n(b) eggs'],
  ['an empty bullet', '- milk\n-\n- eggs'],
  ['stamps with no text of their own', '[6/1, 10:15]Kai:\nmilk\n06/01/27, 10:17 - Kai:\neggs'],
  ['a stamp with no gap', '[6/1, 10:15]Kai: milk\neggs'],
  ['stamps with wide gaps', '[6/1, 10:15] Kai:   milk\n06/01/27, 10:17 - Kai:   eggs'],
  ['a stamp with a surname', '[10:15] Kai Lee: milk\nKai, [06.01.2027 10:15] \neggs'],
])('marks go and items stay, with %s', (_name, text) => {
  expect(pasted(text)).toEqual(['milk', 'eggs']);
});

test.each([
  'Check that 3 > 2 holds',
  'Ring the vet ---',
  '*** Ring the vet',
  'Key # to the shed',
  '2.x upgrade',
  'Ask [6/1, 10:15] Kai: why',
  'Ask 06/01/27, 10:17 - Kai: why',
  '2 tickets for 10:30 - Kai: pay',
  'Kai, [06.01.2027 10:15] dentist',
  'Kai, [06.01.2027 10:15]!',
  '2 for Kai, [06.01.2027 10:15]',
  '[Urgent] Kai: ring the vet',
  '[10:30:15] Dentist: card',
  '[10:30] Aunt Kai: card',
  'Vet:ring',
])('%s is a task, word for word', (title) => {
  expect(pasted(`${title}\nmilk`)).toEqual([title, 'milk']);
});

describe('a line is a heading', () => {
  test.each([
    ['under two hashes', '##  Dairy\nmilk', ['heading', 'add']],
    ['where a space follows its colon', 'Dairy: \nmilk', ['heading', 'add']],
    ['after a gap of spaces', 'tea\n\u00a0\nDairy\n- milk', ['add', 'heading', 'add']],
    ['where it opens a message', 'tea\n[6/1, 10:15] Kai: Dairy\n- milk', ['add', 'heading', 'add']],
    ['above an item that ends in a tick', 'Dairy\n- milk ✅', ['heading', 'add']],
    ['where it is a stranger’s stamp', 'Jo, [06.01.2027 10:15]\nmilk', ['heading', 'add']],
    ['but not where it is Kai’s stamp', '[6/1, 10:15] Kai:\n06/01/27, 10:17 - Kai:\nmilk', ['add']],
    ['but not in the middle of a list', '- tea\neggs\n- milk', ['add', 'add', 'add']],
  ])('%s', (_name, text, kinds) => expect(new Messenger().kinds(text)).toEqual(kinds));

  test('though a task has its title, unless it is marked done', () => {
    const home = new Messenger();
    home.tick(home.add('Dairy'));
    home.add('Bins');
    expect(home.kinds('Dairy\n- milk')).toEqual(['heading', 'add']);
    expect(home.kinds('Bins ✅\n- milk')).toEqual(['tick', 'add']);
  });
});

test.each(['1.x\n2.x', 'A. Smith\nB. Jones', 'a.m. pills\nb.c. notes', '1 egg\n2 eggs', ':) milk'])(
  '%j only looks numbered',
  (text) => expect(pasted(text)).toEqual(text.split('\n')),
);

test('a number stays in sequence past a line that has none', () => {
  expect(pasted('1. milk\neggs\n2. rice')).toEqual(['milk', 'eggs', 'rice']);
});

test.each([
  [' - milk', true],
  [`- ${'x'.repeat(9998)}`, true],
  [`- ${'x'.repeat(9999)}`, false],
])('a bullet is a sign of a list, on a line that the field can hold: %#', (text, isItem) => {
  expect(isListItem(text, new Messenger().context)).toBe(isItem);
});

test.each([
  ['one of two alike is deleted', 'eggs', 'egs', ['eg', '', 's']],
  ['the end is deleted', 'aaa', 'aa', ['aa', '', '']],
  ['a word is corrected', 'buy mlik now', 'buy milk now', ['buy m', 'il', 'k now']],
  ['the last word is replaced', 'buy tea', 'buy milk', ['buy ', 'milk', '']],
  ['a letter is doubled', 'a egs', 'a eggs', ['a eg', 'g', 's']],
])(
  'what went into the field is found when %s and the caret is stale',
  (_name, old, next, parts) => {
    const caret = { start: 1, end: 1 };
    const { before, inserted, after } = insertionBetween(old, next, caret);
    expect([before, inserted, after]).toEqual(parts);
  },
);
