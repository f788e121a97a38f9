import { ForecastScore } from '@/features/forecast/forecast-score';
import { SourcesScreen } from '@/features/sightings/sources-screen';

export default function FlightData() {
  return (
    <SourcesScreen>
      <ForecastScore />
    </SourcesScreen>
  );
}
