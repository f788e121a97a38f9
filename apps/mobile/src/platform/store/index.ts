import AsyncStorage from '@react-native-async-storage/async-storage';
import { MINUTE_MS } from '@spotter/domain/time/units';
import { Platform } from 'react-native';
import type { NamiPaywallEvent } from 'react-native-nami-sdk';
import { onSignOut } from '../session/session';
import type { Store } from './types';

const isIos = Platform.OS === 'ios';
const appId = isIos ? process.env.EXPO_PUBLIC_NAMI_IOS_APP_ID : process.env.EXPO_PUBLIC_NAMI_ANDROID_APP_ID;

const ENTITLEMENT = 'premium';
const PLACEMENT = 'premium';
const LOGGED_IN_KEY = 'store-login';
const TIMEOUT_MS = MINUTE_MS;

/** Nami starts only when a member asks for the store. Its import throws in a build that does not link it. */
async function startNami() {
  const sdk = await import('react-native-nami-sdk');
  const ready =
    (await sdk.Nami.sdkConfigured()) ||
    (await sdk.Nami.configure({ appPlatformID: appId ?? '', logLevel: 'ERROR' }));
  if (!ready) throw new Error('Nami did not start.');
  return sdk;
}

/** Waits for an outcome that the SDK reports to a handler. */
function outcomeOf(listen: (settle: (succeeded: boolean) => void) => () => void, start: () => void) {
  return new Promise<void>((resolve, reject) => {
    const timer = setTimeout(() => settle(false), TIMEOUT_MS);
    const stop = listen(settle);
    function settle(succeeded: boolean) {
      clearTimeout(timer);
      stop();
      if (succeeded) resolve();
      else reject(new Error('The store did not go along.'));
    }
    start();
  });
}

/** A purchase must carry the member's id, or the webhook could not tell whose it is. */
async function namiFor(memberId: string) {
  const sdk = await startNami();
  const customers = sdk.NamiCustomerManager;
  const perform = (wanted: 'login' | 'logout', start: () => void) =>
    outcomeOf(
      (settle) =>
        customers.registerAccountStateHandler((action, success) => action === wanted && settle(success)),
      start,
    );
  const present = await customers.loggedInId();
  if (present === memberId) return sdk;
  // A sign-out without a signal leaves the last member logged in.
  if (present) await perform('logout', customers.logout);
  await AsyncStorage.setItem(LOGGED_IN_KEY, 'yes');
  await perform('login', () => customers.login(memberId));
  return sdk;
}

const namiStore: Store = {
  async showPaywall(memberId, onPurchase) {
    const { NamiCampaignManager } = await namiFor(memberId);
    await new Promise<void>((resolve, reject) =>
      NamiCampaignManager.launch(
        PLACEMENT,
        null,
        null,
        (shown, error) => (shown ? resolve() : reject(new Error(error?.message))),
        ({ action }: NamiPaywallEvent) => action === 'PURCHASE_SUCCESS' && onPurchase(),
      ),
    );
  },
  async restore(memberId) {
    const { NamiPurchaseManager: purchases, NamiEntitlementManager } = await namiFor(memberId);
    // Google Play hands over its purchases at the login. Only Apple has a restore to run.
    if (isIos) {
      await outcomeOf(
        (settle) =>
          purchases.registerRestorePurchasesHandler(
            (state) => state !== 'started' && settle(state === 'finished'),
          ),
        purchases.restorePurchases,
      );
    }
    return NamiEntitlementManager.isEntitlementActive(ENTITLEMENT);
  },
  manageUrl: isIos
    ? 'https://apps.apple.com/account/subscriptions'
    : 'https://play.google.com/store/account/subscriptions',
};

export const store: Store | undefined = appId ? namiStore : undefined;

onSignOut({
  async cleanUp() {
    if (!(await AsyncStorage.getItem(LOGGED_IN_KEY))) return;
    (await startNami()).NamiCustomerManager.logout();
    await AsyncStorage.removeItem(LOGGED_IN_KEY);
  },
});
