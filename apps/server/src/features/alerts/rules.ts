import { readSubject } from '@spotter/domain/alerts/kinds';
import { PREVIEW_DAYS, type Rule, type RuleInput, type RuleKind } from '@spotter/domain/alerts/rule';
import { ApiError } from '@spotter/domain/api/errors';
import { sql } from 'kysely';
import type { Db } from '../../core/database/connect.ts';
import type { Scope } from '../../core/http/implement.ts';
import { enqueue } from '../../core/queue/job.ts';
import { unscannedAmong } from '../sightings/index.ts';
import { memberCheckJob } from './queue.ts';
import { refuseFlightNumber, refuseUseless } from './refusals.ts';

const columns = [
  'id',
  'kind',
  'value',
  'airline',
  'label',
  'specials',
  'airports',
  'leadHours',
  'direction',
  'exclude',
  'wakeMe',
  'newOnly',
  'skipRegulars',
  'confirmedOnly',
  'takeOff',
  'active',
  'automatic',
] as const;

function subjectOf({ kind, value }: { kind: RuleKind; value: string }, field: string) {
  const subject = readSubject(kind, value);
  if (!subject)
    throw new ApiError(`unknown_${kind}`, `"${value}" is not a known ${kind}.`, { [field]: 'unknown' });
  return { kind, ...subject };
}

/** A rule as it is stored, with each name turned into its code. */
export function ruleRow(input: RuleInput) {
  const exclude = input.exclude.map((exclusion) => subjectOf(exclusion, 'exclude'));
  return {
    ...input,
    ...subjectOf(input, 'value'),
    airline: input.kind === 'type' ? input.airline : null,
    takeOff: input.kind === 'registration' && input.takeOff,
    airports: [...new Set(input.airports)],
    exclude: JSON.stringify(exclude),
  };
}

export async function listRules(scope: Scope) {
  const { db } = scope;
  const [rules, { held }] = await Promise.all([
    db
      .selectFrom('alertRules')
      .select(columns)
      .orderBy('automatic', 'desc')
      .orderBy('createdAt')
      .orderBy('id')
      .execute(),
    db.selectNoFrom(sql<number>`private.own_held_alerts()`.as('held')).executeTakeFirstOrThrow(),
  ]);
  const unscanned = await unscannedAmong(scope, [...new Set(rules.flatMap(({ airports }) => airports))]);
  return { rules: rules as Rule[], held, unscanned };
}

async function thenCheck(scope: Scope, saved: Rule) {
  await refuseUseless(scope, saved);
  if (saved.active) await enqueue(scope.db, memberCheckJob, { memberId: scope.member.id });
  return saved;
}

export async function saveRule(scope: Scope, id: string, input: RuleInput) {
  await refuseFlightNumber(scope.db, input);
  const row = ruleRow(input);
  const saved = await scope.db
    .insertInto('alertRules')
    .values({ id, ...row })
    .onConflict((known) => known.column('id').doUpdateSet(row))
    .returning(columns)
    .$castTo<Rule>()
    .executeTakeFirstOrThrow();
  return thenCheck(scope, saved);
}

export async function setActive(scope: Scope, id: string, active: boolean) {
  const saved = await scope.db
    .updateTable('alertRules')
    .set({ active })
    .where('id', '=', id)
    .returning(columns)
    .$castTo<Rule>()
    .executeTakeFirstOrThrow();
  return active ? thenCheck(scope, saved) : saved;
}

export function previewRule(db: Db, input: RuleInput) {
  const { kind, value, airline, specials, airports, direction, exclude, ...flags } = ruleRow(input);
  const draft = JSON.stringify({
    ...{ kind, value, airline, specials, airports, direction },
    exclude: JSON.parse(exclude),
    new_only: flags.newOnly,
    skip_regulars: flags.skipRegulars,
    confirmed_only: flags.confirmedOnly,
  });
  const preview = sql<{ count: number; days: number }>`private.preview_rule(${draft}, ${PREVIEW_DAYS})`;
  return db.selectFrom(preview.as('preview')).selectAll().executeTakeFirstOrThrow();
}
