import axe from 'axe-core';
import { DAILY, weekly } from '../support/home';
import { Messenger } from '../support/pasting';
import { clipboardAfter, expect, paste, test } from './fixtures';

const lines = (page) => page.getByTestId('review-row');
const line = (page, text) => lines(page).filter({ hasText: text });

async function overrule(app, text, choice) {
  await line(app.page, text).getByRole('button').click();
  await app.choose(choice);
}

test('case 19: a clean list becomes tasks at once, with one Undo', async ({ app }) => {
  await paste(app, '- milk\r\n\r\n☐ eggs\n2. rice');
  await app.expectRows(['milk', 'eggs', 'rice']);
  await expect(app.entry).toHaveValue('');
  await app.button('Undo').click();
  await app.expectRows([]);
});

test('case 46: what is in the field stays a task of its own, unless it was selected', async ({
  app,
}) => {
  await app.entry.pressSequentially('butter');
  await paste(app, 'milk\neggs');
  await app.expectRows(['butter', 'milk', 'eggs']);
  await app.entry.pressSequentially('r');
  await app.entry.press('ControlOrMeta+a');
  await paste(app, 'rice\ntea');
  await app.expectRows(['butter', 'milk', 'eggs', 'rice', 'tea']);
});

test('case 47: one pasted item loses its box, while typing and plain text are left alone', async ({
  app,
}) => {
  await paste(app, '- [ ] milk');
  await app.expectRows(['milk']);
  await app.entry.pressSequentially('- [ ] ');
  await paste(app, 'eggs');
  await app.entry.press('Enter');
  await app.expectRows(['milk', '- [ ] eggs']);
});

test('the review lets each line be dropped or kept as written, and Cancel changes nothing', async ({
  app,
  page,
}) => {
  const text = 'Shopping\n☐ T-shirt (S)\n☐ Socks (J)\n☐ Hat';
  await app.entry.pressSequentially('belt');
  await paste(app, text);
  await expect(lines(page)).toHaveText([
    'beltNew task',
    'ShoppingHeading, left out',
    'T-shirt (S)New task · Sam',
    'Socks (J)New task · Nobody here is “J”',
    'HatNew task',
  ]);
  await app.button('Cancel').click();
  await expect(app.entry).toHaveValue('belt');
  await app.expectRows([]);

  await paste(app, text);
  await overrule(app, 'T-shirt', 'Keep as written');
  await overrule(app, 'Hat', 'Leave out');
  await expect(page.getByText('3 to add')).toBeVisible();
  await app.button('Confirm').click();
  await app.expectRows(['belt', 'T-shirt (S)', 'Socks (J)']);
});

test("case 50: Kai's week comes back with ticks", async ({ fresh: app, page }) => {
  const home = new Messenger();
  home.add('Hoover', { assignee: 'B', repeat: weekly([3, 6]) });
  home.add('Wash up', { assignee: 'A', repeat: DAILY });
  for (const title of ['Tap', 'Car', 'Towels', 'Shelf', 'Ironing'])
    home.add(title, { assignee: 'B' });
  await app.load(home.household);

  const sent = await clipboardAfter(app, () => app.menu('Send Kai’s tasks'));
  expect(sent).toMatch(
    /^Chores – Kai\n☐ Hoover \(K\) – Wed,? 6 Jan\n☐ Hoover \(K\) – Sat,? 9 Jan\n/,
  );
  const reply = `${sent.replace(/☐(?= (Tap|Car|Towels|Shelf|.* 6 Jan))/g, '☑')}\nthanks!`;
  await paste(app, reply);
  await expect(line(page, 'Towels')).toContainText('Tick for Kai');
  await overrule(app, 'Ironing', 'Leave out');

  await page.evaluate(axe.source);
  expect((await page.evaluate(() => window.axe.run())).violations).toEqual([]);
  await expect(line(page, 'thanks!')).toContainText('left out');
  await app.button('Confirm').click();
  await expect(page.getByText('Ticked 5 for Kai')).toBeVisible();
  for (const title of ['Hoover', 'Tap', 'Car', 'Towels', 'Shelf']) {
    await expect(app.box(title)).toBeChecked();
  }
  await expect(app.box('Ironing')).not.toBeChecked();
  await expect(app.rows).toHaveCount(7);
  await app.button('Undo').click();
  await expect(app.rows.getByRole('checkbox', { checked: false })).toHaveCount(7);
});

test("share text pasted on the partner's phone brings the list, and no credit", async ({
  fresh: app,
  page,
}) => {
  const home = new Messenger();
  home.add('Bins', { assignee: 'A', dueDate: '2027-01-07' });
  home.add('Shop', { assignee: 'both' });
  home.tick(home.add('Dishes', { assignee: 'B' }));
  await app.load(home.household);
  const text = await clipboardAfter(app, () => app.menu('Share as text'));
  expect(text).toBe('Chores\n☐ Bins (S) – Tomorrow\n☐ Shop (S+K)\n☑ Dishes (K)');

  await app.uninstall();
  await app.onboard('Kai', 'Sam');
  await paste(app, text);
  await app.button('Confirm').click();
  await app.expectRows(['Bins', 'Shop', '✓Dishes']);
  await expect(app.box('Bins')).toHaveAccessibleName('Bins, Sam, Tomorrow');
  await app.menu('Recap');
  await expect(page.getByText('Nothing ticked off')).toBeVisible();
});

test('sharing says so when there is nothing to send', async ({ app, page }) => {
  await app.menu('Share as text');
  await expect(page.getByText('There is nothing in this list to share.')).toBeVisible();
  await app.menu('Send Kai’s tasks');
  await expect(page.getByText('Kai has nothing to do in the next seven days.')).toBeVisible();
});

test("typing a ticked one-off's title reopens it", async ({ app, page }) => {
  await app.add('Milk');
  await app.box('Milk').click();
  await app.add('milk');
  await app.expectRows(['Milk']);
  await expect(page.getByText('Reopened “Milk”')).toBeVisible();
});

test('lines that are too long are handed back without their stamps, and can be mended', async ({
  app,
  page,
}) => {
  const long = (letter) => letter.repeat(121);
  await paste(app, `milk\n[6/1, 10:15] Kai: ${long('x')}\neggs\n${long('y')}`);
  await app.button('Confirm').click();
  await app.expectRows(['milk', 'eggs']);
  await expect(page.getByRole('alert')).toHaveText(
    '2 lines left here: too long for the limit of 120 characters.',
  );
  await app.entry.press('ControlOrMeta+End');
  await app.entry.press('Backspace');
  await app.entry.press('Enter');
  await app.button('Confirm').click();
  await expect(app.entry).toHaveValue(long('x'));
  await app.entry.press('Backspace');
  await app.entry.press('Enter');
  await app.expectRows(['milk', 'eggs', 'y'.repeat(120), 'x'.repeat(120)]);
});

test('the review of 1,000 lines draws only what is in view, and one line more is refused', async ({
  app,
  page,
}) => {
  const text = 'milk\n'.repeat(1001);
  await paste(app, text);
  await expect(page.getByRole('alert')).toContainText('1,000');
  await expect(app.entry).toHaveValue(text);

  await app.entry.clear();
  await paste(app, Array.from({ length: 1000 }, (_, n) => `☐ Job ${n} (K)`).join('\n'));
  await expect(line(page, 'Job 0 ')).toBeVisible();
  await line(page, 'Job 0 ').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 100_000);
    await expect(line(page, 'Job 999 ')).toBeInViewport({ timeout: 500 });
  }).toPass();
  expect(await lines(page).count()).toBeLessThan(60);
  await app.button('Confirm').click();
  await expect(page.getByText('Added 1,000 tasks')).toBeVisible();
});

test('too much text is kept out of any field, with the limit, and what was typed stays', async ({
  app,
  page,
}) => {
  await app.entry.fill('butter');
  for (const [size, limit] of [
    [1_000_000, '200,000'],
    [10_000, '10,000'],
  ]) {
    await paste(app, 'x'.repeat(size));
    await expect(page.getByRole('alert')).toContainText(limit);
    await expect(app.entry).toHaveValue('butter');
  }

  await app.entry.press('Enter');
  await app.open('butter');
  const title = page.getByRole('textbox', { name: 'Title' });
  await title.press('ControlOrMeta+v');
  await expect(page.getByRole('alert')).toContainText('10,000');
  await expect(title).toHaveValue('butter');
});
