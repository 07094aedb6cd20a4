/** The settings of `.env`, which Expo writes into the bundle. Any of them may be missing. */
export const environment = {
  firebase: {
    projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  },
  androidMapsKey: process.env.EXPO_PUBLIC_ANDROID_MAPS_KEY,
};
