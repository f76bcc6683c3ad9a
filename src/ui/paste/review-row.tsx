import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { choicesFor, proposedChoice, type ChoiceName } from '../../core/sharing/choices';
import type { ShareContext } from '../../core/sharing/line-details';
import type { Outcome, Proposal } from '../../core/sharing/outcome';
import { shorten } from '../../core/text';
import { Choices } from '../parts/choices';
import { Icon } from '../parts/icon';
import type { IconName } from '../parts/icon-paths';
import { Touch } from '../parts/touch';
import { Type } from '../parts/type';
import { strings } from '../strings';
import { GUTTER, RADIUS, TARGET, themed, usePalette } from '../theme/theme';
import { captionOf } from './outcome-words';

const SIGN = 24;
/** Enough to know a line by. One that is longer goes back to the field whole. */
const SHOWN = 400;

const useStyles = themed((palette) => ({
  row: { marginHorizontal: GUTTER, backgroundColor: palette.raised },
  first: { borderTopLeftRadius: RADIUS, borderTopRightRadius: RADIUS },
  last: { borderBottomLeftRadius: RADIUS, borderBottomRightRadius: RADIUS },
  line: { flexDirection: 'row', alignItems: 'center', minHeight: TARGET },
  sign: {
    width: SIGN,
    height: SIGN,
    marginHorizontal: 14,
    borderRadius: SIGN / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  filled: { backgroundColor: palette.accent },
  soft: { backgroundColor: palette.accentSoft },
  words: { flex: 1, paddingVertical: 9, paddingRight: 14, gap: 1 },
  ruled: { borderTopWidth: 1, borderColor: palette.line },
  text: { textAlign: 'left' },
  choices: { paddingHorizontal: 8, paddingBottom: 10 },
}));

const ICONS: Partial<Record<Outcome['kind'], IconName>> = {
  add: 'plus',
  tick: 'check',
  reopen: 'undo',
  handBack: 'alert',
  waits: 'alert',
};

function toneOf({ kind }: Outcome): 'accent' | 'overdue' | 'muted' {
  if (!ICONS[kind]) return 'muted';
  return ICONS[kind] === 'alert' ? 'overdue' : 'accent';
}

function Sign({ outcome }: { outcome: Outcome }): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const tone = toneOf(outcome);
  const isTick = outcome.kind === 'tick';
  return (
    <View style={[styles.sign, tone === 'accent' && (isTick ? styles.filled : styles.soft)]}>
      <Icon
        name={ICONS[outcome.kind] ?? 'minus'}
        size={tone === 'overdue' ? SIGN : 16}
        weight={tone === 'accent' ? 2.8 : 1.8}
        color={isTick ? palette.onAccent : palette[tone]}
      />
    </View>
  );
}

/** The whole line, with whatever is not its title set back. */
function Written({ written, title, outcome }: Proposal): ReactNode {
  const styles = useStyles();
  const text = shorten(written, SHOWN);
  const start = text.indexOf(title);
  const [from, to] = start < 0 ? [0, text.length] : [start, start + title.length];
  return (
    <Type tone="muted" style={styles.text}>
      {text.slice(0, from)}
      <Type tone={toneOf(outcome) === 'muted' ? 'muted' : 'ink'}>{text.slice(from, to)}</Type>
      {text.slice(to)}
    </Type>
  );
}

export interface Place {
  proposed: Proposal;
  /** Its place in the paste. */
  index: number;
  isFirst: boolean;
  isLast: boolean;
}

interface ReviewRowProps extends Place {
  /** Given once the line's own proposal has been overruled. */
  choice: ChoiceName | undefined;
  context: ShareContext;
  isOpen: boolean;
  onToggle(index: number): void;
  onChoose(index: number, choice: ChoiceName): void;
}

export const ReviewRow = memo(function ReviewRow(props: ReviewRowProps): ReactNode {
  const { index, proposed, choice, context, isFirst, isLast, isOpen, onToggle, onChoose } = props;
  const styles = useStyles();
  const choices = choicesFor(proposed);
  const name = choice ?? proposedChoice(proposed);
  const chosen = choices.get(name) ?? proposed;
  return (
    <View testID="review-row" style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      <Touch aria-expanded={isOpen} onPress={() => onToggle(index)} style={styles.line}>
        <Sign outcome={chosen.outcome} />
        <View style={[styles.words, !isFirst && styles.ruled]}>
          <Written {...chosen} />
          <Type variant="caption" tone={toneOf(chosen.outcome)} style={styles.text}>
            {captionOf(chosen, context)}
          </Type>
        </View>
      </Touch>
      {isOpen && (
        <View style={styles.choices}>
          <Choices
            label={strings.review.choices.label}
            choices={[...choices.keys()].map((value) => ({
              value,
              label: strings.review.choices[value],
            }))}
            chosen={name}
            onChoose={(value) => onChoose(index, value)}
          />
        </View>
      )}
    </View>
  );
});
