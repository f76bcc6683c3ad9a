import NativeSlider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { TARGET, usePalette } from '../theme/theme';

export interface PercentSliderProps {
  label: string;
  value: number;
  step: number;
  onChange(value: number): void;
}

export function PercentSlider({ label, value, step, onChange }: PercentSliderProps): ReactNode {
  const { accent, muted } = usePalette();
  return (
    <NativeSlider
      accessibilityLabel={label}
      value={value}
      step={step}
      minimumValue={0}
      maximumValue={100}
      onValueChange={(next) => onChange(Math.round(next))}
      minimumTrackTintColor={accent}
      maximumTrackTintColor={muted}
      thumbTintColor={accent}
      style={{ height: TARGET }}
    />
  );
}
