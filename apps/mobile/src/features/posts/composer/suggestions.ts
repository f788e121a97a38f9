import { parseRegistration } from '@spotter/domain/aircraft/registration';
import type { PostLocation } from '@spotter/domain/posts/post';
import { MINUTE_MS } from '@spotter/domain/time/units';
import { useApiQuery } from '@/platform/data/queries';
import { useDebounced } from '@/platform/hooks/use-debounced';
import type { Details } from './draft';

const ASKED_ONCE = { staleTime: MINUTE_MS, persist: false };

/** The details as they will be published: what the member has left open comes from the place and the registration. */
export function useSuggested(details: Details, location: PostLocation | null) {
  const point = { lat: location?.lat ?? 0, lng: location?.lng ?? 0 };
  const place = useApiQuery(
    'POST /posts/place',
    { body: point },
    { ...ASKED_ONCE, enabled: location !== null },
  );

  const typed = parseRegistration(details.registration);
  const registration = useDebounced(typed);
  const aircraft = useApiQuery(
    'GET /aircraft/:registration',
    { params: { registration: registration ?? '' } },
    { ...ASKED_ONCE, enabled: registration !== null },
  );
  const known = typed !== null && typed === registration ? aircraft.data : undefined;
  const seen = location ? place.data : undefined;
  const orElse = (chosen: string | null | undefined, suggested?: string | null) =>
    chosen === undefined ? (suggested ?? undefined) : chosen;

  return {
    seen,
    filled: {
      airport: orElse(details.airport, seen?.airport),
      aircraftType: orElse(details.aircraftType, known?.type),
      airline: orElse(details.airline, known?.airline),
    },
  };
}

export type Suggested = ReturnType<typeof useSuggested>;
