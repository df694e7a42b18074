// The Navigation screen. Guidance runs in the store, so it continues when the user leaves.

import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FollowingStepChip } from '../../components/guidance/FollowingStepChip';
import {
  GuidanceMap,
  type CameraMode,
} from '../../components/guidance/GuidanceMap';
import { GuidanceSheet } from '../../components/guidance/GuidanceSheet';
import { GuidedDestinationMarker } from '../../components/guidance/GuidedDestinationMarker';
import { ManoeuvreCard } from '../../components/guidance/ManoeuvreCard';
import { ParticipantMarkers } from '../../components/guidance/ParticipantMarkers';
import { SoundToggles } from '../../components/guidance/SoundToggles';
import { SpeedBadge } from '../../components/guidance/SpeedBadge';
import { ReportVoteCard } from '../../components/roadReports/ReportVoteCard';
import { RoadReportButton } from '../../components/roadReports/RoadReportButton';
import { RoadReportMarkers } from '../../components/roadReports/RoadReportMarkers';
import { UpcomingReportChip } from '../../components/roadReports/UpcomingReportChip';
import { SharingIndicator } from '../../components/sharing/SharingIndicator';
import { VoiceCommandButton } from '../../components/voice/VoiceCommandButton';
import { VoiceReplyCard } from '../../components/voice/VoiceReplyCard';
import { defineStyles, useThemedStyles } from '../../context/AppearanceContext';
import type { ScreenProps } from '../../navigation/routeParams';
import {
  selectGuidedTrip,
  selectIsDriving,
  selectIsGuiding,
} from '../../store/guidance/guidanceSelectors';
import { useAppSelector } from '../../store/hooks';
import { spacing } from '../../theme/tokens';

export function GuidanceScreen({
  navigation,
}: ScreenProps<'Guidance'>): ReactElement {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const trip = useAppSelector(selectGuidedTrip);
  const isGuiding = useAppSelector(selectIsGuiding);
  const isDriving = useAppSelector(selectIsDriving);
  const [cameraMode, setCameraMode] = useState<CameraMode>('follow');
  const [cardHeight, setCardHeight] = useState(0);
  const [controlsHeight, setControlsHeight] = useState(0);

  useEffect(() => {
    if (trip === null && isFocused) {
      navigation.goBack();
    }
  }, [isFocused, navigation, trip]);

  if (trip === null) {
    return <View style={styles.screen} />;
  }

  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
      <View style={styles.screen}>
        <GuidanceMap
          cameraMode={cameraMode}
          destination={trip.destination}
          topInset={insets.top + spacing.md + cardHeight}
          bottomInset={controlsHeight}
          onPan={() => setCameraMode('free')}
        >
          <GuidedDestinationMarker trip={trip} />
          <RoadReportMarkers />
          <ParticipantMarkers />
        </GuidanceMap>
        <View
          pointerEvents="box-none"
          style={[styles.upperOverlay, { marginTop: insets.top }]}
        >
          <View
            onLayout={({ nativeEvent }) =>
              setCardHeight(nativeEvent.layout.height)
            }
          >
            <ManoeuvreCard destinationName={trip.destinationName} />
          </View>
          <View pointerEvents="box-none" style={styles.upperControls}>
            <View pointerEvents="box-none" style={styles.startColumn}>
              <FollowingStepChip />
              <UpcomingReportChip />
            </View>
            {isGuiding && <SoundToggles isDriving={isDriving} />}
          </View>
        </View>
        <View
          pointerEvents="box-none"
          onLayout={({ nativeEvent }) =>
            setControlsHeight(nativeEvent.layout.height)
          }
        >
          <View pointerEvents="box-none" style={styles.lowerOverlay}>
            <VoiceReplyCard />
            <ReportVoteCard />
            <View pointerEvents="box-none" style={styles.lowerControls}>
              <View pointerEvents="box-none" style={styles.startColumn}>
                {isDriving && <SpeedBadge />}
              </View>
              {isDriving && <RoadReportButton />}
              {isGuiding && <VoiceCommandButton />}
            </View>
          </View>
          <GuidanceSheet
            cameraMode={cameraMode}
            onCameraModeChange={setCameraMode}
          />
        </View>
      </View>
      <SharingIndicator />
    </View>
  );
}

const createStyles = defineStyles(palette => ({
  screen: { flex: 1, backgroundColor: palette.background },
  upperOverlay: { flex: 1, gap: spacing.sm, padding: spacing.md },
  lowerOverlay: { gap: spacing.sm, padding: spacing.md },
  upperControls: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
  },
  lowerControls: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
  },
  startColumn: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'flex-start',
    gap: spacing.sm,
  },
}));
