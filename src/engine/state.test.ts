import { describe, expect } from 'vitest';
import { at, DAILY, US } from '../../tests/support/home';
import { test } from '../../tests/support/rig-test';
import { Engine } from './engine';

const titles = (rig) => rig.engine.state.rows.map(({ title }) => title);
const listTitles = (rig) => rig.engine.state.lists.map(({ title }) => title);
const set = (rig, edit) => rig.do({ type: 'editSettings', edit });

describe('the rows on screen', () => {
  test('take their places as they are added, dated, ticked and deleted', async ({ rig }) => {
    const [milk, eggs, rice] = await rig.addAll(['milk', 'eggs', 'rice']);
    await rig.add('tea');
    await rig.do({ type: 'editTask', taskId: rice, edit: { dueDate: '2027-01-07' } });
    await rig.setDone(milk);
    expect(titles(rig)).toEqual(['rice', 'eggs', 'tea', 'milk']);
    await rig.do({ type: 'deleteTasks', taskIds: [eggs] });
    expect(titles(rig)).toEqual(['rice', 'tea', 'milk']);
  });

  test('follow a new sort', async ({ rig }) => {
    await rig.add('milk');
    await rig.add('Bins', { dueDate: '2027-01-07' });
    await set(rig, { sortMode: 'added' });
    expect(titles(rig)).toEqual(['milk', 'Bins']);
  });

  test('are those of the open list, which a task can leave', async ({ rig }) => {
    const { activeListId } = rig.engine.state.settings;
    await rig.add('Bins');
    await rig.do({ type: 'addList', title: 'Shopping' });
    const [, taskId] = await rig.addAll(['milk', 'Mop']);
    await rig.do({ type: 'editTask', taskId, edit: { listId: activeListId } });
    expect([listTitles(rig), titles(rig)]).toEqual([['Chores', 'Shopping'], ['milk']]);
    await set(rig, { activeListId });
    expect(titles(rig)).toEqual(['Bins', 'Mop']);
  });

  test('open again at midnight under an open screen', async ({ rig }) => {
    await rig.setDone(await rig.add('Dishes', { repeat: DAILY }));
    rig.now = at('2027-01-07 00:00');
    rig.engine.moveClock();
    expect(rig.engine.state).toMatchObject({ now: { day: '2027-01-07' }, rows: [{ tick: null }] });
  });

  test('have the widget’s waiting ticks from the moment the app opens', async ({ rig }) => {
    const milk = await rig.add('milk');
    await rig.close();
    rig.queueTap(milk, true);
    rig.engine = await Engine.open(rig.ports);
    expect(rig.engine.state).toMatchObject({
      rows: [{ tick: { day: '2027-01-06' } }],
      saveFailure: null,
    });
  });
});

describe('a screen', () => {
  test('hears of a change once, of a refusal never, and of nothing once it has left', async ({
    rig,
  }) => {
    let heard = 0;
    const leave = rig.engine.subscribe(() => heard++);
    await rig.add('milk');
    await rig.addAll(['']);
    leave();
    await rig.add('eggs');
    expect(heard).toBe(1);
  });

  test('keeps the lists, rows and locale that a change leaves alone', async ({ rig }) => {
    await rig.add('milk');
    rig.ports.locale = () => ({ ...US });
    const before = rig.engine.state;
    await set(rig, { widgetOpacity: 50 });
    await rig.engine.refresh();
    for (const part of ['lists', 'rows', 'locale']) {
      expect(rig.engine.state[part]).toBe(before[part]);
    }
  });

  test('is told the counts, the recap and the repeats of all lists, afresh after a change', async ({
    rig,
  }) => {
    const { read } = rig.engine;
    const { activeListId } = rig.engine.state.settings;
    const dishes = await rig.add('Dishes', { repeat: DAILY });
    await rig.do({ type: 'addList', title: 'Shopping' });
    const told = ({ state } = rig.engine) => [
      read.overview(state).counts.get(activeListId).open,
      read.recap(state).total,
      read.repeats(state).map(({ dueDate }) => dueDate),
    ];
    expect(told()).toEqual([1, 0, ['2027-01-06']]);
    await rig.setDone(dishes);
    expect(told()).toEqual([0, 1, ['2027-01-07']]);
    expect(read.recap(rig.engine.state)).toBe(read.recap(rig.engine.state));
  });

  test('offers Undo only while its task is untouched', async ({ rig }) => {
    const taskId = await rig.add('milk');
    const { undo } = await rig.setDone(taskId);
    expect(rig.engine.read.canUndo(undo)).toBe(true);
    await rig.do({ type: 'editTask', taskId, edit: { title: 'oat milk' } });
    expect(rig.engine.read.canUndo(undo)).toBe(false);
  });
});
