import { memo, useState, type ReactNode } from 'react';
import { Banner } from '../parts/banner';
import { Button } from '../parts/button';
import { useOverview } from '../shell/household';
import { useReminderObstacle, type ReminderObstacle } from '../shell/use-reminder-obstacle';

/** Says what to allow, while some task has a reminder that would be lost or late. */
export const PermissionBanner = memo(function PermissionBanner(): ReactNode {
  const obstacle = useReminderObstacle();
  const [dismissed, setDismissed] = useState<ReminderObstacle['cause'] | null>(null);
  const isNews = obstacle !== null && obstacle.cause !== dismissed;
  const matters = useOverview(({ reminders }) => isNews && reminders > 0);
  if (!obstacle || !matters) return null;
  return (
    <Banner text={obstacle.text} onDismiss={() => setDismissed(obstacle.cause)}>
      {obstacle.remedy && <Button {...obstacle.remedy} />}
    </Banner>
  );
});
