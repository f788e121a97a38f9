import type { InputOf } from '@spotter/domain/api/endpoint';
import { ApiError } from '@spotter/domain/api/errors';
import { isAsSeen } from '@spotter/domain/polls/changes';
import type { Poll, pollEndpoints, PollInput } from '@spotter/domain/polls/endpoints';
import { MAX_POLL_DAYS } from '@spotter/domain/polls/limits';
import { daysAfter } from '@spotter/domain/time/days-after';
import { sql } from 'kysely';
import type { Db } from '../../core/database/connect.ts';
import { paginate, type PageRequest } from '../../core/database/paging.ts';
import type { Scope } from '../../core/http/implement.ts';
import { withAuthors } from '../account/index.ts';
import { isWithheld } from '../moderation/index.ts';

type Vote = InputOf<(typeof pollEndpoints)['PUT /polls/:id/vote']>['body'];

const polls = (db: Db) =>
  db
    .selectFrom('polls')
    .leftJoin('pollVotes', 'pollId', 'polls.id')
    .select(['id', 'authorId', 'question', 'options', 'optionIndex as ownVote', 'closesAt', 'createdAt'])
    .select([
      sql<number[]>`counts[1:cardinality(options)]`.as('counts'),
      sql<boolean>`closes_at <= private.now()`.as('closed'),
      isWithheld.as('withheld'),
    ]);

export async function listPolls(scope: Scope, page: PageRequest) {
  const listed = polls(scope.db).where(isWithheld, '=', false);
  const { items, nextCursor } = await paginate(listed, page, ['createdAt', 'id']);
  return { items: await withAuthors(scope, items), nextCursor };
}

export async function readPoll(scope: Scope, id: string): Promise<Poll> {
  const row = await polls(scope.db).where('id', '=', id).executeTakeFirstOrThrow();
  const [poll] = await withAuthors(scope, [row]);
  return poll as Poll;
}

export async function savePoll({ db, now }: Scope, id: string, input: PollInput) {
  const closesAt = new Date(input.closesAt);
  if (closesAt <= now || closesAt > daysAfter(now, MAX_POLL_DAYS)) {
    const message = `A poll closes within the next ${MAX_POLL_DAYS} days.`;
    throw new ApiError('bad_closing_time', message, { closesAt: message });
  }
  await db
    .insertInto('polls')
    .values({ id, ...input })
    .onConflict((known) => known.column('id').doUpdateSet(input))
    .execute();
}

export async function vote(scope: Scope, pollId: string, { option: optionIndex, seen }: Vote) {
  async function unchangedPoll() {
    const poll = await readPoll(scope, pollId);
    if (isAsSeen(poll, optionIndex, seen)) return poll;
    throw new ApiError('poll_changed', 'The poll has been reworded since it was read.');
  }
  await unchangedPoll();
  await scope.db
    .insertInto('pollVotes')
    .values({ pollId, optionIndex })
    .onConflict((known) => known.columns(['pollId', 'memberId']).doUpdateSet({ optionIndex }))
    .execute();
  // Counting the vote has locked the poll, so only now is no edit under way.
  return unchangedPoll();
}
