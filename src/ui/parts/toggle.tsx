import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Touch } from './touch';
import { TARGET, themed } from '../theme/theme';
import { Type } from './type';

const useStyles = themed((palette) => ({
  line: {
    minHeight: TARGET,
    paddingHorizontal: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  label: { flex: 1 },
  track: {
    width: 50,
    height: 30,
    padding: 4,
    borderRadius: 15,
    borderWidth: 1.5,
    borderColor: palette.muted,
    justifyContent: 'center',
  },
  trackOn: { backgroundColor: palette.accent, borderColor: palette.accent, alignItems: 'flex-end' },
  thumb: { width: 20, height: 20, borderRadius: 10, backgroundColor: palette.muted },
  thumbOn: { backgroundColor: palette.onAccent },
  disabled: { opacity: 0.45 },
}));

interface ToggleProps {
  label: string;
  value: boolean;
  disabled?: boolean;
  onChange(value: boolean): void;
}

/** A switch whose whole line is its target. */
export function Toggle({ label, value, disabled, onChange }: ToggleProps): ReactNode {
  const styles = useStyles();
  return (
    <Touch
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.line, disabled && styles.disabled]}
    >
      <Type style={styles.label}>{label}</Type>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Touch>
  );
}
