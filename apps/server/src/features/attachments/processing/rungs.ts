import { readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { OPENING, SEGMENT_SECONDS, type Rung } from '../playlist.ts';
import { checkLength, checkWholeClip, scaled, type Clip } from './clip.ts';
import { ffmpeg, input, stopAfter, WITHOUT_METADATA } from './ffmpeg.ts';

/** It decides when a clip can be played, so it gives up some compression for speed. */
export const LOWEST_STEP = { shortEdge: 360, kilobits: 900, maxFps: 30, preset: 'superfast' };
export const LADDER = [
  LOWEST_STEP,
  { shortEdge: 720, kilobits: 3000, maxFps: 30, preset: 'veryfast' },
  { shortEdge: 1080, kilobits: 6500, maxFps: 60, preset: 'veryfast' },
];
/** The lowest rung is made about this many times faster than it plays, so it is there when the opening ends. */
const OPENING_SHARE = 1 / 8;
const SOUND = '-c:a aac -aac_coder fast -b:a 128k -ac 2 -ar 48000'.split(' ');

type Step = (typeof LADDER)[number];

/** Lowest first, up to the first step that holds the clip at its own size. */
export const stepsFor = ({ width, height }: Clip) =>
  LADDER.filter((_, index) => Math.min(width, height) > (LADDER[index - 1]?.shortEdge ?? 0));

export const nameOf = (step: Step) => String(step.shortEdge);

/** One playlist and one transport stream, whose segments are byte ranges. */
function output(clip: Clip, step: Step, playlist: string) {
  const { width, height } = scaled(clip, step.shortEdge);
  const fps = Math.min(clip.fps ?? 30, step.maxFps);
  const filters = [...clip.fieldFilters, `fps=${fps}`, `scale=${width}:${height}`, ...clip.colourFilters];
  // prettier-ignore
  return [
    ...WITHOUT_METADATA, '-map', `0:${clip.videoIndex}`, '-vf', [...filters, 'setsar=1', 'format=yuv420p'].join(),
    '-c:v', 'libx264', '-preset', step.preset, '-crf', '23',
    '-maxrate', `${step.kilobits}k`, '-bufsize', `${2 * step.kilobits}k`,
    '-force_key_frames', `expr:gte(t,n_forced*${SEGMENT_SECONDS})`,
    ...(clip.audioIndex === undefined ? [] : ['-map', `0:${clip.audioIndex}`, ...SOUND]),
    '-f', 'hls', '-hls_time', String(SEGMENT_SECONDS), '-hls_playlist_type', 'vod',
    '-hls_flags', 'single_file+independent_segments', playlist,
  ];
}

async function written(clip: Clip, step: Step, name: string, folder: string) {
  const [playlist, stream] = [`${name}.m3u8`, `${name}.ts`];
  const segments = (await readFile(join(folder, playlist), 'utf8')).matchAll(/^#EXTINF:([\d.]+)/gm);
  const durationMs = Math.round([...segments].reduce((sum, [, seconds]) => sum + Number(seconds) * 1000, 0));
  const { size } = await stat(join(folder, stream));
  const rung: Rung = {
    name,
    ...scaled(clip, step.shortEdge),
    bitsPerSecond: Math.round((size * 8000) / durationMs),
  };
  return { rung, durationMs, files: [stream, playlist] };
}

/** One decode feeds all the steps. */
export async function renderRungs(clip: Clip, steps: Step[], folder: string) {
  const outputs = steps.flatMap((step) => [
    ...stopAfter(clip.maxMs),
    ...output(clip, step, join(folder, `${nameOf(step)}.m3u8`)),
  ]);
  await ffmpeg(...input(clip.path), ...outputs);
  const results = await Promise.all(steps.map((step) => written(clip, step, nameOf(step), folder)));
  const durationMs = results[0]?.durationMs ?? 0;
  checkLength(clip, durationMs);
  return { rungs: results.map(({ rung }) => rung), durationMs, files: results.flatMap(({ files }) => files) };
}

/** The least that lets others start to play: a short clip's lowest rung, or the first seconds of a longer one's. */
export async function renderPlayable(clip: Clip, folder: string) {
  const seconds = Math.ceil((clip.statedMs / 1000 / SEGMENT_SECONDS) * OPENING_SHARE) * SEGMENT_SECONDS;
  if (seconds === 0 || 3 * seconds * 1000 > clip.statedMs) return renderRungs(clip, [LOWEST_STEP], folder);
  await checkWholeClip(clip);
  await ffmpeg(
    ...input(clip.path),
    '-t',
    String(seconds),
    ...output(clip, LOWEST_STEP, join(folder, `${OPENING}.m3u8`)),
  );
  const { rung, files } = await written(clip, LOWEST_STEP, OPENING, folder);
  return { rungs: [rung], durationMs: clip.statedMs, files };
}
