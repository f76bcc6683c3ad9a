import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { tallyOf } from '../../core/sharing/accept';
import { choicesFor, type ChoiceName } from '../../core/sharing/choices';
import type { ShareContext } from '../../core/sharing/line-details';
import type { Outcome, Proposal } from '../../core/sharing/outcome';
import type { Paste } from '../../core/sharing/paste';
import { Button } from '../parts/button';
import { LongList } from '../long-list/long-list';
import { Screen } from '../parts/page';
import { Problem, Subheading, Type } from '../parts/type';
import { strings } from '../strings';
import { GUTTER, themed } from '../theme/theme';
import { toComeWords } from './outcome-words';
import { ReviewRow, type Place } from './review-row';

const words = strings.review;

const useStyles = themed((palette) => ({
  sheet: { flex: 1, backgroundColor: palette.ground },
  top: { paddingHorizontal: GUTTER + 4, paddingTop: 20, paddingBottom: 14, gap: 4 },
  aside: { paddingHorizontal: GUTTER + 12, paddingTop: 18, paddingBottom: 6 },
  lines: { paddingBottom: GUTTER },
  footer: {
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
    gap: 8,
    borderTopWidth: 1,
    borderColor: palette.line,
  },
  centred: { textAlign: 'center' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  confirm: { flexGrow: 1 },
}));

const SETTLED: readonly Outcome['kind'][] = ['alreadyThere', 'alreadyDone', 'howTo'];

/** An answer repeats the whole week. What it changes comes first, so that it is seen at a glance. */
function rowsOf(proposals: readonly Proposal[]): (Place | string)[] {
  const group = (isSettled: boolean): Place[] =>
    proposals
      .map((proposed, index) => ({ proposed, index }))
      .filter(({ proposed }) => SETTLED.includes(proposed.outcome.kind) === isSettled)
      .map((row, at, all) => ({ ...row, isFirst: at === 0, isLast: at === all.length - 1 }));
  const settled = group(true);
  return [...group(false), ...(settled.length > 0 ? [words.settled, ...settled] : [])];
}

interface ReviewProps extends Paste {
  context: ShareContext;
  /** Returns why it was refused, if it was. */
  onConfirm(chosen: readonly Proposal[]): string | null;
  onCancel(): void;
}

/** Shows each pasted line with what will become of it. Nothing changes until it is confirmed. */
export function Review({
  proposals,
  otherList,
  context,
  onConfirm,
  onCancel,
}: ReviewProps): ReactNode {
  const styles = useStyles();
  const [choices, setChoices] = useState<Record<number, ChoiceName>>({});
  const [open, setOpen] = useState<number | null>(null);
  const [problem, setProblem] = useState<string | null>(null);

  const rows = useMemo(() => rowsOf(proposals), [proposals]);
  const chosen = useMemo(
    () =>
      proposals.map((proposal, index) => {
        const choice = choices[index];
        return (choice && choicesFor(proposal).get(choice)) ?? proposal;
      }),
    [proposals, choices],
  );
  const onToggle = useCallback(
    (index: number) => setOpen((was) => (was === index ? null : index)),
    [],
  );
  const onChoose = useCallback(
    (index: number, choice: ChoiceName) => setChoices((others) => ({ ...others, [index]: choice })),
    [],
  );

  const top = (
    <View style={styles.top}>
      <Type variant="title" role="heading" aria-level={1}>
        {words.heading}
      </Type>
      <Type variant="note" tone="muted">
        {words.hint}
      </Type>
      <Problem text={otherList && words.otherList(otherList)} />
    </View>
  );
  return (
    <Modal
      presentationStyle="pageSheet"
      allowSwipeDismissal
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={words.heading}
      onRequestClose={onCancel}
    >
      {/* A modal is a window of its own, with its own insets. */}
      <SafeAreaProvider>
        <SafeAreaView style={styles.sheet}>
          <Screen>
            <LongList
              items={rows}
              idOf={(item) => (typeof item === 'string' ? item : `${item.index}`)}
              kindOf={(item) => typeof item}
              header={top}
              contentStyle={styles.lines}
              draw={(item) =>
                typeof item === 'string' ? (
                  <Subheading style={styles.aside}>{item}</Subheading>
                ) : (
                  <ReviewRow
                    {...item}
                    choice={choices[item.index]}
                    context={context}
                    isOpen={item.index === open}
                    onToggle={onToggle}
                    onChoose={onChoose}
                  />
                )
              }
            />
            <View style={styles.footer}>
              <Type variant="note" tone="muted" aria-live="polite" style={styles.centred}>
                {toComeWords(tallyOf(chosen))}
              </Type>
              <Problem text={problem} style={styles.centred} />
              <View style={styles.buttons}>
                <Button label={strings.actions.cancel} onPress={onCancel} />
                <Button
                  kind="primary"
                  label={words.confirm}
                  onPress={() => setProblem(onConfirm(chosen))}
                  style={styles.confirm}
                />
              </View>
            </View>
          </Screen>
        </SafeAreaView>
      </SafeAreaProvider>
    </Modal>
  );
}
