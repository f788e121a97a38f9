import type { SignedInDevice } from '@spotter/domain/account/endpoints';
import Monitor from 'lucide-react-native/icons/monitor';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useApiMutation, useApiQuery } from '@/platform/data/queries';
import { toast } from '@/platform/device/toast';
import { useFormat } from '@/platform/language/format';
import { Button } from '@/ui/controls/button';
import { Card } from '@/ui/layout/card';
import { Screen } from '@/ui/layout/screen';
import { Row } from '@/ui/lists/row';
import { confirm } from '@/ui/overlays/dialogs';
import { StateView } from '@/ui/status/state-view';
import { Text } from '@/ui/text/text';
import { askAndSignOut } from './sign-out';
import { useTexts } from './texts';

const askFirst = (title: string) => {
  const t = useTexts.translate;
  return confirm({ title, message: t('signOutDeviceText'), action: t('signOut'), danger: true });
};

function DeviceRow({ id, browser, system, signedInAt, lastUsedAt, current }: SignedInDevice) {
  const t = useTexts();
  const format = useFormat();
  const end = useApiMutation('DELETE /me/sessions/:id', { onSuccess: () => toast.success(t('signedOut')) });
  const name = system
    ? t('deviceName', { program: browser ?? t('app'), system })
    : (browser ?? t('unknownDevice'));
  const used = current ? t('thisDevice') : t('lastUsed', { when: format.relative(lastUsedAt) });

  async function signOut() {
    if (current) await askAndSignOut();
    else if (await askFirst(t('signOutDevice', { name }))) end.mutate({ params: { id } });
  }

  return (
    <Row
      icon={system === 'Android' || system === 'iOS' ? Smartphone : Monitor}
      title={name}
      subtitle={`${used}\n${t('signedInSince', { date: format.date(signedInAt) })}`}
      action={
        <Button compact variant="secondary" label={t('signOut')} loading={end.isPending} onPress={signOut} />
      }
    />
  );
}

export function DevicesScreen() {
  const t = useTexts();
  const devices = useApiQuery('GET /me/sessions', {}, { persist: false, staleTime: 0 });
  const endOthers = useApiMutation('DELETE /me/sessions', { onSuccess: () => toast.success(t('signedOut')) });
  const signOutOthers = async () => (await askFirst(`${t('signOutOthers')}?`)) && endOthers.mutate();
  return (
    <Screen title={t('devices')}>
      <Text color="muted">{t('devicesText')}</Text>
      <StateView query={devices}>
        {(list) => (
          <>
            <Card list>
              {list.map((device) => (
                <DeviceRow key={device.id} {...device} />
              ))}
            </Card>
            {list.length > 1 && (
              <Button
                variant="danger"
                label={t('signOutOthers')}
                loading={endOthers.isPending}
                onPress={signOutOthers}
              />
            )}
          </>
        )}
      </StateView>
    </Screen>
  );
}
