// Starts simulated phones for the other participants of an outing.

import type { ReactElement } from 'react';
import { devApi } from './devApi';
import { createPhoneApi } from './phoneApi';
import { Section, type PhoneSectionProps } from './Section';
import { useCommand } from './useCommand';
import { usePolledList } from './usePolledList';

export function SimulationSection({ phone }: PhoneSectionProps): ReactElement {
  const outings = usePolledList(async () =>
    createPhoneApi(phone).listOutings()
  );
  const { status, runCommand } = useCommand();
  const openOutings = outings.items.filter(({ state }) => state !== 'ended');

  async function startSimulation(outingId: string): Promise<string> {
    const profile = await createPhoneApi(phone).getProfile();
    const simulation = await devApi.startSimulation(outingId, profile.id);
    return `Participants started: ${simulation.participantCount}.`;
  }

  return (
    <Section
      title="Simulated participants"
      status={outings.errorMessage ?? status}
    >
      <p className="hint">The others in an outing accept and drive to it.</p>
      {openOutings.map(({ id, title }) => (
        <button key={id} onClick={() => runCommand(() => startSimulation(id))}>
          Start “{title}”
        </button>
      ))}
    </Section>
  );
}
