import { memo, useState, type ReactNode } from 'react';
import { Banner } from '../parts/banner';
import { Button } from '../parts/button';
import { useOverview } from '../shell/household';
import { useReminderObstacle, type ReminderObstacle } from '../shell/use-reminder-obstacle';

interface Dismissal {
  cause: ReminderObstacle['cause'];
  reminders: number;
}

/** Says what to allow, while some task has a reminder that would be lost or late. */
export const PermissionBanner = memo(function PermissionBanner(): ReactNode {
  const obstacle = useReminderObstacle();
  const reminders = useOverview((overview) => (obstacle ? overview.reminders : 0));
  const [dismissed, setDismissed] = useState<Dismissal | null>(null);
  // One more reminder, from the quick choices say, is news again.
  const known = obstacle?.cause === dismissed?.cause ? (dismissed?.reminders ?? 0) : 0;
  if (!obstacle || reminders <= known) return null;
  return (
    <Banner
      text={obstacle.text}
      onDismiss={() => setDismissed({ cause: obstacle.cause, reminders })}
    >
      {obstacle.remedy && <Button {...obstacle.remedy} />}
    </Banner>
  );
});
