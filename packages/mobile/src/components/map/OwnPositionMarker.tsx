// This phone's position: a dot in a halo.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { defineStyles, useThemedStyles } from '../../context/AppearanceContext';
import { useAppSelector } from '../../store/hooks';
import { selectOwnFix } from '../../store/location/locationSlice';
import { radii } from '../../theme/tokens';
import { MapMarker } from './MapMarker';

export function OwnPositionMarker(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const fix = useAppSelector(selectOwnFix);
  if (!fix) {
    return null;
  }
  return (
    <MapMarker
      point={fix}
      accessibilityLabel={t('common.yourLocation')}
      zIndex={1}
    >
      <View style={styles.halo}>
        <View style={styles.dot} />
      </View>
    </MapMarker>
  );
}

const createStyles = defineStyles(palette => ({
  halo: {
    padding: 5,
    borderRadius: radii.circle,
    backgroundColor: palette.selfHalo,
  },
  dot: {
    width: 14,
    height: 14,
    borderWidth: 2,
    borderColor: palette.onFill,
    borderRadius: radii.circle,
    backgroundColor: palette.accentFill,
  },
}));
