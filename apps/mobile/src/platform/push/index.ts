import AsyncStorage from '@react-native-async-storage/async-storage';
import { api } from '../server/api';
import { onSignOut, useSession } from '../session/session';
import { devicePush } from './device-push';
import type { PushPermission } from './types';

export { devicePush };

export type PushState = 'on' | 'off' | Extract<PushPermission, 'denied' | 'unsupported'>;

/** Holds the device's address once the member has said yes. The system's permission alone starts no vendor SDK. */
const ADDRESS_KEY = 'push-address';

export async function pushState(): Promise<PushState> {
  const [permission, address] = await Promise.all([
    devicePush.permission(),
    AsyncStorage.getItem(ADDRESS_KEY),
  ]);
  if (permission === 'denied' || permission === 'unsupported') return permission;
  return permission === 'granted' && address !== null ? 'on' : 'off';
}

async function register() {
  const device = await devicePush.subscribe(useSession.getState().userId ?? '');
  await api('POST /push/devices', { body: device });
  await AsyncStorage.setItem(ADDRESS_KEY, 'address' in device ? device.address : device.kind);
}

export async function turnPushOn() {
  if ((await devicePush.ask()) === 'granted') await register();
}

/** Push services change a device's address now and then, so it is sent again at each start. */
export async function renewPush() {
  if ((await AsyncStorage.getItem(ADDRESS_KEY)) !== null && (await pushState()) === 'on') await register();
}

async function tellServer() {
  const address = await AsyncStorage.getItem(ADDRESS_KEY);
  if (address) await api('POST /push/devices/forget', { body: { address } });
}

async function leaveService() {
  if ((await AsyncStorage.getItem(ADDRESS_KEY)) === null) return;
  await AsyncStorage.removeItem(ADDRESS_KEY);
  await devicePush.unsubscribe();
}

export const turnPushOff = () => tellServer().then(leaveService);

onSignOut({ beforeSignOut: tellServer, cleanUp: leaveService });
