import type { EntryInput } from '@spotter/domain/logbook/entry';
import { LOGBOOK_PROBLEMS } from '@spotter/domain/logbook/problems';
import { openLogbook, readLogbook } from '@spotter/domain/logbook/read-logbook';
import { describeProblem } from '@spotter/domain/table/problem';
import { latestDay } from '@spotter/domain/time/future-day';
import type { Command } from 'commander';
import { dateOrderOption, printLines, withTableFile, type DateOptions } from './table-file.ts';

const asJson = ({ registration, day, airport, note }: EntryInput) =>
  JSON.stringify({ registration, date: day, airport, note: note || null });

const asText = ({ registration, day, airport, note }: EntryInput) =>
  `${day}  ${registration.padEnd(9)} ${airport ?? '   '}  ${note.replace(/\p{Cc}+/gu, ' ')}`.trimEnd();

export default (command: Command) =>
  command
    .command('preview')
    .description('Show what the app would import from a CSV, TSV or XLSX file. Needs no server.')
    .argument('<file>')
    .option('--json', 'print one JSON object for each entry')
    .addOption(dateOrderOption())
    .action(async (path: string, { json, dateOrder }: DateOptions & { json?: boolean }) => {
      const { entries, problems } = await withTableFile(path, async (bytes, year) =>
        readLogbook(await openLogbook(bytes, year), year, dateOrder, latestDay(Date.now())),
      );
      printLines(process.stdout, entries.map(json ? asJson : asText));
      const skipped = problems.filter((problem) => problem.skipped).length;
      printLines(process.stderr, [
        ...problems.map((problem) => describeProblem(problem, LOGBOOK_PROBLEMS)),
        `Entries read: ${entries.length}. Skipped: ${skipped}.`,
      ]);
    });
