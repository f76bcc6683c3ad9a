import { addList, clipboardAfter, expect, goTo, openWidget, paste, reopen, test } from './fixtures';

test('take turns alternates on the widget with the app closed, and the recap credits each', async ({
  app,
  page,
  context,
}) => {
  await app.add('Dishes');
  await app.edit(
    'Dishes',
    'Daily',
    () => expect(app.toggle('Take turns')).toBeHidden(),
    'Sam',
    'Take turns',
  );
  await app.saved();
  await page.close();

  const widget = await openWidget(context);
  for (const name of ['Sam', 'Kai', 'Sam']) {
    await widget.tap(`Dishes, ${name}`);
    await widget.page.clock.fastForward('24:00:00');
    await widget.expectRows(['Dishes']);
  }
  const recap = await reopen(context, '/recap');
  expect(await clipboardAfter(recap, () => recap.button('Share text').click())).toBe(
    'Last 7 days: 3 chores done\nSam: 2\nKai: 1\n\n☑ Dishes ×3',
  );
});

test('the editor says each schedule in words, with its next date', async ({ app, page }) => {
  const says = (words) => expect(page.getByText(words, { exact: true })).toBeVisible();
  await app.add('Chore');
  await app.open('Chore');
  await app.choose('Daily');
  await page.getByRole('textbox', { name: 'Days between repeats' }).fill('400');
  await says('Enter a whole number from 1 to 365.');
  await page.getByRole('textbox', { name: 'Days between repeats' }).fill('10');
  await says('Every 10 days, counted from the last tick. Next: Today.');
  await app.choose('Weekly');
  await page.getByRole('checkbox', { name: 'Monday' }).click();
  await app.button('Increase weeks between repeats').click();
  await says('Every 2 weeks on Monday. Next: Mon 11 Jan.');
  await app.choose('Monthly');
  await page.getByRole('textbox', { name: 'Day of the month' }).fill('30');
  await says('Every month on day 30, or the last day if sooner. Next: Sat 30 Jan.');
  await app.save();

  for (const day of ['01-30', '02-28', '03-30']) {
    await goTo(app, `2027-${day} 09:00`);
    await expect(app.box('Chore')).toHaveAccessibleName('Chore, Today, repeats');
    await app.box('Chore').click();
  }
});

test('skip this time moves on with no credit, and has Undo', async ({ app, page }) => {
  await app.add('Bins');
  await app.edit('Bins', 'Weekly', 'Wednesday');
  await app.open('Bins');
  await app.button('Skip this time').click();
  await expect(app.row('Bins')).toContainText('Wed 13 Jan');
  await app.button('Undo').click();
  await expect(app.row('Bins')).toContainText('Today');
  await app.menu('Recap');
  await expect(page.getByText('Nothing ticked off in the last 7 days.')).toBeVisible();
});

test('a pasted list becomes tasks at once, with one Undo', async ({ app }) => {
  await paste(app, '- milk\r\n\r\n☐ eggs\n2. rice');
  await app.expectRows(['milk', 'eggs', 'rice']);
  await expect(app.entry).toHaveValue('');
  await app.button('Undo').click();
  await app.expectRows([]);
});

test('lines that are too long are handed back, and can be mended', async ({ app, page }) => {
  const long = (letter) => letter.repeat(121);
  await paste(app, `milk\n${long('x')}\neggs\n${long('y')}`);
  await app.expectRows(['milk', 'eggs']);
  await expect(page.getByRole('alert')).toHaveText(
    '2 lines left here: too long for the limit of 120 characters.',
  );
  await app.entry.press('Backspace');
  await app.expectRows(['milk', 'eggs']);
  await app.entry.press('Enter');
  await app.expectRows(['milk', 'eggs', 'y'.repeat(120)]);
  await expect(app.entry).toHaveValue(long('x'));
});

test('more than 1,000 lines are refused, and the text is kept', async ({ app, page }) => {
  const text = 'milk\n'.repeat(1001);
  await paste(app, text);
  await expect(page.getByRole('alert')).toContainText('1,000');
  await expect(app.entry).toHaveValue(text);
  await expect(app.rows).toHaveCount(0);
});

test("share text pasted on the partner's phone brings the list, and no credit", async ({
  app,
  page,
}) => {
  await app.add('Bins', 'Shop', 'Dishes');
  await app.edit('Bins', 'Sam', 'Tomorrow');
  await app.edit('Shop', 'Both');
  await app.edit('Dishes', 'Kai');
  await app.box('Dishes').click();
  const text = await clipboardAfter(app, () => app.menu('Share as text'));
  expect(text).toBe('Chores\n☐ Bins (S) – Tomorrow\n☐ Shop (S+K)\n☑ Dishes (K)');

  await app.uninstall();
  await app.onboard('Kai', 'Sam');
  await paste(app, text);
  await app.expectRows(['Bins', 'Shop', '✓Dishes']);
  await expect(app.box('Bins')).toHaveAccessibleName('Bins, Sam');
  await app.menu('Recap');
  await expect(page.getByText('Nothing ticked off')).toBeVisible();
});

test("a badge assigns from the row, and Send Kai's tasks takes Kai's and those for both", async ({
  app,
  page,
}) => {
  await app.add('a', 'b', 'c');
  for (const [title, who] of [
    ['a', 'Kai'],
    ['b', 'Sam'],
    ['c', 'Both'],
  ]) {
    await app.button(`Assign ${title}, now Unassigned`).click();
    await page.getByRole('menuitemradio', { name: who }).click();
  }
  expect(await clipboardAfter(app, () => app.menu('Send Kai’s tasks'))).toBe(
    'Chores – Kai\n☐ a (K)\n☐ c (S+K)',
  );
});

test('Clear completed and Untick all keep the recap, and have Undo', async ({ app, page }) => {
  await app.add('once', 'daily');
  await app.edit('daily', 'Daily');
  for (const title of ['once', 'daily']) await app.box(title).click();
  await app.menu('Untick all');
  await app.expectRows(['once', 'daily']);
  await app.button('Undo').click();
  await app.menu('Clear completed');
  await app.expectRows(['✓daily']);
  await app.button('Undo').click();
  await app.expectRows(['✓once', '✓daily']);
  await app.menu('Clear completed');
  await app.menu('Recap');
  await expect(page.getByTestId('recap-card')).toContainText('2chores done');
});

test('the editor moves a task to another list', async ({ app }) => {
  await addList(app, 'Shopping');
  await app.add('Bins');
  await app.edit('Bins', 'Chores');
  await app.expectRows([]);
  await app.button('Chores').click();
  await app.expectRows(['Bins']);
});

test('a long week ends in "+N more", and the rest can be shown', async ({ app, page }) => {
  await paste(app, [...'abcdefghijklmno'].map((letter) => `Chore ${letter}`).join('\n'));
  for (let count = 0; count < 15; count++) await app.rows.first().getByRole('checkbox').click();
  await app.menu('Recap');
  await expect(page.getByTestId('recap-card')).toContainText(/Chore d\+3 more$/);
  await app.button('Show all').click();
  await expect(page.getByText('Chore c Chore b Chore a')).toBeVisible();
});
