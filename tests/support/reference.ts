import { isOnSchedule, nextDay, search, weekdayOf } from './plain-calendar';

const last = (...days) => days.sort().at(-1);
const instant = (day, time) => +new Date(`${day}T${time}`);
const isDaily = ({ rule }) => rule?.kind === 'daily' && rule.every === 1;
const isCount = ({ rule }) => rule?.kind === 'daily' && rule.every > 1;
const isPerson = (who) => who === 'A' || who === 'B';
const passed = ({ turns, whose }) => (turns ? { A: 'B', B: 'A' }[whose] : whose);
const firstFit = (rule, from) => search({ ...rule, every: 1 }, from, from);
const after = (task, ...days) => search(task.rule, task.slot, nextDay(last(task.slot, ...days)));

/**
 * The household's rules again, written as plainly as possible and with none of the app's code.
 * `date` and `who` are this time; `rule`, `slot` and `whose` are the series.
 */
export class Reference {
  tasks = {};
  /** By a key of the reference's own. */
  events = {};
  keys = 0;

  clone = () => {
    const { tasks, events, keys } = this;
    return Object.assign(new Reference(), structuredClone({ tasks, events, keys }));
  };

  /** The task without what a clock that was ahead did to it. */
  trusted(id, today) {
    let task = { ...this.tasks[id] };
    if (!task.rule || task.stamp <= today) return task;
    if (task.done?.day > today) task = this.unticked(task);
    const used = [task.done?.day, !isCount(task) && task.done?.before?.slot].filter(Boolean);
    const from = [today, ...used.map((day) => nextDay(day, 1))].sort().at(-1);
    const first = search(task.rule, task.slot, from);
    if (task.stamp <= today || task.date <= first) return task;
    return { ...task, date: first, slot: first, who: task.whose, stamp: today, away: null };
  }

  unticked(task) {
    const { before } = task.done;
    return { ...task, ...(before && { ...before, whose: passed(task) }), done: null };
  }

  on(id, today) {
    const task = this.trusted(id, today);
    if (task.rule && task.date <= today) task.done = null;
    if (isDaily(task) && task.date < today) Object.assign(task, { date: today, who: task.whose });
    return task;
  }

  section(id, today) {
    const { rule, date, done } = this.on(id, today);
    if (done && (!rule || done.day === today)) return 'done';
    return rule && date > today ? 'comingUp' : 'toDo';
  }

  isOwed(id, day, today) {
    const task = this.tasks[id] && this.trusted(id, today);
    if (!task?.date || (task.done && !task.rule)) return false;
    return (isDaily(task) ? task.slot : task.date) <= day;
  }

  add(id, fields, today) {
    const { title, listId, assignee, repeat: rule, dueDate, takeTurns } = fields;
    const date = rule ? firstFit(rule, dueDate ?? today) : dueDate;
    const time = date && fields.dueTime;
    const offset = time ? fields.reminderOffsetMin : null;
    const turns = !!rule && takeTurns && isPerson(assignee);
    const series = { rule, slot: date, whose: assignee, turns, stamp: today };
    this.tasks[id] = { title, listId, who: assignee, date, time, offset, ...series, done: null };
  }

  untick(id, today) {
    if (!this.tasks[id] || !this.on(id, today).done) return;
    const task = this.trusted(id, today);
    delete this.events[task.done.event];
    this.tasks[id] = this.unticked(task);
  }

  tick(id, now, today, { countsFor, on } = {}) {
    if (!this.tasks[id]) return;
    const [task, shown] = [this.trusted(id, today), this.on(id, today)];
    if (task.rule && countsFor ? !this.isOwed(id, countsFor, today) : shown.done) return;

    const time = countsFor ?? shown.date;
    const isOvertaken = task.rule && countsFor && after(task, countsFor) <= today;
    const day = on ?? (isOvertaken ? countsFor : today);
    if (isCount(task) && task.done?.day === day) return;

    const by = isDaily(task) && time !== task.date ? task.whose : task.who;
    const at = day === today ? now : instant(day, task.time ?? '23:59');
    this.events[++this.keys] = { at, title: task.title, by };
    const done = { day, event: this.keys };
    if (!task.rule) return void (this.tasks[id] = { ...task, done });

    const { date, who, slot, stamp } = task;
    const next = isCount(task) ? nextDay(day, task.rule.every) : after(task, time, day);
    const whose = passed(task);
    const isCoverAhead = time < date && who !== task.whose;
    this.tasks[id] = {
      ...task,
      ...(!isCoverAhead && { date: next, who: whose }),
      ...{ slot: next, whose, stamp: today },
      done: { ...done, before: { date, who, slot, stamp } },
    };
  }

  setDone = (id, done, now, today) => (done ? this.tick(id, now, today) : this.untick(id, today));

  credit(id, by) {
    this.events[this.tasks[id].done.event].by = by;
  }

  rename(id, title, today) {
    const task = this.tasks[id];
    task.title = title;
    const event = this.events[task.done?.event];
    if (task.done?.day === today) event.title = title;
    // One that is too old to be loaded takes the new title if it is ever written again.
    else if (event) event.mayBeRenamed = true;
  }

  /** This time only. */
  assign(id, who, today) {
    let task = this.trusted(id, today);
    if (isDaily(task) && task.date < today) task = { ...this.on(id, today), stamp: today };
    this.tasks[id] = { ...task, who };
    if (!task.rule && task.done) this.credit(id, who);
  }

  /** From now on. */
  handOver(id, whose, today) {
    const task = this.trusted(id, today);
    this.tasks[id] = { ...task, who: whose, whose, turns: task.turns && isPerson(whose) };
  }

  /** This time only. */
  move(id, day, today) {
    const task = this.on(id, today);
    if (day === task.date) return;
    const date = isDaily(task) ? last(day, today) : day;
    const slot = task.rule?.kind === 'daily' ? date : task.slot;
    const done = task.rule ? task.done : null;
    this.tasks[id] = { ...task, date, slot, done, stamp: today, away: null, snooze: null };
  }

  /** This time and the later ones. */
  moveAll(id, day, today) {
    const { rule, slot } = this.on(id, today);
    const shift = (weekday) => (weekday + 7 + weekdayOf(day) - weekdayOf(slot)) % 7;
    const moved = { ...rule };
    if (rule.kind === 'monthly') moved.dayOfMonth = Number(day.slice(8));
    if (rule.kind === 'weekly') {
      Object.assign(moved, {
        weekdays: rule.weekdays.map(shift),
        weekStart: shift(rule.weekStart),
      });
    }
    this.startRule(id, moved, day, today);
  }

  /** A rule of another kind than before, or one with a day to start from. */
  startRule(id, rule, from, today) {
    const task = this.on(id, today);
    const done = task.rule && task.done ? { ...task.done, before: null } : null;
    const earliest = done
      ? nextDay(done.day, isCount({ rule }) ? rule.every : 1)
      : (!task.rule && task.date) || today;
    const date = firstFit(rule, from ?? last(today, earliest));
    const whose = task.rule ? task.whose : task.who;
    const series = { rule, slot: date, whose, turns: !!task.rule && task.turns, stamp: today };
    const snooze = date === task.date ? task.snooze : null;
    this.tasks[id] = { ...task, ...series, date, who: whose, done, snooze, away: null };
  }

  skip(id, through, today, isAway) {
    const task = this.on(id, today);
    if (!task.rule || task.date > through) return;
    const date = after(task, through);
    const from = task.away?.until > today ? task.away.from : task.slot;
    const away = isAway ? { from, until: nextDay(through) } : null;
    this.tasks[id] = {
      ...task,
      date,
      slot: date,
      who: task.whose,
      stamp: today,
      snooze: null,
      away,
    };
  }

  comeBack(today) {
    for (const id of Object.keys(this.tasks)) {
      const task = this.on(id, today);
      if (!task.rule || !(task.away?.until > today)) continue;
      const from = last(today, task.away.from, task.done ? nextDay(task.done.day) : today);
      const date = search(task.rule, task.away.from, from);
      const fresh = { who: task.whose, stamp: today, snooze: null, away: null };
      this.tasks[id] = { ...task, date, slot: date, ...fresh };
    }
  }

  /** The reminders for today and tomorrow that are still to fire, as "id@day time". */
  reminders(now, today) {
    return Object.keys(this.tasks).flatMap((id) =>
      [today, nextDay(today)].flatMap((day) => {
        const task = this.on(id, today);
        if (task.offset === null || !this.isOwed(id, day, today)) return [];
        const isLater = task.rule && day > last(task.slot, task.date);
        const falls = day === task.date || (isLater && isOnSchedule(task.rule, task.slot, day));
        const fireAt = instant(day, task.time) - task.offset * 60_000;
        if (falls && fireAt > now) return `${id}@${day} ${fireAt}`;
        return fireAt <= now && task.snooze?.day === day && task.snooze.until > now
          ? `${id}@${day} ${task.snooze.until}`
          : [];
      }),
    );
  }
}
