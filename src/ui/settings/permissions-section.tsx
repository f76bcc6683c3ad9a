import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { NotificationAccess, Permission } from '../../engine/device';
import { Button } from '../parts/button';
import { Line, Section } from '../parts/section';
import { Type } from '../parts/type';
import { useDevice } from '../shell/context';
import { useNotificationAccess } from '../shell/notification-access';
import { strings } from '../strings';

const words = strings.access;

const styles = StyleSheet.create({ status: { marginRight: 6 } });

interface PermissionProps {
  page: keyof NotificationAccess;
  permission: Permission;
}

function PermissionLine({ page, permission }: PermissionProps): ReactNode {
  const { openSettings } = useDevice().notifications;
  const { askOnce } = useNotificationAccess();
  return (
    <>
      <Line label={words[page]}>
        <Type tone={permission === 'denied' ? 'overdue' : 'muted'} style={styles.status}>
          {words.permissions[permission]}
        </Type>
      </Line>
      {permission === 'unasked' && <Button kind="soft" label={words.allow} onPress={askOnce} />}
      {permission !== 'unasked' && openSettings && (
        <Button
          kind="soft"
          label={words.openSettings}
          name={words.openSettingsFor[page]}
          onPress={() => void openSettings(page)}
        />
      )}
    </>
  );
}

export function PermissionsSection(): ReactNode {
  const { openSettings } = useDevice().notifications;
  const { access } = useNotificationAccess();
  if (!access) return null;

  let note: string | null = null;
  if (access.exactAlarms === 'denied') note = words.exactAlarmsHelp;
  else if (!openSettings) {
    note = access.notifications === 'denied' ? strings.reminders.browserHelp : words.whileOpen;
  }
  return (
    <Section heading={words.reminders} note={note}>
      <PermissionLine page="notifications" permission={access.notifications} />
      {access.exactAlarms && <PermissionLine page="exactAlarms" permission={access.exactAlarms} />}
    </Section>
  );
}
