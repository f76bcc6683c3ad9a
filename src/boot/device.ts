import type { Device } from '../engine/device';
import { ads } from '../platform/ads';
import { database } from '../platform/database';
import { tickFeedback } from '../platform/haptics';
import { notifications } from '../platform/notifications';
import { sharing } from '../platform/sharing';
import { widget } from '../platform/widget';
import { openEngine } from './engine';

export const device: Device = {
  openEngine,
  startAfresh: database.setAside,
  sharing,
  notifications,
  ads,
  tickFeedback,
  widgetPage: widget.page ?? null,
};
