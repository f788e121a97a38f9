import { regionalAirport } from '@spotter/domain/aircraft/regional-airports';
import type { Post } from '@spotter/domain/posts/post';
import { openDirections } from '@/platform/device/open-external';
import { toast } from '@/platform/device/toast';
import { api } from '@/platform/server/api';

export const hasPlace = ({ place, airport }: Post) => Boolean(place ?? airport);

/** To the spot or the shared point, or else to the airport. */
export function openRouteTo({ place, airport }: Post) {
  const known = place ?? regionalAirport(airport);
  if (known) openDirections(known);
  else if (airport)
    api('GET /airports/:code', { params: { code: airport } }).then(openDirections, toast.error);
}
