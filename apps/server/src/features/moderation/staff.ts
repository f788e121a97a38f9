import type { ManagedMember } from '@spotter/domain/moderation/endpoints';
import { sql } from 'kysely';
import type { Db } from '../../core/database/connect.ts';
import { paginate, type PageRequest } from '../../core/database/paging.ts';

export function listMembers(db: Db, { q, ...page }: PageRequest & { q: string }) {
  const members = db
    .selectFrom(sql<ManagedMember>`private.members_for_staff`.as('members'))
    .select(['id', 'displayName', 'role', 'premium', 'suspended', 'createdAt'])
    .$if(q !== '', (all) => all.where(sql<boolean>`folded_name like private.containing(private.fold(${q}))`));
  return paginate(members, page, ['createdAt', 'id']);
}

export function listStaffActions(db: Db, page: PageRequest) {
  const targetId = sql`case when target ~ '^[0-9a-f-]{36}$' then target::uuid end`;
  const actions = db.selectFrom('staffActions').select([
    'id',
    'action',
    'outcome',
    'createdAt',
    sql<string | null>`private.name_for_staff(actor_id)`.as('actorName'),
    sql<string | null>`coalesce(
      private.name_for_staff(${targetId}), (select left(excerpt, 80) from moderation_cases where id = ${targetId})
    )`.as('subject'),
  ]);
  return paginate(actions, page, ['id']);
}
