import { defineService } from '../../core/context.ts';
import { diskStorage } from './disk.ts';
import { cloudStorage } from './gcs.ts';
import type { Storage } from './storage.ts';

export const storage = defineService<Storage>((context) =>
  context.settings.GCS_BUCKET ? cloudStorage(context) : diskStorage(context),
);
