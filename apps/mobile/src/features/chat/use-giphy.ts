import { giphy } from '@spotter/domain/chat/giphy';
import { useEffect, useState } from 'react';
import { getServerConfig } from '@/platform/server-config';

/** Undefined where the community has no key. */
export function useGiphy() {
  const [client, setClient] = useState<ReturnType<typeof giphy>>();
  useEffect(() => {
    getServerConfig().then(
      ({ giphyKey }) => giphyKey && setClient(giphy(giphyKey)),
      () => {},
    );
  }, []);
  return client;
}
