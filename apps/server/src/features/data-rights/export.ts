import { EXPORT_KEPT_DAYS } from '@spotter/domain/data-rights/periods';
import { daysAfter } from '@spotter/domain/time/days-after';
import type { Context } from '../../core/context.ts';
import { isDiskFull } from '../../core/disk-full.ts';
import { storage } from '../../services/storage/index.ts';
import { removeUnused } from '../../services/storage/removal.ts';
import { notify } from '../notifications/index.ts';
import { withArchive } from './archive.ts';
import { exportFolder, exportKey } from './export-state.ts';

const READY = {
  de: {
    title: 'Dein Datenexport ist fertig',
    body: `Du kannst ihn ${EXPORT_KEPT_DAYS} Tage lang herunterladen.`,
  },
  en: { title: 'Your data export is ready', body: `You can download it for ${EXPORT_KEPT_DAYS} days.` },
};

export async function makeExport(context: Context, { exportId }: { exportId: string }) {
  const { db, clock } = context;
  const request = await db
    .selectFrom('dataExports')
    .selectAll()
    .where('id', '=', exportId)
    .executeTakeFirst();
  if (!request || request.bytes !== null) return;

  const files = context.use(storage);
  const key = exportKey(request.memberId, exportId);
  try {
    for (const old of await files.list(exportFolder(request.memberId)))
      if (old !== key) await removeUnused(context, old);
    await withArchive(context, request.memberId, (archive) => files.write(key, archive));
  } catch (error) {
    const failure = isDiskFull(error) ? 'storage_full' : 'internal';
    await db.updateTable('dataExports').set({ failure }).where('id', '=', exportId).execute();
    throw error;
  }

  const stored = {
    bytes: await files.size(key),
    expiresAt: daysAfter(clock.now(), EXPORT_KEPT_DAYS).toISOString(),
    failure: null,
  };
  await db.transaction().execute(async (tx) => {
    await tx.updateTable('dataExports').set(stored).where('id', '=', exportId).execute();
    await notify(tx, {
      to: request.memberId,
      category: 'account',
      link: '/settings/data',
      text: READY,
      key: exportId,
    });
  });
}

export async function removeExpiredExports(context: Context) {
  const { db, clock } = context;
  // Its job went down with every worker that tried it. Marked as failed, it can be asked for again.
  await db
    .updateTable('dataExports')
    .set({ failure: 'internal' })
    .where('bytes', 'is', null)
    .where('failure', 'is', null)
    .where('requestedAt', '<', daysAfter(clock.now(), -1).toISOString())
    .execute();
  const expired = await db
    .selectFrom('dataExports')
    .select(['id', 'memberId'])
    .where('expiresAt', '<=', clock.now().toISOString())
    .execute();
  for (const { id, memberId } of expired) {
    await removeUnused(context, exportKey(memberId, id));
    await db.deleteFrom('dataExports').where('id', '=', id).execute();
  }
}
