import { memo, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import type { Household } from '../../core/household';
import { strings } from '../../core/strings';
import { Banner } from '../parts/banner';
import { useDevice, useEngine, useEngineState } from '../shell/context';
import { useNotificationAccess } from '../shell/notification-access';

/** The hint waits until there is a list worth putting on the home screen. */
const TASKS_BEFORE_HINT = 3;

function hasReminders({ tasks }: Household): boolean {
  for (const task of tasks.values()) if (task.reminderOffsetMin !== null) return true;
  return false;
}

function NotificationsOffBanner({ onDismiss }: { onDismiss(): void }): ReactNode {
  const { openSettings } = useDevice().notifications;
  const { access, askOnce } = useNotificationAccess();
  const { blocked, browserHelp } = strings.reminders;
  const props = { isWarning: true, onDismiss, text: blocked };
  if (access?.notifications === 'unasked') {
    return <Banner {...props} action={{ label: strings.settings.allow, onPress: askOnce }} />;
  }
  if (!openSettings) return <Banner {...props} text={`${blocked} ${browserHelp}`} />;
  const onPress = (): void => void openSettings('notifications');
  return <Banner {...props} action={{ label: strings.settings.openSettings, onPress }} />;
}

/** At most one banner: that reminders cannot appear, or else how to add the widget. */
export const ListBanners = memo(function ListBanners(): ReactNode {
  const { dispatch, household } = useEngine();
  const { access } = useNotificationAccess();
  const [wasWarned, setWarned] = useState(false);
  const isOff = !wasWarned && access !== null && access.notifications !== 'granted';
  const shouldWarn = useEngineState(() => isOff && hasReminders(household));
  const shouldHint = useEngineState(
    ({ settings }) => !settings.widgetHintDismissed && household.tasks.size >= TASKS_BEFORE_HINT,
  );

  if (shouldWarn) return <NotificationsOffBanner onDismiss={() => setWarned(true)} />;
  if (!shouldHint) return null;
  const { title, ios, android, web } = strings.list.hint;
  return (
    <Banner
      heading={title}
      text={Platform.select({ ios, android, default: web })}
      onDismiss={() => dispatch({ type: 'editSettings', edit: { widgetHintDismissed: true } })}
    />
  );
});
