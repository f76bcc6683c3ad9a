import type { Household, Write } from '../core/household';
import { reminderChanges } from '../core/reminders/reconcile';
import type { Ports } from './ports';

/** Whether a write that is about to be applied can change what reminders say or when they fire. */
export function affectsReminders(write: Write, household: Household): boolean {
  if (write.table === 'settings') {
    const { nameA, nameB } = household.settings;
    return write.row.nameA !== nameA || write.row.nameB !== nameB;
  }
  if (write.table !== 'tasks') return write.table === 'lists';
  const versions = [write.row, household.tasks.get(write.id)];
  return versions.some((task) => task && task.reminderOffsetMin !== null);
}

/** Makes the system hold the plan. One notification that fails does not hold up the others. */
export async function reconcileReminders(household: Household, ports: Ports): Promise<void> {
  const { reminders } = ports;
  const held = await reminders.held();
  const { cancel, schedule } = reminderChanges(household, held, ports.now(), ports.locale());
  const errors: unknown[] = [];
  for (const id of cancel) await reminders.cancel(id).catch((error) => errors.push(error));
  for (const one of schedule) await reminders.schedule(one).catch((error) => errors.push(error));
  if (errors.length > 0) throw errors[0];
}
