import { cpSync, readdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { serveDist } from '../../scripts/serve.mjs';
import { expect, test } from './fixtures';
import { tour } from './tour';

test("a whole day's use asks nothing of any other host", async ({
  fresh: app,
  context,
  baseURL,
}) => {
  const hosts = new Set();
  context.on('request', (request) => hosts.add(new URL(request.url()).origin));
  await tour(app, () => {});
  await app.page.goto('/recap');
  await app.button('Share picture').click();
  await expect(app.page.getByText('Picture downloaded.')).toBeVisible();
  await app.page.clock.fastForward('24:00:00');
  hosts.delete('null');
  expect([...hosts]).toEqual([baseURL]);
});

test('the web app is installable, and asks the browser to keep its storage', async ({
  fresh: app,
  page,
  context,
}) => {
  await context.addInitScript(
    () => (navigator.storage.persist = async () => (window.askedToKeep = true)),
  );
  await app.onboard();
  await page.waitForFunction(() => window.askedToKeep);
  const { errors, data } = await (await context.newCDPSession(page)).send('Page.getAppManifest');
  expect(errors).toEqual([]);
  for (const { src } of JSON.parse(data).icons)
    expect((await page.request.get(src)).ok()).toBe(true);
});

test('a copy of dist/ works on its own, and picks up a new release', async ({ page }, testInfo) => {
  const folder = testInfo.outputPath('site');
  cpSync('dist', folder, { recursive: true });
  const server = await serveDist(folder);
  await page.goto(server.url);
  await page.waitForFunction(() => navigator.serviceWorker.controller);

  const change = (file, from, to) =>
    writeFileSync(`${folder}/${file}`, readFileSync(`${folder}/${file}`, 'utf8').replace(from, to));
  change('index.html', '<html', '<html data-release="next"');
  change('sw.js', /(url:"index.html",revision:")\w+/, '$1next');
  await expect(async () => {
    await page.reload();
    await expect(page.locator('html')).toHaveAttribute('data-release', 'next', { timeout: 2500 });
  }).toPass();
  await expect(page.getByText('Who shares the chores?')).toBeVisible();
  server.close();
});

test('a page that stays open over a new release can still load every file of its own', async ({
  page,
  context,
}, testInfo) => {
  const folder = testInfo.outputPath('site');
  cpSync('dist', folder, { recursive: true });
  const server = await serveDist(folder);
  await page.goto(server.url);
  await page.waitForFunction(() => navigator.serviceWorker.controller);

  // Each release gives every script and the WebAssembly a new name, and the server drops the old.
  const hashed = () =>
    readdirSync(folder, { recursive: true }).filter((file) =>
      /[0-9a-f]{32}\.(js|wasm)$/.test(file),
    );
  const own = hashed();
  for (const release of ['second', 'third']) {
    let worker = readFileSync(`${folder}/sw.js`, 'utf8');
    for (const file of hashed()) {
      const renamed = file.replace(/[^/]*$/, `${release}-$&`);
      renameSync(`${folder}/${file}`, `${folder}/${renamed}`);
      worker = worker.replace(file, renamed);
    }
    writeFileSync(`${folder}/sw.js`, worker);
    await page.evaluate(async () => {
      const { serviceWorker } = navigator;
      const takeover = new Promise((resolve) => (serviceWorker.oncontrollerchange = resolve));
      await (await serviceWorker.ready).update();
      await takeover;
    });
  }
  await (await context.newPage()).goto(`${server.url}/manifest.json`);
  const statuses = await page.evaluate(
    (files) => Promise.all(files.map(async (file) => (await fetch(`/${file}`)).status)),
    own,
  );
  expect(own.length).toBeGreaterThanOrEqual(3);
  expect(statuses).toEqual(own.map(() => 200));

  for (const open of context.pages()) await open.close();
  await expect(async () => {
    const next = await context.newPage();
    await next.goto(`${server.url}/manifest.json`);
    await next.waitForTimeout(500);
    const isKept = await next.evaluate(() => caches.has('earlier-releases'));
    await next.close();
    expect(isKept).toBe(false);
  }).toPass();
  server.close();
});
