import type { CompiledQuery, Kysely, RawBuilder } from 'kysely';
import type { DB } from './tables.generated.ts';

/** By their text. */
export const statementNames = new Map<string, string>();

/**
 * For the few statements that run all the time: built once, and on a direct connection planned once. It takes its
 * values as `$1`, `$2` and so on. One plan must suit all values, so a search is no candidate.
 */
export function prepared<Row>(build: (db: Kysely<DB>) => RawBuilder<Row>) {
  let statement: CompiledQuery<Row> | undefined;
  return async (db: Kysely<DB>, ...parameters: unknown[]) => {
    if (!statement) {
      statement = build(db).compile(db);
      if (!statementNames.has(statement.sql))
        statementNames.set(statement.sql, `prepared_${statementNames.size}`);
    }
    return (await db.executeQuery<Row>({ ...statement, parameters })).rows;
  };
}
