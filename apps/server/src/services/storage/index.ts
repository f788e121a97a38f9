import { defineService } from '../../core/context.ts';
import { diskStorage } from './disk.ts';
import type { Storage } from './storage.ts';

export const storage = defineService<Storage>(diskStorage);
