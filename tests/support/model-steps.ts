import { commandFor } from '../../src/core/draft';
import { stepsFor } from '../../src/core/steps';
import { asOf } from '../../src/core/repeats';
import { nextDay } from './plain-calendar';

export const ZONES = [
  'America/New_York',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Asia/Kolkata',
  'UTC',
];
const HOUR = 3_600_000;
const PEOPLE = ['none', 'A', 'B', 'both'];

/** Things that could happen next. Each is done to the engine and to the reference alike. */
export function modelSteps({ rig, model, durable, random, today }) {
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

  const stored = rig.task(taskId);
  const { rule, date, whose } = model.on(taskId, today);
  const save = (draft) => rig.do(commandFor(stored, draft, today));
  const someDay = () => nextDay(today, random.int(-3, 20));

  const setDone = () => {
    const done = !random.oneIn(4);
    model.setDone(taskId, done, rig.now, today);
    return rig.setDone(taskId, done);
  };
  const tapWidget = () => {
    for (let count = random.int(1, 3); count > 0; count--) {
      const rows = rig.widgetRows();
      if (rows.length === 0) break;
      const { id, done } = random.pick(rows);
      rig.queueTap(id, !done);
      [model, durable].forEach((each) => each.setDone(id, !done, rig.now, today));
    }
    return rig.engine.refresh();
  };
  const moveClock = () => {
    rig.now += random.oneIn(12)
      ? -random.int(0, random.pick([72, 72, 900]) * HOUR)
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
    if (random.oneIn(2)) {
      model.tick(id, rig.now, today, { countsFor: day });
      return rig.do({ type: 'setDone', taskIds: [id], done: true, countsFor: day });
    }
    if (model.isOwed(id, day, today)) model.tasks[id].snooze = { day, until: rig.now + HOUR };
    return rig.do({ type: 'snooze', taskId: id, day });
  };
  const takeStep = () => {
    const steps = stepsFor(asOf(stored, today), today);
    if (steps.length === 0) return;
    const { name, command } = random.pick(steps);
    const yesterday = nextDay(today, -1);
    if (name === 'tomorrow') model.move(taskId, nextDay(today), today);
    else if (name === 'untick') model.untick(taskId, today);
    else if (name.startsWith('skip')) model.skip(taskId, date < today ? yesterday : date, today);
    else if (name === 'doneEarly') model.tick(taskId, rig.now, today, { countsFor: date });
    else model.tick(taskId, rig.now, today, { countsFor: yesterday, on: yesterday });
    return rig.do(command);
  };
  const editDate = () => {
    const [dueDate, movesLater] = [someDay(), !!rule && random.oneIn(3)];
    model[movesLater ? 'moveAll' : 'move'](taskId, dueDate, today);
    return save({ dueDate, movesLater });
  };
  const editRule = () => {
    const [next, dueDate] = [random.repeat(), random.oneIn(3) ? someDay() : undefined];
    if (next.kind === rule?.kind) return;
    model.startRule(taskId, next, dueDate, today);
    return save({ rule: next, dueDate });
  };
  const editPerson = () => {
    const who = random.pick(PEOPLE);
    if (rule && model.section(taskId, today) === 'done' && random.oneIn(2)) {
      model.credit(taskId, who);
      return rig.do({ type: 'credit', taskId, by: who });
    }
    if (!rule || random.oneIn(2)) {
      model.assign(taskId, who, today);
      return rig.do({ type: 'editTask', taskId, edit: { assignee: who } });
    }
    if (who !== whose) model.handOver(taskId, who, today);
    return save({ whose: who });
  };
  const editRest = () => {
    const edit = { listId: random.pick(lists), title: `Chore ${random.int(0, 1e6)}` };
    model.tasks[taskId].listId = edit.listId;
    model.rename(taskId, edit.title, today);
    return save(edit);
  };
  const travel = () => {
    if (random.oneIn(2)) {
      model.comeBack(today);
      return rig.do({ type: 'comeBack' });
    }
    const through = nextDay(today, random.int(0, 14));
    for (const id of inList) model.skip(id, through, today, true);
    return rig.do({ type: 'skip', taskIds: inList, through, isAway: true });
  };
  const tidy = () => {
    const type = random.pick(['deleteTasks', 'clearCompleted', 'reopen']);
    const ticked = inList.filter((id) => model.tasks[id].done && !model.tasks[id].rule);
    if (type === 'reopen') ticked.forEach((id) => (model.tasks[id].done = null));
    else drop(type === 'deleteTasks' ? [taskId] : ticked);
    return rig.do({ type, listId, taskIds: type === 'reopen' ? inList : [taskId] });
  };
  const regret = async () => {
    const before = model.clone();
    const decision = await random.pick([setDone, takeStep, editDate, editRule, editPerson, tidy])();
    Object.assign(model, { tasks: before.tasks, events: before.events });
    if (decision?.undo) await rig.do(decision.undo);
  };
  const changeLists = () => {
    if (lists.length < 3) return rig.do({ type: 'addList', title: 'Another' });
    const edit = {
      activeListId: random.pick(lists),
      sortMode: random.pick(['added', 'due', 'assignee']),
      hideCompleted: random.oneIn(2),
    };
    if (!random.oneIn(10)) return rig.do({ type: 'editSettings', edit });
    drop(inList);
    return rig.do({ type: 'deleteList', listId });
  };
  const restart = () => rig.restart();

  const often = [add, setDone, tapWidget, moveClock, takeStep];
  const edits = [editDate, editRule, editPerson, editRest];
  return [...often, ...often, ...edits, answerReminder, travel, tidy, regret, changeLists, restart];
}
