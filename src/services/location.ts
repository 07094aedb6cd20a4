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
  /** Never asks. */
  checkAccess(): Promise<LocationAccess>;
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

async function accessBy(permission: () => Promise<{ granted: boolean }>): Promise<LocationAccess> {
  if (!(await ExpoLocation.hasServicesEnabledAsync())) return 'switchedOff';
  return (await permission()).granted ? 'granted' : 'denied';
}

/** On Android a request can leave the app even when granted, which would pause a running beat. */
async function askUnlessGranted(): Promise<{ granted: boolean }> {
  const permission = await ExpoLocation.getForegroundPermissionsAsync();
  return permission.granted ? permission : ExpoLocation.requestForegroundPermissionsAsync();
}

export const phoneLocation: Location = {
  requestAccess: () => accessBy(askUnlessGranted),
  checkAccess: () => accessBy(ExpoLocation.getForegroundPermissionsAsync),
  async lastKnown() {
    const position = await ExpoLocation.getLastKnownPositionAsync();
    return position && toFix(position);
  },
  async watch(listener) {
    const subscription = await ExpoLocation.watchPositionAsync(
      {
        accuracy: ExpoLocation.Accuracy.High,
        // Android would otherwise report only every 50 m, and someone standing still would seem lost.
        distanceInterval: 0,
        // Declining Google's offer of better accuracy would fail the watch, where GPS alone serves.
        mayShowUserSettingsDialog: false,
      },
      (position) => listener(toFix(position)),
    );
    return () => subscription.remove();
  },
};
