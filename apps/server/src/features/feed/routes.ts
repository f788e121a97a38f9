import { feedEndpoints } from '@spotter/domain/feed/endpoints';
import { implement, singleRead } from '../../core/http/implement.ts';
import { feedEntries, feedPage } from './page.ts';

export const feedRoutes = implement(feedEndpoints, {
  'GET /feed': singleRead(feedEntries, feedPage),
});
