import { maxDurationMs } from '@spotter/domain/attachments/limits';
import type { Rung } from '../../playlist.ts';
import { rungsOf, type AttachmentRow, type Findings } from '../../rows.ts';
import { thumbhashIn } from '../picture/picture-sizes.ts';
import { renderPicture } from '../picture/picture.ts';
import type { Workspace } from '../workspace.ts';
import { checkLength, checkWholeClip, extractFrame, openClip, type Clip } from './clip.ts';
import { growLowestRung, mayPlayEarly, outrunsPlayer } from './lowest-rung.ts';
import { higherStepsFor, lengthMsOf } from './rungs.ts';

/** Before the end, so that there is a frame. */
const LAST_COVER_MS = 100;

async function renderCover(clip: Clip, timeMs: number, { folder, store }: Workspace) {
  const latestMs = Math.max(0, (clip.statedMs || Infinity) - LAST_COVER_MS);
  const frame = await extractFrame(clip, Math.min(timeMs, latestMs), folder);
  const { files } = await renderPicture('preview', frame, folder);
  const [thumbhash] = await Promise.all([thumbhashIn(folder), store(files)]);
  return thumbhash;
}

/** Makes the cover and the lowest rung. As long as that rung grows faster than it plays, it is given to `show`. */
export async function renderVideo(
  row: AttachmentRow,
  workspace: Workspace,
  show: (findings: Findings) => Promise<void>,
): Promise<Findings> {
  const clip = await openClip(workspace.original, maxDurationMs(row.purpose, 'video'));
  const isEarly = mayPlayEarly(clip);
  const sideWork = [
    renderCover(clip, row.coverTimeMs ?? 0, workspace),
    isEarly && checkWholeClip(clip),
  ] as const;
  const sideWorkEnded = Promise.allSettled(sideWork);

  async function findings(rung: Rung | undefined, durationMs: number) {
    const [thumbhash] = await Promise.all(sideWork);
    return { width: clip.width, height: clip.height, durationMs, thumbhash, rungs: JSON.stringify([rung]) };
  }

  try {
    // A run that was cut off has shown some already, and a playlist must not shrink.
    let shown = rungsOf(row)[0]?.segments?.length ?? 0;
    let rung;
    const startedAt = performance.now();
    for await (rung of growLowestRung(clip, workspace)) {
      const { segments } = rung;
      const isDue = shown ? segments.length > shown : outrunsPlayer(segments, performance.now() - startedAt);
      if (!isEarly || !isDue) continue;
      await show(await findings({ ...rung, growing: true }, clip.statedMs));
      shown = segments.length;
    }
    const durationMs = lengthMsOf(rung?.segments ?? []);
    checkLength(clip, durationMs);
    return { ...(await findings(rung, durationMs)), complete: higherStepsFor(clip).length === 0 };
  } finally {
    // It writes into the workspace.
    await sideWorkEnded;
  }
}
