import { generatedHome } from '../support/generated';
import { expect, test } from './fixtures';

const longList = () => generatedHome({ tasks: 200, seed: 1, now: +new Date(2027, 0, 6, 9) });

test('SQLite’s worker starts before the screens’ script has arrived', async ({ page }) => {
  await page.route('**/screens-*.js', () => {});
  const started = page.waitForEvent('worker');
  await page.goto('/', { waitUntil: 'commit' });
  expect((await started).url()).toContain('/worker-');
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

test('the jump to a new row paints no frame without rows', async ({ fresh: app, page }) => {
  await app.load(longList().household);
  await page.evaluate(() => {
    window.blankFrames = 0;
    const look = () => {
      const tops = [...document.querySelectorAll('[data-testid=task-row]')].map(
        (row) => row.getBoundingClientRect().top,
      );
      if (!tops.some((top) => top > 0 && top < innerHeight)) window.blankFrames++;
      requestAnimationFrame(look);
    };
    look();
  });
  await app.add('At the end');
  await expect(app.row('At the end')).toBeInViewport();
  expect(await page.evaluate(() => window.blankFrames)).toBe(0);
});
