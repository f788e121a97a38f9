import { pictureUrl } from '@spotter/domain/attachments/files';
import { skyAt } from '@spotter/domain/illustration/sky';
import type { ListedSighting } from '@spotter/domain/sightings/sighting';
import { berlinDayOf } from '@spotter/domain/time/berlin';
import { AIRPORT_ZONE } from '@spotter/domain/time/zone';
import type { ComponentProps } from 'react';
import { AircraftPhoto } from '@/features/pictures';
import { formats } from '@/platform/language/format';
import { AircraftIllustration } from '@/ui/pictures/aircraft-illustration';
import { Photo } from '@/ui/pictures/photo';

interface FlightPictureProps extends ComponentProps<typeof Photo> {
  sighting: ListedSighting;
  /** Then the caller finds and credits a photo from outside, and passes its `uri`. */
  large?: boolean;
}

/** Empty where the flight has brought its photo along. */
export const pictureSubjectOf = ({ photo, registration, livery, expectedAt }: ListedSighting) =>
  photo ? {} : { registration, livery, day: berlinDayOf(expectedAt) };

/** A photo of the aircraft, or else a drawing in its airline's colours and the hour's light. */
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
  const props = {
    ...frame,
    uri: photo ? pictureUrl(photo, large ? 'feed' : 'thumb') : frame.uri,
    thumbhash: photo?.thumbhash,
    fallback: drawing,
  };
  return large ? <Photo {...props} /> : <AircraftPhoto of={pictureSubjectOf(sighting)} {...props} />;
}
