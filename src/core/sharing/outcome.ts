import type { NewTask } from '../commands/command';
import type { Assignee, Day, Person } from '../model';

export interface Tick {
  kind: 'tick';
  taskId: string;
  by: Assignee;
  /** The time of a repeat that it is for. */
  countsFor?: Day;
}

/** What will become of a pasted line. */
export type Outcome =
  | { kind: 'add'; task: NewTask }
  | Tick
  | { kind: 'reopen'; taskId: string }
  /** Too long for a task, so it goes back to the field. */
  | { kind: 'handBack' }
  /** A tick that would use up the other person's turn. */
  | { kind: 'waits'; turn: Person }
  | { kind: 'heading' | 'howTo' | 'remark' | 'alreadyThere' | 'alreadyDone' | 'dropped' };

export interface Proposal {
  /** The line, less only what is certainly a mark or a stamp. */
  written: string;
  /** The part of it that was read as a title. */
  title: string;
  done: boolean;
  stranger: string | null;
  outcome: Outcome;
}
