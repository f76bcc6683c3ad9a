import { liveFiveWeeks } from '../support/five-weeks';
import { at } from '../support/home';
import { household, SET_UP_DAY } from '../support/household';
import { expect, test } from './fixtures';

const QUEUE = 'chores.widget.queue';

test.use({ time: `${SET_UP_DAY} 07:00` });

test('the sample household lives for five weeks by the browser’s widget', async ({
  fresh: app,
  page,
}) => {
  test.setTimeout(600_000);
  await app.load(household().household);
  await page.goto('/widget');
  const widget = page.getByTestId('widget');

  const credits = await liveFiveWeeks({
    async goTo(time) {
      await page.clock.setSystemTime(at(time));
      await page.reload();
    },
    see: () =>
      widget.evaluate((root) => ({
        texts: [...root.querySelectorAll('[dir=auto]')].map((node) => node.textContent),
        open: [...root.querySelectorAll('[aria-checked=false]')].map((box) => box.ariaLabel),
      })),
    async tick(title) {
      const box = widget.getByRole('checkbox', { name: title, checked: false });
      await box.click({ force: true });
      await box.waitFor({ state: 'detached' });
    },
  });

  const queued = await page.evaluate((key) => JSON.parse(localStorage.getItem(key)).taps, QUEUE);
  expect([page.workers(), queued.length]).toEqual([[], credits.length]);
  await page.goto('/recap');
  const lastWeek = credits.filter((credit) => credit >= '2027-02-07');
  await expect(page.getByTestId('recap-card')).toContainText(String(lastWeek.length));
});
