import { isFlightNumber } from '@spotter/domain/aircraft/is-flight-number';
import { registrationKey } from '@spotter/domain/aircraft/registration';
import { leavesNothing } from '@spotter/domain/alerts/kinds';
import type { Rule, RuleInput } from '@spotter/domain/alerts/rule';
import { ApiError } from '@spotter/domain/api/errors';
import { sql } from 'kysely';
import type { Db } from '../../core/database/connect.ts';
import type { Scope } from '../../core/http/implement.ts';
import { unscannedAmong } from '../sightings/index.ts';

// A rule that cannot fire would leave its member waiting for ever.

/** Needs the text as it was typed, since a dash tells EK-412 from EK412. */
export async function refuseFlightNumber(db: Db, { kind, value }: RuleInput) {
  if (kind !== 'registration' || !isFlightNumber(value)) return;
  const known = await db
    .selectFrom('aircraft')
    .select('key')
    .where('key', '=', registrationKey(value))
    .executeTakeFirst();
  if (!known)
    throw new ApiError('flight_number', `${value} is a flight number, not a registration.`, {
      value: 'flight number',
    });
}

const sameSet = (column: string) =>
  sql.raw(`one.${column} <@ twin.${column} and one.${column} @> twin.${column}`);

/** Of two rules that differ only in their lead, one never gives an alert of its own. */
const twinOf = (db: Db, id: string) =>
  db
    .selectFrom(['alertRules as one', 'alertRules as twin'])
    .select('twin.id')
    .where('one.id', '=', id)
    .where(
      sql<boolean>`twin.id <> one.id and twin.user_id = one.user_id and one.active and twin.active
        and (one.match_key, one.airline, one.direction, one.wake_me, one.new_only, one.skip_regulars, one.confirmed_only, one.take_off)
          is not distinct from
          (twin.match_key, twin.airline, twin.direction, twin.wake_me, twin.new_only, twin.skip_regulars, twin.confirmed_only, twin.take_off)
        and ${sameSet('airports')} and ${sameSet('excluded_keys')} and (one.kind <> 'livery' or ${sameSet('specials')})`,
    )
    .executeTakeFirst();

/** For a rule that was just written: a refusal undoes that, and its write has made parallel requests take turns. */
export async function refuseUseless(scope: Scope, rule: Rule) {
  const [unscanned] = await unscannedAmong(scope, rule.airports);
  if (unscanned)
    throw new ApiError('airport_not_scanned', `${unscanned} is not scanned.`, { airports: 'not scanned' });
  const isOwnAirline = ({ kind, value }: Rule['exclude'][number]) =>
    kind === 'airline' && value === rule.airline;
  if (rule.exclude.some((exclusion) => leavesNothing(exclusion, rule) || isOwnAirline(exclusion)))
    throw new ApiError('excludes_itself', 'The rule excludes all that it asks for.');
  if (await twinOf(scope.db, rule.id))
    throw new ApiError('duplicate_rule', 'The same rule is active already.');
}
