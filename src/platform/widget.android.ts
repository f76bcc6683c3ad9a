import { PixelRatio } from 'react-native';
import {
  getWidgetInfo,
  requestWidgetUpdateById,
  type WidgetInfo,
} from 'react-native-android-widget';
import { WIDGET_NAME } from '../core/identity';
import type { WidgetSize } from '../core/widget/layout';
import type { Snapshot } from '../core/widget/snapshot';
import { widgetView, type WidgetView } from '../core/widget/view';
import { androidWidget } from '../widget/android/android-widget';
import type { WidgetHost } from './widget-host';

/** Launchers can report a little more room than they give. */
const SLACK = 6;

/** What a widget of any size shows. */
export type Content = (size: WidgetSize) => WidgetView;

export const listOf =
  (snapshot: Snapshot | null): Content =>
  (size) =>
    widgetView(snapshot, [], Date.now(), size);

/** Every drawing is of this, so one that had to wait cannot bring back an older state. */
let latest: Content | undefined;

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
  publish(snapshot) {
    setContent(listOf(snapshot));
    return redrawAll();
  },
};
