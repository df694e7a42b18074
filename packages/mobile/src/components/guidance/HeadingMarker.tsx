// This phone's position while the camera follows it: an arrow that points up the screen.

import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Circle, Path } from 'react-native-svg';
import { usePalette } from '../../context/AppearanceContext';
import type { GeoPoint } from '../../helpers/geo';
import { MapMarker } from '../map/MapMarker';

interface HeadingMarkerProps {
  point: GeoPoint;
}

export function HeadingMarker({ point }: HeadingMarkerProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  // Android redraws the marker's bitmap whenever this element changes.
  const arrow = useMemo(
    () => (
      <Svg width={56} height={56}>
        <Circle cx={28} cy={28} r={28} fill={palette.selfHalo} />
        <Circle cx={28} cy={28} r={20} fill={palette.onFill} />
        <Path
          d="M28 16l9 21-9-4.5-9 4.5z"
          fill={palette.accentFill}
          stroke={palette.accentFill}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
    ),
    [palette]
  );

  return (
    <MapMarker
      point={point}
      accessibilityLabel={t('common.yourLocation')}
      zIndex={3}
      isAnimated
    >
      {arrow}
    </MapMarker>
  );
}
