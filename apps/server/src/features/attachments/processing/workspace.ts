import { createReadStream } from 'node:fs';
import { mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DAY_MS } from '@spotter/domain/time/units';
import type { Context } from '../../../core/context.ts';
import { storage } from '../../../services/storage/index.ts';
import { originalKey, type AttachmentRow } from '../rows.ts';

const PREFIX = 'spotter-media-';

export interface Workspace {
  /** The path of the uploaded file. */
  original: string;
  /** For scratch files. */
  folder: string;
  /** Keeps these files of the folder as renditions. */
  store(names: string[]): Promise<unknown>;
}

export async function inWorkspace<Result>(
  context: Context,
  row: AttachmentRow,
  work: (workspace: Workspace) => Promise<Result>,
) {
  const files = context.use(storage);
  const folder = await mkdtemp(join(tmpdir(), PREFIX));
  try {
    return await work({
      folder,
      original: await files.localPath(originalKey(row), folder),
      store: (names) =>
        Promise.all(
          names.map((name) => files.write(row.folder + name, createReadStream(join(folder, name)))),
        ),
    });
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}

/** A worker that was killed leaves its folder behind, with a copy of an original in it. */
export async function removeLeftWorkspaces() {
  for (const name of (await readdir(tmpdir())).filter((name) => name.startsWith(PREFIX))) {
    const folder = join(tmpdir(), name);
    const found = await stat(folder).catch(() => null);
    const isOurs = found && found.uid === process.getuid?.();
    if (isOurs && found.mtimeMs < Date.now() - DAY_MS) await rm(folder, { recursive: true, force: true });
  }
}
