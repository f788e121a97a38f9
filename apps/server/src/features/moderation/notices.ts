import type { Context } from '../../core/context.ts';
import { notify } from '../notifications/index.ts';
import { tellStaff } from './tell-staff.ts';

const TITLES = {
  item: {
    hidden: { de: 'Ein Inhalt von dir ist ausgeblendet', en: 'Something of yours is hidden' },
    removed: { de: 'Ein Inhalt von dir wurde entfernt', en: 'Something of yours was removed' },
    cleared: { de: 'Dein Inhalt ist wieder sichtbar', en: 'Your item is visible again' },
  },
  account: {
    hidden: undefined,
    removed: { de: 'Dein Konto ist gesperrt', en: 'Your account is suspended' },
    cleared: { de: 'Dein Konto ist wieder frei', en: 'Your account is active again' },
  },
};

const APPEAL_REJECTED = { de: 'Dein Widerspruch wurde abgelehnt', en: 'Your appeal was rejected' };

const AWAITING_REVIEW = {
  de: 'Drei Mitglieder haben ihn gemeldet. Die Moderation sieht ihn sich an.',
  en: 'Three members reported it. A moderator will take a look.',
};

const OUTCOMES = {
  removed: { de: 'Der Inhalt wurde entfernt. Danke dir.', en: 'The item was removed. Thank you.' },
  cleared: {
    de: 'Der Inhalt verstößt nicht gegen die Regeln und bleibt.',
    en: 'The item breaks no rule and stays up.',
  },
};

export async function tellAuthor({ db }: Context, { caseId }: { caseId: string }) {
  const known = await db
    .selectFrom('moderationCases')
    .selectAll()
    .where('id', '=', caseId)
    .executeTakeFirst();
  if (!known?.authorId || known.state === 'visible') return;
  // Only a decision that upholds a removal keeps the appeal.
  const isUpheld = known.state === 'removed' && known.appeal !== null && !known.waitingSince;
  const title = isUpheld
    ? APPEAL_REJECTED
    : TITLES[known.targetType === 'account' ? 'account' : 'item'][known.state];
  if (!title) return;
  await notify(db, {
    to: known.authorId,
    category: 'moderation',
    link: '/settings/decisions',
    key: `case:${caseId}:${known.state}:${known.updatedAt}`,
    text: {
      de: { title: title.de, body: known.reason ?? AWAITING_REVIEW.de },
      en: { title: title.en, body: known.reason ?? AWAITING_REVIEW.en },
    },
  });
}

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

export async function announceCase({ db }: Context, { caseId }: { caseId: string }) {
  const known = await db
    .selectFrom('moderationCases')
    .select(['authorId', 'appeal', 'waitingSince'])
    .where('id', '=', caseId)
    .executeTakeFirst();
  if (!known?.waitingSince) return;
  const text = {
    de: { title: known.appeal ? 'Neuer Widerspruch' : 'Neue Meldung', body: 'Bitte prüfen und entscheiden.' },
    en: { title: known.appeal ? 'New appeal' : 'New report', body: 'Please review and decide.' },
  };
  await tellStaff(
    db,
    { link: '/admin/reports', key: `waiting:${caseId}:${known.waitingSince}`, text },
    known.authorId,
  );
}
