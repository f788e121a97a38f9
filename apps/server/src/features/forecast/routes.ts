import { forecastEndpoints } from '@spotter/domain/forecast/endpoints';
import { implement } from '../../core/http/implement.ts';
import { readScore } from './score.ts';

export const forecastRoutes = implement(forecastEndpoints, {
  'GET /admin/forecast': ({ db, now }) => readScore(db, now),
});
