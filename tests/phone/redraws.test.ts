import { setTimeout as sleep } from 'node:timers/promises';
import { describe, expect, test } from 'vitest';
import { at, DAILY } from '../support/home';
import { onboarded, storedEvents } from './phone-test';

describe('on Android', () => {
  test('quick ticks never bring back an older picture, though drawing is slow', async () => {
    const phone = await onboarded('android');
    for (const title of ['a', 'b', 'c']) await phone.add(title);
    const [a, b] = phone.widget().boxes;
    const seen = [];
    phone.drawMs = 200;
    phone.onDraw = () =>
      seen.push(
        phone
          .widgetRows()
          .filter((row) => row.startsWith('✓'))
          .join(''),
      );
    const first = phone.touch(a)();
    await sleep(100);
    phone.now += 100;
    await Promise.all([first, phone.touch(b)()]);
    await phone.drawing;
    expect(seen).toEqual(['✓a', '✓a✓b']);
  });

  test('two taps that both arrive during a cold start both count', async () => {
    const phone = await onboarded('android');
    for (const title of ['a', 'b', 'c']) await phone.add(title);
    const [a, b] = phone.widget().boxes;
    phone.kill();
    await Promise.all([phone.touch(a)(), phone.touch(b)()]);
    expect([phone.widgetRows(), storedEvents(phone).length]).toEqual([['c', '✓a', '✓b'], 2]);
  });

  test('midnight redraws a list that has not changed, in a runtime that stayed alive', async () => {
    const phone = await onboarded('android');
    await phone.add('Call', { dueDate: '2027-01-07' });
    await phone.goTo('2027-01-07 00:00');
    expect(phone.widget().boxes[0].label).toContain('Today');
  });
});

test('on Android, leaving the app turns red what fell due while it was open', async () => {
  const phone = await onboarded('android');
  await phone.add('Call', { dueDate: '2027-01-06', dueTime: '09:05' });
  await phone.goTo('2027-01-06 09:10');
  phone.runtime.become('background');
  await expect.poll(() => phone.widget().boxes[0].label).toContain('overdue');
});

test("on iOS, coming and going spends none of the widget's reloads", async () => {
  const phone = await onboarded('ios');
  await phone.add('milk');
  const engine = await phone.open();
  const { reloadsAsked } = phone.extension;
  for (const state of ['inactive', 'background', 'active', 'inactive', 'active']) {
    phone.now += 60_000;
    phone.runtime.become(state);
    await sleep(10);
    await engine.settled();
  }
  expect(phone.extension.reloadsAsked).toBe(reloadsAsked);
  await phone.add('eggs');
  expect(phone.extension.reloadsAsked).toBeGreaterThan(reloadsAsked);
});

describe("iOS's timeline", () => {
  async function withDueTimes(...times) {
    const phone = await onboarded('ios');
    for (const dueTime of times) await phone.add(`At ${dueTime}`, { repeat: DAILY, dueTime });
    phone.kill();
    return phone;
  }

  test('has six entries, which last a day however many tasks have a time', async () => {
    const phone = await withDueTimes('10:00', '11:00', '12:00', '13:00', '14:00', '15:00');
    const { entries } = phone.extension;
    expect(entries).toHaveLength(6);
    expect(entries.at(-1)).toBe(at('2027-01-07 00:00'));
  });

  test('turns a task red as it falls due, on every day that the app stays closed', async () => {
    const phone = await withDueTimes('18:00');
    const isOverdueAt = async (time) => {
      await phone.goTo(time);
      return phone.widget().boxes[0].label.includes('overdue');
    };
    for (const day of ['2027-01-06', '2027-01-09', '2027-03-14']) {
      expect([await isOverdueAt(`${day} 17:59`), await isOverdueAt(`${day} 18:01`)]).toEqual([
        false,
        true,
      ]);
    }
  });

  test('is drawn from one parse of the snapshot', async () => {
    const phone = await withDueTimes('18:00');
    const { extension } = phone;
    extension.restart();
    const { JSON: json } = extension.context;
    const { parse } = json;
    const parsed = [];
    json.parse = (text) => (parsed.push(text), parse(text));
    for (const timestamp of extension.entries) extension.render({ timestamp });
    expect(parsed.filter((text) => text === extension.props().snapshot)).toHaveLength(1);
  });
});
