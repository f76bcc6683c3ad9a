// Photographs every screen at each size, into test-results/screens, for a person to look through.
import { chromium } from '@playwright/test';
import { appOn } from '../tests/browser/app.ts';
import { tour } from '../tests/browser/tour.ts';
import { launchOptions } from './chromium.mjs';
import { serveDist } from './serve.mjs';
import { photographWidget, WIDGET_SIZES } from './widget-photo.mjs';

const SETTINGS = {
  '390-light': { width: 390, height: 844, colorScheme: 'light' },
  '390-dark': { width: 390, height: 844, colorScheme: 'dark' },
  '320-long': { width: 320, height: 568, colorScheme: 'light', long: true },
  '320-de': { width: 320, height: 568, colorScheme: 'light', locale: 'de-DE' },
  '320-ja': { width: 320, height: 568, colorScheme: 'dark', locale: 'ja-JP' },
  '320-text200': { width: 320, height: 640, colorScheme: 'dark', long: true, fontSize: 32 },
  'tablet-light': { width: 820, height: 1180, colorScheme: 'light', long: true },
  'wide-dark': { width: 1280, height: 800, colorScheme: 'dark' },
};

const server = await serveDist();
const wanted = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(SETTINGS);
await Promise.all(
  wanted.map(async (name) => {
    // A language tag stands for the narrowest phone in that language.
    const setting = SETTINGS[name] ?? { ...SETTINGS['320-de'], locale: name };
    const { width, height, colorScheme, long, fontSize = 16, locale = 'en-GB' } = setting;
    const options = launchOptions();
    options.args.push(`--blink-settings=defaultFontSize=${fontSize}`);
    const browser = await chromium.launch(options);
    const page = await browser.newPage({
      baseURL: server.url,
      viewport: { width, height },
      colorScheme,
      locale,
    });
    let count = 10;
    const shoot = (state) =>
      page.screenshot({ path: `test-results/screens/${name}/${count++}-${state}.png` });
    await tour(appOn(page, locale), shoot, { long });
    for (const [family, size] of Object.entries(WIDGET_SIZES)) {
      await photographWidget(
        page,
        size,
        `test-results/screens/${name}/${count++}-widget-${family}.png`,
      );
    }
    await browser.close();
  }),
);
server.close();
