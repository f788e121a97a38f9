import { launchEndpoints } from '@spotter/domain/launch/endpoints';
import { implement } from '../../core/http/implement.ts';
import { languageModel } from '../../services/language-model/index.ts';
import { hasAny, launchChecklist } from './checklist.ts';

export const launchRoutes = implement(launchEndpoints, {
  'GET /offers': async ({ db, use }) => ({
    streams: await hasAny(db, 'streams'),
    ai: use(languageModel) !== null,
  }),
  'GET /admin/launch': launchChecklist,
});
