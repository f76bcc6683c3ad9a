import type { WidgetTaskHandlerProps } from 'react-native-android-widget';
import { isDoubleTap, newTap, type TapTarget, type Touch } from '../core/widget/taps';
import { messageView } from '../core/widget/view';
import { wordsFor } from '../core/words/catalogue';
import { readLocale } from '../platform/locale';
import { draw, listOf, redrawAll, setContent, type Content } from '../platform/widget.android';
import { TICK_ACTION } from '../widget/android/android-widget';
import { openEngine } from './engine';

/** Our patch stamps a click as it arrives, since its job may run late, or twice. */
type Click = TapTarget & { tappedAt: number };

const lastTouches = new Map<number, Touch>();

function message(key: 'cannotRead' | 'notSaved'): Content {
  return (size) => messageView(wordsFor(readLocale()).widget[key], size);
}

/** Runs headless, for a tap, a new size, or a wake from WidgetClock.java, which names no widget. */
export async function androidWidgetTask(task: WidgetTaskHandlerProps): Promise<void> {
  const { widgetAction, widgetInfo, clickAction, clickActionData } = task;
  if (widgetAction === 'WIDGET_DELETED') return;
  const show = (content: Content): void => {
    setContent(content);
    if (widgetInfo.widgetId) task.renderWidget(draw(widgetInfo));
  };

  const engine = await openEngine().catch(() => null);
  if (!engine) return show(message('cannotRead'));

  if (clickAction === TICK_ACTION) {
    const { taskId, done, row, tappedAt: at } = clickActionData as unknown as Click;
    if (!isDoubleTap(lastTouches.get(widgetInfo.widgetId), { row, at })) {
      lastTouches.set(widgetInfo.widgetId, { row, at });
      engine.dispatch({ type: 'widgetTap', tap: newTap(`${at}-${taskId}`, taskId, done, at) });
    }
  }
  const settled = engine.refresh();
  show(listOf(engine.snapshotOf(engine.state)));
  await settled;
  if (engine.state.saveFailure !== null) show(message('notSaved'));
  // The same snapshot is not published twice, though it looks different on a new day.
  await redrawAll();
}
