import { test as base, expect } from '@playwright/test';
import { at } from '../support/home';
import { appOn } from './app';

export { expect };

export const test = base.extend({
  /** Where the clock starts. It runs on from there. 6 January 2027 is a Wednesday. */
  time: ['2027-01-06 09:00', { option: true }],

  /** The app, not yet opened. An error that reaches the page fails the test. */
  fresh: async ({ page, context, time, locale }, use) => {
    const errors = [];
    context.on('weberror', (error) => errors.push(error.error().message));
    await context.clock.install({ time: at(time) });
    await use(appOn(page, locale));
    expect(errors).toEqual([]);
  },

  /** Sam and Kai's empty list. */
  app: async ({ fresh }, use) => {
    await fresh.onboard();
    await use(fresh);
  },
});

export async function openWidget(context) {
  const page = await context.newPage();
  await page.goto('/widget');
  const widget = page.getByTestId('widget');
  return {
    page,
    widget,
    tap: (title) => widget.getByRole('checkbox', { name: title }).click(),
    expectRows: (titles) => appOn(page).expectRows(titles, widget),
  };
}

export async function reopen(context, path = '/') {
  const app = appOn(await context.newPage());
  await app.page.goto(path);
  return app;
}

export async function goTo(app, time) {
  await app.saved();
  await app.page.clock.setSystemTime(at(time));
  await app.page.reload();
}

/** Stands in for the system's notifications, which a headless browser does not show. */
export function catchNotifications(context, permission = 'granted') {
  return context.addInitScript((answer) => {
    window.shown = [];
    window.Notification = class {
      static permission = 'default';
      static requestPermission = async () => (this.permission = answer);
      constructor(title, { body }) {
        window.shown.push(Object.assign(this, { title, body, at: Date.now() }));
      }
      close() {
        this.isClosed = true;
      }
    };
  }, permission);
}

export const shownNotifications = (page) =>
  page.evaluate(() => JSON.parse(JSON.stringify(window.shown)));

export async function clipboardAfter(app, share) {
  await app.page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await share();
  await expect(app.page.getByText('Copied to the clipboard.')).toBeVisible();
  return app.page.evaluate(() => navigator.clipboard.readText());
}

export async function paste(app, text) {
  await app.page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.page.evaluate((copied) => navigator.clipboard.writeText(copied), text);
  await app.entry.press('ControlOrMeta+v');
}

export async function addList(app, title) {
  await app.button('Lists').click();
  await app.page.getByRole('textbox', { name: 'New list' }).fill(title);
  await app.button('Create').click();
  await app.back();
}
