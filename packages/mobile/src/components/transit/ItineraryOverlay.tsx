// An itinerary on the map: straight lines from stop to stop, and where to get on and off.

import { Fragment, memo, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  defineStyles,
  usePalette,
  useThemedStyles,
} from '../../context/AppearanceContext';
import { getAlightingStop, getStop } from '../../helpers/transit/progress';
import { listLegPoints } from '../../helpers/transit/transitTrip';
import type { ItineraryLeg } from '../../services/api/generatedApi';
import { radii } from '../../theme/tokens';
import { MapMarker } from '../map/MapMarker';
import { MapPolyline } from '../map/MapPolyline';

interface ItineraryOverlayProps {
  legs: ItineraryLeg[];
}

const LINE_WIDTHS = { ride: 5, walk: 3 };

export const ItineraryOverlay = memo(function ItineraryOverlay({
  legs,
}: ItineraryOverlayProps): ReactElement {
  const palette = usePalette();
  const styles = useThemedStyles(createStyles);
  return (
    <>
      {legs.map((leg, legIndex) => (
        <Fragment key={legIndex}>
          <MapPolyline
            points={listLegPoints(leg)}
            color={palette.accent}
            width={LINE_WIDTHS[leg.kind]}
            isDashed={leg.kind === 'walk'}
          />
          {leg.kind === 'ride' &&
            [getStop(leg, 0), getAlightingStop(leg)].map((stop, index) => (
              <MapMarker
                key={index}
                point={stop}
                accessibilityLabel={stop.name}
              >
                <View style={styles.stop} />
              </MapMarker>
            ))}
        </Fragment>
      ))}
    </>
  );
});

const createStyles = defineStyles(palette => ({
  stop: {
    width: 14,
    height: 14,
    borderWidth: 3,
    borderColor: palette.accentFill,
    borderRadius: radii.circle,
    backgroundColor: palette.onFill,
  },
}));
