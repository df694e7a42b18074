// Opens a link in the app, and lists what the app has passed to other apps.

import type { ReactElement } from 'react';
import { RecordList } from './RecordList';
import { Section, type PhoneSectionProps } from './Section';
import { TextCommandForm } from './TextCommandForm';

export function LinksSection({ phone }: PhoneSectionProps): ReactElement {
  const { links, shareSheet } = phone.device;
  const records = [
    ...shareSheet.sharedTexts.map(text => `Shared: ${text}`),
    ...links.dialedNumbers.map(phoneNumber => `Call: ${phoneNumber}`),
    ...links.smsDrafts.map(
      ({ phoneNumbers, body }) => `SMS to ${phoneNumbers.join(', ')}: ${body}`
    ),
  ];

  return (
    <Section title="Other apps">
      <TextCommandForm
        fieldLabel="sawa:// link"
        buttonLabel="Open link"
        onSubmit={url => links.openLink(url)}
      />
      <RecordList
        records={records}
        emptyText="Calls, SMS and shared text appear here."
      />
    </Section>
  );
}
