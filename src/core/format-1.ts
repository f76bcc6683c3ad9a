import * as v from 'valibot';
import { dayOf } from './calendar';
import { ChoreSchema, DaySchema, RuleSchema, type Chore, type Task } from './model';
import { turnAfter } from './repeats';

/** In format 1 a repeat's date was also its rhythm, and a tick held the day that it came back. */
const OldChoreSchema = v.object({
  ...ChoreSchema.entries,
  repeat: v.nullish(RuleSchema, null),
  takeTurns: v.optional(v.boolean(), false),
  tick: v.nullish(
    v.object({
      at: v.number(),
      day: DaySchema,
      backOn: v.nullish(DaySchema, null),
      eventId: v.nullish(v.string(), null),
    }),
    null,
  ),
});

function upgraded(old: v.InferOutput<typeof OldChoreSchema>): Chore {
  const { repeat: rule, takeTurns, tick: oldTick, ...chore } = old;
  const { dueDate, assignee } = chore;
  const setOn = dayOf(oldTick?.at ?? chore.createdAt);
  const tick = oldTick && {
    at: oldTick.at,
    // The day of an early tick was the one that it counted for.
    day: oldTick.day < setOn ? oldTick.day : setOn,
    by: assignee,
    eventId: oldTick.eventId,
    was: rule && dueDate ? { dueDate, assignee, slot: dueDate, setOn } : null,
  };
  if (!rule || !dueDate) return { ...chore, repeat: null, tick };

  const slot = oldTick?.backOn ?? dueDate;
  const whose = tick ? turnAfter({ whose: assignee, takeTurns }) : assignee;
  const repeat = { rule, slot, whose, takeTurns, setOn, rest: null };
  return { ...chore, dueDate: slot, assignee: whose, repeat, tick };
}

/** Reads an item of a format 1 snapshot. */
export const Format1ChoreSchema = v.pipe(OldChoreSchema, v.transform(upgraded));

/** Reads a format 1 task record. */
export const Format1TaskSchema = v.pipe(
  v.object({ ...OldChoreSchema.entries, listId: v.string() }),
  v.transform((old): Task => ({ ...upgraded(old), listId: old.listId })),
);
