import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { compactJson } from '../../src/core/json';
import { parseSnapshot } from '../../src/core/widget/snapshot';
import { appendTap, newTap, parseQueue } from '../../src/core/widget/taps';
import { widgetView } from '../../src/core/widget/view';
import { Engine } from '../../src/engine/engine';
import { databaseOf, readTable } from './database-file';
import { at, newTask, US } from './home';
import { readView, TALL } from './widget-lines';

/** The real engine on a real SQLite file, with a widget and a notification system in memory. */
export class Rig {
  now = at('2027-01-06 09:00');
  queue = null;
  snapshot = null;
  held = new Map();
  /** Called before each SQL statement, publish and reminder call. One that throws is a fault. */
  before = { sql() {}, publish() {}, reminder() {} };

  constructor(folder = mkdtempSync(path.join(tmpdir(), 'chores-'))) {
    this.folder = folder;
    this.file = path.join(folder, 'chores.db');
  }

  ports = {
    now: () => this.now,
    newId: randomUUID,
    locale: () => US,
    database: databaseOf(this),
    widget: {
      readQueue: async () => this.queue,
      publish: async (snapshot) => {
        this.before.publish();
        this.snapshot = compactJson(snapshot);
      },
    },
    reminders: {
      held: async () =>
        [...this.held.values()].map((one) => ({
          ...one,
          state: one.fireAt > this.now ? 'pending' : one.state,
        })),
      schedule: async (reminder) => {
        this.before.reminder();
        this.held.set(reminder.id, { ...reminder, state: 'shown' });
      },
      cancel: async (id) => void this.held.delete(id),
    },
  };

  async open() {
    this.engine = await Engine.open(this.ports);
    await this.engine.refresh();
    return this;
  }

  /** Whatever is not saved by now is gone, as it would be with the process. */
  async close() {
    await this.engine?.close();
    this.engine = undefined;
  }

  async restart() {
    await this.close();
    return this.open();
  }

  async dispose() {
    await this.close();
    rmSync(this.folder, { recursive: true });
  }

  async do(command) {
    const decision = this.engine.dispatch(command);
    await this.engine.settled();
    return decision;
  }

  async onboard() {
    await this.open();
    await this.do({ type: 'onboard', nameA: 'Sam', nameB: 'Kai', listTitle: 'Chores' });
    return this;
  }

  async addAll(titles) {
    const listId = this.engine.state.settings.activeListId;
    const { writes } = await this.do({
      type: 'addTasks',
      listId,
      tasks: titles.map((title) => ({ title })),
    });
    return writes.map(({ id }) => id);
  }

  async add(title, fields = {}) {
    const listId = this.engine.state.settings.activeListId;
    return (await this.do({ type: 'addTasks', listId, tasks: [newTask(title, fields)] }))
      .taskIds[0];
  }

  setDone = (taskId, done = true) => this.do({ type: 'setDone', taskIds: [taskId], done });
  task = (id) => this.engine.read.task(id);
  stored = (table) => readTable(this.file, table);

  queueTap(taskId, done) {
    const tap = newTap(randomUUID(), taskId, done, this.now);
    this.queue = appendTap(
      parseQueue(this.queue),
      parseSnapshot(this.snapshot)?.acknowledged ?? null,
      tap,
    );
    return tap;
  }

  widget = () =>
    readView(widgetView(parseSnapshot(this.snapshot), parseQueue(this.queue), this.now, TALL));

  widgetRows = () => this.widget().rows;

  /** Makes the nth SQL statement from now fail, counting only those that match. */
  failStatement(nth, pattern = /./) {
    this.before.sql = (sql) => {
      if (pattern.test(sql) && nth-- === 1) throw new Error('disk I/O error');
    };
  }
}
