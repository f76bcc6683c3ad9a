import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { SerialLoop } from './serial-loop';

beforeEach(() => void vi.useFakeTimers({ now: 0 }));
afterEach(() => void vi.useRealTimers());

/** A loop whose passes end in these ways, and then succeed. `times` has the start of each. */
function loopWith(...results) {
  const times = [];
  const loop = new SerialLoop(async () => (times.push(Date.now()), results.shift() ?? true));
  return { loop, times };
}

test('a save that fails is tried again, ever more patiently, until it holds', async () => {
  const { loop, times } = loopWith(...Array(5).fill(false));
  await loop.run();
  await vi.advanceTimersByTimeAsync(60_000);
  expect(times).toEqual([0, 500, 1500, 3500, 7500, 11_500]);
});

test('a change does not wait for the retry, and the next failure is retried soon', async () => {
  const { loop, times } = loopWith(false, true, false);
  await loop.run();
  await loop.run();
  await vi.advanceTimersByTimeAsync(10_000);
  await loop.run();
  await vi.advanceTimersByTimeAsync(10_000);
  expect(times).toEqual([0, 0, 10_000, 10_500]);
});

test('a pass that throws is tried again too', async () => {
  const pass = vi.fn().mockRejectedValueOnce(new Error('refused')).mockResolvedValue(true);
  await expect(new SerialLoop(pass).run()).rejects.toThrow('refused');
  await vi.advanceTimersByTimeAsync(500);
  expect(pass).toHaveBeenCalledTimes(2);
});

test('changes that come together share a pass, and a stop waits for it and ends the retries', async () => {
  const { loop, times } = loopWith(false);
  void loop.run();
  void loop.run();
  await loop.stop();
  expect(times).toEqual([0]);
  await vi.advanceTimersByTimeAsync(60_000);
  expect(times).toEqual([0]);
});
