// The low sheet of the Navigation screen: the arrival time, between End and the camera's button.

import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Route from 'lucide-react-native/icons/route';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { defineStyles, useThemedStyles } from '../../context/AppearanceContext';
import { useSession } from '../../hooks/session/useSession';
import {
  selectGuidedOuting,
  selectGuidedRoute,
  selectIsGuiding,
} from '../../store/guidance/guidanceSelectors';
import { guidanceEnded } from '../../store/guidance/guidanceSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { floatingShadow, radii, sizes, spacing } from '../../theme/tokens';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { ConvoyGapText } from '../outings/ConvoyGapText';
import type { CameraMode } from './GuidanceMap';
import { GuidanceNotice } from './GuidanceNotice';
import { TripSummary } from './TripSummary';

interface GuidanceSheetProps {
  cameraMode: CameraMode;
  onCameraModeChange(mode: CameraMode): void;
}

export function GuidanceSheet({
  cameraMode,
  onCameraModeChange,
}: GuidanceSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const dispatch = useAppDispatch();
  const { userId } = useSession();
  const isGuiding = useAppSelector(selectIsGuiding);
  const route = useAppSelector(selectGuidedRoute);
  const outing = useAppSelector(selectGuidedOuting);
  const isFollowing = cameraMode === 'follow';

  function handleEnd(): void {
    dispatch(guidanceEnded());
  }

  if (!isGuiding) {
    return (
      <View style={styles.sheet}>
        <Button label={t('common.done')} onPress={handleEnd} />
      </View>
    );
  }

  return (
    <View style={styles.sheet}>
      <GuidanceNotice />
      {route ? (
        <View style={styles.row}>
          <IconButton
            icon={X}
            label={t('guidance.end')}
            variant="tinted"
            size={sizes.drivingTouchTarget}
            onPress={handleEnd}
          />
          <View style={styles.summary}>
            <TripSummary />
            {outing && <ConvoyGapText outing={outing} userId={userId} />}
          </View>
          <IconButton
            icon={isFollowing ? Route : LocateFixed}
            label={t(isFollowing ? 'guidance.overview' : 'common.recenter')}
            variant={isFollowing ? 'tinted' : 'filled'}
            size={sizes.drivingTouchTarget}
            onPress={() =>
              onCameraModeChange(isFollowing ? 'overview' : 'follow')
            }
          />
        </View>
      ) : (
        <Button
          label={t('guidance.end')}
          variant="secondary"
          onPress={handleEnd}
        />
      )}
    </View>
  );
}

const createStyles = defineStyles(palette => ({
  sheet: {
    ...floatingShadow,
    gap: spacing.md,
    padding: spacing.lg,
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
    backgroundColor: palette.background,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  summary: { flex: 1, alignItems: 'center' },
}));
