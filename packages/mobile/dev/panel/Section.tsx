// One titled card of the dev panel.

import type { ReactElement, ReactNode } from 'react';
import type { SimulatedPhone } from '../preview/SimulatedPhone';

export interface PhoneSectionProps {
  phone: SimulatedPhone;
}

interface SectionProps {
  title: string;
  /** The outcome of the section's last command. */
  status?: string;
  children: ReactNode;
}

export function Section({
  title,
  status,
  children,
}: SectionProps): ReactElement {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
      {status && <p role="status">{status}</p>}
    </section>
  );
}
