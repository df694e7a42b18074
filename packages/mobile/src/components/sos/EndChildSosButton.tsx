// Lets a parent end a child's SOS, after a confirmation.
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getDisplayName } from '../../helpers/users';
import {
  useEndSosMutation,
  type SosResponse,
} from '../../services/api/generatedApi';
import { Button } from '../common/Button';
import { ConfirmationSheet } from '../common/ConfirmationSheet';

interface EndChildSosButtonProps {
  sos: SosResponse;
}

export function EndChildSosButton({
  sos,
}: EndChildSosButtonProps): ReactElement {
  const { t } = useTranslation();
  const [endSos] = useEndSosMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label={t('sos.end.action')}
        variant="destructive"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationSheet
          title={t('sos.end.title', { name: getDisplayName(sos.user, t) })}
          message={t('sos.end.message')}
          confirmLabel={t('sos.end.action')}
          onConfirm={() =>
            endSos({
              sosId: sos.id,
              sosEndRequest: { state: 'resolved' },
            }).unwrap()
          }
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
