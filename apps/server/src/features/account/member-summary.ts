import type { MemberSummary } from '@spotter/domain/account/member';
import type { Context } from '../../core/context.ts';
import type { Scope } from '../../core/http/implement.ts';
import { pictureLink } from '../attachments/index.ts';

type Reader = Pick<Context, 'db' | 'use'>;

/** Select these where a query joins `profiles` anyway, and pass the row to `toMemberSummary`. */
export const summaryColumns = ['profiles.id', 'profiles.displayName', 'profiles.avatarId'] as const;

export function toMemberSummary(
  reader: Pick<Reader, 'use'>,
  row: { id: string; displayName: string; avatarId: string | null },
): MemberSummary {
  return { id: row.id, displayName: row.displayName, avatarUrl: pictureLink(reader, row.avatarId, 'thumb') };
}

/** Looks up many members in one query. Those who are gone, or whom the caller may not see, give null. */
export async function memberSummaries(reader: Reader, ids: (string | null)[]) {
  const wanted = [...new Set(ids)].filter((id) => id !== null);
  const rows = wanted.length
    ? await reader.db.selectFrom('profiles').select(summaryColumns).where('id', 'in', wanted).execute()
    : [];
  const byId = new Map<string | null, MemberSummary>(
    rows.map((row) => [row.id, toMemberSummary(reader, row)]),
  );
  return (id: string | null) => byId.get(id) ?? null;
}

/** The caller's name, for a notice of what they did. */
export async function ownName({ db, member }: Scope) {
  const { displayName } = await db
    .selectFrom('profiles')
    .select('displayName')
    .where('id', '=', member.id)
    .executeTakeFirstOrThrow();
  return displayName;
}

/** Replaces each row's `authorId` with its `author`. */
export async function withAuthors<Row extends { authorId: string | null }>(reader: Reader, rows: Row[]) {
  const summaryOf = await memberSummaries(
    reader,
    rows.map(({ authorId }) => authorId),
  );
  return rows.map(({ authorId, ...row }) => ({ ...row, author: summaryOf(authorId) }));
}
