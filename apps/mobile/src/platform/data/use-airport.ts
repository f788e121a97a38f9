import { regionalAirport } from '@spotter/domain/aircraft/regional-airports';
import { useApiQuery } from './queries';

/** The region's airports ship with the app. Any other is asked for, and is undefined until it has come. */
export function useAirport(given: string | null | undefined) {
  const code = given ?? '';
  const regional = regionalAirport(code);
  const far = useApiQuery(
    'GET /airports/:code',
    { params: { code } },
    { enabled: !!code && !regional, staleTime: Infinity },
  );
  return regional ?? far.data;
}
