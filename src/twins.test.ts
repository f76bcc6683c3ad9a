import { readdirSync } from 'node:fs';
import { expect, test } from 'vitest';

// Metro tries x.web.ts, x.ts, x.web.tsx and then x.tsx, and takes the first that it finds.
test('no x.ts hides a platform’s x.tsx from Metro', () => {
  const files = readdirSync('src', { recursive: true });
  const twins = files.filter((file) => /\.(web|ios|android)\.tsx$/.test(file));
  expect(twins).not.toEqual([]);
  expect(twins.filter((twin) => files.includes(twin.replace(/\.\w+\.tsx$/, '.ts')))).toEqual([]);
});
