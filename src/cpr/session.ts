import type { Age } from './age';
import type { CprMode } from './rhythm';

const HOUR_MS = 3_600_000;

/**
 * A session left alone this long belonged to another emergency. A pause lasts longer, since a
 * rescuer may stay on the phone until the crew comes.
 */
const FORGET_AFTER_MS = {
  idle: HOUR_MS / 2,
  paused: 3 * HOUR_MS,
  away: 3 * HOUR_MS,
  running: Infinity,
};

export interface CprSession {
  /** `away` is the pause for leaving the app, which ends by itself. `paused` waits for a tap. */
  status: 'idle' | 'running' | 'paused' | 'away';
  age: Age;
  mode: CprMode;
  voiceOn: boolean;
  aedPresent: boolean;
  /** How often the beat was started. Starting it while it runs brings a new player. */
  starts: number;
  startedAt: number | null;
  stoppedAt: number | null;
  touchedAt: number;
}

export type CprEvent =
  | { type: 'opened'; age?: Age }
  | { type: 'choseAge'; age: Age }
  | { type: 'choseMode'; mode: CprMode }
  | { type: 'started' | 'paused' | 'stopped' | 'leftApp' | 'cameBack' }
  | { type: 'toggledVoice' | 'called' | 'aedArrived' | 'aedDismissed' };

export const NEW_SESSION: CprSession = {
  status: 'idle',
  age: 'adult',
  mode: 'breaths',
  voiceOn: true,
  aedPresent: false,
  starts: 0,
  startedAt: null,
  stoppedAt: null,
  touchedAt: 0,
};

/** The session, unless it is left over from another emergency. */
export function currentSession(session: CprSession, now: number): CprSession {
  return now - session.touchedAt > FORGET_AFTER_MS[session.status] ? NEW_SESSION : session;
}

export function nextSession(previous: CprSession, event: CprEvent, now: number): CprSession {
  const isAppEvent = event.type === 'leftApp' || event.type === 'cameBack';
  if (isAppEvent && previous.status === 'idle') return previous;

  // Once the assistant is open, the age and mode that it shows hold, however long it has waited.
  const shown = event.type === 'opened' ? {} : { age: previous.age, mode: previous.mode };
  const session = { ...currentSession(previous, now), ...shown };
  return { ...session, ...changesFor(session, event, now), touchedAt: now };
}

function changesFor(session: CprSession, event: CprEvent, now: number): Partial<CprSession> {
  switch (event.type) {
    case 'opened':
      return { age: event.age ?? (session.startedAt === null ? NEW_SESSION.age : session.age) };
    case 'choseAge':
      return { age: event.age };
    case 'choseMode':
      return { mode: event.mode };
    case 'started':
      return {
        status: 'running',
        starts: session.starts + 1,
        startedAt: session.startedAt ?? now,
        stoppedAt: null,
      };
    case 'paused':
      return { status: 'paused' };
    case 'stopped':
      return { status: 'idle', aedPresent: false, stoppedAt: now };
    case 'leftApp':
      return session.status === 'running' ? { status: 'away' } : {};
    case 'cameBack':
      return session.status === 'away' ? { status: 'running' } : {};
    case 'toggledVoice':
      return { voiceOn: !session.voiceOn };
    case 'called':
      return { voiceOn: false };
    case 'aedArrived':
      return { aedPresent: true, voiceOn: false };
    case 'aedDismissed':
      return {
        aedPresent: false,
        status: session.status === 'paused' ? 'running' : session.status,
      };
  }
}

/** The voice must never say "push" while a defibrillator says "don't touch". */
export function maySpeak({ status, voiceOn, aedPresent }: CprSession): boolean {
  return status === 'running' && voiceOn && !aedPresent;
}
