import { deepStrictEqual } from 'node:assert';
import { expect, test } from 'vitest';
import { nextDay } from '../../tests/support/plain-calendar';
import { chance } from '../../tests/support/random';
import { Reference } from '../../tests/support/reference';
import { Rig } from '../../tests/support/rig';
import { moveTo } from '../../tests/support/zone';

const STEPS = Number(process.env.MODEL_STEPS ?? 6000);
const FIRST_SEED = Number(process.env.MODEL_SEED ?? 1);
const STEPS_A_SEED = 1000;
const ZONES = [
  'America/New_York',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Asia/Kolkata',
  'UTC',
];
const HOUR = 3_600_000;

/** Does the same random things to the engine and to the reference, and compares them after each. */
class Run {
  model = new Reference();
  /** What a crash would leave: the last saved state, and the taps that are queued on top of it. */
  durable = new Reference();

  constructor(rig, seed) {
    Object.assign(this, { rig, random: chance(seed) });
  }

  get today() {
    return new Date(this.rig.now - new Date(this.rig.now).getTimezoneOffset() * 60_000)
      .toISOString()
      .slice(0, 10);
  }

  steps({ rig, model, random, today } = this) {
    const { activeListId: listId } = rig.engine.state.settings;
    const all = Object.keys(model.tasks);
    const inList = all.filter((id) => model.tasks[id].listId === listId);
    const taskId = random.pick(all.length > 0 ? all : [null]);
    const lists = rig.engine.state.lists.map(({ id }) => id);
    const drop = (ids) => ids.forEach((id) => delete model.tasks[id]);

    const add = async () => {
      const fields = { title: `Chore ${random.int(0, 1e6)}`, ...random.fields(today), listId };
      if (all.length < 14) model.add(await rig.add(fields.title, fields), fields, today);
    };
    if (!taskId) return [add];

    const setDone = () => {
      const done = !random.oneIn(4);
      model.setDone(taskId, done, rig.now, today);
      return rig.setDone(taskId, done);
    };
    const tapWidget = () => {
      for (let count = random.int(1, 3); count > 0; count--) {
        const { rows } = rig.widget();
        if (rows.length === 0) break;
        const { id, done } = random.pick(rows);
        rig.queueTap(id, !done);
        [model, this.durable].forEach((each) => each.setDone(id, !done, rig.now, today));
      }
      return rig.engine.refresh();
    };
    const moveClock = () => {
      rig.now += random.oneIn(12)
        ? -random.int(0, 72 * HOUR)
        : random.int(0, random.pick([1, 20, 200]) * HOUR);
      if (random.oneIn(8)) process.env.TZ = random.pick(ZONES);
      return rig.engine.refresh();
    };
    const answerReminder = () => {
      const shown = [...rig.held.values()].filter(
        ({ fireAt, occurrence }) => occurrence && fireAt <= rig.now,
      );
      if (shown.length === 0) return;
      const { taskId: id, day } = random.pick(shown).occurrence;
      const type = random.pick(['reminderDone', 'snooze']);
      if (type === 'reminderDone') model.reminderDone(id, day, rig.now, today);
      else if (model.isOwed(id, day)) model.tasks[id].snooze = { day, until: rig.now + HOUR };
      return rig.do({ type, taskId: id, day });
    };
    const edit = () => {
      const edited = random.oneIn(3)
        ? { listId: random.pick(lists) }
        : { assignee: random.pick(['none', 'A', 'B', 'both']) };
      model.edit(taskId, edited, today);
      return rig.do({ type: 'editTask', taskId, edit: edited });
    };
    const skip = () => {
      const day = model.on(taskId, today).dueDate;
      model.skip(taskId, today);
      return rig.do({ type: 'skip', taskId, day });
    };
    const tidy = async () => {
      const type = random.pick(['deleteTasks', 'clearCompleted', 'untickAll']);
      const { undo } = await rig.do({ type, listId, taskIds: [taskId] });
      if (undo && random.oneIn(2)) return rig.do(undo);
      const ticked = inList.filter((id) => model.on(id, today).done);
      if (type === 'untickAll') ticked.forEach((id) => (model.tasks[id].done = null));
      else drop(type === 'deleteTasks' ? [taskId] : ticked.filter((id) => !model.tasks[id].repeat));
    };
    const changeLists = () => {
      if (lists.length < 3) return rig.do({ type: 'addList', title: 'Another' });
      const edited = {
        activeListId: random.pick(lists),
        sortMode: random.pick(['added', 'due', 'assignee']),
        hideCompleted: random.oneIn(2),
      };
      if (!random.oneIn(10)) return rig.do({ type: 'editSettings', edit: edited });
      drop(inList);
      return rig.do({ type: 'deleteList', listId });
    };
    const restart = () => rig.restart();
    return [
      add,
      add,
      setDone,
      setDone,
      tapWidget,
      tapWidget,
      moveClock,
      moveClock,
      answerReminder,
      edit,
      skip,
      tidy,
      changeLists,
      restart,
    ];
  }

  async step() {
    const { rig, random } = this;
    const step = random.pick(this.steps());
    const hasFault = step.name !== 'restart' && random.oneIn(10);
    // From some statement on, the disk refuses everything.
    let statements = random.int(0, 4);
    if (hasFault)
      rig.before.sql = (sql) =>
        sql === 'ROLLBACK' || statements-- > 0 || Promise.reject(new Error('disk I/O error'));
    await step();
    rig.before.sql = () => {};

    const isOneSave = !['add', 'tidy'].includes(step.name);
    if (rig.engine.state.saveFailure && isOneSave && random.oneIn(2)) {
      this.model = this.durable;
      await rig.restart();
    } else if (hasFault) await rig.engine.refresh();
    this.durable = this.model.clone();
    return step.name;
  }

  check() {
    const { rig, model, today } = this;
    const { rows, settings, saveFailure } = rig.engine.state;
    const plain = ({ title, assignee, dueDate, tick, done }) =>
      `${title} ${assignee} ${dueDate} ${!!(tick ?? done)}`;
    const inList = Object.keys(model.tasks).filter(
      (id) => model.tasks[id].listId === settings.activeListId,
    );
    deepStrictEqual(saveFailure, null);
    deepStrictEqual(rows.map(plain).sort(), inList.map((id) => plain(model.on(id, today))).sort());

    const shown = rows.filter(({ tick }) => !tick || !settings.hideCompleted);
    deepStrictEqual(
      rig.widget().rows.map(({ id }) => id),
      shown.map(({ id }) => id),
    );

    const pending = [...rig.held.values()].filter(
      ({ fireAt, occurrence }) =>
        fireAt > rig.now && [today, nextDay(today)].includes(occurrence?.day),
    );
    deepStrictEqual(
      pending.map(({ id, fireAt }) => `${id} ${fireAt}`).sort(),
      model.reminders(rig.now, today).sort(),
    );
  }
}

const seeds = Array.from({ length: STEPS / STEPS_A_SEED }, (_, index) => FIRST_SEED + index);

test.each(seeds)(
  'the engine agrees with a plain reference through faults and restarts, seed %i',
  async (seed) => {
    moveTo(ZONES[0]);
    const rig = await new Rig().onboard();
    const run = new Run(rig, seed);
    for (let count = 0; count < STEPS_A_SEED; count++) {
      const name = await run.step();
      expect(() => run.check(), `step ${count}, ${name}`).not.toThrow();
    }
    const stored = rig
      .stored('events')
      .map(({ completedAt, title, assignee }) => `${completedAt} ${title} ${assignee}`);
    expect(stored.sort()).toEqual(run.model.events.sort());
    expect(
      rig
        .stored('tasks')
        .map(({ id }) => id)
        .sort(),
    ).toEqual(Object.keys(run.model.tasks).sort());
    await rig.dispose();
  },
);
