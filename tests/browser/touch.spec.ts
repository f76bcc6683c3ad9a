import { expect, test } from './fixtures';

/** A finger, which a browser turns into pointer events, scrolling and clicks by itself. */
async function fingerOn(locator) {
  const devtools = await locator.page().context().newCDPSession(locator.page());
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  const point = (across) => ({ x: x + width / 2 + across, y: y + height / 2 });
  const send = (type, ...touchPoints) =>
    devtools.send('Input.dispatchTouchEvent', { type, touchPoints });
  await send('touchStart', point(0));
  return {
    slide: (across) => send('touchMove', point(across)),
    lift: () => send('touchEnd'),
    interrupt: () => send('touchCancel'),
  };
}

test.use({ hasTouch: true });

test('a held press offers the steps in place of the editor, and the next tap opens it', async ({
  app,
  page,
}) => {
  await app.add('milk');
  const title = app.row('milk').getByText('milk');
  const step = page.getByRole('menuitem', { name: 'Delete' });
  const holdFinger = async () => {
    const finger = await fingerOn(title);
    await page.waitForTimeout(700);
    await finger.lift();
  };
  for (const hold of [holdFinger, () => title.click({ delay: 700 })]) {
    await hold();
    await page.waitForTimeout(300);
    await expect(step).toBeVisible();
    await page.keyboard.press('Escape');
    await expect(step).toBeHidden();
  }
  await title.tap();
  await expect(page.getByRole('textbox', { name: 'Title' })).toBeVisible();
});

test('a slow swipe of a finger deletes, and opens nothing', async ({ app, page }) => {
  await app.add('milk', 'eggs');
  const finger = await fingerOn(app.row('milk').getByText('milk'));
  for (let across = 20; across <= 140; across += 20) {
    await finger.slide(across);
    await page.waitForTimeout(100);
  }
  await finger.lift();
  await app.expectRows(['eggs']);
  await expect(page.getByRole('menu')).toBeHidden();
});

test('a swipe that is short or interrupted puts the row back, and opens nothing', async ({
  app,
}) => {
  await app.add('milk', 'eggs');
  const title = app.row('milk').getByText('milk');
  const left = async () => Math.round((await title.boundingBox()).x);
  const atRest = await left();
  const finger = await fingerOn(title);
  for (const across of [20, 80, 140]) await finger.slide(across);
  await expect.poll(left).toBe(atRest + 140);
  await finger.interrupt();
  await expect.poll(left).toBe(atRest);

  await app.swipe('milk', 50);
  await expect.poll(left).toBe(atRest);
  await app.box('eggs').tap();
  await app.expectRows(['milk', '✓eggs']);
});

test('a key that is held ticks once', async ({ app, page }) => {
  await app.add('milk');
  await app.box('milk').focus();
  for (const [key, rows] of [
    ['Enter', ['✓milk']],
    ['Space', ['milk']],
  ]) {
    for (let count = 0; count < 4; count++) await page.keyboard.down(key);
    await page.keyboard.up(key);
    await app.expectRows(rows);
  }
});
