import { CHORES, household, SET_UP_DAY } from '../support/household';
import { addList, catchNotifications, expect, test } from './fixtures';

const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];
const PEOPLE = { A: 'Sam', B: 'Kai', both: 'Both' };
const KINDS = {
  daily: ['Daily', 'days'],
  weekly: ['Weekly', 'weeks'],
  monthly: ['Monthly', 'months'],
};

const chip = (page, name) =>
  page.getByTestId('quick-choices').getByRole('button', { name, exact: true });
const snapshotItems = (page) =>
  page.evaluate(() => JSON.parse(localStorage.getItem('chores.widget.snapshot')).items);

test.use({ time: `${SET_UP_DAY} 07:00`, locale: 'en-US' });

test('the sample household is set up in at most 150 taps, without leaving the keyboard', async ({
  fresh: app,
  page,
  context,
}) => {
  test.slow();
  await catchNotifications(context);
  await app.onboard();
  let taps = 0;
  const tap = (name) => (taps++, chip(page, name).click());
  const pick = (label, value) => (taps++, page.getByLabel(label, { exact: true }).fill(value));

  await app.entry.focus();
  for (const [title, { assignee, repeat, takeTurns, dueDate, dueTime }] of CHORES) {
    await page.keyboard.type(`${title}\n`);
    if (PEOPLE[assignee]) await tap(PEOPLE[assignee]);
    if (!repeat) continue;
    const [kind, unit] = repeat.every === 12 ? ['Yearly'] : KINDS[repeat.kind];
    await tap(kind);
    for (const weekday of repeat.weekdays ?? []) await tap(WEEKDAYS[weekday]);
    if (unit && repeat.every > 1) await tap(`Every ${repeat.every} ${unit}`);
    if (takeTurns) await tap('Take turns');
    if (dueDate) await pick('Date', dueDate);
    if (dueTime) await tap('Remind').then(() => pick('Due at', dueTime));
  }
  test.info().annotations.push({ type: 'taps', description: String(taps) });
  expect(taps).toBeLessThanOrEqual(150);

  const essentials = ({ title, assignee, dueDate, dueTime, reminderOffsetMin, repeat }) => ({
    title,
    assignee,
    when: [dueDate, dueTime, reminderOffsetMin].join(),
    series: repeat ? [repeat.rule, repeat.slot, repeat.takeTurns] : null,
  });
  await app.saved();
  expect((await snapshotItems(page)).map(essentials)).toEqual(household().rows().map(essentials));
});

test('quick choices keep the focus, can be taken back, and are for the latest task alone', async ({
  app,
  page,
}) => {
  await app.add('a');
  for (const name of ['Kai', 'Tomorrow', 'Weekly']) await chip(page, name).click();
  await expect(app.box('a')).toHaveAccessibleName('a, Kai, Tomorrow, Weekly');
  for (const name of ['Kai', 'Weekly']) await chip(page, name).click();
  await expect(app.box('a')).toHaveAccessibleName('a, Tomorrow');
  await chip(page, 'Tomorrow').click();

  await page.keyboard.type('b\n');
  await chip(page, 'Sam').click();
  await expect(app.box('a')).toHaveAccessibleName('a');
  await expect(app.box('b')).toHaveAccessibleName('b, Sam');
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('quick-choices')).toBeHidden();
});

test('the task that is being set up stays in view as it moves, though Coming up is folded', async ({
  fresh: app,
  page,
}) => {
  const home = household();
  home.set({ comingUpFolded: true });
  await app.load(home.household);
  await app.add('Defrost the freezer');
  await expect(app.row('Defrost the freezer')).toBeInViewport({ ratio: 0.98 });
  for (const name of ['Daily', 'Tomorrow']) {
    await chip(page, name).click();
    await expect(app.row('Defrost the freezer')).toBeInViewport({ ratio: 0.98 });
  }
});

test('ten suggested chores take at most 15 taps, and start on different days', async ({
  app,
  page,
}) => {
  const titles = [
    'Do the dishes',
    'Tidy up',
    'Laundry',
    'Vacuum',
    'Dust',
    'Buy groceries',
    'Plan meals',
    'Mop the floors',
    'Clean the fridge',
    'Clean the oven',
  ];
  const suggestion = (name) => page.getByRole('button', { name, exact: true, pressed: false });
  for (const title of titles) await suggestion(title).click();
  await app.button('Finish').click();
  await expect(suggestion('Cook dinner')).toBeHidden();

  await app.saved();
  const items = await snapshotItems(page);
  expect(items.map(({ title }) => title).sort()).toEqual(titles.sort());
  expect(new Set(items.map(({ dueDate }) => dueDate)).size).toBe(7);
  expect(items.every(({ repeat }) => repeat)).toBe(true);
});

test('a second list suggests chores only when asked, and a second tap takes one back', async ({
  app,
  page,
}) => {
  await addList(app, 'Shopping');
  await expect(app.button('Dust')).toBeHidden();
  await app.button('Suggest chores').click();
  await app.button('Dust').click();
  await app.expectRows(['Dust']);
  await page.getByRole('button', { name: 'Dust', pressed: true }).click();
  await app.expectRows([]);
});

test('a quick reminder that cannot arrive says so, though the banner was dismissed', async ({
  fresh: app,
  page,
  context,
}) => {
  await catchNotifications(context, 'denied');
  await app.onboard();
  for (const title of ['a', 'b']) {
    await app.add(title);
    for (const name of ['Tomorrow', 'Remind']) await chip(page, name).click();
    await expect(page.getByRole('alert')).toContainText('Notifications are off');
    await app.button('Dismiss').click();
    await expect(page.getByRole('alert')).toBeHidden();
  }
});
