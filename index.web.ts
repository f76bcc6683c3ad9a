import { startEarly } from './src/boot/early-start';
import { install } from './src/boot/install';
import { loadLanguage } from './src/boot/page-language';

// The screens are a script of their own, which the page has loaded by then: see build-web.mjs.
const loaded = new Promise((resolve) => addEventListener('DOMContentLoaded', resolve));
void Promise.all([startEarly().then(loadLanguage), loaded]).then(
  () => import('./src/boot/screens'),
);
addEventListener('load', install);
