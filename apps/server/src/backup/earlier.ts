import { link, readdir, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Db } from '../core/database/connect.ts';
import { MANIFEST, MEDIA, readManifest } from './contents.ts';

/** The newest backup that a hard link can reach: among those on record, and those beside the draft. */
async function newestBeside(db: Db, draft: string) {
  const parent = dirname(draft);
  const recorded = await db.selectFrom('private.backups').select('folder').execute();
  const folders = [
    ...recorded.map(({ folder }) => folder),
    ...(await readdir(parent)).map((name) => join(parent, name)),
  ];
  const { dev, uid } = await stat(draft);
  const found = [];
  for (const folder of new Set(folders)) {
    const manifest = await stat(join(folder, MANIFEST)).catch(() => null);
    if (manifest?.dev === dev && manifest.uid === uid) found.push({ folder, madeAt: manifest.mtimeMs });
  }
  return found.sort((a, b) => b.madeAt - a.madeAt)[0]?.folder;
}

/** Gives the function that links a file into the draft if an earlier backup holds that version, and says if it did. */
export async function sharingWithEarlier(db: Db, draft: string) {
  const folder = await newestBeside(db, draft);
  const manifest = folder ? await readManifest(folder).catch(() => undefined) : undefined;

  return async (key: string, version: string) => {
    if (!folder || !version || manifest?.versions?.[key] !== version) return false;
    const held = join(folder, MEDIA, key);
    try {
      if ((await stat(held)).size !== manifest.files[key]) return false;
      await link(held, join(draft, MEDIA, key));
      return true;
    } catch {
      // The earlier backup is damaged, or its file system has no hard links.
      return false;
    }
  };
}
