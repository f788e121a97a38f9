import type { Context } from '../../core/context.ts';
import { notify } from '../notifications/index.ts';

const OUTCOMES = {
  removed: { de: 'Der Inhalt wurde entfernt. Danke dir.', en: 'The item was removed. Thank you.' },
  cleared: {
    de: 'Der Inhalt verstößt nicht gegen die Regeln und bleibt.',
    en: 'The item breaks no rule and stays up.',
  },
};

/** Each hears of an outcome once, however often the case is decided that way. */
export async function tellReporters({ db }: Context, { caseId }: { caseId: string }) {
  const reports = await db
    .selectFrom('moderationCases as known')
    .innerJoin('reports', (join) =>
      join
        .onRef('reports.targetType', '=', 'known.targetType')
        .onRef('reports.targetId', '=', 'known.targetId'),
    )
    .select(['reporterId', 'state'])
    .where('known.id', '=', caseId)
    .execute();
  const state = reports[0]?.state;
  if (state !== 'removed' && state !== 'cleared') return;
  await notify(db, {
    to: reports.map(({ reporterId }) => reporterId),
    category: 'moderation',
    // A link to the item would outlive its author's purge.
    link: '/inbox',
    key: `reported:${caseId}:${state}`,
    text: {
      de: { title: 'Deine Meldung wurde geprüft', body: OUTCOMES[state].de },
      en: { title: 'Your report was reviewed', body: OUTCOMES[state].en },
    },
  });
}
