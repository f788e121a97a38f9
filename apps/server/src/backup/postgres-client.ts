import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { UserError } from '../core/user-error.ts';
import { postgresProgram } from '../embedded/database/postgres.ts';

/** Runs one of PostgreSQL's client programs. The password stays out of the command line, which all users can see. */
export async function runPostgresClient(name: string, args: string[], databaseUrl?: string) {
  const url = databaseUrl ? new URL(databaseUrl) : undefined;
  const env = { ...process.env, ...(url?.password && { PGPASSWORD: decodeURIComponent(url.password) }) };
  if (url) url.password = '';
  // Only node-postgres knows this one.
  if (url) url.search = url.search.replace('&uselibpqcompat=true', '');
  try {
    await promisify(execFile)(postgresProgram(name), [...(url ? [`--dbname=${url}`] : []), ...args], { env });
  } catch (error) {
    throw new UserError((error as { stderr?: string }).stderr?.trim() || `${name} failed: ${String(error)}`);
  }
}
