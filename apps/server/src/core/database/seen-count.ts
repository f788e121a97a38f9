import { sql, type RawBuilder } from 'kysely';

const unseen = sql`(select private.unseen_members())`;

/** A stored counter, less what `writtenBy` counts of the members whom the caller cannot see. Most see everyone. */
export const seenCount = (
  counter: string,
  writtenBy: (authors: RawBuilder<unknown>) => RawBuilder<unknown>,
) =>
  sql<number>`${sql.ref(counter)} - case
    when ${sql.ref(counter)} > 0 and cardinality(${unseen}) > 0 then ${writtenBy(unseen)} else 0
  end`;
