import type { Speech } from '@/src/services/speech';

export interface SpeechStandIn extends Speech {
  spoken: string[];
  /** True from `speak` until `stop`. */
  speaking: boolean;
}

export function createSpeechStandIn(): SpeechStandIn {
  const speech: SpeechStandIn = {
    spoken: [],
    speaking: false,
    speak(text) {
      speech.spoken.push(text.replace(/\s/g, ' '));
      speech.speaking = true;
    },
    stop() {
      speech.speaking = false;
    },
  };
  return speech;
}
