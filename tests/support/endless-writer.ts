// A process that adds and ticks until it is killed, and prints each batch once it is saved.
import { writeSync } from 'node:fs';
import { Rig } from './rig';

const [folder, name] = process.argv.slice(2);
const rig = await new Rig(folder).onboard();
for (let batch = 0; ; batch++) {
  const title = `${name}.${batch}`;
  const listId = rig.engine.state.settings.activeListId;
  const { writes } = rig.engine.dispatch({
    type: 'addTasks',
    listId,
    tasks: Array(5).fill({ title }),
  });
  for (const { id } of writes) rig.engine.dispatch({ type: 'setDone', taskIds: [id], done: true });
  // Even runs die just before a given statement. Odd ones are killed from outside, at any instant.
  let statements = 0;
  if (batch > 0 && name % 2 === 0) {
    rig.before.sql = () => statements++ === (name / 2) % 12 && process.kill(process.pid, 'SIGKILL');
  }
  await rig.engine.settled();
  writeSync(1, `${title}\n`);
}
