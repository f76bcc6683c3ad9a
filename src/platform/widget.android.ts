import { PixelRatio } from 'react-native';
import {
  getWidgetInfo,
  requestWidgetUpdateById,
  type WidgetInfo,
} from 'react-native-android-widget';
import { WIDGET_NAME } from '../core/identity';
import type { WidgetSize } from '../core/widget/layout';
import type { Snapshot } from '../core/widget/snapshot';
import type { Tap } from '../core/widget/taps';
import { widgetView, type WidgetView } from '../core/widget/view';
import { androidWidget } from '../widget/android/android-widget';
import { keepSnapshot, keptSnapshot } from './kept-snapshot';
import { readLocale } from './locale';
import type { WidgetHost } from './widget-host';

/** Launchers can report a little more room than they give. */
const SLACK = 6;

/** More than the tallest widget on a phone has rows for. */
const KEPT_TASKS = 24;

/** The taps that wait for the database to open. Every drawing shows them as done. */
export const waitingTaps: Tap[] = [];

/** What a widget of any size shows. */
export type Content = (size: WidgetSize) => WidgetView;

export const listOf =
  (snapshot: Snapshot | null): Content =>
  (size) =>
    widgetView(snapshot, waitingTaps, Date.now(), size, snapshot?.locale ?? readLocale());

/** Every drawing is of this, so one that had to wait cannot bring back an older state. */
let latest: Content | undefined;
let kept: Content | undefined;

/** Drawing makes two bitmaps, so a view that is already up is not drawn again. */
const drawn = new Map<number, string>();

function viewFor({ width, height }: WidgetInfo): { view: WidgetView; key: string } {
  const size = { width, height: height - SLACK, fontScale: PixelRatio.getFontScale() };
  const view = (latest ?? listOf(null))(size);
  return { view, key: JSON.stringify([view, size]) };
}

export function setContent(content: Content): void {
  latest = content;
}

/** The list to draw a tap on before the engine has given one, if one was kept from before the tap. */
export function keptList({ at }: Tap): Content | null {
  const snapshot = latest && latest !== kept ? null : keptSnapshot();
  // An older tap is one that the system is delivering again, perhaps after it was undone.
  return snapshot && at >= snapshot.updatedAt ? (kept = listOf(snapshot)) : null;
}

export function draw(info: WidgetInfo): ReturnType<typeof androidWidget> {
  const { view, key } = viewFor(info);
  drawn.set(info.widgetId, key);
  return androidWidget(view);
}

export async function redrawAll(): Promise<void> {
  if (!latest) return;
  for (const info of await getWidgetInfo(WIDGET_NAME)) {
    if (drawn.get(info.widgetId) === viewFor(info).key) continue;
    await requestWidgetUpdateById({ ...info, renderWidget: draw });
  }
}

export const widget: WidgetHost = {
  // A tap runs the engine itself here, so nothing is ever queued.
  readQueue: async () => null,
  publish(snapshot, top) {
    keepSnapshot(top(KEPT_TASKS));
    setContent(listOf(snapshot));
    return redrawAll();
  },
};
