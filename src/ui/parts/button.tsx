import type { ReactNode, Ref } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { StyleProp, View, ViewStyle } from 'react-native';
import { Touch } from './touch';
import { RADIUS, TARGET, themed, usePalette } from '../theme/theme';
import { Icon } from './icon';
import type { IconName } from './icon-paths';
import { Type, type Tone } from './type';

const useStyles = themed((palette) => ({
  button: {
    position: 'relative',
    minHeight: TARGET + 4,
    minWidth: TARGET,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADIUS - 2,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  primary: { backgroundColor: palette.accent },
  soft: { backgroundColor: palette.accentSoft },
  plain: {},
  danger: {},
  label: { textAlign: 'center', flexShrink: 1 },
  unseen: { opacity: 0 },
  square: { width: TARGET, height: TARGET, alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.35 },
}));

const TONES = { primary: 'onAccent', soft: 'accent', plain: 'accent', danger: 'overdue' } as const;

interface ButtonProps {
  label: string;
  /** For screen readers, where the label alone would not say enough. */
  name?: string;
  kind?: keyof typeof TONES;
  /** Puts a spinner in place of the label, at the same width. */
  busy?: boolean;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

export function Button({ label, name, kind = 'plain', busy, ...props }: ButtonProps): ReactNode {
  const styles = useStyles();
  const color = usePalette()[TONES[kind]];
  return (
    <Touch
      {...props}
      once
      aria-label={name}
      aria-busy={busy}
      style={[styles.button, styles[kind], props.style]}
    >
      <Type variant="strong" tone={TONES[kind]} style={[styles.label, busy && styles.unseen]}>
        {label}
      </Type>
      {busy && <ActivityIndicator aria-hidden color={color} style={StyleSheet.absoluteFill} />}
    </Touch>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  tone?: Tone;
  disabled?: boolean;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

export function IconButton({ icon, label, tone = 'accent', ...props }: IconButtonProps): ReactNode {
  const styles = useStyles();
  const style = [styles.square, props.disabled && styles.disabled, props.style];
  return (
    <Touch {...props} aria-label={label} style={style}>
      <Icon name={icon} color={usePalette()[tone]} />
    </Touch>
  );
}
