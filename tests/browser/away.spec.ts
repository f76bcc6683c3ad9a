import { household } from '../support/household';
import { expect, goTo, test } from './fixtures';

const overdue = (app) =>
  app.rows
    .getByRole('checkbox', { name: 'overdue' })
    .evaluateAll((boxes) => boxes.map((box) => box.ariaLabel.split(', ')[0]));

test.use({ time: '2027-01-24 07:00', viewport: { width: 390, height: 1600 } });

test('after days away, one press skips what lapsed and leaves the rent red', async ({
  fresh: app,
}) => {
  const home = household();
  for (const { id } of home.goTo('2027-01-23 20:00').rows()) {
    if (home.section(id) === 'toDo') home.tick(id);
  }
  await app.load(home.household);
  await goTo(app, '2027-02-03 07:00');
  const monthly = ['Meter reading', 'Flea treatment', 'Descale the kettle', 'Pay the rent'];
  await expect.poll(() => overdue(app)).toEqual(expect.arrayContaining(['Ironing', ...monthly]));

  await app.button('Skip missed').click();
  await expect.poll(() => overdue(app)).toEqual(monthly);
  await expect(app.box('Hoover')).toHaveAccessibleName('Hoover, Kai, Today, Wed, Sat');
  await app.button('Undo').click();
  await expect.poll(() => overdue(app)).toContain('Ironing');
});

test('Away rests the chosen chores of all lists, and coming back early is one press', async ({
  fresh: app,
  page,
}) => {
  const home = household();
  const chores = home.listId;
  home.do({ type: 'addList', title: 'Garden' });
  home.add('Feed the birds', { repeat: { kind: 'daily', every: 1 } });
  home.set({ activeListId: chores });
  await page.clock.setSystemTime(home.now);
  await app.load(home.household);

  await app.menu('Away…');
  await page.getByLabel('Back on').fill('2027-01-10');
  await expect(page.getByText('Choose a day after today.')).toBeVisible();
  await page.getByLabel('Back on').fill('2027-01-20');
  await expect(page.getByRole('checkbox', { name: 'Wash the car' })).not.toBeChecked();
  await expect(page.getByRole('checkbox', { name: /Feed the birds.*Garden/ })).toBeChecked();
  await page
    .getByRole('checkbox', { name: /^Feed the cat/ })
    .last()
    .click();
  await app.button('Rest 20 chores').click();
  await expect(page.getByText('Away. Back: Wed 20 Jan')).toBeVisible();
  await expect(page.getByText('3 open')).toBeVisible();

  await goTo(app, '2027-01-18 07:00');
  await expect.poll(() => overdue(app)).toEqual(['Wash the car']);
  await app.button('We’re back').click();
  await expect(app.box('Laundry')).toHaveAccessibleName('Laundry, Sam, Today, Mon, Thu');
  await expect(page.getByText('Away. Back')).toBeHidden();
  expect(await overdue(app)).toEqual(['Wash the car']);
});
