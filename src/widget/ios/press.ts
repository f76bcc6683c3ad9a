import { remindersEndedBy } from '../../core/reminders/ended';
import { appendTap, isDoubleTap, newTap, parseQueue, type TapTarget } from '../../core/widget/taps';
import { choresOn } from '../../core/widget/view';
import { snapshotIn, type PressResult, type WidgetProps } from './props';

export function press(props: WidgetProps, { taskId, done, row }: TapTarget): PressResult {
  // The entry's own date is when it was drawn, which may be yesterday.
  const touch = { row, at: Date.now() };
  if (isDoubleTap(props.lastTouch, touch)) return {};

  const snapshot = snapshotIn(props);
  const taps = parseQueue(props.queue);
  const tap = newTap(`${touch.at}-${Math.random().toString(36).slice(2)}`, taskId, done, touch.at);
  const chore =
    snapshot && choresOn(snapshot, [...taps, tap], tap.day).find(({ id }) => id === taskId);
  return {
    queue: appendTap(taps, snapshot?.acknowledged ?? null, tap),
    lastTouch: touch,
    endedReminders: chore ? remindersEndedBy(chore) : [],
  };
}
