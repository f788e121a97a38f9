import { FRAME_EDGE, MAX_FRAME_BYTES } from '@spotter/domain/reading/limits';
import { newId } from '@/platform/data/new-id';
import { write } from '@/platform/data/queries';
import { frameCopy } from '@/platform/media/frame-copy';
import type { PickedMedia } from '@/platform/media/types';
import { api } from '@/platform/server/api';

/** One is being sent while the server reads the other. */
export const READ_LANES = 2;
const POLL_MS = 1000;
/** The second is for grainy pictures, which come out too large with the first. */
const QUALITIES = [0.9, 0.6];

async function copyOf(photo: PickedMedia) {
  for (const quality of QUALITIES) {
    const copy = await frameCopy(photo, { edge: FRAME_EDGE, quality }).catch(() => null);
    if (copy && (copy.length * 3) / 4 <= MAX_FRAME_BYTES) return copy;
  }
  return null;
}

/** The lettering in a photo, or none if it cannot be read. A copy leaves the device, so the member must have agreed. */
export async function readFrame(photo: PickedMedia, signal: AbortSignal) {
  const frame = await copyOf(photo);
  if (!frame || signal.aborted) return [];
  const params = { id: newId() };
  await write('PUT /readings/:id', { params, body: { frame } });
  for (;;) {
    await new Promise((resolve) => setTimeout(resolve, POLL_MS));
    const { status, inscriptions } = await api('GET /readings/:id', { params }, { signal });
    if (status !== 'waiting') return inscriptions;
  }
}
