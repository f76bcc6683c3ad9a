import { describe, expect, test } from 'vitest';
import { Home } from '../../../tests/support/home';
import { listsOldestFirst, WritableHousehold } from '../household';

const listTitles = (home) => listsOldestFirst(home.household).map(({ title }) => title);
const onboard = (home, names) => home.do({ type: 'onboard', listTitle: 'Chores', ...names });

describe('onboarding', () => {
  test('starts with no names, and then gives one list with nothing hidden or folded', () => {
    expect(new WritableHousehold().settings).toMatchObject({ nameA: '', nameB: '' });
    const home = new Home(undefined, { nameA: ' Sam ', nameB: 'Kai\n' });
    expect(listTitles(home)).toEqual(['Chores']);
    expect(home.household.settings).toMatchObject({
      nameA: 'Sam',
      nameB: 'Kai',
      onboarded: true,
      sortMode: 'due',
      hideCompleted: false,
      comingUpFolded: false,
      widgetHintDismissed: false,
    });
  });

  test('happens once, so a second Continue changes no name and adds no list', () => {
    expect(onboard(new Home(), { nameA: 'Jo', nameB: 'Al' }).writes).toEqual([]);
  });

  test('leaves no list behind when a name is refused', () => {
    const home = new Home(undefined, { nameA: 'Sam', nameB: '' });
    expect(onboard(home, { nameA: '', nameB: 'Kai' }).refusal).toBe('emptyName');
    expect(listTitles(home)).toEqual([]);
  });
});

describe('a setting', () => {
  test.each([
    [{ nameA: ' ' }, 'emptyName'],
    [{ nameB: 'x'.repeat(21) }, 'longName'],
    [{ widgetOpacity: 101 }, 'badSetting'],
    [{ sortMode: 'colour' }, 'badSetting'],
  ])('%j is refused', (edit, refusal) => {
    expect(new Home().set(edit)).toMatchObject({ writes: [], refusal });
  });

  test.each(['granted', 'denied'])('keeps that consent to ads was %s', (adConsent) => {
    const home = new Home();
    home.set({ adConsent });
    expect(home.household.settings.adConsent).toBe(adConsent);
  });

  test.each([
    ['is so already', { nameA: 'Sam' }],
    ['opens a list that is gone', { activeListId: 'gone' }],
  ])('that %s writes nothing', (_name, edit) => {
    expect(new Home().set(edit).writes).toEqual([]);
  });
});

describe('a list', () => {
  test.each([
    ['addList', ' ', 'emptyListTitle'],
    ['addList', 'x'.repeat(41), 'longListTitle'],
    ['renameList', ' ', 'emptyListTitle'],
    ['renameList', 'x'.repeat(41), 'longListTitle'],
  ])('%s refuses the title %j', (type, title, refusal) => {
    const home = new Home();
    expect(home.do({ type, title, listId: home.listId })).toMatchObject({ writes: [], refusal });
  });

  test('keeps its tasks and its place when it is renamed', () => {
    const home = new Home();
    const { listId } = home;
    home.add('Bins');
    home.do({ type: 'addList', title: 'Shopping' });
    home.do({ type: 'renameList', listId, title: ' House ' });
    home.set({ activeListId: listId });
    expect([listTitles(home), home.titles()]).toEqual([['House', 'Shopping'], ['Bins']]);
  });

  test('stands after those made before it, in whatever order they are loaded', () => {
    const home = new Home();
    ['Garden', 'Shopping'].forEach((title) => home.do({ type: 'addList', title }));
    const lists = new Map([...home.household.lists].reverse());
    expect(listTitles({ household: { lists } })).toEqual(['Chores', 'Garden', 'Shopping']);
  });

  test('that is deleted takes only its own tasks, and leaves another one open', () => {
    const home = new Home();
    home.do({ type: 'addList', title: 'Garden' });
    const garden = home.listId;
    home.add('Mow');
    home.do({ type: 'addList', title: 'Shopping' });
    home.add('milk');
    home.do({ type: 'deleteList', listId: garden });
    expect(listTitles(home)).toEqual(['Chores', 'Shopping']);
    expect([home.titles(), home.household.tasks.size]).toEqual([['milk'], 1]);
  });

  test('that is gone is neither brought back by a rename nor given tasks', () => {
    const home = new Home();
    for (const type of ['renameList', 'deleteList']) {
      expect(home.do({ type, listId: 'gone', title: 'Back' }).writes).toEqual([]);
    }
    const added = home.do({ type: 'addTasks', listId: 'gone', tasks: [{ title: 'milk' }] });
    expect(added).toMatchObject({ writes: [], refusal: 'listGone' });
  });
});
