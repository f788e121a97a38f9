import type { Forecast } from '@spotter/domain/forecast/forecast';
import { hindcast } from '@spotter/domain/forecast/hindcast';
import { instantReader } from '@spotter/domain/table/instants';
import { DAY_MS } from '@spotter/domain/time/units';
import type { Command } from 'commander';
import { UserError } from '../core/user-error.ts';
import { readLegsAt, takeLegFile, ZONE_HINT, type LegFileOptions } from './leg-file.ts';
import { printLines } from './table-file.ts';

interface Options extends LegFileOptions {
  airport: string;
  from: string;
  to: string;
  json?: boolean;
}

const MOST_DAYS = 400;

const utc = (time: number) => new Date(time).toISOString().replace('.000Z', 'Z');

const asJson = (now: number, { after: { registration }, airport, direction, time }: Forecast) =>
  JSON.stringify({ at: utc(now), registration, airport, direction, expectedAt: utc(time) });

const asText = (now: number, { after, airport, direction, time, chance, flight, farAirport }: Forecast) =>
  [
    utc(now),
    after.registration,
    airport,
    direction,
    utc(time),
    `${Math.round(chance * 100)}%`,
    flight ?? '-',
    farAirport ?? '-',
  ].join('\t');

function spanOf({ from, to, timeZone, dateOrder }: Options) {
  try {
    const read = instantReader([from, to], new Date().getFullYear(), {
      timeZone,
      dateOrder,
      zoneHint: ZONE_HINT,
    });
    const [start, end] = [Date.parse(read(from, '')), Date.parse(read(to, ''))];
    if (end < start || end - start > MOST_DAYS * DAY_MS)
      throw new Error(`The second must follow the first, by ${MOST_DAYS} days at most.`);
    return { start, end };
  } catch (error) {
    throw new UserError(`--from and --to: ${(error as Error).message}`);
  }
}

export default (command: Command) =>
  takeLegFile(command)
    .requiredOption('--airport <code>', 'as the file spells it')
    .requiredOption('--from <time>', 'the first forecast, such as 2027-02-06T06:00Z')
    .requiredOption('--to <time>', 'the last forecast')
    .option('--json', 'print each movement as one line of JSON')
    .action(async (file: string, options: Options) => {
      const { start, end } = spanOf(options);
      const airport = options.airport.trim().toUpperCase();
      const { legs } = await readLegsAt(file, options);
      if (!legs.some(({ from, to }) => from === airport || to === airport))
        throw new UserError(`No leg in ${file} begins or ends at ${airport}.`);
      const format = options.json ? asJson : asText;
      for (const { now, told } of hindcast(legs, airport, start, end))
        printLines(
          process.stdout,
          told.sort((a, b) => a.time - b.time).map((each) => format(now, each)),
        );
    });
