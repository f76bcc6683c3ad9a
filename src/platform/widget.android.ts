import { PixelRatio } from 'react-native';
import {
  getWidgetInfo,
  requestWidgetUpdateById,
  type WidgetInfo,
} from 'react-native-android-widget';
import { WIDGET_NAME } from '../core/identity';
import type { WidgetSize } from '../core/widget/layout';
import { widgetView, type WidgetView } from '../core/widget/view';
import { androidWidget } from '../widget/android/android-widget';
import type { WidgetHost } from './widget-host';

/** Launchers can report a little more room than they give. */
const SLACK = 6;

/** Drawing makes two bitmaps, so a view that is already up is not drawn again. */
const drawn = new Map<number, string>();

export function sizeOf({ width, height }: WidgetInfo): WidgetSize {
  return { width, height: height - SLACK, fontScale: PixelRatio.getFontScale() };
}

function drawingOf(info: WidgetInfo, view: WidgetView): string {
  return JSON.stringify([view, sizeOf(info)]);
}

export function draw(info: WidgetInfo, view: WidgetView): ReturnType<typeof androidWidget> {
  drawn.set(info.widgetId, drawingOf(info, view));
  return androidWidget(view);
}

export const widget: WidgetHost = {
  // A tap runs the engine itself here, so nothing is ever queued.
  readQueue: async () => null,
  async publish(snapshot) {
    for (const info of await getWidgetInfo(WIDGET_NAME)) {
      const view = widgetView(snapshot, [], Date.now(), sizeOf(info));
      if (drawn.get(info.widgetId) === drawingOf(info, view)) continue;
      await requestWidgetUpdateById({ ...info, renderWidget: () => draw(info, view) });
    }
  },
};
