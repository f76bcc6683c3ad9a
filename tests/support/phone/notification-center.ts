const copy = (value) => JSON.parse(JSON.stringify(value));

/** The system's side of notifications: what is pending, and what is in the shade. */
export class NotificationCenter {
  pending = new Map();
  shade = new Map();
  /** Everything that was ever shown. */
  fired = [];
  /** As the library counts: -1 is not asked, 0 denied and 1 allowed. */
  permission = 1;
  answer = 1;
  allowsExact = true;
  calls = [];

  remove(ids) {
    for (const id of ids) [this.pending, this.shade].forEach((held) => held.delete(id));
  }

  deliverUntil(now) {
    const due = [...this.pending.values()].filter(({ trigger }) => trigger.timestamp <= now);
    for (const held of due.sort((a, b) => a.trigger.timestamp - b.trigger.timestamp)) {
      this.pending.delete(held.notification.id);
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
      android: { alarm: this.allowsExact ? 1 : 0 },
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
        this.pending.set(notification.id, copy({ notification, trigger }));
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
