import { describe, expect, test } from 'vitest';
import { onboarded, storedEvents } from './phone-test';

/** A closed app with these tasks, and a record of what its widget draws from then on. */
async function closedWith(titles, prepare = () => {}) {
  const phone = await onboarded('android');
  await prepare(phone);
  for (const title of titles) await phone.add(title);
  phone.kill();
  const seen = [];
  phone.onDraw = () => seen.push(phone.widgetRows().join(' ') || phone.widget().texts.at(-1));
  return { phone, seen };
}

describe('a tap on Android, with the app closed,', () => {
  test('is drawn once, before the database is opened', async () => {
    const { phone, seen } = await closedWith(['a', 'b']);
    phone.beforeSql = () => seen.includes('SQL') || seen.push('SQL');
    await phone.tapWidget('a');
    expect(seen).toEqual(['b ✓a', 'SQL']);
    expect(storedEvents(phone)).toHaveLength(1);
  });

  test('is drawn as it will stay, count and all, on a list longer than what is kept', async () => {
    const { phone, seen } = await closedWith(Array.from({ length: 40 }, (_, n) => `t${n}`));
    phone.androidWidgets[0].height = 800;
    await phone.tapWidget('t0');
    expect(seen).toHaveLength(1);
    expect(phone.widget().texts.join()).toContain('39');
  });

  test('is never drawn away by the tap before it', async () => {
    const { phone, seen } = await closedWith(['a', 'b', 'c']);
    const [a, b] = phone.widget().boxes;
    await Promise.all([phone.touch(a)(), phone.touch(b)()]);
    expect(seen).toEqual(['b c ✓a', 'c ✓a ✓b']);
    expect(storedEvents(phone)).toHaveLength(2);
  });

  test('is not drawn again when it comes a second time, after it was undone', async () => {
    const { phone, seen } = await closedWith(['a']);
    const deliver = phone.touch(phone.widget().boxes[0]);
    await deliver();
    await phone.tapWidget('a');
    phone.kill();
    seen.length = 0;
    await deliver();
    expect([seen, storedEvents(phone)]).toEqual([['a'], []]);
  });

  test.each([
    ['INSERT', 'Not saved. Open the app.'],
    ['PRAGMA', 'The list could not be read. Open the app.'],
  ])('does not stay drawn where %s fails', async (statement, message) => {
    const { phone, seen } = await closedWith(['a']);
    phone.beforeSql = (sql) => {
      if (sql.startsWith(statement)) throw new Error('database or disk is full');
    };
    await phone.tapWidget('a');
    expect(seen.at(-1)).toBe(message);
  });

  test('waits for the database where the latest snapshot could not be kept', async () => {
    const { phone, seen } = await closedWith(['b'], async (before) => {
      await before.add('a');
      before.isCacheFull = true;
    });
    await phone.tapWidget('a');
    expect(seen).toEqual(['b ✓a']);
  });
});
