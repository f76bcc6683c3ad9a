import { expect } from './fixtures';

const interceptWorker = (context) =>
  context.addInitScript(() => {
    const send = Worker.prototype.postMessage;
    Worker.prototype.postMessage = function (message) {
      const fault = sessionStorage.getItem('fault');
      const type = sessionStorage.getItem('faultType');
      if (!fault || (type && type !== message.type)) send.call(this, message);
      else if (fault !== 'hang')
        this.dispatchEvent(new MessageEvent('message', { data: { id: message.id, error: fault } }));
    };
  });

/** Onboards with the test standing between the page and SQLite's worker. */
export async function onboardWithFaults(app) {
  await interceptWorker(app.page.context());
  await app.onboard();
}

/** Answers the worker's messages, or those of one type, with this error. */
export const setFault = (page, fault, faultType = '') =>
  page.evaluate((values) => void Object.assign(sessionStorage, values), { fault, faultType });

/** Writes over part of the database's file, which the browser keeps behind a 4 KB header. */
export async function overwrite(app, offset, bytes) {
  await app.saved();
  await app.page.goto('/manifest.json');
  await expect(() =>
    app.page.evaluate(
      async ([position, data]) => {
        const folder = await (
          await navigator.storage.getDirectory()
        ).getDirectoryHandle('expo-sqlite');
        for await (const handle of folder.values()) {
          if ((await handle.getFile()).size < 20_000) continue;
          const writer = await handle.createWritable({ keepExistingData: true });
          await writer.write({
            type: 'write',
            position: 4096 + position,
            data: new Uint8Array(data),
          });
          await writer.close();
        }
      },
      [offset, bytes],
    ),
  ).toPass();
  await app.page.goto('/');
}

/** Ruins page 7, the index of event ids, which no load reads and every tick writes. */
export const ruinHistory = (app) => overwrite(app, 6 * 4096, Array(100).fill(7));

/** Leaves no room in localStorage for one more character. */
export const fillStorage = (page) =>
  page.evaluate(() => {
    let filler = '';
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.setItem('filler', filler + 'x'.repeat(size));
        filler += 'x'.repeat(size);
      } catch {
        // Too much: half as much may fit.
      }
    }
  });

export const freeStorage = (page) => page.evaluate(() => localStorage.removeItem('filler'));
