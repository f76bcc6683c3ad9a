import { memo, useState, type ReactNode } from 'react';
import type { Household } from '../../core/household';
import { Banner } from '../parts/banner';
import { Button } from '../parts/button';
import { useDevice, useEngine, useEngineState } from '../shell/context';
import { useNotificationAccess } from '../shell/notification-access';
import { strings } from '../strings';

function hasReminders({ tasks }: Household): boolean {
  for (const task of tasks.values()) if (task.reminderOffsetMin !== null) return true;
  return false;
}

function NotificationsOffBanner({ onDismiss }: { onDismiss(): void }): ReactNode {
  const { openSettings } = useDevice().notifications;
  const { access, askOnce } = useNotificationAccess();
  const { blocked, browserHelp } = strings.reminders;
  const canAsk = access?.notifications === 'unasked';
  return (
    <Banner
      text={canAsk || openSettings ? blocked : `${blocked} ${browserHelp}`}
      onDismiss={onDismiss}
    >
      {canAsk && <Button label={strings.access.allow} onPress={askOnce} />}
      {!canAsk && openSettings && (
        <Button
          label={strings.access.openSettings}
          onPress={() => void openSettings('notifications')}
        />
      )}
    </Banner>
  );
}

/** Says how to turn notifications on, while they are off and some task has a reminder. */
export const PermissionBanner = memo(function PermissionBanner(): ReactNode {
  const { household } = useEngine();
  const { access } = useNotificationAccess();
  const [wasWarned, setWarned] = useState(false);
  const isOff = !wasWarned && access !== null && access.notifications !== 'granted';
  const shouldWarn = useEngineState(() => isOff && hasReminders(household));
  return shouldWarn && <NotificationsOffBanner onDismiss={() => setWarned(true)} />;
});
