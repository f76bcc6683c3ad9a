import { generatedHome } from '../support/generated';
import { at } from '../support/home';
import { addList, expect, openWidget, test } from './fixtures';

test('onboarding refuses an empty or long name, and keeps what was typed', async ({
  fresh,
  page,
}) => {
  await page.goto('/');
  await page.getByRole('textbox', { name: 'You' }).fill('x'.repeat(21));
  await fresh.button('Continue').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Too long: the limit is 20 characters.',
    'Enter a name.',
  ]);
  await expect(page.getByText('lives on this phone only')).toBeVisible();
});

test('an entry that is too long stays in the field, with the limit', async ({ app, page }) => {
  await app.add('x'.repeat(121));
  await expect(page.getByRole('alert')).toContainText('120');
  await expect(app.entry).toHaveValue('x'.repeat(121));
  await expect(app.rows).toHaveCount(0);
});

test('Enter during composition does not submit', async ({ app, page, context }) => {
  await app.entry.focus();
  const devtools = await context.newCDPSession(page);
  await devtools.send('Input.imeSetComposition', {
    text: 'ぎゅう',
    selectionStart: 3,
    selectionEnd: 3,
  });
  await devtools.send('Input.dispatchKeyEvent', {
    type: 'rawKeyDown',
    key: 'Enter',
    windowsVirtualKeyCode: 229,
  });
  await devtools.send('Input.insertText', { text: '牛乳' });
  await expect(app.rows).toHaveCount(0);
  await app.entry.press('Enter');
  await app.expectRows(['牛乳']);
});

test('the sort menu shows its choice, and screen and widget share one order', async ({
  app,
  page,
  context,
}) => {
  await app.add('a', 'b', 'c');
  await app.edit('b', 'Tomorrow', 'Sam');
  await app.edit('c', 'Today', 'Kai');
  const widget = await openWidget(context);
  for (const [from, to, order] of [
    ['Due date', 'Assignee', 'bca'],
    ['Assignee', 'Added', 'abc'],
    ['Added', 'Due date', 'cba'],
  ]) {
    await app.button(`Sort: ${from}`).click();
    await expect(page.getByRole('menuitemradio', { checked: true })).toHaveText(from);
    await page.getByRole('menuitemradio', { name: to }).click();
    await app.expectRows([...order]);
    await widget.expectRows([...order]);
  }
});

test('two quick deletes can both be undone, a short swipe does nothing, and Undo lasts 5 s', async ({
  app,
  page,
}) => {
  await app.add('a', 'b', 'c');
  await app.swipe('c', 50);
  await app.swipe('a');
  await app.swipe('b');
  await app.expectRows(['c']);
  await app.button('Undo').click();
  await app.button('Undo').click();
  await app.expectRows(['a', 'b', 'c']);

  await app.open('a');
  await page.clock.pauseAt(at('2027-01-06 10:00'));
  await app.button('Delete').click();
  await page.clock.runFor(4800);
  await expect(app.button('Undo')).toBeVisible();
  await page.clock.runFor(400);
  await expect(app.button('Undo')).toBeHidden();
});

test('a double tap ticks one row and undoes one change, and a plain notice leaves Undo alone', async ({
  app,
  page,
}) => {
  await app.entry.fill('a\nb\nc');
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.box('a').dblclick({ delay: 80 });
  await app.expectRows(['b', 'c', '✓a']);
  await app.swipe('b');
  await app.menu('Send Kai’s tasks');
  await expect(page.getByText(/^Kai has no/)).toBeVisible();
  await app.button('Undo').dblclick({ delay: 80 });
  await app.expectRows(['b', 'c', '✓a']);
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true, isMobile: true });

  test('a finger swipes a task away', async ({ app, page, context }) => {
    await app.add('a', 'b');
    const { y } = await app.row('a').boundingBox();
    const devtools = await context.newCDPSession(page);
    const touch = (type, x) =>
      devtools.send('Input.dispatchTouchEvent', { type, touchPoints: x ? [{ x, y: y + 25 }] : [] });
    await touch('touchStart', 300);
    for (let x = 280; x > 100; x -= 20) await touch('touchMove', x);
    await touch('touchEnd');
    await app.expectRows(['b']);
  });
});

test('with completed tasks hidden, a tick has Undo, and "All done" offers to show them', async ({
  app,
  page,
}) => {
  await app.add('a');
  await app.menu('Settings');
  await app.toggle('Hide completed').click();
  await app.back();
  await app.box('a').click();
  await app.button('Undo').click();
  await app.box('a').click();
  await expect(page.getByText('All done')).toBeVisible();
  await app.button('Show completed').click();
  await app.expectRows(['✓a']);
});

test('repeats and labels turn over at midnight on a screen and a widget left open', async ({
  app,
  page,
  context,
}) => {
  await app.add('Dishes', 'Call');
  await app.edit('Dishes', 'Daily');
  await app.edit('Call', 'Today');
  await app.box('Dishes').click();
  await app.saved();
  const widget = await openWidget(context);
  await widget.expectRows(['Call', '✓Dishes']);
  await page.clock.fastForward('15:01:00');
  await app.expectRows(['Call', 'Dishes']);
  await widget.expectRows(['Call', 'Dishes']);
  await expect(app.box('Call')).toHaveAccessibleName('Call, Wed 6 Jan, overdue');
});

test('a new name reaches the badges, and an invalid one leaves the old in place', async ({
  app,
  page,
}) => {
  await app.add('a');
  await app.edit('a', 'Both');
  await app.menu('Settings');
  await page.getByRole('textbox', { name: 'You' }).fill('👩‍🌾 Jo');
  await page.getByRole('textbox', { name: 'Partner' }).click();
  for (let count = 0; count < 3; count++) await page.keyboard.press('Backspace');
  await expect(page.getByRole('alert')).toHaveText('Enter a name.');
  await app.back();
  await expect(app.box('a')).toHaveAccessibleName('a, 👩‍🌾 Jo and Kai');
  await expect(app.row('a')).toHaveText('a👩‍🌾K');
});

test('a long list draws few rows, and scrolls to a new task', async ({ fresh: app }) => {
  await app.load(generatedHome({ tasks: 1000, seed: 1, now: at('2027-01-06 08:00') }).household);
  await app.add('The very last');
  await expect(app.row('The very last')).toBeInViewport({ ratio: 0.9 });
  expect(await app.rows.count()).toBeLessThan(60);
});

test('a tick renders no other row', async ({ fresh: app, page, context }) => {
  // A row that rendered has new props on its first view.
  await context.addInitScript(() => {
    window.rowProps = () =>
      [...document.querySelectorAll('[data-testid=task-row]')].map(
        (row) => row[Object.keys(row).find((key) => key.startsWith('__reactProps'))],
      );
  });
  await app.onboard();
  await app.add('a', 'b', 'c', 'd');
  await page.clock.setFixedTime(at('2027-01-06 09:00:30'));
  await page.evaluate(() => void (window.before = window.rowProps()));
  await app.box('a').click();
  await app.saved();
  expect(
    await page.evaluate(() => window.rowProps().map((props) => window.before.indexOf(props))),
  ).toEqual([1, 2, 3, -1]);
});

test('a title of 120 characters shows whole', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  const title = 'WIDE WORDS '.repeat(11).slice(0, 120);
  await app.add(title, 'b');
  const [words, row, next] = await Promise.all(
    [page.getByText(title), app.row(title), app.row('b')].map((part) => part.boundingBox()),
  );
  expect(await page.getByText(title).evaluate((text) => text.scrollHeight)).toBe(words.height);
  expect([words.y >= row.y, words.y + words.height <= next.y]).toEqual([true, true]);
});

test('a long list keeps its rows in order for screen readers, however it is scrolled', async ({
  app,
  page,
}) => {
  await app.entry.fill(Array.from({ length: 200 }, (_, index) => `Task ${index}`).join('\n'));
  await app.rows.first().hover();
  for (const distance of [3000, 700, -400, -1500]) {
    await page.mouse.wheel(0, distance);
    await page.waitForTimeout(200);
    const tops = await app.rows.evaluateAll((rows) =>
      rows.map((row) => row.getBoundingClientRect().top),
    );
    expect(tops).toEqual(tops.toSorted((a, b) => a - b));
  }
});

test('a tick that sinks out of sight has Undo, and what is pasted is not under the notice', async ({
  app,
  page,
}) => {
  await app.add('a', 'b');
  await app.box('a').click();
  await expect(app.button('Undo')).toBeHidden();
  await app.entry.fill(Array.from({ length: 40 }, (_, index) => `Task ${index}`).join('\n'));
  await app.box('Task 35').hover();
  await page.waitForTimeout(700);
  await page.mouse.wheel(0, -5000);
  await app.box('b').click();
  await expect(page.getByText('Ticked “b”')).toBeVisible();

  await app.entry.fill('milk\neggs');
  await expect(app.row('eggs')).toBeInViewport({ ratio: 0.98 });
  const [row, undo] = await Promise.all(
    [app.row('eggs'), app.button('Undo')].map((part) => part.boundingBox()),
  );
  expect(row.y + row.height).toBeLessThanOrEqual(undo.y);
});

test('all that the notice has covered can be undone for as long as it shows', async ({
  app,
  page,
}) => {
  await app.add('a', 'b', 'c', 'd');
  for (const title of ['a', 'b', 'c']) {
    await app.swipe(title);
    await page.clock.fastForward(2600);
  }
  for (let count = 0; count < 3; count++) await app.button('Undo').click();
  await app.expectRows(['a', 'b', 'c', 'd']);
});

test('Undo is not offered for a task whose list is gone', async ({ app, page }) => {
  await addList(app, 'Shopping');
  await app.add('milk');
  await app.swipe('milk');
  await app.button('Lists').click();
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 500));
  await expect(app.button('Undo')).toBeVisible();
  await app.button('Delete Shopping').click();
  await app.button('Delete').click();
  await expect(page.getByText('Deleted “milk”')).toBeVisible();
  await expect(app.button('Undo')).toBeHidden();
});

test('a badge assigns from the row', async ({ app, page }) => {
  await app.add('a');
  await app.button('Assign a, now Unassigned').click();
  await page.getByRole('menuitemradio', { name: 'Kai' }).click();
  await expect(app.box('a')).toHaveAccessibleName('a, Kai');
});

test('a long list that changes behind another screen draws no more rows for it', async ({
  fresh: app,
  page,
}) => {
  await app.load(generatedHome({ tasks: 1000, seed: 1, now: at('2027-01-06 08:00') }).household);
  await app.rows.first().getByRole('button').first().click();
  await page.getByRole('textbox', { name: 'Title' }).fill('A much longer title '.repeat(5));
  await page.clock.fastForward('02:00');
  await app.save();
  await expect(app.rows.first()).toContainText('A much longer title');
  expect(await app.rows.count()).toBeLessThan(40);
  await expect
    .poll(async () => {
      const [first, second] = await Promise.all(
        [0, 1].map((row) => app.rows.nth(row).boundingBox()),
      );
      return Math.round(second.y - first.y - first.height);
    })
    .toBe(0);
});

test('a list that starts behind another screen has its rows on going back', async ({
  app,
  page,
}) => {
  await app.add('a', 'b');
  await page.goto('/settings');
  await app.back();
  await app.expectRows(['a', 'b']);
  await expect(app.row('b')).toBeInViewport({ ratio: 0.98 });
});
