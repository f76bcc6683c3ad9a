import { describe, expect, test } from 'vitest';
import { DAILY } from '../support/home';
import { JSC, JscExtension } from '../support/phone/java-script-core';
import { newPhone, storedEvents } from './phone-test';

if (!JSC) {
  process.stderr.write(
    'Skipped: the iOS widget in JavaScriptCore. It needs `jsc`, which Debian has in libjavascriptcoregtk-4.0-bin.\n',
  );
}

async function household(Extension) {
  const phone = newPhone('ios', '2027-03-13 17:00');
  if (Extension) phone.extension = new Extension(phone);
  phone.notifications.allow();
  await phone.onboard('👩‍🌾 Jo', 'e\u0301lise');
  const reminded = { dueTime: '18:00', reminderOffsetMin: 0 };
  await phone.add('Dishes', { repeat: DAILY, assignee: 'A', takeTurns: true, ...reminded });
  await phone.add('לקנות 2 ביצים', { dueDate: '2027-03-20', assignee: 'both' });
  await phone.add('<b>A&B</b>', { dueDate: '2027-03-01' });
  phone.kill();
  return phone;
}

describe.skipIf(!JSC)('the iOS widget in JavaScriptCore', () => {
  test('draws every entry and size as it does in Node, over a clock change', async () => {
    const phone = await household();
    const { layout, timeline, entries } = phone.extension;
    const real = Object.assign(new JscExtension(phone), { layout, timeline, entries });
    for (const timestamp of entries) {
      for (const widgetFamily of ['systemSmall', 'systemMedium', 'systemLarge']) {
        const environment = { timestamp, widgetFamily };
        expect(real.render(environment)).toEqual(phone.extension.render(environment));
      }
    }
  });

  test('takes a press, which moves the reminder on and reaches the app', async () => {
    const phone = await household(JscExtension);
    await phone.tapWidget('Dishes');
    expect(phone.widgetRows()).toContain('✓Dishes');
    expect(phone.notifications.times()[0]).toBe(Date.UTC(2027, 2, 14, 22));
    await phone.open();
    expect(storedEvents(phone)).toMatchObject([{ title: 'Dishes', completedAt: phone.now }]);
  });
});
