import { describe, expect, test } from 'vitest';
import { DAILY, Home, weekly } from '../../../tests/support/home';
import { editedFields } from '../task-edit';

const addMany = (home, count) =>
  home.do({ type: 'addTasks', listId: home.listId, tasks: Array(count).fill({ title: 'x' }) });

describe('order', () => {
  const home = new Home();
  home.add('undated', { assignee: 'B' });
  home.add('today, no time', { dueDate: '2027-01-06' });
  home.add('tomorrow early', { dueDate: '2027-01-07', dueTime: '06:00', assignee: 'both' });
  home.tick(home.add('done', { dueDate: '2027-01-01', assignee: 'A' }));
  home.add('today, 23:58', { dueDate: '2027-01-06', dueTime: '23:58', assignee: 'A' });

  test.each([
    ['added', ['undated', 'today, no time', 'tomorrow early', 'today, 23:58', 'done']],
    ['due', ['today, 23:58', 'today, no time', 'tomorrow early', 'undated', 'done']],
    ['assignee', ['today, 23:58', 'undated', 'tomorrow early', 'today, no time', 'done']],
  ])('by %s', (sortMode, titles) => {
    home.set({ sortMode });
    expect(home.titles()).toEqual(titles);
  });
});

test.each([
  [{ title: ' \u200b ' }, 'emptyTaskTitle'],
  [{ title: 'x'.repeat(121) }, 'longTaskTitle'],
  [{ repeat: weekly([]) }, 'noWeekdays'],
  [{ repeat: { kind: 'daily', every: NaN } }, 'badRepeat'],
  [{ dueDate: '2027-01-06', dueTime: '24:00' }, 'badDate'],
  [{ listId: 'gone' }, 'listGone'],
])('refuses the edit %j', (edit, refusal) => {
  const home = new Home();
  expect(home.edit(home.add('Bins'), edit)).toEqual({ writes: [], refusal });
});

test('removing a date removes its time and reminder', () => {
  const home = new Home();
  const id = home.add('Call', { dueDate: '2027-01-07', dueTime: '10:00', reminderOffsetMin: 10 });
  home.edit(id, { dueDate: null });
  expect(home.task(id)).toMatchObject({ dueTime: null, reminderOffsetMin: null });
});

test('an open editor cannot undo a tick that arrived meanwhile', () => {
  const home = new Home();
  const id = home.add('Bins');
  const opened = home.task(id);
  home.tick(id);
  home.edit(id, editedFields(opened, { ...opened, title: 'Glass' }));
  expect(home.task(id)).toMatchObject({ title: 'Glass', tick: { day: '2027-01-06' } });
});

test('reassigning a ticked task corrects who is credited, but not for earlier days', () => {
  const home = new Home();
  const id = home.add('Dishes', { repeat: DAILY, assignee: 'A' });
  home.tick(id);
  home.goTo('2027-01-07 09:00').tick(id);
  home.edit(id, { assignee: 'B' });
  expect(home.events().map((event) => event.assignee)).toEqual(['A', 'B']);
});

test('two deletes are undone to the same tasks in the same places', () => {
  const home = new Home();
  const ids = ['a', 'b', 'c'].map((title) => home.add(title));
  home.tick(ids[1]);
  const before = home.rows();
  const undos = [ids[0], ids[1]].map((id) => home.do({ type: 'deleteTasks', taskIds: [id] }).undo);
  [...undos, ...undos].forEach((undo) => home.do(undo));
  expect(home.rows()).toEqual(before);
});

test('commands for a task that is gone do nothing', () => {
  const home = new Home();
  for (const type of ['setDone', 'editTask', 'skip', 'reminderDone', 'snooze']) {
    expect(
      home.do({ type, taskId: 'gone', taskIds: ['gone'], done: true, edit: {}, day: home.today }),
    ).toEqual({
      writes: [],
    });
  }
});

describe('tidying up keeps the recap and can be undone', () => {
  test.each([
    ['clearCompleted', ['open', '✓daily']],
    ['untickAll', ['once', 'daily', 'open']],
  ])('%s', (type, left) => {
    const home = new Home();
    home.tick(home.add('once'));
    home.tick(home.add('daily', { repeat: DAILY }));
    home.add('open');
    const before = home.rows();
    const { undo } = home.do({ type, listId: home.listId });
    expect(home.rows().map(({ tick, title }) => (tick ? '✓' : '') + title)).toEqual(left);
    expect(home.events()).toHaveLength(2);
    home.do(undo);
    expect(home.rows()).toEqual(before);
  });
});

test('a new list becomes active; deleting it falls back to the oldest and keeps its events', () => {
  const home = new Home();
  const oldest = home.listId;
  ['Garden', 'Shopping'].forEach((title) => home.do({ type: 'addList', title }));
  home.tick(home.add('milk'));
  home.add('call', { dueDate: '2027-01-07', dueTime: '10:00', reminderOffsetMin: 0 });
  home.do({ type: 'deleteList', listId: home.listId });
  expect([home.listId, home.household.tasks.size, home.events().length, home.plan()]).toEqual([
    oldest,
    0,
    1,
    [],
  ]);
});

test('the last list cannot be deleted', () => {
  const home = new Home();
  expect(home.do({ type: 'deleteList', listId: home.listId }).refusal).toBe('lastList');
});

test('refuses past 10,000 tasks and 100 lists', () => {
  const home = new Home();
  expect(addMany(home, 9999).refusal).toBeUndefined();
  expect(addMany(home, 2)).toMatchObject({
    writes: [],
    refusal: 'tooManyTasks',
  });
  expect(addMany(home, 1).writes).toHaveLength(1);
  const refusals = Array.from(
    { length: 100 },
    () => home.do({ type: 'addList', title: 'x' }).refusal,
  );
  expect(refusals.filter(Boolean)).toEqual(['tooManyLists']);
});
