import { useQuery } from '@tanstack/react-query';
import { getServerConfig } from './server-config';

/** Undefined until it has loaded. It is asked for offline too, since the last answer is on the device. */
export const useServerConfig = () =>
  useQuery({
    queryKey: ['config'],
    queryFn: getServerConfig,
    networkMode: 'always',
    meta: { persist: false },
  }).data;
