// A recogniser that hears the phrases that a test gives it.

import type { VoiceRecognition } from '../../src/services/device/types';

export class FakeVoiceRecognition implements VoiceRecognition {
  isAvailable = true;
  private resolveRecognition: ((result: string[]) => void) | null = null;
  private readonly queuedResults: string[][] = [];

  get isListening(): boolean {
    return this.resolveRecognition !== null;
  }

  async recognizePhrase(): Promise<string[]> {
    if (!this.isAvailable) {
      throw new Error('Speech recognition is unavailable');
    }
    return (
      this.queuedResults.shift() ??
      new Promise(resolve => {
        this.resolveRecognition = resolve;
      })
    );
  }

  async cancelRecognition(): Promise<void> {
    this.finishRecognition([]);
  }

  /** Answers the running recognition, or else the next one. No argument means silence. */
  sayPhrase(...transcriptions: string[]): void {
    if (this.isListening) {
      this.finishRecognition(transcriptions);
    } else {
      this.queuedResults.push(transcriptions);
    }
  }

  private finishRecognition(transcriptions: string[]): void {
    this.resolveRecognition?.(transcriptions);
    this.resolveRecognition = null;
  }
}
