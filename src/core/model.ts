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
/** In minutes. The last two are a day and a week of the calendar. */
export const REMINDER_OFFSETS = [0, 10, 30, 60, 1440, 10_080] as const;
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
export type ReminderOffset = (typeof REMINDER_OFFSETS)[number];
export type TextSize = (typeof TEXT_SIZES)[number];

const AssigneeSchema = v.picklist(ASSIGNEES);

export const RuleSchema = v.variant('kind', [
  v.object({ kind: v.literal('daily'), every: between(1, LIMITS.every.daily) }),
  v.object({
    kind: v.literal('weekly'),
    every: between(1, LIMITS.every.weekly),
    /** 0 is Sunday. */
    weekdays: v.pipe(v.array(between(0, 6)), v.minLength(1)),
    /** The phone's first weekday when the rule was made, so that a new region keeps the rhythm. */
    weekStart: v.optional(between(0, 6), 1),
  }),
  v.object({
    kind: v.literal('monthly'),
    every: between(1, LIMITS.every.monthly),
    dayOfMonth: between(1, 31),
  }),
]);
export type Rule = v.InferOutput<typeof RuleSchema>;

/** The series. A task's own `dueDate` and `assignee` are this time only, and may differ from it. */
const RepeatSchema = v.object({
  rule: RuleSchema,
  /** The day on the schedule that this time belongs to. It sets the rhythm. */
  slot: DaySchema,
  /** Whose it is by the rota. */
  whose: AssigneeSchema,
  takeTurns: v.boolean(),
  /** What the clock read when the dates last changed. If that is ahead, the clock was wrong. */
  setOn: DaySchema,
  /** While the household is away: the slot that it left, and the day that it returns. */
  rest: v.nullish(v.object({ from: DaySchema, until: DaySchema }), null),
});
export type Repeat = v.InferOutput<typeof RepeatSchema>;

const TickSchema = v.object({
  at: v.number(),
  /** The day on which it was done. It stays put when the phone changes zone. */
  day: DaySchema,
  /** Who is credited. */
  by: AssigneeSchema,
  /** Null for a tick that earns no credit in the recap, such as a pasted one. */
  eventId: v.nullish(v.string(), null),
  /** The time of a repeat that was ticked, which an untick brings back. */
  was: v.nullish(
    v.object({ dueDate: DaySchema, assignee: AssigneeSchema, slot: DaySchema, setOn: DaySchema }),
    null,
  ),
});
export type Tick = v.InferOutput<typeof TickSchema>;

/**
 * A task without its list, which is all that a widget holds. A tick moves a repeat on at once, so
 * its date and assignee are always those of the next time to be done.
 */
export const ChoreSchema = v.object({
  id: v.string(),
  title: v.string(),
  assignee: AssigneeSchema,
  dueDate: v.nullish(DaySchema, null),
  dueTime: v.nullish(v.pipe(v.string(), v.isoTime()), null),
  reminderOffsetMin: v.nullish(v.picklist(REMINDER_OFFSETS), null),
  repeat: v.nullish(RepeatSchema, null),
  tick: v.nullish(TickSchema, null),
  snooze: v.nullish(v.object({ day: DaySchema, until: v.number() }), null),
  createdAt: v.number(),
  /** Insertion order, which settles ties in `createdAt`. */
  seq: v.number(),
});
export type Chore = v.InferOutput<typeof ChoreSchema>;

export const TaskSchema = v.object({ ...ChoreSchema.entries, listId: v.string() });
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
  assignee: AssigneeSchema,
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
  comingUpFolded: v.optional(v.boolean(), false),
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
