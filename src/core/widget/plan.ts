import type { Chore } from '../model';
import type { GlanceWords } from '../words/glance';
import { placesIn, type WidgetMetrics } from './layout';
import type { Standing } from './standing';

const MOST_ROWS = 16;
/** Enough for four lines in a small widget, which a longer language needs. */
export const PROMPT_PLACES = 2;

/** What gets the room under the heading, which is counted in places of one row each. */
export interface Plan {
  /** The note above the rows, and how many places it takes. */
  news: 'allDone' | 'todayDone' | 'openForMore' | null;
  places: number;
  rows: Chore[];
  /** What the last note says of this list, or null where there is no such note. */
  footer: string[] | null;
}

function newsFor(
  standing: Standing,
  room: number,
  isNarrow: boolean,
): Pick<Plan, 'news' | 'places'> {
  const { toDo, count, ticked, isTodayDone } = standing;
  if (count === 0) {
    const sharesRoom = ticked.length > 0 && room > (isNarrow ? 3 : 2);
    return { news: 'allDone', places: sharesRoom ? 2 : room };
  }
  if (toDo.length === 0) return { news: 'openForMore', places: Math.min(room, PROMPT_PLACES) };
  // A wide footer can say it without costing a row.
  const hasPlace = room > (isNarrow ? 1 : toDo.length);
  return isTodayDone && hasPlace ? { news: 'todayDone', places: 1 } : { news: null, places: 0 };
}

function planWith(
  hasFooter: boolean,
  standing: Standing,
  metrics: WidgetMetrics,
  strings: GlanceWords,
): Plan {
  const { toDo, count, ticked, isTodayDone } = standing;
  const room = placesIn(metrics, hasFooter);
  const { news, places } = newsFor(standing, room, metrics.shape === 'narrow');
  const rows = [...toDo, ...ticked].slice(0, Math.min(MOST_ROWS, room - places));
  const said = [];
  if (count === null && !news) said.push(strings.widget.openForMore);
  if (count !== null && count > rows.length) said.push(strings.more(count - rows.length));
  if (isTodayDone && !news) said.push(strings.widget.todayDone);
  return { news, places, rows, footer: hasFooter || said.length > 0 ? said : null };
}

/** Room goes to To do, then to the notes, and last to ticked rows. */
export function planOf(standing: Standing, metrics: WidgetMetrics, strings: GlanceWords): Plan {
  const bare = planWith(false, standing, metrics, strings);
  const footed = planWith(true, standing, metrics, strings);
  // The least of widgets has room for one line under its heading, and that is no footer.
  if (placesIn(metrics, true) === 0) return { ...bare, footer: null };
  if (bare.footer) return footed;
  const costsToDo = footed.rows.length < standing.toDo.length;
  return standing.others.length > 0 && !costsToDo ? footed : bare;
}
