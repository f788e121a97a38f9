import { AircraftPhoto, type PictureSubject } from '@/features/pictures';
import { AircraftIllustration } from '@/ui/pictures/aircraft-illustration';

interface AircraftThumbnailProps extends PictureSubject {
  type?: string | null;
  airline?: string | null;
  /** A collection gives its own photo, or null, and then shows nobody else's. */
  photoUrl?: string | null;
}

/** For a row: the photo, or else a drawing in the airline's colours. */
export function AircraftThumbnail({
  type,
  airline,
  photoUrl,
  registration,
  livery,
  day,
}: AircraftThumbnailProps) {
  const drawing = (
    <AircraftIllustration typeIcao={type} airlineIcao={airline} livery={livery} width={360} height={240} />
  );
  const of = photoUrl === undefined ? { registration, livery, day } : {};
  return (
    <AircraftPhoto of={of} uri={photoUrl} fallback={drawing} width={84} height={56} radius="thumbnail" />
  );
}
