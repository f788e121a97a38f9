import { randomUUID } from 'node:crypto';
import pg from 'pg';

/** A fresh copy of the database at `templateUrl`, to which nothing may be connected. */
export async function copyDatabase(templateUrl: string) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const urlOf = (database: string) => new URL(database, templateUrl).href;

  async function administer(statement: string) {
    const client = new pg.Client(urlOf('template1'));
    await client.connect();
    await client.query(statement).finally(() => client.end());
  }

  await administer(
    `create database ${name} template ${new URL(templateUrl).pathname.slice(1)} strategy file_copy`,
  );
  return { url: urlOf(name), drop: () => administer(`drop database ${name} with (force)`) };
}
