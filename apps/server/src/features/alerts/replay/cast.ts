import { randomUUID } from 'node:crypto';
import { parseRegistration } from '@spotter/domain/aircraft/registration';
import { sql } from 'kysely';
import type { Db } from '../../../core/database/connect.ts';
import { UserError } from '../../../core/user-error.ts';
import { ruleRow } from '../rules.ts';
import type { Recording } from './recording.ts';

export async function replaceLiveries(db: Db, liveries: Recording['liveries']) {
  const rows = liveries.map(({ registration: typed, livery: name }) => {
    const registration = parseRegistration(typed);
    if (!registration) throw new UserError(`The livery list has "${typed}", which is not a registration.`);
    return { registration, name };
  });
  await db.deleteFrom('liveries').execute();
  await sql`
    insert into liveries (registration, name)
    select * from json_to_recordset(${JSON.stringify(rows)}) as livery (registration text, name text)
    on conflict do nothing
  `.execute(db);
}

/** A premium member with just these rules, and one device whose address is the returned id. */
export async function addUser(db: Db, { nightMode, rules }: Recording['users'][number]) {
  const userId = randomUUID();
  await sql`insert into auth.users (id, email) values (${userId}, ${`${userId}@replay.example`})`.execute(db);
  await db
    .updateTable('profiles')
    .set({ premiumUntil: '9999-01-01T00:00:00Z' })
    .where('id', '=', userId)
    .execute();
  await db
    .updateTable('notificationSettings')
    .set(
      nightMode && nightMode.start !== nightMode.end
        ? { nightStart: nightMode.start, nightEnd: nightMode.end }
        : { nightMode: false },
    )
    .where('userId', '=', userId)
    .execute();
  await db.insertInto('private.pushDevices').values({ userId, kind: 'expo', address: userId }).execute();
  for (const rule of rules)
    await db
      .insertInto('alertRules')
      .values({ userId, ...ruleRow(rule) })
      .execute();
  return userId;
}
