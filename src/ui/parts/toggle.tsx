import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TARGET } from '../theme/theme';
import { Switch, type SwitchProps } from './switch';
import { Touch } from './touch';
import { Type } from './type';

const styles = StyleSheet.create({
  line: {
    minHeight: TARGET,
    paddingHorizontal: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  label: { flex: 1 },
  disabled: { opacity: 0.45 },
});

/** A switch whose whole line is its target. */
export function Toggle({ label, ...props }: SwitchProps & { label: string }): ReactNode {
  const { value, disabled, onChange } = props;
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
      <View aria-hidden>
        <Switch {...props} />
      </View>
    </Touch>
  );
}
