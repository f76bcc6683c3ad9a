import { isOnSchedule, nextDay } from './plain-calendar';

const isDaily = ({ repeat }) => repeat?.kind === 'daily' && repeat.every === 1;
const later = (a, b) => (a > b ? a : b);
const instant = (day, time) => +new Date(`${day}T${time}`);

function search(repeat, beat, from) {
  let day = from;
  while (!isOnSchedule(repeat, beat, day)) day = nextDay(day);
  return day;
}

/** The household's rules again, written as plainly as possible and with none of the app's code. */
export class Reference {
  tasks = {};
  /** As "time title assignee". */
  events = [];

  clone = () =>
    Object.assign(new Reference(), structuredClone({ tasks: this.tasks, events: this.events }));

  on(id, day) {
    const task = { ...this.tasks[id] };
    if (task.done && task.repeat && task.done.back <= day) {
      if (task.takeTurns) task.assignee = { A: 'B', B: 'A' }[task.assignee];
      Object.assign(task, { dueDate: task.done.back, done: null });
    }
    if (!task.done && isDaily(task)) task.dueDate = later(task.dueDate, day);
    return task;
  }

  add(id, fields, today) {
    const task = { ...fields, done: null, snooze: null };
    if (task.repeat) {
      const from = task.dueDate ?? today;
      task.dueDate = search({ ...task.repeat, every: 1 }, from, from);
    }
    if (!task.dueDate) task.dueTime = null;
    if (!task.dueTime) task.reminderOffsetMin = null;
    task.takeTurns &&= !!task.repeat && ['A', 'B'].includes(task.assignee);
    this.tasks[id] = task;
  }

  forget(event) {
    if (event) this.events.splice(this.events.indexOf(event), 1);
  }

  setDone(id, done, at, day) {
    const task = this.tasks[id] && this.on(id, day);
    if (!task || !!task.done === done) return;
    const { repeat, dueDate } = task;
    if (done) {
      task.done = { at, event: `${at} ${task.title} ${task.assignee}` };
      this.events.push(task.done.event);
      if (repeat?.kind === 'daily' && repeat.every > 1) task.done.back = nextDay(day, repeat.every);
      else if (repeat) {
        const isPlain = repeat.kind !== 'monthly' && repeat.every === 1;
        task.done.back = search(
          repeat,
          dueDate,
          isPlain ? later(nextDay(day), dueDate) : nextDay(later(day, dueDate)),
        );
      }
    } else {
      this.forget(task.done.event);
      task.done = null;
    }
    this.tasks[id] = task;
  }

  edit(id, edit, today) {
    const task = (this.tasks[id] = { ...this.on(id, today), ...edit });
    if (!['A', 'B'].includes(task.assignee)) task.takeTurns = false;
    if (!task.done) return;
    this.forget(task.done.event);
    task.done = { ...task.done, event: `${task.done.at} ${task.title} ${task.assignee}` };
    this.events.push(task.done.event);
  }

  skip(id, today) {
    const task = this.on(id, today);
    if (!task.repeat || task.done) return;
    const dueDate = search(task.repeat, task.dueDate, nextDay(later(task.dueDate, today)));
    this.tasks[id] = { ...task, dueDate };
  }

  isOwed(id, day) {
    const task = this.tasks[id];
    const from = task?.done ? task.done.back : task?.dueDate;
    return !!from && from <= day;
  }

  reminderDone(id, day, now, today) {
    if (!this.isOwed(id, day)) return;
    const { repeat, dueTime } = this.tasks[id];
    if (repeat && search(repeat, day, nextDay(day)) <= today)
      this.setDone(id, true, instant(day, dueTime), day);
    else this.setDone(id, true, now, repeat ? later(day, today) : today);
  }

  /** The reminders for today and tomorrow that are still to fire, as "id@day time". */
  reminders(now, today) {
    return Object.entries(this.tasks).flatMap(([id, task]) =>
      [today, nextDay(today)].flatMap((day) => {
        if (task.reminderOffsetMin === null || !this.isOwed(id, day)) return [];
        const beat = task.done ? task.done.back : task.dueDate;
        const falls = task.repeat ? isOnSchedule(task.repeat, beat, day) : day === beat;
        const fireAt = instant(day, task.dueTime) - task.reminderOffsetMin * 60_000;
        if (falls && fireAt > now) return `${id}@${day} ${fireAt}`;
        return fireAt <= now && task.snooze?.day === day && task.snooze.until > now
          ? `${id}@${day} ${task.snooze.until}`
          : [];
      }),
    );
  }
}
