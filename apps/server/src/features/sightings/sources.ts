import { defineService, type Context } from '../../core/context.ts';
import { adsbLol } from '../../services/flights/adsb-lol.ts';
import { aeroDataBox } from '../../services/flights/aerodatabox.ts';
import { flightFile } from '../../services/flights/file.ts';
import { lufthansa } from '../../services/flights/lufthansa.ts';
import { receiver } from '../../services/flights/receiver.ts';
import { simulatedPositions } from '../../services/flights/simulated/positions.ts';
import { simulatedTimetable } from '../../services/flights/simulated/timetable.ts';
import type { Airframe } from '../../services/flights/simulated/visits.ts';
import type { FlightSource } from '../../services/flights/source.ts';
import { adsbSource } from './adsb-source.ts';

const listedAirframes = ({ db }: Context) =>
  db
    .selectFrom('liveries')
    .select(['registration', 'type as typeIcao', 'airline as airlineIcao'])
    .where((eb) =>
      eb.and([eb('state', '=', 'verified'), eb('endsOn', 'is', null), eb('type', 'is not', null)]),
    )
    .$castTo<Airframe>()
    .execute();

function aircraftFeed({ settings }: Context) {
  if (!settings.ADSB) return null;
  if (settings.ADSB_RECEIVER_URL) return receiver(settings.ADSB_RECEIVER_URL);
  const staysLocal = settings.OFFLINE || settings.DEMO;
  return staysLocal && !settings.ADSB_LOL_URL ? null : adsbLol(settings);
}

/** Every source that the settings turn on. The demo simulates its flights unless it is given a source. */
export const flightSources = defineService((context): FlightSource[] => {
  const { settings } = context;
  const timetables = [
    ...(settings.AERODATABOX_KEY ? [aeroDataBox(settings.AERODATABOX_KEY, settings)] : []),
    ...(settings.LUFTHANSA_CLIENT_ID ? [lufthansa(settings)] : []),
    ...(settings.FLIGHTS_FILE ? [flightFile(settings.FLIGHTS_FILE, settings.FLIGHTS_FILE_TIME_ZONE)] : []),
  ];
  const feed = aircraftFeed(context);
  if (feed) return [...timetables, adsbSource(context, feed)];
  if (!settings.DEMO || timetables.length > 0) return timetables;
  const simulated = simulatedTimetable(() => listedAirframes(context));
  return [simulated, simulatedPositions(simulated)];
});
