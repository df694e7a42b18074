// Conversation ids are computed, so a first message can be queued while offline.

export function buildOutingConversationId(outingId: string): string {
  return `outing_${outingId}`;
}

export function buildCircleConversationId(circleId: string): string {
  return `circle_${circleId}`;
}

export function buildDirectConversationId(
  ownId: string,
  otherId: string
): string {
  return ['direct', ...[ownId, otherId].sort()].join('_');
}
