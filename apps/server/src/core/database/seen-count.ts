import { sql, type RawBuilder } from 'kysely';

/**
 * A stored counter, less what the caller cannot see. `unseen` names the row's `id` once for each such comment or like.
 * It is read once for the whole statement, which costs far less than a question for each row.
 */
export const seenCount = (counter: string, unseen: RawBuilder<unknown>, id: string) =>
  sql<number>`${sql.ref(counter)} - cardinality(array_positions((select ${unseen}), ${sql.ref(id)}))`;
