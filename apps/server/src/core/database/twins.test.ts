// The app has no database and the database no TypeScript, so these rules stand in both.
import { parseRegistration, registrationKey } from '@spotter/domain/aircraft/registration';
import { fold } from '@spotter/domain/text/fold';
import * as fc from 'fast-check';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../testing/server.ts';

const { context, stop } = await startTestServer();
afterAll(stop);

const textsOf = (letters) =>
  fc.sample(fc.string({ unit: fc.constantFrom(...letters), maxLength: 9 }), { seed: 7, numRuns: 4000 });

async function inSql(expression, column, texts) {
  const { rows } = await sql`
    select ${sql.raw(expression)} as result from unnest(${texts}::text[]) as given (${sql.ref(column)})
  `.execute(context.db);
  return rows.map(({ result }) => result);
}

test('every column that holds a registration key computes it as the domain does', async () => {
  const spelled = [
    '54+01',
    'A9C-FG',
    ...(await textsOf('abdnDN0145-+ ')).flatMap((text) => parseRegistration(text) ?? []),
  ];
  const { rows } = await sql`
    select distinct generation_expression from information_schema.columns
    where table_schema in ('public', 'private') and column_name in ('key', 'registration_key') and generation_expression ~ 'registration'
  `.execute(context.db);
  expect(rows.length).toBeGreaterThan(1);
  for (const { generationExpression } of rows)
    expect(await inSql(generationExpression, 'registration', spelled)).toEqual(spelled.map(registrationKey));
});

test('names are folded alike', async () => {
  const names = await textsOf("aeouAEUäöüÄÖÜßéèçñåøØłŁæÆœðđıþšİğ1 -./'");
  expect(await inSql('btrim(private.search_words(name))', 'name', names)).toEqual(names.map(fold));
});
