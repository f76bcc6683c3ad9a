import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Touch } from './touch';
import { useTextScale } from '../theme/text-scale';
import { LARGE_TEXT, TARGET, themed } from '../theme/theme';
import { Type } from './type';

const useStyles = themed((palette) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: TARGET,
    minWidth: TARGET,
    padding: 5,
    borderRadius: 10,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.control,
  },
  chosen: { backgroundColor: palette.accent },
  // One weight for all, so that a choice does not change the widths under the finger.
  label: { maxWidth: '100%', fontWeight: '500', textAlign: 'center' },
  disabled: { opacity: 0.45 },
}));

export interface Choice<Value> {
  value: Value;
  label: string;
  /** For screen readers, where the label is too short to say. */
  name?: string;
  /** The least share of a line that it takes, where the choices should wrap evenly. */
  share?: `${number}%`;
}

interface ChoicesProps<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  /** An array makes each choice a toggle of its own. */
  chosen: Value | readonly Value[];
  disabled?: boolean;
  onChoose(value: Value): void;
}

/** A segmented control that wraps, so that long names and large text stay whole. */
export function Choices<Value>(props: ChoicesProps<Value>): ReactNode {
  const { label, choices, chosen, disabled, onChoose } = props;
  const styles = useStyles();
  const toggles = Array.isArray(chosen);
  // Large words need their own width, but a toggle is one letter.
  const keepsShares = useTextScale() <= LARGE_TEXT || toggles;
  return (
    <View role={toggles ? 'group' : 'radiogroup'} aria-label={label} style={styles.group}>
      {choices.map((choice) => {
        const isOn = toggles ? chosen.includes(choice.value) : chosen === choice.value;
        return (
          <Touch
            key={String(choice.value)}
            role={toggles ? 'checkbox' : 'radio'}
            aria-checked={isOn}
            aria-label={choice.name}
            disabled={disabled}
            onPress={() => onChoose(choice.value)}
            style={[
              styles.segment,
              keepsShares && choice.share && { flexBasis: choice.share },
              isOn && styles.chosen,
              disabled && styles.disabled,
            ]}
          >
            <Type variant="note" tone={isOn ? 'onAccent' : 'ink'} style={styles.label}>
              {choice.label}
            </Type>
          </Touch>
        );
      })}
    </View>
  );
}
