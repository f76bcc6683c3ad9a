// Makes the README's picture, and the preview in Android's widget picker, from the web build.
import { chromium } from '@playwright/test';
import { appOn } from '../tests/browser/app.ts';
import { PALETTES } from '../src/core/palette.ts';
import { household } from '../tests/support/household.ts';
import { launchOptions } from './chromium.mjs';
import { serveDist } from './serve.mjs';
import { photographWidget, WIDGET_SIZES } from './widget-photo.mjs';

// The household's first week is done, and so is the morning of bin day.
const home = household();
const tickDue = (wanted = /./) =>
  home
    .rows()
    .filter(({ id, repeat, title }) => repeat && home.section(id) === 'toDo' && wanted.test(title))
    .forEach(({ id }) => home.tick(id));
for (let day = 10; day < 19; day++) {
  home.goTo(`2027-01-${day} 20:00`);
  tickDue();
}
home.goTo('2027-01-19 17:20').set({ widgetHintDismissed: true });
tickDue(/cat|litter|lunch|worktops/);

const server = await serveDist();
const browser = await chromium.launch(launchOptions());
const page = await browser.newPage({
  baseURL: server.url,
  viewport: { width: 390, height: 720 },
  deviceScaleFactor: 2,
  locale: 'en-US',
  permissions: ['notifications'],
});
const app = appOn(page);
await page.clock.setFixedTime(home.now);
await app.load(home.household);

const list = await page.screenshot();
await page.goto('/recap');
await app.button('Share text').waitFor();
const recap = await page.screenshot();
await page.emulateMedia({ colorScheme: 'dark' });
await page.goto('/');
await app.open('Wash up');
const editor = await page.screenshot();
const medium = await photographWidget(page, WIDGET_SIZES.medium);
await page.emulateMedia({ colorScheme: 'light' });
const large = await photographWidget(page, WIDGET_SIZES.large, 'assets/widget-preview.png');

const image = (png, width) =>
  `<img width="${width}" src="data:image/png;base64,${png.toString('base64')}">`;
const sheet = await browser.newPage({
  viewport: { width: 1440, height: 660 },
  deviceScaleFactor: 1.25,
});
await sheet.setContent(`
  <style>
    body { margin: 0; height: 100vh; background: ${PALETTES.light.wallpaper} }
    body, div { display: flex; align-items: center; justify-content: center; gap: 28px }
    div { flex-direction: column }
    img { border-radius: 22px; box-shadow: 0 6px 24px #0002 }
  </style>
  <div>${image(large, 338)}${image(medium, 338)}</div>${[list, editor, recap].map((png) => image(png, 320)).join('')}`);
await sheet.screenshot({ path: 'docs/app.png' });
await browser.close();
server.close();
