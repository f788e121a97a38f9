import { ApiError } from '@spotter/domain/api/errors';
import { matchingFacts } from '@spotter/domain/lounge/matching';
import { sql } from 'kysely';
import type { Db } from '../../core/database/connect.ts';
import { afterCommit, type Scope } from '../../core/http/implement.ts';
import { languageModel } from '../../services/language-model/index.ts';
import { knownFacts } from './facts.ts';
import { spotterPrompt } from './prompt.ts';

const [SHOWN_EXCHANGES, REMEMBERED_EXCHANGES] = [30, 4];

async function latestExchanges(db: Db, count: number) {
  const latest = await db
    .selectFrom('spotterQuestions')
    .select(['id', 'question', 'answer'])
    .where('answer', 'is not', null)
    .$narrowType<{ answer: string }>()
    .orderBy('createdAt', 'desc')
    .limit(count)
    .execute();
  return latest.reverse();
}

export async function readQuestions({ db, use }: Scope) {
  const { left } = await db
    .selectNoFrom(sql<number | null>`private.questions_left()`.as('left'))
    .executeTakeFirstOrThrow();
  return { available: !!use(languageModel), left, items: await latestExchanges(db, SHOWN_EXCHANGES) };
}

export async function ask(scope: Scope, id: string, question: string) {
  const { db, use, now } = scope;
  const model = use(languageModel);
  const facts = await knownFacts(scope);
  if (!model) return { answer: null, matches: matchingFacts(question, facts) };

  const repeated = await db
    .selectFrom('spotterQuestions')
    .select('answer')
    .where('id', '=', id)
    .executeTakeFirst();
  if (repeated?.answer) return { answer: repeated.answer, matches: [] };
  const request = spotterPrompt(question, await latestExchanges(db, REMEMBERED_EXCHANGES), facts, now);
  await db.insertInto('spotterQuestions').values({ id, question }).execute();

  return afterCommit(async (context) => {
    try {
      const answer = (await model.complete(request)).replaceAll('\0', '');
      await context.db.updateTable('spotterQuestions').set({ answer }).where('id', '=', id).execute();
      return { answer, matches: [] };
    } catch (err) {
      context.log.warn({ err }, 'The AI spotter failed');
      await context.db.deleteFrom('spotterQuestions').where('id', '=', id).execute();
      throw new ApiError('spotter_unavailable', 'The AI spotter is unavailable.');
    }
  });
}
