import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../testing/server.ts';

const server = await startTestServer();
afterAll(server.stop);

const TABLES = `(
  select pg_class.oid, nspname, format('%s.%s', nspname, relname) as name, relrowsecurity, relkind, reloptions
  from pg_class join pg_namespace on pg_namespace.oid = relnamespace
  where nspname in ('public', 'private') and relkind in ('r', 'p', 'v', 'm')
) as tables`;
const REAL_TABLES = `${TABLES} where relkind in ('r', 'p')`;
const FUNCTIONS = `pg_proc join pg_namespace on pg_namespace.oid = pronamespace`;
const FOREIGN_KEYS = `pg_constraint join ${TABLES} on tables.oid = conrelid where contype = 'f'`;

const OFFENDERS = {
  'is declared as member data or shared data': `select name from ${REAL_TABLES}
    and name not in (select table_name from private.data_catalogue)`,
  'has row security': `select name from ${REAL_TABLES} and not relrowsecurity`,
  'has a policy if Supabase exposes it': `select name from ${REAL_TABLES}
    and nspname = 'public' and not exists (select from pg_policy where polrelid = tables.oid)`,
  'has one permissive policy for each action': `select distinct tablename as name
    from pg_policies, unnest('{SELECT,INSERT,UPDATE,DELETE}'::text[]) as action
    where permissive = 'PERMISSIVE' and cmd in (action, 'ALL') group by tablename, action having count(*) > 1`,
  'is closed to signed-out callers': `select name from ${TABLES}
    where has_any_column_privilege('anon', oid, 'select, insert, update') or has_table_privilege('anon', oid, 'delete, truncate')`,
  'is, as an exposed view, run with the rights of its reader': `select name from ${TABLES}
    where nspname = 'public' and relkind in ('v', 'm') and not coalesce(reloptions && '{security_invoker=true,security_invoker=on}', false)`,
  'lets no member set a moderation state': `select name from pg_attribute join ${TABLES} on tables.oid = attrelid
    where attname = 'moderation' and has_column_privilege('authenticated', attrelid, attnum, 'insert, update')`,
  'gives way when a profile is purged': `select conname as name from ${FOREIGN_KEYS}
    and confrelid = 'public.profiles'::regclass and confdeltype not in ('c', 'n')`,
  'is exported if its rows go with a profile': `select name from ${FOREIGN_KEYS}
    and confrelid = 'public.profiles'::regclass and confdeltype = 'c'
    and name in (select table_name from private.data_catalogue where member_rows is null)`,
  'has an index for each foreign key': `select conname as name from ${FOREIGN_KEYS} and not exists (
    select from pg_index where indrelid = conrelid and (indkey::smallint[])[0:cardinality(conkey) - 1] @> conkey)`,
};

test.each(Object.entries(OFFENDERS))('every table %s', async (_, query) => {
  const { rows } = await sql.raw(query).execute(server.db);
  expect(rows.map(({ name }) => name)).toEqual([]);
});

test('no function is exposed, and each pins its search path', async () => {
  const { rows } = await sql
    .raw(
      `select proname from ${FUNCTIONS} where nspname = 'public'
       or (nspname = 'private' and prokind <> 'a' and coalesce(proconfig::text, '') not like '%search_path=%')`,
    )
    .execute(server.db);
  expect(rows).toEqual([]);
});

test("each table's condition for a member's rows is valid", async () => {
  const tables = await server.db
    .selectFrom('private.dataCatalogue')
    .selectAll()
    .where('memberRows', 'is not', null)
    .execute();
  expect(tables).not.toEqual([]);
  for (const { tableName, memberRows } of tables) {
    const condition = memberRows.replaceAll('$1', `('${randomUUID()}'::uuid)`);
    const { rows } = await sql.raw(`select 1 from ${tableName} where ${condition}`).execute(server.db);
    expect(rows, tableName).toEqual([]);
  }
});

// Such a body fixes the order of columns, and a migration adds a column at the end, wherever the schema declares it.
test("no function with a parsed body returns a table's rows", async () => {
  const { rows } = await sql`
    select proname from ${sql.raw(FUNCTIONS)} join pg_class on reltype = prorettype
    where nspname = 'private' and prosqlbody is not null and relkind = 'r'
  `.execute(server.db);
  expect(rows).toEqual([]);
});
