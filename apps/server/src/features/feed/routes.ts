import { feedEndpoints } from '@spotter/domain/feed/endpoints';
import { implement } from '../../core/http/implement.ts';
import { feedPage } from './page.ts';

export const feedRoutes = implement(feedEndpoints, {
  'GET /feed': (scope) => feedPage(scope, scope.query),
});
