import assert from 'node:assert/strict';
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

/** `redraws(of:)` in the patch: the times of a timeline's entries. */
function entryTimes(now, minutes = []) {
  const times = [0, 1, 2, 3, 4, 5].flatMap((offset) =>
    [0, ...minutes.filter((minute) => minute > 0)].map((minute) => {
      const day = new Date(now);
      day.setDate(day.getDate() + offset);
      return day.setHours(0, minute, 0, 0);
    }),
  );
  return [now, ...times.filter((time) => time > now)].slice(0, 6);
}

/** The widget extension: expo-widgets' own JavaScript runtime, and what the patched Swift does. */
export class IosExtension {
  layout = '';
  timeline = [];
  pressed = {};
  /** When each entry that WidgetKit holds comes on show. */
  entries = [];
  /** How often the app has asked for a reload, of which iOS grants only some dozens a day. */
  reloadsAsked = 0;

  constructor(phone) {
    this.phone = phone;
  }

  /** The app's side of the App Group. */
  module() {
    const setLayout = (layout) => (this.layout = layout);
    const updateTimeline = (entries) => {
      this.timeline = storable(entries);
      this.reloadsAsked++;
      this.reload();
    };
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

  reload(time = this.phone.now) {
    this.entries = entryTimes(time, this.props().redrawMinutes);
  }

  /** The entry on show. WidgetKit asks for more at the last one, and when the clock is set back. */
  entryTime() {
    const { now } = this.phone;
    if (!(this.entries[0] <= now)) this.reload();
    while (this.entries.at(-1) <= now) this.reload(this.entries.at(-1));
    return this.entries.findLast((time) => time <= now);
  }

  restart() {
    this.context = contextOn(this.phone);
    (script ??= new vm.Script(extensionBundle())).runInContext(this.context);
    this.context.__expoWidgetLayout = vm.runInContext(`(${this.layout})`, this.context);
  }

  evaluate(name, props, environment) {
    if (!this.context) this.restart();
    return copy(this.context[name](props, environment));
  }

  call(name, environment) {
    const given = {
      widgetFamily: 'systemLarge',
      colorScheme: 'light',
      timestamp: this.entryTime(),
      ...environment,
    };
    return this.evaluate(name, { ...this.props(), size: SIZES[given.widgetFamily] }, given);
  }

  render = (environment) => this.call('__expoWidgetRender', environment);

  press(target, environment) {
    const { notifications } = this.phone;
    const carried = (held) =>
      [...held.values()].map(({ notification }) => notification.data.reminder);
    const held = { pending: carried(notifications.pending), shown: carried(notifications.shade) };
    const given = { ...environment, target, pressed: target, held };
    const result = storable(this.call('__expoWidgetHandlePress', given));
    const { endedReminders = [], addedReminders = [], ...kept } = result;
    this.pressed = { ...this.pressed, ...kept };
    notifications.remove(endedReminders);
    // Without permission the system refuses, and the extension does not listen.
    if (notifications.permission === 1) addedReminders.forEach((added) => this.add(added));
    this.reload();
  }

  /** The system goes by the request itself, and react-native-notify-kit by its userInfo. */
  add({ id, title, body, category, fireAt, userInfo }) {
    const { __notifee_notification: notification, __notifee_trigger: trigger, ...data } = userInfo;
    assert.deepEqual(
      [id, title, body, category, fireAt, data],
      [
        notification.id,
        notification.title,
        notification.body,
        notification.ios.categoryId ?? '',
        trigger.timestamp,
        notification.data,
      ],
    );
    this.phone.notifications.add(notification, trigger);
  }
}
