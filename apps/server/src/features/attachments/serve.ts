import { text } from 'node:stream/consumers';
import { ApiError } from '@spotter/domain/api/errors';
import { AUDIO_FILE, STREAM_FILE } from '@spotter/domain/attachments/files';
import { COMMUNITY_PURPOSES } from '@spotter/domain/attachments/limits';
import type { Context } from '../../core/context.ts';
import { storage } from '../../services/storage/index.ts';
import { fileLinks } from './links.ts';
import { masterPlaylist, playlistFile, segmentPlaylist, streamFilesOf } from './playlist.ts';
import { rungsOf, type AttachmentRow } from './rows.ts';

type Served = Pick<AttachmentRow, 'kind' | 'folder' | 'complete' | 'rungs'>;

const missing = () => new ApiError('not_found', 'There is no such file.');

const playlist = (body: string) =>
  new Response(body, {
    headers: { 'content-type': 'application/vnd.apple.mpegurl', 'cache-control': 'no-cache' },
  });

/** The stored file for each name that a link can ask for. */
function renditionsOf(row: Served): Record<string, string> {
  if (row.kind === 'audio') return { [AUDIO_FILE]: AUDIO_FILE };
  const feed = row.kind === 'gif' ? 'animation.webp' : 'feed.jpg';
  const large = row.kind === 'image' && row.complete;
  const streams = rungsOf(row).flatMap(streamFilesOf);
  return {
    thumb: 'thumb.jpg',
    feed,
    screen: large ? 'screen.jpg' : feed,
    full: large ? 'full.jpg' : feed,
    ...Object.fromEntries(streams.map((file) => [file, file])),
  };
}

/** Each request looks at the row, so that a file stops being served the moment it is deleted or hidden. */
export async function serveFile(context: Context, request: Request, token: string, name: string) {
  const link = context.use(fileLinks).verify(token);
  if (!link) throw new ApiError('forbidden', 'The link is not valid or has expired.');
  const row = await context.db
    .selectFrom('attachments')
    .innerJoin('profiles', 'profiles.id', 'attachments.ownerId')
    .select(['kind', 'folder', 'complete', 'rungs'])
    .where('attachments.id', '=', link.id)
    .where('status', '=', 'ready')
    .where((eb) => eb('profiles.deletionRequestedAt', 'is', null).or('purpose', 'in', COMMUNITY_PURPOSES))
    .$if(!link.withheld, (query) => query.where('withheld', '=', false))
    .$castTo<Served>()
    .executeTakeFirst();
  if (!row) throw missing();
  if (row.kind === 'video' && name === STREAM_FILE) return playlist(masterPlaylist(rungsOf(row)));
  const rung = rungsOf(row).find((rung) => playlistFile(rung.name) === name);
  if (rung?.segments) return playlist(segmentPlaylist(rung));
  // A redirect to the bucket would make the playlist's relative segment names point there, unsigned.
  if (rung) return playlist(await text(await context.use(storage).read(row.folder + name)));

  const file = new Map(Object.entries(renditionsOf(row))).get(name);
  if (!file) throw missing();
  const response = await context.use(storage).serve(row.folder + file, request);
  const isStandIn = !row.complete && (name === 'screen' || name === 'full');
  if (isStandIn) response.headers.set('cache-control', 'no-store');
  return response;
}
