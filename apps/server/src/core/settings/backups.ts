import { z } from 'zod';

export const backupSettings = {
  BACKUP_DIR: z
    .string()
    .optional()
    .describe('Turns on a backup every night, each in a new folder in this one.'),
  BACKUP_HOUR: z.coerce
    .number()
    .int()
    .min(0)
    .max(23)
    .default(3)
    .describe('It starts at half past this hour, in Berlin time.'),
  BACKUPS_KEPT: z.coerce
    .number()
    .int()
    .min(1)
    .default(7)
    .describe('How many of the nightly backups are kept.'),
};
