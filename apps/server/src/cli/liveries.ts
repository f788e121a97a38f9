import { pipeline } from 'node:stream/promises';
import { LIVERY_PROBLEMS, readLiveryFile } from '@spotter/domain/aircraft/livery-file';
import { describeProblem } from '@spotter/domain/table/problem';
import { berlinDayOf } from '@spotter/domain/time/berlin';
import type { Command } from 'commander';
import { exportLiveries, importLiveries } from '../features/aircraft/index.ts';
import { withCommunity } from './community.ts';
import { dateOrderOption, printLines, withTableFile, type DateOptions } from './table-file.ts';

async function importFile(path: string, { preview = false, dateOrder }: DateOptions & { preview?: boolean }) {
  const { rows, problems } = await withTableFile(path, (bytes, year) =>
    readLiveryFile(bytes, year, dateOrder),
  );
  const outcomes = await withCommunity(({ db, clock }) =>
    db
      .transaction()
      .execute((transaction) =>
        importLiveries(transaction, rows, { preview, today: berlinDayOf(clock.now()) }),
      ),
  );
  const changes = rows.flatMap(({ registration, name }, index) =>
    outcomes[index] === 'unchanged'
      ? []
      : `${outcomes[index]?.padEnd(9)} ${registration.padEnd(9)} ${JSON.stringify(name)}`,
  );
  printLines(process.stdout, changes);
  printLines(process.stderr, [
    ...problems.map((problem) => describeProblem(problem, LIVERY_PROBLEMS)),
    `Rows read: ${rows.length}. ${preview ? 'Would change' : 'Changed'}: ${changes.length}.`,
  ]);
}

export default (command: Command) => {
  command
    .command('import')
    .description('Merge a CSV, TSV or XLSX file into the verified list. Nothing is deleted.')
    .argument('<file>')
    .option('--preview', 'show the changes and save nothing')
    .addOption(dateOrderOption())
    .action(importFile);
  command
    .command('export')
    .description('Print the verified list as CSV')
    .action(() =>
      withCommunity(
        ({ db }) =>
          pipeline(
            exportLiveries().parts((read) => read(db)),
            process.stdout,
          ),
        { mayCreate: false },
      ),
    );
};
