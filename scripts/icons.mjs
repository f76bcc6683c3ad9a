// Draws the app's icons: one tick across the two people's shapes.
import { chromium } from '@playwright/test';
import { PALETTES } from '../src/core/palette.ts';
import { launchOptions } from './chromium.mjs';

const { accent } = PALETTES.light;
const { personB: apricot } = PALETTES.dark;

function mark(round, square) {
  return `
    <mask id="gap"><rect width="100" height="100" fill="#fff"/><circle cx="39" cy="56" r="32.5"/></mask>
    <mask id="tick"><rect width="100" height="100" fill="#fff"/>
      <path d="M26 57l9 9 17-19" fill="none" stroke="#000" stroke-width="7.5" stroke-linecap="round" stroke-linejoin="round"/>
    </mask>
    <rect x="40" y="15" width="50" height="50" rx="12" fill="${square}" mask="url(#gap)"/>
    <circle cx="39" cy="56" r="29" fill="${round}" mask="url(#tick)"/>`;
}

const scaled = (scale, shapes) =>
  `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">${shapes}</g>`;
const tile = (scale, radius = 0) =>
  `<rect width="100" height="100" rx="${radius}" fill="${accent}"/>${scaled(scale, mark('#fff', apricot))}`;

const ICONS = [
  ['assets/icon.png', 1024, tile(0.8)],
  ['assets/icon-foreground.png', 1024, scaled(0.54, mark('#fff', apricot))],
  ['assets/icon-monochrome.png', 1024, scaled(0.54, mark('#fff', '#fff'))],
  ['assets/splash.png', 512, tile(0.72, 50)],
  ['assets/notification-icon.png', 96, scaled(1.1, mark('#fff', '#fff'))],
  ['public/icon-192.png', 192, tile(0.8)],
  ['public/icon-512.png', 512, tile(0.7)],
];

const browser = await chromium.launch(launchOptions());
for (const [path, size, shapes] of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(
    `<body style="margin:0"><svg viewBox="0 0 100 100" display="block">${shapes}</svg>`,
  );
  await page.screenshot({ path, omitBackground: true });
}
await browser.close();
