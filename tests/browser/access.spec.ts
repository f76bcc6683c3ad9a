import axe from 'axe-core';
import { expect, test } from './fixtures';
import { tour } from './tour';

const CONTROLS =
  'button, input, textarea, [role=checkbox], [role=radio], [role=switch], [role^=menuitem]';

async function faultsOn(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run());
  const small = await page.locator(CONTROLS).evaluateAll((controls) =>
    controls
      .filter((control) => control.checkVisibility())
      .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < 44)
      .map((control) => `under 44 dp: ${control.ariaLabel ?? control.textContent}`),
  );
  return [
    ...violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.replace(/class="[^"]*"/g, '').slice(0, 150)}`),
    ),
    ...small,
  ];
}

for (const [colorScheme, width] of [
  ['light', 390],
  ['dark', 320],
]) {
  test(`no screen has an axe violation or a small target: ${colorScheme}, ${width} wide`, async ({
    fresh: app,
    page,
  }) => {
    test.slow();
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height: 700 });
    const faults = [];
    await tour(
      app,
      async (name) => faults.push(...(await faultsOn(page)).map((fault) => `${name}: ${fault}`)),
      { long: true },
    );
    expect(faults).toEqual([]);
  });
}

test('the whole flow works by keyboard alone', async ({ fresh: app, page }) => {
  const { keyboard } = page;
  const press = async (control, key = 'Enter') => {
    await control.waitFor();
    for (
      let tabs = 0;
      !(await control.evaluate((node) => node === document.activeElement));
      tabs++
    ) {
      expect(tabs).toBeLessThan(60);
      await keyboard.press('Tab');
    }
    await keyboard.press(key);
  };
  await page.goto('/');
  await press(page.getByRole('textbox', { name: 'You' }), 'S');
  await keyboard.type('am\nKai\n');
  await press(app.entry, 'B');
  await keyboard.type('ins\nmilk\n');
  await press(app.button('Bins'));
  await press(page.getByRole('radio', { name: 'Kai' }), 'Space');
  await press(page.getByRole('radio', { name: 'Today' }), 'Space');
  await press(app.toggle('Time'), 'Space');
  await press(app.button('Save'));
  await press(app.box('Bins'), 'Space');
  await app.expectRows(['milk', '✓Bins']);
  await expect(app.box('Bins')).toHaveAccessibleName('Bins, Kai, Today 10:00');
  await press(app.button('milk'));
  await press(app.button('Delete'));
  await press(app.button('Undo'));
  await press(app.button('More options'));
  await press(page.getByRole('menuitem', { name: 'Recap' }));
  await expect(page.getByTestId('recap-card')).toContainText('Bins');
});

test('at 200% text on a narrow screen, the toggles and Save are whole and the widget has no half rows', async ({
  fresh: app,
  page,
  context,
}) => {
  await (
    await context.newCDPSession(page)
  ).send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  await page.setViewportSize({ width: 320, height: 640 });
  await app.onboard();
  await app.add('Take out the bins', 'b', 'c', 'd', 'e', 'f', 'g', 'h');
  await page.reload();
  await expect(app.rows.first().getByText('Take out the bins')).toHaveCSS('font-size', '34px');
  await app.edit('Take out the bins', 'Weekly', 'Monday', 'Sunday', async () => {
    for (const toggle of await page
      .getByRole('group', { name: 'Weekdays' })
      .getByRole('checkbox')
      .all()) {
      await toggle.scrollIntoViewIfNeeded();
      await expect(toggle).toBeInViewport({ ratio: 0.98 });
    }
    await expect(app.button('Save')).toBeInViewport({ ratio: 1 });
  });
  await app.menu('Settings');
  await app.choose('Large');
  await app.saved();
  await page.goto('/widget');
  await expect(page.getByText(/^\+\d more$/)).toBeInViewport({ ratio: 1 });
});

for (const reducedMotion of ['no-preference', 'reduce']) {
  test(`rows glide after a tick, unless motion is reduced: ${reducedMotion}`, async ({
    app,
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await app.add('a', 'b');
    await page.evaluate(() => {
      window.glides = 0;
      Element.prototype.animate = () => window.glides++;
    });
    await app.box('a').click();
    await page.evaluate(() => new Promise(requestAnimationFrame));
    expect(await page.evaluate(() => window.glides)).toBe(reducedMotion === 'reduce' ? 0 : 2);
  });
}
