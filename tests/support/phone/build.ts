import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { expo } from '../../../scripts/expo.mjs';

const EXPORT = '.expo/phone';
const WIDGETS = 'node_modules/expo-widgets';

/** Makes the JavaScript that ships: both phones' bundles, and the iOS extension's runtime. */
export function setup() {
  // Plain JavaScript in place of Hermes bytecode, so that Node can run it.
  expo(['export', '-p', 'android', '-p', 'ios', '--no-bytecode', '--output-dir', EXPORT], {
    stdio: 'pipe',
  });
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  execFileSync(process.execPath, [`${WIDGETS}/scripts/build-bundle.mjs`, process.cwd()], { env });
}

export function appBundle(os) {
  const folder = `${EXPORT}/_expo/static/js/${os}`;
  return readFileSync(`${folder}/${readdirSync(folder)[0]}`, 'utf8');
}

export function extensionBundle() {
  return readFileSync(`${WIDGETS}/bundle/build/ExpoWidgets.bundle`, 'utf8');
}
