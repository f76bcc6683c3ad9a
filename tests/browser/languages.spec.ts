import { wordsFor } from '../../src/core/words/catalogue';
import { sampleHome } from '../support/sample';
import { fixedTexts } from '../support/sentences';
import { expect, openWidget, reopen, test } from './fixtures';
import { tour } from './tour';

const speak = (context, languages) =>
  context.addInitScript(
    (value) => Object.defineProperty(navigator, 'languages', { value, configurable: true }),
    languages,
  );

test.describe('in Japanese', () => {
  test.use({ locale: 'ja-JP', viewport: { width: 320, height: 568 } });

  test('no screen shows or speaks a sentence of English', async ({ fresh: app, page }) => {
    test.slow();
    const { tasks, events } = sampleHome().household;
    const typed = [...tasks.values(), ...events.values()].map(({ title }) => title);
    const allowed = [...typed, ...fixedTexts(app.words), 'Chores'].join('\n');
    const english = fixedTexts(wordsFor({ tag: 'en-GB' })).filter(
      (text) => !allowed.includes(text),
    );
    await tour(app, async (name) => {
      const said = await page.locator('body').ariaSnapshot();
      expect(
        english.filter((text) => said.includes(text)),
        name,
      ).toEqual([]);
    });
  });

  test('the page says so, and the first list has a Japanese name', async ({ app, page }) => {
    await expect(page.locator('html')).toHaveAttribute('lang', 'ja');
    await expect(page).toHaveTitle('Chores for Two – ふたりの家事リスト');
    await expect(app.button('家事')).toBeVisible();
  });
});

test('a new language reaches the widget’s page', async ({ app, context }) => {
  await app.add('Call');
  await app.edit('Call', 'Tomorrow');
  await app.saved();
  const { widget } = await openWidget(context);
  await expect(widget).toContainText('Tomorrow');

  await app.page.close();
  await speak(context, ['de-DE']);
  const { page } = await reopen(context);
  await expect(page.getByRole('textbox', { name: 'Neue Aufgabe' })).toBeVisible();
  await expect(widget).toContainText('Morgen');
});

test.describe('in a language that the app lacks', () => {
  test.use({ locale: 'fi-FI' });

  test('the words are English, and the dates its own', async ({ app, page }) => {
    await app.add('Call');
    await app.edit('Call', 'Pick date', () =>
      page.getByLabel('Date', { exact: true }).fill('2027-01-14'),
    );
    await expect(app.row('Call')).toContainText('to 14.1.');
    await expect(page.locator('html')).toHaveAttribute('lang', 'en');
  });
});

test.describe('before anything is stored', () => {
  test.use({ serviceWorkers: 'block' });

  test('a browser downloads no language but its own', async ({ page, context }) => {
    const downloaded = async (tag) => {
      const scripts = [];
      const note = (response) => response.url().endsWith('.js') && scripts.push(response.url());
      page.on('response', note);
      await speak(context, [tag]);
      await page.goto('/');
      await page.getByText(wordsFor({ tag }).onboarding.heading).waitFor();
      page.off('response', note);
      const code = await Promise.all(
        scripts.map(async (url) => (await page.request.get(url)).text()),
      );
      return ['Wer teilt sich', 'comparten las tareas', 'Quem divide'].filter((text) =>
        code.join().includes(text),
      );
    };
    expect(await downloaded('en-GB')).toEqual([]);
    expect(await downloaded('de-DE')).toEqual(['Wer teilt sich']);
  });

  test('a language that fails to download leaves the app usable, in English', async ({
    page,
    context,
  }) => {
    await speak(context, ['de-DE']);
    await page.route('**/web/app-*.js', (route) => route.abort());
    await page.goto('/');
    await expect(page.getByText('Who shares the chores?')).toBeVisible();
    await expect(page.locator('html')).toHaveAttribute('lang', 'en');
  });
});
