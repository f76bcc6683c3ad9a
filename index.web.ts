import './src/boot/early-start';
import { install } from './src/boot/install';

// A script of its own, which the page has loaded by then: see scripts/build-web.mjs.
addEventListener('DOMContentLoaded', () => void import('./src/boot/screens'));
addEventListener('load', install);
