import { open, readdir } from 'node:fs/promises';
import { join, relative, sep } from 'node:path';
import { mediaTypeOf, SIGNATURE_BYTES } from '@spotter/domain/capture/media-type';
import { readPhoto } from '@spotter/domain/capture/photo';
import { evidenceOf } from '@spotter/domain/reading/picture/evidence';
import { evenly, identify, isLikely, isSure } from '@spotter/domain/reading/picture/identify';
import { readWords } from '@spotter/domain/reading/words/read-words';
import type { Models } from './recognition/models.ts';

interface FolderOptions {
  today: string;
  /** By path, the registrations that can be in that picture. */
  candidates: Map<string, string[]>;
  /** Without them, only names and tags are read. */
  models?: () => Promise<Models>;
}

export interface PhotoRow {
  path: string;
  registration: string | null;
  airport: string | null;
  date: string | null;
  /** Where the registration comes from: `words` are the name, the tags and the folders. */
  source: 'words' | 'picture' | null;
  sure: boolean;
  /** A reading that is too doubtful to give as the registration. */
  suggestion: string | null;
}

const LEAST_SUGGESTION = 0.3;

/** With `/` between folders. Hidden ones hold thumbnails and the like. */
async function pathsBelow(folder: string) {
  const entries = await readdir(folder, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => relative(folder, join(parentPath, name)).replaceAll(sep, '/'))
    .filter((path) => !/(^|\/)(\.|@eaDir\/)/.test(path))
    .sort();
}

/** Null for a file that is no photo. */
async function factsOf(file: string) {
  await using handle = await open(file);
  const { size } = await handle.stat();
  async function read(start: number, length: number) {
    const bytes = new Uint8Array(Math.max(0, Math.min(length, size - start)));
    await handle.read(bytes, 0, bytes.length, start);
    return bytes;
  }
  const type = mediaTypeOf(await read(0, SIGNATURE_BYTES));
  return type?.startsWith('image/') ? await readPhoto({ size, read }, type) : null;
}

async function fromPicture(models: Models, file: string, candidates: string[] = []) {
  const { readPicture } = await import('./recognition/read-picture.ts');
  const [best] = identify(evidenceOf(await readPicture(models, file)), evenly(candidates));
  if (!best?.isRead || best.probability < LEAST_SUGGESTION) return {};
  return isLikely(best)
    ? { registration: best.registration, source: 'picture' as const, sure: isSure(best) }
    : { suggestion: best.registration };
}

/** Each photo below a folder. A file that cannot be read comes with its `fault`, and with what is known all the same. */
export async function* readFolder(folder: string, { today, candidates, models }: FolderOptions) {
  for (const path of await pathsBelow(folder)) {
    const file = join(folder, path);
    let fault: unknown;
    const facts = await factsOf(file).catch((error: unknown) => void (fault = error));
    if (facts === null) continue;
    const words = { path, words: facts?.words ?? [], takenAt: facts?.capture.takenAt ?? null };
    const {
      registrations: [registration = null],
      airport,
      day,
    } = readWords(words, today);
    const read =
      facts && !registration && models
        ? await fromPicture(await models(), file, candidates.get(path)).catch(
            (error: unknown) => void (fault = error),
          )
        : {};
    const source = registration ? 'words' : null;
    const row: PhotoRow = {
      path,
      registration,
      airport,
      date: day,
      source,
      sure: !!registration,
      suggestion: null,
      ...read,
    };
    yield { row, fault };
  }
}
