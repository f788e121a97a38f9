import { onboardingEndpoints } from '@spotter/domain/onboarding/endpoints';
import { STEPS, TIP_AREAS } from '@spotter/domain/onboarding/progress';
import type { Db } from '../../core/database/connect.ts';
import { implement } from '../../core/http/implement.ts';

async function addMark(db: Db, mark: string) {
  await db
    .insertInto('onboardingMarks')
    .values({ mark })
    .onConflict((known) => known.doNothing())
    .execute();
}

export const onboardingRoutes = implement(onboardingEndpoints, {
  'GET /onboarding': async ({ db }) => {
    const rows = await db.selectFrom('onboardingMarks').select('mark').execute();
    const marks = new Set(rows.map(({ mark }) => mark));
    return {
      done: STEPS.filter((step) => marks.has(`step:${step}`)),
      skipped: marks.has('skipped'),
      seenTips: TIP_AREAS.filter((area) => marks.has(`tip:${area}`)),
    };
  },
  'PUT /onboarding/skip': ({ db }) => addMark(db, 'skipped'),
  'PUT /onboarding/tips/:area': ({ db, params }) => addMark(db, `tip:${params.area}`),
});
