import type { NotificationAccess } from '../../engine/device';
import { strings } from '../strings';
import { useDevice } from './context';
import { useNotificationAccess } from './notification-access';

/** What keeps reminders from arriving, or from arriving on time. */
export interface ReminderObstacle {
  cause: keyof NotificationAccess | 'unasked';
  text: string;
  /** Null in a browser, where the text says what to do. */
  remedy: { label: string; onPress(): void } | null;
}

export function useReminderObstacle(): ReminderObstacle | null {
  const { openSettings } = useDevice().notifications;
  const { access, askOnce } = useNotificationAccess();
  const { blocked, blockedInBrowser, late } = strings.reminders;
  const inSettings = (cause: keyof NotificationAccess, text: string): ReminderObstacle => ({
    cause,
    text,
    remedy: openSettings && {
      label: strings.access.openSettings,
      onPress: () => void openSettings(cause),
    },
  });

  if (access?.notifications === 'unasked') {
    const remedy = { label: strings.access.allow, onPress: askOnce };
    return { cause: 'unasked', text: blocked, remedy };
  }
  if (access?.notifications === 'denied') {
    return inSettings('notifications', openSettings ? blocked : blockedInBrowser);
  }
  return access?.exactAlarms === 'denied' ? inSettings('exactAlarms', late) : null;
}
