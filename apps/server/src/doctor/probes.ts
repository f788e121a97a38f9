import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { text } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { sql } from 'kysely';
import type { Context } from '../core/context.ts';
import { storage } from '../services/storage/index.ts';
import { measureDisk } from '../services/storage/reserve.ts';
import { Warning } from './warning.ts';

const PATIENCE_MS = 15_000;

export async function databaseVersion({ db }: Context) {
  const { rows } = await sql<{ serverVersion: string }>`show server_version`.execute(db);
  return `version ${rows[0]?.serverVersion}`;
}

export async function jobBacklog({ db }: Context) {
  const { rows } = await sql<{ overdue: number; silentMinutes: number | null }>`
    select (select count(*) from private.job_requests where run_at < private.now() - interval '5 minutes') as overdue,
      (select round(extract(epoch from now() - max(queued_at)) / 60) from private.schedules) as silent_minutes
  `.execute(db);
  const [overdue, silentMinutes] = [rows[0]?.overdue, rows[0]?.silentMinutes ?? 0];
  if (overdue) throw new Error(`${overdue} jobs have waited over five minutes. Is a worker running?`);
  if (silentMinutes > 5)
    throw new Error(`No scheduled job has run for ${silentMinutes} minutes. Is a worker running?`);
  if (silentMinutes < -1)
    throw new Error(`The clock was put back by ${-silentMinutes} minutes, and no worker has run since.`);
  return 'nothing is overdue';
}

export async function mediaRoundTrip({ use }: Context) {
  const media = use(storage);
  const key = `doctor/${randomUUID()}.txt`;
  await media.write(key, Buffer.from(key));
  const readBack = await text(await media.read(key));
  await media.remove(key);
  if (readBack !== key) throw new Error('A file came back changed.');
  return 'wrote, read and removed a file';
}

export async function diskRoom({ settings }: Context) {
  const { state, freeBytes, reserveBytes } = await measureDisk(settings);
  const [free, reserve] = [freeBytes, reserveBytes].map((bytes) => (bytes / 2 ** 30).toFixed(1));
  const finding = `${free} GB free, of which ${reserve} GB are kept for the database`;
  if (state === 'ok') return finding;
  throw new (state === 'low' ? Warning : Error)(`Only ${finding}.`);
}

export async function ffmpegEncoders() {
  const { stdout } = await promisify(execFile)('ffmpeg', ['-hide_banner', '-encoders']);
  if (!stdout.includes('libx264')) throw new Error('This build has no libx264.');
  return 'has libx264';
}

/** For a service that has no call without cost or effect. */
export async function hostAnswers(url: string) {
  await fetch(url, { method: 'HEAD', signal: AbortSignal.timeout(PATIENCE_MS) });
  return 'its host answers; the keys were not tried';
}
