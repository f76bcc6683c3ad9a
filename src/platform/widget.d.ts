import type { WidgetHost } from './widget-host';

/** Metro picks the Android, iOS or web twin. */
export declare const widget: WidgetHost;
