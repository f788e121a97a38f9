import { defineFormat } from '../storage/record-store';
import type { StoredItem } from './item';

export const outboxFormat = defineFormat<StoredItem>('outbox', []);
