import * as v from 'valibot';
import { parseJson } from '../json';
import { ChoreSchema, DaySchema, LocaleSchema, SettingsSchema } from '../model';

export const SNAPSHOT_FORMAT = 1;

const { nameA, nameB, sortMode, hideCompleted, widgetTextSize, widgetOpacity } =
  SettingsSchema.entries;

const SnapshotSchema = v.object({
  version: v.literal(SNAPSHOT_FORMAT),
  updatedAt: v.number(),
  listTitle: v.string(),
  nameA,
  nameB,
  sortMode,
  hideCompleted,
  textSize: widgetTextSize,
  opacity: widgetOpacity,
  locale: LocaleSchema,
  /** The last queued tap that the app has saved. */
  acknowledged: v.nullish(v.string(), null),
  items: v.array(ChoreSchema),
  /** The tasks that did not fit, as counts. `back` says how many done ones reopen on each day. */
  rest: v.object({ open: v.number(), done: v.number(), back: v.record(DaySchema, v.number()) }),
});

/** All that a widget knows of the household. The app alone writes it. */
export type Snapshot = v.InferOutput<typeof SnapshotSchema>;

/** Null where there is none yet, or none that this release can read. */
export function parseSnapshot(json: string | null | undefined): Snapshot | null {
  return parseJson(SnapshotSchema, json);
}
