import * as v from 'valibot';

export const LIMITS = {
  nameLength: 20,
  listTitleLength: 40,
  taskTitleLength: 120,
  tasks: 10_000,
  lists: 100,
  pastedLines: 1_000,
  every: { daily: 365, weekly: 52, monthly: 12 },
} as const;

export const ASSIGNEES = ['A', 'B', 'both', 'none'] as const;
export const SORT_MODES = ['added', 'due', 'assignee'] as const;
export const REMINDER_OFFSETS = [0, 10, 30, 60] as const;
export const TEXT_SIZES = ['S', 'M', 'L'] as const;

const between = (min: number, max: number): v.GenericSchema<number> =>
  v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));

/** A day on the phone's wall clock, as `2027-01-31`. Days compare as strings. */
export type Day = string;
export const DaySchema = v.pipe(v.string(), v.isoDate());

/** A time on the phone's wall clock, as `18:30`. */
export type Time = string;

/** Milliseconds since 1970, UTC. */
export type Instant = number;

export type Person = 'A' | 'B';
export type Assignee = (typeof ASSIGNEES)[number];
export type SortMode = (typeof SORT_MODES)[number];
export type TextSize = (typeof TEXT_SIZES)[number];

export const RepeatSchema = v.variant('kind', [
  v.object({ kind: v.literal('daily'), every: between(1, LIMITS.every.daily) }),
  v.object({
    kind: v.literal('weekly'),
    every: between(1, LIMITS.every.weekly),
    /** 0 is Sunday. */
    weekdays: v.pipe(v.array(between(0, 6)), v.minLength(1)),
  }),
  v.object({
    kind: v.literal('monthly'),
    every: between(1, LIMITS.every.monthly),
    dayOfMonth: between(1, 31),
  }),
]);
export type Repeat = v.InferOutput<typeof RepeatSchema>;

const TickSchema = v.object({
  at: v.number(),
  /** The day that the tick counts for. It stays put when the phone changes zone. */
  day: DaySchema,
  /** The day on which a repeat opens again. */
  backOn: v.nullish(DaySchema, null),
  /** Null for a tick that earns no credit in the recap, such as a pasted one. */
  eventId: v.nullish(v.string(), null),
});
export type Tick = v.InferOutput<typeof TickSchema>;

/** The part of a task that decides how it reads, sorts and repeats. The widget holds only this. */
export const ChoreSchema = v.object({
  id: v.string(),
  title: v.string(),
  assignee: v.picklist(ASSIGNEES),
  dueDate: v.nullish(DaySchema, null),
  dueTime: v.nullish(v.pipe(v.string(), v.isoTime()), null),
  reminderOffsetMin: v.nullish(v.picklist(REMINDER_OFFSETS), null),
  repeat: v.nullish(RepeatSchema, null),
  takeTurns: v.optional(v.boolean(), false),
  tick: v.nullish(TickSchema, null),
  createdAt: v.number(),
  /** Insertion order, which settles ties in `createdAt`. */
  seq: v.number(),
});
export type Chore = v.InferOutput<typeof ChoreSchema>;

export const TaskSchema = v.object({
  ...ChoreSchema.entries,
  listId: v.string(),
  snooze: v.nullish(v.object({ day: DaySchema, until: v.number() }), null),
});
export type Task = v.InferOutput<typeof TaskSchema>;

export const ListSchema = v.object({
  id: v.string(),
  title: v.string(),
  createdAt: v.number(),
  seq: v.number(),
});
export type ChoreList = v.InferOutput<typeof ListSchema>;

export const EventSchema = v.object({
  id: v.string(),
  taskId: v.string(),
  listId: v.string(),
  title: v.string(),
  assignee: v.picklist(ASSIGNEES),
  completedAt: v.number(),
  /** Whether the task was a repeat. Format 1 did not record it. */
  repeats: v.optional(v.boolean(), false),
});
export type CompletionEvent = v.InferOutput<typeof EventSchema>;

export const SettingsSchema = v.object({
  nameA: v.string(),
  nameB: v.string(),
  activeListId: v.string(),
  sortMode: v.picklist(SORT_MODES),
  hideCompleted: v.boolean(),
  widgetTextSize: v.picklist(TEXT_SIZES),
  widgetOpacity: between(0, 100),
  adConsent: v.picklist(['unknown', 'granted', 'denied']),
  widgetHintDismissed: v.boolean(),
  onboarded: v.boolean(),
});
export type Settings = v.InferOutput<typeof SettingsSchema>;
export type Names = Pick<Settings, 'nameA' | 'nameB'>;
export type AdConsent = Settings['adConsent'];

/** How the phone writes dates and times. It shapes what is shown, never what is stored. */
export const LocaleSchema = v.object({
  tag: v.string(),
  hour24: v.boolean(),
  /** 0 is Sunday. */
  firstWeekday: between(0, 6),
});
export type Locale = v.InferOutput<typeof LocaleSchema>;
