import { randomUUID } from 'node:crypto';
import type { TestMember, TestServer } from '../server.ts';

export interface Scene {
  server: TestServer;
  member: TestMember;
  friend: TestMember;
  stranger: TestMember;
  photo: Buffer;
  /** A text that the member writes, to be found in the export and gone after the purge. */
  write(text: string): string;
  /** A value that no stranger may ever get. */
  secret<Value>(value: Value): Value;
}

/** May return a check that what others made is still there once the member is purged. */
export type Use = (scene: Scene) => Promise<unknown>;

export const fresh = () => ({ id: randomUUID() });
