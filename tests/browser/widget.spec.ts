import { Home, weekly } from '../support/home';
import { expect, openWidget, test } from './fixtures';

test('a double tap does not tick the row that moved under the finger', async ({ app, context }) => {
  await app.add('a', 'b');
  const { widget, expectRows } = await openWidget(context);
  await widget.getByRole('checkbox', { name: 'a' }).dblclick({ delay: 60 });
  await expectRows(['b', '✓a']);
  await app.expectRows(['b', '✓a']);
});

test('a double tap does not untick a row that stays put, or undo two ticks', async ({
  app,
  context,
}) => {
  await app.add('a', 'b', 'c');
  const { widget, tap, expectRows } = await openWidget(context);
  await widget.getByRole('checkbox', { name: 'c' }).dblclick({ delay: 60 });
  await expectRows(['a', 'b', '✓c']);

  await app.menu('Settings');
  await app.toggle('Hide completed').click();
  await expectRows(['a', 'b']);
  await tap('a');
  await widget.getByRole('button', { name: 'Undo: a' }).dblclick({ delay: 60 });
  await expect(widget.getByRole('button', { name: 'Undo: c' })).toBeVisible();
  await expectRows(['a', 'b']);
});

test('the circle of a repeat ticked on an earlier day opens the app, and changes nothing', async ({
  fresh: app,
  page,
}) => {
  const home = new Home('2027-01-04 09:00');
  const id = home.add('Hoover', { repeat: weekly([1]) });
  home.tick(id);
  await app.load(home.household);
  await page.goto('/widget');
  const opened = page.waitForRequest((request) => request.url().endsWith(`/?ask=${id}`));
  await page.getByRole('checkbox', { name: 'Hoover' }).click();
  await opened;
  await page.goto('/widget');
  await app.expectRows(['✓Hoover'], page.getByTestId('widget'));
});

test('the preview in Settings is as wide as the widget, and its ticks are its own', async ({
  app,
  page,
  context,
}) => {
  await app.add('milk', 'eggs');
  await app.menu('Settings');
  const preview = page.getByTestId('widget');
  await preview.getByRole('checkbox', { name: 'milk' }).click();
  await app.expectRows(['eggs', '✓milk'], preview);

  const { widget, expectRows } = await openWidget(context);
  await expectRows(['milk', 'eggs']);
  expect((await preview.boundingBox()).width).toBe((await widget.boundingBox()).width);
  await app.back();
  await app.expectRows(['milk', 'eggs']);
});

test('the title opens the app, and "+" opens it ready to type', async ({ app, page }) => {
  await app.saved();
  await page.goto('/widget');
  await app.button('Chores, 0 open').click();
  await expect(app.entry).toBeVisible();
  await page.goto('/widget');
  await app.button('New task').click();
  await expect(app.entry).toBeFocused();
});

test('Settings previews text size and opacity', async ({ app, page }) => {
  await app.add('milk');
  await app.menu('Settings');
  const widget = page.getByTestId('widget');
  await app.choose('Large');
  await expect(widget.getByText('milk')).toHaveCSS('font-size', '18px');
  await page.getByRole('slider').press('ArrowLeft');
  await expect(page.getByText('90%')).toBeVisible();
  await expect(widget).toHaveCSS('background-color', 'rgba(255, 255, 255, 0.9)');
});

test('on a wide window the live widget stands beside the app', async ({ app, page }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await app.add('milk');
  await page.getByTestId('widget').getByRole('checkbox').click();
  await app.expectRows(['✓milk']);
});

test('a malformed snapshot and queue give a prompt, and the app mends them', async ({
  app,
  page,
}) => {
  await app.add('milk');
  await app.saved();
  await page.goto('/widget');
  await page.evaluate(() =>
    ['snapshot', 'queue'].forEach((key) => localStorage.setItem(`chores.widget.${key}`, '{"ver')),
  );
  await page.reload();
  await expect(page.getByText('Open the app to get started.')).toBeVisible();
  await page.goto('/');
  await app.expectRows(['milk']);
  await page.goto('/widget');
  await app.expectRows(['milk'], page.getByTestId('widget'));
});
