import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Spotter',
  slug: 'spotter',
  scheme: 'spotter',
  version: '1.0.0',
  userInterfaceStyle: 'automatic',
  web: { output: 'single', bundler: 'metro' },
  plugins: [['expo-router', { asyncRoutes: { web: true, default: false }, sitemap: false }]],
  experiments: { reactCompiler: true },
};

export default config;
