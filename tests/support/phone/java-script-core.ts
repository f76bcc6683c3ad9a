import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import which from 'which';
import { extensionBundle } from './build';
import { SET_CLOCK } from './clock';
import { IosExtension } from './ios-extension';

export const JSC = which.sync('jsc', { nothrow: true });

/** The extension in the engine that iOS gives it, with no JIT, and a new process for each call. */
export class JscExtension extends IosExtension {
  evaluate(name, ...given) {
    const file = path.join(this.phone.folder, 'extension.js');
    const steps = [
      `globalThis.phoneClock = () => ${this.phone.now}`,
      SET_CLOCK,
      extensionBundle(),
      `globalThis.__expoWidgetLayout = (${this.layout})`,
      `print(JSON.stringify(${name}(...${JSON.stringify(given)})))`,
    ];
    writeFileSync(file, steps.join('\n;\n'));
    return JSON.parse(execFileSync(JSC, ['--useJIT=false', file], { encoding: 'utf8' }));
  }
}
