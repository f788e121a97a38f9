import { FlightScreen } from '@/features/sightings/flight-screen';
import { OnBoard } from '@/features/trips/on-board';

export default function FlightRoute() {
  return <FlightScreen cards={(sighting) => <OnBoard sighting={sighting} />} />;
}
