import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Refusal } from '../../core/refusal';
import { strings } from '../strings';
import { TARGET, themed, TYPE, usePalette } from '../theme/theme';
import { Problem, Type } from './type';
import { WrappingInput, type WrappingInputProps } from './wrapping-input';

const useStyles = themed((palette) => ({
  field: { gap: 4 },
  aside: { paddingHorizontal: 4 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  input: {
    ...TYPE.body,
    flex: 1,
    minWidth: 0,
    minHeight: TARGET,
    paddingHorizontal: 12,
    paddingTop: 11,
    paddingBottom: 11,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: palette.line,
    color: palette.ink,
    backgroundColor: palette.control,
  },
  refused: { borderColor: palette.overdue },
}));

interface FieldProps extends WrappingInputProps {
  label: string;
  problem: Refusal | null;
  /** Stands at the end of the input. */
  children?: ReactNode;
}

export function Field({ label, problem, children, ...props }: FieldProps): ReactNode {
  const styles = useStyles();
  // It stands until the text next changes.
  const [overflow, setOverflow] = useState<{ why: string; value?: string } | null>(null);
  if (overflow && overflow.value !== props.value) setOverflow(null);
  return (
    <View style={styles.field}>
      <Type variant="captionStrong" tone="muted" aria-hidden style={styles.aside}>
        {label}
      </Type>
      <View style={styles.line}>
        <WrappingInput
          enterKeyHint="done"
          {...props}
          aria-label={label}
          onOverflow={(why) => setOverflow({ why, value: props.value })}
          cursorColor={usePalette().accent}
          style={[styles.input, problem !== null && styles.refused]}
        />
        {children}
      </View>
      <Problem
        text={overflow?.why ?? (problem && strings.refusals[problem])}
        style={styles.aside}
      />
    </View>
  );
}
