import type { ReactNode } from 'react';
import { TARGET, themed } from '../theme/theme';
import { Box } from './elements';
import { Touch } from './touch';
import { Type } from './type';

const useStyles = themed((palette) => ({
  // The target is taller than what is drawn, which keeps a row of them quiet.
  target: { minHeight: TARGET, minWidth: TARGET, padding: 2, justifyContent: 'center' },
  chip: {
    minHeight: 34,
    maxWidth: 260,
    paddingHorizontal: 9,
    borderRadius: 17,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.raised,
  },
  label: { fontWeight: '500' },
  on: { backgroundColor: palette.accent },
}));

export interface ChipProps {
  label: string;
  /** For screen readers, where the label is too short to say. */
  name?: string;
  isOn: boolean;
  onPress(): void;
}

/** A small choice that a second press takes back. */
export function Chip({ label, name, isOn, onPress }: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Touch
      aria-pressed={isOn}
      accessibilityState={{ selected: isOn }}
      aria-label={name}
      onPress={onPress}
      style={styles.target}
    >
      <Box style={[styles.chip, isOn && styles.on]}>
        <Type
          variant="caption"
          style={styles.label}
          tone={isOn ? 'onAccent' : 'ink'}
          numberOfLines={1}
        >
          {label}
        </Type>
      </Box>
    </Touch>
  );
}
