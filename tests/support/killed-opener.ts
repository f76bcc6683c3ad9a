// A process that opens a household, and dies just before the given statement if it gets that far.
import { addJournal } from './database-file';
import { Rig } from './rig';

const { folder, now, journal, queue, statement } = JSON.parse(process.argv[2]);
const rig = Object.assign(new Rig(folder), { now, queue });
addJournal(rig, journal);
let statements = 0;
rig.before.sql = () => statements++ === statement && process.kill(process.pid, 'SIGKILL');
await rig.open();
