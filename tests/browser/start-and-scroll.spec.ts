import { generatedHome } from '../support/generated';
import { Home } from '../support/home';
import { expect, test } from './fixtures';

const longList = () => generatedHome({ tasks: 200, seed: 1, now: +new Date(2027, 0, 6, 9) });

test('SQLite’s worker starts before the screens’ script has arrived', async ({ page }) => {
  await page.route('**/screens-*.js', () => {});
  await page.goto('/', { waitUntil: 'commit' });
  await expect
    .poll(() => page.workers().map((worker) => worker.url()))
    .toContainEqual(expect.stringContaining('/worker-'));
});

test('another list starts at its top, however far the last was scrolled', async ({
  fresh: app,
  page,
}) => {
  const home = longList();
  await app.load(home.household);
  await app.add('At the end');
  await expect(app.row('At the end')).toBeInViewport();
  await page.getByRole('button', { name: /^Shopping/ }).click();
  home.set({ activeListId: [...home.household.lists.keys()].at(-1) });
  await expect(app.row(home.titles()[0])).toBeInViewport();
});

/** Counts the frames in which the rows leave a part of the list's window bare. */
const watchForGaps = (page) =>
  page.evaluate(() => {
    window.gaps = 0;
    const look = () => {
      const { left, top, bottom } = document.querySelector('.long-list').getBoundingClientRect();
      const isDrawn = (y) => document.elementFromPoint(left + 100, y)?.closest('[data-index]');
      if (![top + 20, (top + bottom) / 2, bottom - 20].every(isDrawn)) window.gaps++;
      requestAnimationFrame(look);
    };
    look();
  });

const topOf = async (locator) => Math.round((await locator.boundingBox()).y);
const scroller = (page) => page.locator('.long-list');

test('the jumps to a new row, and after a choice has moved it, paint no gap', async ({
  fresh: app,
  page,
}) => {
  await app.load(longList().household);
  await expect(app.rows.first()).toBeVisible();
  await watchForGaps(page);
  await app.add('At the end');
  const choose = (name) => page.getByTestId('quick-choices').getByRole('button', { name }).click();
  for (const step of [() => {}, () => choose('Tomorrow'), () => choose('Yearly')]) {
    await step();
    await expect(app.row('At the end')).toBeInViewport({ ratio: 0.95 });
  }
  expect(await page.evaluate(() => window.gaps)).toBe(0);
});

test('typing moves nothing in a long list', async ({ fresh: app, page }) => {
  await app.load(longList().household);
  await page.waitForTimeout(300);
  const [top, drawn] = [await topOf(app.rows.nth(3)), await app.rows.count()];
  await app.entry.pressSequentially('milk');
  // The rows among which it will land are drawn meanwhile.
  await expect.poll(() => app.rows.count()).toBeGreaterThan(drawn);
  expect(await topOf(app.rows.nth(3))).toBe(top);
});

test('rows of unknown height come in from above without a jolt', async ({ fresh: app, page }) => {
  const home = new Home();
  for (let count = 0; count < 100; count++) home.add(`${count} ${'long '.repeat(count % 20)}`);
  await app.load(home.household);
  await scroller(page).evaluate((list) => (list.scrollTop = 4000));
  for (let step = 0; step < 8; step++) {
    await page.waitForTimeout(250);
    const row = await app.rows.nth(6).elementHandle();
    const top = await topOf(row);
    await scroller(page).evaluate((list) => (list.scrollTop -= 100));
    await page.waitForTimeout(250);
    expect(await topOf(row)).toBe(top + 100);
  }
});

test('a long list is where it was left after a visit to the editor', async ({
  fresh: app,
  page,
}) => {
  await app.load(longList().household);
  await scroller(page).evaluate((list) => (list.scrollTop = 3000));
  await page.waitForTimeout(300);
  const title = await app.rows.nth(8).getByRole('checkbox').getAttribute('aria-label');
  const row = app.rows.filter({ has: page.getByRole('checkbox', { name: title, exact: true }) });
  const top = await topOf(row);
  await row.getByRole('button').first().click();
  await app.back();
  await expect.poll(() => topOf(row)).toBe(top);
});

test('Tab goes on through rows that were not yet drawn', async ({ fresh: app, page }) => {
  await app.load(longList().household);
  await app.rows.first().getByRole('checkbox').focus();
  const place = () =>
    page.evaluate(() => +document.activeElement.closest('[data-index]').dataset.index);
  for (let last = await place(); last < 30;) {
    await page.keyboard.press('Tab', { delay: 20 });
    const next = await place();
    expect([last, last + 1]).toContain(next);
    last = next;
  }
});

test('the installed scripts are kept under their own addresses, so that they stay compiled', async ({
  app,
}) => {
  await app.page.waitForFunction(() => navigator.serviceWorker.controller);
  const areKept = await app.page.evaluate(() =>
    Promise.all(
      [...document.scripts].flatMap(({ src }) => (src ? caches.match(src).then(Boolean) : [])),
    ),
  );
  expect(areKept).toEqual([true, true]);
});
