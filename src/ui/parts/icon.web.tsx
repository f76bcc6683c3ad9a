import type { ReactNode } from 'react';
import { ICON_PATHS, type IconProps } from './icon-paths';

const RIGID = { flexShrink: 0 };

export function Icon({ name, color, size = 22, weight = 1.9 }: IconProps): ReactNode {
  return (
    <svg width={size} height={size} viewBox="0 0 24 24" fill="none" style={RIGID} aria-hidden>
      <path
        d={ICON_PATHS[name]}
        stroke={color}
        strokeWidth={weight}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </svg>
  );
}
