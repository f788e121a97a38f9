import { readFileSync, statSync } from 'node:fs';
import { DATE_ORDERS, DateOrderError, type DateOrder } from '@spotter/domain/table/dates';
import { TABLE_LIMITS, tooLarge } from '@spotter/domain/table/table-error';
import { Option } from 'commander';
import { UserError } from '../core/user-error.ts';

export interface DateOptions {
  dateOrder?: DateOrder;
}

export const dateOrderOption = () =>
  new Option('--date-order <order>', 'how to read dates such as 03/08/2011').choices(DATE_ORDERS);

/** Reads a table file with `read`, and names the option where the dates need it. */
export async function withTableFile<Result>(
  path: string,
  read: (bytes: Uint8Array, thisYear: number) => Promise<Result>,
  { bytes } = TABLE_LIMITS,
) {
  const file = statSync(path, { throwIfNoEntry: false });
  if (!file || file.isDirectory()) throw new UserError(`There is no file at ${path}.`);
  if (file.size > bytes) throw tooLarge(bytes / 2 ** 20, 'MB');
  try {
    return await read(readFileSync(path), new Date().getFullYear());
  } catch (error) {
    if (!(error instanceof DateOrderError)) throw error;
    const choices = error.readings.map(({ order, day }) => `--date-order ${order} for ${day}`);
    throw new UserError(`${error.message} Add ${choices.join(' or ')}.`);
  }
}

/** One write, since a line at a time is slow for a long file. */
export const printLines = (stream: NodeJS.WriteStream, lines: string[]) =>
  stream.write(lines.map((line) => `${line}\n`).join(''));
