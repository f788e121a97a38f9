import { useQuery } from '@tanstack/react-query';
import { adNetwork } from '@/platform/ads';
import { queryClient } from '@/platform/data/query-client';
import { toast } from '@/platform/device/toast';
import { useTexts } from './texts';

const queryKey = ['ad network'];
const startNetwork = async () => ({ Banner: await adNetwork?.start() });

/** The network's banner, once the member has consented. Consent is asked for when the first ad is due. */
export function useNetworkAd() {
  const { data } = useQuery({
    queryKey,
    queryFn: startNetwork,
    enabled: !!adNetwork,
    // Else each reconnect would load every shown ad again.
    staleTime: 'static',
    gcTime: Infinity,
    meta: { persist: false },
  });
  return data ?? { Banner: null };
}

export async function reviewConsent() {
  if (!(await adNetwork?.reviewConsent())) return toast.info(useTexts.translate('noConsentAsked'));
  // The banners go first, so that a withdrawal holds even if the rest fails.
  queryClient.setQueriesData({ queryKey }, { Banner: null });
  queryClient.setQueriesData({ queryKey }, await startNetwork());
}
