// The logo: an adult and a child inside one map pin, on a blue tile.

import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import logo from '../../assets/logo.json';
import { lightPalette } from '../../theme/palettes';

interface SawaLogoProps {
  size: number;
}

const TILE_RADIUS = 22;

export function SawaLogo({ size }: SawaLogoProps): ReactElement {
  const { viewBoxSize, path } = logo;
  return (
    <Svg
      width={size}
      height={size}
      viewBox={`0 0 ${viewBoxSize} ${viewBoxSize}`}
      aria-hidden
    >
      <Rect
        width={viewBoxSize}
        height={viewBoxSize}
        rx={TILE_RADIUS}
        fill={lightPalette.accentFill}
      />
      <Path d={path} fill={lightPalette.onFill} fillRule="evenodd" />
    </Svg>
  );
}
