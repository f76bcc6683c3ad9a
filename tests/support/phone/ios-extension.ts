import vm from 'node:vm';
import { extensionBundle } from './build';
import { contextOn } from './clock';

const copy = (value) => JSON.parse(JSON.stringify(value));
let script;

/** As on a phone that is 390 points wide. */
const SIZES = {
  systemSmall: { width: 158, height: 158 },
  systemMedium: { width: 338, height: 158 },
  systemLarge: { width: 338, height: 354 },
};

/** UserDefaults throws on a null. */
function storable(props) {
  if (/[:,[]null/.test(JSON.stringify(props).replace(/"(\\.|[^"\\])*"/g, '""'))) {
    throw new Error('Not a property list');
  }
  return copy(props);
}

/** The widget extension: expo-widgets' own JavaScript runtime, and what the patched Swift does. */
export class IosExtension {
  layout = '';
  timeline = [];
  pressed = {};

  constructor(phone) {
    this.phone = phone;
  }

  /** The app's side of the App Group. */
  module() {
    const setLayout = (layout) => (this.layout = layout);
    const updateTimeline = (entries) => (this.timeline = storable(entries));
    const getTimeline = async () =>
      this.timeline.map((entry) => ({ ...entry, props: this.props() }));
    return {
      Widget: function Widget(_name, layout) {
        setLayout(layout);
        return { updateTimeline, getTimeline };
      },
    };
  }

  props = () => ({ ...this.timeline[0]?.props, ...this.pressed });

  restart() {
    this.context = contextOn(this.phone);
    (script ??= new vm.Script(extensionBundle())).runInContext(this.context);
    this.context.__expoWidgetLayout = vm.runInContext(`(${this.layout})`, this.context);
  }

  call(name, environment) {
    if (!this.context) this.restart();
    const given = {
      widgetFamily: 'systemLarge',
      colorScheme: 'light',
      timestamp: this.phone.now,
      ...environment,
    };
    return copy(this.context[name]({ ...this.props(), size: SIZES[given.widgetFamily] }, given));
  }

  render = (environment) => this.call('__expoWidgetRender', environment);

  press(target, environment) {
    const result = this.call('__expoWidgetHandlePress', {
      ...environment,
      target,
      pressed: target,
    });
    this.pressed = storable({ ...this.pressed, ...result });
    this.phone.notifications.remove(result.endedReminders ?? []);
  }
}
