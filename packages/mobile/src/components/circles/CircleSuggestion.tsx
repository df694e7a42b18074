// A member's most urgent suggestion. One at a time keeps the members in view.

import type { ReactElement } from 'react';

import { useStayReachable } from '../../hooks/sos/useStayReachable';
import { useAppSelector } from '../../store/hooks';
import { selectIsGranted } from '../../store/permissions/permissionsSlice';
import { PermissionNotice } from '../permissions/PermissionNotice';
import { StayReachableOffer } from '../sos/StayReachableOffer';
import { PhoneSuggestion } from './PhoneSuggestion';

export function CircleSuggestion(): ReactElement {
  const { isAvailable, isEnabled } = useStayReachable();
  const canNotify = useAppSelector(state =>
    selectIsGranted(state, 'notifications')
  );
  if (!canNotify) {
    return <PermissionNotice name="notifications" />;
  }
  const isOfferUnanswered = isAvailable && isEnabled === null;
  return isOfferUnanswered ? <StayReachableOffer /> : <PhoneSuggestion />;
}
