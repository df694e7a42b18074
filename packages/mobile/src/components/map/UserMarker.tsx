// A user on the map: their avatar, with an optional caption in a pill.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { defineStyles, useThemedStyles } from '../../context/AppearanceContext';
import type { GeoPoint } from '../../helpers/geo';
import { getDisplayName } from '../../helpers/users';
import type { UserSummary } from '../../services/api/generatedApi';
import {
  floatingShadow,
  PRESSED_OPACITY,
  radii,
  spacing,
} from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { MapMarker } from './MapMarker';

interface UserMarkerProps {
  user: UserSummary;
  point: GeoPoint;
  caption?: string;
  isStale?: boolean;
}

const AVATAR_SIZE = 34;

export function UserMarker({
  user,
  point,
  caption,
  isStale = false,
}: UserMarkerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  return (
    <MapMarker
      point={point}
      accessibilityLabel={t('common.userLocation', {
        name: getDisplayName(user, t),
      })}
      zIndex={2}
    >
      <View style={styles.marker}>
        <View style={[styles.ring, isStale && styles.stale]}>
          <Avatar user={user} size={AVATAR_SIZE} />
        </View>
        {caption !== undefined && (
          <View style={styles.pill}>
            <AppText
              variant="detail"
              color={isStale ? 'secondaryText' : 'text'}
              numberOfLines={1}
              style={styles.caption}
            >
              {caption}
            </AppText>
          </View>
        )}
      </View>
    </MapMarker>
  );
}

const createStyles = defineStyles(palette => ({
  marker: { alignItems: 'center', padding: spacing.xs },
  ring: {
    ...floatingShadow,
    padding: 2,
    borderRadius: radii.circle,
    backgroundColor: palette.onFill,
  },
  stale: { opacity: PRESSED_OPACITY },
  pill: {
    ...floatingShadow,
    marginTop: -spacing.xs,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: radii.pill,
    backgroundColor: palette.card,
  },
  caption: { fontWeight: '600' },
}));
