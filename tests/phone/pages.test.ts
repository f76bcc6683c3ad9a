import { describe, expect, test } from 'vitest';
import { BOTH, callsTo, launch, onboarded } from './phone-test';

/** The fake finger takes a second for each half of a tap, so its clock is wound back. */
function tapAgain(screen, name) {
  screen.time -= 1800;
  screen.tap(name);
}

describe.each(BOTH)('the pages on %s', (os) => {
  test('a double tap shares once, though the first share has already returned', async () => {
    const phone = await onboarded(os);
    await phone.dispatch({ type: 'setDone', taskIds: [await phone.add('milk')], done: true });
    phone.launchUrl = 'choresfortwo:///recap';
    const screen = await launch(phone, 'chore done');
    const isBusy = () => screen.control('Share picture').props.accessibilityState.busy;

    screen.tap('Share text');
    await expect.poll(() => callsTo(phone, 'shareText')).toHaveLength(1);
    await new Promise(setImmediate);
    tapAgain(screen, 'Share text');
    screen.tap('Share picture');
    await expect.poll(() => callsTo(phone, 'shareFile')).toHaveLength(1);
    await expect.poll(isBusy).toBe(false);
    tapAgain(screen, 'Share picture');
    await new Promise((resolve) => setTimeout(resolve, 100));
    expect(callsTo(phone, 'shareText')).toHaveLength(1);
    expect(callsTo(phone, 'capture')).toHaveLength(1);
  });

  test('a toggle is the system’s switch, worked by its line or by its thumb', async () => {
    const phone = await onboarded(os);
    phone.launchUrl = 'choresfortwo:///settings';
    const screen = await launch(phone, 'Hide completed');
    const line = () => screen.control('Hide completed');
    const native = () => screen.all([line()]).find(({ type }) => /Switch$/.test(type));

    screen.tap('Hide completed');
    await expect.poll(() => native().props[os === 'ios' ? 'value' : 'on']).toBe(true);
    screen.send(native(), 'topChange', { value: false });
    await expect.poll(() => line().props.accessibilityState.checked).toBe(false);
    expect((await phone.open()).state.settings.hideCompleted).toBe(false);
  });

  test('chips that overflow get a gradient that the native view can draw', async () => {
    const phone = await onboarded(os);
    const screen = await launch(phone, 'Chores');
    const [scroller] = screen.ofType(/ScrollView$/);
    const fade = () => screen.all().find(({ props }) => props.testID === 'fade-left');
    screen.send(scroller, 'topScroll', { contentOffset: { x: 50, y: 0 } });
    await expect
      .poll(() => fade()?.props.experimental_backgroundImage)
      .toMatchObject([{ type: 'linear-gradient', colorStops: { length: 2 } }]);
  });
});
