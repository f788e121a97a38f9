import { readFile } from 'node:fs/promises';
import { parentPort, workerData } from 'node:worker_threads';
import { MAX_PIXELS } from '@spotter/domain/attachments/limits';
import decodeHeic from 'heic-decode';

const [image] = await decodeHeic.all({ buffer: await readFile(workerData as string) });
// The package's types leave out the size, which is known before decoding.
const { width = 0, height = 0 } = (image ?? {}) as { width?: number; height?: number };
if (!image || width * height > MAX_PIXELS) throw new Error('The file has no picture of a usable size.');

const decoded = await image.decode();
parentPort?.postMessage(decoded, [decoded.data.buffer as ArrayBuffer]);
