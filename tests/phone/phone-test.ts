import { expect, onTestFinished } from 'vitest';
import { readTable } from '../support/database-file';
import { Phone } from '../support/phone/phone';

export const BOTH = ['android', 'ios'];

/** A phone with the app installed, on which no JavaScript error may go unnoticed. */
export function newPhone(os, time) {
  const phone = new Phone(os, time);
  onTestFinished(() => {
    phone.dispose();
    expect(phone.errors).toEqual([]);
  });
  return phone;
}

/** Past onboarding, with notifications and exact alarms allowed. */
export async function onboarded(os, time, ...names) {
  const phone = newPhone(os, time);
  phone.notifications.allow();
  await phone.onboard(...names);
  return phone;
}

/** Launches the app and draws its screens. Resolves once some text is on them. */
export async function launch(phone, text) {
  phone.kill();
  const runtime = phone.process(false);
  runtime.showScreens();
  await sees(runtime.screen, text);
  return runtime.screen;
}

export const sees = (screen, text) =>
  expect.poll(screen.texts).toContainEqual(expect.stringContaining(text));

export async function tap(screen, name) {
  await expect.poll(() => screen.control(name)).toBeDefined();
  screen.tap(name);
}

export const KEYBOARD = { screenX: 0, screenY: 500, width: 390, height: 344 };

/** Only iOS says that the keyboard is about to move. */
export function moveKeyboard({ os, runtime }, way) {
  for (const when of os === 'ios' ? ['Will', 'Did'] : ['Did']) {
    runtime.emit(`keyboard${when}${way}`, { endCoordinates: KEYBOARD });
  }
}

export const storedEvents = (phone) => readTable(phone.databaseFile, 'events');
export const callsTo = (phone, name) => phone.calls.filter(([called]) => called === name);
