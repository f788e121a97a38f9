import type { Me, Profile } from '@spotter/domain/account/endpoints';
import { SHOWN_STATES } from '@spotter/domain/moderation/states';
import { sql, type Selectable } from 'kysely';
import type { Profiles } from '../../core/database/tables.generated.ts';
import type { Scope } from '../../core/http/implement.ts';
import { summaryColumns, toMemberSummary } from './member-summary.ts';

const publicColumns = [...summaryColumns, 'bio', 'homeAirport', 'role', 'createdAt'] as const;

export async function readProfile(scope: Scope, id: string): Promise<Profile> {
  const row = await scope.db
    .selectFrom('profiles')
    .select(publicColumns)
    .where('id', '=', id)
    .$if(id !== scope.member.id, (others) => others.where('moderation', 'in', SHOWN_STATES))
    .executeTakeFirstOrThrow();
  return { ...row, ...toMemberSummary(scope, row) };
}

export async function readMe(scope: Scope): Promise<Me> {
  const { withheldName, withheldBio, ...row } = await scope.db
    .selectFrom(sql<Selectable<Profiles>>`private.own_profile()`.as('profiles'))
    .select(publicColumns)
    .select(['language', 'timeZone', 'premiumUntil', 'termsAcceptedAt', 'suspendedAt', 'deletionRequestedAt'])
    .select(['isPublic', 'withheldName', 'withheldBio'])
    .executeTakeFirstOrThrow();
  const own = { ...row, displayName: withheldName ?? row.displayName, bio: withheldBio ?? row.bio };
  return { ...own, ...toMemberSummary(scope, own), premium: scope.member.premium };
}
