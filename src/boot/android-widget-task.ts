import type { WidgetTaskHandlerProps } from 'react-native-android-widget';
import { isDoubleTap, newTap, type Tap, type TapTarget, type Touch } from '../core/widget/taps';
import { messageView } from '../core/widget/view';
import { wordsFor } from '../core/words/catalogue';
import { readLocale } from '../platform/locale';
import {
  draw,
  keptList,
  listOf,
  redrawAll,
  setContent,
  waitingTaps,
  type Content,
} from '../platform/widget.android';
import { TICK_ACTION } from '../widget/android/android-widget';
import { openEngine } from './engine';

/** Our patch stamps a click as it arrives, since its job may run late, or twice. */
type Click = TapTarget & { tappedAt: number };

const lastTouches = new Map<number, Touch>();

function message(key: 'cannotRead' | 'notSaved'): Content {
  return (size) => messageView(wordsFor(readLocale()).aboutWidget[key], size, readLocale());
}

/** The tap that a click stands for, unless it is the second half of a double tap. */
function tapOf({ widgetInfo, clickAction, clickActionData }: WidgetTaskHandlerProps): Tap | null {
  if (clickAction !== TICK_ACTION) return null;
  const { taskId, done, row, tappedAt: at } = clickActionData as unknown as Click;
  if (isDoubleTap(lastTouches.get(widgetInfo.widgetId), { row, at })) return null;
  lastTouches.set(widgetInfo.widgetId, { row, at });
  return newTap(`${at}-${taskId}`, taskId, done, at);
}

/** Runs headless, for a tap, a new size, or a wake from WidgetClock.java, which names no widget. */
export async function androidWidgetTask(task: WidgetTaskHandlerProps): Promise<void> {
  const { widgetAction, widgetInfo } = task;
  if (widgetAction === 'WIDGET_DELETED') return;
  const show = (content: Content): void => {
    setContent(content);
    if (widgetInfo.widgetId) task.renderWidget(draw(widgetInfo));
  };

  const tap = tapOf(task);
  if (tap) waitingTaps.push(tap);
  // Loading the household takes longer the larger it is, and the finger should not wait for that.
  const early = tap && keptList(tap);
  if (early) show(early);

  const engine = await openEngine().catch(() => null);
  // Those of other jobs too, or this one would draw the list without them.
  const taps = waitingTaps.splice(0);
  if (!engine) return show(message('cannotRead'));

  for (const waiting of taps) engine.dispatch({ type: 'widgetTap', tap: waiting });
  const settled = engine.refresh();
  // What was drawn early is nearly always right, and is mended below where it is not.
  (early ? setContent : show)(listOf(engine.snapshotOf(engine.state)));
  await settled;
  if (engine.state.saveFailure !== null) show(message('notSaved'));
  // The same snapshot is not published twice, though it looks different on a new day.
  await redrawAll();
}
