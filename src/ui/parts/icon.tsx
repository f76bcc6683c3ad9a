import { memo, type ReactNode } from 'react';
import { ICON_PATHS, type IconName } from './icon-paths';
import { Path, Svg } from './svg';

const RIGID = { flexShrink: 0 };

interface IconProps {
  name: IconName;
  color: string;
  size?: number;
  weight?: number;
}

export const Icon = memo(function Icon({
  name,
  color,
  size = 22,
  weight = 1.9,
}: IconProps): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" fill="none" style={RIGID} aria-hidden>
      <Path
        d={ICON_PATHS[name]}
        stroke={color}
        strokeWidth={weight}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
});
