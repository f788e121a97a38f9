import { stat } from 'node:fs/promises';
import { join } from 'node:path';
import {
  ffmpeg,
  input,
  probe,
  refuseIfTooLong,
  soundOf,
  statedDurationMs,
  stopAfter,
  type ProbedStream,
} from '../ffmpeg.ts';
import { FileRefusal } from '../refusal.ts';

/** The feed's size of the cover is no larger. */
const COVER_SHORT_EDGE = 1080;

export type Clip = Awaited<ReturnType<typeof openClip>>;

function ratio(text: string | undefined) {
  const [numerator, denominator] = (text ?? '').split(/[:/]/).map(Number);
  return numerator && denominator ? numerator / denominator : undefined;
}

function shownSize({ width = 0, height = 0, sample_aspect_ratio, side_data_list }: ProbedStream) {
  const wide = Math.round(width * (ratio(sample_aspect_ratio) ?? 1));
  const turned = side_data_list?.some(({ rotation = 0 }) => Math.abs(rotation) % 180 === 90);
  return turned ? { width: height, height: wide } : { width: wide, height };
}

/** Phones record HDR by default, which looks grey when it is read as ordinary video. */
async function toStandardColours({ color_transfer = '' }: ProbedStream) {
  if (!['arib-std-b67', 'smpte2084'].includes(color_transfer)) return [];
  const canToneMap = (await ffmpeg('-filters')).includes(' zscale ');
  if (!canToneMap) return ['colorspace=all=bt709:iall=bt2020'];
  return [
    'zscale=t=linear:npl=203',
    'format=gbrpf32le',
    'zscale=p=bt709',
    'tonemap=mobius:desat=0',
    'zscale=t=bt709:m=bt709:r=tv',
  ];
}

export async function openClip(path: string, maxMs: number) {
  const probed = await probe(path);
  const video = probed.streams.find(
    (stream) => stream.codec_type === 'video' && !stream.disposition?.attached_pic,
  );
  if (!video) throw new FileRefusal('unsupported_format');
  if (!video.width || !video.height) throw new FileRefusal('broken_file');
  const statedMs = statedDurationMs(probed);
  refuseIfTooLong(statedMs, maxMs);
  return {
    path,
    maxMs,
    statedMs,
    ...shownSize(video),
    fps: ratio(video.avg_frame_rate),
    // Camcorders weave two moments into each frame, which shows as combs on whatever moves.
    fieldFilters: /^[tb][tb]$/.test(video.field_order ?? '') ? ['bwdif=send_frame'] : [],
    colourFilters: await toStandardColours(video),
    videoIndex: video.index,
    audioIndex: soundOf(probed)?.index,
  };
}

export function scaled({ width, height }: Clip, shortEdge: number) {
  const factor = Math.min(
    1,
    shortEdge / Math.min(width, height),
    (2.5 * shortEdge) / Math.max(width, height),
  );
  const even = (length: number) => Math.max(2, 2 * Math.round((length * factor) / 2));
  return { width: even(width), height: even(height) };
}

/** ffmpeg ends without an error where a file was cut off. */
export function checkLength({ maxMs, statedMs }: Clip, foundMs: number) {
  refuseIfTooLong(foundMs, maxMs);
  if (!foundMs || foundMs < statedMs * 0.9 - 1000) throw new FileRefusal('broken_file');
}

/** Reads through the frames without decoding them. */
export async function checkWholeClip(clip: Clip) {
  // prettier-ignore
  const progress = await ffmpeg(
    ...input(clip.path), ...stopAfter(clip.maxMs), '-map', `0:${clip.videoIndex}`, '-c', 'copy', '-progress', 'pipe:1', '-f', 'null', '-',
  );
  const microseconds = [...String(progress).matchAll(/^out_time_us=(\d+)/gm)].at(-1)?.[1];
  checkLength(clip, Number(microseconds) / 1000);
}

/** Returns the path of the frame at that time, or of the first frame if the clip has none there. */
export async function extractFrame(clip: Clip, timeMs: number, folder: string): Promise<string> {
  const path = join(folder, 'cover.png');
  const { width, height } = scaled(clip, COVER_SHORT_EDGE);
  // prettier-ignore
  await ffmpeg(
    '-ss', String(timeMs / 1000), ...input(clip.path), '-map', `0:${clip.videoIndex}`, '-frames:v', '1',
    '-vf', [...clip.fieldFilters, `scale=${width}:${height}`, ...clip.colourFilters].join(), '-pix_fmt', 'rgb24', '-compression_level', '0', path,
  );
  if (await stat(path).catch(() => null)) return path;
  if (timeMs === 0) throw new FileRefusal('broken_file');
  return extractFrame(clip, 0, folder);
}
