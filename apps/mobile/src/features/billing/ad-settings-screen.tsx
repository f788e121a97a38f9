import { adNetwork } from '@/platform/ads';
import { toast } from '@/platform/device/toast';
import { useMe } from '@/platform/session/me';
import { Button } from '@/ui/controls/button';
import { Screen } from '@/ui/layout/screen';
import { Notice } from '@/ui/status/notice';
import { Text } from '@/ui/text/text';
import { reviewConsent } from './ad-consent';
import { useTexts } from './texts';

export function AdSettingsScreen() {
  const t = useTexts();
  const { premium } = useMe();
  return (
    <Screen title={t('ads')} width="form">
      {premium && <Notice text={t('premiumNoAds')} />}
      {(adNetwork || !premium) && <Text>{t(adNetwork ? 'consentHint' : 'houseAdsOnly')}</Text>}
      {adNetwork && <Button label={t('reviewConsent')} onPress={() => reviewConsent().catch(toast.error)} />}
      {!premium && <Button variant="secondary" label={t('removeAds')} href="/premium" />}
    </Screen>
  );
}
