import { describe, expect, test } from 'vitest';
import { DAILY, Home, weekly } from '../../../tests/support/home';

const addMany = (home, count) =>
  home.do({ type: 'addTasks', listId: home.listId, tasks: Array(count).fill({ title: 'x' }) });

describe('order', () => {
  function mixedHome() {
    const home = new Home();
    home.add('undated', { assignee: 'B' });
    home.add('today, no time', { dueDate: '2027-01-06' });
    home.add('tomorrow early', { dueDate: '2027-01-07', dueTime: '06:00', assignee: 'both' });
    home.tick(home.add('done', { dueDate: '2027-01-01', assignee: 'A' }));
    home.add('today, 23:58', { dueDate: '2027-01-06', dueTime: '23:58', assignee: 'A' });
    return home;
  }

  test.each([
    ['added', ['undated', 'today, no time', 'tomorrow early', 'today, 23:58', 'done']],
    ['due', ['today, 23:58', 'today, no time', 'tomorrow early', 'undated', 'done']],
    ['assignee', ['today, 23:58', 'undated', 'tomorrow early', 'today, no time', 'done']],
  ])('by %s', (sortMode, titles) => {
    const home = mixedHome();
    home.set({ sortMode });
    expect(home.titles()).toEqual(titles);
  });
});

test.each([
  [{ title: ' \u200b ' }, 'emptyTaskTitle'],
  [{ title: 'x'.repeat(121) }, 'longTaskTitle'],
  [{ rule: weekly([]) }, 'noWeekdays'],
  [{ rule: { kind: 'daily', every: NaN } }, 'badRepeat'],
  [{ dueDate: '2027-01-06', dueTime: '24:00' }, 'badDate'],
  [{ rule: DAILY, dueDate: '2027-13-01' }, 'badDate'],
  [{ listId: 'gone' }, 'listGone'],
])('refuses the edit %j', (edit, refusal) => {
  const home = new Home();
  expect(home.save(home.add('Bins'), { whose: 'A', ...edit })).toEqual({
    writes: [],
    taskIds: [],
    refusal,
  });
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
  home.tick(id);
  home.save(id, { title: 'Glass' });
  expect(home.task(id)).toMatchObject({ title: 'Glass', tick: { day: '2027-01-06' } });
});

describe('the recap is corrected', () => {
  const recap = (home) => home.events().map(({ title, assignee }) => `${title} ${assignee}`);

  test('by reassigning a ticked one-off, on any day', () => {
    const home = new Home();
    const id = home.add('Call', { assignee: 'A' });
    home.tick(id);
    const { undo } = home.goTo('2027-01-08 09:00').save(id, { whose: 'B', title: 'Ring' });
    expect(recap(home)).toEqual(['Call B']);
    home.do(undo);
    expect(recap(home)).toEqual(['Call A']);
  });

  test('by a new title on the day of the tick, and for that tick alone', () => {
    const home = new Home();
    const id = home.add('Dihses', { repeat: DAILY, assignee: 'A' });
    home.tick(id);
    home.goTo('2027-01-07 09:00').tick(id);
    home.save(id, { title: ' Dishes ', whose: 'B' });
    expect(recap(home)).toEqual(['Dihses A', 'Dishes A']);
  });

  test('by nothing else: a new date reopens a one-off and keeps its event', () => {
    const home = new Home();
    const id = home.add('Call', { assignee: 'A', dueDate: '2027-01-06' });
    home.tick(id);
    expect(home.save(id, { dueDate: null }).writes).toHaveLength(1);
    expect(home.section(id)).toBe('done');
    home.save(id, { dueDate: '2027-01-09', whose: 'B' });
    expect([home.section(id), recap(home)]).toEqual(['toDo', ['Call A']]);
  });
});

describe('Undo', () => {
  test('of a tick takes its event away, and of an untick brings the same one back', () => {
    const home = new Home();
    const id = home.add('Dishes', { repeat: DAILY });
    home.do(home.tick(id).undo);
    expect([home.section(id), home.events()]).toEqual(['toDo', []]);
    home.tick(id);
    const events = home.events();
    home.do(home.goTo('2027-01-06 10:00').untick(id).undo);
    expect([home.section(id), home.events()]).toEqual(['done', events]);
  });

  test('of Done early leaves the tick before it', () => {
    const home = new Home();
    const id = home.add('Mop', { repeat: weekly([3]) });
    home.tick(id);
    const before = [home.task(id), home.events()];
    home.do(home.goTo('2027-01-09 09:00').step(id, 'doneEarly').undo);
    expect([home.task(id), home.events()]).toEqual(before);
  });

  test('leaves a task that has changed since, and its event', () => {
    const home = new Home();
    const taskIds = ['a', 'b'].map((title) => home.add(title));
    const { undo } = home.do({ type: 'setDone', taskIds: [...taskIds, ...taskIds], done: true });
    home.edit(taskIds[1], { title: 'c' });
    home.do(undo);
    expect([taskIds.map(home.section), home.events()]).toMatchObject([
      ['toDo', 'done'],
      [{ title: 'c' }],
    ]);
  });

  test('puts nothing into a list that has been deleted', () => {
    const home = new Home();
    home.do({ type: 'addList', title: 'Shopping' });
    const { undo } = home.do({ type: 'deleteTasks', taskIds: [home.add('milk')] });
    home.do({ type: 'deleteList', listId: home.listId });
    expect(home.do(undo).writes).toEqual([]);
  });

  test('stops at the limit on tasks', () => {
    const home = new Home();
    const [a, b] = addMany(home, 10_000).taskIds;
    const undos = [a, b].map((id) => home.do({ type: 'deleteTasks', taskIds: [id] }).undo);
    home.add('new');
    expect(undos.map((undo) => home.do(undo).refusal)).toEqual([undefined, 'tooManyTasks']);
    expect(home.do(home.tick(a).undo).writes).toHaveLength(2);
  });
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
  for (const type of ['setDone', 'editTask', 'setRepeat', 'credit', 'reopen', 'skip', 'snooze']) {
    expect(
      home.do({ type, taskId: 'gone', taskIds: ['gone'], done: true, edit: {}, day: home.today }),
    ).toEqual({
      writes: [],
      taskIds: [],
    });
  }
});

describe('tidying up keeps the recap and can be undone', () => {
  test.each([
    ['clearCompleted', ['open', '✓daily']],
    ['reopen', ['once', 'open', '✓daily']],
  ])('%s', (type, left) => {
    const home = new Home();
    home.tick(home.add('once'));
    home.tick(home.add('daily', { repeat: DAILY }));
    home.add('open');
    const before = home.rows();
    const { undo } = home.do({ type, listId: home.listId, taskIds: before.map(({ id }) => id) });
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
