// Lets any screen ask for a permission at its first use.
import { createContext, use } from 'react';
import type { PermissionName } from '../services/device/types';

/**
 * Gives the reason, then shows the system's dialog. Resolves to whether the
 * permission is granted, at once if the user has already decided.
 */
export type EnsurePermission = (name: PermissionName) => Promise<boolean>;

export const PermissionPromptContext = createContext<EnsurePermission | null>(
  null
);

export function useEnsurePermission(): EnsurePermission {
  const ensurePermission = use(PermissionPromptContext);
  if (ensurePermission === null) {
    throw new Error('useEnsurePermission requires a PermissionPromptProvider.');
  }
  return ensurePermission;
}
