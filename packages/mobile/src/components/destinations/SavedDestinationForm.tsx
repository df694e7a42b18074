// Saves, changes or deletes the saved destination, and can start the trip to it.

import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  convertToDestinationDetails,
  createDestinationDraft,
  type DestinationDraft,
} from '../../helpers/destinationDraft';
import { useAsyncAction } from '../../hooks/common/useAsyncAction';
import { useHomeTripStarter } from '../../hooks/destinations/useHomeTripStarter';
import { useSession } from '../../hooks/session/useSession';
import {
  useDeleteSavedDestinationMutation,
  useSaveDestinationMutation,
  type SavedDestinationDetails,
} from '../../services/api/generatedApi';
import { selectCirclePeers } from '../../store/circles/circleSelectors';
import { useAppSelector } from '../../store/hooks';
import { selectIsDenied } from '../../store/permissions/permissionsSlice';
import { ButtonPair } from '../common/ButtonPair';
import { DiscardGuard } from '../common/DiscardGuard';
import { ErrorNotice } from '../common/ErrorNotice';
import { ScreenLayout } from '../common/ScreenLayout';
import { PermissionNotice } from '../permissions/PermissionNotice';
import { DestinationPicker } from '../places/DestinationPicker';
import { DeleteDestinationButton } from './DeleteDestinationButton';
import { SavedDestinationFields } from './SavedDestinationFields';

interface SavedDestinationFormProps {
  savedDestination: SavedDestinationDetails | null;
}

export function SavedDestinationForm({
  savedDestination,
}: SavedDestinationFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { profile } = useSession();
  const circlePeers = useAppSelector(selectCirclePeers);
  const isLocationDenied = useAppSelector(state =>
    selectIsDenied(state, 'location')
  );
  const startHomeTrip = useHomeTripStarter();
  const [saveDestination] = useSaveDestinationMutation();
  const [deleteDestination, deletion] = useDeleteSavedDestinationMutation();
  const [changes, setChanges] = useState<Partial<DestinationDraft>>();
  const [isPickingDestination, setIsPickingDestination] = useState(false);
  const draft = {
    ...createDestinationDraft(savedDestination, circlePeers, profile.role),
    ...changes,
  };
  const details = convertToDestinationDetails(draft);

  const save = useAsyncAction(async (request: SavedDestinationDetails) => {
    await saveDestination(request).unwrap();
    navigation.goBack();
  });
  const start = useAsyncAction(async (request: SavedDestinationDetails) => {
    await saveDestination(request).unwrap();
    const outingId = await startHomeTrip();
    if (outingId === null) {
      navigation.goBack();
    } else {
      navigation.dispatch(StackActions.replace('Outing', { outingId }));
    }
  });
  const isSubmitting =
    save.isRunning ||
    start.isRunning ||
    deletion.isLoading ||
    deletion.isSuccess;

  async function handleDelete(): Promise<void> {
    await deleteDestination().unwrap();
    navigation.goBack();
  }

  const footer = (
    <>
      <ErrorNotice error={start.error ?? save.error} />
      <ButtonPair
        secondary={{
          label: t('common.save'),
          isLoading: save.isRunning,
          isDisabled: !details || start.isRunning,
          onPress: () => details && save.run(details),
        }}
        primary={{
          label: t('destinations.start'),
          isLoading: start.isRunning,
          isDisabled:
            !details?.audience.length || isLocationDenied || save.isRunning,
          onPress: () => details && start.run(details),
        }}
      />
    </>
  );

  return (
    <>
      <DiscardGuard
        hasUnsavedChanges={changes !== undefined && !isSubmitting}
      />
      {isPickingDestination ? (
        <DestinationPicker
          title={t('destinations.choose')}
          onSelect={destination => {
            setChanges({ ...changes, destination });
            setIsPickingDestination(false);
          }}
          onBack={() => setIsPickingDestination(false)}
        />
      ) : (
        <ScreenLayout
          title={t('destinations.headingHome')}
          actions={
            savedDestination && (
              <DeleteDestinationButton onDelete={handleDelete} />
            )
          }
          footer={footer}
          onBack={navigation.goBack}
        >
          <PermissionNotice name="location" isDeniedOnly />
          <SavedDestinationFields
            draft={draft}
            onChange={newChanges => setChanges({ ...changes, ...newChanges })}
            onDestinationPress={() => setIsPickingDestination(true)}
          />
        </ScreenLayout>
      )}
    </>
  );
}
