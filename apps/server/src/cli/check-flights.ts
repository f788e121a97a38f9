import { toBoardRows } from '@spotter/domain/sightings/board-row';
import { Option, type Command } from 'commander';
import { FILE_TIME_ZONES } from '../core/settings/flights.ts';
import { UserError } from '../core/user-error.ts';
import { describeFailure } from '../services/flights/failure.ts';
import { readFlightsAt } from '../services/flights/file.ts';

const COLUMNS = [
  'scheduledAt',
  'estimatedAt',
  'airport',
  'direction',
  'status',
  'flightNo',
  'registration',
  'typeIcao',
  'airlineIcao',
] as const;

export default (command: Command) =>
  command
    .argument('<file>', 'JSON, JSON Lines, CSV or XLSX')
    .addOption(
      new Option('--time-zone <zone>', 'for times without an offset')
        .choices(FILE_TIME_ZONES)
        .env('FLIGHTS_FILE_TIME_ZONE'),
    )
    .action(async (file: string, { timeZone }: { timeZone?: string }) => {
      const { flights, problems } = await readFlightsAt(file, new Date(), timeZone).catch(
        (error: unknown) => {
          throw new UserError(describeFailure(error));
        },
      );
      for (const row of toBoardRows(flights, 'file')) {
        console.log(COLUMNS.map((column) => row[column] ?? '-').join('\t'));
      }
      if (problems.length > 0) throw new UserError(problems.join('\n'));
    });
