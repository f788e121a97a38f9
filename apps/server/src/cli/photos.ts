import { readFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { registration } from '@spotter/domain/aircraft/registration';
import { berlinDayOf } from '@spotter/domain/time/berlin';
import { InvalidArgumentError, type Command } from 'commander';
import { z } from 'zod';
import { UserError } from '../core/user-error.ts';
import { readFolder, type PhotoRow } from '../features/reading/read-folder.ts';
import type { Models } from '../features/reading/recognition/models.ts';
import { printLines } from './table-file.ts';

interface Options {
  json?: boolean;
  candidates?: string;
  pictures: boolean;
  threads: number;
}

const candidatesFile = z.record(z.string(), z.array(registration));

async function readCandidates(path: string) {
  const text = new TextDecoder().decode(await readFile(path));
  try {
    return Object.entries(candidatesFile.parse(JSON.parse(text)));
  } catch (error) {
    const cause = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new UserError(
      `${path} must map paths to lists of registrations, as {"a.jpg": ["D-AIMA"]}.\n${cause}`,
    );
  }
}

function threadCount(text: string) {
  if (!/^[1-9]\d?$/.test(text)) throw new InvalidArgumentError('It must be a number from 1 to 99.');
  return Number(text);
}

function asText({ path, registration, suggestion, sure, airport, date }: PhotoRow) {
  const mark = registration ?? suggestion;
  const shown = mark ? mark + (sure ? '' : registration ? '?' : '??') : '';
  return `${(date ?? '').padEnd(10)}  ${shown.padEnd(11)} ${(airport ?? '').padEnd(4)}  ${path.replace(/\p{Cc}+/gu, ' ')}`;
}

async function preview(folder: string, { json, pictures, threads, ...options }: Options) {
  const candidates = new Map(options.candidates ? await readCandidates(options.candidates) : []);
  let loaded: Promise<Models> | undefined;
  const models = () =>
    (loaded ??= import('../features/reading/recognition/models.ts').then(({ loadModels }) =>
      loadModels(threads),
    ));

  let [photos, known] = [0, 0];
  const today = berlinDayOf(new Date());
  for await (const { row, fault } of readFolder(folder, {
    today,
    candidates,
    models: pictures ? models : undefined,
  })) {
    printLines(process.stdout, [json ? JSON.stringify(row) : asText(row)]);
    if (fault) console.error(`${row.path}: the picture was not read. ${String(fault).split('\n')[0]}`);
    photos++;
    if (row.registration) known++;
  }
  console.error(`Photos: ${photos}. With a registration: ${known}.`);
}

export default (command: Command) =>
  command
    .command('preview')
    .description('Show the registration, airport and date of each photo below a folder. Needs no server.')
    .argument('<folder>')
    .option('--json', 'print one JSON object for each photo')
    .option('--candidates <file>', 'JSON that maps a path to the registrations that can be in that picture')
    .option('--no-pictures', 'read only names and tags')
    .option('--threads <count>', 'for reading pictures', threadCount, Math.min(2, availableParallelism()))
    .action(preview);
