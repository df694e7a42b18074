// Restarts the phone as a fresh installation that a seeded user has signed in to.

import type { ReactElement } from 'react';
import type { ProfileResponse } from '../../src/services/api/generatedApi';
import { buildSignedInState } from '../fakes/signedInState';
import { devApi } from './devApi';
import { Section, type PhoneSectionProps } from './Section';
import { useCommand } from './useCommand';
import { usePolledList } from './usePolledList';

export function SignInSection({ phone }: PhoneSectionProps): ReactElement {
  const users = usePolledList(() => devApi.listSeededUsers());
  const { status, runCommand } = useCommand();

  async function signInAs(user: ProfileResponse): Promise<string> {
    phone.restartApp({
      ...buildSignedInState(await devApi.signInAs(user.id)),
      deviceInfo: { locale: user.locale },
      displayedNotifications: [],
      scheduledNotifications: [],
    });
    return `Restarted as ${user.displayName}.`;
  }

  return (
    <Section title="Sign in as" status={users.errorMessage ?? status}>
      <div className="row">
        {users.items.map(user => (
          <button
            key={user.id}
            title={user.email ?? undefined}
            onClick={() => runCommand(() => signInAs(user))}
          >
            <bdi>{user.displayName}</bdi> ({user.role}, {user.locale})
          </button>
        ))}
      </div>
      <p className="hint">Each browser tab is a separate phone.</p>
    </Section>
  );
}
