// Creates an outing. Only the destination is required, so it is chosen first.
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { DiscardGuard } from '../../components/common/DiscardGuard';
import { ErrorNotice } from '../../components/common/ErrorNotice';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { Section } from '../../components/common/Section';
import { InviteePicker } from '../../components/outings/InviteePicker';
import { OutingFields } from '../../components/outings/OutingFields';
import { DestinationPicker } from '../../components/places/DestinationPicker';
import { useEnsurePermission } from '../../context/PermissionPromptContext';
import {
  convertToOutingDetails,
  createOutingDraft,
  type Destination,
  type OutingDraft,
} from '../../helpers/outings/outingDraft';
import { useAsyncAction } from '../../hooks/common/useAsyncAction';
import { useRequestId } from '../../hooks/common/useRequestId';
import { useServerTime } from '../../hooks/common/useServerTime';
import type { ScreenProps } from '../../navigation/routeParams';
import { useAppDispatch } from '../../store/hooks';
import { createOuting } from '../../store/outings/outingThunks';

export function NewOutingScreen({
  navigation,
}: ScreenProps<'NewOuting'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const ensurePermission = useEnsurePermission();
  const nowMs = useServerTime();
  const { getRequestId } = useRequestId();
  const [draft, setDraft] = useState<OutingDraft>();
  const [inviteeIds, setInviteeIds] = useState<string[]>([]);
  const [isPickingDestination, setIsPickingDestination] = useState(false);

  const creation = useAsyncAction(async (submittedDraft: OutingDraft) => {
    const request = { ...convertToOutingDetails(submittedDraft), inviteeIds };
    const outingId = getRequestId(request);
    await dispatch(createOuting({ ...request, id: outingId }));
    navigation.replace('Outing', { outingId });
    await ensurePermission('notifications');
  });

  function handleDestinationSelect(destination: Destination): void {
    setDraft(
      draft ? { ...draft, destination } : createOutingDraft(destination, nowMs)
    );
    setIsPickingDestination(false);
  }

  return (
    <>
      <DiscardGuard
        hasUnsavedChanges={draft !== undefined && !creation.isRunning}
      />
      {!draft || isPickingDestination ? (
        <DestinationPicker
          title={t('outings.whereTo')}
          onSelect={handleDestinationSelect}
          onBack={
            draft ? () => setIsPickingDestination(false) : navigation.goBack
          }
        />
      ) : (
        <ScreenLayout
          title={t('outings.new')}
          onBack={navigation.goBack}
          footer={
            <>
              <ErrorNotice error={creation.error} />
              <Button
                label={t(
                  inviteeIds.length > 0 ? 'outings.invite' : 'outings.create'
                )}
                isLoading={creation.isRunning}
                onPress={() => creation.run(draft)}
              />
            </>
          }
        >
          <OutingFields
            draft={draft}
            onChange={setDraft}
            onDestinationPress={() => setIsPickingDestination(true)}
          >
            <Section title={t('outings.invitees')}>
              <InviteePicker
                selectedIds={inviteeIds}
                onChange={setInviteeIds}
                onAddContact={() => navigation.navigate('Contacts')}
              />
            </Section>
          </OutingFields>
        </ScreenLayout>
      )}
    </>
  );
}
