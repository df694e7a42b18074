// Heading home, over Home's map. It names the viewers, and one tap starts sharing with them.

import { useNavigation } from '@react-navigation/native';
import House from 'lucide-react-native/icons/house';
import Pencil from 'lucide-react-native/icons/pencil';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import {
  defineStyles,
  usePalette,
  useThemedStyles,
} from '../../context/AppearanceContext';
import { getDisplayName } from '../../helpers/users';
import { useAsyncAction } from '../../hooks/common/useAsyncAction';
import { useFormatters } from '../../hooks/common/useFormatters';
import { useHomeTripStarter } from '../../hooks/destinations/useHomeTripStarter';
import { useGetSavedDestinationQuery } from '../../services/api/generatedApi';
import { selectCirclePeers } from '../../store/circles/circleSelectors';
import { useAppSelector } from '../../store/hooks';
import { selectIsDenied } from '../../store/permissions/permissionsSlice';
import { selectOpenShares } from '../../store/sharing/sharingSelectors';
import { floatingShadow, radii, sizes, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { ErrorNotice } from '../common/ErrorNotice';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';

/** Empty during a home trip, which has its own card in the list of outings. */
export function HomeTripButton(): ReactElement | null {
  const { t } = useTranslation();
  const palette = usePalette();
  const styles = useThemedStyles(createStyles);
  const navigation = useNavigation();
  const { formatNameList } = useFormatters();
  const startHomeTrip = useHomeTripStarter();
  const destination = useGetSavedDestinationQuery().data?.destination;
  const viewerNames = useAppSelector(selectCirclePeers)
    .filter(({ user }) => destination?.audience.includes(user.id))
    .map(({ user }) => getDisplayName(user, t));
  const isLocationDenied = useAppSelector(state =>
    selectIsDenied(state, 'location')
  );
  const hasHomeTrip = useAppSelector(selectOpenShares).some(
    share => share.trip?.isHomeTrip
  );

  const start = useAsyncAction(async () => {
    const outingId = await startHomeTrip();
    if (outingId !== null) {
      navigation.navigate('Outing', { outingId });
    }
  });
  useEffect(
    () => navigation.addListener('blur', start.clearError),
    [navigation, start.clearError]
  );

  if (hasHomeTrip) {
    return null;
  }
  const canStart = viewerNames.length > 0 && !isLocationDenied;
  const openForm = (): void => navigation.navigate('SavedDestination');
  return (
    <View pointerEvents="box-none" style={styles.container}>
      <View style={styles.pill}>
        <Touchable
          aria-busy={start.isRunning}
          onPress={() => (canStart ? start.run() : openForm())}
          style={styles.button}
        >
          {start.isRunning ? (
            <ActivityIndicator color={palette.accent} />
          ) : (
            <Icon glyph={House} color="accent" />
          )}
          <View style={styles.texts}>
            <AppText variant="row" numberOfLines={1}>
              {t('destinations.headingHome')}
            </AppText>
            {viewerNames.length > 0 && (
              <AppText variant="detail" numberOfLines={1}>
                {t('destinations.shareWith', {
                  names: formatNameList(viewerNames),
                })}
              </AppText>
            )}
          </View>
        </Touchable>
        {destination && (
          <View style={styles.editButton}>
            <IconButton
              icon={Pencil}
              label={t('destinations.edit')}
              onPress={openForm}
            />
          </View>
        )}
      </View>
      <ErrorNotice error={start.error} style={styles.error} />
    </View>
  );
}

const createStyles = defineStyles(palette => ({
  container: { flex: 1, alignItems: 'flex-end', gap: spacing.sm },
  pill: {
    ...floatingShadow,
    maxWidth: '100%',
    flexDirection: 'row',
    borderRadius: radii.circle,
    backgroundColor: palette.card,
  },
  button: {
    minHeight: sizes.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  texts: { flexShrink: 1 },
  editButton: {
    justifyContent: 'center',
    borderStartWidth: 1,
    borderStartColor: palette.border,
  },
  error: { alignSelf: 'stretch' },
}));
