// Chooses the travel mode of Leave by, and says what the reminder lacks.

import Bell from 'lucide-react-native/icons/bell';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import type { DepartureReminder } from '../../helpers/outings/departureReminder';
import { useWordingContext } from '../../hooks/common/useWordingContext';
import type { TravelMode } from '../../services/api/generatedApi';
import { travelModeChosen } from '../../store/departures/departuresSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsGranted } from '../../store/permissions/permissionsSlice';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { DetailLine } from '../common/DetailLine';
import { ModalSheet } from '../common/ModalSheet';
import { Notice } from '../common/Notice';
import { OfflineNotice } from '../common/OfflineNotice';
import { ExactAlarmNotice } from '../permissions/ExactAlarmNotice';
import { PermissionNotice } from '../permissions/PermissionNotice';
import { TravelModeSelector } from '../sharing/TravelModeSelector';

interface DepartureReminderSheetProps {
  outingId: string;
  travelMode: TravelMode;
  reminder?: DepartureReminder;
  headline: string;
  onClose(): void;
}

export function DepartureReminderSheet({
  outingId,
  travelMode,
  reminder,
  headline,
  onClose,
}: DepartureReminderSheetProps): ReactElement {
  const { t, formatters, nowMs } = useWordingContext();
  const dispatch = useAppDispatch();
  const canNotify = useAppSelector(state =>
    selectIsGranted(state, 'notifications')
  );
  const notificationTimeMs = reminder?.notificationTimeMs ?? 0;
  const notificationText =
    notificationTimeMs > nowMs
      ? t('outings.departure.notificationTime', {
          time: formatters.formatClockTime(notificationTimeMs),
        })
      : t('outings.departure.noNotification');

  return (
    <ModalSheet
      title={t('outings.departure.sheetTitle')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <TravelModeSelector
        value={travelMode}
        onChange={mode =>
          dispatch(travelModeChosen({ outingId, travelMode: mode }))
        }
      />
      <AppText aria-live="polite" variant="screenTitle" isCentered>
        {headline}
      </AppText>
      <OfflineNotice />
      <PermissionNotice
        name="location"
        message={t('outings.departure.locationMissing')}
      />
      {reminder?.departureTimeMs === null && (
        <Notice
          tone="neutral"
          message={t('outings.departure.unavailableHint')}
        />
      )}
      <PermissionNotice
        name="notifications"
        message={t('outings.departure.notificationsMissing')}
      />
      {canNotify && <ExactAlarmNotice />}
      {canNotify && <DetailLine icon={Bell} text={notificationText} />}
      <DetailLine icon={Lock} text={t('outings.departure.privacyHint')} />
    </ModalSheet>
  );
}
