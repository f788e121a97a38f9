import { FlightScreen } from '@/features/sightings/flight-screen';

export default function FlightRoute() {
  return <FlightScreen />;
}
