import type { WidgetTaskHandlerProps } from 'react-native-android-widget';
import { wordsFor } from '../core/words/catalogue';
import { readLocale } from '../platform/locale';
import { isDoubleTap, newTap, type TapTarget, type Touch } from '../core/widget/taps';
import { messageView, widgetView, type WidgetView } from '../core/widget/view';
import { draw, sizeOf } from '../platform/widget.android';
import { TICK_ACTION } from '../widget/android/android-widget';
import { openEngine } from './engine';

/** Our patch stamps a click as it arrives, since its job may run late, or twice. */
type Click = TapTarget & { tappedAt: number };

const lastTouches = new Map<number, Touch>();

/** Runs headless, for a tap, a new size, or a wake from WidgetClock.java, which names no widget. */
export async function androidWidgetTask(task: WidgetTaskHandlerProps): Promise<void> {
  const { widgetAction, widgetInfo, clickAction, clickActionData } = task;
  if (widgetAction === 'WIDGET_DELETED') return;
  const size = sizeOf(widgetInfo);
  const show = (view: () => WidgetView): void => {
    if (widgetInfo.widgetId) task.renderWidget(draw(widgetInfo, view()));
  };

  const engine = await openEngine().catch(() => null);
  if (!engine) return show(() => messageView(wordsFor(readLocale()).widget.cannotRead, size));

  if (clickAction === TICK_ACTION) {
    const { taskId, done, row, tappedAt: at } = clickActionData as unknown as Click;
    if (!isDoubleTap(lastTouches.get(widgetInfo.widgetId), { row, at })) {
      lastTouches.set(widgetInfo.widgetId, { row, at });
      engine.dispatch({ type: 'widgetTap', tap: newTap(`${at}-${taskId}`, taskId, done, at) });
    }
  }
  const settled = engine.refresh();
  show(() => widgetView(engine.snapshotOf(engine.state), [], Date.now(), size));
  await settled;
  if (engine.state.saveFailure !== null)
    show(() => messageView(wordsFor(readLocale()).widget.notSaved, size));
}
