import { FriendsLayer } from '@/features/friends/locations/friends-layer';
import { MapScreen } from '@/features/map/map-screen';
import { PlacesLayer } from '@/features/places/places-layer';
import { SpotsLayer } from '@/features/spots/spots-layer';

export default function MapTab() {
  return <MapScreen spots={<SpotsLayer />} places={<PlacesLayer />} friends={<FriendsLayer />} />;
}
