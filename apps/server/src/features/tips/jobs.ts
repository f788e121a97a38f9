import { scanFinished } from '@spotter/domain/sightings/broadcasts';
import { publish } from '../../core/broadcast.ts';
import type { Context } from '../../core/context.ts';
import { defineJob, handle } from '../../core/queue/job.ts';
import { queueUrgent } from '../alerts/jobs.ts';
import { lockMovements, refreshHighlights } from '../sightings/jobs.ts';
import { announce, takeBack } from './announce.ts';
import { forgetIfUnheard, loadTip, place, restate } from './place.ts';

/** As `private.queue_tip` gives it. The tip may be gone. */
interface TipChange {
  tipId: string;
  sightingId?: string;
  moved?: boolean;
  /** The followers who had a push of what no longer holds. */
  told?: string[];
}

const settleJob = defineJob<TipChange>('tips.settle');

/** Brings the movement, Today, the alerts and the channel's followers in line with a tip as it is now. */
async function settle({ db, clock }: Context, { tipId, sightingId: before, moved = false, told }: TipChange) {
  const now = clock.now();
  await db.transaction().execute(async (tx) => {
    await lockMovements(tx);
    const tip = await loadTip(tx, tipId);
    const sightingId = tip && (await place(tx, tip, moved));
    for (const id of new Set([before, sightingId])) if (id) await restate(tx, id, now);
    await refreshHighlights(tx, now);
    // Rules go first, so that the channel leaves out whom they have told.
    await queueUrgent(tx);
    if (tip?.stands && sightingId) await announce(tx, { ...tip, sightingId }, now, { retimed: !!told });
    else if (before && told) await takeBack(tx, before, told, now);
    if (before) await forgetIfUnheard(tx, before);
    await publish(tx, 'community', scanFinished, {});
  });
}

export const tipJobs = [handle(settleJob, settle)];
