import pLimit from 'p-limit';
import { defineService, type Context } from '../context.ts';
import type { Db } from '../database/connect.ts';

/** All large answers of a process take turns, so that many of them cost other requests no more than one does. */
const turns = defineService(() => pLimit(1));

/** The text from the cursor on, for a millisecond or two of work. The first part has no cursor, the last gives none. */
type ReadPart = (db: Db, cursor?: string) => Promise<{ text: string; nextCursor: string | null }>;
type WithDatabase = <Result>(work: (db: Db) => Promise<Result>) => Promise<Result>;

/**
 * What a handler returns for an answer of any length. It is read part by part as the client takes it, each in a
 * transaction of its own with the caller's rights, so a slow client holds no connection.
 */
export class Streamed {
  readonly #contentType: string;
  readonly #readPart: ReadPart;

  constructor(contentType: string, readPart: ReadPart) {
    this.#contentType = contentType;
    this.#readPart = readPart;
  }

  async *parts(withDatabase: WithDatabase) {
    let cursor: string | undefined;
    do {
      const { text, nextCursor } = await withDatabase((db) => this.#readPart(db, cursor));
      yield text;
      cursor = nextCursor ?? undefined;
    } while (cursor);
  }

  /** A failure of the first part is an error answer. A later one breaks the answer off. */
  async respond({ use }: Context, asCaller: WithDatabase) {
    const parts = this.parts((work) => use(turns)(() => asCaller(work)));
    const encoder = new TextEncoder();
    const first = await parts.next();
    const body = new ReadableStream<Uint8Array>({
      start: (stream) => stream.enqueue(encoder.encode(first.value ?? '')),
      async pull(stream) {
        const { done, value } = await parts.next();
        if (done) stream.close();
        else stream.enqueue(encoder.encode(value));
      },
    });
    return new Response(body, { headers: { 'content-type': this.#contentType } });
  }
}

export const CSV = 'text/csv; charset=utf-8';
