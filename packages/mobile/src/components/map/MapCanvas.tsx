// The map. When it fails to load, a plain background lists its markers instead.
import { useIsFocused } from '@react-navigation/native';
import { createContext, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  defineStyles,
  useAppearance,
  useThemedStyles,
} from '../../context/AppearanceContext';
import { useDevice } from '../../context/DeviceContext';
import type { MapViewProps } from '../../services/device/mapTypes';
import { sizes, spacing } from '../../theme/tokens';
import { Notice } from '../common/Notice';

export type MapCanvasProps = Omit<
  MapViewProps,
  'accessibilityLabel' | 'colorScheme' | 'onLoadFailure'
>;

export const MapFailureContext = createContext(false);

export function MapCanvas({
  children,
  ...mapProps
}: MapCanvasProps): ReactElement {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const appearance = useAppearance();
  const { map } = useDevice();
  const isFocused = useIsFocused();
  const [hasFailed, setHasFailed] = useState(false);

  return (
    <View style={[StyleSheet.absoluteFill, styles.background]}>
      {hasFailed ? (
        <ScrollView
          style={{
            marginTop: mapProps.topInset,
            marginBottom: mapProps.bottomInset,
          }}
          contentContainerStyle={styles.markerList}
        >
          <Notice
            message={t('common.mapFailed')}
            action={{
              label: t('common.retry'),
              onPress: () => setHasFailed(false),
            }}
          />
          <MapFailureContext value>{children}</MapFailureContext>
        </ScrollView>
      ) : (
        <map.View
          {...mapProps}
          accessibilityLabel={t('common.map')}
          colorScheme={appearance}
          // A map on a covered screen loads no tiles, which is not a failure.
          onLoadFailure={() => setHasFailed(isFocused)}
        >
          {children}
        </map.View>
      )}
    </View>
  );
}

const createStyles = defineStyles(palette => ({
  background: { backgroundColor: palette.field },
  markerList: {
    gap: spacing.sm,
    padding: spacing.lg,
    // The last row scrolls clear of the floating buttons.
    paddingBottom: sizes.drivingTouchTarget + spacing.xl,
  },
}));
