import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { themed, TYPE } from '../theme/theme';
import { Words, type WordsProps } from './elements';

const variants = StyleSheet.create(TYPE);

const useTones = themed((palette) => ({
  ink: { color: palette.ink },
  muted: { color: palette.muted },
  accent: { color: palette.accent },
  onAccent: { color: palette.onAccent },
  onHero: { color: palette.onHero },
  overdue: { color: palette.overdue },
}));

export type Tone = keyof ReturnType<typeof useTones>;

interface TypeProps extends WordsProps {
  variant?: keyof typeof TYPE;
  tone?: Tone;
}

export function Type({ variant = 'body', tone = 'ink', style, ...props }: TypeProps): ReactNode {
  const tones = useTones();
  return <Words {...props} style={[variants[variant], tones[tone], style]} />;
}

/** The small heading over a group. */
export function Subheading(props: WordsProps): ReactNode {
  return <Type variant="captionStrong" tone="muted" role="heading" aria-level={2} {...props} />;
}

/** Why an input was refused. Screen readers announce it as it appears. */
export function Problem({
  text,
  style,
}: {
  text: string | null;
  style?: WordsProps['style'];
}): ReactNode {
  if (!text) return null;
  return (
    <Type variant="note" tone="overdue" role="alert" aria-live="polite" style={style}>
      {text}
    </Type>
  );
}
