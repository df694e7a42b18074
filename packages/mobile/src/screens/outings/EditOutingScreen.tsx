// Lets the organiser change an outing.
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DiscardGuard } from '../../components/common/DiscardGuard';
import { Notice } from '../../components/common/Notice';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { SubmitButton } from '../../components/common/SubmitButton';
import { OutingFields } from '../../components/outings/OutingFields';
import { DestinationPicker } from '../../components/places/DestinationPicker';
import { computeDistanceMeters } from '../../helpers/geo';
import {
  convertToDraft,
  convertToOutingDetails,
  type Destination,
} from '../../helpers/outings/outingDraft';
import { useAsyncAction } from '../../hooks/common/useAsyncAction';
import type { ScreenProps } from '../../navigation/routeParams';
import { useUpdateOutingMutation } from '../../services/api/generatedApi';

export function EditOutingScreen({
  navigation,
  route,
}: ScreenProps<'EditOuting'>): ReactElement {
  const { outing } = route.params;
  const { t } = useTranslation();
  const [updateOuting] = useUpdateOutingMutation();
  const [initialDraft] = useState(convertToDraft(outing));
  const [draft, setDraft] = useState(initialDraft);
  const [isPickingDestination, setIsPickingDestination] = useState(false);

  const update = useAsyncAction(async () => {
    await updateOuting({
      outingId: outing.id,
      outingDetails: convertToOutingDetails(draft),
    }).unwrap();
    navigation.goBack();
  });
  const isRelocated =
    computeDistanceMeters(
      draft.destination.point,
      initialDraft.destination.point
    ) > 0;

  function handleDestinationSelect(destination: Destination): void {
    setDraft({ ...draft, destination });
    setIsPickingDestination(false);
  }

  return (
    <>
      <DiscardGuard
        hasUnsavedChanges={draft !== initialDraft && !update.isRunning}
      />
      {isPickingDestination ? (
        <DestinationPicker
          title={t('outings.whereTo')}
          onSelect={handleDestinationSelect}
          onBack={() => setIsPickingDestination(false)}
        />
      ) : (
        <ScreenLayout
          title={t('outings.edit')}
          onBack={navigation.goBack}
          footer={
            <>
              {isRelocated && outing.state === 'active' && (
                <Notice message={t('outings.relocationWarning')} />
              )}
              <SubmitButton label={t('common.save')} action={update} />
            </>
          }
        >
          <OutingFields
            draft={draft}
            onChange={setDraft}
            onDestinationPress={() => setIsPickingDestination(true)}
          />
        </ScreenLayout>
      )}
    </>
  );
}
