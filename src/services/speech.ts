import { speak, stop } from 'expo-speech';

/** The phone's voice. It can be silent without saying so, and nothing may wait for it. */
export interface Speech {
  speak(text: string, locale: string): void;
  stop(): void;
}

export const phoneSpeech: Speech = {
  speak: (text, locale) => speak(text, { language: locale }),
  stop: () => void stop().catch(() => undefined),
};
