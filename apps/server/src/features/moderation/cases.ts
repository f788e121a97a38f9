import type { OwnCase } from '@spotter/domain/moderation/endpoints';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Db } from '../../core/database/connect.ts';
import { paginate, type PageRequest } from '../../core/database/paging.ts';
import type { Scope } from '../../core/http/implement.ts';
import { toAttachment, type StoredAttachment } from '../attachments/index.ts';

const SHOWN_REPORTS = 10;

const cases = (db: Db) =>
  db
    .selectFrom('moderationCases')
    .select(['id', 'targetType', 'excerpt', 'link', 'state', 'reason', 'appeal', 'waitingSince', 'updatedAt'])
    .$narrowType<{ targetType: OwnCase['targetType'] }>();

export const listOwnCases = ({ db, member }: Scope, page: PageRequest) =>
  paginate(cases(db).where('authorId', '=', member.id).where('state', '!=', 'visible'), page, [
    'updatedAt',
    'id',
  ]);

export async function listCases(scope: Scope, { decided, ...page }: PageRequest & { decided: boolean }) {
  const query = cases(scope.db).select((eb) => {
    const reports = eb
      .selectFrom('reports')
      .whereRef('reports.targetType', '=', 'moderationCases.targetType')
      .whereRef('reports.targetId', '=', 'moderationCases.targetId');
    return [
      'authorId',
      sql<string | null>`private.name_for_staff(author_id)`.as('authorName'),
      sql<StoredAttachment[]>`array(
        select private.attachment(file) from unnest(private.case_attachment_ids(id)) as file
      )`.as('attachments'),
      sql<number>`${reports.select(sql`count(*)`.as('count'))}`.as('reportCount'),
      jsonArrayFrom(
        reports.select(['reports.reason', 'note']).orderBy('createdAt', 'desc').limit(SHOWN_REPORTS),
      ).as('reports'),
    ];
  });
  const { items, nextCursor } = await (decided
    ? paginate(query.where('waitingSince', 'is', null), page, ['updatedAt', 'id'])
    : paginate(query.where('waitingSince', 'is not', null), page, ['waitingSince', 'id'], 'asc'));
  const withLinks = items.map((item) => ({
    ...item,
    attachments: item.attachments.map((file) => toAttachment(scope, file)),
  }));
  return { items: withLinks, nextCursor };
}
