import { readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { Rung } from '../playlist.ts';
import {
  ffmpeg,
  input,
  probe,
  refuseIfTooLong,
  statedDurationMs,
  stopAfter,
  WITHOUT_METADATA,
  type ProbedStream,
} from './ffmpeg.ts';
import { FileRefusal } from './refusal.ts';

const SEGMENT_SECONDS = 4;
/** The feed's size of the cover is no larger. */
const COVER_SHORT_EDGE = 1080;

/** It decides when a clip can be played, so it gives up some compression for speed. */
export const LOWEST_STEP = { shortEdge: 360, kilobits: 900, maxFps: 30, preset: 'superfast' };
const LADDER = [
  LOWEST_STEP,
  { shortEdge: 720, kilobits: 3000, maxFps: 30, preset: 'veryfast' },
  { shortEdge: 1080, kilobits: 6500, maxFps: 60, preset: 'veryfast' },
];

type Step = (typeof LADDER)[number];
type Clip = Awaited<ReturnType<typeof openClip>>;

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
    colourFilters: await toStandardColours(video),
    videoIndex: video.index,
    audioIndex: probed.streams.find((stream) => stream.codec_type === 'audio')?.index,
  };
}

/** Lowest first, up to the first step that holds the clip at its own size. */
export const stepsFor = ({ width, height }: Clip) =>
  LADDER.filter((_, index) => Math.min(width, height) > (LADDER[index - 1]?.shortEdge ?? 0));

function scaled({ width, height }: Clip, shortEdge: number) {
  const factor = Math.min(
    1,
    shortEdge / Math.min(width, height),
    (2.5 * shortEdge) / Math.max(width, height),
  );
  const even = (length: number) => Math.max(2, 2 * Math.round((length * factor) / 2));
  return { width: even(width), height: even(height) };
}

/** Writes one playlist and one transport stream, whose segments are byte ranges. */
export async function renderRung(clip: Clip, step: Step, folder: string) {
  const { width, height } = scaled(clip, step.shortEdge);
  const name = String(step.shortEdge);
  const [playlist, stream] = [`${name}.m3u8`, `${name}.ts`];
  const filters = [
    `fps=${Math.min(clip.fps ?? 30, step.maxFps)}`,
    `scale=${width}:${height}`,
    ...clip.colourFilters,
    'setsar=1',
    'format=yuv420p',
  ];
  const sound = [
    '-map',
    `0:${clip.audioIndex}`,
    '-c:a',
    'aac',
    '-aac_coder',
    'fast',
    '-b:a',
    '128k',
    '-ac',
    '2',
    '-ar',
    '48000',
  ];
  // prettier-ignore
  await ffmpeg(
    ...input(clip.path), ...stopAfter(clip.maxMs), ...WITHOUT_METADATA,
    '-map', `0:${clip.videoIndex}`, '-vf', filters.join(),
    '-c:v', 'libx264', '-preset', step.preset, '-crf', '23',
    '-maxrate', `${step.kilobits}k`, '-bufsize', `${2 * step.kilobits}k`,
    '-force_key_frames', `expr:gte(t,n_forced*${SEGMENT_SECONDS})`,
    ...(clip.audioIndex === undefined ? [] : sound),
    '-f', 'hls', '-hls_time', String(SEGMENT_SECONDS), '-hls_playlist_type', 'vod',
    '-hls_flags', 'single_file+independent_segments', join(folder, playlist),
  );

  const segments = (await readFile(join(folder, playlist), 'utf8')).matchAll(/^#EXTINF:([\d.]+)/gm);
  const durationMs = Math.round([...segments].reduce((sum, [, seconds]) => sum + Number(seconds) * 1000, 0));
  refuseIfTooLong(durationMs, clip.maxMs);
  // ffmpeg ends without an error where a file was cut off.
  if (durationMs === 0 || durationMs < clip.statedMs * 0.9 - 1000) throw new FileRefusal('broken_file');

  const { size } = await stat(join(folder, stream));
  const rung: Rung = { name, width, height, bitsPerSecond: Math.round((size * 8000) / durationMs) };
  return { rung, durationMs, files: [stream, playlist] };
}

/** Returns the path of the frame at that time, or of the first frame if the clip has none there. */
export async function extractFrame(clip: Clip, timeMs: number, folder: string): Promise<string> {
  const path = join(folder, 'cover.png');
  const { width, height } = scaled(clip, COVER_SHORT_EDGE);
  // prettier-ignore
  await ffmpeg(
    '-ss', String(timeMs / 1000), ...input(clip.path), '-map', `0:${clip.videoIndex}`, '-frames:v', '1',
    '-vf', [`scale=${width}:${height}`, ...clip.colourFilters].join(), '-pix_fmt', 'rgb24', '-compression_level', '0', path,
  );
  if (await stat(path).catch(() => null)) return path;
  if (timeMs === 0) throw new FileRefusal('broken_file');
  return extractFrame(clip, 0, folder);
}
