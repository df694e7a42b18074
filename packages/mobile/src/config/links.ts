// The app's own links, which invitations and notifications carry.

export const LINK_PREFIX = 'sawa://';

export function buildLink(...segments: string[]): string {
  return LINK_PREFIX + segments.join('/');
}
