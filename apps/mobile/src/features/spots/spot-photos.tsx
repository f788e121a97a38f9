export function SpotPhotos({ spotId }: { spotId: string }) {
  return spotId ? null : null;
}
