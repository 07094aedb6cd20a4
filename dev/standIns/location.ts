import type { Fix, Location, LocationAccess } from '@/src/services/location';

export const CHATELET = { lat: 48.8584, lon: 2.347 };

export interface LocationStandIn extends Location {
  access: LocationAccess;
  /** Null is a phone that gets no fix. */
  moveTo(fix: Fix | null): void;
}

export function createLocationStandIn(): LocationStandIn {
  let fix: Fix | null = { ...CHATELET, accuracy: 8, takenAt: Date.now() };
  const listeners = new Set<(fix: Fix) => void>();
  const location: LocationStandIn = {
    access: 'granted',
    moveTo(next) {
      fix = next;
      if (next) listeners.forEach((listener) => listener(next));
    },
    requestAccess: async () => location.access,
    checkAccess: async () => location.access,
    lastKnown: async () => fix,
    async watch(listener) {
      listeners.add(listener);
      if (fix) listener(fix);
      return () => listeners.delete(listener);
    },
  };
  return location;
}
