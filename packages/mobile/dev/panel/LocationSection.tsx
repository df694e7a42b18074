// Moves the simulated phone.

import type { ReactElement } from 'react';
import { createPhoneApi } from './phoneApi';
import { Section, type PhoneSectionProps } from './Section';
import { TextCommandForm } from './TextCommandForm';
import { findTripPath } from './tripPath';
import { useCommand } from './useCommand';

const SPEEDS_KMH = [5, 50, 120];
const KMH_PER_MPS = 3.6;

export function LocationSection({ phone }: PhoneSectionProps): ReactElement {
  const { locationSimulator } = phone;
  const { location } = phone.device.geolocation;
  const { status, runCommand } = useCommand();

  async function moveToPlace(query: string): Promise<string> {
    const [place] = await createPhoneApi(phone).searchPlaces({ query });
    if (!place) {
      return `No place matches “${query}”.`;
    }
    locationSimulator.setLocation(place.point);
    return `Moved to ${place.name}.`;
  }

  async function followRoute(speedKmh: number): Promise<string> {
    locationSimulator.followPath(
      await findTripPath(phone),
      speedKmh / KMH_PER_MPS
    );
    return `Set off at ${speedKmh} km/h.`;
  }

  return (
    <Section title="Position" status={status}>
      <p className="hint">
        {location
          ? `${location.lat.toFixed(5)}, ${location.lng.toFixed(5)}`
          : 'No GPS signal'}
      </p>
      <TextCommandForm
        fieldLabel="Place name"
        buttonLabel="Move there"
        onSubmit={query => runCommand(() => moveToPlace(query))}
      />
      <div className="row">
        Follow the route
        {SPEEDS_KMH.map(speedKmh => (
          <button
            key={speedKmh}
            onClick={() => runCommand(() => followRoute(speedKmh))}
          >
            {speedKmh} km/h
          </button>
        ))}
      </div>
      <div className="row">
        <button onClick={() => locationSimulator.stopMoving()}>Stop</button>
        <button onClick={() => locationSimulator.setLocation(null)}>
          Lose the signal
        </button>
      </div>
    </Section>
  );
}
