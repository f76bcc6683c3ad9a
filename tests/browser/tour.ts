import { weekdayName } from '../../src/core/date-labels';
import { SAMPLE_TIME, sampleHome } from '../support/sample';
import { at } from '../support/home';
import { paste } from './fixtures';

/** Walks through every screen and state of the app, and calls `visit` at each. */
export async function tour(app, visit, { long = false } = {}) {
  const { page, button, words, tag } = app;
  const { actions, editor, list } = words;
  const stop = async (name) => {
    await page.waitForTimeout(450);
    await visit(name);
  };
  await page.clock.setFixedTime(at(SAMPLE_TIME));

  await page.goto('/widget');
  await page.getByTestId('widget').waitFor();
  await stop('widget-before-onboarding');
  await page.goto('/');
  await button(words.onboarding.continue).waitFor();
  await stop('onboarding');
  await button(words.onboarding.continue).click();
  await stop('onboarding-refused');
  await app.onboard();
  await stop('list-empty');
  await button(words.suggestions.titles.laundry).click();
  await stop('list-suggesting');
  await app.add('Bins out');
  await page
    .getByTestId('quick-choices')
    .getByRole('button', { name: editor.kinds.weekly })
    .click();
  await stop('list-quick-choices');
  await app.menu(words.recap.heading);
  await stop('recap-empty');

  await app.uninstall();
  const home = sampleHome({ long });
  await app.load(home.household);
  await stop('list');
  await button(list.menu).click();
  await stop('list-menu');
  await page.keyboard.press('Escape');
  await button(list.sortedBy[home.household.settings.sortMode]).click();
  await stop('list-sort');
  await page.keyboard.press('Escape');
  await app.row('Dishes').getByText('Dishes').click({ delay: 700 });
  await page.getByRole('menu').waitFor();
  await stop('row-more');
  await page.keyboard.press('Escape');
  await app
    .row('Dishes')
    .getByRole('button', { name: list.assign('Dishes', '', '') })
    .click();
  await stop('row-assign');
  await page.keyboard.press('Escape');
  await app.entry.fill('x'.repeat(121));
  await app.entry.press('Enter');
  await stop('list-refused');
  await app.entry.fill('');
  await paste(app, '# Weekend\n☑ Dishes\n☐ Paint (J)\n☐ Take out bins');
  await button(words.review.confirm).waitFor();
  await stop('paste-review');
  await button(actions.cancel).click();

  await app.open('Dishes');
  await stop('editor');
  await app.choose(editor.kinds.weekly);
  await page.getByRole('checkbox', { name: weekdayName(1, 'weekday', { tag }) }).click();
  await app.toggle(editor.takeTurns).scrollIntoViewIfNeeded();
  await stop('editor-repeat');
  await app.choose(editor.pickDate);
  await page.getByLabel(editor.date, { exact: true }).fill('2027-01-18');
  await stop('editor-date');
  await app.back();
  await stop('editor-leaving');
  await button(actions.cancel).click();
  await button(actions.delete).click();
  await stop('list-undo');

  const bins = [...home.household.tasks.values()].find(({ title }) => title === 'Take out bins');
  await app.saved();
  await page.goto(`/?ask=${bins.id}`);
  await button(words.steps.labels.doneEarly).waitFor();
  await stop('list-asking');
  await button(actions.cancel).click();
  await app.menu(words.away.menu);
  await stop('away');
  await button(new RegExp(words.away.rest(9).replace('9', '\\d+'))).click();
  await stop('list-away');
  await button(words.away.comeBack).click();

  await button(words.lists.heading).click();
  await stop('lists');
  await button(words.lists.delete('Chores')).click();
  await stop('lists-delete');
  await page.goto('/recap');
  await button(words.recap.shareText).waitFor();
  await stop('recap');
  await page.goto('/settings');
  await page.getByTestId('widget').first().waitFor();
  await stop('settings');
  await page.getByRole('slider').fill('0');
  await app.toggle(words.ads.personalisedAds).scrollIntoViewIfNeeded();
  await stop('settings-end');
  await page.getByRole('slider').fill('100');
  await app.saved();
  await page.goto('/widget');
  await stop('widget');
  await page.goto('/privacy');
  await stop('privacy');
  await page.goto('/task?id=gone');
  await button(words.lost.home).waitFor();
  await stop('task-gone');
}
