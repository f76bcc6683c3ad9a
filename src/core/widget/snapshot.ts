import * as v from 'valibot';
import { dayOf } from '../calendar';
import { Format1ChoreSchema } from '../format-1';
import { parseJson } from '../json';
import { ChoreSchema, DaySchema, LocaleSchema, SettingsSchema } from '../model';
import { TallySchema } from './tally';

export const SNAPSHOT_FORMAT = 2;

const { nameA, nameB, sortMode, hideCompleted, widgetTextSize, widgetOpacity } =
  SettingsSchema.entries;

const HEAD = {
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
};

const SnapshotSchema = v.object({
  version: v.literal(SNAPSHOT_FORMAT),
  ...HEAD,
  takenOn: DaySchema,
  /** The whole list, where it fits. */
  items: v.array(ChoreSchema),
  /** How many of the tasks that did not fit are in To do. */
  rest: TallySchema,
  /** How many are due in each other list that has dates, oldest list first. */
  others: v.array(v.object({ title: v.string(), due: TallySchema })),
});

/** All that a widget knows of the household. The app alone writes it. */
export type Snapshot = v.InferOutput<typeof SnapshotSchema>;

const Format1Schema = v.pipe(
  v.object({
    version: v.literal(1),
    ...HEAD,
    items: v.array(Format1ChoreSchema),
    rest: v.object({ open: v.number(), back: v.record(DaySchema, v.number()) }),
  }),
  v.transform(({ rest, ...old }): Snapshot => {
    const takenOn = dayOf(old.updatedAt);
    // Its counts take in repeats whose day has not come, so they say nothing about To do.
    const until = rest.open + Object.keys(rest.back).length > 0 ? takenOn : null;
    return { ...old, version: SNAPSHOT_FORMAT, takenOn, rest: { days: {}, until }, others: [] };
  }),
);

const AnyFormatSchema = v.union([SnapshotSchema, Format1Schema]);

/** Null where there is none yet, or none that this release can read. */
export function parseSnapshot(json: string | null | undefined): Snapshot | null {
  return parseJson(AnyFormatSchema, json);
}
