import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { ICON_PATHS, type IconProps } from './icon-paths';

export function Icon({ name, color, size = 22, weight = 1.9 }: IconProps): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" fill="none" stroke={color} aria-hidden>
      <Path
        d={ICON_PATHS[name]}
        strokeWidth={weight}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
