import { defineService } from '../../core/context.ts';
import { eControl } from './e-control.ts';
import { googlePlaces } from './google.ts';
import { overpass, overpassViewpoints } from './overpass.ts';
import { simulatedPlaces } from './simulated.ts';
import type { PlaceProvider } from './source.ts';
import { tankerkoenig } from './tankerkoenig.ts';

export const placeProviders = defineService(({ settings }): PlaceProvider[] => {
  if (settings.DEMO) return [simulatedPlaces];
  return [
    ...(settings.OFFLINE ? [] : [overpass(settings.OVERPASS_URL), eControl(settings.E_CONTROL_URL)]),
    ...(settings.TANKERKOENIG_KEY
      ? [tankerkoenig(settings.TANKERKOENIG_URL, settings.TANKERKOENIG_KEY)]
      : []),
  ];
});

export const viewpointSource = defineService(({ settings }) =>
  settings.DEMO || settings.OFFLINE ? null : overpassViewpoints(settings.OVERPASS_URL),
);

/** Apart from the providers, because its answers may not be stored. */
export const googleSearch = defineService(({ settings }) =>
  settings.GOOGLE_PLACES_KEY ? googlePlaces(settings.GOOGLE_PLACES_URL, settings.GOOGLE_PLACES_KEY) : null,
);
