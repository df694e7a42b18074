// Reads a user's role in a circle.

import type { CircleResponse, CircleRole } from '../services/api/generatedApi';

export function findMemberRole(
  circle: CircleResponse,
  userId: string
): CircleRole | undefined {
  return circle.members.find(member => member.user.id === userId)?.role;
}
