import type { ExecFileException } from 'node:child_process';
import { statfs } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { fileTypeFromFile } from 'file-type';
import { isDiskFull } from '../../../core/disk-full.ts';
import { runCapped } from './capped.ts';
import { FileRefusal } from './refusal.ts';

const MAX_FRAME_PIXELS = 8192 * 4320;
const FULL_BELOW_BYTES = 1024 * 1024;
const CAPS = { ffprobe: { seconds: 20, megabytes: 2000 }, ffmpeg: { seconds: 55 * 60, megabytes: 4000 } };

export interface ProbedStream {
  index: number;
  codec_type: string;
  codec_name?: string;
  field_order?: string;
  width?: number;
  height?: number;
  sample_aspect_ratio?: string;
  avg_frame_rate?: string;
  color_transfer?: string;
  channels?: number;
  disposition?: { attached_pic?: number };
  side_data_list?: { rotation?: number }[];
}

interface Probe {
  streams: ProbedStream[];
  format: { duration?: string };
}

/** Only containers that hold their own data: a playlist could name other files or addresses. */
// prettier-ignore
export const input = (path: string) => [
  '-protocol_whitelist', 'file',
  '-format_whitelist', 'mov,matroska,ogg,wav,mp3,aac,flac,mpegts,avi',
  '-max_pixels', String(MAX_FRAME_PIXELS),
  '-i', path,
];

/** Phones write the place and the device into the container. */
export const WITHOUT_METADATA = ['-map_metadata', '-1', '-map_chapters', '-1'];

/** A container that is not allowed, or one on which no `[reader]` began, as newer releases treat playlists. */
const UNKNOWN_CONTAINER = /not on whitelist|^[^[]*Invalid data found when processing input/;

async function run(program: keyof typeof CAPS, args: string[], signal?: AbortSignal) {
  try {
    return await runCapped(program, ['-v', 'error', ...args], CAPS[program], { signal });
  } catch (error) {
    const { code, stderr } = error as ExecFileException;
    // A program that is missing, was stopped or ran out of space says nothing about the file.
    if (typeof code !== 'number' || code === 255 || isDiskFull(error)) throw error;
    throw new FileRefusal(
      UNKNOWN_CONTAINER.test(String(stderr)) ? 'unsupported_format' : 'broken_file',
      error,
    );
  }
}

/** On a full disk the HLS muxer cuts its files short and reports success. */
export async function checkScratchRoom() {
  const { bavail, bsize } = await statfs(tmpdir());
  if (bavail * bsize < FULL_BELOW_BYTES) throw new Error(`No space left in ${tmpdir()}.`);
}

/** Its output belongs in the temporary folder. */
export async function ffmpegUntil(stopped: AbortSignal | undefined, ...args: string[]) {
  const output = await run('ffmpeg', ['-nostdin', '-y', ...args], stopped);
  await checkScratchRoom();
  return output;
}

export const ffmpeg = (...args: string[]) => ffmpegUntil(undefined, ...args);

export async function probe(path: string) {
  const type = await fileTypeFromFile(path);
  if (!/^(video|audio)\/|ogg$/.test(type?.mime ?? '')) throw new FileRefusal('unsupported_format');
  const json = await run('ffprobe', ['-show_streams', '-show_format', '-of', 'json', ...input(path)]);
  return JSON.parse(json.toString()) as Probe;
}

/** An iPhone puts its spatial sound, which ffmpeg cannot decode, before the ordinary one. */
export const soundOf = ({ streams }: Probe) =>
  streams.find(
    ({ codec_type, codec_name = 'unknown' }) => codec_type === 'audio' && !/unknown|apac/.test(codec_name),
  );

/** A clip trimmed to exactly the limit comes out a few frames longer. */
const DURATION_TOLERANCE_MS = 1000;

export function refuseIfTooLong(durationMs: number, maxMs: number) {
  if (durationMs > maxMs + DURATION_TOLERANCE_MS) throw new FileRefusal('too_long');
}

/** A container may understate its length, or state none, so the work stops just past the limit. */
export const stopAfter = (maxMs: number) => ['-t', String((maxMs + 2 * DURATION_TOLERANCE_MS) / 1000)];

export const statedDurationMs = ({ format }: Probe) => Math.round(Number(format.duration) * 1000) || 0;
