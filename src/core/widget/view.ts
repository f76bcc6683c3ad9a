import { momentOf } from '../calendar';
import { APP_NAME } from '../identity';
import type { Chore, Day, Instant, Locale } from '../model';
import { inListOrder } from '../order';
import { asOf } from '../repeats';
import { withDone } from '../ticking';
import { glanceWordsFor } from '../words/glance';
import { footerLine } from './footer-line';
import { headingLine } from './heading-line';
import { FRAME, heightOf, placesIn, widgetMetrics, type WidgetSize } from './layout';
import type { Line } from './lines';
import { allDoneLine, promptLine, todayDoneLine } from './note-lines';
import { planOf, PROMPT_PLACES } from './plan';
import { rowLine } from './row-line';
import type { Snapshot } from './snapshot';
import { standingOf } from './standing';
import { tapsAfter, type Tap } from './taps';

/** Everything that a widget shows. The renderers add nothing but shapes. */
export interface WidgetView {
  /** From the top. Together they are never taller than the widget. */
  lines: Line[];
  /** 0 to 100. */
  opacity: number;
}

type Language = Pick<Locale, 'tag'>;

/** For a caller that cannot learn the phone's language. */
const ENGLISH: Language = { tag: 'en' };

/** The snapshot's chores on a day, after the taps that the app has not yet seen. */
export function choresOn(snapshot: Snapshot, taps: readonly Tap[], day: Day): Chore[] {
  const chores = new Map(snapshot.items.map((item) => [item.id, item]));
  for (const tap of tapsAfter(taps, snapshot.acknowledged)) {
    const chore = chores.get(tap.taskId);
    if (chore) chores.set(tap.taskId, withDone(chore, tap) ?? chore);
  }
  const today = [...chores.values()].map((chore) => asOf(chore, day));
  return inListOrder(today, snapshot.sortMode, day);
}

/** A widget with no list to show, which says why. */
export function messageView(message: string, size: WidgetSize, language = ENGLISH): WidgetView {
  const strings = glanceWordsFor(language);
  const metrics = widgetMetrics('M', size);
  const heading = { title: APP_NAME, count: null, canAdd: false, undoes: null };
  const places = Math.min(placesIn(metrics, false), PROMPT_PLACES);
  return {
    lines: [headingLine(heading, metrics, strings), promptLine(message, places, metrics)],
    opacity: 100,
  };
}

/** `language` is for when there is no snapshot, which otherwise names its own. */
export function widgetView(
  snapshot: Snapshot | null,
  taps: readonly Tap[],
  at: Instant,
  size: WidgetSize,
  language = ENGLISH,
): WidgetView {
  const strings = glanceWordsFor(snapshot?.locale ?? language);
  if (!snapshot) return messageView(strings.widget.openApp, size, language);

  const now = momentOf(at);
  const metrics = widgetMetrics(snapshot.textSize, size);
  const standing = standingOf(snapshot, choresOn(snapshot, taps, now.day), now.day);
  const { count, next, latestTick, others } = standing;
  const { news, places, rows, footer } = planOf(standing, metrics, strings);

  const undoes = latestTick && !rows.includes(latestTick) ? latestTick : null;
  const heading = { title: snapshot.listTitle, count, canAdd: true, undoes };
  const lines = [headingLine(heading, metrics, strings)];
  if (news === 'allDone') {
    const isAlone = rows.length === 0 && !footer;
    const height = isAlone ? metrics.room - FRAME.gap : heightOf(places, metrics);
    lines.push(allDoneLine(next, height, metrics, now.day, snapshot.locale));
  }
  if (news === 'todayDone') lines.push(todayDoneLine(metrics, strings));
  if (news === 'openForMore') lines.push(promptLine(strings.widget.openForMore, places, metrics));
  lines.push(...rows.map((chore, index) => rowLine(chore, places + index, snapshot, now, metrics)));
  if (footer) {
    const left = metrics.room - (places + rows.length) * (metrics.rowHeight + FRAME.gap);
    const height = Math.min(left - FRAME.gap, metrics.rowHeight);
    lines.push(footerLine(footer, others, height, metrics, strings));
  }
  return { lines, opacity: snapshot.opacity };
}
