// An itinerary at a glance: the minutes of each walk and the line of each ride.

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { defineStyles, useThemedStyles } from '../../context/AppearanceContext';
import { describeLine } from '../../helpers/transit/instructions';
import { computeLegSeconds } from '../../helpers/transit/transitTrip';
import { useFormatters } from '../../hooks/common/useFormatters';
import type { ItineraryLeg } from '../../services/api/generatedApi';
import { radii, sizes, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { TRAVEL_MODE_ICONS } from '../outings/outingIcons';
import { VEHICLE_ICONS } from './vehicleIcons';

interface LegSequenceProps {
  legs: ItineraryLeg[];
}

const SEPARATOR_SIZE = 12;

export function LegSequence({ legs }: LegSequenceProps): ReactElement {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { formatTravelTime } = useFormatters();
  const legLabels = legs.map(leg =>
    leg.kind === 'ride'
      ? describeLine(leg, t)
      : t('transit.walkFor', {
          duration: formatTravelTime(computeLegSeconds(leg)),
        })
  );

  return (
    <View role="img" aria-label={legLabels.join(', ')} style={styles.sequence}>
      {legs.map((leg, legIndex) => (
        <Fragment key={legIndex}>
          {legIndex > 0 && (
            <Icon glyph={ChevronRight} color="outline" size={SEPARATOR_SIZE} />
          )}
          {leg.kind === 'ride' ? (
            <View style={[styles.leg, styles.ride]}>
              <Icon
                glyph={VEHICLE_ICONS[leg.vehicleType]}
                color="onFill"
                size={sizes.smallIcon}
              />
              <AppText
                variant="row"
                color="onFill"
                numberOfLines={1}
                style={styles.line}
              >
                {leg.line}
              </AppText>
            </View>
          ) : (
            <View style={styles.leg}>
              <Icon
                glyph={TRAVEL_MODE_ICONS.walk}
                color="secondaryText"
                size={sizes.smallIcon}
              />
              <AppText variant="detail">
                {Math.max(1, Math.round(computeLegSeconds(leg) / 60))}
              </AppText>
            </View>
          )}
        </Fragment>
      ))}
    </View>
  );
}

const createStyles = defineStyles(palette => ({
  sequence: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 2,
    rowGap: spacing.xs,
  },
  leg: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  ride: {
    maxWidth: '60%',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.notice,
    backgroundColor: palette.accentFill,
  },
  line: { flexShrink: 1 },
}));
