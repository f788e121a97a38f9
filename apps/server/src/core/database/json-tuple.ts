import { sql, type Expression } from 'kysely';

/** For a value that is read all the time. Without keys, it takes a third less to write, send and parse. */
export const jsonTuple = <Values extends unknown[]>(
  ...values: { [Place in keyof Values]: Expression<Values[Place]> }
) => sql<Values>`json_build_array(${sql.join(values)})`;
