import { readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { playlistFile, SEGMENT_SECONDS, streamFilesOf, type Rung } from '../../playlist.ts';
import { ffmpeg, input, stopAfter, WITHOUT_METADATA } from '../ffmpeg.ts';
import { checkLength, scaled, type Clip } from './clip.ts';

/** It decides when a clip can be played, so it gives up some compression for speed. */
export const LOWEST_STEP = { shortEdge: 360, kilobits: 900, maxFps: 30, preset: 'superfast' };
export const LADDER = [
  LOWEST_STEP,
  { shortEdge: 720, kilobits: 3000, maxFps: 30, preset: 'veryfast' },
  { shortEdge: 1080, kilobits: 6500, maxFps: 60, preset: 'veryfast' },
];
const SOUND = '-c:a aac -aac_coder fast -b:a 128k -ac 2 -ar 48000'.split(' ');

type Step = (typeof LADDER)[number];

/** Up to the first step that holds the clip at its own size. */
export const higherStepsFor = ({ width, height }: Clip) =>
  LADDER.filter((_, index) => Math.min(width, height) > (LADDER[index - 1]?.shortEdge ?? Infinity));

export const nameOf = (step: Step) => String(step.shortEdge);
const playlistIn = (folder: string, step: Step) => join(folder, playlistFile(nameOf(step)));

/** ffmpeg's arguments for one rung. `layout` holds the HLS options that say how its segments are kept. */
export function outputOf(clip: Clip, step: Step, folder: string, layout: string[]) {
  const { width, height } = scaled(clip, step.shortEdge);
  const fps = Math.min(clip.fps ?? 30, step.maxFps);
  const filters = [...clip.fieldFilters, `fps=${fps}`, `scale=${width}:${height}`, ...clip.colourFilters];
  // prettier-ignore
  return [
    ...stopAfter(clip.maxMs), ...WITHOUT_METADATA,
    '-map', `0:${clip.videoIndex}`, '-vf', [...filters, 'setsar=1', 'format=yuv420p'].join(),
    '-c:v', 'libx264', '-preset', step.preset, '-crf', '23',
    '-maxrate', `${step.kilobits}k`, '-bufsize', `${2 * step.kilobits}k`,
    '-force_key_frames', `expr:gte(t,n_forced*${SEGMENT_SECONDS})`,
    ...(clip.audioIndex === undefined ? [] : ['-map', `0:${clip.audioIndex}`, ...SOUND]),
    '-f', 'hls', '-hls_time', String(SEGMENT_SECONDS), ...layout, playlistIn(folder, step),
  ];
}

/** The seconds of each segment that ffmpeg has finished. */
export async function segmentsIn(folder: string, step: Step) {
  const playlist = await readFile(playlistIn(folder, step), 'utf8').catch(() => '');
  return [...playlist.matchAll(/^#EXTINF:([\d.]+)/gm)].map(([, seconds]) => Number(seconds));
}

export const lengthMsOf = (segments: number[]) =>
  Math.round(segments.reduce((sum, seconds) => sum + seconds * 1000, 0));

export const rungOf = (clip: Clip, step: Step, bytes: number, lengthMs: number): Rung => ({
  name: nameOf(step),
  ...scaled(clip, step.shortEdge),
  bitsPerSecond: Math.round((bytes * 8000) / lengthMs),
});

const ONE_FILE = ['-hls_playlist_type', 'vod', '-hls_flags', 'single_file+independent_segments'];

/** One decode feeds them all. */
export async function renderHigherRungs(clip: Clip, folder: string) {
  const steps = higherStepsFor(clip);
  await ffmpeg(...input(clip.path), ...steps.flatMap((step) => outputOf(clip, step, folder, ONE_FILE)));
  const [rungs, files]: [Rung[], string[]] = [[], []];
  for (const step of steps) {
    const lengthMs = lengthMsOf(await segmentsIn(folder, step));
    checkLength(clip, lengthMs);
    const [stream = ''] = streamFilesOf({ name: nameOf(step) });
    rungs.push(rungOf(clip, step, (await stat(join(folder, stream))).size, lengthMs));
    files.push(stream, playlistFile(nameOf(step)));
  }
  return { rungs, files };
}
