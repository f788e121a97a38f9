import { AircraftIllustration } from '@/ui/pictures/aircraft-illustration';
import { Photo } from '@/ui/pictures/photo';

interface AircraftThumbnailProps {
  type?: string | null;
  airline?: string | null;
  livery?: string | null;
  photoUrl?: string | null;
}

/** For a row: the photo, or else a drawing in the airline's colours. */
export function AircraftThumbnail({ type, airline, livery, photoUrl }: AircraftThumbnailProps) {
  const drawing = (
    <AircraftIllustration typeIcao={type} airlineIcao={airline} livery={livery} width={360} height={240} />
  );
  return <Photo uri={photoUrl} fallback={drawing} width={84} height={56} radius="thumbnail" />;
}
