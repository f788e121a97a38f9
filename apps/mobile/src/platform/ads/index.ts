import { createElement } from 'react';
import { Platform } from 'react-native';
import type { AdNetwork, BannerProps } from './types';

const linked = process.env.EXPO_PUBLIC_ADMOB_IOS_APP_ID && process.env.EXPO_PUBLIC_ADMOB_ANDROID_APP_ID;
const unitId =
  Platform.OS === 'ios'
    ? process.env.EXPO_PUBLIC_ADMOB_IOS_UNIT_ID
    : process.env.EXPO_PUBLIC_ADMOB_ANDROID_UNIT_ID;

/** Its import throws in a build that does not link it. */
const loadAdMob = () => import('react-native-google-mobile-ads');

const adMob = (unit: string): AdNetwork => ({
  async start() {
    const { default: mobileAds, AdsConsent, BannerAd, BannerAdSize } = await loadAdMob();
    const { canRequestAds } = await AdsConsent.gatherConsent();
    // `canRequestAds` only says that the question was answered, which may have been with no.
    if (!canRequestAds || !(await AdsConsent.getUserChoices()).storeAndAccessInformationOnDevice) return null;
    await mobileAds().initialize();
    return function Banner({ onFailure }: BannerProps) {
      return createElement(BannerAd, {
        unitId: unit,
        size: BannerAdSize.MEDIUM_RECTANGLE,
        onAdFailedToLoad: onFailure,
      });
    };
  },
  async reviewConsent() {
    const { AdsConsent, AdsConsentPrivacyOptionsRequirementStatus: Options } = await loadAdMob();
    const { privacyOptionsRequirementStatus } = await AdsConsent.requestInfoUpdate();
    // Elsewhere Google has no form, and the call fails.
    if (privacyOptionsRequirementStatus !== Options.REQUIRED) return false;
    await AdsConsent.showPrivacyOptionsForm();
    return true;
  },
});

export const adNetwork: AdNetwork | undefined = linked && unitId ? adMob(unitId) : undefined;
