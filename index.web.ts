import { openEarly } from './src/boot/engine';
import { install } from './src/boot/install';
import { loadLanguage } from './src/boot/page-language';

// Not at the top level: Expo throws and catches as it loads, and V8 would parse this script again.
const started = Promise.resolve().then(() => {
  // A page that needs the database has started its worker: see build-web.mjs.
  if ('sqliteWorker' in globalThis) openEarly();
  return loadLanguage();
});
// The screens are a script of their own, which the page has loaded by then: see build-web.mjs.
const loaded = new Promise((resolve) => addEventListener('DOMContentLoaded', resolve));
void Promise.all([started, loaded]).then(() => import('./src/boot/screens'));
addEventListener('load', install);
