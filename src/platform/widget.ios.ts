import { createWidget, type Widget } from 'expo-widgets';
import { compactJson } from '../core/json';
import { WIDGET_NAME } from '../core/identity';
import { redrawMinutes } from '../core/widget/redraws';
import layout from '../widget/ios/layout.generated';
import type { WidgetProps } from '../widget/ios/props';
import type { WidgetHost } from './widget-host';
import { readLocale } from './locale';

// The library types the layout as a function, but only ever passes on its source text.
const native: Widget<WidgetProps> = createWidget(WIDGET_NAME, layout as never);

export const widget: WidgetHost = {
  readQueue: async () => (await native.getTimeline())[0]?.props.queue ?? null,
  async publish(snapshot) {
    native.updateSnapshot({
      snapshot: snapshot ? compactJson(snapshot) : '',
      tag: readLocale().tag,
      redrawMinutes: redrawMinutes(snapshot),
    });
  },
};
