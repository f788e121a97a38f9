import { dotted } from '@spotter/domain/text/dotted';
import { html } from 'hono/html';
import { sql } from 'kysely';
import { paginate } from '../../../core/database/paging.ts';
import type { Page } from '../layout.ts';
import { avatar, olderLink, photoGrid, PHOTOS_PER_PAGE, previewOf } from '../parts.ts';
import { selectPhotos } from '../photos.ts';
import type { Visit } from '../visit.ts';

export async function portfolioPage(visit: Visit, id: string): Promise<Page | undefined> {
  const { db, t, cursor } = visit;
  const member = await db
    .selectFrom('private.publicMembers')
    .select(['displayName', 'bio', 'avatarId'])
    .where('id', '=', id)
    .$narrowType<{ displayName: string }>()
    .executeTakeFirst();
  if (!member) return undefined;
  const [{ items, nextCursor }, totals] = await Promise.all([
    paginate(selectPhotos(db).where('authorId', '=', id), { ...PHOTOS_PER_PAGE, cursor }, [
      'publishedAt',
      'id',
    ]),
    db
      .selectFrom('private.publicPosts')
      .select([
        sql<number>`count(*)::int`.as('photos'),
        sql<number>`count(distinct registration_key)::int`.as('aircraft'),
      ])
      .where('authorId', '=', id)
      .executeTakeFirstOrThrow(),
  ]);
  const path = `/member/${id}`;
  const figures = dotted(t.photoCount(totals.photos), t.aircraftCount(totals.aircraft));

  // prettier-ignore
  const body = html`<div class="stack">
    <div class="line large">
      ${avatar(member.displayName, member.avatarId)}
      <div class="tight"><h1>${member.displayName}</h1><p class="muted">${figures}</p></div>
    </div>
    ${member.bio && html`<p class="words">${member.bio}</p>`}
    ${items.length > 0 ? photoGrid(visit, items) : html`<p class="card muted">${t.noPhotos}</p>`}
    ${olderLink(visit, path, nextCursor)}
  </div>`;
  const title = t.photosBy(member.displayName);
  return { path, title, description: dotted(figures, member.bio), picture: previewOf(items[0]), body };
}
