import { defineService } from '../../core/context.ts';
import type { Settings } from '../../core/settings/index.ts';
import type { AircraftFeed } from '../../services/flights/aircraft-feed.ts';
import { receiver } from '../../services/flights/receiver.ts';
import { simulatedReceiver } from '../../services/flights/simulated/receiver.ts';
import { plannedAdsbLol } from './planned-feed.ts';

/** The demo simulates its flights unless it is given a source. */
export const isSimulated = (settings: Settings) =>
  settings.DEMO &&
  !(settings.AERODATABOX_KEY ?? settings.LUFTHANSA_CLIENT_ID ?? settings.FLIGHTS_FILE) &&
  !(settings.ADSB && (settings.ADSB_RECEIVER_URL ?? settings.ADSB_LOL_URL));

/** The operator's source of positions, if the settings give one. */
export const aircraftFeed = defineService((context): AircraftFeed | null => {
  const { ADSB, ADSB_RECEIVER_URL, ADSB_LOL_URL, OFFLINE, DEMO } = context.settings;
  if (!ADSB) return null;
  if (ADSB_RECEIVER_URL) return receiver(ADSB_RECEIVER_URL);
  if (ADSB_LOL_URL || !(OFFLINE || DEMO)) return plannedAdsbLol(context);
  return isSimulated(context.settings) ? simulatedReceiver : null;
});
