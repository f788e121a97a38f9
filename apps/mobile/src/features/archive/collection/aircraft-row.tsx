import { aircraftLine, AircraftThumbnail } from '@/features/aircraft';
import { Row } from '@/ui/lists/row';

interface AircraftRowProps {
  aircraft: {
    registration: string;
    type: string | null;
    airline: string | null;
    livery?: string | null;
    photoUrl?: string | null;
  };
  detail?: string;
}

export function AircraftRow({ aircraft, detail }: AircraftRowProps) {
  return (
    <Row
      tall
      mono
      href={`/aircraft/${encodeURIComponent(aircraft.registration)}`}
      leading={<AircraftThumbnail {...aircraft} />}
      title={aircraft.registration}
      subtitle={[aircraftLine(aircraft), detail ?? aircraft.livery].filter(Boolean).join('\n')}
    />
  );
}
