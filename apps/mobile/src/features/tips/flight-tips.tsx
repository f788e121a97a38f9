import type { Sighting } from '@spotter/domain/sightings/sighting';
import { useRefreshAfterScan } from '@/features/sightings';
import { useApiPages } from '@/platform/data/queries';
import { TipCard } from './tip-card';

export function FlightTips({ sighting }: { sighting: Sighting }) {
  useRefreshAfterScan('GET /tips');
  const { data = [] } = useApiPages('GET /tips', { query: { sighting: sighting.id } });
  return data.map((tip) => <TipCard key={tip.id} tip={tip} withoutFlight />);
}
