// What the app has spoken, and a field that stands in for the microphone.

import type { ReactElement } from 'react';
import { RecordList } from './RecordList';
import { Section, type PhoneSectionProps } from './Section';
import { TextCommandForm } from './TextCommandForm';

export function SpeechSection({ phone }: PhoneSectionProps): ReactElement {
  const { speech, voiceRecognition } = phone.device;

  return (
    <Section
      title="Speech"
      status={
        voiceRecognition.isListening ? 'The app is listening.' : undefined
      }
    >
      <TextCommandForm
        fieldLabel="Voice command"
        buttonLabel="Say"
        onSubmit={phrase => voiceRecognition.sayPhrase(phrase)}
      />
      <RecordList
        records={speech.spokenTexts.map((text, index) => (
          <span key={index}>{text}</span>
        ))}
        emptyText="The app has not spoken."
      />
    </Section>
  );
}
