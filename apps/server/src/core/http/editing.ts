import { sql } from 'kysely';
import type { z } from 'zod';
import type { DB } from '../database/tables.generated.ts';
import type { Scope } from './implement.ts';
import { parseBody } from './input.ts';

type Write<Body> = Scope & { params: { id: string }; body: Body };

/**
 * Makes a PATCH from the handler of a PUT: it lays the sent fields over the record as it is now, and saves the whole
 * under the PUT's rules. What is gone, or is not the caller's to change, is not found.
 */
export function editing<Schema extends z.ZodObject, Result>(
  table: keyof DB,
  schema: Schema,
  save: (write: Write<z.output<Schema>>) => Promise<Result>,
  /** For a record whose fields are not simply its row's columns. */
  read?: (edit: Write<Partial<z.output<Schema>>>, id: string) => Promise<object>,
) {
  return async (edit: Write<Partial<z.output<Schema>>>) => {
    const columns = read ? ['id'] : Object.keys(schema.shape);
    // The lock keeps another edit or a deletion from coming between reading and saving.
    const row = await edit.db
      .selectFrom(sql.table(table).as('edited'))
      .select(columns.map((name) => sql.ref(name).as(name)))
      .where(sql.ref('id'), '=', edit.params.id)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow();
    const record = (await read?.(edit, edit.params.id)) ?? row;
    return save({ ...edit, body: parseBody(schema, { ...record, ...edit.body }) });
  };
}

/** The input of a PUT that saves the record with this id. */
export type Saving<Schema extends z.ZodType> = Write<z.output<Schema>>;
