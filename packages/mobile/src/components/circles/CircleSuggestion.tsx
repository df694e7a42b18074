// A new member's next suggestion. One at a time keeps the members in view.

import type { ReactElement } from 'react';

import { useStayReachable } from '../../hooks/sos/useStayReachable';
import { StayReachableOffer } from '../sos/StayReachableOffer';
import { PhoneSuggestion } from './PhoneSuggestion';

export function CircleSuggestion(): ReactElement {
  const { isAvailable, isEnabled } = useStayReachable();
  const isOfferUnanswered = isAvailable && isEnabled === null;
  return isOfferUnanswered ? <StayReachableOffer /> : <PhoneSuggestion />;
}
