import type { ExpoConfig } from 'expo/config';
import { ios as reasons } from './native/de.json';
import { vendorsIn } from './native/vendors.js';

type Plugins = NonNullable<ExpoConfig['plugins']>;

const { env } = process;
const vendors = vendorsIn(env);
const appId = env.APP_ID ?? 'community.spotter.app';
const server = env.EXPO_PUBLIC_SERVER_URL ? new URL(env.EXPO_PUBLIC_SERVER_URL) : undefined;
const linkHost = server?.protocol === 'https:' ? server.hostname : undefined;

if (env.EAS_BUILD && !linkHost)
  throw new Error("Set EXPO_PUBLIC_SERVER_URL to the community's https address.");

/** The routes that are shared as links. Android cannot exclude paths, and must leave the API to the browser. */
const SHARED_ROUTES = [
  'post',
  'flight',
  'aircraft',
  'airport',
  'album',
  'member',
  'spot',
  'plan',
  'event',
  'thread',
  'trip',
  'poll',
];

const photosPermission = reasons.NSPhotoLibraryUsageDescription;
const microphonePermission = reasons.NSMicrophoneUsageDescription;

// Each plugin asks for everything that its library can do, unless told otherwise.
const devicePlugins: Plugins = [
  ['expo-secure-store', { faceIDPermission: false }],
  ['expo-notifications', { icon: './assets/glyph.png', color: '#0A58B5' }],
  ['expo-image-picker', { photosPermission, microphonePermission, cameraPermission: false }],
  [
    'expo-media-library',
    {
      photosPermission,
      savePhotosPermission: false,
      isAccessMediaLocationEnabled: true,
      granularPermissions: ['photo', 'video'],
    },
  ],
  [
    'expo-location',
    {
      locationWhenInUsePermission: reasons.NSLocationWhenInUseUsageDescription,
      locationAlwaysAndWhenInUsePermission: false,
      locationAlwaysPermission: false,
      locationFullAccuracyPermission: false,
      motionUsagePermission: false,
    },
  ],
  ['expo-audio', { microphonePermission, enableBackgroundPlayback: false }],
  [
    '@siteed/audio-studio',
    {
      enablePhoneStateHandling: false,
      enableNotifications: false,
      enableBackgroundAudio: false,
      enableDeviceDetection: false,
      iosConfig: { microphoneUsageDescription: microphonePermission },
    },
  ],
  [
    'react-native-maps',
    // Without any key Android's map crashes; with a wrong one it stays blank.
    {
      iosGoogleMapsApiKey: env.GOOGLE_MAPS_IOS_KEY,
      androidGoogleMapsApiKey: env.GOOGLE_MAPS_ANDROID_KEY ?? 'unset',
    },
  ],
];

const hasAds = vendors['react-native-google-mobile-ads'].android;
const hasNamiOnAndroid = vendors['react-native-nami-sdk'].android;
const hasMoEngage = vendors['react-native-moengage'].android;

const pluginsIf = (isWanted: unknown, ...plugins: Plugins) => (isWanted ? plugins : []);

const vendorPlugins: Plugins = [
  ...pluginsIf(vendors['react-native-google-cast'].android, [
    'react-native-google-cast',
    { receiverAppId: env.EXPO_PUBLIC_CAST_APP_ID },
  ]),
  ...pluginsIf(hasAds, [
    'react-native-google-mobile-ads',
    {
      iosAppId: env.EXPO_PUBLIC_ADMOB_IOS_APP_ID,
      androidAppId: env.EXPO_PUBLIC_ADMOB_ANDROID_APP_ID,
      // Nothing is measured before the member has consented.
      delayAppMeasurementInit: true,
    },
  ]),
  ...pluginsIf(hasNamiOnAndroid, './native/with-nami.js'),
  // Those who use MoEngage install its plugin. Ours is listed first, which lets it write last.
  ...pluginsIf(
    hasMoEngage && (env.MOENGAGE_ANDROID_CONFIG || env.MOENGAGE_APPLE_CONFIG),
    './native/with-moengage-consent.js',
    [
      'react-native-expo-moengage',
      {
        android: {
          configFilePath: env.MOENGAGE_ANDROID_CONFIG,
          // One service gets all of Android's pushes. Together, these add the one that serves MoEngage and Expo.
          isExpoNotificationIntegration: true,
          shouldIncludeMoEngageFirebaseMessagingService: true,
        },
        apple: { configFilePath: env.MOENGAGE_APPLE_CONFIG },
      },
    ],
  ),
  [
    'expo-build-properties',
    {
      android: {
        ...(hasNamiOnAndroid && { extraMavenRepos: ['https://packages.namiml.com/NamiSDK/Android/'] }),
        ...(hasAds && {
          extraProguardRules: '-keep class com.google.android.gms.internal.consent_sdk.** { *; }',
        }),
      },
    },
  ],
];

// By the fingerprint, an update reaches only the builds whose native code it was made for.
const updates: Partial<ExpoConfig> = env.EAS_PROJECT_ID
  ? {
      updates: { url: `https://u.expo.dev/${env.EAS_PROJECT_ID}` },
      runtimeVersion: { policy: 'fingerprint' },
    }
  : { updates: { enabled: false } };

const config: ExpoConfig = {
  name: 'Spotter',
  slug: 'spotter',
  scheme: 'spotter',
  version: '1.0.0',
  ...updates,
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { de: './native/de.json', en: './native/en.json' },
  ios: {
    bundleIdentifier: appId,
    appStoreUrl: env.APP_STORE_URL,
    supportsTablet: true,
    associatedDomains: linkHost ? [`applinks:${linkHost}`, `webcredentials:${linkHost}`] : [],
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: appId,
    allowBackup: false,
    googleServicesFile: env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#0A58B5',
    },
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: SHARED_ROUTES.map((route) => ({
              scheme: 'https',
              host: linkHost,
              pathPrefix: `/${route}/`,
            })),
          },
        ]
      : [],
  },
  web: { output: 'single', bundler: 'metro', favicon: './assets/logo.png' },
  plugins: [
    ['expo-router', { asyncRoutes: { web: true, default: false }, sitemap: false }],
    ['expo-localization', { supportedLocales: ['de', 'en'] }],
    [
      'expo-splash-screen',
      {
        image: './assets/logo.png',
        imageWidth: 112,
        backgroundColor: '#F3F5F8',
        dark: { image: './assets/logo.png', backgroundColor: '#0B1017' },
      },
    ],
    ...devicePlugins,
    ...vendorPlugins,
  ],
  // Otherwise all that any two routes share would be part of the first load.
  experiments: { reactCompiler: true, chunking: { mode: 'granular' } },
  extra: { eas: { projectId: env.EAS_PROJECT_ID }, googleMapsOnIos: Boolean(env.GOOGLE_MAPS_IOS_KEY) },
};

export default config;
