import Constants from 'expo-constants';
import { fetchUpdateAsync, isEnabled, reloadAsync } from 'expo-updates';
import { Linking, Platform } from 'react-native';

const storePage =
  Platform.OS === 'ios'
    ? (Constants.expoConfig?.ios?.appStoreUrl ?? 'itms-apps://apps.apple.com')
    : `https://play.google.com/store/apps/details?id=${Constants.expoConfig?.android?.package}`;

/** Over the air where the native code is the same, and otherwise from the store. */
export async function updateApp() {
  const update = isEnabled ? await fetchUpdateAsync().catch(() => null) : null;
  await (update?.isNew ? reloadAsync() : Linking.openURL(storePage));
}
