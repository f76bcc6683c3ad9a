import { memo, useState, type ReactNode } from 'react';
import { Banner } from '../parts/banner';
import { Button } from '../parts/button';
import { useEngine, useEngineState } from '../shell/context';
import { hasReminders } from '../shell/notification-access';
import { useReminderObstacle, type ReminderObstacle } from '../shell/use-reminder-obstacle';

/** Says what to allow, while some task has a reminder that would be lost or late. */
export const PermissionBanner = memo(function PermissionBanner(): ReactNode {
  const { household } = useEngine();
  const obstacle = useReminderObstacle();
  const [dismissed, setDismissed] = useState<ReminderObstacle['cause'] | null>(null);
  const isNews = obstacle !== null && obstacle.cause !== dismissed;
  const matters = useEngineState(() => isNews && hasReminders(household));
  if (!obstacle || !matters) return null;
  return (
    <Banner text={obstacle.text} onDismiss={() => setDismissed(obstacle.cause)}>
      {obstacle.remedy && <Button {...obstacle.remedy} />}
    </Banner>
  );
});
