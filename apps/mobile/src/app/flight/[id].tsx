import { SeenItButton } from '@/features/logbook/seen-it';
import { FlightScreen } from '@/features/sightings/flight-screen';
import { OnBoard } from '@/features/trips/on-board';

export default function FlightRoute() {
  return (
    <FlightScreen
      cards={(sighting) => (
        <>
          <SeenItButton sighting={sighting} />
          <OnBoard sighting={sighting} />
        </>
      )}
    />
  );
}
