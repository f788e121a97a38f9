import { ApiError } from '@spotter/domain/api/errors';
import { sql } from 'kysely';
import type { Scope } from '../../core/http/implement.ts';
import { tellStaff } from '../moderation/index.ts';

const liveryOfPost = ({ db }: Scope, postId: string) =>
  db
    .selectFrom('liveries')
    .select(['id', 'registration', 'name'])
    .where('id', '=', sql<string>`(select private.livery_of_post(${postId}))`)
    .executeTakeFirst();

export async function readCheck(scope: Scope, postId: string) {
  const livery = await liveryOfPost(scope, postId);
  if (!livery) return { livery: null, confirms: null };
  const own = await scope.db
    .selectFrom('liveryChecks')
    .select('confirms')
    .where((eb) => eb.and({ postId, memberId: scope.member.id, liveryId: livery.id }))
    .executeTakeFirst();
  return { livery: livery.name, confirms: own?.confirms ?? null };
}

export const removeCheck = ({ db, member }: Scope, postId: string) =>
  db.deleteFrom('liveryChecks').where('postId', '=', postId).where('memberId', '=', member.id).execute();

export async function saveCheck(scope: Scope, postId: string, confirms: boolean) {
  const { db, member } = scope;
  const livery = await liveryOfPost(scope, postId);
  if (!livery) throw new ApiError('not_found', 'This post shows no aircraft of the livery list.');
  if ((await readCheck(scope, postId)).confirms === confirms) return;
  await removeCheck(scope, postId);
  await db.insertInto('liveryChecks').values({ postId, liveryId: livery.id, confirms }).execute();
  if (confirms) return;

  const body = `${livery.registration} · ${livery.name}`;
  await tellStaff(db, {
    link: `/post/${postId}`,
    key: `livery-question:${postId}:${member.id}`,
    actorId: member.id,
    text: {
      de: { title: 'Ein Foto widerspricht der Liste', body },
      en: { title: 'A photo contradicts the livery list', body },
    },
  });
}
