import { appendTap, isDoubleTap, newTap, parseQueue, type TapTarget } from '../../core/widget/taps';
import { choresOn } from '../../core/widget/view';
import { snapshotIn, type WidgetProps } from './props';
import { remindersAfterPress, type Held, type ReminderResult } from './reminders';

export function press(
  props: WidgetProps,
  { taskId, done, row }: TapTarget,
  held: Held,
): WidgetProps & Partial<ReminderResult> {
  // The entry's own date is when it was drawn, which may be yesterday.
  const touch = { row, at: Date.now() };
  if (isDoubleTap(props.lastTouch, touch)) return {};

  const snapshot = snapshotIn(props);
  const taps = parseQueue(props.queue);
  const tap = newTap(`${touch.at}-${Math.random().toString(36).slice(2)}`, taskId, done, touch.at);
  const queued = { queue: appendTap(taps, snapshot?.acknowledged ?? null, tap), lastTouch: touch };
  if (!snapshot) return queued;
  const chores = choresOn(snapshot, [...taps, tap], tap.day);
  return { ...queued, ...remindersAfterPress(tap, chores, snapshot, held) };
}
