import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { expect } from 'vitest';
import { bundleProgram } from '../../../tests/support/program';
import { test } from '../../../tests/support/rig-test';

test('200 kills mid-save lose nothing acknowledged, and part no tick from its event', async ({
  rig,
}) => {
  await rig.close();
  const program = bundleProgram('endless-writer');

  const acknowledged = [];
  for (let run = 0; run < 200; run++) {
    const writer = spawn(process.execPath, [program, rig.folder, run]);
    writer.stdout.on('data', (lines) => acknowledged.push(...String(lines).trim().split('\n')));
    if (run % 2)
      writer.stdout.once('data', () => setTimeout(() => writer.kill('SIGKILL'), run % 5));
    expect((await once(writer, 'close'))[1]).toBe('SIGKILL');
  }

  await rig.open();
  expect(rig.connection.db.pragma('integrity_check', { simple: true })).toBe('ok');
  const tasks = rig.stored('tasks');
  const batches = new Map();
  for (const { title } of tasks) batches.set(title, (batches.get(title) ?? 0) + 1);
  expect(acknowledged.length).toBeGreaterThanOrEqual(200);
  expect(acknowledged.filter((title) => !batches.has(title))).toEqual([]);
  expect(new Set(batches.values())).toEqual(new Set([5]));
  expect(new Set(tasks.map(({ tick }) => tick.eventId))).toEqual(
    new Set(rig.stored('events').map(({ id }) => id)),
  );
}, 400_000);
