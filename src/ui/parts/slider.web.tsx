import type { ReactNode } from 'react';
import { TARGET, usePalette } from '../theme/theme';
import type { PercentSliderProps } from './slider';

export function PercentSlider({ label, value, step, onChange }: PercentSliderProps): ReactNode {
  return (
    <input
      type="range"
      aria-label={label}
      value={value}
      step={step}
      min={0}
      max={100}
      onChange={(event) => onChange(event.target.valueAsNumber)}
      style={{ height: TARGET, margin: '0 6px', accentColor: usePalette().accent }}
    />
  );
}
