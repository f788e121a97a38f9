import { defineFormat } from '@/platform/storage/record-store';
import type { Draft } from './draft';

/** Also of the copy that travels with a post in the outbox. */
export const draftFormat = defineFormat<Draft>('drafts', []);
