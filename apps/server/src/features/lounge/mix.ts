import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { showChanged } from '@spotter/domain/lounge/broadcasts';
import { HOUR_MS } from '@spotter/domain/time/units';
import { sql } from 'kysely';
import { publish } from '../../core/broadcast.ts';
import type { Context } from '../../core/context.ts';
import type { Db } from '../../core/database/connect.ts';
import { storage } from '../../services/storage/index.ts';
import { removeUnused } from '../../services/storage/removal.ts';
import { originalKey } from '../attachments/index.ts';
import { ffmpeg, input, WITHOUT_METADATA } from '../attachments/jobs.ts';
import { showKey } from './show.ts';

const LONGEST_MS = 2 * HOUR_MS;
const LOOP_VIDEO =
  "-map 0:v:0 -vf scale=-2:'2*trunc(min(720,ih)/2)',format=yuv420p -c:v libx264 -preset veryfast -crf 25".split(
    ' ',
  );

const readItems = (db: Db) =>
  db
    .selectFrom('loungeItems')
    .innerJoin('attachments', 'attachments.id', 'attachmentId')
    .select([
      'loungeItems.id',
      'title',
      'kind',
      'folder',
      'status',
      sql<number>`coalesce(duration_ms, 0)`.as('durationMs'),
    ])
    .where('status', '!=', 'failed')
    .orderBy('loungeItems.createdAt')
    .orderBy('loungeItems.id')
    .execute();

type Item = Awaited<ReturnType<typeof readItems>>[number];
const idsOf = (items: Item[]) => items.map(({ id }) => id);

/** The loop is encoded once and then only copied, however long the music runs. */
async function render({ use }: Context, items: Item[], scratch: string) {
  async function pathOf(item: Item) {
    await mkdir(join(scratch, item.id));
    return use(storage).localPath(originalKey(item), join(scratch, item.id));
  }
  const loop = items.findLast(({ kind }) => kind === 'video');
  const music = items.filter(({ kind }) => kind === 'audio');
  let playedMs = 0;
  const tracks = music.map(({ title, durationMs }) => ({
    title,
    startMs: (playedMs += durationMs) - durationMs,
  }));
  const durationMs = Math.min(playedMs || (loop?.durationMs ?? 0), LONGEST_MS);

  const [loopFile, file] = [join(scratch, 'loop.mp4'), join(scratch, 'show.mp4')];
  if (loop) await ffmpeg(...input(await pathOf(loop)), ...LOOP_VIDEO, ...WITHOUT_METADATA, loopFile);
  const playlist = `${music.map((_, index) => `[${index}:a:0]`).join('')}concat=n=${music.length}:v=0:a=1[music]`;
  await ffmpeg(
    ...(await Promise.all(music.map(pathOf))).flatMap(input),
    ...(loop ? ['-stream_loop', '-1', '-i', loopFile, '-map', `${music.length}:v`, '-c:v', 'copy'] : []),
    ...(music.length > 0 ? ['-filter_complex', playlist, '-map', '[music]', '-c:a', 'aac', '-ac', '2'] : []),
    ...['-t', String(durationMs / 1000), ...WITHOUT_METADATA, '-movflags', '+faststart', file],
  );
  return { file, durationMs, tracks: JSON.stringify(tracks) };
}

async function makeShow(context: Context, items: Item[]) {
  const scratch = await mkdtemp(join(tmpdir(), 'spotter-lounge-'));
  try {
    const { file, ...show } = await render(context, items, scratch);
    const id = randomUUID();
    await context.use(storage).write(showKey(id), createReadStream(file));
    return { ...show, id, itemIds: idsOf(items) };
  } finally {
    await rm(scratch, { recursive: true, force: true });
  }
}

export async function mixShow(context: Context) {
  const { db } = context;
  const items = await readItems(db);
  if (items.some(({ status }) => status !== 'ready'))
    throw new Error('A file of the lounge is still being processed.');
  const current = await db.selectFrom('loungeShows').select('itemIds').executeTakeFirst();
  if (String(current?.itemIds ?? []) === String(idsOf(items))) return;

  const show = items.length > 0 ? await makeShow(context, items) : undefined;
  const unused = await db.transaction().execute(async (tx) => {
    await sql`lock table lounge_shows in exclusive mode`.execute(tx);
    // The items changed meanwhile, so a later run makes the show.
    if (String(idsOf(await readItems(tx))) !== String(idsOf(items))) return show ? [show] : [];
    const replaced = await tx.deleteFrom('loungeShows').where('id', 'is not', null).returning('id').execute();
    if (show) await tx.insertInto('loungeShows').values(show).execute();
    await publish(tx, 'lounge', showChanged, {});
    return replaced;
  });
  for (const { id } of unused) await removeUnused(context, showKey(id));
}
