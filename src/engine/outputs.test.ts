import { afterEach, describe, expect, vi } from 'vitest';
import { addJournal } from '../../tests/support/database-file';
import { at, DAILY, US } from '../../tests/support/home';
import { test } from '../../tests/support/rig-test';

const CALL = { dueDate: '2027-01-07', dueTime: '15:00', reminderOffsetMin: 0 };
const bodies = (rig) => [...rig.held.values()].map(({ body }) => body);
const refuse = () => Promise.reject(new Error('refused'));

afterEach(() => void vi.useRealTimers());

describe('the reminders', () => {
  test('are set when the app opens, and again at a foreground, if the system lost them', async ({
    rig,
  }) => {
    await rig.add('Call', CALL);
    for (const wake of [() => rig.restart(), () => rig.engine.refresh()]) {
      rig.held.clear();
      await wake();
      expect(rig.held.size).toBe(1);
    }
  });

  test.for([
    ['is deleted', (taskId) => ({ type: 'deleteTasks', taskIds: [taskId] })],
    ['is ticked', (taskId) => ({ type: 'setDone', taskIds: [taskId], done: true })],
    ['has none', (taskId) => ({ type: 'editTask', taskId, edit: { reminderOffsetMin: null } })],
  ])('of a task go once it %s', async ([, command], { rig }) => {
    await rig.do(command(await rig.add('Call', CALL)));
    expect(rig.held.size).toBe(0);
  });

  test('take a list’s new title, and the phone’s new way of writing times', async ({ rig }) => {
    await rig.add('Call', CALL);
    const listId = rig.engine.state.settings.activeListId;
    await rig.do({ type: 'renameList', listId, title: 'House' });
    expect(bodies(rig)).toEqual(['House · Today 15:00']);
    const locale = { ...US, hour24: false };
    rig.ports.locale = () => locale;
    await rig.engine.refresh();
    expect([bodies(rig), rig.engine.state.locale]).toEqual([['House · Today 3:00 PM'], locale]);
  });

  test('are left alone by what cannot change them', async ({ rig }) => {
    await rig.add('Call', CALL);
    const held = vi.spyOn(rig.ports.reminders, 'held');
    const milk = await rig.add('milk');
    await rig.setDone(milk);
    await rig.do({ type: 'deleteTasks', taskIds: [milk] });
    await rig.do({ type: 'editSettings', edit: { hideCompleted: true } });
    expect(held).not.toHaveBeenCalled();
  });

  test.for([
    ['a new day', '2027-01-06 23:59', '2027-01-07 00:00'],
    ['a change of the clocks', '2027-03-14 01:59', '2027-03-14 03:00'],
  ])('are planned again at %s under an open screen', async ([, before, after], { rig }) => {
    rig.now = at(before);
    await rig.add('Call', { ...CALL, dueDate: '2027-06-01' });
    rig.held.clear();
    rig.now = at(after);
    rig.engine.moveClock();
    await rig.engine.settled();
    expect(rig.held.size).toBe(1);
  });

  test('are still set where an old one cannot be cancelled, which is reported', async ({ rig }) => {
    const taskId = await rig.add('Call', CALL);
    rig.ports.reminders.cancel = refuse;
    await rig.do({ type: 'editTask', taskId, edit: { dueDate: '2027-01-08' } });
    expect([rig.held.size, rig.engine.state.reminderFailure]).toEqual([2, 'refused']);
  });
});

describe('with no further change, the app tries again', () => {
  /** Has one call to a port fail, and lets the first retry's time pass. */
  async function failingOnce(rig, port, name, work) {
    vi.useFakeTimers();
    vi.spyOn(port, name).mockImplementationOnce(refuse);
    await work();
    await vi.advanceTimersByTimeAsync(500);
    await rig.engine.settled();
  }

  test('to save', async ({ rig }) => {
    await failingOnce(rig, rig.connection, 'query', () => rig.add('milk'));
    expect([rig.stored('tasks').length, rig.engine.state.saveFailure]).toEqual([1, null]);
  });

  test('to read the widget’s taps', async ({ rig }) => {
    rig.queueTap(await rig.add('milk'), true);
    await failingOnce(rig, rig.ports.widget, 'readQueue', () => rig.engine.refresh());
    expect(rig.stored('events')).toHaveLength(1);
  });

  test('to draw the widget', async ({ rig }) => {
    await failingOnce(rig, rig.ports.widget, 'publish', () => rig.add('milk'));
    expect(rig.widget().titles).toEqual(['milk']);
  });

  test('to set a reminder', async ({ rig }) => {
    await failingOnce(rig, rig.ports.reminders, 'schedule', () => rig.add('Call', CALL));
    expect(rig.held.size).toBe(1);
  });

  test('never, once all is well', async ({ rig }) => {
    vi.useFakeTimers();
    await rig.add('Call', CALL);
    await rig.add('milk');
    expect(vi.getTimerCount()).toBe(0);
  });
});

describe('the widget', () => {
  test('has a change at once when a browser, whose journal holds it, is left', async ({ rig }) => {
    addJournal(rig);
    const id = await (await rig.restart()).add('Dishes', { repeat: DAILY });
    rig.engine.dispatch({ type: 'setDone', taskIds: [id], done: true });
    void rig.engine.leave();
    expect(rig.widget().titles).toEqual(['✓Dishes']);
  });

  test('has a change that only a browser’s journal holds', async ({ rig }) => {
    addJournal(rig);
    await rig.restart();
    rig.failStatement(1);
    await rig.add('milk');
    expect(rig.engine.state.saveFailure).not.toBeNull();
    expect(rig.widget().titles).toEqual(['milk']);
  });

  test('never shows a change that a phone has not saved', async ({ rig }) => {
    rig.failStatement(1);
    await rig.add('milk');
    void rig.engine.leave();
    expect(rig.widget().titles).toEqual([]);
  });

  test('has each tap of a queue applied, from its first', async ({ rig }) => {
    for (const id of await rig.addAll(['milk', 'eggs', 'rice'])) rig.queueTap(id, true);
    await rig.engine.refresh();
    expect(rig.engine.state.rows.filter(({ tick }) => tick)).toHaveLength(3);
  });
});
