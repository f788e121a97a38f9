import { execFile } from 'node:child_process';
import { cp, glob, mkdir, mkdtempDisposable, readFile, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { projectRoot } from '../embedded/project.ts';

const APP = join(projectRoot, 'apps/mobile');
const HERMES_MAGIC = 'c61fbc03c103191f';
const VENDORS = [
  'react-native-google-cast',
  'react-native-google-mobile-ads',
  'react-native-moengage',
  'react-native-nami-sdk',
];

const WITH_VENDORS = {
  EXPO_PUBLIC_SERVER_URL: 'https://spotter.example',
  EXPO_PUBLIC_MOENGAGE_WORKSPACE_ID: 'WORKSPACE',
  MOENGAGE_ANDROID_CONFIG: 'moengage.xml',
  MOENGAGE_APPLE_CONFIG: 'moengage.plist',
  EAS_PROJECT_ID: 'project',
  EXPO_PUBLIC_NAMI_IOS_APP_ID: 'nami-ios',
  EXPO_PUBLIC_NAMI_ANDROID_APP_ID: 'nami-android',
  EXPO_PUBLIC_ADMOB_IOS_APP_ID: 'ca-app-pub-0~1',
  EXPO_PUBLIC_ADMOB_ANDROID_APP_ID: 'ca-app-pub-0~2',
  EXPO_PUBLIC_CAST_APP_ID: 'CC1AD845',
  GOOGLE_MAPS_IOS_KEY: 'maps-ios',
  GOOGLE_MAPS_ANDROID_KEY: 'maps-android',
};

// prettier-ignore
const ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION', 'ACCESS_MEDIA_LOCATION', 'INTERNET', 'MODIFY_AUDIO_SETTINGS',
  'READ_EXTERNAL_STORAGE', 'READ_MEDIA_IMAGES', 'READ_MEDIA_VIDEO', 'READ_MEDIA_VISUAL_USER_SELECTED',
  'RECORD_AUDIO', 'VIBRATE', 'WRITE_EXTERNAL_STORAGE',
];
const IOS_PERMISSIONS = ['LocationWhenInUse', 'Microphone', 'PhotoLibrary'];

async function run(program: string, args: string[], cwd: string, settings = {}) {
  const env = {
    ...process.env,
    NODE_ENV: 'production',
    CI: '1',
    EXPO_OFFLINE: '1',
    EXPO_NO_DOTENV: '1',
    EXPO_NO_TELEMETRY: '1',
    ...settings,
  };
  const command = join(projectRoot, 'node_modules/.bin', program);
  return (await promisify(execFile)(command, args, { cwd, env, maxBuffer: 2 ** 26 })).stdout;
}

const namesIn = (text: string, pattern: RegExp) =>
  [...new Set([...text.matchAll(pattern)].map(([, name]) => name))].sort();

/** MoEngage's plugin is not on the registry. This one does what its source does with the options that we set. */
const MOENGAGE_PLUGIN = `
  const { withAndroidManifest, withInfoPlist } = require('expo/config-plugins');
  module.exports = (config, { android }) => {
    withInfoPlist(config, (mod) => {
      mod.modResults.MoEngage = { ...mod.modResults.MoEngage, WorkspaceId: 'W', IsSdkAutoInitialisationEnabled: true };
      return mod;
    });
    if (!android.shouldIncludeMoEngageFirebaseMessagingService) return config;
    const name = android.isExpoNotificationIntegration ? 'MoEExpoFireBaseMessagingService' : 'MoEFireBaseMessagingService';
    return withAndroidManifest(config, (mod) => {
      (mod.modResults.manifest.application[0].service ??= []).push({ $: { 'android:name': name } });
      return mod;
    });
  };`;

/** Works on a copy, because prebuild would overwrite a developer's own `ios` and `android` folders. */
async function prebuild(settings = {}) {
  await using folder = await mkdtempDisposable(join(tmpdir(), 'spotter-prebuild-'));
  const app = join(folder.path, 'app');
  for (const name of ['package.json', 'app.config.ts', 'assets', 'native']) {
    await cp(join(APP, name), join(app, name), { recursive: true });
  }
  await symlink(join(projectRoot, 'node_modules'), join(folder.path, 'node_modules'));
  const plugin = join(app, 'node_modules/react-native-expo-moengage');
  await mkdir(plugin, { recursive: true });
  await writeFile(join(plugin, 'app.plugin.js'), MOENGAGE_PLUGIN);
  await run('expo', ['prebuild', '--no-install'], app, settings);

  const read = (path: string) => readFile(join(app, path), 'utf8');
  const manifest = await read('android/app/src/main/AndroidManifest.xml');
  const plist = await read('ios/Spotter/Info.plist');
  return {
    manifest,
    plist,
    gradle: (await read('android/app/build.gradle')) + (await read('android/gradle.properties')),
    proguard: await read('android/app/proguard-rules.pro'),
    application: await read('android/app/src/main/java/community/spotter/app/MainApplication.kt'),
    appDelegate: await read('ios/Spotter/AppDelegate.swift'),
    expoPlist: await read('ios/Spotter/Supporting/Expo.plist'),
    entitlements: await read('ios/Spotter/Spotter.entitlements'),
    android: namesIn(manifest, /<uses-permission android:name="[\w.]+\.(\w+)"(?![^>]*"remove")/g),
    ios: namesIn(plist, /<key>NS(\w+)UsageDescription/g),
    german: namesIn(
      await read('ios/Spotter/Supporting/de.lproj/InfoPlist.strings'),
      /NS(\w+)UsageDescription/g,
    ),
    english: namesIn(
      await read('ios/Spotter/Supporting/en.lproj/InfoPlist.strings'),
      /NS(\w+)UsageDescription/g,
    ),
  };
}

async function linkedVendors(platform: string, settings = {}) {
  const args = ['react-native-config', '--json', '--platform', platform];
  const { dependencies } = JSON.parse(await run('expo-modules-autolinking', args, APP, settings));
  expect(dependencies).toHaveProperty('react-native-maps');
  return VENDORS.filter((name) => name in dependencies);
}

const [plain, project] = [await prebuild(), await prebuild(WITH_VENDORS)];

test('without vendors, the app asks for these permissions and no others', () => {
  expect(plain.android).toEqual(ANDROID_PERMISSIONS);
  expect(plain.ios).toEqual(IOS_PERMISSIONS);
  expect(plain.manifest).toContain('android:allowBackup="false"');
  expect(Object.values(plain).join()).not.toMatch(
    /gms\.ads|GADApplication|googlecast|moengage|namiml|consent_sdk/i,
  );
});

test('with vendors, only casting adds a permission; each is explained in both languages; links are claimed', () => {
  expect(project.android).toEqual(ANDROID_PERMISSIONS);
  expect(project.ios).toEqual(['LocalNetwork', ...IOS_PERMISSIONS]);
  expect([project.german, project.english]).toEqual([project.ios, project.ios]);
  expect(project.plist).toContain(WITH_VENDORS.EXPO_PUBLIC_ADMOB_IOS_APP_ID);
  expect(project.manifest).toContain('android:host="spotter.example"');
  expect(project.entitlements).toContain('applinks:spotter.example');
});

test.each(['ios', 'android'])('on %s, vendor SDKs are linked only when configured', async (platform) => {
  expect(await linkedVendors(platform)).toEqual([]);
  expect(await linkedVendors(platform, WITH_VENDORS)).toEqual(VENDORS);
});

test.each(['ios', 'android'])('Nami is linked only on %s when that alone has an id', async (platform) => {
  const settings = { [`EXPO_PUBLIC_NAMI_${platform.toUpperCase()}_APP_ID`]: 'nami' };
  expect(await linkedVendors(platform, settings)).toEqual(['react-native-nami-sdk']);
  expect(await linkedVendors(platform === 'ios' ? 'android' : 'ios', settings)).toEqual([]);
});

test('Android opens every link that the app shares', async () => {
  const files = await Array.fromAsync(glob(join(APP, 'src/features/**/*.{ts,tsx}')));
  const source = (await Promise.all(files.map((file) => readFile(file, 'utf8')))).join();
  const shared = namesIn(source, /share(?:Link|WithChats)\(\s*`\/(\w+)\//g);
  expect(shared).toContain('post');
  expect(namesIn(project.manifest, /pathPrefix="\/(\w+)\/"/g)).toEqual(expect.arrayContaining(shared));
});

test("MoEngage's pushes reach it on Android", () => {
  expect(project.manifest).toContain('MoEExpoFireBaseMessagingService');
});

test('without consent MoEngage is started disabled, before its own module can start it', () => {
  expect(project.application).toMatch(/"moengage-consent".*SdkState\.DISABLED.*\.onApplicationCreate/s);
  expect(project.appDelegate).toMatch(
    /import MoEngageSDK.*"moengage-consent".*\.disabled.*super\.application/s,
  );
  expect(project.plist).toMatch(/IsSdkAutoInitialisationEnabled<\/key>\s*<false\/>/);
});

test('Gradle has what Nami needs', () => {
  expect(project.gradle).toContain("missingDimensionStrategy 'store', 'play'");
  expect(project.gradle).toMatch(/coreLibraryDesugaringEnabled true.*desugar_jdk_libs/s);
  expect(project.gradle).toContain('https://packages.namiml.com/NamiSDK/Android/');
});

test("ProGuard keeps AdMob's consent form", () => {
  expect(project.proguard).toContain('-keep class com.google.android.gms.internal.consent_sdk.** { *; }');
});

test("updates come from the community's project, and only to the same native code", () => {
  for (const file of [project.manifest, project.expoPlist])
    expect(file).toContain('https://u.expo.dev/project');
  expect(project.expoPlist).toContain('file:fingerprint');
  expect(plain.manifest).toContain('"expo.modules.updates.ENABLED" android:value="false"');
});

test(
  'both Hermes bundles export, and hold no server code, web engine or secret',
  { timeout: 900_000 },
  async () => {
    await using folder = await mkdtempDisposable(join(tmpdir(), 'spotter-export-'));
    const secret = 'a-secret-of-the-server';
    const args = ['export', '-p', 'ios', '-p', 'android', '--source-maps', '--output-dir', folder.path];
    await run('expo', args, APP, { DATABASE_URL: secret, MOENGAGE_PUSH_KEY: secret, JWT_SECRET: secret });

    const bundles = await Array.fromAsync(glob(join(folder.path, '_expo/static/js/{ios,android}/*.hbc')));
    expect(bundles).toHaveLength(2);
    for (const path of bundles) {
      const bundle = await readFile(path);
      expect(bundle.toString('hex', 0, 8)).toBe(HERMES_MAGIC);
      expect(bundle.includes(secret)).toBe(false);

      const { sources } = JSON.parse(await readFile(`${path}.map`, 'utf8'));
      expect(sources).toContainEqual(expect.stringContaining('platform/session/session.ts'));
      const foreign =
        /apps\/server|\/testing\/|\.web\.tsx?$|node_modules\/(kysely|hono|pg|maplibre-gl|canvaskit-wasm|hls\.js)\//;
      expect(sources.filter((source) => foreign.test(source))).toEqual([]);
    }
  },
);
