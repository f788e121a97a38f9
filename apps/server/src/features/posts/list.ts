import { registrationKey } from '@spotter/domain/aircraft/registration';
import type { PostFilter } from '@spotter/domain/posts/input';
import { sql } from 'kysely';
import { paginate, type PageRequest } from '../../core/database/paging.ts';
import type { Scope } from '../../core/http/implement.ts';
import { selectPosts, toPost } from './read.ts';

/** Every word must occur, and may be the start of a longer one: "lande" finds "Landeanflug". */
const hasWords = (words: string) =>
  sql<boolean>`words @@ to_tsquery('simple', replace(nullif(ltrim(private.search_words(${words})), ''), ' ', ':* & ') || ':*')`;

export async function listPosts(scope: Scope, query: PostFilter & PageRequest) {
  const { registration, aircraftType, airline, airport, author, spot, words } = query;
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
    .$if(Boolean(words), (posts) => posts.where(hasWords(words ?? '')));
  const { items, nextCursor } = await paginate(matching, query, ['posts.publishedAt', 'posts.id']);
  return { items: items.map((row) => toPost(scope, row)), nextCursor };
}
