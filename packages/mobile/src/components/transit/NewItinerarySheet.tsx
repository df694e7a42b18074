// Chooses an itinerary from the current position, for a trip that has already started.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TransitTarget } from '../../helpers/transit/transitTrip';
import { useAsyncAction } from '../../hooks/common/useAsyncAction';
import { useOwnPoint } from '../../hooks/location/useOwnPoint';
import { useItinerarySearch } from '../../hooks/transit/useItinerarySearch';
import { useAppDispatch } from '../../store/hooks';
import { switchToWalking } from '../../store/transit/transitThunks';
import { Button } from '../common/Button';
import { ErrorNotice } from '../common/ErrorNotice';
import { ModalSheet } from '../common/ModalSheet';
import { ItineraryPicker } from './ItineraryPicker';

interface NewItinerarySheetProps {
  target: TransitTarget;
  onClose(): void;
}

export function NewItinerarySheet({
  target,
  onClose,
}: NewItinerarySheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const search = useItinerarySearch(useOwnPoint(), target);
  const walk = useAsyncAction(async () => {
    await dispatch(switchToWalking(target.outingId));
    onClose();
  });

  function handleConfirm(): void {
    onClose();
    search.followItinerary();
  }

  return (
    <ModalSheet
      title={t('transit.newItinerary')}
      onClose={onClose}
      footer={
        search.selectedItinerary && (
          <Button
            label={t('transit.followItinerary')}
            onPress={handleConfirm}
          />
        )
      }
    >
      <ItineraryPicker search={search} onWalk={walk.run} />
      <ErrorNotice error={walk.error} />
    </ModalSheet>
  );
}
