// Who can be in the audience of a trip's share, and who is preselected.
import type {
  CircleMemberResponse,
  OutingResponse,
  ProfileResponse,
  UserSummary,
} from '../../services/api/generatedApi';
import { deduplicateUsers } from '../users';

interface AudienceOptions {
  candidates: UserSummary[];
  defaultIds: string[];
}

export function buildAudienceOptions(
  outing: OutingResponse,
  circlePeers: CircleMemberResponse[],
  profile: Pick<ProfileResponse, 'id' | 'role'>
): AudienceOptions {
  const invitees = outing.participants
    .filter(
      ({ user, status }) =>
        user.id !== profile.id && !user.isDeleted && status !== 'declined'
    )
    .map(({ user }) => user);
  const inviteeIds = invitees.map(({ id }) => id);
  const childDefaultIds = circlePeers
    .filter(
      ({ role, user }) => role === 'parent' || inviteeIds.includes(user.id)
    )
    .map(({ user }) => user.id);
  return {
    candidates: deduplicateUsers([
      ...invitees,
      ...circlePeers.map(({ user }) => user),
    ]),
    defaultIds: profile.role === 'child' ? childDefaultIds : inviteeIds,
  };
}
