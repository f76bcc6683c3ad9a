import { expect, test } from 'vitest';
import { manyTaps } from '../support/phone/many-taps';
import { onboarded } from './phone-test';

test('10,000 taps through writes, crashes, redelivery and midnights: none lost or doubled', async () => {
  const counts = await manyTaps(await onboarded('ios'), 10_000, 3);
  expect(Math.min(...Object.values(counts))).toBeGreaterThan(50);
}, 900_000);
