import { expect, openWidget, test } from './fixtures';

test('a double tap does not tick the row that moved under the finger', async ({ app, context }) => {
  await app.add('a', 'b');
  const { widget, expectRows } = await openWidget(context);
  await widget.getByRole('checkbox', { name: 'a' }).dblclick({ delay: 60 });
  await expectRows(['b', '✓a']);
  await app.expectRows(['b', '✓a']);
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
