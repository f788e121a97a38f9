import { ReadableStream } from 'node:stream/web';
import { makeZip } from 'client-zip';
import { fileTypeStream } from 'file-type';
import { CompiledQuery, sql } from 'kysely';
import type { Context } from '../../core/context.ts';
import type { Db } from '../../core/database/connect.ts';
import { storage } from '../../services/storage/index.ts';
import { originalKey } from '../attachments/index.ts';

const ROWS_AT_ONCE = 1000;

/** Reads through a cursor, so that a logbook of any length takes the same memory. */
async function* jsonArray(tx: Db, query: string, memberId: string) {
  await tx.executeQuery(CompiledQuery.raw(`declare exported no scroll cursor for ${query}`, [memberId]));
  let separator = '[\n';
  for (;;) {
    const { rows } = await sql<{ json: string }>`fetch ${sql.lit(ROWS_AT_ONCE)} from exported`.execute(tx);
    if (rows.length === 0) break;
    yield separator + rows.map(({ json }) => json).join(',\n');
    separator = ',\n';
  }
  yield separator === '[\n' ? '[]\n' : '\n]\n';
  await sql`close exported`.execute(tx);
}

async function* dataFiles({ db }: Context, memberId: string) {
  const tx = await db.startTransaction().setIsolationLevel('repeatable read').execute();
  try {
    const tables = await tx
      .selectFrom('private.dataCatalogue')
      .selectAll()
      .where('memberRows', 'is not', null)
      .orderBy('tableName')
      .execute();
    const account = {
      tableName: 'auth.account',
      from: '(select id, email, created_at, last_sign_in_at from auth.users)',
    };
    const sources = [
      { ...account, memberRows: 'id = $1' },
      {
        tableName: 'auth.sessions',
        from: '(select user_id, user_agent, created_at, updated_at from auth.sessions)',
        memberRows: 'user_id = $1',
      },
      ...tables.map((table) => ({ ...table, from: table.tableName })),
    ];
    for (const { tableName, from, memberRows } of sources) {
      const name = tableName.replace(/^\w+\./, '');
      // The cast gives $1 its type, whatever the condition does with it.
      const query = `select to_json(${name}.*)::text as json from ${from} as ${name} where $1::uuid is not null and (${memberRows})`;
      yield { name: `data/${name}.json`, input: jsonArray(tx, query, memberId) };
    }
  } finally {
    await tx.rollback().execute();
  }
}

async function* files(context: Context, memberId: string) {
  yield* dataFiles(context, memberId);
  const store = context.use(storage);
  const owned = context.db
    .selectFrom('attachments')
    .select(['id', 'purpose', 'folder'])
    .where('ownerId', '=', memberId);
  for (const { id, purpose, folder } of await owned.orderBy('createdAt').execute()) {
    const key = originalKey({ folder });
    if ((await store.size(key)) === null) continue;
    const input = await fileTypeStream(ReadableStream.from(await store.read(key)));
    yield { name: `media/${purpose}/${id}.${input.fileType?.ext ?? 'bin'}`, input };
  }
}

/** A ZIP file, as a stream, of every table that the catalogue declares and every original file. */
export async function withArchive(
  context: Context,
  memberId: string,
  consume: (archive: ReturnType<typeof makeZip>) => Promise<unknown>,
) {
  const entries = files(context, memberId);
  // A consumer that fails before it reads would leave the transaction open for good.
  await consume(makeZip(entries)).finally(() => entries.return());
}
