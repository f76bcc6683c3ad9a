import { Linking, Platform } from 'react-native';
import notifee, { AndroidNotificationSetting, AuthorizationStatus } from 'react-native-notify-kit';
import type { Notifications, Permission } from '../engine/device';
import { onOpenTask } from './opened-task';

export const CHANNEL = 'reminders';

const isAndroid = Platform.OS === 'android';

async function permissionFor(status: AuthorizationStatus): Promise<Permission> {
  if (status === AuthorizationStatus.NOT_DETERMINED) return 'unasked';
  const isBlocked =
    status === AuthorizationStatus.DENIED || (await notifee.isChannelBlocked(CHANNEL));
  return isBlocked ? 'denied' : 'granted';
}

export const notifications: Notifications = {
  async access() {
    const { authorizationStatus, android } = await notifee.getNotificationSettings();
    const exact = android.alarm === AndroidNotificationSetting.DISABLED ? 'denied' : 'granted';
    // Exact alarms became a permission in Android 12.
    const hasAlarmPermission = isAndroid && Number(Platform.Version) >= 31;
    return {
      notifications: await permissionFor(authorizationStatus),
      exactAlarms: hasAlarmPermission ? exact : null,
    };
  },
  async ask() {
    await notifee.requestPermission({ alert: true, sound: true, badge: false, carPlay: false });
  },
  openSettings(page) {
    if (page === 'exactAlarms') return notifee.openAlarmPermissionSettings();
    return isAndroid ? notifee.openNotificationSettings() : Linking.openSettings();
  },
  onOpenTask,
};
