// Changes who sees an open trip share.

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { buildAudienceOptions } from '../../helpers/sharing/audience';
import { deduplicateUsers } from '../../helpers/users';
import { useSession } from '../../hooks/session/useSession';
import type { OwnShareResponse } from '../../services/api/generatedApi';
import { selectCirclePeers } from '../../store/circles/circleSelectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectOuting } from '../../store/outings/outingSelectors';
import { audienceChanged } from '../../store/sharing/sharingSlice';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ModalSheet } from '../common/ModalSheet';
import { UserPills } from '../contacts/UserPills';

interface AudienceSheetProps {
  share: OwnShareResponse;
  outingId: string;
  onClose(): void;
}

export function AudienceSheet({
  share,
  outingId,
  onClose,
}: AudienceSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { profile } = useSession();
  const outing = useAppSelector(state => selectOuting(state, outingId));
  const circlePeers = useAppSelector(selectCirclePeers);
  const [audience, setAudience] = useState(share.audience);
  const candidates = outing
    ? buildAudienceOptions(outing, circlePeers, profile).candidates
    : [];
  const users = deduplicateUsers([...candidates, ...share.audienceUsers]);

  function handleSave(): void {
    const audienceUsers = users.filter(({ id }) => audience.includes(id));
    dispatch(audienceChanged({ shareId: share.id, audienceUsers }));
    onClose();
  }

  return (
    <ModalSheet
      title={t('sharing.audience')}
      onClose={onClose}
      footer={
        <Button
          label={t('common.save')}
          isDisabled={outing?.isHomeTrip && audience.length === 0}
          onPress={handleSave}
        />
      }
    >
      <UserPills users={users} selectedIds={audience} onChange={setAudience} />
      <AppText variant="secondary">
        {t(
          outing?.isHomeTrip
            ? 'destinations.audienceRemembered'
            : 'sharing.audienceHint'
        )}
      </AppText>
    </ModalSheet>
  );
}
