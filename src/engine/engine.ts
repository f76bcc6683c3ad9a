import { momentOf, type Moment } from '../core/calendar';
import type { Command, Decision } from '../core/commands/command';
import { decide } from '../core/commands/decide';
import { causeOf } from '../core/errors';
import { listsOldestFirst, type Household, type Write } from '../core/household';
import type { ChoreList, Locale, Settings, Task } from '../core/model';
import type { Snapshot } from '../core/widget/snapshot';
import { takeSnapshot } from '../core/widget/take-snapshot';
import { parseQueue } from '../core/widget/taps';
import { OrderedList } from './ordered-list';
import type { Ports } from './ports';
import { readerOf, type Reader } from './reader';
import { affectsReminders, reconcileReminders } from './reminder-output';
import { SerialLoop } from './serial-loop';
import { Storage } from './storage/storage';
import { WidgetOutput } from './widget-output';

/** What screens draw from. It is replaced on every change; a part that is unchanged is kept. */
export interface EngineState {
  readonly settings: Settings;
  /** Oldest first. */
  readonly lists: readonly ChoreList[];
  /** The active list as it stands today, in order. */
  readonly rows: readonly Task[];
  readonly now: Moment;
  readonly locale: Locale;
  /** Why the last save failed, for as long as it is being retried. */
  readonly saveFailure: string | null;
  readonly widgetFailure: string | null;
  readonly reminderFailure: string | null;
}

type Failure = Extract<keyof EngineState, `${string}Failure`>;

/** Resolves to the cause of the failure, or to null. */
async function failureOf(work: () => Promise<void>): Promise<string | null> {
  try {
    await work();
    return null;
  } catch (error) {
    return causeOf(error);
  }
}

/** The one write path. Screens, widget taps and notification actions all come through `dispatch`. */
export class Engine {
  readonly read: Reader;
  private readonly household: Household;
  private readonly storage: Storage;
  private readonly ports: Ports;
  private readonly widget: WidgetOutput;
  private readonly list = new OrderedList();
  private readonly loop = new SerialLoop(() => this.pass());
  private readonly listeners = new Set<() => void>();
  private remindersAreStale = true;
  private current: EngineState;

  /** Resolves with the widget's waiting taps applied. Saving them is left to `refresh`. */
  static async open(ports: Ports): Promise<Engine> {
    const engine = new Engine(await Storage.open(ports.database, ports.now()), ports);
    await failureOf(() => engine.drainTaps());
    return engine;
  }

  private constructor(storage: Storage, ports: Ports) {
    const { household } = storage;
    const now = momentOf(ports.now());
    this.household = household;
    this.read = readerOf(household);
    this.storage = storage;
    this.ports = ports;
    this.widget = new WidgetOutput(ports.widget);
    this.current = {
      settings: household.settings,
      lists: listsOldestFirst(household),
      rows: this.list.update(household, now.day, []),
      now,
      locale: ports.locale(),
      saveFailure: null,
      widgetFailure: null,
      reminderFailure: null,
    };
  }

  get state(): EngineState {
    return this.current;
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Takes effect at once. The save, the widget and the reminders follow: see `settled`. */
  readonly dispatch = (command: Command): Decision => {
    const decision = this.apply(command);
    if (decision.writes.length > 0) {
      this.storage.journal();
      this.show(decision.writes);
      void this.loop.run();
    }
    return decision;
  };

  /** Lets labels and repeats follow the clock. */
  readonly moveClock = (): void => this.show([]);

  /** For a foreground, a wake, a widget tap, or a change of permission, zone or locale. */
  refresh(): Promise<void> {
    const locale = this.ports.locale();
    if (JSON.stringify(locale) !== JSON.stringify(this.current.locale)) this.update({ locale });
    this.remindersAreStale = true;
    this.show([]);
    return this.loop.run();
  }

  /** For when the app goes out of view. A tab may close before its save ends. */
  leave(): Promise<void> {
    if (this.storage.journal()) void this.publish();
    return this.refresh();
  }

  /** Resolves when the loop has had its turn. Whether the save held is in `state.saveFailure`. */
  settled(): Promise<void> {
    return this.loop.idle();
  }

  /** Moves the household from a damaged file to a fresh one. If it rejects, nothing has changed. */
  async rescue(): Promise<void> {
    await this.storage.rescue();
    await this.loop.run();
  }

  snapshotOf({ rows, now, locale }: EngineState, mostItems?: number): Snapshot | null {
    return takeSnapshot(this.household, rows, now, locale, mostItems);
  }

  async close(): Promise<void> {
    await this.loop.stop();
    await this.storage.close();
  }

  private apply(command: Command): Decision {
    const { household, ports } = this;
    const { at: now, day: today } = momentOf(ports.now());
    const decision = decide(command, { household, now, today, newId: ports.newId });
    const { writes } = decision;
    this.remindersAreStale ||= writes.some((write) => affectsReminders(write, household));
    this.storage.write(writes);
    return decision;
  }

  private show(writes: readonly Write[]): void {
    const { household, current } = this;
    const now = momentOf(this.ports.now());
    const isNewDayOrZone = now.day !== current.now.day || now.offset !== current.now.offset;
    const listsChanged = writes.some((write) => write.table === 'lists');
    this.update({
      settings: household.settings,
      lists: listsChanged ? listsOldestFirst(household) : current.lists,
      rows: this.list.update(household, now.day, writes),
      now,
    });
    if (isNewDayOrZone) {
      this.remindersAreStale = true;
      void this.loop.run();
    }
  }

  private update(changed: Partial<EngineState>): void {
    this.current = { ...this.current, ...changed };
    for (const listener of this.listeners) listener();
  }

  private async drainTaps(): Promise<void> {
    const queue = parseQueue(await this.ports.widget.readQueue());
    // A crash can bring back an older queue, which ends before the last tap that was applied.
    const known = queue.findLastIndex(({ id }) => this.household.appliedTaps.includes(id));
    const writes = queue
      .slice(Math.max(0, known))
      .flatMap((tap) => this.apply({ type: 'widgetTap', tap }).writes);
    if (writes.length > 0) this.show(writes);
  }

  private async save(): Promise<void> {
    await this.storage.save();
    // A clock that was set back brings events into the recap that were too old to load.
    if (await this.storage.loadEventsFor(this.ports.now())) this.show([]);
  }

  private publish(): Promise<string | null> {
    return failureOf(() => this.widget.publish((most) => this.snapshotOf(this.current, most)));
  }

  private async reconcile(): Promise<string | null> {
    if (!this.remindersAreStale) return null;
    this.remindersAreStale = false;
    const failure = await failureOf(() => reconcileReminders(this.household, this.ports));
    if (failure !== null) this.remindersAreStale = true;
    return failure;
  }

  /** Resolves to whether the step succeeded. */
  private async report(step: Failure, outcome: Promise<string | null>): Promise<boolean> {
    const failure = await outcome;
    if (failure !== this.current[step]) this.update({ [step]: failure });
    return failure === null;
  }

  private async pass(): Promise<boolean> {
    const isDrained = (await failureOf(() => this.drainTaps())) === null;
    const saving = failureOf(() => this.save());
    const isSaved = await this.report('saveFailure', saving);
    if (!isSaved) this.widget.forget();
    // A snapshot acknowledges taps, so none goes out until they are in the file or the journal.
    const isKept = isSaved || this.storage.journal();
    const isPublished = isKept && (await this.report('widgetFailure', this.publish()));
    const isReconciled = await this.report('reminderFailure', this.reconcile());
    return isDrained && isSaved && isPublished && isReconciled;
  }
}
