// The symbol of a report type, on a disc of its own colour.

import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { usePalette } from '../../context/AppearanceContext';
import type { RoadReportType } from '../../services/api/generatedApi';
import type { ColorName } from '../../theme/palettes';

interface RoadReportIconProps {
  type: RoadReportType;
  size: number;
}

/** The paths are on a 24 × 24 grid. */
const SYMBOLS: Record<RoadReportType, { color: ColorName; paths: string[] }> = {
  crash: {
    color: 'dangerFill',
    paths: [
      'M4 21v-6l2.5-5h11l2.5 5v6M4 19h16M7.5 15h1M15.5 15h1',
      'M12 1.5V6M5.5 3.5 8 6.5M18.5 3.5 16 6.5',
    ],
  },
  police: {
    color: 'deepAccentFill',
    paths: [
      'M12 2 4 5v7c0 5 3.5 8 8 10 4.5-2 8-5 8-10V5z',
      'm12 8 1.1 2.4 2.6.3-1.9 1.8.5 2.5-2.3-1.2L9.7 15l.5-2.5-1.9-1.8 2.6-.3z',
    ],
  },
  stopped_vehicle: {
    color: 'neutralFill',
    paths: [
      'M4.5 17H2v-5l2-5h8l3 5h7v5h-2.5M9.5 17h5M2 12h13l6-6',
      'M7 15a2 2 0 1 0 0 4 2 2 0 0 0 0-4M17 15a2 2 0 1 0 0 4 2 2 0 0 0 0-4',
    ],
  },
  hazard: {
    color: 'warningFill',
    paths: ['M12 2 2 19.5h20z', 'M12 8.5V13M12 16v.2'],
  },
};

export function RoadReportIcon({
  type,
  size,
}: RoadReportIconProps): ReactElement {
  const palette = usePalette();
  const { color, paths } = SYMBOLS[type];

  return (
    <View aria-hidden>
      <Svg
        width={size}
        height={size}
        viewBox="-9 -9 42 42"
        fill="none"
        stroke={palette.onFill}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Circle cx={12} cy={12} r={20} fill={palette[color]} />
        {paths.map(path => (
          <Path key={path} d={path} />
        ))}
      </Svg>
    </View>
  );
}
