import type { LocationDevice, LocationPermission } from './types';

const PERMISSIONS = { granted: 'granted', denied: 'denied', prompt: 'undetermined' } as const;

// Safari and Firefox go on saying "prompt" after a permission for this visit only.
let answered: LocationPermission | undefined;

export const device: LocationDevice = {
  async permission() {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return state === 'prompt' && answered ? answered : PERMISSIONS[state];
  },
  ask: () =>
    new Promise((resolve) =>
      navigator.geolocation.getCurrentPosition(
        () => resolve((answered = 'granted')),
        ({ code, PERMISSION_DENIED }) =>
          resolve((answered = code === PERMISSION_DENIED ? 'denied' : 'granted')),
        { timeout: 1, maximumAge: Infinity },
      ),
    ),
  watch(report) {
    const id = navigator.geolocation.watchPosition(
      ({ coords }) => report({ lat: coords.latitude, lng: coords.longitude, accuracy: coords.accuracy }),
      () => report(null),
      { enableHighAccuracy: true },
    );
    return () => navigator.geolocation.clearWatch(id);
  },
};
