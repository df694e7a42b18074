// A destination: a red disc with a white ring.
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { defineStyles, useThemedStyles } from '../../context/AppearanceContext';
import type { GeoPoint } from '../../helpers/geo';
import { floatingShadow, radii } from '../../theme/tokens';
import { MapMarker } from './MapMarker';

interface DestinationMarkerProps {
  point: GeoPoint;
  name: string;
}

export function DestinationMarker({
  point,
  name,
}: DestinationMarkerProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <MapMarker point={point} accessibilityLabel={name}>
      <View style={styles.disc} />
    </MapMarker>
  );
}

const createStyles = defineStyles(palette => ({
  disc: {
    ...floatingShadow,
    width: 24,
    height: 24,
    borderWidth: 4,
    borderColor: palette.onFill,
    borderRadius: radii.circle,
    backgroundColor: palette.dangerFill,
  },
}));
