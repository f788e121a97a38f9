import { pictureUrl } from '@spotter/domain/attachments/files';
import type { ListedSighting } from '@spotter/domain/sightings/sighting';
import { berlinDayOf } from '@spotter/domain/time/berlin';
import type { ComponentProps } from 'react';
import { AircraftPhoto } from '@/features/pictures';
import { Photo } from '@/ui/pictures/photo';
import { MovementDrawing } from './movement-drawing';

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
  const { photo, typeIcao, airlineIcao, livery } = sighting;
  const drawing = (
    <MovementDrawing
      movement={sighting}
      typeIcao={typeIcao}
      airlineIcao={airlineIcao}
      livery={livery}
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
