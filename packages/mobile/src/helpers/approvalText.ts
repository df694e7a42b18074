// Describes an approval request, and what approving it allows.

import type { TFunction } from 'i18next';

import type { ApprovalResponse } from '../services/api/generatedApi';
import { getDisplayName } from './users';

interface ApprovalText {
  title: string;
  consequence: string;
}

export function describeApproval(
  { kind, user, otherUser }: ApprovalResponse,
  t: TFunction
): ApprovalText {
  // The `otherUser` of an outing is its invitee: the child, or a guest who would join the child.
  const isGuestInvitation = kind === 'outing' && otherUser?.id !== user.id;
  const key = isGuestInvitation ? 'outing_guest' : kind;
  const names = {
    name: getDisplayName(user, t),
    otherName: otherUser ? getDisplayName(otherUser, t) : '',
  };
  return {
    title: t(`circles.approvals.${key}.title`, names),
    consequence: t(`circles.approvals.${key}.consequence`, names),
  };
}

/** The accessibility label of a control whose badge shows `waitingCount`. */
export function appendWaitingCount(
  label: string,
  waitingCount: number,
  t: TFunction
): string {
  return waitingCount > 0
    ? t('circles.approvals.labelWithCount', { label, waitingCount })
    : label;
}
