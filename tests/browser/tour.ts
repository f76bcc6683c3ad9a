import { SAMPLE_TIME, sampleHome } from '../support/sample';
import { at } from '../support/home';

/** Walks through every screen and state of the app, and calls `visit` at each. */
export async function tour(app, visit, { long = false } = {}) {
  const { page, button } = app;
  const stop = async (name) => {
    await page.waitForTimeout(450);
    await visit(name);
  };
  await page.clock.setFixedTime(at(SAMPLE_TIME));

  await page.goto('/widget');
  await page.getByTestId('widget').waitFor();
  await stop('widget-before-onboarding');
  await page.goto('/');
  await button('Continue').waitFor();
  await stop('onboarding');
  await button('Continue').click();
  await stop('onboarding-refused');
  await app.onboard();
  await stop('list-empty');
  await button('Laundry').click();
  await stop('list-suggesting');
  await app.add('Bins out');
  await page.getByTestId('quick-choices').getByRole('button', { name: 'Weekly' }).click();
  await stop('list-quick-choices');
  await app.menu('Recap');
  await stop('recap-empty');

  await app.uninstall();
  const home = sampleHome({ long });
  await app.load(home.household);
  await stop('list');
  await button('More options').click();
  await stop('list-menu');
  await page.keyboard.press('Escape');
  await page.getByRole('button', { name: 'Sort:' }).click();
  await stop('list-sort');
  await page.keyboard.press('Escape');
  for (const menu of ['More for', 'Assign']) {
    await app.row('Dishes').getByRole('button', { name: menu }).click();
    await stop(`row-${menu.split(' ')[0].toLowerCase()}`);
    await page.keyboard.press('Escape');
  }
  await app.entry.fill('x'.repeat(121));
  await app.entry.press('Enter');
  await stop('list-refused');
  await app.entry.fill('');

  await app.open('Dishes');
  await stop('editor');
  await app.choose('Weekly');
  await page.getByRole('checkbox', { name: 'Monday' }).click();
  await app.toggle('Take turns').scrollIntoViewIfNeeded();
  await stop('editor-repeat');
  await app.choose('Pick date');
  await page.getByLabel('Date', { exact: true }).fill('2027-01-18');
  await stop('editor-date');
  await app.back();
  await stop('editor-leaving');
  await button('Cancel').click();
  await button('Delete').click();
  await stop('list-undo');

  const bins = [...home.household.tasks.values()].find(({ title }) => title === 'Take out bins');
  await app.saved();
  await page.goto(`/?ask=${bins.id}`);
  await button('Done early').waitFor();
  await stop('list-asking');
  await button('Cancel').click();
  await app.menu('Away…');
  await stop('away');
  await page.getByRole('button', { name: /^Rest / }).click();
  await stop('list-away');
  await button('We’re back').click();

  await button('Lists').click();
  await stop('lists');
  await button('Delete Chores').click();
  await stop('lists-delete');
  await page.goto('/recap');
  await button('Share text').waitFor();
  await stop('recap');
  await page.goto('/settings');
  await page.getByTestId('widget').first().waitFor();
  await stop('settings');
  await page.getByRole('slider').fill('0');
  await app.toggle('Personalised ads').scrollIntoViewIfNeeded();
  await stop('settings-end');
  await page.getByRole('slider').fill('100');
  await app.saved();
  await page.goto('/widget');
  await stop('widget');
  await page.goto('/privacy');
  await stop('privacy');
  await page.goto('/task?id=gone');
  await button('Back to the list').waitFor();
  await stop('task-gone');
}
