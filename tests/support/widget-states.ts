import { household } from './household';

const toDoIn = (home) => home.rows().filter(({ id }) => home.section(id) === 'toDo');

function tickAll(home, tasks) {
  for (const { id } of tasks) home.goTo(home.now + 60_000).tick(id);
  return home;
}

/** The sample household, having done every repeat on each day of January before this one. */
function keptUpTo(time) {
  const home = household();
  for (let date = 10; date < Number(time.slice(0, 2)); date++) {
    home.goTo(`2027-01-${date} 20:00`);
    tickAll(
      home,
      toDoIn(home).filter(({ repeat }) => repeat),
    );
  }
  return home.goTo(`2027-01-${time}`);
}

function withErrands(home) {
  const activeListId = home.listId;
  home.do({ type: 'addList', title: 'Errands' });
  for (const title of ['Post office', 'Chemist']) home.add(title, { dueDate: home.today });
  home.set({ activeListId });
  return home;
}

function withSettings(home, edit) {
  home.set(edit);
  return home;
}

function binDay() {
  const home = withErrands(keptUpTo('12 08:00'));
  return tickAll(home, [{ id: home.id['Scoop the litter'] }]);
}

function todayDone() {
  const home = keptUpTo('12 20:00');
  return tickAll(
    home,
    toDoIn(home).filter(({ repeat }) => repeat),
  );
}

function likeTitles() {
  const home = household();
  home.do({ type: 'addList', title: 'Spring cleaning' });
  home.add('Clean the bathroom', { assignee: 'both', dueDate: '2027-01-08', dueTime: '18:30' });
  home.add('Clean the bedroom', { assignee: 'B', dueDate: '2027-01-10', dueTime: '19:00' });
  home.add('Küchenschränke von innen auswischen', { assignee: 'both' });
  home.add('Take the old paint and the broken chair to the tip', { dueDate: '2027-01-23' });
  return home;
}

/** A household for each look that the widget has, at the time when it has it. */
export const WIDGET_STATES = {
  'bin-day': binDay,
  'today-done': todayDone,
  'all-done': () => {
    const home = withErrands(keptUpTo('12 20:00'));
    return tickAll(home, toDoIn(home).reverse());
  },
  'all-done-hidden': () => {
    const home = withSettings(keptUpTo('12 20:00'), { hideCompleted: true });
    return tickAll(home, toDoIn(home));
  },
  'large-text': () => withSettings(likeTitles(), { widgetTextSize: 'L' }),
  'small-text': () => withSettings(likeTitles(), { widgetTextSize: 'S' }),
  clear: () => withSettings(binDay(), { widgetOpacity: 0 }),
  'no-list': () => ({ now: household().now, snapshot: () => null }),
};
