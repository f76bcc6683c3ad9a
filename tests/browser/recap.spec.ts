import axe from 'axe-core';
import { PNG } from 'pngjs';
import { livedWeek, record, SHOP, WEEK_END } from '../support/lived-week';
import { clipboardAfter, expect, test } from './fixtures';

test.use({ time: WEEK_END });

async function openRecap(app, home = livedWeek()) {
  await app.load(home.household);
  await app.menu('Recap');
  const card = app.page.getByTestId('recap-card');
  await card.waitFor();
  return card;
}

/** A share sheet that notes what it is given. A slow one stays open until `closeSheet()`. */
const catchShares = (page, { isSlow = false } = {}) =>
  page.evaluate((waits) => {
    window.shares = [];
    navigator.canShare = () => true;
    navigator.share = async (data) => {
      window.shares.push(data);
      if (waits) await new Promise((resolve) => (window.closeSheet = resolve));
    };
  }, isSlow);

const shareCount = (page) => page.evaluate(() => window.shares.length);

async function sharedPicture(page) {
  await page.waitForFunction(() => window.shares.length > 0);
  const bytes = await page.evaluate(async () => [
    ...new Uint8Array(await window.shares.pop().files[0].arrayBuffer()),
  ]);
  return PNG.sync.read(Buffer.from(bytes));
}

test('titles show who did them, on the card and in the text', async ({ fresh: app }) => {
  const card = await openRecap(app);
  await app.button('Show all').click();
  const line = (name) => card.getByRole('listitem', { name, exact: true });
  await expect(line('Wash the car (Kai)')).toHaveText('Wash the carK');
  await expect(line('Plan meals (Both)')).toHaveText('Plan mealsSK');
  await expect(line('Wash up ×7 (Sam 4, Kai 3)')).toHaveText('Wash up ×74S3K');
  await expect(card.getByTestId('recap-row')).toHaveText([/Sam29$/, /Kai23$/, /Both8$/, /ed22$/]);

  const text = await clipboardAfter(app, () => app.button('Share text').click());
  expect(text.split('\n')).toEqual(
    expect.arrayContaining(['☑ Groceries: 22 items', '☑ Wash up ×7 (Sam 4, Kai 3)']),
  );
});

test('a shop takes one line, which opens', async ({ fresh: app, page }) => {
  const card = await openRecap(app);
  await expect(card).not.toContainText('Cheddar');
  await app.button('Groceries: 22 items').click();
  await expect(card).toContainText([...SHOP].reverse().join(''));
  await page.evaluate(axe.source);
  expect((await page.evaluate(() => window.axe.run())).violations).toEqual([]);
  await app.button('Groceries: 22 items').click();
  await expect(card).not.toContainText('Cheddar');
});

test('a long week ends in "+N more", and the rest joins the card', async ({ fresh: app }) => {
  const card = await openRecap(app);
  await expect(card.getByRole('listitem')).toHaveCount(12);
  await expect(card).toContainText('+7 more');
  await app.button('Show all').click();
  await expect(card.getByRole('listitem')).toHaveCount(19);
  await app.button('Show fewer').click();
  await expect(card.getByRole('listitem')).toHaveCount(12);
});

test('an eighth bar is explained for as long as it is there', async ({ fresh: app, page }) => {
  const card = await openRecap(app);
  await expect(card.getByRole('img')).toHaveCount(8);
  await expect(card).toContainText(/The first bar is Sun 10 Jan, from 17:2\d\./);
  await page.clock.fastForward('02:00:00');
  await expect(card.getByRole('img')).toHaveCount(7);
  await expect(card).not.toContainText('The first bar');
});

test('a long unbroken title wraps inside the card', async ({ fresh: app, page }) => {
  await page.setViewportSize({ width: 320, height: 700 });
  const home = livedWeek();
  record(home, 'W'.repeat(120), { assignee: 'both' });
  const line = (await openRecap(app, home)).getByRole('listitem').first();
  await expect(line).toContainText('WWW');
  expect(await line.evaluate((view) => view.scrollWidth - view.clientWidth)).toBe(0);
});

for (const colorScheme of ['light', 'dark']) {
  test(`the picture is the card, in any script: ${colorScheme}`, async ({ fresh: app, page }) => {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width: 390, height: 1400 });
    const home = livedWeek({ nameA: '👩‍🌾 Jo', nameB: 'נועה' });
    for (const title of ['לקנות 2 ביצים', 'お風呂を掃除する 🛁', '<b>A&B</b> #1 100%']) {
      record(home, title, { assignee: 'both' });
    }
    const card = await openRecap(app, home);
    await catchShares(page, { isSlow: true });
    await app.button('Share picture').click();
    const picture = await sharedPicture(page);
    const seen = PNG.sync.read(await card.screenshot());

    expect([picture.width, picture.height]).toEqual([seen.width, seen.height]);
    const differing = picture.data.filter((value, at) => Math.abs(value - seen.data[at]) > 80);
    // One missing title would be several times this.
    expect(differing.length).toBeLessThan(200);
  });
}

test('the picture is folded, whatever is open on screen', async ({ fresh: app, page }) => {
  const card = await openRecap(app);
  const { height } = await card.boundingBox();
  await app.button('Groceries: 22 items').click();
  await app.button('Show all').click();
  await catchShares(page);
  await app.button('Share picture').click();
  expect((await sharedPicture(page)).height).toBe(Math.round(height));
  await expect(card).toContainText('Cheddar');
});

test('a title with half an emoji does not stop the picture', async ({ fresh: app, page }) => {
  const home = livedWeek();
  record(home, 'Bath \ud83d \uffff');
  await expect(await openRecap(app, home)).toContainText('Bath');
  await catchShares(page);
  await app.button('Share picture').click();
  expect((await sharedPicture(page)).width).toBeGreaterThan(300);
});

test('Share picture shows that it is working, and waits its turn', async ({ fresh: app, page }) => {
  await openRecap(app);
  await catchShares(page, { isSlow: true });
  const button = app.button('Share picture');
  await button.click();
  await expect(button).toHaveAttribute('aria-busy', 'true');
  await expect(button.getByRole('progressbar', { includeHidden: true })).toBeVisible();
  await expect.poll(() => shareCount(page)).toBe(1);
  await button.click();
  await app.button('Share text').click();
  await page.evaluate(() => window.closeSheet());
  await expect(button).toHaveAttribute('aria-busy', 'false');
  expect(await shareCount(page)).toBe(1);
});

test('a picture that fails says why, and can be tried again', async ({ fresh: app, page }) => {
  await openRecap(app);
  await catchShares(page);
  await page.evaluate(() => {
    const { decode } = Image.prototype;
    Image.prototype.decode = () => {
      Image.prototype.decode = decode;
      return Promise.reject(new Error('Out of memory'));
    };
  });
  await app.button('Share picture').click();
  await expect(page.getByText('Out of memory')).toBeVisible();
  await app.button('Share picture').click();
  await expect.poll(() => shareCount(page)).toBe(1);
});

test('a double tap shares once, for every kind of share', async ({ fresh: app, page }) => {
  const home = livedWeek();
  home.add('Hang the mirror', { assignee: 'both' });
  await app.load(home.household);
  await catchShares(page);
  let shares = 0;
  const tapTwice = async (control) => {
    await control.dblclick({ delay: 150 });
    await page.waitForTimeout(500);
    await expect.poll(() => shareCount(page)).toBe(++shares);
  };
  for (const name of ['Share as text', 'Send Kai’s tasks']) {
    await app.button('More options').click();
    await tapTwice(page.getByRole('menuitem', { name }));
  }
  await app.menu('Recap');
  for (const name of ['Share text', 'Share picture']) await tapTwice(app.button(name));
});
