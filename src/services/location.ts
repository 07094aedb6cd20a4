import * as ExpoLocation from 'expo-location';

export interface Fix {
  lat: number;
  lon: number;
  /** In metres. Null when the phone doesn't say. */
  accuracy: number | null;
  /** When the phone was there, in milliseconds since 1970. */
  takenAt: number;
}

export type LocationAccess = 'granted' | 'denied' | 'switchedOff';

export interface Location {
  /** Asks for the permission if need be. */
  requestAccess(): Promise<LocationAccess>;
  lastKnown(): Promise<Fix | null>;
  /** Reports fixes as they come, which indoors may be never. Resolves to how to stop. */
  watch(listener: (fix: Fix) => void): Promise<() => void>;
}

function toFix({ coords, timestamp }: ExpoLocation.LocationObject): Fix {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracy: coords.accuracy,
    takenAt: timestamp,
  };
}

export const phoneLocation: Location = {
  async requestAccess() {
    if (!(await ExpoLocation.hasServicesEnabledAsync())) return 'switchedOff';
    const { granted } = await ExpoLocation.requestForegroundPermissionsAsync();
    return granted ? 'granted' : 'denied';
  },
  async lastKnown() {
    const position = await ExpoLocation.getLastKnownPositionAsync();
    return position && toFix(position);
  },
  async watch(listener) {
    const subscription = await ExpoLocation.watchPositionAsync(
      { accuracy: ExpoLocation.Accuracy.High },
      (position) => listener(toFix(position)),
    );
    return () => subscription.remove();
  },
};
