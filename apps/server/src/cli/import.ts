import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import type { Command } from 'commander';
import { UserError } from '../core/user-error.ts';
import {
  importPublicTable,
  PUBLIC_TABLE_LIMITS,
  PUBLIC_TABLES,
  publicTableOf,
} from '../features/aircraft/public-import.ts';
import { withCommunity } from './community.ts';
import { withTableFile } from './table-file.ts';

function filesAt(path: string) {
  if (!statSync(path, { throwIfNoEntry: false })?.isDirectory()) return [path];
  const names = readdirSync(path, { recursive: true, encoding: 'utf8' });
  return names
    .filter((name) => /\.csv$/i.test(name))
    .sort()
    .map((name) => join(path, name));
}

async function importAll(paths: string[]) {
  const files = new Map(PUBLIC_TABLES.map((table) => [table, [] as string[]]));
  for (const file of paths.flatMap(filesAt)) {
    const table = await withTableFile(file, publicTableOf, PUBLIC_TABLE_LIMITS);
    if (table) files.get(table)?.push(file);
    else console.error(`Skipped ${file}: its columns fit none of the tables.`);
  }
  const found = [...files].filter(([, list]) => list.length);
  if (!found.length)
    throw new UserError(`Found no CSV file of ${PUBLIC_TABLES.map(({ name }) => name).join(', ')}.`);

  await withCommunity(async ({ db }) => {
    for (const [table, list] of found) {
      const total = { read: 0, used: 0 };
      for (const file of list) {
        const { read, used } = await withTableFile(
          file,
          (bytes) => importPublicTable(db, table, bytes),
          PUBLIC_TABLE_LIMITS,
        );
        total.read += read;
        total.used += used;
      }
      console.log(`${table.name}: ${total.used} of ${total.read} rows used`);
    }
  });
}

export default (command: Command) =>
  command
    .argument('<paths...>', 'CSV files or folders from OurAirports or vradarserver/standing-data')
    .action(importAll);
