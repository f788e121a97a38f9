import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { openExternal } from '@/platform/device/open-external';
import { toast } from '@/platform/device/toast';
import { useMe } from '@/platform/session/me';
import type { Store } from '@/platform/store/types';
import { Button } from '@/ui/controls/button';
import { Notice } from '@/ui/status/notice';
import { useTexts } from './texts';

export function StoreActions({ store, subscribed }: { store: Store; subscribed: boolean }) {
  const t = useTexts();
  const { id, premium } = useMe();
  // The store knows first. The server follows by webhook, and then tells the app.
  const [bought, setBought] = useState(false);
  const onError = () => toast.error(t('storeFailed'));
  const paywall = useMutation({ mutationFn: () => store.showPaywall(id, () => setBought(true)), onError });
  const restore = useMutation({
    mutationFn: () => store.restore(id),
    onSuccess: (found) => (found ? setBought(true) : toast.info(t('nothingToRestore'))),
    onError,
  });

  if (subscribed)
    return <Button variant="secondary" label={t('manage')} onPress={() => openExternal(store.manageUrl)} />;
  if (premium) return null;
  if (bought) return <Notice text={t('activating')} />;
  return (
    <>
      <Button label={t('offers')} loading={paywall.isPending} onPress={() => paywall.mutate()} />
      <Button
        variant="text"
        label={t('restore')}
        loading={restore.isPending}
        onPress={() => restore.mutate()}
      />
    </>
  );
}
