import { deepStrictEqual } from 'node:assert';
import { expect, test } from 'vitest';
import { modelSteps, ZONES } from '../../tests/support/model-steps';
import { nextDay } from '../../tests/support/plain-calendar';
import { chance } from '../../tests/support/random';
import { Reference } from '../../tests/support/reference';
import { Rig } from '../../tests/support/rig';
import { moveTo } from '../../tests/support/zone';
import { sectionOf } from '../core/sections';

const STEPS = Number(process.env.MODEL_STEPS ?? 6000);
const FIRST_SEED = Number(process.env.MODEL_SEED ?? 1);
const STEPS_A_SEED = 1000;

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

  async step() {
    const { rig, random } = this;
    const step = random.pick(modelSteps(this));
    const hasFault = step.name !== 'restart' && random.oneIn(10);
    // From some statement on, the disk refuses everything.
    let statements = random.int(0, 4);
    if (hasFault)
      rig.before.sql = (sql) =>
        sql === 'ROLLBACK' || statements-- > 0 || Promise.reject(new Error('disk I/O error'));
    await step();
    rig.before.sql = () => {};

    const isOneSave = step.name !== 'regret';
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
    const inList = Object.keys(model.tasks).filter(
      (id) => model.tasks[id].listId === settings.activeListId,
    );
    const expected = inList.map((id) => {
      const { title, who, whose, rule, date, done } = model.on(id, today);
      return [title, who, rule && whose, date, !!done, model.section(id, today)].join();
    });
    const found = rows.map((task) => {
      const { title, assignee, repeat, dueDate, tick } = task;
      return [title, assignee, repeat?.whose, dueDate, !!tick, sectionOf(task, today)].join();
    });
    deepStrictEqual(saveFailure, null);
    deepStrictEqual(found.sort(), expected.sort());

    const inSection = (section) => rows.filter((task) => sectionOf(task, today) === section);
    const ticked = [...inSection('done'), ...inSection('comingUp').filter(({ tick }) => tick)];
    ticked.sort((a, b) => (b.tick.day === today) - (a.tick.day === today));
    deepStrictEqual(
      rig.widgetRows().map(({ id }) => id),
      [...inSection('toDo'), ...(settings.hideCompleted ? [] : ticked)].map(({ id }) => id),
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
    const stored = rig.stored('events');
    const events = Object.values(run.model.events);
    expect(stored.map(({ completedAt, assignee }) => `${completedAt} ${assignee}`).sort()).toEqual(
      events.map(({ at, by }) => `${at} ${by}`).sort(),
    );
    expect(stored.map(({ completedAt, title }) => `${completedAt} ${title}`)).toEqual(
      expect.arrayContaining(
        events.flatMap(({ at, title, mayBeRenamed }) => (mayBeRenamed ? [] : `${at} ${title}`)),
      ),
    );
    expect(
      rig
        .stored('tasks')
        .map(({ id }) => id)
        .sort(),
    ).toEqual(Object.keys(run.model.tasks).sort());
    await rig.dispose();
  },
);
