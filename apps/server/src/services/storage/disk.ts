import { createHmac, randomUUID } from 'node:crypto';
import { link, mkdir, open, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join, relative, resolve } from 'node:path';
import { mapPaced } from '@spotter/domain/time/paced';
import { DAY_MS } from '@spotter/domain/time/units';
import type { Context } from '../../core/context.ts';
import type { Settings } from '../../core/settings/index.ts';
import { fileResponse } from './disk-file.ts';
import { settlePart } from './disk-resumable.ts';
import { checkRoom, withinReserve } from './reserve.ts';
import { UPLOAD_URL_SECONDS, type Storage } from './storage.ts';
import { syncName } from './sync-name.ts';

export const DISK_PATH = '/storage';
export const TUS_PATH = `${DISK_PATH}/tus`;
const TUS_HEADERS = { 'tus-resumable': '1.0.0', 'content-type': 'application/offset+octet-stream' };

/** No segment starts with a dot, so a key cannot leave the folder. */
const SAFE_KEY = /^(\w[\w.-]*\/)*(\w[\w.-]*)?$/;

export function fileOf(settings: Settings, key: string) {
  if (!key || !SAFE_KEY.test(key)) throw new Error(`Not a storage key: ${key}`);
  return resolve(settings.DATA_DIR, 'media', key);
}

export interface Grant {
  method: 'GET' | 'PUT' | 'PATCH';
  key: string;
  /** Epoch seconds. */
  expires: number;
  maxBytes: number;
  /** The name of a download. */
  saveAs?: string;
}

export const pathFor = (method: Grant['method']) => (method === 'PATCH' ? TUS_PATH : DISK_PATH);

export const signatureOf = (settings: Settings, { method, key, expires, maxBytes, saveAs }: Grant) =>
  createHmac('sha256', settings.SIGNING_SECRET)
    .update([method, key, expires, maxBytes, saveAs].join('\n'))
    .digest('base64url');

const partialFolder = (settings: Settings) => resolve(settings.DATA_DIR, 'media', '.partial');

/** The file appears whole or not at all. Without `replace`, one that exists fails with EEXIST. */
export async function store(
  settings: Settings,
  key: string,
  content: Uint8Array | AsyncIterable<Uint8Array>,
  { replace }: { replace: boolean },
) {
  const file = fileOf(settings, key);
  const partial = join(partialFolder(settings), randomUUID());
  await mkdir(dirname(partial), { recursive: true });
  try {
    await writeFile(partial, withinReserve(settings, content instanceof Uint8Array ? [content] : content), {
      flush: true,
    });
    await mkdir(dirname(file), { recursive: true });
    await (replace ? rename : link)(partial, file);
    await syncName(file);
  } finally {
    await rm(partial, { force: true });
  }
}

const unlessMissing =
  <T>(fallback: T) =>
  (error: NodeJS.ErrnoException) => {
    if (error.code === 'ENOENT') return fallback;
    throw error;
  };

/** Removes what a killed process was writing. A file that is still growing has a fresh time. */
export async function removeLeftPartials(settings: Settings) {
  for (const name of await readdir(partialFolder(settings)).catch(unlessMissing([]))) {
    const file = join(partialFolder(settings), name);
    const found = await stat(file).catch(unlessMissing(null));
    if (found && found.mtimeMs < Date.now() - DAY_MS) await rm(file, { force: true });
  }
}

export function diskStorage({ settings, clock }: Context): Storage {
  function signedUrl(grant: Grant) {
    const size = grant.method === 'GET' ? '' : `&maxBytes=${grant.maxBytes}`;
    const name = grant.saveAs ? `&saveAs=${encodeURIComponent(grant.saveAs)}` : '';
    const query = `expires=${grant.expires}${size}${name}&signature=${signatureOf(settings, grant)}`;
    return `${settings.PUBLIC_URL}${pathFor(grant.method)}/${grant.key}?${query}`;
  }

  function uploadUrl(method: Grant['method'], key: string, maxBytes: number) {
    const expires = Math.floor(clock.now().getTime() / 1000) + UPLOAD_URL_SECONDS;
    return signedUrl({ method, key, expires, maxBytes });
  }

  async function list(folder: string) {
    const root = fileOf(settings, folder);
    const entries = await readdir(root, { recursive: true, withFileTypes: true }).catch(unlessMissing([]));
    const files = entries.filter((entry) => entry.isFile() && !entry.name.startsWith('.'));
    return mapPaced(files, (entry) => folder + relative(root, join(entry.parentPath, entry.name)));
  }

  return {
    async uploadTarget(key, { contentType, maxBytes }) {
      return { url: uploadUrl('PUT', key, maxBytes), headers: { 'content-type': contentType } };
    },
    async resumeUpload(key, bytes) {
      const offset = await settlePart(fileOf(settings, key), bytes);
      // Said here too, because a sender that is refused mid-way often sees only a broken connection.
      if (offset < bytes) await checkRoom(settings, bytes - offset);
      const headers = { ...TUS_HEADERS, 'upload-offset': String(offset) };
      const rest = { method: 'PATCH', url: uploadUrl('PATCH', key, bytes), headers, offset } as const;
      return { session: 'tus', rest: offset < bytes ? rest : null };
    },
    // All that there is of it lies in its folder.
    async cancelUpload() {},
    async downloadUrl(key, { expiresAt, saveAs } = {}) {
      const end = expiresAt?.getTime() ?? (Math.floor(clock.now().getTime() / DAY_MS) + 2) * DAY_MS;
      return signedUrl({ method: 'GET', key, expires: Math.floor(end / 1000), maxBytes: 0, saveAs });
    },
    serve: (key, request) => fileResponse(fileOf(settings, key), request),
    size: (key) => stat(fileOf(settings, key)).then(({ size }) => size, unlessMissing(null)),
    read: async (key) => (await open(fileOf(settings, key))).createReadStream(),
    async localPath(key) {
      await stat(fileOf(settings, key));
      return fileOf(settings, key);
    },
    write: (key, content) => store(settings, key, content, { replace: true }),
    list,
    async versions(folder) {
      const versions = new Map<string, string>();
      for (const key of await list(folder)) {
        const found = await stat(fileOf(settings, key), { bigint: true }).catch(unlessMissing(null));
        if (found) versions.set(key, `${found.size} ${found.mtimeNs}`);
      }
      return versions;
    },
    remove: (key) => rm(fileOf(settings, key), { recursive: true, force: true }),
  };
}
