import { defineService, type Context } from '../../core/context.ts';
import { aeroDataBox } from '../../services/flights/aerodatabox.ts';
import { flightFile } from '../../services/flights/file.ts';
import { lufthansa } from '../../services/flights/lufthansa.ts';
import { simulatedPositions } from '../../services/flights/simulated/positions.ts';
import { simulatedTimetable } from '../../services/flights/simulated/timetable.ts';
import type { Airframe } from '../../services/flights/simulated/visits.ts';
import type { FlightSource } from '../../services/flights/source.ts';
import { aircraftFeed, isSimulated, positionSource } from '../positions/jobs.ts';

const listedAirframes = ({ db }: Context) =>
  db
    .selectFrom('liveries')
    .select(['registration', 'type as typeIcao', 'airline as airlineIcao'])
    .where((eb) =>
      eb.and([eb('state', '=', 'verified'), eb('endsOn', 'is', null), eb('type', 'is not', null)]),
    )
    .$castTo<Airframe>()
    .execute();

/** Every source that the settings turn on. */
export const flightSources = defineService((context): FlightSource[] => {
  const { settings } = context;
  const timetables = [
    ...(settings.AERODATABOX_KEY ? [aeroDataBox(settings.AERODATABOX_KEY, settings)] : []),
    ...(settings.LUFTHANSA_CLIENT_ID ? [lufthansa(settings)] : []),
    ...(settings.FLIGHTS_FILE ? [flightFile(settings.FLIGHTS_FILE, settings.FLIGHTS_FILE_TIME_ZONE)] : []),
  ];
  const positions = context.use(aircraftFeed) ? [positionSource(context)] : [];
  if (!isSimulated(settings)) return [...timetables, ...positions];
  const simulated = simulatedTimetable(() => listedAirframes(context));
  return [simulated, simulatedPositions(simulated), ...positions];
});
