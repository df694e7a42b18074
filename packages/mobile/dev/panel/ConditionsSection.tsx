// Switches the phone's network, foreground state and map, and restarts the app.

import type { ReactElement } from 'react';
import { Section, type PhoneSectionProps } from './Section';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

function Checkbox({ label, isChecked, onChange }: CheckboxProps): ReactElement {
  return (
    <label>
      {label}
      <input
        type="checkbox"
        checked={isChecked}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}

export function ConditionsSection({ phone }: PhoneSectionProps): ReactElement {
  const { appLifecycle, connectivity } = phone.device;
  const { hasLoadFailed } = phone.mapSettings;

  return (
    <Section title="Conditions">
      <Checkbox
        label="Online"
        isChecked={connectivity.isOnline}
        onChange={isOnline => connectivity.setOnline(isOnline)}
      />
      <Checkbox
        label="App in the foreground"
        isChecked={appLifecycle.isForeground()}
        onChange={isForeground => appLifecycle.setForeground(isForeground)}
      />
      <Checkbox
        label="Map fails to load"
        isChecked={hasLoadFailed.getValue()}
        onChange={hasFailed => hasLoadFailed.setValue(hasFailed)}
      />
      <button onClick={() => phone.restartApp()}>Restart the app</button>
    </Section>
  );
}
