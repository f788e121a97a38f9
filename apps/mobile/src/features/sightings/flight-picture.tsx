import { pictureUrl } from '@spotter/domain/attachments/files';
import { skyAt } from '@spotter/domain/illustration/sky';
import type { ListedSighting } from '@spotter/domain/sightings/sighting';
import { AIRPORT_ZONE } from '@spotter/domain/time/zone';
import type { ComponentProps } from 'react';
import { formats } from '@/platform/language/format';
import { AircraftIllustration } from '@/ui/pictures/aircraft-illustration';
import { Photo } from '@/ui/pictures/photo';

interface FlightPictureProps extends ComponentProps<typeof Photo> {
  sighting: ListedSighting;
  large?: boolean;
}

/** The community's photo of the aircraft, or else a drawing in its airline's colours and the hour's light. */
export function FlightPicture({ sighting, large, ...frame }: FlightPictureProps) {
  const { photo, typeIcao, airlineIcao, livery, direction, expectedAt, airport } = sighting;
  const drawing = (
    <AircraftIllustration
      typeIcao={typeIcao}
      airlineIcao={airlineIcao}
      livery={livery}
      sky={skyAt(parseInt(formats.de.time(expectedAt, AIRPORT_ZONE), 10))}
      phase={direction === 'arr' ? 'landing' : 'takeoff'}
      seed={airport}
      width={large ? 1200 : 360}
      height={large ? 800 : 240}
    />
  );
  return (
    <Photo
      uri={photo && pictureUrl(photo, large ? 'feed' : 'thumb')}
      thumbhash={photo?.thumbhash}
      fallback={drawing}
      {...frame}
    />
  );
}
