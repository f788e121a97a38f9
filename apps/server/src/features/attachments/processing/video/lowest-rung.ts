import { stat } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { SEGMENT_SECONDS, segmentFile } from '../../playlist.ts';
import { checkScratchRoom, ffmpegUntil, input } from '../ffmpeg.ts';
import type { Workspace } from '../workspace.ts';
import type { Clip } from './clip.ts';
import { lengthMsOf, LOWEST_STEP, nameOf, outputOf, rungOf, segmentsIn } from './rungs.ts';

const POLL_MS = 25;
/** HLS has a player start at least this far from the end of a playlist that grows. */
const LEAD_SEGMENTS = 3;
/** Leaves room for other work to slow the encoder down. */
const SAFE_PACE = 1.5;

/** Whether a player that starts on these segments will find the others made in time. */
export const outrunsPlayer = (segments: number[], elapsedMs: number) =>
  segments.length >= LEAD_SEGMENTS && lengthMsOf(segments) >= SAFE_PACE * elapsedMs;

export const mayPlayEarly = ({ statedMs }: Clip) => statedMs > LEAD_SEGMENTS * SEGMENT_SECONDS * 1000;

/** Stores each segment as soon as ffmpeg has made it, and gives the rung as it then stands. */
export async function* growLowestRung(clip: Clip, { folder, store }: Workspace) {
  const name = nameOf(LOWEST_STEP);
  // prettier-ignore
  const layout = [
    '-hls_playlist_type', 'event', '-hls_flags', 'temp_file', '-hls_segment_filename', join(folder, segmentFile(name, '%d')),
  ];
  const stopping = new AbortController();
  const output = outputOf(clip, LOWEST_STEP, folder, layout);
  const encoding = ffmpegUntil(stopping.signal, ...input(clip.path), ...output).then(() => true);
  try {
    for (let [stored, bytes, hasEnded] = [0, 0, false]; !hasEnded;) {
      hasEnded = await Promise.race([encoding, setTimeout(POLL_MS, false)]);
      const made = await segmentsIn(folder, LOWEST_STEP);
      while (stored < made.length) {
        const file = segmentFile(name, stored++);
        await checkScratchRoom();
        await store([file]);
        bytes += (await stat(join(folder, file))).size;
        const segments = made.slice(0, stored);
        yield { ...rungOf(clip, LOWEST_STEP, bytes, lengthMsOf(segments)), segments };
      }
    }
  } finally {
    stopping.abort();
    await Promise.allSettled([encoding]);
  }
}
