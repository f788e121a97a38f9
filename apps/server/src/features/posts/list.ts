import { registrationKey } from '@spotter/domain/aircraft/registration';
import type { PostFilter } from '@spotter/domain/posts/input';
import { sql } from 'kysely';
import { paginate, type PageRequest } from '../../core/database/paging.ts';
import type { Scope } from '../../core/http/implement.ts';
import { bestOfWeek } from './best.ts';
import { selectPosts, toPost } from './read.ts';

/** Every word must occur, and may be the start of a longer one: "lande" finds "Landeanflug". */
const hasWords = (words: string) =>
  sql<boolean>`words @@ to_tsquery('simple', replace(nullif(ltrim(private.search_words(${words})), ''), ' ', ':* & ') || ':*')`;

const isInAlbum = (id: string) =>
  sql<boolean>`posts.id in (select post_id from public.album_posts where album_id = ${id})`;

export async function listPosts(scope: Scope, query: PostFilter & PageRequest & { album?: string }) {
  const { registration, aircraftType, airline, airport, author, spot, words, album } = query;
  const equals = {
    registrationKey: registration && registrationKey(registration),
    aircraftType,
    airline,
    airport,
    authorId: author,
    spotId: spot,
  };
  const matching = selectPosts(scope, words ? 'private.listedPosts' : 'posts')
    .where(sql<boolean>`listed`)
    .where((where) => where.and(equals))
    .$if(Boolean(album), (posts) => posts.where(isInAlbum(album ?? '')))
    .$if(Boolean(words), (posts) => posts.where(hasWords(words ?? '')));
  const { items, nextCursor } = await paginate(matching, query, ['posts.publishedAt', 'posts.id']);
  return { items: items.map((row) => toPost(scope, row)), nextCursor };
}

export async function listBestPhotos(scope: Scope, airport: string) {
  const rows = await bestOfWeek(selectPosts(scope, 'private.listedPosts'), airport, scope.now).execute();
  return rows.map((row) => toPost(scope, row));
}
