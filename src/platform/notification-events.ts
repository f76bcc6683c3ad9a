import notifee, { EventType, type Event } from 'react-native-notify-kit';
import type { Command } from '../core/commands/command';
import { carriedBy, DONE, SNOOZE } from './notification-format';
import { openTask } from './opened-task';

const WAKING_EVENTS = [EventType.DELIVERED, EventType.APP_BLOCKED, EventType.CHANNEL_BLOCKED];

/**
 * Turns Done and Snooze into commands. A delivery, or a change of permission, is a chance to plan
 * further ahead, and comes with none.
 */
export function onNotificationEvent(handle: (command: Command | null) => Promise<void>): void {
  async function onEvent({ type, detail }: Event): Promise<void> {
    const occurrence = carriedBy(detail.notification)?.occurrence;
    const action = detail.pressAction?.id;
    if (type === EventType.PRESS && occurrence) openTask(occurrence.taskId);
    else if (
      type === EventType.ACTION_PRESS &&
      occurrence &&
      (action === DONE || action === SNOOZE)
    ) {
      const { taskId, day } = occurrence;
      const done = { type: 'setDone', taskIds: [taskId], done: true, countsFor: day } as const;
      await handle(action === SNOOZE ? { type: 'snooze', taskId, day } : done);
    } else if (WAKING_EVENTS.includes(type)) await handle(null);
  }
  notifee.onBackgroundEvent(onEvent);
  notifee.onForegroundEvent((event) => void onEvent(event));
}
