import { expect } from '@playwright/test';
import { wordsFor } from '../../src/core/words/catalogue';
import { journalText } from '../../src/engine/storage/journal';
import { encode, writesOf } from '../../src/engine/storage/rows';

const JOURNAL = 'chores.db.unsaved';
const ROWS_A_LOAD = 8000;

/** What a person does on the app's screens, by the names that they see. */
export function appOn(page, tag = 'en-GB') {
  const words = wordsFor({ tag });
  const button = (name) => page.getByRole('button', { name, exact: true });
  const rows = page.getByTestId('task-row');
  const row = (title) => rows.filter({ has: page.getByText(title, { exact: true }) });
  const entry = page.getByRole('textbox', { name: words.list.entry });
  const choose = (name, group) =>
    (group ? page.getByRole('radiogroup', { name: group }) : page)
      .getByRole('radio', { name, exact: true })
      .click();

  const app = {
    page,
    tag,
    words,
    button,
    rows,
    row,
    entry,
    choose,
    box: (title) => row(title).getByRole('checkbox'),
    toggle: (name) => page.getByRole('switch', { name }),
    open: (title) => row(title).getByText(title, { exact: true }).click(),
    save: () => button(words.actions.save).click(),
    back: () => button(words.actions.back).click(),
    saved: () =>
      page.waitForFunction(
        () => !Object.keys(localStorage).some((key) => key.endsWith('.unsaved')),
      ),

    async onboard(you = 'Sam', partner = 'Kai') {
      await page.goto('/');
      await page.getByRole('textbox', { name: words.people.you }).fill(you);
      await page.getByRole('textbox', { name: words.people.partner }).fill(partner);
      await button(words.onboarding.continue).click();
      await entry.waitFor();
    },

    async add(...titles) {
      for (const title of titles) {
        await entry.fill(title);
        await entry.press('Enter');
      }
    },

    async menu(item) {
      await button(words.list.menu).click();
      await page.getByRole('menuitem', { name: item }).click();
    },

    async edit(title, ...choices) {
      await app.open(title);
      for (const choice of choices) {
        if (choice === 'Take turns') await app.toggle(choice).click();
        else if (/^(Mon|Tues|Wednes|Thurs|Fri|Satur|Sun)day$/.test(choice)) {
          await page.getByRole('checkbox', { name: choice, exact: true }).click();
        } else if (typeof choice === 'function') await choice();
        else await choose(choice);
      }
      await app.save();
      await entry.waitFor();
    },

    async setTime(time) {
      if (!(await app.toggle('Time').isChecked())) await app.toggle('Time').click();
      await page.getByLabel('Due at').fill(time);
    },

    async swipe(title, distance = 200) {
      // Waits for the row to stop gliding.
      await row(title).hover();
      const { x, y, width, height } = await row(title).boundingBox();
      await page.mouse.move(x + width - 70, y + height / 2);
      await page.mouse.down();
      await page.mouse.move(x + width - 70 - distance, y + height / 2, { steps: 8 });
      await page.mouse.up();
    },

    /** The checkboxes' titles from the top, with ✓ before those that are ticked. */
    expectRows: (titles, within = rows) =>
      expect
        .poll(() =>
          within
            .getByRole('checkbox')
            .evaluateAll((boxes) =>
              boxes.map(
                (box) => (box.ariaChecked === 'true' ? '✓' : '') + box.ariaLabel.split(', ')[0],
              ),
            ),
        )
        .toEqual(titles),

    async uninstall() {
      await page.goto('/manifest.json');
      const devtools = await page.context().newCDPSession(page);
      const { origin } = new URL(page.url());
      await devtools.send('Storage.clearDataForOrigin', { origin, storageTypes: 'all' });
    },

    /** Starts from a ready-made household, which the app takes in as changes yet to be saved. */
    async load(household) {
      const unsaved = writesOf(household).map(encode);
      for (let from = 0; from < unsaved.length; from += ROWS_A_LOAD) {
        // The time serves as a counter that is ahead of any that the app has saved.
        const text = journalText(unsaved.slice(from, from + ROWS_A_LOAD), Date.now() * 1000);
        await page.goto('/manifest.json');
        await page.evaluate(([key, value]) => localStorage.setItem(key, value), [JOURNAL, text]);
        await page.goto('/');
        await entry.waitFor();
        await app.saved();
      }
    },
  };
  return app;
}
