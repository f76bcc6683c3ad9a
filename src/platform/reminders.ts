import { AppState, Platform } from 'react-native';
import notifee, { AlarmType, AndroidImportance, TriggerType } from 'react-native-notify-kit';
import type { HeldReminder } from '../core/reminders/reconcile';
import { wordsFor } from '../core/words/catalogue';
import { readLocale } from './locale';
import type { NotificationAccess } from '../engine/device';
import type { RemindersPort } from '../engine/ports';
import { ACTIONS, carriedBy, CATEGORY, toNotification } from './notification-format';
import { CHANNEL, notifications } from './notifications';

/** The library refuses a time that has passed, and a moment has gone by since the plan was made. */
const SOONEST_MS = 2000;

let access: NotificationAccess | undefined;
let isSetUp = false;
/** A force stop on Android drops the alarms but not the library's list of them. */
let mayHaveLostAlarms = Platform.OS === 'android';

const allowsExact = (): boolean => access?.exactAlarms !== 'denied';

async function setUp(): Promise<void> {
  const { channel: name } = wordsFor(readLocale()).reminders;
  await notifee.createChannel({
    id: CHANNEL,
    name,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await notifee.setNotificationCategories([{ id: CATEGORY, actions: [...ACTIONS] }]);
  isSetUp = true;
}

export const reminders: RemindersPort = {
  async held() {
    const pending = await notifee.getTriggerNotifications();
    const shown = await notifee.getDisplayedNotifications();
    access = await notifications.access();
    // Only the user's opening the app ends a force stop, so a widget tap need not set them again.
    const setAllAgain = mayHaveLostAlarms && AppState.currentState === 'active';
    if (setAllAgain) mayHaveLostAlarms = false;

    return [...pending, ...shown].flatMap(({ notification }, index): HeldReminder[] => {
      const carried = carriedBy(notification);
      if (!carried) return [];
      const isStale = setAllAgain || carried.isExact !== allowsExact();
      const state = index >= pending.length ? 'shown' : isStale ? 'stale' : 'pending';
      return [{ ...carried, state }];
    });
  },

  async schedule(reminder) {
    // iOS refuses these without permission. They are planned again once it is given.
    if (Platform.OS === 'ios' && access?.notifications !== 'granted') return;
    if (!isSetUp) await setUp();
    await notifee.createTriggerNotification(toNotification(reminder, allowsExact()), {
      type: TriggerType.TIMESTAMP,
      timestamp: Math.max(reminder.fireAt, Date.now() + SOONEST_MS),
      // Where exact alarms are denied, the library sets an inexact one.
      alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
    });
  },

  cancel: (id) => notifee.cancelNotification(id),
};
