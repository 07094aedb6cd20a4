import { trackMs, type Rhythm } from '@/src/cpr/rhythm';
import type { Sound } from '@/src/services/sound';

export interface SoundStandIn extends Sound {
  playing: Rhythm | null;
  playersMade: number;
  health: 'working' | 'stalled' | 'failing';
  /** How fast the audio clock runs against the phone's. */
  speed: number;
}

export function createSoundStandIn(): SoundStandIn {
  const sound: SoundStandIn = {
    playing: null,
    playersMade: 0,
    health: 'working',
    speed: 1,
    loop(rhythm) {
      if (sound.health === 'failing') throw new Error('No audio output');
      const startedAt = performance.now();
      let playedMs = 0;
      sound.playing = rhythm;
      sound.playersMade += 1;
      return {
        positionMs() {
          if (sound.health === 'working') playedMs = (performance.now() - startedAt) * sound.speed;
          return playedMs % trackMs(rhythm);
        },
        stop() {
          sound.playing = null;
        },
      };
    },
  };
  return sound;
}
