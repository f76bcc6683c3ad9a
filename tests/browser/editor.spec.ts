import { addList, catchNotifications, clipboardAfter, expect, openWidget, test } from './fixtures';

test('an empty title, and a weekly repeat with no day, are refused with the cause', async ({
  app,
  page,
}) => {
  await app.add('Bins');
  await app.open('Bins');
  await page.getByRole('textbox', { name: 'Title' }).fill('  ');
  await app.save();
  await expect(page.getByRole('alert')).toHaveText('Enter a title.');
  await page.getByRole('textbox', { name: 'Title' }).fill('Bins');
  await app.choose('Weekly');
  await app.save();
  await expect(page.getByRole('alert')).toHaveText('Choose at least one weekday.');
});

test('on a UK phone the first weekday toggle is Monday, and is stored as 1', async ({
  app,
  page,
}) => {
  await app.add('Bins');
  const first = page.getByRole('group', { name: 'Weekdays' }).getByRole('checkbox').first();
  await app.edit(
    'Bins',
    'Weekly',
    () => first.click(),
    () => expect(first).toHaveAccessibleName('Monday'),
  );
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('chores.widget.snapshot')))
    .toContain('"weekdays":[1]');
  await expect(app.row('Bins')).toContainText('Mon 11 Jan');
});

for (const [locale, shown] of [
  ['en-US-u-hc-h23', '15:00'],
  ['en-US', '3:00 PM'],
]) {
  test(`with ${locale}, a time reads ${shown} in list, widget and share text`, async ({
    fresh: app,
    page,
    context,
  }) => {
    await context.addInitScript(
      (tag) => Object.defineProperty(navigator, 'languages', { value: [tag] }),
      locale,
    );
    await page.clock.setSystemTime(new Date('2027-01-06T14:10'));
    await app.onboard();
    await app.add('Call');
    await app.edit(
      'Call',
      'Today',
      () => app.toggle('Time').click(),
      () => expect(page.getByLabel('Due at')).toHaveValue('15:00'),
    );
    await expect(app.row('Call')).toContainText(`Today ${shown}`);
    expect(await clipboardAfter(app, () => app.menu('Share as text'))).toBe(
      `Chores\n☐ Call – Today ${shown}`,
    );
    await expect((await openWidget(context)).widget).toContainText(shown);
  });
}

test('a picked date is that very day', async ({ app, page }) => {
  await app.add('Rent');
  await app.edit('Rent', 'Pick date', () =>
    page.getByLabel('Date', { exact: true }).fill('2027-01-28'),
  );
  await expect(app.row('Rent')).toContainText('Thu 28 Jan');
});

test('a reminder that has passed says so; with permission refused the task saves under a banner', async ({
  fresh: app,
  page,
  context,
}) => {
  await catchNotifications(context, 'denied');
  await app.onboard();
  await app.add('Call');
  await app.edit(
    'Call',
    'Today',
    () => app.setTime('09:20'),
    '30 min early',
    () => expect(page.getByText('Reminder time has passed.')).toBeVisible(),
  );
  await expect(page.getByRole('alert')).toContainText('Allow notifications for this site');
  await expect(app.row('Call')).toContainText('Today 09:20');
});

test('Back asks before dropping edits', async ({ app, page }) => {
  const title = page.getByRole('textbox', { name: 'Title' });
  await app.add('a');
  await app.open('a');
  await title.fill('b');
  await app.back();
  await app.button('Cancel').click();
  await expect(title).toHaveValue('b');
  await app.back();
  await app.button('Discard').click();
  await app.expectRows(['a']);

  await app.open('a');
  await title.fill('c');
  await app.back();
  await page.getByRole('dialog').getByRole('button', { name: 'Save' }).click();
  await app.expectRows(['c']);
});

test("the browser's back button saves edits with Undo, or says why it could not", async ({
  app,
  page,
}) => {
  const editAndGoBack = async (title) => {
    await app.open('a');
    await page.waitForURL(/task/);
    await page.getByRole('textbox', { name: 'Title' }).fill(title);
    await page.goBack();
  };
  await app.add('a');
  await editAndGoBack('b');
  await app.expectRows(['b']);
  await app.button('Undo').click();
  await editAndGoBack('');
  await expect(page.getByText('Your changes to “a” were not saved. Enter a title.')).toBeVisible();
});

test('saving does not undo a widget tick that arrived while the editor was open', async ({
  app,
  page,
  context,
}) => {
  await app.add('a');
  await app.open('a');
  await (await openWidget(context)).tap('a');
  await page.getByRole('textbox', { name: 'Title' }).fill('b');
  await app.save();
  await app.expectRows(['✓b']);
});

test('an editor left open over midnight saves what it shows', async ({ app, page }) => {
  await app.add('Dishes');
  await app.edit('Dishes', 'Sam', 'Daily', 'Take turns');
  await app.box('Dishes').click();
  await app.open('Dishes');
  await expect(page.getByRole('radio', { name: 'Kai' })).toBeChecked();
  await page.clock.fastForward('15:01:00');
  await expect(page.getByRole('radio', { name: 'Today' })).toBeChecked();
  await app.choose('Sam');
  await app.save();
  await expect(app.box('Dishes')).toHaveAccessibleName('Dishes, Sam, Today, Daily · turns');
});

test('a link to a task opens it, and one to a deleted task leads back to the list', async ({
  app,
  page,
}) => {
  await app.add('a');
  await app.open('a');
  await page.waitForURL(/task/);
  const link = page.url();
  await page.reload();
  await app.button('Delete').click();
  await expect(page.getByText('No tasks yet')).toBeVisible();
  await page.goto(link);
  await expect(page.getByText('This task has been deleted.')).toBeVisible();
  await app.button('Back to the list').click();
  await expect(app.entry).toBeVisible();
});

test('a title of 120 characters is whole in the editor, and the widget keeps its checkbox and badges', async ({
  app,
  page,
  context,
}) => {
  const title = `${'Sort the cupboard '.repeat(7).slice(0, 119)}!`;
  await app.add(title);
  await app.edit(
    title,
    'Both',
    'Today',
    () => app.toggle('Time').click(),
    async () => {
      const overflow = await page
        .getByRole('textbox', { name: 'Title' })
        .evaluate((field) => field.scrollHeight - field.clientHeight);
      expect(overflow).toBeLessThanOrEqual(1);
    },
  );
  const { widget } = await openWidget(context);
  for (const part of [
    widget.getByRole('checkbox', { name: title }),
    widget.getByText('K', { exact: true }),
    widget.getByText('10:00'),
  ]) {
    await expect(part).toBeInViewport({ ratio: 1 });
  }
});

test('the common case fits one screen, and a disabled Reminder takes one line', async ({
  app,
  page,
}) => {
  await app.add('Dishes');
  await app.edit('Dishes', 'Sam', 'Daily', 'Take turns');
  await app.open('Dishes');
  await expect(page.getByText('Next: today (Sam), then tomorrow (Kai).')).toBeInViewport({
    ratio: 1,
  });
  expect((await page.getByRole('button', { name: 'Reminder' }).boundingBox()).height).toBe(44);
  await app.choose('Both');
  await expect(page.getByText('Take turns ends')).toBeVisible();
});

test('switching the kind of repeat and back keeps its weekdays and its weeks', async ({
  app,
  page,
}) => {
  await app.add('Bins');
  const fortnightly = () => app.button('Increase weeks between repeats').click();
  await app.edit('Bins', 'Weekly', 'Tuesday', fortnightly);
  await app.box('Bins').click();
  await app.edit('Bins', 'Daily', 'Yearly', 'Weekly', () =>
    expect(page.getByRole('checkbox', { name: 'Tuesday' })).toBeChecked(),
  );
  await expect(app.row('Bins')).toContainText('Next: Tue 26 Jan');
});

test('Yearly takes its day from the date, and can remind a week early', async ({
  fresh: app,
  page,
  context,
}) => {
  await catchNotifications(context);
  await app.onboard();
  await app.add('MOT');
  const pick = () => page.getByLabel('Date', { exact: true }).fill('2027-06-02');
  await app.edit(
    'MOT',
    'Daily',
    () => app.setTime('09:00'),
    () => expect(page.getByRole('radio', { name: '1 day early' })).toBeHidden(),
    'Yearly',
    'Pick date',
    pick,
    '1 week early',
    () =>
      expect(
        page.getByText('Every year on 2 Jun. Next: Wed 2 Jun, then 2 Jun 2028.'),
      ).toBeVisible(),
  );
  await expect(app.box('MOT')).toHaveAccessibleName('MOT, Wed 2 Jun 09:00, Yearly');
});

test('Save scrolls to whatever it refuses', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 480 });
  const title = page.getByRole('textbox', { name: 'Title' });
  await app.add('Bins');
  await app.open('Bins');
  await title.fill('');
  await app.choose('Weekly');
  await app.save();
  await expect(page.getByText('Enter a title.')).toBeInViewport({ ratio: 1 });
  await title.fill('Bins');
  await app.save();
  await expect(page.getByText('Choose at least one weekday.')).toBeInViewport({ ratio: 1 });
});

test('moving a task to another list says so, with Undo', async ({ app, page }) => {
  await addList(app, 'Shopping');
  await app.add('Bins');
  await app.edit('Bins', 'Chores');
  await app.expectRows([]);
  await expect(page.getByText('Moved “Bins” to Chores')).toBeVisible();
  await app.button('Undo').click();
  await app.expectRows(['Bins']);
});
