import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Spotter',
  slug: 'spotter',
  scheme: 'spotter',
  version: '1.0.0',
  userInterfaceStyle: 'automatic',
  web: { output: 'single', bundler: 'metro' },
  plugins: [
    ['expo-router', { asyncRoutes: { web: true, default: false }, sitemap: false }],
    [
      'react-native-maps',
      {
        // Without any key Android's map crashes; with a wrong one it stays blank.
        androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_KEY ?? 'unset',
        iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_KEY,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Damit du Spots anlegen und deinen Standort mit Freunden teilen kannst.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
  ],
  extra: { googleMapsOnIos: Boolean(process.env.GOOGLE_MAPS_IOS_KEY) },
  experiments: { reactCompiler: true },
};

export default config;
