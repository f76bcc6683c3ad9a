import type { Device } from '../engine/device';
import { ads } from '../platform/ads';
import { tickFeedback } from '../platform/haptics';
import { notifications } from '../platform/notifications';
import { sharing } from '../platform/sharing';
import { widget } from '../platform/widget';
import { openEngine, startAfresh } from './engine';

export const device: Device = {
  openEngine,
  startAfresh,
  sharing,
  notifications,
  ads,
  tickFeedback,
  widgetPage: widget.page ?? null,
};
