import type { ApiKey, ApiRequest } from '@spotter/domain/api/client';
import type { Call } from '../data/changes';
import type { KeptFile } from '../storage/types';

export type { Call };

/** An API call to make later. It may be made more than once, so it must be safe to repeat. */
export const call = <Key extends ApiKey>(key: Key, request: ApiRequest<Key>) => ({ key, request }) as Call;

export interface Upload {
  /** Announces the files, and answers which of them are missing. Each retry repeats it. */
  start: Call;
  /** From the file store. They are dropped once the item is sent or discarded. */
  files: KeptFile[];
  finish: Call;
  /** Asked until processing has ended. Without it, the item does not wait for that. */
  check?: Call;
}

export interface NewItem {
  /** Lanes never wait for each other; within one, items go in order. Such as `chat:<id>`. */
  lane: string;
  /** An item with the same id is replaced. */
  id?: string;
  uploads?: Upload[];
  /** Stored files that are not sent, but dropped with the item: the originals of edited photos. */
  companions?: string[];
  /** Made after the uploads. */
  call?: Call;
  /** Replaces the lane's earlier items, for a switch such as a like. */
  latestOnly?: boolean;
  /** Names the item in the settings' list, in the member's language. */
  label?: string;
  /** JSON for the screen that shows the item as pending. */
  meta?: unknown;
}

export interface StoredItem extends NewItem {
  id: string;
  /** Milliseconds; also the order within a lane. */
  createdAt: number;
  attempts: number;
  /** The error code of the last attempt. */
  error: string | null;
  failed: boolean;
  /** The files that it failed on, by id, where the server has named them. */
  refusedFiles?: string[];
  /** Some of it may have reached the server, so that discarding it has to take that back. */
  begun?: boolean;
}

export interface Activity {
  status: 'sending' | 'processing';
  sentBytes: Record<string, number>;
}

export interface OutboxItem<Meta = unknown> extends StoredItem {
  meta: Meta;
  status: 'waiting' | 'failed' | Activity['status'];
  waitsFor: 'network' | 'wifi' | null;
  /** By file id. */
  sentBytes: Activity['sentBytes'];
}

export const filesOf = (item: NewItem) => item.uploads?.flatMap(({ files }) => files) ?? [];
