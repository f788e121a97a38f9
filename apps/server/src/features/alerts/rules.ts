import { PREVIEW_DAYS, type Rule, type RuleInput, type RuleKind } from '@spotter/domain/alerts/rule';
import { readSubject } from '@spotter/domain/alerts/subject';
import { ApiError } from '@spotter/domain/api/errors';
import { sql } from 'kysely';
import type { Db } from '../../core/database/connect.ts';
import type { Scope } from '../../core/http/implement.ts';
import { enqueue } from '../../core/queue/job.ts';
import { memberCheckJob } from './queue.ts';

const columns = [
  'id',
  'kind',
  'value',
  'label',
  'airports',
  'leadHours',
  'direction',
  'exclude',
  'wakeMe',
  'newOnly',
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
    airports: [...new Set(input.airports)],
    exclude: JSON.stringify(exclude),
  };
}

export async function listRules(db: Db) {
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
  return { rules: rules as Rule[], held };
}

async function thenCheck({ db, member }: Scope, saved: { active: boolean }) {
  if (saved.active) await enqueue(db, memberCheckJob, { memberId: member.id });
  return saved as Rule;
}

/** A rule for an airport that is never scanned would stay silent for ever. */
async function refuseUnscanned(db: Db, airports: string[]) {
  const scanned = await db.selectFrom('airports').select('code').where('watched', '=', true).execute();
  const unscanned = airports.find((airport) => !scanned.some(({ code }) => code === airport));
  if (unscanned)
    throw new ApiError('airport_not_scanned', `${unscanned} is not scanned.`, { airports: 'not scanned' });
}

export async function saveRule(scope: Scope, id: string, input: RuleInput) {
  await refuseUnscanned(scope.db, input.airports);
  const row = ruleRow(input);
  const saved = await scope.db
    .insertInto('alertRules')
    .values({ id, ...row })
    .onConflict((known) => known.column('id').doUpdateSet(row))
    .returning(columns)
    .executeTakeFirstOrThrow();
  return thenCheck(scope, saved);
}

export async function setActive(scope: Scope, id: string, active: boolean) {
  const saved = await scope.db
    .updateTable('alertRules')
    .set({ active })
    .where('id', '=', id)
    .returning(columns)
    .executeTakeFirstOrThrow();
  return thenCheck(scope, saved);
}

export function previewRule(db: Db, input: RuleInput) {
  const { kind, value, airports, direction, exclude } = ruleRow(input);
  const preview = sql<{ count: number; days: number }>`
    private.preview_rule(${kind}, ${value}, ${airports}, ${direction}, ${exclude}, ${input.newOnly}, ${PREVIEW_DAYS})
  `;
  return db.selectFrom(preview.as('preview')).selectAll().executeTakeFirstOrThrow();
}
