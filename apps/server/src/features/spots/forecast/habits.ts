import { ApiError } from '@spotter/domain/api/errors';
import { runwayHabits, type RunwayHabit } from '@spotter/domain/spots/forecast/habits';
import type { Db } from '../../../core/database/connect.ts';
import { runwayNames } from '../layout.ts';

export async function readHabits(db: Db, airport: string) {
  const row = await db
    .selectFrom('runwayHabits')
    .select('habits')
    .where('airport', '=', airport)
    .executeTakeFirst();
  return runwayHabits.parse(row?.habits ?? []);
}

interface HabitsEdit {
  habits: RunwayHabit[];
  seen?: RunwayHabit[];
}

export async function saveHabits(db: Db, airport: string, { habits, seen }: HabitsEdit) {
  const known = await runwayNames(db, airport);
  const unknown = habits
    .flatMap(({ arrivals, departures }) => [...arrivals, ...departures])
    .find((wanted) => !known.includes(wanted));
  if (unknown) throw new ApiError('invalid_input', `${airport} has no runway ${unknown}.`);
  await db.selectFrom('runwayHabits').select('airport').where('airport', '=', airport).forUpdate().execute();
  if (seen && JSON.stringify(seen) !== JSON.stringify(await readHabits(db, airport)))
    throw new ApiError('conflict', `The habits of ${airport} have changed meanwhile.`);
  const stored = { habits: JSON.stringify(habits) };
  await db
    .insertInto('runwayHabits')
    .values({ airport, ...stored })
    .onConflict((known) => known.column('airport').doUpdateSet(stored))
    .execute();
}
