import { createReadStream, openAsBlob } from 'node:fs';
import { join } from 'node:path';
import type { ByteSource } from '@spotter/domain/capture/capture';
import { mediaTypeOf, SIGNATURE_BYTES } from '@spotter/domain/capture/media-type';
import { readVideo } from '@spotter/domain/capture/video';
import exiftool from 'exiftool-vendored.pl';
import type { Context } from '../../../core/context.ts';
import { storage } from '../../../services/storage/index.ts';
import { originalKey, selectAttachments } from '../rows.ts';
import { runCapped } from './capped.ts';
import { inWorkspace } from './workspace.ts';

const CAPS = { seconds: 600, megabytes: 2000 };
const PLACE_TAGS = ['-gps:all=', '-gps*=', '-*:LocationInformation='];
/** ExifTool edits no damaged EXIF, but can write what is readable of it afresh. */
const REBUILD_EXIF = ['-exif:all=', '-tagsFromFile', '@', '-exif:all', '-unsafe', '--gps:all'];

/** By the readers that fill the composer's location chip. */
async function holdsPlace(path: string) {
  const blob = await openAsBlob(path);
  const file: ByteSource = {
    size: blob.size,
    read: (start, length) => blob.slice(start, start + length).bytes(),
  };
  const type = mediaTypeOf(await file.read(0, SIGNATURE_BYTES));
  if (!type) return false;
  const read = type.startsWith('video/')
    ? readVideo
    : (await import('@spotter/domain/capture/photo')).readPhoto;
  return (await read(file, type)).capture.point !== null;
}

/** Takes the coordinates out of an original. ExifTool rewrites only its metadata, so the picture stays as it is. */
export async function forgetPlace(context: Context, { id }: { id: string }) {
  const row = await selectAttachments(context.db).where('id', '=', id).executeTakeFirst();
  if (row?.status !== 'ready') return;
  await inWorkspace(context, row, async ({ original, folder }) => {
    if (!(await holdsPlace(original))) return;
    const cleared = join(folder, 'cleared');
    const write = (changes: string[]) =>
      runCapped('perl', [exiftool, '-ignoreMinorErrors', ...changes, '-out', cleared, original], CAPS);
    await write(PLACE_TAGS).catch(() => write([...REBUILD_EXIF, ...PLACE_TAGS]));
    await context.use(storage).write(originalKey(row), createReadStream(cleared));
  });
}
