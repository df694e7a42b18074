// A marker on the map, or its row in the list that replaces a failed map.
import { use, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../context/DeviceContext';
import { computeDistanceMeters } from '../../helpers/geo';
import { useFormatters } from '../../hooks/common/useFormatters';
import type { MapMarkerProps } from '../../services/device/mapTypes';
import { useAppSelector } from '../../store/hooks';
import { selectOwnFix } from '../../store/location/locationSlice';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { MapFailureContext } from './MapCanvas';

function MarkerRow({
  point,
  accessibilityLabel,
  children,
}: MapMarkerProps): ReactElement {
  const { formatDistance } = useFormatters();
  const ownFix = useAppSelector(selectOwnFix);
  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.symbol}>
        {children}
      </View>
      <View style={styles.texts}>
        <AppText variant="row">{accessibilityLabel}</AppText>
        {ownFix && ownFix !== point && (
          <AppText variant="secondary">
            {formatDistance(computeDistanceMeters(ownFix, point))}
          </AppText>
        )}
      </View>
    </View>
  );
}

export function MapMarker(props: MapMarkerProps): ReactElement {
  const { map } = useDevice();
  return use(MapFailureContext) ? (
    <MarkerRow {...props} />
  ) : (
    <map.Marker {...props} />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  symbol: { minWidth: 56, alignItems: 'center' },
  texts: { flex: 1 },
});
