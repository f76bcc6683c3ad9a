import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { plusDays } from '../../core/calendar';
import { dayLabel } from '../../core/date-labels';
import type { Task } from '../../core/model';
import { inListOrder } from '../../core/order';
import type { Repeating } from '../../core/repeats';
import { repeatLabel } from '../../core/rule-label';
import { canLapse } from '../../core/steps';
import { DateField } from '../editor/date-field';
import { Button } from '../parts/button';
import { LongList } from '../long-list/long-list';
import { goBack, Page } from '../parts/page';
import { Line, Section } from '../parts/section';
import { useEngineState } from '../shell/context';
import { useRepeats, useSurroundings } from '../shell/household';
import { useAct } from '../shell/notices';
import { strings } from '../strings';
import { RADIUS, themed } from '../theme/theme';
import { RestingRow } from './resting-row';

const words = strings.away;

const useStyles = themed((palette) => ({
  list: { flex: 1, borderRadius: RADIUS, overflow: 'hidden' },
  rows: { marginTop: -1, borderRadius: RADIUS, backgroundColor: palette.raised },
  rest: { flexGrow: 1 },
}));

export function AwayScreen(): ReactNode {
  const styles = useStyles();
  const act = useAct();
  const { now, locale } = useSurroundings();
  const lists = useEngineState((state) => state.lists);
  const repeats = useRepeats();
  const [backOn, setBackOn] = useState(plusDays(now.day, 7));
  const [choices, setChoices] = useState<Record<string, boolean>>({});
  const choose = useCallback(
    (id: string, rests: boolean) => setChoices((before) => ({ ...before, [id]: rests })),
    [],
  );

  const isTooSoon = backOn <= now.day;
  // Those that would not rest come first, since they are what to think about before leaving.
  const due = useMemo(() => {
    const whileAway = repeats.filter(({ dueDate }) => !isTooSoon && dueDate < backOn);
    return inListOrder(whileAway, 'due', now.day).sort(
      (a, b) => Number(canLapse(a)) - Number(canLapse(b)),
    );
  }, [repeats, backOn, isTooSoon, now.day]);
  const rests = (task: Task): boolean => choices[task.id] ?? canLapse(task);
  const taskIds = due.filter(rests).map(({ id }) => id);

  const detailsOf = ({ dueDate, repeat, listId }: Repeating<Task>): string =>
    [
      dayLabel(dueDate, now.day, locale),
      repeatLabel(repeat, locale),
      lists.length > 1 && lists.find(({ id }) => id === listId)?.title,
    ]
      .filter(Boolean)
      .join(' · ');
  const leave = (): void => {
    act({ type: 'skip', taskIds, through: plusDays(backOn, -1), isAway: true }, words.resting);
    goBack();
  };

  return (
    <Page
      heading={words.heading}
      scrolls={false}
      footer={
        taskIds.length > 0 && (
          <Button
            kind="primary"
            label={words.rest(taskIds.length)}
            onPress={leave}
            style={styles.rest}
          />
        )
      }
    >
      <Section note={isTooSoon ? words.tooSoon : due.length > 0 ? words.help : words.nothing}>
        <Line label={words.backOn}>
          <DateField
            kind="date"
            label={words.backOn}
            value={backOn}
            locale={locale}
            onChange={setBackOn}
          />
        </Line>
      </Section>
      <View style={styles.list}>
        <LongList
          items={due}
          idOf={({ id }) => id}
          contentStyle={styles.rows}
          draw={(item) => (
            <RestingRow
              id={item.id}
              title={item.title}
              details={detailsOf(item)}
              rests={rests(item)}
              onChange={choose}
            />
          )}
        />
      </View>
    </Page>
  );
}
