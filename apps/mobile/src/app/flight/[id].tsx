import { TrackerLinks } from '@/features/fence/tracker-links';
import { SeenItButton } from '@/features/logbook/seen-it';
import { FlightScreen } from '@/features/sightings/flight-screen';
import { RouteToBestSpot, WhereToStand } from '@/features/spots/forecast/where-to-stand';
import { FlightTips } from '@/features/tips/flight-tips';
import { OnBoard } from '@/features/trips/on-board';

export default function FlightRoute() {
  return (
    <FlightScreen
      cards={(sighting) => (
        <>
          <FlightTips sighting={sighting} />
          <WhereToStand sighting={sighting} />
          <SeenItButton sighting={sighting} />
          <TrackerLinks names={sighting} />
          <OnBoard sighting={sighting} />
        </>
      )}
      routeButton={(sighting) => <RouteToBestSpot sighting={sighting} />}
    />
  );
}
