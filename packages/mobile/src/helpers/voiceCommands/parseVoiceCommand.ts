// Finds the command in a spoken phrase, however the sentence around its key words is built.

import type { Locale } from '../../config/locales';
import { ROAD_REPORT_TYPES } from '../../config/roadReports';
import type { RoadReportType } from '../../services/api/generatedApi';
import { normalizePhrase } from '../text';
import { VOCABULARIES, type Vocabulary } from './vocabularies';

/** In order of precedence, and before any report: "I'm late because of a crash" is a message. */
const SIMPLE_COMMAND_NAMES = [
  'tellRemainingTime',
  'sendLateMessage',
  'unmuteAlerts',
  'muteAlerts',
] as const;

export type VoiceCommand =
  | { name: (typeof SIMPLE_COMMAND_NAMES)[number] }
  | { name: 'fileReport'; reportType: RoadReportType };

function matchCommand(
  text: string,
  vocabulary: Vocabulary
): VoiceCommand | null {
  const name = SIMPLE_COMMAND_NAMES.find(commandName =>
    vocabulary[commandName].test(text)
  );
  if (name) {
    return { name };
  }
  const reportType = ROAD_REPORT_TYPES.find(type =>
    vocabulary.reports[type].test(text)
  );
  return reportType ? { name: 'fileReport', reportType } : null;
}

/** `transcriptions` are the recogniser's readings of one phrase, best first. */
export function parseVoiceCommand(
  transcriptions: string[],
  locale: Locale
): VoiceCommand | null {
  const vocabulary = VOCABULARIES[locale];
  for (const text of transcriptions.map(normalizePhrase)) {
    if (vocabulary.exclusion.test(text)) {
      return null;
    }
    const command = matchCommand(text, vocabulary);
    if (command) {
      return command;
    }
  }
  return null;
}
