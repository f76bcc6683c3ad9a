import type { Moment } from '../../core/calendar';
import type { Draft } from '../../core/draft';
import type { Locale, Names, Task } from '../../core/model';

/** What each section of the editor works on. */
export interface DraftProps {
  /** The task as it stands today. */
  current: Task;
  draft: Draft;
  /** How it would stand once saved. The controls show this. */
  result: Task;
  names: Names;
  now: Moment;
  locale: Locale;
  change(draft: Draft): void;
}
