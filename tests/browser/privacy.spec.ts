import { expect, test } from './fixtures';

const policy = (page) => page.getByRole('heading', { name: 'Privacy policy' });

test("a store's link shows the policy before onboarding, and Back leads into the app", async ({
  fresh: app,
  page,
}) => {
  await page.goto('/privacy');
  await expect(policy(page)).toBeVisible();
  await expect(page.getByText('Google AdMob')).toBeVisible();
  await app.back();
  await expect(page.getByText('Who shares the chores?')).toBeVisible();
});

test('Settings leads to the policy and back, also over a reload', async ({ app, page }) => {
  await app.menu('Settings');
  await app.button('Privacy policy').click();
  await expect(policy(page)).toBeVisible();
  await app.back();
  await app.button('Privacy policy').click();
  await app.saved();
  await page.reload();
  await expect(policy(page)).toBeVisible();
  await app.back();
  await expect(app.entry).toBeVisible();
});
