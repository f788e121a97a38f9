import type { DataExport } from '@spotter/domain/data-rights/endpoints';
import { HOUR_MS } from '@spotter/domain/time/units';
import type { Scope } from '../../core/http/implement.ts';
import { storage } from '../../services/storage/index.ts';

const LINK_MS = HOUR_MS;

export const exportFolder = (memberId: string) => `exports/${memberId}/`;
export const exportKey = (memberId: string, exportId: string) =>
  `${exportFolder(memberId)}${exportId}/spotter-export.zip`;

export async function readExport({ db, member, now, use }: Scope): Promise<DataExport> {
  const latest = await db.selectFrom('dataExports').selectAll().executeTakeFirst();
  if (!latest) return { status: 'none' };
  if (latest.failure) return { status: 'failed', failure: latest.failure as 'storage_full' | 'internal' };
  if (latest.bytes === null || latest.expiresAt === null) return { status: 'preparing' };
  if (new Date(latest.expiresAt) <= now) return { status: 'none' };
  const url = await use(storage).downloadUrl(exportKey(member.id, latest.id), {
    expiresAt: new Date(now.getTime() + LINK_MS),
  });
  return { status: 'ready', url, bytes: latest.bytes, keptUntil: latest.expiresAt };
}
