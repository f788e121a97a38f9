import type { Context } from '../../core/context.ts';
import { defineJob, handle } from '../../core/queue/job.ts';
import { notify } from '../notifications/index.ts';
import { tellReporters } from './tell-reporters.ts';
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

const AWAITING_REVIEW = {
  de: 'Drei Mitglieder haben ihn gemeldet. Die Moderation sieht ihn sich an.',
  en: 'Three members reported it. A moderator will take a look.',
};

async function tellAuthor({ db }: Context, { caseId }: { caseId: string }) {
  const known = await db
    .selectFrom('moderationCases')
    .selectAll()
    .where('id', '=', caseId)
    .executeTakeFirst();
  if (!known?.authorId || known.state === 'visible') return;
  const title = TITLES[known.targetType === 'account' ? 'account' : 'item'][known.state];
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

async function announceCase({ db }: Context, { caseId }: { caseId: string }) {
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

export const moderationJobs = [
  handle(defineJob<{ caseId: string }>('moderation.tell-author'), tellAuthor),
  handle(defineJob<{ caseId: string }>('moderation.tell-reporters'), tellReporters),
  handle(defineJob<{ caseId: string }>('moderation.announce-case'), announceCase),
];
