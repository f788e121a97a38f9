import { isOver } from '@spotter/domain/sightings/movement';
import Images from 'lucide-react-native/icons/images';
import { useApiQuery } from '@/platform/data/queries';
import { Card } from '@/ui/layout/card';
import { Section } from '@/ui/layout/section';
import { Row } from '@/ui/lists/row';
import { SightingRow } from './sighting-row';
import { useTexts } from './texts';

/** Where else the aircraft can be caught, and what the community has of it. */
export function FlightAircraft({ registration, exceptId }: { registration: string; exceptId: string }) {
  const t = useTexts();
  const { data } = useApiQuery('GET /sightings', { query: { registration, limit: 5 } });
  const others = data?.items.filter(({ id, status }) => id !== exceptId && !isOver(status)) ?? [];
  return (
    <>
      <Card list>
        <Row
          icon={Images}
          title={t('aboutAircraft')}
          subtitle={registration}
          href={`/aircraft/${encodeURIComponent(registration)}`}
        />
      </Card>
      {others.length > 0 && (
        <Section title={t('nextMovements')}>
          <Card list>
            {others.map((sighting) => (
              <SightingRow key={sighting.id} sighting={sighting} />
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}
