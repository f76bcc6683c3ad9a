import { setTimeout as sleep } from 'node:timers/promises';
import { describe, expect, test } from 'vitest';
import { readTable } from '../support/database-file';
import { newTask } from '../support/home';
import { BOTH, launch, onboarded, sees, tap } from './phone-test';

const stored = (phone) => readTable(phone.databaseFile, 'tasks').length;

/** The list, with a finger on its first row. */
async function fingerOnMilk(os) {
  const phone = await onboarded(os);
  const milk = await phone.add('milk', { assignee: 'A' });
  await phone.add('eggs', { assignee: 'A' });
  const screen = await launch(phone, 'milk');
  // The gesture reaches the UI thread a moment after its row is drawn.
  await sleep(100);
  const { gestures } = phone.runtime;
  return { phone, screen, milk, gestures, finger: gestures.touch('milk, Sam') };
}

describe.each(BOTH)('a swipe on %s', (os) => {
  test.each([-200, 200])('of %i moves the row without React, and deletes it', async (distance) => {
    const { phone, screen, finger } = await fingerOnMilk(os);
    finger.moveTo(distance / 10);
    await expect.poll(finger.isUncovered).toBe(true);
    const { roots } = screen;
    finger.moveTo(distance);
    expect(finger.offset()).toBe(distance);
    await sleep(50);
    expect(screen.roots).toBe(roots);

    finger.lift();
    await expect.poll(() => stored(phone)).toBe(1);
    expect(screen.texts()).not.toContain('milk');
    await tap(screen, 'Undo');
    await expect.poll(screen.texts).toContain('milk');
    await expect.poll(phone.runtime.gestures.touch('milk, Sam').offset).toBe(0);
  });

  test.each([
    ['is short', 60, 'lift'],
    ['the system takes away', 200, 'cancel'],
  ])('that %s springs back', async (_, distance, ending) => {
    const { phone, finger } = await fingerOnMilk(os);
    finger.moveTo(distance);
    await expect.poll(finger.isUncovered).toBe(true);
    finger[ending]();
    expect(finger.offset()).toBeGreaterThan(0);
    await expect.poll(finger.isUncovered).toBe(false);
    expect([finger.offset(), stored(phone)]).toEqual([0, 2]);
  });

  test('that catches a row on its way back keeps the bins in view', async () => {
    const { gestures, finger } = await fingerOnMilk(os);
    finger.moveTo(60);
    finger.lift();
    gestures.touch('milk, Sam').moveTo(70);
    await sleep(300);
    expect([finger.offset(), finger.isUncovered()]).toEqual([70, true]);
  });

  test('deletes nothing if the list has given its row to another task meanwhile', async () => {
    const { phone, screen, milk, finger } = await fingerOnMilk(os);
    finger.moveTo(200);
    await expect.poll(finger.isUncovered).toBe(true);
    const { dispatch, state } = await phone.runtime.engine();
    dispatch({ type: 'deleteTasks', taskIds: [milk] });
    dispatch({ type: 'addTasks', listId: state.settings.activeListId, tasks: [newTask('rice')] });
    await sees(screen, 'rice');
    finger.lift();
    await expect.poll(finger.isUncovered).toBe(false);
    await phone.open();
    expect(stored(phone)).toBe(2);
  });

  test('lets the rows below glide up, and only for that change', async () => {
    const { gestures, finger } = await fingerOnMilk(os);
    expect(gestures.gliding.size).toBe(0);
    finger.moveTo(200);
    finger.lift();
    const glides = () => gestures.glides('eggs, Sam');
    await expect.poll(glides, { interval: 1 }).toBe(true);
    await expect.poll(glides).toBe(false);
  });
});

test('a widget tap loads no gestures and starts no UI thread', async () => {
  const phone = await onboarded('android');
  await phone.add('milk');
  phone.kill();
  await phone.tapWidget('milk');
  expect(phone.widgetRows()).toEqual(['✓milk']);
  expect(['RNGestureHandler', 'Reanimated', '__workletHash'].filter(phone.runtime.hasRun)).toEqual(
    [],
  );
});
