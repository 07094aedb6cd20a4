import { maySpeak, NEW_SESSION, nextSession } from '@/src/cpr/session';

/** Each event is its type and the minute at which it happens. */
function after(...events) {
  return events.reduce(
    (session, [type, minute]) => nextSession(session, { type }, minute * 60_000),
    NEW_SESSION,
  );
}

test('restarting soon after Stop keeps the time at which CPR began', () => {
  expect(after(['started', 1], ['stopped', 5], ['started', 8]).startedAt).toBe(60_000);
});

test('a call of forty minutes still resumes by itself', () => {
  expect(after(['started', 1], ['leftApp', 2], ['cameBack', 42]).status).toBe('running');
});

test('an app reopened the next day does not start beeping', () => {
  expect(after(['started', 1], ['leftApp', 2], ['cameBack', 1440]).status).toBe('idle');
});

test('yesterday’s call does not silence today’s voice', () => {
  expect(maySpeak(after(['called', 1], ['started', 1440]))).toBe(true);
});

test('nothing makes the voice speak while the defibrillator is here', () => {
  expect(maySpeak(after(['started', 1], ['aedArrived', 2], ['toggledVoice', 3]))).toBe(false);
});

test('leaving the defibrillator’s page keeps the voice off', () => {
  expect(maySpeak(after(['started', 1], ['aedArrived', 2], ['aedDismissed', 3]))).toBe(false);
});

test('leaving the defibrillator’s page ends its pause', () => {
  expect(after(['started', 1], ['aedArrived', 2], ['paused', 3], ['aedDismissed', 4]).status).toBe(
    'running',
  );
});

test('using the app does not keep a stopped session alive', () => {
  expect(after(['started', 1], ['stopped', 2], ['cameBack', 25], ['opened', 50]).startedAt).toBe(
    null,
  );
});

test('Stop leaves the defibrillator’s page', () => {
  expect(after(['started', 1], ['aedArrived', 2], ['stopped', 3]).aedPresent).toBe(false);
});
