import { momentOf } from '../calendar';
import type { Chore, Day, Instant } from '../model';
import { bySection, listOrder } from '../order';
import { asOf } from '../repeats';
import { withDone } from '../ticking';
import { countOn } from './tally';
import { rowView, type RowView } from '../row-view';
import { glanceWordsFor } from '../words/glance';
import { rowsThatFit, widgetMetrics, type WidgetMetrics, type WidgetSize } from './layout';
import type { Snapshot } from './snapshot';
import { tapsAfter, type Tap } from './taps';

const strings = glanceWordsFor({ tag: 'en' });

/** Everything that a widget shows. The renderers add nothing but shapes. */
export interface WidgetView {
  title: string;
  /** Null where there is no list to count. */
  openCount: number | null;
  /** The heading's name for screen readers. */
  label: string;
  /** "All done.", or the prompt to open the app. It takes the place of one row, above the rest. */
  message: string | null;
  rows: RowView[];
  /** "+3 more". */
  more: string | null;
  /** 0 to 100. */
  opacity: number;
  metrics: WidgetMetrics;
}

/** Where the widget's "+" leads. */
export const ADD_PATH = '/?add=1';

/** A widget has no room for an icon, and red alone would not reach everyone. */
export function dueText({ due, overdue }: RowView): string {
  return overdue ? `${strings.widget.overdueMark} ${due}` : (due ?? '');
}

/** A phone's widget has buttons but no checkboxes, so the state goes in the name. */
export function spokenState({ label, done }: RowView): string {
  return `${label}, ${done ? strings.widget.done : strings.widget.notDone}`;
}

/** The snapshot's chores on a day, after the taps that the app has not yet seen. */
export function choresOn(snapshot: Snapshot, taps: readonly Tap[], day: Day): Chore[] {
  const chores = new Map(snapshot.items.map((item) => [item.id, item]));
  for (const tap of tapsAfter(taps, snapshot.acknowledged)) {
    const chore = chores.get(tap.taskId);
    if (chore) chores.set(tap.taskId, withDone(chore, tap) ?? chore);
  }
  return [...chores.values()]
    .map((chore) => asOf(chore, day))
    .sort(listOrder(snapshot.sortMode, day));
}

/** A widget with no list to show, which says why. */
export function messageView(message: string, size: WidgetSize): WidgetView {
  const { appName: title } = strings;
  const metrics = widgetMetrics('M', size);
  return {
    title,
    label: title,
    openCount: null,
    message,
    rows: [],
    more: null,
    opacity: 100,
    metrics,
  };
}

export function widgetView(
  snapshot: Snapshot | null,
  taps: readonly Tap[],
  at: Instant,
  size: WidgetSize,
): WidgetView {
  if (!snapshot) return messageView(strings.widget.openApp, size);

  const metrics = widgetMetrics(snapshot.textSize, size);
  const now = momentOf(at);
  const { toDo, comingUp, done } = bySection(choresOn(snapshot, taps, now.day), now.day);
  const rest = countOn(snapshot.rest, snapshot.takenOn, now.day);
  if (rest === null) return messageView(strings.widget.openForMore, size);
  const heldOpen = toDo.length;
  const openCount = heldOpen + rest;
  const ticked =
    snapshot.hideCompleted || rest > 0 ? [] : [...done, ...comingUp.filter(({ tick }) => tick)];
  const chores = [...toDo, ...ticked];
  const total = openCount + ticked.length;
  const available = chores.length;

  let message: string | null = null;
  if (openCount === 0) message = strings.widget.allDone;
  else if (heldOpen === 0) message = strings.widget.openForMore;
  const messageRows = message ? 1 : 0;
  const room = rowsThatFit(total + messageRows, metrics, size) - messageRows;
  const rows = chores.slice(0, Math.max(0, Math.min(available, room)));

  return {
    title: snapshot.listTitle,
    openCount,
    label: strings.widget.heading(snapshot.listTitle, openCount),
    message,
    rows: rows.map((chore) => rowView(chore, snapshot, now, snapshot.locale)),
    more: openCount > rows.length ? strings.more(openCount - rows.length) : null,
    opacity: snapshot.opacity,
    metrics,
  };
}
