import type { RsvpAnswer } from '@spotter/domain/events/endpoints';
import type { Db } from '../../core/database/connect.ts';
import { paginate, type PageRequest } from '../../core/database/paging.ts';
import type { Scope } from '../../core/http/implement.ts';
import { summaryColumns, toMemberSummary } from '../account/index.ts';

export const answer = (db: Db, eventId: string, given: RsvpAnswer) =>
  db
    .insertInto('rsvps')
    .values({ eventId, answer: given })
    .onConflict((known) => known.columns(['eventId', 'memberId']).doUpdateSet({ answer: given }))
    .execute();

const attendeesOf = (db: Db, eventId: string) =>
  db.selectFrom('rsvps').where('eventId', '=', eventId).where('answer', '!=', 'no');

export async function listAttendees(scope: Scope, eventId: string, page: PageRequest) {
  const attendees = attendeesOf(scope.db, eventId)
    .innerJoin('profiles', 'profiles.id', 'memberId')
    .select([...summaryColumns, 'answer']);
  const { items, nextCursor } = await paginate(attendees, page, ['answer', 'profiles.id'], 'asc');
  return { items: items.map((row) => ({ ...toMemberSummary(scope, row), answer: row.answer })), nextCursor };
}
