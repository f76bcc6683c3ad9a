import type { ReactNode } from 'react';
import { Switch as WebSwitch } from 'react-native';
import { usePalette } from '../theme/theme';
import type { SwitchProps } from './switch';

const SIZE = { height: 24 };

/** The line around it is the control, and a browser allows no second one inside. */
function hide(input: unknown): void {
  if (input instanceof HTMLElement) input.hidden = true;
}

export function Switch({ value }: SwitchProps): ReactNode {
  const { accent, muted } = usePalette();
  const colors = {
    thumbColor: muted,
    activeThumbColor: accent,
    trackColor: { false: `${muted}4D`, true: `${accent}66` },
  };
  return <WebSwitch {...colors} ref={hide} value={value} style={SIZE} />;
}
