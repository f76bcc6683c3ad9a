import { AppState, Platform } from 'react-native';
import notifee, { AlarmType, AndroidImportance, TriggerType } from 'react-native-notify-kit';
import { CATEGORY, type Circumstances } from '../core/reminders/notification';
import type { HeldReminder } from '../core/reminders/reminder';
import { wordsFor } from '../core/words/catalogue';
import type { NotificationAccess } from '../engine/device';
import type { RemindersPort } from '../engine/ports';
import { readLocale } from './locale';
import { actionsIn, carriedBy, toNotification } from './notification-format';
import { CHANNEL, notifications } from './notifications';

/** The library refuses a time that has passed, and a moment has gone by since the plan was made. */
const SOONEST_MS = 2000;

let access: NotificationAccess | undefined;
/** The language in which the channel and the actions were last named. */
let namedIn: string | undefined;
/** A force stop on Android drops the alarms but not the library's list of them. */
let mayHaveLostAlarms = Platform.OS === 'android';

function circumstances(): Circumstances {
  return { isExact: access?.exactAlarms !== 'denied', tag: readLocale().tag };
}

async function nameIn(tag: string): Promise<void> {
  const { channel: name } = wordsFor({ tag }).reminders;
  await notifee.createChannel({
    id: CHANNEL,
    name,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await notifee.setNotificationCategories([{ id: CATEGORY, actions: actionsIn(tag) }]);
  namedIn = tag;
}

export const reminders: RemindersPort = {
  async held() {
    const pending = await notifee.getTriggerNotifications();
    const shown = await notifee.getDisplayedNotifications();
    access = await notifications.access();
    const { isExact, tag } = circumstances();
    // Even with nothing to schedule, since the iOS widget may add a reminder later.
    if (namedIn !== tag) await nameIn(tag);
    // Only the user's opening the app ends a force stop, so a widget tap need not set them again.
    const setAllAgain = mayHaveLostAlarms && AppState.currentState === 'active';
    if (setAllAgain) mayHaveLostAlarms = false;

    return [...pending, ...shown].flatMap(({ notification }, index): HeldReminder[] => {
      const carried = carriedBy(notification);
      if (!carried) return [];
      const isStale = setAllAgain || carried.isExact !== isExact || carried.tag !== tag;
      const state = index >= pending.length ? 'shown' : isStale ? 'stale' : 'pending';
      return [{ ...carried, state }];
    });
  },

  async schedule(reminder) {
    // iOS refuses these without permission. They are planned again once it is given.
    if (Platform.OS === 'ios' && access?.notifications !== 'granted') return;
    await notifee.createTriggerNotification(toNotification(reminder, circumstances()), {
      type: TriggerType.TIMESTAMP,
      timestamp: Math.max(reminder.fireAt, Date.now() + SOONEST_MS),
      // Where exact alarms are denied, the library sets an inexact one.
      alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
    });
  },

  cancel: (id) => notifee.cancelNotification(id),
};
