import { describe, expect, test } from 'vitest';
import { BOTH, KEYBOARD, launch, moveKeyboard, onboarded } from './phone-test';

const HOME_BAR = 34;

describe.each(BOTH)('the keyboard on %s', (os) => {
  test('gets exactly its own room, with no gap for the home bar above it', async () => {
    const phone = await onboarded(os);
    const screen = await launch(phone, 'No tasks yet');
    const roomMade = () => Math.max(...screen.all().map(({ props }) => props.paddingBottom || 0));
    moveKeyboard(phone, 'Show');
    await expect.poll(() => roomMade() + HOME_BAR).toBe(KEYBOARD.height);
  });
});
