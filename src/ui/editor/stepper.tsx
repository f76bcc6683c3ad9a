import type { ReactNode } from 'react';
import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { wholeNumber } from '../../core/numerals';
import { IconButton } from '../parts/button';
import { Line } from '../parts/section';
import { Problem } from '../parts/type';
import { strings } from '../strings';
import { useTextScale } from '../theme/text-scale';
import { TARGET, themed, TYPE } from '../theme/theme';

const useStyles = themed((palette) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: 10,
    backgroundColor: palette.control,
  },
  number: {
    ...TYPE.strong,
    minHeight: TARGET,
    padding: 0,
    textAlign: 'center',
    color: palette.ink,
  },
}));

interface StepperProps {
  label: string;
  /** The names of its two buttons. */
  more: string;
  less: string;
  value: number;
  max: number;
  /** Gets NaN for as long as what is typed is not a whole number in range. */
  onChange(value: number): void;
}

/** A whole number from 1 to `max`, stepped or typed. */
export function Stepper({ label, more, less, value, max, onChange }: StepperProps): ReactNode {
  const styles = useStyles();
  const [typed, setTyped] = useState('');
  const isValid = !Number.isNaN(value);
  const type = (text: string): void => {
    const number = wholeNumber(text);
    setTyped(text);
    onChange(number >= 1 && number <= max ? number : NaN);
  };
  return (
    <>
      <Line label={label}>
        <View style={styles.stepper}>
          <IconButton
            icon="minus"
            label={less}
            disabled={!(value > 1)}
            onPress={() => onChange(value - 1)}
          />
          <TextInput
            aria-label={label}
            inputMode="numeric"
            selectTextOnFocus
            maxLength={20}
            value={isValid ? strings.number(value) : typed}
            onChangeText={type}
            style={[styles.number, { width: TARGET * useTextScale() }]}
          />
          <IconButton
            icon="plus"
            label={more}
            disabled={value >= max}
            onPress={() => onChange(isValid ? value + 1 : 1)}
          />
        </View>
      </Line>
      <Problem text={isValid ? null : strings.editor.outOfRange(max)} />
    </>
  );
}
