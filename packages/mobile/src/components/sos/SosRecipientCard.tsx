// The recipients of an SOS, each as not delivered, delivered or acknowledged.
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SosRecipientResponse } from '../../services/api/generatedApi';
import { DetailLine } from '../common/DetailLine';
import { RowCard } from '../common/RowCard';
import { DeliveryRow } from './DeliveryRow';

interface SosRecipientCardProps {
  recipients: SosRecipientResponse[];
}

const STATUS_APPEARANCES = {
  not_delivered: { icon: Clock, color: 'warning' },
  delivered: { icon: Check, color: 'secondaryText' },
  acknowledged: { icon: CheckCheck, color: 'success' },
} as const;

export function SosRecipientCard({
  recipients,
}: SosRecipientCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <RowCard>
      {recipients.map(({ user, status }) => (
        <DeliveryRow key={user.id} user={user}>
          <DetailLine
            {...STATUS_APPEARANCES[status]}
            text={t(`sos.status.${status}`)}
          />
        </DeliveryRow>
      ))}
    </RowCard>
  );
}
