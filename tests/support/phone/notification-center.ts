const copy = (value) => JSON.parse(JSON.stringify(value));

const MOST_PENDING_ON_IOS = 64;
/** Android may hold an inexact alarm back by as much as this. */
const INEXACT_DELAY_MS = 3_600_000;

const soonestFirst = (held) => [...held].sort((a, b) => a.trigger.timestamp - b.trigger.timestamp);

/** The system's side of notifications: what is pending, and what is in the shade. */
export class NotificationCenter {
  pending = new Map();
  shade = new Map();
  /** Everything that was ever shown. */
  fired = [];
  /** As the library counts: -1 is not asked, 0 denied and 1 allowed. */
  permission = -1;
  answer = 1;
  /** Android 14 starts with exact alarms denied. */
  allowsExact = false;
  calls = [];

  constructor(os) {
    this.os = os;
  }

  allow() {
    Object.assign(this, { permission: 1, allowsExact: true });
  }

  /** iOS refuses a request without permission, and silently keeps only the soonest. */
  add(notification, trigger) {
    const isIos = this.os === 'ios';
    if (isIos && this.permission !== 1) throw new Error('Source is not authorized');
    const delay = isIos || this.allowsExact ? 0 : INEXACT_DELAY_MS;
    this.pending.set(notification.id, copy({ notification, trigger, delay }));
    for (const late of isIos
      ? soonestFirst(this.pending.values()).slice(MOST_PENDING_ON_IOS)
      : []) {
      this.pending.delete(late.notification.id);
    }
  }

  remove(ids) {
    for (const id of ids) [this.pending, this.shade].forEach((held) => held.delete(id));
  }

  deliverUntil(now) {
    for (const held of soonestFirst(this.pending.values())) {
      if (held.trigger.timestamp + held.delay > now) continue;
      this.pending.delete(held.notification.id);
      if (this.permission !== 1) continue;
      this.shade.set(held.notification.id, held);
      this.fired.push(held);
    }
  }

  times = () =>
    [...this.pending.values()].map(({ trigger }) => trigger.timestamp).sort((a, b) => a - b);

  /** react-native-notify-kit's native half. */
  module() {
    const settings = async () => ({
      authorizationStatus: this.permission,
      android: { alarm: this.allowsExact || this.os === 'ios' ? 1 : 0 },
    });
    const noted = (name) => async (given) => void this.calls.push([name, given && copy(given)]);
    return {
      getConstants: () => ({ ANDROID_API_LEVEL: 35 }),
      getTriggerNotifications: async () => [...this.pending.values()],
      getDisplayedNotifications: async () => [...this.shade.values()],
      getNotificationSettings: settings,
      isChannelBlocked: async () => false,
      requestPermission: async () => {
        this.permission = this.answer;
        return settings();
      },
      createTriggerNotification: async (notification, trigger) => {
        this.calls.push(['schedule', notification.id]);
        this.add(notification, trigger);
      },
      cancelNotification: async (id) => this.remove([id]),
      cancelAllNotificationsWithIds: async (ids) => this.remove(ids),
      createChannel: noted('createChannel'),
      setNotificationCategories: noted('setNotificationCategories'),
      openNotificationSettings: noted('openNotificationSettings'),
      openAlarmPermissionSettings: noted('openAlarmPermissionSettings'),
    };
  }
}
