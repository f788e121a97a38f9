import { useQuery } from '@tanstack/react-query';
import { getServerConfig, loadedServerConfig } from './server-config';

/** Undefined until it has loaded. It is asked for offline too, since the last answer is on the device. */
export const useServerConfig = () =>
  useQuery({
    queryKey: ['config'],
    queryFn: getServerConfig,
    // What depends on it is then there with the first frame.
    initialData: loadedServerConfig,
    networkMode: 'always',
    meta: { persist: false },
  }).data;
