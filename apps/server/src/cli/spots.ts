import { readSpotFile } from '@spotter/domain/spots/spot-file';
import { describeProblem } from '@spotter/domain/table/problem';
import type { Command } from 'commander';
import { importSpots } from '../features/spots/index.ts';
import { withCommunity } from './community.ts';
import { withTableFile } from './table-file.ts';

const OUTCOMES = { new: 'new', known: 'known already', no_airport: 'no airport within 25 km' };

const PROBLEMS = {
  name: 'the name is missing or too long',
  position: '"{{value}}" is no position, such as 50.0385, 8.5925',
  description: 'the description is too long',
  runways: '"{{value}}" is no list of runways, such as 25L 18',
  focal: '"{{value}}" is no range of focal lengths, such as 70-200',
  ladder: '"{{value}}" under Ladder is neither yes nor no',
  accessNotes: 'the access notes are too long',
  row: 'it has more cells than the header',
};

export default (command: Command) =>
  command
    .command('import')
    .description('Add the spots of a CSV or XLSX file')
    .argument('<file>', 'with the columns Name, Latitude and Longitude, and optionally more')
    .option('--preview', 'show the changes and save nothing')
    .action(async (file: string, { preview: dryRun = false }) => {
      const { spots, problems } = await withTableFile(file, readSpotFile);
      const outcomes = await withCommunity(({ db }) => importSpots(db, spots, { dryRun }));
      for (const { name, airport, outcome } of outcomes)
        console.log(`${airport ?? '---'} ${name}: ${OUTCOMES[outcome]}`);
      for (const problem of problems) console.error(describeProblem(problem, PROBLEMS));
      if (problems.length > 0 || outcomes.some(({ outcome }) => outcome === 'no_airport'))
        process.exitCode = 1;
    });
