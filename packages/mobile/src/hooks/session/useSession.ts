// The signed-in user, for screens that exist only during a session.
import { useState } from 'react';
import type { ProfileResponse } from '../../services/api/generatedApi';
import { useAppSelector } from '../../store/hooks';
import { selectProfile } from '../../store/session/sessionSelectors';

interface Session {
  userId: string;
  profile: ProfileResponse;
}

export function useSession(): Session {
  const currentProfile = useAppSelector(selectProfile);
  // A screen renders once more between a sign-out and its removal.
  const [initialProfile] = useState(currentProfile);
  const profile = currentProfile ?? initialProfile;
  if (profile === null) {
    throw new Error('useSession requires a signed-in user.');
  }
  return { userId: profile.id, profile };
}
