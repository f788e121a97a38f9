import { dotted } from '@spotter/domain/text/dotted';
import { aircraftLine, AircraftThumbnail } from '@/features/aircraft';
import { Row } from '@/ui/lists/row';

interface AircraftRowProps {
  aircraft: {
    registration: string;
    type: string | null;
    airline: string | null;
    msn?: string | null;
    model?: string;
    operator?: string;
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
      subtitle={[
        aircraftLine(aircraft),
        dotted(aircraft.msn && `c/n ${aircraft.msn}`, detail ?? aircraft.livery),
      ]
        .filter(Boolean)
        .join('\n')}
    />
  );
}
