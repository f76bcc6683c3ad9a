import type { WidgetPage } from '../engine/device';
import type { WidgetPort } from '../engine/ports';

export interface WidgetHost extends WidgetPort {
  /** Hears of taps that are queued while the app is on screen. Only a browser allows both. */
  onQueued?(listener: () => void): void;
  page?: WidgetPage;
}
