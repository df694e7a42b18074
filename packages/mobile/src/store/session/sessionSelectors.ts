// Reads the session: its phase decides which screens exist.
import type { ProfileResponse } from '../../services/api/generatedApi';
import type { RootState } from '../types';

export type SessionPhase =
  | 'loading'
  | 'keychainFailed'
  | 'signedOut'
  | 'profileSetup'
  | 'pendingApproval'
  | 'active';

export function selectSessionPhase({ session }: RootState): SessionPhase {
  const { keychainStatus, token, profile } = session;
  if (keychainStatus !== 'read') {
    return keychainStatus === 'failed' ? 'keychainFailed' : 'loading';
  }
  if (token === null || profile === null) {
    return 'signedOut';
  }
  if (profile.status === 'pending_approval') {
    return 'pendingApproval';
  }
  return profile.displayName === null ? 'profileSetup' : 'active';
}

export function selectIsSessionActive(state: RootState): boolean {
  return selectSessionPhase(state) === 'active';
}

export function selectProfile(state: RootState): ProfileResponse | null {
  return state.session.profile;
}

export function selectUserId(state: RootState): string | undefined {
  return state.session.profile?.id;
}
