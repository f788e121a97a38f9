import { useQuery } from '@tanstack/react-query';
import { adNetwork } from '@/platform/ads';
import { queryClient } from '@/platform/query-client';

const queryKey = ['ad network'];

/** The network's banner, once the member has consented. Consent is asked for when the first ad is due. */
export function useNetworkAd() {
  const { data } = useQuery({
    queryKey,
    queryFn: async () => ({ Banner: await adNetwork?.start() }),
    enabled: !!adNetwork,
    staleTime: Infinity,
    gcTime: Infinity,
    meta: { persist: false },
  });
  return data ?? { Banner: null };
}

export async function reviewConsent() {
  await adNetwork?.reviewConsent();
  await queryClient.resetQueries({ queryKey });
}
