import { sql } from 'kysely';

/** For a `returning` list: the transaction's commit does not wait for the disk, so a crash of Postgres can undo it. */
export const unsynced = sql`set_config('synchronous_commit', 'off', true)`;
