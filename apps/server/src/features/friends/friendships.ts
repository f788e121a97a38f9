import type { Friendship, RelatedMember } from '@spotter/domain/friends/endpoints';
import { SHOWN_STATES } from '@spotter/domain/moderation/states';
import { sql } from 'kysely';
import type { Scope } from '../../core/http/implement.ts';
import { summaryColumns, toMemberSummary } from '../account/index.ts';
import { markLinkRead } from '../notifications/index.ts';
import { tellOfFriendship } from './notices.ts';

const SEARCH_RESULTS = 20;
const SUGGESTIONS = 5;
const LATEST_POSTS = 200;

/** Row security leaves only the caller's friendships, so one end is enough to name a pair. */
const withMember = (id: unknown) => sql<boolean>`${id} in (requester_id, addressee_id)`;

function otherMembers({ db, member }: Scope) {
  return db
    .selectFrom('profiles')
    .leftJoin('friendships', (join) => join.on(withMember(sql.ref('profiles.id'))))
    .select([...summaryColumns, 'homeAirport'])
    .select(
      sql<Friendship>`case when accepted then 'friends' when requester_id = profiles.id then 'received'
        when addressee_id = profiles.id then 'sent' else 'none' end`.as('friendship'),
    )
    .where('profiles.id', '!=', member.id);
}

async function load(scope: Scope, query: ReturnType<typeof otherMembers>): Promise<RelatedMember[]> {
  const rows = await query.orderBy('displayName').execute();
  return rows.map((row) => ({ ...row, ...toMemberSummary(scope, row) }));
}

export function listFriends(scope: Scope) {
  const related = sql<boolean>`profiles.id = any (array(select unnest(array[requester_id, addressee_id]) from friendships))`;
  return load(scope, otherMembers(scope).where(related));
}

export function findMembers(scope: Scope, name: string) {
  const position = (column: string) => sql`strpos(${sql.raw(column)}, private.fold(${name}))`;
  // Enough to be left with a full list without the caller and those whom they cannot see.
  const best = sql`array(
    select id from private.member_names where folded_name like private.containing(private.fold(${name}))
    order by ${position('folded_name')}, folded_name collate "C"
    limit ${SEARCH_RESULTS + 1} + cardinality(private.unseen_members())
  )`;
  const matches = otherMembers(scope).where(sql<boolean>`profiles.id = any (${best})`);
  return load(scope, matches.orderBy(position('private.fold(display_name)')).limit(SEARCH_RESULTS));
}

export function suggestFriends(scope: Scope) {
  const authors = sql`array(select author_id from posts where listed order by published_at desc limit ${LATEST_POSTS})`;
  const ownAirport = sql`(select home_airport from profiles where id = ${scope.member.id})`;
  const strangers = otherMembers(scope)
    .where(sql<boolean>`profiles.id = any (${authors})`)
    .where('profiles.moderation', 'in', SHOWN_STATES)
    .where('accepted', 'is', null)
    .orderBy(sql`home_airport = ${ownAirport} is not true`);
  return load(scope, strangers.limit(SUGGESTIONS));
}

export async function befriend(scope: Scope, id: string): Promise<Friendship> {
  const { db, member } = scope;
  // Two members who ask each other at the same moment become friends.
  await sql`select pg_advisory_xact_lock(hashtext(${[member.id, id].sort().join()}))`.execute(db);
  const { friendship } = await otherMembers(scope).where('profiles.id', '=', id).executeTakeFirstOrThrow();
  if (friendship === 'none') {
    await db.insertInto('friendships').values({ addresseeId: id }).execute();
    await tellOfFriendship(scope, id, 'sent');
    return 'sent';
  }
  if (friendship === 'received') {
    await db.updateTable('friendships').set({ accepted: true }).where('requesterId', '=', id).execute();
    await tellOfFriendship(scope, id, 'friends');
    await markLinkRead(db, '/friends');
    return 'friends';
  }
  return friendship;
}

export async function unfriend({ db, member }: Scope, id: string) {
  if (id !== member.id) await db.deleteFrom('friendships').where(withMember(id)).execute();
}
