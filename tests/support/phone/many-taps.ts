import { expect } from 'vitest';
import { readTable } from '../database-file';
import { Home } from '../home';
import { chance } from '../random';

const HOUR = 3_600_000;

/** Taps on a phone's widget through every kind of mishap, beside a household that has none. */
export async function manyTaps(phone, count, seed) {
  const random = chance(seed);
  const ideal = new Home(phone.now);
  const ids = new Map();
  const mishaps = { crashBefore: 0, crashAfter: 0, redelivery: 0, midnight: 0, write: 0 };

  const add = async () => {
    const [title, fields] = [
      `Chore ${ideal.ids}`,
      random.fields(ideal.today, random.pick([1, 1, 3])),
    ];
    ids.set(title, { ideal: ideal.add(title, fields), real: await phone.add(title, fields) });
  };
  const write = async () => {
    await phone.open();
    const [title, id] = random.pick([...ids]);
    if (random.oneIn(3)) {
      ideal.do({ type: 'deleteTasks', taskIds: [id.ideal] });
      await phone.dispatch({ type: 'deleteTasks', taskIds: [id.real] });
      ids.delete(title);
      return add();
    }
    const edit = {
      sortMode: random.pick(['added', 'due', 'assignee']),
      hideCompleted: random.oneIn(4),
    };
    ideal.set(edit);
    ideal.tick(id.ideal);
    await phone.set(edit);
    await phone.dispatch({ type: 'setDone', taskIds: [id.real], done: true });
  };
  /** Kills the process at the commit of its next save: just before it, or just after. */
  const crashAtCommit = async (work, mishap) => {
    let hasWritten = false;
    const died = new Promise((resolve) => {
      phone[mishap === 'crashBefore' ? 'beforeSql' : 'afterSql'] = (sql) => {
        hasWritten ||= sql.startsWith('INSERT');
        if (!hasWritten || sql !== 'END') return;
        mishaps[mishap]++;
        phone.kill();
        resolve();
      };
    });
    await Promise.race([work(), died]);
    phone.beforeSql = phone.afterSql = undefined;
  };

  for (let task = 0; task < 16; task++) await add();
  let earlier;
  for (let tapped = 0; tapped < count;) {
    const day = ideal.today;
    await phone.goTo(phone.now + 1000 + (random.oneIn(6) ? random.int(0, 30 * HOUR) : 0));
    if (ideal.goTo(phone.now).today !== day) mishaps.midnight++;
    if (random.oneIn(25)) await write().then(() => mishaps.write++);

    const { hideCompleted } = ideal.household.settings;
    const toDo = ideal.rows().filter(({ id }) => ideal.section(id) === 'toDo');
    const ticked = ideal.rows().filter(({ tick }) => tick && !hideCompleted);
    const today = ticked.filter(({ tick }) => tick.day === ideal.today);
    const done = ticked.filter(({ id }) => ideal.section(id) === 'done');
    const rows = [...new Set([...toDo, ...today, ...done, ...ticked])];
    const shown = phone.widgetRows();
    expect(shown).toEqual(
      rows.slice(0, Math.max(3, shown.length)).map(({ title, tick }) => (tick ? '✓' : '') + title),
    );
    const { boxes, undo } = phone.widget();
    const undoing = undo && { ...undo, title: undo.label.replace('Undo: ', ''), isDone: true };
    const pressable = [...boxes, undoing].filter((box) => box?.target);
    if (pressable.length === 0) continue;

    const box = random.pick(pressable);
    const deliver = phone.touch(box);
    ideal.do({ type: 'setDone', taskIds: [ids.get(box.title).ideal], done: !box.isDone });
    tapped++;

    if (random.oneIn(50)) {
      const mishap = random.pick(['crashBefore', 'crashAfter']);
      if (phone.os === 'ios') await deliver();
      await crashAtCommit(phone.os === 'ios' ? () => phone.open() : deliver, mishap);
      // Android runs a job again if its process died.
      if (phone.os === 'android') await deliver();
    } else await deliver();

    if (random.oneIn(20)) {
      mishaps.redelivery++;
      await (phone.os === 'android' && earlier ? earlier : deliver)();
    }
    earlier = deliver;
  }

  await phone.open();
  const plain = ({ title, assignee, completedAt }) => `${completedAt} ${title} ${assignee}`;
  expect(readTable(phone.databaseFile, 'events').map(plain).sort()).toEqual(
    ideal.events().map(plain).sort(),
  );
  return { ...mishaps, events: ideal.events().length };
}
