import { readFileSync } from 'node:fs';
import { compactJson } from '../../src/core/json';
import { launchOptions } from '../../scripts/chromium.mjs';
import { sizeWidget, WIDGET_SIZES } from '../../scripts/widget-photo.mjs';
import { WIDGET_STATES } from '../support/widget-states';
import { expect, test } from './fixtures';

// After a change to the look, run this file with --update-snapshots=all, and look through the pictures.

/** The test brings its own font, so that the machine's fonts do not matter. */
const FONT = 'node_modules/@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';

async function pinFont(page) {
  const source = `url(data:font/woff2;base64,${readFileSync(FONT, 'base64')})`;
  await page.addStyleTag({
    content: `@font-face { font-family: Pinned; font-weight: 100 900; src: ${source} }
      * { font-family: Pinned !important; text-rendering: geometricPrecision }`,
  });
  await page.evaluate(() => document.fonts.load('1em Pinned'));
}

// Nor does the way in which the machine likes its fonts smoothed.
const { args, ...launch } = launchOptions();
test.use({
  deviceScaleFactor: 2,
  launchOptions: { ...launch, args: [...args, '--disable-lcd-text', '--font-render-hinting=none'] },
});

for (const [state, build] of Object.entries(WIDGET_STATES)) {
  test(`the widget looks like its reference picture: ${state}`, async ({ page, context }) => {
    const home = build();
    await page.clock.setFixedTime(home.now);
    await page.addInitScript(
      (snapshot) => localStorage.setItem('chores.widget.snapshot', snapshot),
      compactJson(home.snapshot()),
    );
    await page.goto('/widget');
    await pinFont(page);

    const pictures = [];
    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      for (const size of Object.values(WIDGET_SIZES)) {
        await sizeWidget(page, size);
        pictures.push((await page.screenshot()).toString('base64'));
      }
    }
    const sheet = await context.newPage();
    await sheet.setViewportSize({ width: 1480, height: 386 });
    await sheet.setContent(`
      <style>
        body { margin: 0; height: 100vh; background: #888; display: flex; flex-flow: column wrap; place-content: space-between }
        img { zoom: 0.5; align-self: start }
      </style>
      ${pictures.map((png) => `<img src="data:image/png;base64,${png}">`).join('')}`);
    // The comparison passes over antialiased edges, and one changed word is over the limit.
    await expect(sheet).toHaveScreenshot(`${state}.png`, { scale: 'device', maxDiffPixels: 300 });
  });
}
