import { momentOf } from '../../src/core/calendar';
import { decide } from '../../src/core/commands/decide';
import { tasksOf, WritableHousehold } from '../../src/core/household';
import { commandFor } from '../../src/core/draft';
import { inListOrder } from '../../src/core/order';
import { plannedReminders } from '../../src/core/reminders/plan';
import { asOf } from '../../src/core/repeats';
import { sectionOf } from '../../src/core/sections';
import { stepsFor } from '../../src/core/steps';
import { takeSnapshot } from '../../src/core/widget/take-snapshot';

export const US = { tag: 'en-US', hour24: true, firstWeekday: 0 };
export const DAILY = { kind: 'daily', every: 1 } as const;
export const everyDays = (every) => ({ kind: 'daily', every });
export const weekly = (weekdays, every = 1, weekStart = 1) => ({
  kind: 'weekly',
  every,
  weekdays,
  weekStart,
});
export const monthly = (dayOfMonth, every = 1) => ({ kind: 'monthly', every, dayOfMonth });

/** A wall-clock time such as '2027-01-06 09:00', in the zone that the tests run in. */
export const at = (time) => (typeof time === 'number' ? time : +new Date(time.replace(' ', 'T')));

/** A task for `addTasks`. `repeat` is its rule, which starts from `dueDate`. */
export function newTask(title, { repeat: rule, takeTurns, listId: _list, ...fields } = {}) {
  return { title, ...fields, series: { rule, takeTurns, from: fields.dueDate ?? undefined } };
}

/** Sam and Kai's household on the core alone, with a clock that the test moves. */
export class Home {
  household = new WritableHousehold();
  ids = 0;
  /** As long as a real id, so that sizes are real. */
  newId = () => `00000000-0000-4000-8000-${String(++this.ids).padStart(12, '0')}`;

  constructor(time = '2027-01-06 09:00', names = { nameA: 'Sam', nameB: 'Kai' }) {
    this.goTo(time);
    this.do({ type: 'onboard', listTitle: 'Chores', ...names });
  }

  goTo(time) {
    this.now = at(time);
    this.today = momentOf(this.now).day;
    return this;
  }

  do(command) {
    const { household, now, today } = this;
    const decision = decide(command, { household, now, today, newId: this.newId });
    decision.writes.forEach((write) => household.apply(write));
    return decision;
  }

  get listId() {
    return this.household.settings.activeListId;
  }

  add(title, fields = {}) {
    const tasks = [newTask(title, fields)];
    return this.do({ type: 'addTasks', listId: this.listId, tasks }).taskIds[0];
  }

  /** Saves the editor with these controls touched. */
  save = (id, draft) => this.do(commandFor(this.household.tasks.get(id), draft, this.today));
  steps = (id) => stepsFor(this.task(id), this.today);
  step = (id, name) => this.do(this.steps(id).find((step) => step.name === name).command);
  section = (id) => sectionOf(this.task(id), this.today);
  edit = (taskId, edit) => this.do({ type: 'editTask', taskId, edit });
  set = (edit) => this.do({ type: 'editSettings', edit });
  tick = (taskId) => this.do({ type: 'setDone', taskIds: [taskId], done: true });
  untick = (taskId) => this.do({ type: 'setDone', taskIds: [taskId], done: false });
  task = (id) => asOf(this.household.tasks.get(id), this.today);
  events = () => [...this.household.events.values()];
  plan = () => plannedReminders(this.household, this.now, US);
  titles = () => this.rows().map((task) => task.title);
  snapshot = () => takeSnapshot(this.household, this.rows(), momentOf(this.now), US);

  rows() {
    const tasks = tasksOf(this.household, this.listId).map((task) => asOf(task, this.today));
    return inListOrder(tasks, this.household.settings.sortMode, this.today);
  }
}
