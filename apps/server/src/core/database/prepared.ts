import type { CompiledQuery, Kysely, RawBuilder } from 'kysely';
import type { DB } from './tables.generated.ts';

/** By their text. */
export const statementNames = new Map<string, string>();

export interface Statement<Row> {
  compile(db: Kysely<DB>): CompiledQuery<Row>;
  execute(db: Kysely<DB>): Promise<Row[]>;
}

/**
 * For the few statements that run all the time: built once, and on a direct connection planned once. It takes its
 * values as `$1`, `$2` and so on. One plan must suit all values, so a search is no candidate.
 */
export function prepared<Row>(build: (db: Kysely<DB>) => RawBuilder<Row>) {
  let built: CompiledQuery<Row> | undefined;
  return (...parameters: unknown[]): Statement<Row> => {
    function compile(db: Kysely<DB>) {
      built ??= build(db).compile(db);
      if (!statementNames.has(built.sql)) statementNames.set(built.sql, `prepared_${statementNames.size}`);
      return { ...built, parameters };
    }
    return { compile, execute: async (db) => (await db.executeQuery<Row>(compile(db))).rows };
  };
}
