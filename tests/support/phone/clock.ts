import vm from 'node:vm';

const SET_CLOCK = new vm.Script(`
  globalThis.Date = class extends Date {
    constructor(...given) { super(...(given.length ? given : [phoneClock()])); }
    static now() { return phoneClock(); }
  };`);

/** A JavaScript context whose Date reads the phone's clock. */
export function contextOn(phone) {
  const context = vm.createContext(vm.constants.DONT_CONTEXTIFY);
  context.phoneClock = () => phone.now;
  SET_CLOCK.runInContext(context);
  return context;
}
