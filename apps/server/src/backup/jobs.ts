import { mkdir, readdir, rm } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import type { Context } from '../core/context.ts';
import { schedule } from '../core/queue/job.ts';
import type { Settings } from '../core/settings/index.ts';
import { warnOfOldBackup } from './age.ts';
import { backUp } from './back-up.ts';

const NIGHTLY = /^nightly-[\d-]+T\d+Z$/;
/** What a backup leaves when it is killed. */
const UNFINISHED = /^nightly-[\d-]+T\d+Z\.unfinished-\w+$/;
const TIMEOUT_SECONDS = 20 * 3600;

async function backUpNightly(context: Context, parent: string) {
  const { clock, settings } = context;
  const name = `nightly-${clock
    .now()
    .toISOString()
    .replace(/:|\.\d+/g, '')}`;
  await mkdir(parent, { recursive: true, mode: 0o700 });
  const earlier = (await readdir(parent)).sort().reverse();
  await backUp(context, join(parent, name));

  // Only once there is a new one.
  const surplus = earlier.filter((each) => NIGHTLY.test(each)).slice(settings.BACKUPS_KEPT - 1);
  for (const each of [...surplus, ...earlier.filter((each) => UNFINISHED.test(each))])
    await rm(join(parent, each), { recursive: true, force: true });
}

export function backupJobs({ BACKUP_DIR, BACKUP_HOUR, DEMO }: Settings) {
  const watch = schedule('backup.watch', '0 9 * * *', warnOfOldBackup);
  if (!BACKUP_DIR || DEMO) return [watch];
  const make = (context: Context) => backUpNightly(context, resolve(BACKUP_DIR));
  return [
    watch,
    schedule('backup.make', `30 ${BACKUP_HOUR} * * *`, make, { timeoutSeconds: TIMEOUT_SECONDS }),
  ];
}
