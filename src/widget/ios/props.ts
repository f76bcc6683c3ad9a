import { parseSnapshot, type Snapshot } from '../../core/widget/snapshot';

/** What the extension keeps in UserDefaults. A null would throw there, so objects go as JSON. */
export interface WidgetProps {
  /** Written by the app. */
  snapshot?: string;
  /** Written by the app: its language, for as long as there is no snapshot. */
  tag?: string;
  /** Written by the app, and read by the patched timeline provider. */
  redrawMinutes?: number[];
  /** In points. Added by the patched timeline provider. */
  size?: { width: number; height: number };
  /** Written by presses, under a key that the app never writes. */
  queue?: string;
  lastTouch?: { row: number; at: number };
}

let parsed: { json?: string; snapshot: Snapshot | null } = { snapshot: null };

/** Each entry of a timeline is drawn from the same text, and the extension has only 30 MB. */
export function snapshotIn({ snapshot: json }: WidgetProps): Snapshot | null {
  if (json !== parsed.json) parsed = { json, snapshot: parseSnapshot(json) };
  return parsed.snapshot;
}
