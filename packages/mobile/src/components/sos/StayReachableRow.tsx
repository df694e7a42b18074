// Switches the foreground service that keeps the socket open for an SOS.
import RadioTower from 'lucide-react-native/icons/radio-tower';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStayReachable } from '../../hooks/sos/useStayReachable';
import { SwitchRow } from '../common/SwitchRow';

/** Renders nothing on iOS, or for a user who has no circle. */
export function StayReachableRow(): ReactElement | null {
  const { t } = useTranslation();
  const { isAvailable, isEnabled, setIsEnabled } = useStayReachable();
  return isAvailable ? (
    <SwitchRow
      icon={RadioTower}
      title={t('sos.stayReachable.title')}
      subtitle={t('sos.stayReachable.hint')}
      isOn={isEnabled === true}
      onChange={setIsEnabled}
    />
  ) : null;
}
