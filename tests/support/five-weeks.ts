import { deepStrictEqual, ok } from 'node:assert/strict';
import { CHORES, SET_UP_DAY } from './household';
import { nextDay, search } from './plain-calendar';

const NAMES = { A: 'Sam', B: 'Kai', both: 'Sam and Kai' };
const ONE_OFFS = CHORES.filter(([, { repeat }]) => !repeat).map(([title]) => title);
const DAYS = 35;
/** Days on which the widget is looked at, and nothing gets done. They take in a bin day. */
const IDLE = ['2027-01-14', '2027-01-25', '2027-01-26', '2027-02-06'];

/** The repeats as the household would pencil them on a wall calendar. */
function wallCalendar() {
  return CHORES.filter(([, { repeat }]) => repeat).map(([title, fields]) => {
    const { repeat: rule, dueDate, assignee: whose, takeTurns } = fields;
    const from = dueDate ?? SET_UP_DAY;
    const due = search(rule.kind === 'weekly' ? { ...rule, every: 1 } : rule, from, from);
    return { title, rule, beat: due, due, whose, takeTurns };
  });
}

function crossOff(chore, day) {
  const { rule, beat, whose, takeTurns } = chore;
  chore.due = rule.kind === 'daily' ? nextDay(day, rule.every) : search(rule, beat, nextDay(day));
  if (takeTurns) chore.whose = whose === 'A' ? 'B' : 'A';
}

/**
 * Lives by a widget alone, which must offer each day exactly the repeats that are due. `see` gives
 * its `texts`, and the `open` circles' names from the top. Resolves to what the recap should hold.
 */
export async function liveFiveWeeks({ goTo, see, tick }) {
  const calendar = wallCalendar();
  const credits = [];
  let day;
  for (let count = 0; count < DAYS; count++) {
    day = nextDay(SET_UP_DAY, count);
    await goTo(`${day} 18:00`);
    for (;;) {
      const due = calendar.filter((chore) => chore.due <= day);
      const { texts, open } = await see();
      const said = `${day}: ${texts.join(' | ')}`;
      const left = due.length + ONE_OFFS.length;
      deepStrictEqual(texts[1], String(left), said);
      deepStrictEqual(texts.includes(`+${left - open.length} more`), left > open.length, said);
      deepStrictEqual(texts.includes('Nothing more is due today.'), due.length === 0, said);

      const offered = open
        .map((name) => name.split(', '))
        .filter(([title]) => !ONE_OFFS.includes(title));
      deepStrictEqual(offered.length, Math.min(due.length, open.length), said);
      const chores = offered.map(([title, person]) => {
        const chore = due.find((one) => one.title === title);
        deepStrictEqual(person, NAMES[chore?.whose], `${title} on ${said}`);
        return chore;
      });
      if (due.length === 0 || IDLE.includes(day)) break;

      const chore = chores[credits.length % chores.length];
      await tick(chore.title);
      credits.push(`${day} ${chore.title} ${chore.whose}`);
      crossOff(chore, day);
    }
  }

  for (const title of ONE_OFFS) await tick(title);
  const { texts, open } = await see();
  deepStrictEqual([open, texts.includes('All done.')], [[], true]);
  // It is the only one of tomorrow's chores that has a time.
  ok(texts.includes('Next: Feed the cat · Tomorrow'), texts.join(' | '));
  return [...credits, `${day} ${ONE_OFFS[0]} B`, `${day} ${ONE_OFFS[1]} none`];
}
