import { DAILY, Home, monthly, weekly } from '../support/home';
import { clipboardAfter, expect, goTo, openWidget, reopen, test } from './fixtures';

const TURNS = { assignee: 'A', takeTurns: true };

/** Opens the app on a household that was set up on Monday 4 January. */
async function loadMonday(app, setUp) {
  const home = new Home('2027-01-04 09:00');
  home.set({ widgetHintDismissed: true });
  setUp(home);
  await app.load(home.household);
}

async function expectRecap(app, counts) {
  await app.menu('Recap');
  await expect(app.page.getByTestId('recap-row')).toHaveText(counts);
  await app.back();
}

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
  expect(await clipboardAfter(recap, () => recap.button('Share text').click())).toContain(
    'Last 7 days: 3 chores done\nSam: 2\nKai: 1\n',
  );
});

test('the editor says each schedule in words, with its next two dates', async ({ app, page }) => {
  const says = (words) => expect(page.getByText(words, { exact: true })).toBeVisible();
  await app.add('Chore');
  await app.open('Chore');
  await app.choose('Daily');
  await page.getByRole('textbox', { name: 'Days between repeats' }).fill('400');
  await says('Enter a whole number from 1 to 365.');
  await page.getByRole('textbox', { name: 'Days between repeats' }).fill('١٠');
  await says('Every 10 days, counted from the last tick. Next: today, then Sat 16 Jan.');
  await app.choose('Weekly');
  await page.getByRole('checkbox', { name: 'Monday' }).click();
  await app.button('Increase weeks between repeats').click();
  await says('Every 2 weeks on Monday. Next: Mon 11 Jan, then Mon 25 Jan.');
  await app.choose('Monthly');
  await page.getByRole('textbox', { name: 'Day of the month' }).fill('30');
  await says(
    'Every month on day 30, or the last day if sooner. Next: Sat 30 Jan, then Sun 28 Feb.',
  );
  await app.save();

  for (const day of ['01-30', '02-28', '03-30']) {
    await goTo(app, `2027-${day} 09:00`);
    await expect(app.box('Chore')).toHaveAccessibleName('Chore, Today, Monthly');
    await app.box('Chore').click();
  }
});

test('the list falls into three sections, and Coming up stays folded', async ({
  fresh: app,
  page,
}) => {
  await loadMonday(app, (home) => {
    home.add('Bins', { repeat: weekly([5], 2), ...TURNS });
    home.tick(home.add('Mop', { repeat: weekly([1, 4]), ...TURNS }));
    home.add('Dishes', { repeat: DAILY });
    home.add('Call');
  });
  await app.box('Dishes').click();
  await app.expectRows(['Call', '✓Mop', 'Bins', '✓Dishes']);
  await expect(page.getByText('1 open · 1 done')).toBeVisible();
  await expect(app.row('Bins')).toContainText('Every 2 weeks · turns');
  await expect(app.row('Mop')).toContainText('Next: tomorrow, Kai');

  await page.getByRole('button', { name: 'Coming up' }).click();
  await app.box('Call').click();
  await expect(page.getByText('All done')).toBeVisible();
  await app.saved();
  await page.reload();
  await app.expectRows(['✓Dishes', '✓Call']);
});

test('a list with no repeats has no sections', async ({ app, page }) => {
  await app.add('a', 'b');
  await app.box('a').click();
  await app.expectRows(['b', '✓a']);
  await expect(page.getByText(/^(Coming up|Done)$/)).toHaveCount(0);
});

test('each step is one press from a row, and has Undo', async ({ fresh: app, page }) => {
  await loadMonday(app, (home) => home.add('Bins', { repeat: weekly([1], 2), ...TURNS }));
  for (const [step, label] of [
    ['Tomorrow', 'Bins, Sam, Tomorrow'],
    ['Skip this time', 'Bins, Sam, Mon 18 Jan'],
    ['Done yesterday', 'Bins, Next: Mon 18 Jan, Kai'],
  ]) {
    await app.button('More for Bins').click();
    await page.getByRole('menuitem', { name: step }).click();
    await expect(app.box('Bins')).toHaveAccessibleName(`${label}, Every 2 weeks · turns`);
    await app.button('Undo').click();
    await expect(app.box('Bins')).toHaveAccessibleName(/Sam, Mon 4 Jan, overdue/);
  }
  await app.menu('Recap');
  await expect(page.getByText('Nothing ticked off in the last 7 days.')).toBeVisible();
});

test('a step in the editor neither saves nor loses other edits', async ({ fresh: app, page }) => {
  await loadMonday(app, (home) => home.add('Bins', { repeat: weekly([3]) }));
  await app.open('Bins');
  await page.getByRole('textbox', { name: 'Title' }).fill('Glass');
  await app.button('Skip this time').click();
  await expect(page.getByLabel('Date', { exact: true })).toHaveValue('2027-01-13');
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Glass');
  await app.back();
  await app.button('Discard').click();
  await expect(app.box('Bins')).toHaveAccessibleName('Bins, Wed 13 Jan, Weekly');

  await app.open('Bins');
  await app.button('Done early').click();
  await expect(app.box('Bins')).toHaveAccessibleName('Bins, Next: Wed 20 Jan, Weekly');
});

test('the circle of an earlier tick asks, in the list and from the widget', async ({
  fresh: app,
  page,
}) => {
  await loadMonday(app, (home) => home.tick(home.add('Mop', { repeat: weekly([1]), ...TURNS })));
  await app.box('Mop').click();
  await app.button('Done early').click();
  await expectRecap(app, [/Sam1$/, /Kai1$/]);
  await app.button('Undo').click();

  await app.saved();
  await page.goto('/widget');
  await page.getByTestId('widget').getByRole('checkbox', { name: 'Mop' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Untick' }).click();
  await expect(app.box('Mop')).toHaveAccessibleName(/^Mop, Sam, Mon 4 Jan, overdue/);
  await app.box('Mop').click();
  await goTo(app, '2027-01-07 09:00');
  await app.expectRows(['✓Mop']);
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('Tomorrow in the editor moves this time, and one switch the later ones', async ({
  fresh: app,
  page,
}) => {
  await loadMonday(app, (home) => home.add('Rent', { repeat: monthly(6) }));
  await app.edit('Rent', 'Tomorrow', () =>
    expect(page.getByText('Next: tomorrow, then Sat 6 Feb.')).toBeVisible(),
  );
  await expect(app.box('Rent')).toHaveAccessibleName('Rent, Tomorrow, Monthly');
  await app.edit('Rent', () => app.toggle('Move later ones too').click());
  await app.box('Rent').click();
  await expect(app.row('Rent')).toContainText('Next: Sun 7 Feb');
});

test('a badge covers this time, hands over from now on, and moves credit once done', async ({
  fresh: app,
  page,
}) => {
  await loadMonday(app, (home) => home.add('Litter', { repeat: DAILY, ...TURNS }));
  const choose = async (name) => {
    await page.getByRole('button', { name: 'Assign Litter' }).click();
    await page.getByRole('menuitemradio', { name }).click();
  };
  await choose('Both from now on');
  await expect(page.getByText('“Litter” no longer takes turns')).toBeVisible();
  await choose('Kai from now on');
  await choose('Sam this time');
  await app.box('Litter').click();
  await expect(app.box('Litter')).toHaveAccessibleName('Litter, Sam, Next: tomorrow, Kai, Daily');
  await expectRecap(app, [/Sam1$/, /Kai0$/]);
  await choose('Kai did it');
  await expectRecap(app, [/Sam0$/, /Kai1$/]);
});

test('Clear completed and Untick all keep the recap, leave repeats alone, and have Undo', async ({
  app,
  page,
}) => {
  await app.add('once', 'daily');
  await app.edit('daily', 'Daily');
  for (const title of ['once', 'daily']) await app.box(title).click();
  await app.menu('Untick all');
  await app.expectRows(['once', '✓daily']);
  await app.button('Undo').click();
  await app.menu('Clear completed');
  await app.expectRows(['✓daily']);
  await app.button('Undo').click();
  await app.expectRows(['✓daily', '✓once']);
  await app.menu('Clear completed');
  await app.menu('Recap');
  await expect(page.getByTestId('recap-card')).toContainText(/2\s*chores done/);
});
