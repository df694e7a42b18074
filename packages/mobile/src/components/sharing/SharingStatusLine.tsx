// A participant's status after an icon: the travel mode, or the reason why the marker stopped.

import CirclePause from 'lucide-react-native/icons/circle-pause';
import EyeOff from 'lucide-react-native/icons/eye-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type {
  ParticipantProgress,
  TripPhase,
} from '../../helpers/outings/participantProgress';
import { describeProgress } from '../../helpers/outings/progressText';
import { useWordingContext } from '../../hooks/common/useWordingContext';
import type { ColorName } from '../../theme/palettes';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon, type IconGlyph } from '../common/Icon';
import { TRAVEL_MODE_ICONS } from '../outings/outingIcons';

interface SharingStatusLineProps {
  progress: ParticipantProgress;
  /** Replaces the name of the phase. */
  text?: string;
}

const PHASE_COLORS: Partial<Record<TripPhase, ColorName>> = {
  arrived: 'success',
  estimated: 'accent',
  onTheWay: 'accent',
};
const PHASE_ICONS: Partial<Record<TripPhase, IconGlyph>> = {
  ended: EyeOff,
  noSignal: WifiOff,
  paused: CirclePause,
};
const ICON_SIZE = 14;

export function SharingStatusLine({
  progress,
  text,
}: SharingStatusLineProps): ReactElement {
  const { phase, participant } = progress;
  const wording = useWordingContext();
  const color = PHASE_COLORS[phase] ?? 'secondaryText';
  return (
    <View style={styles.line}>
      {participant.status === 'on_the_way' && (
        <View style={styles.icon}>
          <Icon
            glyph={
              PHASE_ICONS[phase] ?? TRAVEL_MODE_ICONS[participant.travelMode]
            }
            color={color}
            size={ICON_SIZE}
          />
        </View>
      )}
      <AppText variant="secondary" color={color} style={styles.text}>
        {text ?? describeProgress(progress, wording)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xs },
  icon: { marginTop: 1 },
  text: { flex: 1 },
});
