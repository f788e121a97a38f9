import { useApiQuery } from '@/platform/data/queries';

/** Until the server has said, nothing is promised. */
export const useOffers = () => useApiQuery('GET /offers').data ?? { streams: false, ai: false };
