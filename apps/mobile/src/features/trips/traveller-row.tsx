import type { Trip } from '@spotter/domain/trips/trip';
import Luggage from 'lucide-react-native/icons/luggage';
import { Row } from '@/ui/lists/row';
import { Avatar } from '@/ui/pictures/avatar';
import { useTravellerName } from './trip-row';

export function TravellerRow({ trip, subtitle, href }: { trip: Trip; subtitle: string; href?: string }) {
  const travellerName = useTravellerName();
  const { traveller } = trip;
  return (
    <Row
      title={travellerName(trip)}
      subtitle={subtitle}
      icon={traveller ? undefined : Luggage}
      leading={traveller && <Avatar member={traveller} />}
      href={href}
    />
  );
}
