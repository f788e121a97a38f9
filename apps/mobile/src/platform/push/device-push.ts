import Constants from 'expo-constants';
import { File, Paths } from 'expo-file-system';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { consentFile } from '../../../native/moengage.json';
import type { DevicePush, PushPermission } from './types';

const moEngageWorkspace = process.env.EXPO_PUBLIC_MOENGAGE_WORKSPACE_ID;
const expoProject: string | undefined = Constants.expoConfig?.extra?.eas?.projectId;

/** Its import throws in a build that does not link it. */
const loadMoEngage = async () => (await import('react-native-moengage')).default;

/** The native start looks for it, and without it starts the SDK disabled. */
const consent = () => new File(Paths.document, consentFile);

function permissionOf({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): PushPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

async function subscribeAtMoEngage(workspace: string, memberId: string) {
  const moEngage = await loadMoEngage();
  consent().create({ overwrite: true });
  moEngage.initialize(workspace);
  moEngage.enableSdk();
  moEngage.identifyUser(memberId);
  if (Platform.OS === 'ios') return moEngage.registerForPush();
  moEngage.pushPermissionResponseAndroid(true);
  moEngage.passFcmPushToken((await Notifications.getDevicePushTokenAsync()).data);
}

async function leaveMoEngage() {
  if (consent().exists) consent().delete();
  const moEngage = await loadMoEngage();
  moEngage.logout();
  moEngage.disableSdk();
}

export const devicePush: DevicePush = {
  vendor: moEngageWorkspace ? 'MoEngage' : undefined,
  permission: async () =>
    moEngageWorkspace || expoProject
      ? permissionOf(await Notifications.getPermissionsAsync())
      : 'unsupported',
  async ask() {
    // Android shows its question only once a channel exists.
    if (Platform.OS === 'android') {
      const importance = Notifications.AndroidImportance.HIGH;
      await Notifications.setNotificationChannelAsync('default', { name: 'Spotter', importance });
    }
    return permissionOf(await Notifications.requestPermissionsAsync());
  },
  async subscribe(memberId) {
    if (moEngageWorkspace) {
      await subscribeAtMoEngage(moEngageWorkspace, memberId);
      return { kind: 'moengage' };
    }
    const token = await Notifications.getExpoPushTokenAsync({ projectId: expoProject });
    return { kind: 'expo', address: token.data, platform: Platform.OS === 'ios' ? 'ios' : 'android' };
  },
  async unsubscribe() {
    if (moEngageWorkspace) await leaveMoEngage();
    else await Notifications.unregisterForNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },
  // MoEngage's pushes are deep links, which the router opens by itself.
  onOpen(open) {
    function follow(response: Notifications.NotificationResponse | null) {
      const link = response?.notification.request.content.data?.link;
      if (typeof link !== 'string' || moEngageWorkspace) return;
      Notifications.clearLastNotificationResponse();
      open(link);
    }
    follow(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(follow);
    return () => subscription.remove();
  },
};
