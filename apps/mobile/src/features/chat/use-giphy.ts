import { giphy } from '@spotter/domain/chat/giphy';
import { useMemo } from 'react';
import { useServerConfig } from '@/platform/server/use-server-config';

/** Undefined where the community has no key. */
export function useGiphy() {
  const key = useServerConfig()?.giphyKey;
  return useMemo(() => (key ? giphy(key) : undefined), [key]);
}
