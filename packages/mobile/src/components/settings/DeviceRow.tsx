// One signed-in phone. Any phone but this one can be signed out from here.
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactElement } from 'react';
import { useWordingContext } from '../../hooks/common/useWordingContext';
import {
  useRevokeSessionMutation,
  type DeviceSessionResponse,
} from '../../services/api/generatedApi';
import { ConfirmationSheet } from '../common/ConfirmationSheet';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';

interface DeviceRowProps {
  session: DeviceSessionResponse;
}

export function DeviceRow({ session }: DeviceRowProps): ReactElement {
  const { deviceName, isCurrent } = session;
  const { t, formatters, nowMs } = useWordingContext();
  const [revokeSession] = useRevokeSessionMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const lastUse = t('settings.devices.lastUsed', {
    day: formatters.formatDay(session.lastUsedAt, nowMs),
  });
  return (
    <>
      <ListRow
        leading={
          <IconTile
            glyph={Smartphone}
            tone={isCurrent ? 'accent' : 'neutral'}
          />
        }
        title={deviceName}
        subtitle={isCurrent ? t('settings.thisPhone') : lastUse}
        onPress={isCurrent ? undefined : () => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ConfirmationSheet
          title={t('settings.devices.signOutTitle', { deviceName })}
          message={t('settings.devices.signOutMessage')}
          confirmLabel={t('settings.devices.signOut')}
          onConfirm={() => revokeSession(session.id).unwrap()}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
