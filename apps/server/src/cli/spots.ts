import { readSpotFile } from '@spotter/domain/spots/spot-file';
import type { Command } from 'commander';
import { readFile } from 'node:fs/promises';
import { importSpots } from '../features/spots/index.ts';
import { withCommunity } from './community.ts';

const OUTCOMES = { new: 'new', known: 'known already', no_airport: 'no airport within 25 km' };

export default (command: Command) =>
  command
    .command('import')
    .description('Add the spots of a CSV or XLSX file')
    .argument('<file>', 'with the columns Name, Latitude and Longitude, and optionally more')
    .option('--dry-run', 'only show what would happen')
    .action(async (file: string, { dryRun = false }) => {
      const { spots, problems } = await readSpotFile(await readFile(file));
      const outcomes = await withCommunity(({ db }) => importSpots(db, spots, { dryRun }));
      for (const { name, airport, outcome } of outcomes)
        console.log(`${airport ?? '---'} ${name}: ${OUTCOMES[outcome]}`);
      for (const { line, field, value } of problems)
        console.error(`Line ${line}: cannot read the ${field} "${value}".`);
      if (problems.length > 0 || outcomes.some(({ outcome }) => outcome === 'no_airport'))
        process.exitCode = 1;
    });
