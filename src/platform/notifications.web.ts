import type { Notifications, Permission } from '../engine/device';
import { onOpenTask } from './opened-task';

const PERMISSIONS: Record<NotificationPermission, Permission> = {
  granted: 'granted',
  denied: 'denied',
  default: 'unasked',
};

export const notifications: Notifications = {
  // Safari on an iPhone has no notifications until the page is installed.
  access: async () => ({
    notifications: PERMISSIONS[globalThis.Notification?.permission ?? 'denied'],
    exactAlarms: null,
  }),
  async ask() {
    await Notification.requestPermission();
  },
  openSettings: null,
  onOpenTask,
};
