import vm from 'node:vm';

const FRAME_MS = 16;
const SIMPLE = ['String', 'Number', 'Boolean', 'BigInt', 'Undefined', 'HostObject'];

/**
 * The native half of react-native-worklets. The UI thread is a second JavaScript context, which
 * gets a worklet as source text and a copy of its closure, and cannot call a plain function.
 */
export function uiThread(app, errors) {
  const ui = vm.createContext(vm.constants.DONT_CONTEXTIFY);
  const inUi = (source) => vm.runInContext(source, ui);

  // What C++ keeps behind a value that may cross: how to make it on either side.
  const makers = new WeakMap();
  const plain = (props) => app.Object.fromEntries(Object.entries(props));
  const behind = (make, handle = plain({ __serializableRef: true })) => {
    makers.set(handle, make);
    return handle;
  };
  // A hole in an array comes with no handle.
  const unpack = (handle, side) => handle && makers.get(handle)(side);
  const kept = (make) => {
    const made = new Map();
    return (side) => made.get(side) ?? made.set(side, make(side)).get(side);
  };
  const simple = (value) => behind(() => value);
  const object = (props) => (side) =>
    side.Object.fromEntries(Object.entries(props).map(([key, one]) => [key, unpack(one, side)]));
  const list = (items, side) => side.Array.from(items, (handle) => unpack(handle, side));
  const array = (items) => behind((side) => list(items, side));
  const worklet = (props) => behind(kept((side) => side.__valueUnpacker(object(props)(side))));

  const run = (work) => {
    try {
      const result = work();
      ui.__callMicrotasks?.();
      return result;
    } catch (error) {
      errors.push(error.stack);
    }
  };
  const runSync = (job) => unpack(unpack(job, ui)(), app);
  const later = (work) => app.setTimeout(() => run(work), 0);

  const proxy = {
    ...Object.fromEntries(SIMPLE.map((type) => [`createSerializable${type}`, simple])),
    createSerializableNull: () => simple(null),
    createSerializableArray: array,
    createSerializableObject: (props, isKept) => behind((isKept ? kept : (f) => f)(object(props))),
    createSerializableLEGACY: (props) => behind(object(props)),
    createSerializableSet: (items) => behind((side) => new side.Set(list(items, side))),
    createSerializableMap: (keys, values) =>
      behind(
        (side) => new side.Map(list(keys, side).map((key, n) => [key, unpack(values[n], side)])),
      ),
    createSerializableRegExp: (source, flags) => simple(new RegExp(source, flags)),
    createSerializableWorklet: worklet,
    createSerializableInitializer: worklet,
    createSerializableNonWorkletFunction(callback) {
      const make = (side) =>
        side === app ? callback : behind(make, ui.__remoteFunctionUnpacker(callback.name));
      return behind(make);
    },
    createSynchronizable(initial) {
      const cell = { value: initial };
      const make = (side) => side.__synchronizableUnpacker(behind(make, plain({ cell })));
      return behind(make, plain({ cell }));
    },
    synchronizableGetBlocking: ({ cell }) => unpack(cell.value, app),
    synchronizableSetBlocking: ({ cell }, value) => void (cell.value = value),
    createShareable(_host, initial, _isSync, decorate) {
      const host = () => ui.__shareableHostUnpacker(unpack(initial, ui), unpack(decorate, ui));
      return behind(kept(host));
    },
    loadUnpackers(...given) {
      for (const code of given.filter((_, index) => index % 3 === 0)) inUi(`(${code})()`);
    },
    runOnUISync: runSync,
    runOnRuntimeSyncWithId: (_id, job) => runSync(job),
    scheduleOnUI: (jobs) => later(() => unpack(jobs, ui).forEach((job) => job())),
    scheduleOnRN: (callback, given) =>
      app.setTimeout(() => unpack(callback, app)(...(given ? unpack(given, app) : [])), 0),
    getStaticFeatureFlag: () => false,
    setDynamicFeatureFlag() {},
    getUIRuntimeHolder: () => ({}),
    getUISchedulerHolder: () => ({}),
  };

  Object.assign(ui, {
    ...Object.fromEntries(SIMPLE.map((type) => [`_createSerializable${type}`, simple])),
    _createSerializableNull: proxy.createSerializableNull,
    _createSerializableArray: array,
    global: ui,
    performance,
    _WORKLET: true,
    __RUNTIME_KIND: 2,
    __RUNTIME_NAME: 'UI',
    __workletsModuleProxy: proxy,
    _getAnimationTimestamp: () => performance.now(),
    __nativeRequestAnimationFrame: (frame) =>
      app.setTimeout(() => run(() => frame(performance.now())), FRAME_MS),
  });
  app.__workletsModuleProxy = proxy;
  return { globals: ui, call: (handle, ...given) => run(() => unpack(handle, ui)(...given)) };
}
