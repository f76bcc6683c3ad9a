import { cpSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { generateSW } from 'workbox-build';
import { expo } from './expo.mjs';

const SCRIPTS = '_expo/static/js/web';
/** What Metro builds, which has its hash in its name. */
const HASHED = /\b(_expo|assets)\//;
const ROUTES = ['away', 'lists', 'privacy', 'recap', 'settings', 'task', 'widget'];

// With live bindings, Metro cannot put off a default import until its first use.
const env = { EXPO_UNSTABLE_LIVE_BINDINGS: '0' };
expo(['export', '--platform', 'web', '--output-dir', 'dist'], { env });
rmSync('dist/metadata.json');

// SQLite's worker starts with the page, but for the widget's, which has no database. The page's
// own script then opens the household, and the screens' script loads meanwhile.
const script = (name) =>
  `/${SCRIPTS}/${readdirSync(`dist/${SCRIPTS}`).find((file) => file.startsWith(name))}`;
const startWorker = `location.pathname.startsWith('/widget') || (sqliteWorker = new Worker('${script('worker-')}'))`;
// The first use of Intl loads its data for the whole process, so a spare thread goes first.
const loadIntl = `new Worker('data:,new Intl.DateTimeFormat().format();new Intl.NumberFormat();close()')`;
const page = readFileSync('dist/index.html', 'utf8')
  .replace('<title>', `<script>${startWorker};${loadIntl}</script>$&`)
  .replace('</body>', `<script src="${script('screens-')}" defer></script>$&`);
writeFileSync('dist/index.html', page);

await generateSW({
  globDirectory: 'dist',
  globPatterns: ['**/*.{html,js,json,png,wasm}'],
  // Expo puts SQLite's WebAssembly under assets/node_modules, which Workbox would skip.
  globIgnores: [],
  swDest: 'dist/sw.js',
  navigateFallback: '/index.html',
  importScripts: ['/notification-tap.js', '/earlier-releases.js'],
  // One of those that is not precached is from an earlier release.
  runtimeCaching: [
    {
      urlPattern: HASHED,
      handler: 'CacheFirst',
      options: { cacheName: 'earlier-releases', matchOptions: { ignoreSearch: true } },
    },
  ],
  // Chromium compiles a script once, at install, but only if it is kept under its own address.
  dontCacheBustURLsMatching: HASHED,
  inlineWorkboxRuntime: true,
  sourcemap: false,
  // A new release takes over at once, and shows from the next load.
  skipWaiting: true,
  clientsClaim: true,
});

// A page for each route, so that a reload works on a server that only serves files.
for (const page of [...ROUTES.map((route) => `${route}/index.html`), '404.html']) {
  cpSync('dist/index.html', `dist/${page}`);
}
