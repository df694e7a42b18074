// The emails that the server has sent to anyone.

import type { ReactElement } from 'react';
import type { Email } from '../api/DevApiClient';
import { devApi } from './devApi';
import { RecordList } from './RecordList';
import { Section } from './Section';
import { usePolledList } from './usePolledList';

function renderEmail({ recipient, subject, body }: Email): ReactElement {
  return (
    <>
      <strong>{subject}</strong>
      <span className="hint">{recipient}</span>
      <span>{body}</span>
    </>
  );
}

export function EmailSection(): ReactElement {
  const emails = usePolledList(() => devApi.listEmails());

  return (
    <Section title="Email" status={emails.errorMessage}>
      <RecordList
        records={emails.items.toReversed().map(renderEmail)}
        emptyText="Sign-in codes and other emails appear here."
      />
    </Section>
  );
}
