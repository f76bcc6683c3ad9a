import type { Moment } from '../../core/calendar';
import type { Locale, Task } from '../../core/model';
import type { TaskEdit } from '../../core/task-edit';

/** What each section of the editor works on. */
export interface DraftProps {
  /** The task as it is saved. */
  current: Task;
  draft: Task;
  /** The task that saving would give: a repeat has its first day, for one. */
  result: Task;
  now: Moment;
  locale: Locale;
  change(edit: TaskEdit): void;
}
