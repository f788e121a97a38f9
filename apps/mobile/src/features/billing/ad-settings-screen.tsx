import { adNetwork } from '@/platform/ads';
import { useMe } from '@/platform/me';
import { toast } from '@/platform/toast';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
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
