import { describe, expect, test } from 'vitest';
import { BOTH, callsTo, launch, onboarded, sees, storedEvents } from './phone-test';

const FIELD = 'Add a task';

/** Changes the field as a phone does: cut at its `maxLength`, and reported only as the new text. */
function arrive(screen, text) {
  screen.type(FIELD, text.slice(0, screen.control(FIELD).props.maxLength));
}

describe.each(BOTH)('pasting on %s', (os) => {
  test('case 50: a week goes to the share sheet, and its answer ticks the list', async () => {
    const phone = await onboarded(os);
    for (const title of ['Tap', 'Car']) await phone.add(title, { assignee: 'B' });
    const screen = await launch(phone, 'Car');
    screen.tap('More options');
    await sees(screen, 'Send Kai’s tasks');
    screen.tap('Send Kai’s tasks');
    await expect.poll(() => callsTo(phone, 'shareText')).toHaveLength(1);

    const [[, { message }]] = callsTo(phone, 'shareText');
    arrive(screen, `${message.replace('☐ Car', '✅ Car')}\nthanks!`);
    await sees(screen, 'Tick for Kai');
    screen.tap('Confirm');
    await sees(screen, 'Ticked 1 for Kai');
    await expect.poll(() => storedEvents(phone)).toMatchObject([{ title: 'Car', assignee: 'B' }]);
  });

  test('case 46: a list pasted after a word leaves that word whole', async () => {
    const phone = await onboarded(os);
    const screen = await launch(phone, 'No tasks yet');
    arrive(screen, 'butter');
    await expect.poll(() => screen.control(FIELD).props.text).toBe('butter');
    arrive(screen, 'buttermilk\neggs');
    await sees(screen, 'Added 3 tasks');
    const { rows } = (await phone.open()).state;
    expect(rows.map(({ title }) => title)).toEqual(['butter', 'milk', 'eggs']);
  });

  test('a paste that the phone has cut short is refused, and the field is put back', async () => {
    const screen = await launch(await onboarded(os), 'No tasks yet');
    arrive(screen, `milk\n${'x'.repeat(1_000_000)}`);
    await sees(screen, 'the limit is 200,000 characters');
    await expect.poll(() => screen.commands).toContainEqual([FIELD, 'setTextAndSelection']);
    expect(screen.control(FIELD).props.text).toBe('');
  });
});
