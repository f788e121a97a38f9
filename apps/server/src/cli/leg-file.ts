import { LEG_FILE_LIMITS, readLegFile } from '@spotter/domain/legs/leg-file';
import { describeProblem } from '@spotter/domain/table/problem';
import { Option, type Command } from 'commander';
import { FILE_TIME_ZONES } from '../core/settings/flights.ts';
import { UserError } from '../core/user-error.ts';
import { dateOrderOption, printLines, withTableFile, type DateOptions } from './table-file.ts';

export interface LegFileOptions extends DateOptions {
  timeZone?: string;
}

export const ZONE_HINT = 'give --time-zone';
const NAMED_PROBLEMS = 20;

export const takeLegFile = (command: Command) =>
  command
    .argument(
      '<file>',
      'CSV or XLSX with the columns registration, flightNo, type, from, to, takeOff and landing',
    )
    .addOption(new Option('--time-zone <zone>', 'for times without an offset').choices(FILE_TIME_ZONES))
    .addOption(dateOrderOption());

/** Names the rows that it leaves out on standard error, and refuses a file that has no others. */
export async function readLegsAt(path: string, { timeZone, dateOrder }: LegFileOptions) {
  const { legs, problems } = await withTableFile(
    path,
    (bytes, year) => readLegFile(bytes, year, { timeZone, dateOrder, zoneHint: ZONE_HINT }),
    LEG_FILE_LIMITS,
  );
  const unnamed = problems.length - NAMED_PROBLEMS;
  printLines(process.stderr, [
    ...problems.slice(0, NAMED_PROBLEMS).map((problem) => describeProblem(problem, { row: '{{value}}' })),
    ...(unnamed > 0 ? [`And ${unnamed} more rows.`] : []),
  ]);
  if (legs.length === 0) throw new UserError(`${path} holds no leg that can be read.`);
  return { legs, skipped: problems.length };
}
