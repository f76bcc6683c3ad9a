import { test as base } from 'vitest';
import { Rig } from './rig';

/** A test that is given a rig, with Sam and Kai's household open on it. */
export const test = base.extend({
  rig: async ({ task: _task }, use) => {
    const rig = await new Rig().onboard();
    await use(rig);
    await rig.dispose();
  },
});
