import vm from 'node:vm';
import { extensionBundle } from './build';
import { contextOn } from './clock';

const copy = (value) => JSON.parse(JSON.stringify(value));
let script;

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
    const defaults = {
      widgetFamily: 'systemLarge',
      colorScheme: 'light',
      timestamp: this.phone.now,
    };
    return copy(this.context[name](this.props(), { ...defaults, ...environment }));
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
