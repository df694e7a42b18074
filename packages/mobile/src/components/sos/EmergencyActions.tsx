// The two ways to get help that need no internet: the emergency number, and an SMS to the circle.
import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getEmergencyNumber } from '../../config/emergencyNumbers';
import { useDevice } from '../../context/DeviceContext';
import { buildSosLocation } from '../../helpers/sos/sosEvents';
import { buildSosSmsBody } from '../../helpers/sos/sosText';
import { useDialer } from '../../hooks/common/useDialer';
import { useWordingContext } from '../../hooks/common/useWordingContext';
import { showBanner } from '../../services/banners';
import { selectCirclePeers } from '../../store/circles/circleSelectors';
import { useAppSelector } from '../../store/hooks';
import { selectOwnFix } from '../../store/location/locationSlice';
import { spacing } from '../../theme/tokens';
import { Button } from '../common/Button';

interface EmergencyActionsProps {
  /** True when the call is the main action, because no SOS can be sent. */
  isEmphasized?: boolean;
}

export function EmergencyActions({
  isEmphasized = false,
}: EmergencyActionsProps): ReactElement {
  const wording = useWordingContext();
  const { t, nowMs } = wording;
  const { deviceInfo, links } = useDevice();
  const openDialer = useDialer();
  const fix = useAppSelector(selectOwnFix);
  const circlePeers = useAppSelector(selectCirclePeers);
  const number = getEmergencyNumber(deviceInfo.countryCode);

  function handleSmsPress(): void {
    const phoneNumbers = circlePeers.flatMap(({ user }) => user.phone ?? []);
    const location = fix && buildSosLocation(fix, Date.now(), nowMs);
    links
      .openSmsComposer(phoneNumbers, buildSosSmsBody(location, wording))
      .catch(() => showBanner({ title: t('sos.sms.unavailable') }));
  }

  return (
    <View style={styles.actions}>
      <Button
        label={t('sos.callEmergency', { number })}
        accessibilityLabel={t('sos.callEmergencyLabel', { number })}
        icon={Phone}
        variant={isEmphasized ? 'emergency' : 'destructive'}
        onPress={() => openDialer(number)}
        style={styles.action}
      />
      {circlePeers.length > 0 && (
        <Button
          label={t('sos.sms.action')}
          icon={MessageSquare}
          variant="secondary"
          onPress={handleSmsPress}
          style={styles.action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1 },
});
