import { router } from 'expo-router';
import { InsetMap, type MapPoint, type MapProps } from '@/ui/map';
import { aircraftMarkers } from './aircraft-markers';
import { fenceLink } from './fence-button';
import { useSky } from './queries';

type SkyMapProps<Pin extends MapPoint> = MapProps<Pin> & {
  height: number;
  spot: { id: string; airport: string };
};

/** A spot's map with the aircraft that move around it. Each leads to the fence. */
export function SkyMap<Pin extends MapPoint>({ spot, ...map }: SkyMapProps<Pin>) {
  const { nearby, now } = useSky(spot.airport);
  return <InsetMap {...map} markers={aircraftMarkers(nearby, now, () => router.navigate(fenceLink(spot)))} />;
}
