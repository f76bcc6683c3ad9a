import { expect, test } from 'vitest';
import { liveFiveWeeks } from '../support/five-weeks';
import { CHORES, SET_UP_DAY } from '../support/household';
import { onboarded, storedEvents } from './phone-test';

const dayOf = (time) => new Date(time).toLocaleDateString('sv');

test.each([
  ['android', undefined],
  ['ios', 'systemSmall'],
  ['ios', 'systemMedium'],
  ['ios', 'systemLarge'],
])('the sample household lives for five weeks by its widget: %s %s', async (os, widgetFamily) => {
  const phone = await onboarded(os, `${SET_UP_DAY} 07:00`);
  for (const [title, fields] of CHORES) await phone.add(title, fields);
  const widget = () => phone.widget(widgetFamily && { widgetFamily });

  const credits = await liveFiveWeeks({
    goTo(time) {
      phone.kill();
      return phone.goTo(time);
    },
    see() {
      const { texts, boxes } = widget();
      return { texts, open: boxes.filter(({ isDone }) => !isDone).map(({ label }) => label) };
    },
    tick(title) {
      phone.now += 60_000;
      return phone.touch(widget().boxes.find((box) => box.title === title))();
    },
  });

  await phone.open();
  const events = storedEvents(phone).map(
    ({ completedAt, title, assignee }) => `${dayOf(completedAt)} ${title} ${assignee}`,
  );
  expect(events.sort()).toEqual(credits.sort());
  expect(credits).toHaveLength(286);
});
