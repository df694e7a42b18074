// A map that keeps its markers in view until the user pans, then offers to recentre.
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFitCamera, type MapFocus } from '../../hooks/map/useFitCamera';
import { spacing } from '../../theme/tokens';
import { IconButton } from '../common/IconButton';
import { MapCanvas, type MapCanvasProps } from './MapCanvas';

interface FittedMapCanvasProps extends Omit<
  MapCanvasProps,
  'camera' | 'onPan'
> {
  focus: MapFocus;
  /** Kept free of markers above `bottomInset`, for buttons that float there. */
  bottomClearance?: number;
}

export function FittedMapCanvas({
  focus,
  bottomClearance = 0,
  ...mapProps
}: FittedMapCanvasProps): ReactElement {
  const { t } = useTranslation();
  const camera = useFitCamera(focus);
  const [hasPanned, setHasPanned] = useState(false);
  return (
    <>
      <MapCanvas
        {...mapProps}
        bottomInset={mapProps.bottomInset + bottomClearance}
        camera={hasPanned ? null : camera}
        onPan={() => setHasPanned(true)}
      />
      {hasPanned && (
        <View
          style={[
            styles.recenter,
            { bottom: mapProps.bottomInset + spacing.lg },
          ]}
        >
          <IconButton
            icon={LocateFixed}
            label={t('common.recenter')}
            variant="floating"
            onPress={() => setHasPanned(false)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  recenter: { position: 'absolute', start: spacing.lg },
});
