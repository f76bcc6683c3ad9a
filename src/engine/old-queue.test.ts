import { expect } from 'vitest';
import { test } from '../../tests/support/rig-test';

test('a queue that a crash brings back is not replayed, and the widget lets go of it', async ({
  rig,
}) => {
  const ids = await rig.addAll(Array(60).fill('milk'));
  ids.forEach((id) => rig.queueTap(id, true));
  const older = rig.queue;
  await rig.engine.refresh();
  rig.queueTap(ids[0], false);
  await rig.engine.refresh();

  rig.queue = older;
  await rig.restart();
  expect(rig.stored('events')).toHaveLength(59);
  expect(rig.widgetRows()[0]).toMatchObject({ id: ids[0], done: false });
});
