// The mute toggles of spoken guidance and of report alerts.

import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSetting } from '../../hooks/settings/useSetting';
import { sizes, spacing } from '../../theme/tokens';
import { IconButton } from '../common/IconButton';

interface SoundTogglesProps {
  isDriving: boolean;
}

export function SoundToggles({ isDriving }: SoundTogglesProps): ReactElement {
  const { t } = useTranslation();
  const [isVoiceOn = true, setIsVoiceOn] = useSetting('voiceAlerts');
  const [areAlertsOn = true, setAreAlertsOn] = useSetting('reportAlerts');

  return (
    <View style={styles.column}>
      <IconButton
        icon={isVoiceOn ? Volume2 : VolumeOff}
        label={t(isVoiceOn ? 'guidance.muteVoice' : 'guidance.unmuteVoice')}
        variant="floating"
        size={sizes.drivingTouchTarget}
        onPress={() => setIsVoiceOn(!isVoiceOn)}
      />
      {isDriving && (
        <IconButton
          icon={areAlertsOn ? Bell : BellOff}
          label={t(areAlertsOn ? 'reports.mute' : 'reports.unmute')}
          variant="floating"
          size={sizes.drivingTouchTarget}
          onPress={() => setAreAlertsOn(!areAlertsOn)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.sm },
});
