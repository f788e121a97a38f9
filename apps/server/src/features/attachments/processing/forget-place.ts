import { createReadStream } from 'node:fs';
import { join } from 'node:path';
import exiftool from 'exiftool-vendored.pl';
import type { Context } from '../../../core/context.ts';
import { storage } from '../../../services/storage/index.ts';
import { originalKey, selectAttachments } from '../rows.ts';
import { runCapped } from './capped.ts';
import { holdsPlace } from './holds-place.ts';
import { inWorkspace } from './workspace.ts';

const CAPS = { seconds: 600, megabytes: 2000 };
const PLACE_TAGS = ['-gps:all=', '-gps*=', '-*:LocationInformation='];
/** ExifTool edits no damaged EXIF, but can write what is readable of it afresh. */
const REBUILD_EXIF = ['-exif:all=', '-tagsFromFile', '@', '-exif:all', '-unsafe', '--gps:all'];

/** Takes the coordinates out of an original. ExifTool rewrites only its metadata, so the picture stays as it is. */
export async function forgetPlace(context: Context, { id }: { id: string }) {
  const row = await selectAttachments(context.db).where('id', '=', id).executeTakeFirst();
  if (row?.status !== 'ready' || !row.mayHoldPlace) return;
  await inWorkspace(context, row, async ({ original, folder }) => {
    if (!(await holdsPlace(original))) return;
    const cleared = join(folder, 'cleared');
    const write = (changes: string[]) =>
      runCapped('perl', [exiftool, '-ignoreMinorErrors', ...changes, '-out', cleared, original], CAPS);
    await write(PLACE_TAGS).catch(() => write([...REBUILD_EXIF, ...PLACE_TAGS]));
    await context.use(storage).write(originalKey(row), createReadStream(cleared));
  });
  await context.db.updateTable('attachments').set({ mayHoldPlace: false }).where('id', '=', id).execute();
}
