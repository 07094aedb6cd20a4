import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Maillon',
  slug: 'maillon',
  scheme: 'maillon',
  platforms: ['ios', 'android', 'web'],
};

export default config;
