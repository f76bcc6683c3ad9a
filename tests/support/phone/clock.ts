import vm from 'node:vm';

export const SET_CLOCK = `
  globalThis.Date = class extends Date {
    constructor(...given) { super(...(given.length ? given : [phoneClock()])); }
    static now() { return phoneClock(); }
  };`;

/** A JavaScript context whose Date reads the phone's clock. */
export function contextOn(phone) {
  const context = vm.createContext(vm.constants.DONT_CONTEXTIFY);
  context.phoneClock = () => phone.now;
  vm.runInContext(SET_CLOCK, context);
  return context;
}
