import type { ReactNode } from 'react';
import { Platform, Switch as NativeSwitch } from 'react-native';
import { usePalette } from '../theme/theme';

export interface SwitchProps {
  value: boolean;
  disabled?: boolean;
  onChange(value: boolean): void;
}

/** The phone's own switch, in the app's tint. Its thumb can be dragged. */
export function Switch({ value, disabled, onChange }: SwitchProps): ReactNode {
  const { accent, muted } = usePalette();
  const colors = Platform.select({
    android: {
      thumbColor: value ? accent : muted,
      trackColor: { false: `${muted}4D`, true: `${accent}66` },
    },
    default: { trackColor: { true: accent } },
  });
  return <NativeSwitch {...colors} value={value} disabled={disabled} onValueChange={onChange} />;
}
