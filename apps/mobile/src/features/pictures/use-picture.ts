import { MAX_PICTURES_AT_ONCE, pictureSubject } from '@spotter/domain/pictures/subject';
import { berlinDayOf } from '@spotter/domain/time/berlin';
import { MINUTE_MS } from '@spotter/domain/time/units';
import { useQuery } from '@tanstack/react-query';
import DataLoader from 'dataloader';
import { api } from '@/platform/server/api';

const KEY = 'GET /aircraft-pictures';
const SEARCH_POLL_MS = 3000;

export interface PictureSubject {
  registration?: string | null;
  /** The special livery that the screen names. No photo of another paint stands for it. */
  livery?: string | null;
  /** Today if left out. */
  day?: string | null;
}

/** The rows of a list ask in one call. */
const loader = new DataLoader((subjects: readonly string[]) => api(KEY, { query: { of: subjects.join() } }), {
  cache: false,
  maxBatchSize: MAX_PICTURES_AT_ONCE,
  batchScheduleFn: (send) => setTimeout(send, 15),
});

/** The community's photo of an aircraft, or else one from Wikimedia Commons. */
export function useAircraftPicture({ registration, livery, day }: PictureSubject) {
  const of = pictureSubject(registration ?? '', day ?? berlinDayOf(new Date()));
  // Kept as the answer to a call for this aircraft alone, so that it is stored and outdated like any other.
  const { data } = useQuery({
    queryKey: [KEY, 'one', { query: { of } }],
    queryFn: async () => [await loader.load(of)],
    enabled: !!registration,
    staleTime: 10 * MINUTE_MS,
    refetchInterval: ({ state }) => !!state.data?.[0]?.searching && SEARCH_POLL_MS,
  });
  const picture = data?.[0]?.picture;
  return picture && (!livery || picture.livery === livery) ? picture : undefined;
}
