// The arrow of a manoeuvre. It shows the road, so a right-to-left layout does not mirror it.

import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { usePalette } from '../../context/AppearanceContext';
import type { Step } from '../../helpers/guidance/guidedRoute';
import { Icon } from '../common/Icon';
import {
  getManoeuvreShape,
  isShapeFlipped,
  SHAPE_SIZE,
} from './manoeuvreShapes';

interface ManoeuvreIconProps {
  step: Step;
  size: number;
}

const FLIP_TRANSFORM = `translate(${SHAPE_SIZE} 0) scale(-1 1)`;

export function ManoeuvreIcon({
  step,
  size,
}: ManoeuvreIconProps): ReactElement {
  const { onFill } = usePalette();

  if (step.type === 'arrive') {
    return <Icon glyph={MapPin} color="onFill" size={size} />;
  }

  const { path, head, fadedPath } = getManoeuvreShape(step);
  return (
    <View aria-hidden>
      <Svg
        width={size}
        height={size}
        viewBox={`0 0 ${SHAPE_SIZE} ${SHAPE_SIZE}`}
      >
        <G
          transform={isShapeFlipped(step) ? FLIP_TRANSFORM : 'scale(1)'}
          fill="none"
          stroke={onFill}
          strokeWidth={5.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          {fadedPath !== undefined && <Path d={fadedPath} opacity={0.4} />}
          <Path d={path} />
          <Path
            d="M-7.5 0h15L0-9z"
            fill={onFill}
            strokeWidth={2}
            transform={`translate(${head.x} ${head.y}) rotate(${head.angle})`}
          />
        </G>
      </Svg>
    </View>
  );
}
