import { describe, expect, test } from 'vitest';
import { Messenger } from '../../../tests/support/pasting';
import { commandOf, tallyOf } from './accept';
import { choicesFor } from './choices';
import { isCertain } from './paste';

const LONG = 'x'.repeat(121);

function homeWith(...titles) {
  const home = new Messenger();
  for (const title of titles) {
    const id = home.add(title.replace('✓', ''));
    if (title.startsWith('✓')) home.tick(id);
  }
  return home;
}

describe('the choices for a line', () => {
  test.each([
    ['milk', ['add', 'drop']],
    ['☑ Bins', ['tick', 'asWritten', 'drop']],
    ['eggs', ['reopen', 'asWritten', 'drop']],
    ['Bins', ['drop', 'asWritten']],
    [LONG, ['handBack', 'drop']],
    [`☐ ${'x'.repeat(118)} (S)`, ['add', 'drop']],
  ])('%s', (text, names) => {
    const home = homeWith('Bins', '✓eggs');
    const [proposal] = home.read(text).proposals;
    const choices = choicesFor(proposal);
    expect([...choices.keys()]).toEqual(names);
    expect(choices.get(names[0])).toBe(proposal);
    expect(isCertain(proposal)).toBe(text === 'milk');
    expect(home.do(commandOf([choices.get('drop')], home.listId)).writes).toEqual([]);
  });
});

test('the notice counts what was added, and each task that was reopened once', () => {
  const { proposals } = homeWith('✓milk', '✓eggs').read('- milk\n- eggs\n- Milk\n- rice');
  expect(tallyOf(proposals)).toMatchObject({ added: 1, reopened: 2, ticked: 0 });
});

describe('what was typed before a paste', () => {
  test('reopens its ticked namesake, and no other task', () => {
    const home = homeWith('✓milk', '✓butter');
    home.paste('eggs\nrice', 'Butter');
    expect(home.marked()).toEqual(['✓milk', 'butter', 'eggs', 'rice']);
  });

  test('is a new task where its namesake is open, or is a repeat', () => {
    const home = homeWith('milk');
    home.tick(home.add('Dishes', { repeat: { kind: 'daily', every: 1 } }));
    for (const typed of ['milk', 'Dishes']) {
      expect(home.read('rice', typed).proposals[0].outcome.kind).toBe('add');
    }
  });

  test('goes back to the field if it is too long', () => {
    expect(homeWith().read('rice', LONG).proposals[0].outcome).toEqual({ kind: 'handBack' });
  });
});

describe('a line that is too long', () => {
  test('is handed back, and not left out as a heading', () => {
    expect(homeWith().kinds(`${LONG}:\n- milk`)).toEqual(['handBack', 'add']);
  });

  test('is taken only while the field has room for all such lines', () => {
    const twice = (length) => homeWith().read(`milk\n${'x'.repeat(length)}\n${'y'.repeat(4999)}`);
    expect(twice(4999).proposals).toHaveLength(3);
    expect(twice(5000)).toBe('tooManyLongLines');
  });

  test('refuses the paste if it is past what the field holds, even where most of it is blank', () => {
    const padded = (length) => homeWith().read(`eggs\n${'milk'.padEnd(length)}`);
    expect(padded(10_000).proposals).toHaveLength(2);
    expect(padded(10_001)).toBe('tooManyLongLines');
  });
});

test('a paste may have 3,000 lines with its stamps and rules, and any number of blank ones', () => {
  const ruled = (rules) => homeWith().read(`${'---\n \n'.repeat(rules)}milk`);
  expect(ruled(2999).proposals).toHaveLength(1);
  expect(ruled(3000)).toBe('tooManyLines');
});

describe('a person in brackets', () => {
  test.each([
    ['☐ Bins (Kai)', { title: 'Bins', assignee: 'B' }],
    ['☐ Bins (K+S)', { title: 'Bins', assignee: 'both' }],
    ['☐ ☐ ✅', { title: '✅', done: false }],
    ['☐ Bins ()', { title: 'Bins ()', assignee: 'none' }],
    ['☐ Bins (K) - Tomorrow', { title: 'Bins', dueDate: '2027-01-07' }],
    ['☐ Bins - Tomorrow', { title: 'Bins - Tomorrow', dueDate: null }],
    ['☐ Bins 🗸 (K)', { title: 'Bins', assignee: 'B', done: true }],
    ['☐ \u2068Shirt (S)\u2069 (K)', { title: 'Shirt (S)', assignee: 'B' }],
    ['☐ \u2068 \u2069 (K)', { title: '(K)', assignee: 'none' }],
  ])('is read from %s', (text, task) => {
    expect(homeWith().read(text).proposals[0].outcome.task).toMatchObject(task);
  });

  test.each([
    ['Jo+Al', 'Jo+Al'],
    ['Jo+eggs', null],
    ['salt+oiL', null],
    ['Large', null],
    ['Jo+2 Kids', null],
  ])('(%s) is shown as the stranger %s', (signs, stranger) => {
    expect(homeWith().read(`☐ Bins (${signs})`).proposals[0].stranger).toBe(stranger);
  });
});

describe('our own text', () => {
  test.each(['☐ Bins (K)', '☐ Bins – Tomorrow'])('is known by %s, without its heading', (line) => {
    expect(homeWith('✓milk').kinds(`${line}\n☐ milk`)).toEqual(['add', 'alreadyThere']);
  });

  test('has its heading only above a box, and never on a marked line', () => {
    expect(homeWith().kinds('Chores\nmilk')).toEqual(['add', 'add']);
    expect(homeWith().kinds('☐ Chores\n☐ milk')).toEqual(['add', 'add']);
  });

  test('belongs to the open list where several have its title', () => {
    const home = homeWith();
    home.do({ type: 'addList', title: 'Chores' });
    const activeListId = home.listId;
    home.do({ type: 'addList', title: 'Chores' });
    home.set({ activeListId });
    expect(home.read('Chores\n☐ milk').otherList).toBeNull();
    home.do({ type: 'addList', title: 'Shopping' });
    expect(home.read('Chores – Sam\n☐ milk').otherList).toBe('Chores');
  });

  test.each([
    ['Chores', 'Shirt (S)'],
    ['Chores', 'Call – Tomorrow'],
    ['Chores', '☑ (K)'],
    ['Chores', '✅'],
    ['✅ To do', 'milk'],
    ['---', 'milk'],
  ])('of the list %s brings the task %s, and nothing else', (listTitle, title) => {
    const partner = homeWith();
    partner.paste(homeWith(title).share(listTitle));
    expect(partner.facts()).toEqual(homeWith(title).facts());
  });
});
