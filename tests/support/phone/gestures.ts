import { uiThread } from './worklets';

const STATE = { undetermined: 0, began: 2, cancelled: 3, active: 4, end: 5 };
const TO_WORKLET = 1;
const LAYOUT = 3;

/** The native halves of Gesture Handler and Reanimated: pans, and views that the UI thread moves. */
export class Gestures {
  handlers = new Map();
  listeners = new Map();
  /** By the view's tag, the props that were set without React. */
  animated = new Map();
  /** The tags of the views that would glide to a new place. */
  gliding = new Set();

  constructor(runtime) {
    this.runtime = runtime;
  }

  modules() {
    const { context, phone } = this.runtime;
    const change = (tag, changed) =>
      void this.handlers.set(tag, { ...this.handlers.get(tag), ...changed });
    // React Native's layer for older libraries, which Gesture Handler consults as it loads.
    context.RN$LegacyInterop_UIManager_getConstants = () => ({ ViewManagerNames: [] });
    context.RN$LegacyInterop_UIManager_getConstantsForViewManager = () => null;
    return {
      WorkletsModule: { installTurboModule: () => (this.ui = uiThread(context, phone.errors)) },
      ReanimatedModule: { installTurboModule: () => this.installReanimated() },
      RNGestureHandlerModule: {
        createGestureHandler: (_name, handlerTag, config) => change(handlerTag, config),
        updateGestureHandler: change,
        attachGestureHandler: (handlerTag, view, sendsTo) =>
          change(handlerTag, { handlerTag, view, sendsTo }),
        dropGestureHandler: (tag) => void this.handlers.delete(tag),
      },
    };
  }

  installReanimated() {
    const { context, phone, screen } = this.runtime;
    let ids = 0;
    Object.assign(this.ui.globals, {
      _updateProps: (changes) =>
        changes.forEach(({ shadowNodeWrapper, updates }) =>
          this.animated.set(shadowNodeWrapper.tag, updates),
        ),
      _maybeFlushUIUpdatesQueue() {},
    });
    context._REANIMATED_IS_REDUCED_MOTION = phone.reducesMotion;
    context.__reanimatedModuleProxy = {
      registerEventHandler: (handler, event, view) => {
        this.listeners.set(++ids, { handler, event, view });
        return ids;
      },
      unregisterEventHandler: (id) => this.listeners.delete(id),
      configureLayoutAnimationBatch: (batch) => {
        for (const { viewTag, config } of batch.filter(({ type }) => type === LAYOUT)) {
          this.gliding[config ? 'add' : 'delete'](viewTag);
          if (config) screen.commands.push([null, 'animate']);
        }
      },
      getStaticFeatureFlag: () => false,
      setDynamicFeatureFlag() {},
      getSettledUpdates: () => [],
      markNodeAsRemovable() {},
      unmarkNodeAsRemovable() {},
      unregisterCSSAnimations() {},
      unregisterCSSTransition() {},
    };
    return true;
  }

  /** A view and all that is inside it. */
  within(tag) {
    const { screen } = this.runtime;
    return screen.all(screen.all().filter((node) => node.tag === tag));
  }

  holds = (tag, name) => this.within(tag).includes(this.runtime.screen.control(name));
  glides = (name) => [...this.gliding].some((tag) => this.holds(tag, name));

  /** A finger on the row that holds a control. All that it does runs on the UI thread alone. */
  touch(name) {
    const pan = [...this.handlers.values()].find(
      ({ view, sendsTo }) => sendsTo === TO_WORKLET && this.holds(view, name),
    );
    const hearers = (event) =>
      [...this.listeners.values()].filter((one) => one.view === pan.view && one.event === event);
    let state = STATE.undetermined;
    let translationX = 0;
    const send = (eventName, more) => {
      const event = { eventName, handlerTag: pan.handlerTag, state, translationX, ...more };
      for (const { handler } of hearers(eventName)) this.ui.call(handler, performance.now(), event);
    };
    const become = (next) => {
      const oldState = state;
      state = next;
      send('onGestureHandlerStateChange', { oldState });
    };

    become(STATE.began);
    return {
      moveTo(x) {
        translationX = x;
        const isSwipe = x < pan.activeOffsetXStart || x > pan.activeOffsetXEnd;
        if (state === STATE.began && isSwipe) become(STATE.active);
        if (state === STATE.active) send('onGestureHandlerEvent');
      },
      lift: () => become(STATE.end),
      cancel: () => become(STATE.cancelled),
      /** How far the row is drawn from its place. */
      offset: () =>
        this.within(pan.view)
          .map(({ tag }) => this.animated.get(tag)?.transform[0].translateX)
          .find((x) => x !== undefined) ?? 0,
      /** Whether the bins behind the row are drawn. */
      isUncovered: () => this.within(pan.view)[0].children.length > 1,
    };
  }
}
