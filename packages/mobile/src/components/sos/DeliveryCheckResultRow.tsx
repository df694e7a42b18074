// What one member's phone reported to a delivery check.
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Clock from 'lucide-react-native/icons/clock';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SECOND_MS } from '../../config/time';
import { useFormatters } from '../../hooks/common/useFormatters';
import type { SosDeliveryCheckResultResponse } from '../../services/api/generatedApi';
import { DetailLine } from '../common/DetailLine';
import { DeliveryRow } from './DeliveryRow';

interface DeliveryCheckResultRowProps {
  result: SosDeliveryCheckResultResponse;
  sentAt: string;
}

const STATUS_APPEARANCES = {
  notReceived: { icon: Clock, color: 'secondaryText' },
  notifications_denied: { icon: BellOff, color: 'danger' },
  muted_in_quiet_mode: { icon: Moon, color: 'warning' },
  ready: { icon: BellRing, color: 'success' },
} as const;
/** A longer delay means that the app was not running, so a real SOS would have waited too. */
const LATE_DELIVERY_SECONDS = 60;

export function DeliveryCheckResultRow({
  result,
  sentAt,
}: DeliveryCheckResultRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatTravelTime } = useFormatters();
  const status = result.readiness ?? 'notReceived';
  const delaySeconds =
    (Date.parse(result.deliveredAt ?? sentAt) - Date.parse(sentAt)) / SECOND_MS;
  return (
    <DeliveryRow user={result.user}>
      <DetailLine
        {...STATUS_APPEARANCES[status]}
        text={t(`sos.check.status.${status}`)}
      />
      {delaySeconds >= LATE_DELIVERY_SECONDS && (
        <DetailLine
          icon={Clock}
          color="warning"
          text={t('sos.check.status.late', {
            delay: formatTravelTime(delaySeconds),
          })}
        />
      )}
    </DeliveryRow>
  );
}
