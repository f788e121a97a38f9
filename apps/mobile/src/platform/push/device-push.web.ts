import type { PushDevice } from '@spotter/domain/notifications/push-device';
import { api } from '../server/api';
import type { DevicePush, PushPermission } from './types';

// Browsers hide these outside https and localhost, and Safari on iPhone until the app is on the home screen.
const supported = 'serviceWorker' in navigator && 'PushManager' in window && 'Notification' in window;

const permissionOf = (state: NotificationPermission): PushPermission =>
  state === 'default' ? 'undetermined' : state;

async function unsubscribe() {
  const registration = await navigator.serviceWorker.getRegistration();
  await (await registration?.pushManager.getSubscription())?.unsubscribe();
  (await registration?.getNotifications())?.forEach((shown) => shown.close());
}

export const devicePush: DevicePush = {
  async permission() {
    if (!supported || !(await api('GET /push/key')).publicKey) return 'unsupported';
    return permissionOf(Notification.permission);
  },
  ask: async () => permissionOf(await Notification.requestPermission()),
  async subscribe() {
    const [{ publicKey }, { pushManager }] = await Promise.all([
      api('GET /push/key'),
      navigator.serviceWorker.ready,
    ]);
    const subscribe = () => pushManager.subscribe({ userVisibleOnly: true, applicationServerKey: publicKey });
    // A subscription made with an earlier key of the server is in the way of a new one.
    const subscription = await subscribe().catch((error: DOMException) =>
      error.name === 'InvalidStateError' ? unsubscribe().then(subscribe) : Promise.reject(error),
    );
    return { kind: 'web', address: subscription.endpoint, keys: subscription.toJSON().keys } as PushDevice;
  },
  unsubscribe,
  onOpen(open) {
    const listener = ({ data }: MessageEvent) => data?.type === 'push-opened' && open(data.link);
    navigator.serviceWorker?.addEventListener('message', listener);
    return () => navigator.serviceWorker?.removeEventListener('message', listener);
  },
};
