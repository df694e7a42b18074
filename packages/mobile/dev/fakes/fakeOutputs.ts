// The device services that only receive from the app. Each records what it receives.

import type { Locale } from '../../src/config/locales';
import type {
  CrashReporter,
  KeepAwake,
  ShareSheet,
  Speech,
} from '../../src/services/device/types';
import { createEmitter } from '../../src/helpers/emitter';

export class FakeCrashReporter implements CrashReporter {
  readonly errors: Error[] = [];
  readonly breadcrumbs: string[] = [];
  readonly errorEvents = createEmitter<Error>();

  readonly recordError = (error: Error): void => {
    this.errors.push(error);
    this.errorEvents.emit(error);
  };

  readonly logBreadcrumb = (message: string): void => {
    this.breadcrumbs.push(message);
  };
}

export class FakeKeepAwake implements KeepAwake {
  isEnabled = false;

  setKeepAwake(isEnabled: boolean): void {
    this.isEnabled = isEnabled;
  }
}

export class FakeShareSheet implements ShareSheet {
  readonly sharedTexts: string[] = [];

  async shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
  }
}

export class FakeSpeech implements Speech {
  readonly utterances: { text: string; locale: Locale }[] = [];
  stopCount = 0;

  get spokenTexts(): string[] {
    return this.utterances.map(({ text }) => text);
  }

  async speakText(text: string, locale: Locale): Promise<void> {
    this.utterances.push({ text, locale });
  }

  async stopSpeaking(): Promise<void> {
    this.stopCount += 1;
  }
}
