import { EventEmitter } from 'node:events';
import vm from 'node:vm';
import { appBundle } from './build';
import { contextOn } from './clock';
import { Gestures } from './gestures';
import { expoModules, turboModules } from './native-modules';
import { Screen } from './screen';

const scripts = {};
const engineIds = {};

/** Whatever a test has no use for does nothing. */
function withNoOps(module) {
  const fallback = (name) => (name === 'getConstants' ? () => ({}) : function noOp() {});
  const get = (target, name) =>
    name in target || typeof name === 'symbol' || name === 'then' ? target[name] : fallback(name);
  return module && new Proxy(module, { get });
}

const modulesFrom = (known) =>
  new Proxy(
    {},
    { get: (made, name) => (made[name] ??= withNoOps(name in known ? known[name] : {})) },
  );

/** One life of the app's process: the exported bundle, whole, over faked native modules. */
export class Runtime {
  screen = new Screen();
  gestures = new Gestures(this);
  tasks = new Map();
  databases = [];
  timers = new Set();
  /** The modules that have run: their source, and what they export. */
  loaded = [];
  factories = new Map();
  callable = {};

  constructor(phone, { isHeadless }) {
    this.phone = phone;
    this.appState = isHeadless ? 'background' : 'active';
    // Hermes keeps the zone that it started in.
    if (phone.zone) process.env.TZ = phone.zone;
    const context = (this.context = contextOn(phone));
    const timer =
      (start) =>
      (run, delay, ...given) => {
        const handle = start(() => this.isDead || run(...given), delay);
        this.timers.add(handle);
        return handle;
      };
    const turbo = modulesFrom({ ...turboModules(phone, this), ...this.gestures.modules() });
    Object.assign(context, {
      RN$Bridgeless: true,
      RN$registerCallableModule: (name, get) => (this.callable[name] = get),
      RN$handleException: (error) => phone.errors.push(error.stack ?? String(error)),
      __nativeComponentRegistry__hasComponent: () => true,
      nativeModuleProxy: turbo,
      nativeFabricUIManager: withNoOps(this.screen.manager()),
      nativeLoggingHook: (text, level) => level > 2 && phone.errors.push(text),
      setTimeout: timer(setTimeout),
      setInterval: timer(setInterval),
      clearTimeout,
      clearInterval,
      requestAnimationFrame: (run) => timer(setTimeout)(run, 0),
      cancelAnimationFrame: clearTimeout,
      TextEncoder,
      expo: {
        modules: modulesFrom(expoModules(phone, this)),
        EventEmitter,
        NativeModule: class {},
        SharedObject: class {},
        SharedRef: class {},
        getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }),
        reloadAppAsync: async () => void setImmediate(() => this.isDead || phone.replaceRuntime()),
      },
    });
    this.watchModules();
    (scripts[phone.os] ??= new vm.Script(appBundle(phone.os))).runInContext(context);
  }

  watchModules() {
    let define;
    const get = () => (factory, id, dependencies) => {
      const watched = (...given) => {
        this.loaded.push({ factory, module: given[4] });
        factory(...given);
      };
      this.factories.set(id, factory);
      define(watched, id, dependencies);
    };
    Object.defineProperty(this.context, '__d', { get, set: (given) => (define = given) });
  }

  hasRun = (text) => this.loaded.some(({ factory }) => String(factory).includes(text));

  engine() {
    engineIds[this.phone.os] ??= [...this.factories].find(([, factory]) =>
      String(factory).includes('.openEngine='),
    )[0];
    return this.context.__r(engineIds[this.phone.os]).openEngine();
  }

  emit = (...event) => this.callable.RCTDeviceEventEmitter().emit(...event);

  become(appState) {
    this.appState = appState;
    this.emit('appStateDidChange', { app_state: appState });
  }

  /** Resolves when the task has finished, or the process has died. */
  headlessTask(name, data) {
    return new Promise((resolve) => {
      const id = this.tasks.size + 1;
      this.tasks.set(id, resolve);
      this.context.RN$AppRegistry.startHeadlessTask(id, name, data);
    });
  }

  showScreens() {
    this.context.RN$AppRegistry.runApplication('main', {
      rootTag: 1,
      initialProps: {},
      fabric: true,
    });
  }

  /** A dead process never hears back from its database. */
  watchSql = async (when, sql) => {
    if (!this.isDead) this.phone[when]?.(sql);
    if (this.isDead) await new Promise(() => {});
  };

  kill() {
    this.isDead = true;
    this.timers.forEach(clearTimeout);
    this.databases.forEach((db) => db.close());
    this.tasks.forEach((finish) => finish());
  }
}
