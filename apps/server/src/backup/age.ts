import type { Context } from '../core/context.ts';
import { Warning } from '../doctor/warning.ts';
import { tellAdmins } from '../features/moderation/index.ts';
import { backupState } from './state.ts';

/** The doctor's finding. */
export async function backupAge(context: Context) {
  const { last, days, isOverdue } = await backupState(context);
  if (!isOverdue) return last ? `the last is ${last.folder}, of ${last.madeAt}` : 'none yet';
  const finding = last ? `The last backup is ${days} days old.` : 'There is no backup on record.';
  throw new Warning(`${finding} Run "backup", or set BACKUP_DIR.`);
}

/** Once a week for as long as it is overdue. */
export async function warnOfOldBackup(context: Context) {
  const { last, days, isOverdue } = await backupState(context);
  if (!isOverdue) return;
  await tellAdmins(context.db, {
    link: '/admin/storage',
    text: {
      de: {
        title: 'Ein Backup ist fällig',
        body: last ? `Das letzte ist ${days} Tage alt.` : 'Es ist keines verzeichnet.',
      },
      en: {
        title: 'A backup is overdue',
        body: last ? `The last is ${days} days old.` : 'There is none on record.',
      },
    },
    key: `backup:${last?.madeAt ?? 'none'}:${Math.floor(days / 7)}`,
  });
}
