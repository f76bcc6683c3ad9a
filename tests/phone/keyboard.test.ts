import { describe, expect, test } from 'vitest';
import { BOTH, KEYBOARD, launch, moveKeyboard, onboarded } from './phone-test';

const HOME_BAR = 34;

const ENTRY = 'Add a task';

/** The list, with the entry field focused and the keyboard up. */
async function typing(os) {
  const phone = await onboarded(os);
  await phone.add('milk');
  const screen = await launch(phone, 'milk');
  screen.send(screen.control(ENTRY), 'topFocus');
  moveKeyboard(phone, 'Show');
  const told = () => screen.commands.filter(([name]) => name === ENTRY).map(([, what]) => what);
  return { phone, screen, told };
}

const listOf = (screen) =>
  screen.ofType(/^RCTScrollView$/).find((view) => screen.textOf(view).includes('milk'));

describe.each(BOTH)('the keyboard on %s', (os) => {
  test('gets exactly its own room, with no gap for the home bar above it', async () => {
    const phone = await onboarded(os);
    const screen = await launch(phone, 'No tasks yet');
    const roomMade = () => Math.max(...screen.all().map(({ props }) => props.paddingBottom || 0));
    moveKeyboard(phone, 'Show');
    await expect.poll(() => roomMade() + HOME_BAR).toBe(KEYBOARD.height);
  });

  test('goes away when the list is dragged', async () => {
    const { screen, told } = await typing(os);
    screen.send(listOf(screen), 'topScrollBeginDrag', { contentOffset: { x: 0, y: 0 } });
    await expect.poll(told).toEqual(['blur']);
  });

  test('stays for Enter on a task, and goes away for Enter on nothing', async () => {
    const { screen, told } = await typing(os);
    screen.type(ENTRY, 'eggs');
    await expect.poll(() => screen.control(ENTRY).props.text).toBe('eggs');
    screen.submit(ENTRY);
    await expect.poll(() => screen.control(ENTRY).props.text).toBe('');
    expect(told()).not.toContain('blur');
    screen.submit(ENTRY);
    await expect.poll(told).toContain('blur');
  });

  test('comes back for the widget’s "+", though the field never lost its focus', async () => {
    const { phone, told } = await typing(os);
    moveKeyboard(phone, 'Hide');
    phone.runtime.emit('url', { url: phone.widget().links[0] });
    await expect.poll(told).toEqual(['blur', 'focus']);
  });
});

test('on Android the list clips no views, which crashes as rows change places', async () => {
  const { screen } = await typing('android');
  expect(screen.all([listOf(screen)]).filter(({ props }) => props.removeClippedSubviews)).toEqual(
    [],
  );
});
