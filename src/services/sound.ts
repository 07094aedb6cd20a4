import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import type { Rhythm } from '@/src/cpr/rhythm';

export interface Loop {
  /** Where the player is within the track. */
  positionMs(): number;
  stop(): void;
}

export interface Sound {
  loop(rhythm: Rhythm): Loop;
}

const TRACKS: Record<Rhythm, number> = {
  '30-to-2': require('@/assets/sounds/30-to-2.wav'),
  '15-to-2': require('@/assets/sounds/15-to-2.wav'),
  'non-stop': require('@/assets/sounds/non-stop.wav'),
};

export function createPhoneSound(): Sound {
  // Unless it mixes with others, Android holds the sound back until a phone call ends.
  setAudioModeAsync({
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
    shouldPlayInBackground: false,
  }).catch(() => undefined);

  return {
    // A new player each time: Android mutes the players that exist when a call starts.
    loop(rhythm) {
      const player = createAudioPlayer(TRACKS[rhythm], { keepAudioSessionActive: true });
      player.loop = true;
      player.play();
      return {
        positionMs: () => player.currentTime * 1000,
        stop() {
          player.pause();
          player.remove();
          player.release();
        },
      };
    },
  };
}
