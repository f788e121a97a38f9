import { resolveType } from '@spotter/domain/aircraft/aircraft-types';
import { airportByCode } from '@spotter/domain/aircraft/airports';
import { parseRegistration } from '@spotter/domain/aircraft/registration';
import type { Leg } from '@spotter/domain/legs/leg';
import { remembering } from '@spotter/domain/text/remembering';
import type { Command } from 'commander';
import { storeLegs } from '../features/legs/index.ts';
import { withCommunity } from './community.ts';
import { readLegsAt, takeLegFile, type LegFileOptions } from './leg-file.ts';
import { printLines } from './table-file.ts';

const typeOf = remembering(resolveType);
const airportOf = (code: string | null) => code && (airportByCode(code)?.code ?? code);

/** So that imported legs and observed ones are one history. */
const inOurSpelling = (leg: Leg): Leg => ({
  ...leg,
  registration: parseRegistration(leg.registration) ?? leg.registration,
  typeIcao: leg.typeIcao && typeOf(leg.typeIcao),
  from: airportOf(leg.from),
  to: airportOf(leg.to),
});

const asText = ({ registration, flightNo, callsign, typeIcao, from, to, takeOff, landing }: Leg) =>
  [registration, flightNo, callsign, typeIcao, from, to, takeOff, landing]
    .map((cell) => cell ?? '-')
    .join('\t');

export default (command: Command) =>
  takeLegFile(command.command('import'))
    .description('Add past flights, so that forecasts and aircraft histories need not start from nothing')
    .option('--preview', 'show how the file is read and save nothing')
    .action(async (file: string, options: LegFileOptions & { preview?: boolean }) => {
      const read = await readLegsAt(file, options);
      const legs = read.legs.map(inOurSpelling);
      if (read.skipped > 0) process.exitCode = 1;
      if (options.preview) return void printLines(process.stdout, legs.map(asText));

      await withCommunity(async ({ db, clock }) => {
        const now = clock.now().toISOString();
        const flown = legs
          .filter(({ takeOff, landing }) => String(takeOff ?? landing) <= now)
          .map((leg) => (leg.landing && leg.landing > now ? { ...leg, landing: null } : leg));
        const kept = await db.transaction().execute((tx) => storeLegs(tx, flown));
        console.log(
          `Legs kept: ${kept}. Of private aircraft: ${flown.length - kept}. Not flown yet: ${legs.length - flown.length}. Unreadable: ${read.skipped}.`,
        );
      });
    });
