import type { Sighting } from '@spotter/domain/sightings/sighting';
import { useApiQuery } from '@/platform/data/queries';
import { Card } from '@/ui/layout/card';
import { useTexts } from './texts';
import { TravellerRow } from './traveller-row';

/** The members who travel on a movement, for its flight page. */
export function OnBoard({ sighting }: { sighting: Sighting }) {
  const t = useTexts();
  const enabled = sighting.reasons.includes('trip');
  const { data } = useApiQuery('GET /trips', { query: { sighting: sighting.id } }, { enabled });
  if (!enabled || !data?.items.length) return null;
  return (
    <Card list>
      {data.items.map((trip) => (
        <TravellerRow key={trip.id} trip={trip} subtitle={t('onBoard')} href={`/trip/${trip.id}`} />
      ))}
    </Card>
  );
}
